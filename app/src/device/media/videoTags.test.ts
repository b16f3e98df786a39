import {File, Paths} from 'expo-file-system';

import {removeTags} from './videoTags';

const PLACE = Buffer.from('+39.2528-076.5388/');
const BLANKED = box('free', Buffer.alloc(PLACE.length));
const FRAMES = box('mdat', Buffer.from('frames that happen to spell udta'));

function box(type: string, ...content: Buffer[]): Buffer {
  const whole = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...content]);
  whole.writeUInt32BE(whole.length);
  return whole;
}

function withoutTags(...parts: Buffer[]): Buffer {
  const video = new File(Paths.cache, 'video.mp4');
  video.write(new Uint8Array(Buffer.concat(parts)));
  removeTags(video.uri);
  return Buffer.from(video.bytesSync());
}

it.each([
  ['an Android phone', 'udta'],
  ['an iPhone', 'meta'],
])('blanks the place that %s wrote, and moves nothing', (_, type) => {
  expect(withoutTags(box('moov', box(type, PLACE)), FRAMES)).toEqual(
    Buffer.concat([box('moov', BLANKED), FRAMES]),
  );
});

it('blanks the tags of each track', () => {
  expect(withoutTags(box('moov', box('trak', box('tkhd'), box('meta', PLACE))))).toEqual(
    box('moov', box('trak', box('tkhd'), BLANKED)),
  );
});

it('finds tags after frames whose size is written in 64 bits', () => {
  const longFrames = Buffer.from('\0\0\0\x01mdat\0\0\0\0\0\0\0\x16frames');

  expect(withoutTags(longFrames, box('uuid', PLACE))).toEqual(Buffer.concat([longFrames, BLANKED]));
});

it('leaves a video of another format as it is', () => {
  const webm = Buffer.from('1a45dfa39f4286810142f7810142f2810442f381', 'hex');

  expect(withoutTags(webm)).toEqual(webm);
});
