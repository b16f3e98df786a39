import {SAMPLE_RATE_HZ, SECOND_MS} from '@earshot/protocol';

import type {Samples} from '../device/audio/types';

const METER_RANGE_DB = 60;
/** Every frame is metered, and one sample in five tells its loudness as well as all of them. */
const METER_STRIDE = 5;

export function samplesIn(ms: number): number {
  return Math.round((ms * SAMPLE_RATE_HZ) / SECOND_MS);
}

export function durationMs(sampleCount: number): number {
  return (sampleCount * SECOND_MS) / SAMPLE_RATE_HZ;
}

/** Loudness on a decibel scale: 0 is silence, speech is near 0.6, and 1 is full scale. */
export function levelOf(samples: Samples): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index += METER_STRIDE) {
    const sample = samples[index] ?? 0;
    energy += sample * sample;
  }
  if (energy === 0) {
    return 0;
  }
  const decibels = 10 * Math.log10(energy / Math.ceil(samples.length / METER_STRIDE));
  return Math.min(1, Math.max(0, 1 + decibels / METER_RANGE_DB));
}
