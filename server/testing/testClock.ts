import type {Clock} from '../src/gateways/clock';

export interface TestClock extends Clock {
  advance(ms: number): void;
}

function clockAheadOf(base: () => number): TestClock {
  let aheadMs = 0;
  return {
    now: () => base() + aheadMs,
    advance(ms) {
      aheadMs += ms;
    },
  };
}

/** Moves only when it is advanced. */
export function stoppedClock(startMs = Date.now()): TestClock {
  return clockAheadOf(() => startMs);
}

/** Keeps real time, as a phone beside it does, and can be advanced as well. */
export function runningClock(): TestClock {
  return clockAheadOf(Date.now);
}
