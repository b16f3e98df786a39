import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../theme/colors';
import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Tappable} from '../buttons/Tappable';
import {Icon} from '../icons/Icon';
import {Text} from '../text/Text';

interface ActivityBarProps {
  title: string;
  detail: string;
  leading: ReactNode;
  fill?: ColorName;
  onPress(): void;
}

export function ActivityBar({
  title,
  detail,
  leading,
  fill = 'liveFill',
  onPress,
}: ActivityBarProps): ReactNode {
  return (
    <Tappable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.bar, {backgroundColor: useColors()[fill]}]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="secondary" weight="semibold" color="onFill" compact numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onFill" compact numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-up" size={20} color="onFill" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.button,
    marginHorizontal: 10,
    marginBottom: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: {flex: 1},
});
