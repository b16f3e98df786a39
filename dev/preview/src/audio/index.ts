import type {AudioDevice, SessionEvent} from '@earshot/app/src/device/audio/types';
import {createSessionClaims} from '@earshot/app/src/voice/sessionClaims';
import {startRingback} from '@earshot/app/src/voice/tones';
import {SAMPLE_RATE_HZ} from '@earshot/protocol';

import {createBrowserMicrophone} from './microphone';
import {createBrowserSpeaker} from './speaker';

/** A browser has one route, and the ringback stands in for a ringtone. */
export function createBrowserAudio(): AudioDevice {
  const context = new AudioContext({sampleRate: SAMPLE_RATE_HZ});
  const speaker = createBrowserSpeaker(context);
  let stopRinging: (() => void) | null = null;

  const listeners = new Set<(event: SessionEvent) => void>();
  // For the browser's console: raiseAudioEvent('interrupted')
  Object.assign(globalThis, {
    raiseAudioEvent: (event: SessionEvent) => listeners.forEach(listener => listener(event)),
  });

  // A page may make no sound until someone has used it.
  for (const gesture of ['pointerdown', 'pointerup', 'keydown']) {
    window.addEventListener(gesture, () => void context.resume(), {capture: true});
  }

  return {
    microphone: createBrowserMicrophone(context),
    speaker,
    session: {
      claim: createSessionClaims(use => {
        stopRinging?.();
        stopRinging = use === 'ringing' ? startRingback(speaker) : null;
      }),
      setLoudspeaker: () => {},
      subscribe(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
  };
}
