import type {Microphone, Samples} from '@earshot/app/src/device/audio/types';

// Posts each block of samples. Told to close, it answers null behind the last of them.
const WORKLET = `
  registerProcessor('microphone', class extends AudioWorkletProcessor {
    isOpen = true;
    constructor() {
      super();
      this.port.onmessage = () => {
        this.isOpen = false;
        this.port.postMessage(null);
      };
    }
    process([[samples]]) {
      if (this.isOpen && samples) this.port.postMessage(samples);
      return this.isOpen;
    }
  });`;

// The phone's recorder has none of these either.
const UNPROCESSED = {echoCancellation: false, noiseSuppression: false, autoGainControl: false};

export function createBrowserMicrophone(context: AudioContext): Microphone {
  const workletUrl = URL.createObjectURL(new Blob([WORKLET], {type: 'text/javascript'}));
  const workletLoaded = context.audioWorklet.addModule(workletUrl);

  return {
    async open(listener) {
      await workletLoaded;
      const stream = await navigator.mediaDevices.getUserMedia({audio: UNPROCESSED});
      const source = context.createMediaStreamSource(stream);
      const worklet = new AudioWorkletNode(context, 'microphone', {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      const drained = new Promise<void>(resolve => {
        worklet.port.onmessage = ({data}: MessageEvent<Samples | null>) =>
          data ? listener.onSamples(data) : resolve();
      });
      source.connect(worklet);

      return {
        async close() {
          stream.getTracks().forEach(track => track.stop());
          source.disconnect();
          worklet.port.postMessage('close');
          await drained;
        },
      };
    },
  };
}
