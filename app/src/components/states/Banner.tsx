import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Tappable} from '../buttons/Tappable';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../text/Text';

interface BannerProps {
  icon: IconName;
  message: string;
  action?: {label: string; onPress(): void};
}

/** An amber line above a page, for something that keeps it from working in full. */
export function Banner({icon, message, action}: BannerProps): ReactNode {
  const colors = useColors();
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? message : null);
  return (
    <View style={[styles.banner, {backgroundColor: colors.waitingTint}]}>
      <Icon name={icon} size={18} color="waiting" />
      <Text
        role="status"
        variant="caption"
        weight="medium"
        color="waiting"
        compact
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tappable role="link" onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="waiting" compact style={styles.link}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADII.input,
    marginHorizontal: SIZES.gutter,
    marginBottom: 8,
    paddingHorizontal: 12,
  },
  message: {flex: 1, paddingVertical: 9},
  action: {justifyContent: 'center'},
  link: {textDecorationLine: 'underline'},
});
