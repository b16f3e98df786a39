import {type ReactNode, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';

import {Disc} from '../../../../components/buttons/RoundButton';
import {LeaveGuard} from '../../../../components/sheets/LeaveGuard';
import {useSession} from '../../../../contexts/SessionContext';
import {SIZES} from '../../../../theme/sizes';
import {useVoiceNote} from '../useVoiceNote';
import {RecordingBar} from './RecordingBar';

const LONGEST_TAP_MS = 400;
const SLIDE_TO_CANCEL = 90;

interface Hold {
  x: number;
  sinceMs: number;
  /** False for the press that ends a recording which a tap began. */
  beganRecording: boolean;
}

interface VoiceNoteButtonProps {
  conversationId: string;
}

/**
 * Hold to record, let go to send, slide away to cancel. A tap, which is all that a screen reader
 * can do, records without holding until the next tap sends.
 */
export function VoiceNoteButton({conversationId}: VoiceNoteButtonProps): ReactNode {
  const {clock} = useSession().services;
  const {progress, start, send, cancel} = useVoiceNote(conversationId);
  const [hold, setHold] = useState<Hold | null>(null);

  function press({nativeEvent}: GestureResponderEvent): void {
    setHold({x: nativeEvent.pageX, sinceMs: clock.now(), beganRecording: !progress});
    if (!progress) {
      start();
    }
  }

  function slide({nativeEvent}: GestureResponderEvent): void {
    if (hold && hold.x - nativeEvent.pageX > SLIDE_TO_CANCEL) {
      setHold(null);
      cancel();
    }
  }

  function letGo(): void {
    setHold(null);
    if (hold && (!hold.beganRecording || clock.now() - hold.sinceMs > LONGEST_TAP_MS)) {
      send();
    }
  }

  return (
    <>
      {progress && <RecordingBar progress={progress} isHeld={hold !== null} onCancel={cancel} />}
      {progress && <LeaveGuard subject="voice note" />}
      <View
        accessible
        role="button"
        aria-label={progress ? 'Send voice note' : 'Record voice note'}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={progress ? send : start}
        onStartShouldSetResponder={() => true}
        onResponderGrant={press}
        onResponderMove={slide}
        onResponderRelease={letGo}
        onResponderTerminationRequest={() => false}
        onResponderTerminate={() => setHold(null)}
        style={[styles.button, hold && styles.held]}>
        <Disc icon={progress && !hold ? 'send' : 'mic'} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  held: {transform: [{scale: 1.35}]},
});
