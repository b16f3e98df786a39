import type {Samples} from '../device/audio/types';
import {durationMs, levelOf} from './samples';

const SPEECH_LEVEL = 0.35;
const ECHO_TAIL_MS = 200;
const TURNED_DOWN_GAIN = 0.05;

export interface EchoGuard {
  setLoudspeaker(on: boolean): void;
  /** The call player's `onQueued`. */
  notePlaying(samples: Samples, playedInMs: number): void;
  /** The capture's `filter`. */
  filter(samples: Samples): Samples;
}

/**
 * The recorder cancels no echo. So on the loudspeaker, the microphone is turned down while the
 * other side speaks, or they would hear themselves.
 */
export function createEchoGuard(): EchoGuard {
  let isOnLoudspeaker = false;
  let echoLeftMs = 0;
  let gain = 1;

  return {
    setLoudspeaker(on) {
      isOnLoudspeaker = on;
      echoLeftMs = 0;
    },
    notePlaying(samples, playedInMs) {
      if (isOnLoudspeaker && levelOf(samples) >= SPEECH_LEVEL) {
        echoLeftMs = playedInMs + ECHO_TAIL_MS;
      }
    },
    filter(samples) {
      const from = gain;
      gain = echoLeftMs > 0 ? TURNED_DOWN_GAIN : 1;
      echoLeftMs -= durationMs(samples.length);
      return from === 1 && gain === 1 ? samples : fade(samples, from, gain);
    },
  };
}

// A sudden change of gain would click.
function fade(samples: Samples, from: number, to: number): Samples {
  const slope = (to - from) / samples.length;
  return samples.map((sample, index) => sample * (from + slope * index));
}
