import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {PersonAvatar} from '../../../../components/indicators/PersonAvatar';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {RADII} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';

const PULSE_MS = 900;
/** Sets a dark avatar off from the dark ground. */
const RIM = 4;
const INNER_HALO = 1.32;
const OUTER_HALO = 1.64;

interface CallAvatarProps {
  employeeId: string;
  isRinging?: boolean;
}

export function CallAvatar({employeeId, isRinging}: CallAvatarProps): ReactNode {
  const backgroundColor = useColors().onFill;
  const {height} = useWindowDimensions();
  const isShort = useIsShortScreen();
  const size = isShort ? 88 : 124;
  const frame = {width: size * OUTER_HALO, marginTop: isShort ? 0 : height * 0.06};

  return (
    <View style={[styles.frame, frame]}>
      {isRinging && <Halo size={size * OUTER_HALO} />}
      {isRinging && <Halo size={size * INNER_HALO} />}
      <View style={[styles.rim, {width: size + RIM, height: size + RIM, backgroundColor}]} />
      <PersonAvatar employeeId={employeeId} size={size} />
    </View>
  );
}

/** Reanimated holds it still where the phone is set to reduce motion. */
function Halo({size}: {size: number}): ReactNode {
  const backgroundColor = useColors().onFill;
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => scale.set(withRepeat(withTiming(0.9, {duration: PULSE_MS}), -1, true)), [scale]);

  return (
    <Animated.View style={[styles.halo, {width: size, height: size, backgroundColor}, pulse]} />
  );
}

const styles = StyleSheet.create({
  frame: {aspectRatio: 1, alignItems: 'center', justifyContent: 'center'},
  rim: {position: 'absolute', borderRadius: RADII.round, opacity: 0.2},
  halo: {position: 'absolute', borderRadius: RADII.round, opacity: 0.08},
});
