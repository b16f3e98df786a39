import fc from 'fast-check';

import {createFakeAudio} from '../../testing/fakes/audio';
import {framesIn, numberedFrame, sequences} from '../../testing/speech';
import {createTransmissionPlayer} from './transmissionPlayer';

function heldPlayer() {
  const audio = createFakeAudio();
  const listener = {onProgress: jest.fn(), onFinished: jest.fn()};
  const player = createTransmissionPlayer(audio, listener);
  let next = 0;
  const receive = (count: number) =>
    sequences(count).forEach(() => player.push(numberedFrame(next++)));
  const hear = (ms: number) => framesIn(audio.speaker.play(ms));
  return {audio, player, receive, hear, ...listener};
}

function livePlayer() {
  const held = heldPlayer();
  held.player.play();
  return held;
}

it('waits for 80 ms of speech before it plays', () => {
  const {receive, hear} = livePlayer();

  receive(1);

  expect(hear(200)).toEqual([]);
});

it('plays a transmission that ends before the buffer has filled', () => {
  const {player, receive, hear} = livePlayer();
  receive(1);

  player.end();

  expect(hear(200)).toEqual([0]);
});

it('plays the rest to someone who joins mid-sentence', () => {
  const {player, hear} = livePlayer();

  sequences(3, 70).map(numberedFrame).forEach(player.push);

  expect(hear(200)).toEqual([70, 71, 72]);
});

it('has not finished while the last frame is still playing', () => {
  const {player, receive, hear, onFinished} = livePlayer();
  receive(5);
  player.end();

  hear(199);

  expect(onFinished).not.toHaveBeenCalled();
});

it('lets go of the speaker and the session when it finishes', () => {
  const {audio, player, receive, hear} = livePlayer();
  receive(5);
  player.end();

  hear(200);

  expect(audio.speaker.isOpen()).toBe(false);
  expect(audio.session.currentUse()).toBeNull();
});

it('is silent while it waits its turn', () => {
  const {player, receive, hear} = heldPlayer();

  receive(5);
  player.end();

  expect(hear(200)).toEqual([]);
});

it('plays all of a stored transmission', () => {
  const {player, receive, hear} = heldPlayer();
  receive(100);
  player.end();

  player.play();

  expect(hear(4000)).toEqual(sequences(100));
});

it('reports progress as frames leave the speaker', () => {
  const {receive, hear, onProgress} = livePlayer();
  receive(10);

  hear(130);

  expect(onProgress.mock.calls.map(([playedMs]) => playedMs)).toEqual([40, 80, 120]);
});

it('neither plays nor finishes once stopped', () => {
  const {player, receive, hear, onFinished} = livePlayer();
  receive(5);

  player.stop();
  player.end();

  expect(hear(400)).toEqual([]);
  expect(onFinished).not.toHaveBeenCalled();
});

it.each([
  ['a repeat', numberedFrame(1)],
  ['an unknown codec', {...numberedFrame(2), codec: 9}],
  ['an empty payload', {...numberedFrame(2), payload: new Uint8Array(0)}],
  ['an oversized payload', {...numberedFrame(2), payload: new Uint8Array(1000)}],
])('ignores %s', (_name, frame) => {
  const {player, receive, hear, onFinished} = livePlayer();
  receive(2);

  player.push(frame);
  player.end();

  expect(hear(400)).toEqual([0, 1]);
  expect(onFinished).toHaveBeenCalledWith(80);
});

it('plays every frame in order and finishes once, however they arrive', () => {
  const arrivals = fc.array(fc.record({gapFrames: fc.nat(12), count: fc.nat(30)}), {maxLength: 5});
  fc.assert(
    fc.property(arrivals, bursts => {
      const {player, receive, hear, onFinished} = livePlayer();
      const total = bursts.reduce((sum, {count}) => sum + count, 0);

      const heardLive = bursts.flatMap(({gapFrames, count}) => {
        receive(count);
        return hear(gapFrames * 40);
      });
      player.end();

      expect([...heardLive, ...hear(total * 40)]).toEqual(sequences(total));
      expect(onFinished.mock.calls).toEqual([[total * 40]]);
    }),
    {seed: 1, numRuns: 50},
  );
});
