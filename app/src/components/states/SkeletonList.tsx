import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

import {RADII, SIZES} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';

const BREATH_MS = 900;

interface SkeletonListProps {
  rows?: number;
}

export function SkeletonList({rows = 6}: SkeletonListProps): ReactNode {
  const bone = {backgroundColor: useColors().divider};
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, {duration: BREATH_MS}), -1, true)),
    [opacity],
  );

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{opacity}}>
      {Array.from({length: rows}, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.avatar, bone]} />
          <View style={styles.lines}>
            <View style={[styles.shortLine, bone]} />
            <View style={[styles.longLine, bone]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 11,
  },
  avatar: {width: SIZES.avatar, height: SIZES.avatar, borderRadius: RADII.round},
  lines: {flex: 1, gap: 10},
  shortLine: {width: '45%', height: 14, borderRadius: RADII.round},
  longLine: {width: '75%', height: 12, borderRadius: RADII.round},
});
