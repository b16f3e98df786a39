import fc from 'fast-check';

import {FRAME_SAMPLES} from '@earshot/protocol';

import {recordedSpeech} from '../../testing/speech';
import {createAdpcmEncoder, decodeAdpcm} from './adpcm';

const speech = recordedSpeech();
const energyOf = (samples: Float32Array) => samples.reduce((sum, sample) => sum + sample ** 2, 0);

it('brings speech back at 24 dB signal to noise or better', () => {
  const decoded = decodeAdpcm(createAdpcmEncoder()(speech));

  const noise = speech.map((sample, index) => sample - decoded[index]);
  expect(10 * Math.log10(energyOf(speech) / energyOf(noise))).toBeGreaterThan(24);
});

it('packs a frame into 323 bytes', () => {
  expect(createAdpcmEncoder()(speech.subarray(0, FRAME_SAMPLES))).toHaveLength(323);
});

it('decodes a payload from mid-stream exactly as it would with all that came before', () => {
  const cut = 10 * FRAME_SAMPLES;
  const encode = createAdpcmEncoder();
  encode(speech.subarray(0, cut));

  const alone = decodeAdpcm(encode(speech.subarray(cut, cut + FRAME_SAMPLES)));

  expect(alone).toEqual(decodeAdpcm(createAdpcmEncoder()(speech)).slice(cut, cut + FRAME_SAMPLES));
});

it('clips a sound that is too loud instead of wrapping it round', () => {
  const decoded = decodeAdpcm(createAdpcmEncoder()(new Float32Array(FRAME_SAMPLES).fill(3)));

  expect(Math.min(...decoded.subarray(20))).toBeCloseTo(1);
});

it('decodes any bytes to samples in range', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 400, size: 'max'}), payload => {
      expect(decodeAdpcm(payload).every(sample => Math.abs(sample) <= 1)).toBe(true);
    }),
    {seed: 1},
  );
});
