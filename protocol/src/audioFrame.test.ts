import fc from 'fast-check';
import {expect, it} from 'vitest';

import {MAX_AUDIO_FRAME_BYTES, decodeAudioFrame, encodeAudioFrame} from './audioFrame';

const frame = {codec: 1, flags: 0, streamId: 0x01020304, sequence: 5, payload: Uint8Array.of(9)};

it('writes the header big-endian, ahead of the payload', () => {
  expect([...encodeAudioFrame(frame)]).toEqual([1, 1, 0, 40, 1, 2, 3, 4, 0, 0, 0, 5, 9]);
});

it('reads back any frame that it wrote', () => {
  const frames = fc.record({
    codec: fc.nat(0xff),
    flags: fc.nat(0xff),
    streamId: fc.nat(0xffffffff),
    sequence: fc.nat(0xffffffff),
    payload: fc.uint8Array({maxLength: 400}),
  });

  fc.assert(
    fc.property(frames, written => {
      expect(decodeAudioFrame(encodeAudioFrame(written))).toEqual(written);
    }),
    {seed: 1},
  );
});

it('reads a frame that sits inside a larger buffer', () => {
  const pool = Uint8Array.of(7, 7, ...encodeAudioFrame(frame));

  expect(decodeAudioFrame(pool.subarray(2))).toEqual(frame);
});

it.each([
  ['is shorter than a header', encodeAudioFrame(frame).subarray(0, 11)],
  ['has another version', encodeAudioFrame(frame).with(0, 2)],
  ['has another duration', encodeAudioFrame(frame).with(3, 20)],
  ['is too long', encodeAudioFrame({...frame, payload: new Uint8Array(MAX_AUDIO_FRAME_BYTES)})],
])('refuses a frame that %s', (_, bytes) => {
  expect(decodeAudioFrame(bytes)).toBeNull();
});
