import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {selectIsOffline} from '../../redux/connectionSlice';
import {useAppSelector} from '../../redux/hooks';
import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Icon} from '../icons/Icon';
import {Text} from '../text/Text';

export function OfflineBanner(): ReactNode {
  const colors = useColors();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) {
    return null;
  }
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors.waitingTint}]}>
      <Icon name="cloud-offline-outline" size={18} color="waiting" />
      <Text variant="caption" weight="medium" color="waiting" style={styles.text}>
        You are offline. Earshot will catch up by itself.
      </Text>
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
    paddingVertical: 9,
  },
  text: {flexShrink: 1},
});
