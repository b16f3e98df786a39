import type {Speaker} from '@earshot/app/src/device/audio/types';
import {durationMs, samplesIn} from '@earshot/app/src/voice/samples';
import {SAMPLE_RATE_HZ} from '@earshot/protocol';

// The audio thread runs ahead of `currentTime`. A chunk due sooner would overlap the next.
const START_LEAD_MS = 16;

export function createBrowserSpeaker(context: AudioContext): Speaker {
  const currentSample = (): number => Math.round(context.currentTime * SAMPLE_RATE_HZ);

  return {
    open(onPlayed) {
      const sources = new Set<AudioBufferSourceNode>();
      let endSample = 0;

      return {
        enqueue(samples) {
          const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
          buffer.copyToChannel(samples, 0);
          const source = new AudioBufferSourceNode(context, {buffer});
          source.onended = () => {
            sources.delete(source);
            onPlayed?.();
          };
          sources.add(source);
          source.connect(context.destination);

          const startSample = Math.max(endSample, currentSample());
          source.start((startSample + samplesIn(START_LEAD_MS)) / SAMPLE_RATE_HZ);
          endSample = startSample + samples.length;
        },
        queuedMs: () => durationMs(Math.max(0, endSample - currentSample())),
        close() {
          for (const source of sources) {
            source.onended = null;
            source.stop();
          }
          sources.clear();
        },
      };
    },
  };
}
