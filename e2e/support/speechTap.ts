import type {BrowserContext, Page} from 'playwright-core';

const WORKLET = `
  registerProcessor('speaker-tap', class extends AudioWorkletProcessor {
    process([[samples]]) {
      if (samples?.some(sample => sample !== 0)) this.port.postMessage(samples);
      return true;
    }
  });`;

// Whatever a page connects to a context's destination is also connected to a recorder.
const TAP = `(() => {
  const blocks = [];
  const taps = new WeakMap();
  const workletUrl = URL.createObjectURL(
    new Blob([${JSON.stringify(WORKLET)}], {type: 'text/javascript'}),
  );

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      const tap = this.createGain();
      taps.set(this.destination, tap);
      this.audioWorklet.addModule(workletUrl).then(() => {
        const recorder = new AudioWorkletNode(this, 'speaker-tap', {numberOfOutputs: 0});
        recorder.port.onmessage = ({data}) => blocks.push(data);
        tap.connect(recorder);
      });
    }
  };

  const connect = AudioNode.prototype.connect;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (taps.has(target)) connect.call(this, taps.get(target));
    return connect.call(this, target, ...rest);
  };

  window.takeHeard = () => Float32Array.from(blocks.splice(0).flatMap(block => [...block]));
})()`;

/** Records the speaker of each page that loads from now on. */
export async function tapSpeaker(target: BrowserContext | Page): Promise<void> {
  await target.addInitScript(TAP);
}

/** The sound since the last call, with its silences left out: a silent speaker gives no samples. */
export function takeHeard(page: Page): Promise<Float32Array> {
  return page.evaluate<Float32Array>('takeHeard()');
}
