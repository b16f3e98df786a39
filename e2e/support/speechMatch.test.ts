import {expect, it} from 'vitest';

import {FRAME_SAMPLES, SAMPLE_RATE_HZ} from '@earshot/protocol';

import {readRecording} from './speech';
import {shareHeard} from './speechMatch';

const delivery = readRecording('delivery');

it('finds all of a recording that starts late and is quieter', () => {
  const heard = Float32Array.from([...new Float32Array(1234), ...delivery], sample => sample / 2);

  expect(shareHeard('delivery', heard)).toBe(1);
});

it('tells the two recordings apart', () => {
  expect(shareHeard('boiler', delivery)).toBe(0);
  expect(shareHeard('delivery', readRecording('boiler'))).toBe(0);
});

it.each([0, SAMPLE_RATE_HZ])('finds nothing in %i samples of silence', length => {
  expect(shareHeard('delivery', new Float32Array(length))).toBe(0);
});

it('finds most of a recording that lost one frame in twelve', () => {
  const heard = delivery.filter((_, index) => Math.floor(index / FRAME_SAMPLES) % 12 !== 11);

  expect(shareHeard('delivery', heard)).toBeGreaterThan(0.7);
});

it('shows that the last word was clipped', () => {
  const heard = delivery.subarray(0, -SAMPLE_RATE_HZ / 4);

  expect(shareHeard('delivery', heard)).toBeLessThan(1);
});
