import type {HapticKind} from '../device/types';
import {selectCall} from '../redux/callSlice';
import type {SessionCore} from '../session/sessionCore';
import {type Tone, playTone} from '../voice/tones';

const HAPTICS = {
  granted: 'thud',
  busy: 'error',
  tenSecondsLeft: 'warning',
  ended: 'tap',
  emergency: 'error',
  hailed: 'success',
} satisfies Partial<Record<Tone, HapticKind>>;

type Cue = keyof typeof HAPTICS;

/** A tone with its haptic, so that Talk can be worked without looking. */
export function giveCue({services, store}: SessionCore, cue: Cue, {isSilent = false} = {}): void {
  services.haptics.play(HAPTICS[cue]);
  // A tone would wait for the ringtone to stop, and then make no sense.
  if (!isSilent && selectCall(store.getState()).phase !== 'incoming') {
    playTone(services.audio, cue);
  }
}
