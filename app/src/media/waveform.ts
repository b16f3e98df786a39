import {WAVEFORM_BARS} from '@earshot/protocol';

const QUIETEST_DECIBELS = -50;

/** From 0 for a quiet room to 1 for the loudest sound. */
export function levelOfDecibels(decibels: number): number {
  return Math.min(Math.max(1 - decibels / QUIETEST_DECIBELS, 0), 1);
}

/** Any number of levels as a message's bars, the loudest of which is 100. */
export function waveformOf(levels: number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BARS;
  const bars = Array.from({length: WAVEFORM_BARS}, (_, bar) => {
    const own = levels.slice(Math.floor(bar * levelsPerBar), Math.ceil((bar + 1) * levelsPerBar));
    return own.reduce((sum, level) => sum + level / own.length, 0);
  });
  const loudest = Math.max(...bars) || 1;
  return bars.map(level => Math.round((level / loudest) * 100));
}
