import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {RADII} from '../../theme/sizes';
import {useColors} from '../../theme/useColors';
import {Tappable} from '../buttons/Tappable';

const TRAVEL = 20;
const SLIDE_MS = 140;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The system's switch is too small a target for a glove, so this one is drawn inside a full one. */
export function Toggle({label, value, onChange}: ToggleProps): ReactNode {
  const colors = useColors();
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? TRAVEL : 0, {duration: SLIDE_MS})}],
  }));
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <View style={[styles.track, {backgroundColor: value ? colors.accentFill : colors.border}]}>
        <Animated.View style={[styles.thumb, {backgroundColor: colors.onFill}, slide]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center'},
  track: {width: 30 + TRAVEL, height: 30, padding: 3, borderRadius: RADII.round},
  thumb: {width: 24, height: 24, borderRadius: RADII.round},
});
