import type {HapticKind} from '../device/types';
import {selectCall} from '../redux/callSlice';
import type {RootState} from '../redux/slices';
import {sirenSounding} from '../redux/talkSlice';
import type {SessionCore} from '../session/sessionCore';
import {type Tone, playTone} from '../voice/tones';

const HAPTICS = {
  granted: 'thud',
  busy: 'error',
  tenSecondsLeft: 'warning',
  ended: 'tap',
  hailed: 'success',
} satisfies Partial<Record<Tone, HapticKind>>;

type Cue = keyof typeof HAPTICS;

/** A tone would wait for the ringtone to stop, and then make no sense. */
function selectCanPlayTones(state: RootState): boolean {
  return selectCall(state).phase !== 'incoming';
}

/** A tone with its haptic, so that Talk can be worked without looking. */
export function giveCue({services, store}: SessionCore, cue: Cue, {isSilent = false} = {}): void {
  services.haptics.play(HAPTICS[cue]);
  if (!isSilent && selectCanPlayTones(store.getState())) {
    playTone(services.audio, cue);
  }
}

export function soundSiren({services, store}: SessionCore): void {
  services.haptics.play('error');
  if (selectCanPlayTones(store.getState())) {
    playTone(services.audio, 'emergency', {onEnded: () => store.dispatch(sirenSounding(false))});
    store.dispatch(sirenSounding(true));
  }
}
