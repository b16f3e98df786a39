import fc from 'fast-check';

import {FRAME_SAMPLES} from '@earshot/protocol';

import {createFramer} from './framer';

it('hands on every sample in order and in whole frames, however the chunks are cut', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3 * FRAME_SAMPLES), {maxLength: 6}), chunkLengths => {
      const framed: number[] = [];
      const framer = createFramer(frame => framed.push(...frame));
      let total = 0;

      chunkLengths.forEach(length => framer.push(Float32Array.from({length}, () => ++total)));
      framer.flush();

      expect(framed).toHaveLength(Math.ceil(total / FRAME_SAMPLES) * FRAME_SAMPLES);
      expect(framed.every((sample, index) => sample === (index < total ? index + 1 : 0))).toBe(
        true,
      );
    }),
    {seed: 1},
  );
});
