import {FRAME_MS} from '@earshot/protocol';

const USUAL_BUFFER_MS = 80;
const MAX_BUFFER_MS = 280;
const CLEAN_SPELL_MS = 5000;

interface BufferTarget {
  ms(): number;
  noteArrival(arrival: {isLate: boolean}): void;
}

/** How much to gather before playing: a frame more per underrun, a frame less per clean spell. */
export function createBufferTarget(): BufferTarget {
  let targetMs = USUAL_BUFFER_MS;
  let cleanMs = 0;

  return {
    ms: () => targetMs,
    noteArrival({isLate}) {
      cleanMs += FRAME_MS;
      if (isLate) {
        targetMs = Math.min(targetMs + FRAME_MS, MAX_BUFFER_MS);
        cleanMs = 0;
      } else if (cleanMs >= CLEAN_SPELL_MS) {
        targetMs = Math.max(targetMs - FRAME_MS, USUAL_BUFFER_MS);
        cleanMs = 0;
      }
    },
  };
}
