import type {AudioBufferQueueSourceNode, AudioContext} from 'react-native-audio-api';

import {SAMPLE_RATE_HZ, SECOND_MS} from '@earshot/protocol';

import type {Speaker} from './types';

/**
 * Sources are emptied and used again. The library never frees one that is stopped while empty, and
 * it blocks JavaScript for good once 1,024 changes to the graph wait on a suspended context.
 */
export function createSpeaker(context: AudioContext): Speaker {
  const spareSources: AudioBufferQueueSourceNode[] = [];

  return {
    open(onPlayed) {
      const source = spareSources.pop() ?? startSource(context);
      const queuedIds = new Set<string>();
      let endsAtSeconds = 0;
      let isOpen = true;

      source.onBufferEnded = ({bufferId}) => {
        // The audio thread may still finish a buffer of a queue that has closed.
        if (isOpen && queuedIds.delete(bufferId)) {
          onPlayed?.();
        }
      };

      return {
        enqueue(samples) {
          const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
          // `copyToChannel` would copy the whole ArrayBuffer behind a view.
          buffer.getChannelData(0).set(samples);
          queuedIds.add(source.enqueueBuffer(buffer));
          endsAtSeconds = Math.max(endsAtSeconds, context.currentTime) + buffer.duration;
        },
        queuedMs: () => Math.max(0, endsAtSeconds - context.currentTime) * SECOND_MS,
        close() {
          if (isOpen) {
            isOpen = false;
            source.onBufferEnded = null;
            source.clearBuffers();
            spareSources.push(source);
          }
        },
      };
    },
  };
}

function startSource(context: AudioContext): AudioBufferQueueSourceNode {
  const source = context.createBufferQueueSource();
  source.connect(context.destination);
  // The default offset fails the library's own range check.
  source.start(0, 0);
  return source;
}
