import {type ReactNode, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {Easing, ReduceMotion, useSharedValue, withTiming} from 'react-native-reanimated';

import {SECOND_MS} from '@earshot/protocol';

import {useSession} from '../../../../contexts/SessionContext';
import type {Cancel} from '../../../../device/types';
import {useAppSelector} from '../../../../redux/hooks';
import {RADII, SIZES} from '../../../../theme/sizes';
import {useColors} from '../../../../theme/useColors';
import {selectTalkMode} from '../../../../walkieTalkie/talkMode';
import {screenReaderTap} from '../screenReaderTap';
import {RoundAction} from './RoundAction';

export const EMERGENCY_HOLD_MS = SECOND_MS;

/** It shows how long is left to hold, so it runs even where motion is reduced. */
const COUNTDOWN = {
  duration: EMERGENCY_HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface EmergencyButtonProps {
  channelId: string;
}

/** Timed here, since `onLongPress` gives up if a shaking hand moves by ten points. */
export function EmergencyButton({channelId}: EmergencyButtonProps): ReactNode {
  const {services, walkieTalkie} = useSession();
  const isOnAir = useAppSelector(state => selectTalkMode(state, channelId) === 'emergency');
  const backgroundColor = useColors().dangerFill;
  const cancelCountdown = useRef<Cancel | null>(null);
  const scale = useSharedValue(0);
  useEffect(() => () => cancelCountdown.current?.(), []);

  function callEmergency(): void {
    cancelCountdown.current = null;
    walkieTalkie.press(channelId, {isEmergency: true});
  }

  function hold(): void {
    cancelCountdown.current?.();
    cancelCountdown.current = services.clock.after(EMERGENCY_HOLD_MS, callEmergency);
    scale.set(withTiming(1, COUNTDOWN));
  }

  function letGo(): void {
    scale.set(0);
    if (cancelCountdown.current) {
      cancelCountdown.current();
      services.toast.show('Hold Emergency for a second, and keep holding while you speak');
    } else {
      walkieTalkie.release();
    }
  }

  return (
    <RoundAction
      label="Emergency"
      icon="warning-outline"
      color="danger"
      accessibilityHint="Takes the floor and alerts every member. Activate again to stop."
      {...screenReaderTap(isOnAir ? walkieTalkie.release : callEmergency)}
      cancelable={false}
      pressRetentionOffset={SIZES.target}
      onPressIn={hold}
      onPressOut={letGo}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.fill, {backgroundColor, transform: [{scale}]}]}
      />
    </RoundAction>
  );
}

const styles = StyleSheet.create({
  fill: {borderRadius: RADII.round, opacity: 0.25},
});
