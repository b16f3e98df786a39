import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../../../components/buttons/IconButton';
import {UnreadBadge} from '../../../../components/indicators/UnreadBadge';
import {FLOATING_SHADOW, RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

interface JumpToLatestProps {
  unreadCount: number;
  onPress(): void;
}

export function JumpToLatest({unreadCount, onPress}: JumpToLatestProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.corner}>
      <IconButton
        icon="chevron-down"
        label="Jump to latest"
        onPress={onPress}
        style={[styles.button, {backgroundColor: colors.card, borderColor: colors.divider}]}
      />
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: 16, bottom: 12},
  button: {borderRadius: RADII.round, borderWidth: 1, boxShadow: FLOATING_SHADOW},
  badge: {position: 'absolute', top: -12, alignSelf: 'center', pointerEvents: 'none'},
});
