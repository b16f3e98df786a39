import type {Speaker} from '@earshot/app/src/device/audio/types';
import {durationMs} from '@earshot/app/src/voice/samples';
import {SECOND_MS} from '@earshot/protocol';

// Like the phone's, the queue lives on the audio thread, so a busy page cannot make chunks overlap.
// It posts a message after each chunk, and closes on null.
const WORKLET = `
  registerProcessor('speaker-queue', class extends AudioWorkletProcessor {
    chunks = [];
    constructor() {
      super();
      this.port.onmessage = ({data}) => (data ? this.chunks.push(data) : (this.chunks = null));
    }
    process(_inputs, [[output]]) {
      for (let filled = 0; filled < output.length && this.chunks?.length; ) {
        const chunk = this.chunks.shift();
        const part = chunk.subarray(0, output.length - filled);
        output.set(part, filled);
        filled += part.length;
        if (part.length < chunk.length) this.chunks.unshift(chunk.subarray(part.length));
        else this.port.postMessage('played');
      }
      return this.chunks !== null;
    }
  });`;

export function createBrowserSpeaker(context: AudioContext): Speaker {
  const workletUrl = URL.createObjectURL(new Blob([WORKLET], {type: 'text/javascript'}));
  const workletLoaded = context.audioWorklet.addModule(workletUrl);
  const nowMs = (): number => context.currentTime * SECOND_MS;

  return {
    open(onPlayed) {
      let endsAtMs = 0;
      let isOpen = true;
      const started = workletLoaded.then(() => {
        const worklet = new AudioWorkletNode(context, 'speaker-queue', {numberOfInputs: 0});
        worklet.port.onmessage = () => isOpen && onPlayed?.();
        worklet.connect(context.destination);
        return worklet;
      });

      return {
        enqueue(samples) {
          endsAtMs = Math.max(endsAtMs, nowMs()) + durationMs(samples.length);
          void started.then(worklet => worklet.port.postMessage(samples));
        },
        queuedMs: () => Math.max(0, endsAtMs - nowMs()),
        close() {
          isOpen = false;
          void started.then(worklet => {
            worklet.port.postMessage(null);
            worklet.disconnect();
          });
        },
      };
    },
  };
}
