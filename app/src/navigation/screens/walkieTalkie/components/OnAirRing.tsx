import {type ReactNode, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {MAX_TRANSMISSION_MS} from '@earshot/protocol';

import {useNow} from '../../../../hooks/useNow';
import {RADII} from '../../../../theme/sizes';

const PULSE_MS = 1400;
const REDRAW_MS = 100;

interface OnAirRingProps {
  pressedAt: number;
  innerSize: number;
  outerSize: number;
  color: string;
}

/** Pulses around the Talk button, and fills like a clock face as the minute is used up. */
export function OnAirRing({pressedAt, innerSize, outerSize, color}: OnAirRingProps): ReactNode {
  const usedShare = (useNow(REDRAW_MS) - pressedAt) / MAX_TRANSMISSION_MS;
  const radius = (innerSize + outerSize) / 4;
  const circumference = 2 * Math.PI * radius;
  const wave = useSharedValue(0);
  useEffect(() => wave.set(withRepeat(withTiming(1, {duration: PULSE_MS}), -1)), [wave]);
  const pulse = useAnimatedStyle(() => ({
    opacity: 0.3 * (1 - wave.get()),
    transform: [{scale: 0.85 + 0.3 * wave.get()}],
  }));

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.pulse, {backgroundColor: color}, pulse]}
      />
      <Svg width={outerSize} height={outerSize} style={styles.clockFace}>
        <Circle
          cx={outerSize / 2}
          cy={outerSize / 2}
          r={radius}
          fill="none"
          stroke={color}
          strokeOpacity={0.55}
          strokeWidth={(outerSize - innerSize) / 2}
          strokeDasharray={[usedShare * circumference, circumference]}
        />
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  pulse: {borderRadius: RADII.round},
  clockFace: {position: 'absolute', pointerEvents: 'none', transform: [{rotate: '-90deg'}]},
});
