import fc from 'fast-check';
import {expect, it} from 'vitest';

import {MAX_AUDIO_FRAME_BYTES} from './audioFrame';
import {packRecording, unpackRecording} from './recording';

it('gives back the frames that were packed', () => {
  const anyFrames = fc.array(fc.uint8Array({maxLength: MAX_AUDIO_FRAME_BYTES, size: 'max'}));

  fc.assert(
    fc.property(anyFrames, frames => {
      expect(unpackRecording(packRecording(frames))).toEqual(frames);
    }),
    {seed: 5, numRuns: 25},
  );
});

it('reads no more than it was given, whatever the bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      const read = unpackRecording(bytes).reduce((total, frame) => total + frame.length, 0);

      expect(read).toBeLessThanOrEqual(bytes.length);
    }),
    {seed: 5},
  );
});
