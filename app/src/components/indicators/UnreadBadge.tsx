import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Text} from '../text/Text';

const MAX_SHOWN_COUNT = 99;

interface UnreadBadgeProps {
  count: number;
  /** What a screen reader says after the count. */
  word?: string;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function UnreadBadge({count, word = 'unread', isMuted, style}: UnreadBadgeProps): ReactNode {
  const backgroundColor = useColors()[isMuted ? 'slateFill' : 'accentFill'];
  if (count === 0) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={`${count} ${word}`}
      style={[styles.badge, {backgroundColor}, style]}>
      <Text aria-hidden variant="badge" color="onFill" compact centered>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    borderRadius: RADII.round,
    paddingHorizontal: 5,
  },
});
