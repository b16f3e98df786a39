import {FRAME_SAMPLES} from '@earshot/protocol';

import type {Samples} from '../device/audio/types';

interface Framer {
  push(chunk: Samples): void;
  /** Fills the unfinished frame, if there is one, with silence and hands it on. */
  flush(): void;
}

/** Cuts chunks of any length into whole frames. */
export function createFramer(onFrame: (frame: Samples) => void): Framer {
  let frame = new Float32Array(FRAME_SAMPLES);
  let filled = 0;

  function flush(): void {
    if (filled === 0) {
      return;
    }
    const finished = frame;
    frame = new Float32Array(FRAME_SAMPLES);
    filled = 0;
    onFrame(finished);
  }

  function push(chunk: Samples): void {
    let taken = 0;
    while (taken < chunk.length) {
      const part = chunk.subarray(taken, taken + FRAME_SAMPLES - filled);
      frame.set(part, filled);
      filled += part.length;
      taken += part.length;
      if (filled === FRAME_SAMPLES) {
        flush();
      }
    }
  }

  return {push, flush};
}
