import {AudioContext} from 'react-native-audio-api';

import {SAMPLE_RATE_HZ} from '@earshot/protocol';

import {createMicrophone} from './microphone';
import {createSession} from './session';
import {createSpeaker} from './speaker';
import type {AudioDevice} from './types';

export function createAudioDevice(): AudioDevice {
  // Queued buffers are not resampled, so the context runs at the rate of our frames.
  const context = new AudioContext({sampleRate: SAMPLE_RATE_HZ});
  const session = createSession(context);
  return {microphone: createMicrophone(session.settled), speaker: createSpeaker(context), session};
}
