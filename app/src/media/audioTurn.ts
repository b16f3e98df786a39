import {Refused} from '../apis/failure';
import type {Cancel} from '../device/types';
import {selectHasLiveCall} from '../redux/callSlice';
import {watch} from '../redux/watch';
import type {SessionCore} from '../session/sessionCore';

export const ON_A_CALL = {code: 'on_a_call', message: 'Finish your call first'};

/**
 * Holds the phone's audio until the returned function is called. `onLost` says that a call wants
 * it, or that a headset came out and the loudspeaker would take over.
 */
export function takeAudio(
  {services, store}: SessionCore,
  use: 'talk' | 'playback',
  onLost: () => void,
): Cancel {
  if (selectHasLiveCall(store.getState())) {
    throw new Refused(ON_A_CALL);
  }
  const {session} = services.audio;
  const holds = [
    session.claim(use),
    session.subscribe(event => event !== 'interruptionEnded' && onLost()),
    watch(store, selectHasLiveCall, onLost),
  ];
  return () => holds.forEach(letGo => letGo());
}
