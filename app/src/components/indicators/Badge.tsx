import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Tone} from '../../theme/colors';
import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../text/Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({label, tone = 'accent', icon}: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, {backgroundColor: useColors()[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone} compact style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.round,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  label: {flexShrink: 1},
});
