import type {SessionEvent} from '../device/audio/types';
import type {Cancel} from '../device/types';
import {
  audioInterrupted,
  loudspeakerSwitched,
  selectCall,
  selectCallMicrophone,
  selectIsOnCall,
} from '../redux/callSlice';
import {watch} from '../redux/watch';
import {playTone, startRingback} from '../voice/tones';
import type {CallCore} from './callCore';
import type {Call, EndedCall} from './callMachine';
import {CallVoice, type VoiceListener} from './callVoice';

/** Makes what is heard follow the call's phase, so that however a call ends, it all stops. */
export function startCallSound(core: CallCore, listener: VoiceListener): void {
  const {store, onClose} = core;
  const {audio} = core.services;
  let stopRinging: Cancel | null = null;
  let voice: CallVoice | null = null;

  function startRinging({phase}: Call): Cancel | null {
    if (phase === 'incoming') {
      return audio.session.claim('ringing');
    }
    return phase === 'ringing' ? startRingback(audio.speaker) : null;
  }

  // As part of the call, so that it stays in the earpiece of a phone that is still at someone's ear.
  function playEnding({outcome}: EndedCall): void {
    if (selectCallMicrophone(store.getState()) !== 'held') {
      playTone(audio, outcome === 'busy' ? 'callBusy' : 'callEnded', {use: 'call'});
    }
  }

  // Each sound starts before the last one stops, or other apps would get the audio in between.
  function follow(call: Call): void {
    const stopLastRing = stopRinging;
    stopRinging = startRinging(call);
    if (call.phase === 'ended') {
      playEnding(call);
    }
    if (selectIsOnCall(store.getState())) {
      voice ??= new CallVoice(core, listener);
    } else {
      voice?.stop();
      voice = null;
    }
    stopLastRing?.();
  }

  function followSystem(event: SessionEvent): void {
    // A call that was in a headset stays private when the plug comes out.
    store.dispatch(
      event === 'headsetUnplugged'
        ? loudspeakerSwitched(false)
        : audioInterrupted(event === 'interrupted'),
    );
  }

  onClose(watch(store, selectCall, follow));
  onClose(audio.session.subscribe(followSystem));
  onClose(() => {
    stopRinging?.();
    voice?.stop();
  });
}
