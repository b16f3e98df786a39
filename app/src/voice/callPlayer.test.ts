import fc from 'fast-check';

import {FRAME_MS} from '@earshot/protocol';

import {createFakeAudio} from '../../testing/fakes/audio';
import {framesIn, numberedFrame, sequences} from '../../testing/speech';
import {createCallPlayer} from './callPlayer';

function setUp() {
  const {speaker} = createFakeAudio();
  const delaysMs: number[] = [];
  const player = createCallPlayer(speaker, (_samples, playedInMs) => delaysMs.push(playedInMs));
  let next = 0;

  function receive(count: number) {
    sequences(count).forEach(() => player.push(numberedFrame(next++)));
  }
  function talk(ms: number, {frameEveryMs = FRAME_MS} = {}) {
    return sequences(ms / FRAME_MS).flatMap(() => {
      receive(1);
      return framesIn(speaker.play(frameEveryMs));
    });
  }
  function stall(ms: number) {
    speaker.play(ms);
    receive(ms / FRAME_MS);
  }
  function mute(ms: number) {
    speaker.play(ms);
    next += ms / FRAME_MS;
  }
  return {speaker, player, delaysMs, receive, talk, stall, mute};
}

it('gathers 80 ms and then plays every frame of a clean link', () => {
  const {talk} = setUp();

  expect(talk(2000)).toEqual(sequences(49));
});

it('gathers 40 ms more after an underrun', () => {
  const {speaker, talk, delaysMs} = setUp();
  talk(400);
  speaker.play(100);

  talk(1000);

  expect(delaysMs.at(-1)).toBe(120);
});

it('gives those 40 ms back after five clean seconds', () => {
  const {speaker, talk, delaysMs} = setUp();
  talk(400);
  speaker.play(100);

  talk(5600);

  expect(delaysMs.at(-1)).toBe(80);
});

it('does not take a mute for an underrun', () => {
  const {talk, mute, delaysMs} = setUp();
  talk(400);
  mute(1000);

  talk(400);

  expect(delaysMs.at(-1)).toBe(80);
});

it('fills its buffer again after the sender has dropped a frame', () => {
  const {speaker, talk, mute, delaysMs} = setUp();
  talk(400);
  speaker.play(100);
  talk(1000);
  mute(FRAME_MS);

  talk(400);

  expect(delaysMs.at(-1)).toBe(120);
});

it.each([280, 2000, 2120, 2240])('is current within a second of a %i ms stall', stallMs => {
  const {talk, stall} = setUp();
  talk(400);
  stall(stallMs);

  const lastHeard = Math.max(...talk(1000));

  const behindMs = 400 + stallMs + 1000 - lastHeard * FRAME_MS;
  expect(behindMs).toBeLessThan(150);
});

// A minute at this drift gains or loses as much as an hour between two real clocks.
it.each([39.75, 40.25])('keeps its delay when frames come every %f ms', frameEveryMs => {
  const {talk, delaysMs} = setUp();

  talk(60_000, {frameEveryMs});

  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(120);
});

it.each([
  {stalls: 1, isWeak: false},
  {stalls: 2, isWeak: true},
])('finds the link weak after $stalls stalls: $isWeak', ({stalls, isWeak}) => {
  const {player, talk, stall} = setUp();

  sequences(stalls).forEach(() => {
    talk(1000);
    stall(200);
  });

  expect(player.isLinkWeak()).toBe(isWeak);
});

it('is silent once stopped', () => {
  const {speaker, player, receive} = setUp();
  receive(3);

  player.stop();
  receive(20);

  expect(framesIn(speaker.play(200))).toEqual([]);
});

it('never queues more than 400 ms, however frames arrive', () => {
  const arrivals = fc.array(fc.record({gapMs: fc.nat(500), count: fc.nat(20)}), {minLength: 5});
  fc.assert(
    fc.property(arrivals, bursts => {
      const {speaker, receive, delaysMs} = setUp();

      for (const {gapMs, count} of bursts) {
        speaker.play(gapMs);
        receive(count);
      }

      expect(Math.max(...delaysMs)).toBeLessThanOrEqual(400);
    }),
    {seed: 1, numRuns: 50},
  );
});
