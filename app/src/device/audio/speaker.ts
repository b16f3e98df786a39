import type {AudioContext} from 'react-native-audio-api';

import {SAMPLE_RATE_HZ, SECOND_MS} from '@earshot/protocol';

import type {Speaker} from './types';

export function createSpeaker(context: AudioContext): Speaker {
  return {
    open(onPlayed) {
      const source = context.createBufferQueueSource();
      let endsAtSeconds = 0;
      let isOpen = true;

      source.onBufferEnded = () => {
        // An event may already be on its way from the audio thread when the queue closes.
        if (isOpen) {
          onPlayed?.();
        }
      };
      source.connect(context.destination);
      // The default offset fails the library's own range check.
      source.start(0, 0);

      return {
        enqueue(samples) {
          const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
          // `copyToChannel` would copy the whole ArrayBuffer behind a view.
          buffer.getChannelData(0).set(samples);
          source.enqueueBuffer(buffer);
          endsAtSeconds = Math.max(endsAtSeconds, context.currentTime) + buffer.duration;
        },
        queuedMs: () => Math.max(0, endsAtSeconds - context.currentTime) * SECOND_MS,
        close() {
          isOpen = false;
          source.onBufferEnded = null;
          source.stop();
          source.disconnect();
        },
      };
    },
  };
}
