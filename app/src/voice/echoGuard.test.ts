import {FRAME_SAMPLES} from '@earshot/protocol';

import {sequences} from '../../testing/speech';
import {createEchoGuard} from './echoGuard';

const frameAt = (amplitude: number) => new Float32Array(FRAME_SAMPLES).fill(amplitude);

function setUp({loudspeaker}: {loudspeaker: boolean}) {
  const guard = createEchoGuard();
  guard.setLoudspeaker(loudspeaker);
  const turnedDownMs = () =>
    sequences(25).filter(() => guard.filter(frameAt(1))[FRAME_SAMPLES - 1] < 0.1).length * 40;
  return {guard, turnedDownMs};
}

it("turns the microphone down until the loudspeaker's speech and its echo are over", () => {
  const {guard, turnedDownMs} = setUp({loudspeaker: true});

  guard.notePlaying(frameAt(0.1), 80);

  expect(turnedDownMs()).toBe(280);
});

it("leaves the microphone alone for the other side's faint background", () => {
  const {guard, turnedDownMs} = setUp({loudspeaker: true});

  guard.notePlaying(frameAt(0.003), 80);

  expect(turnedDownMs()).toBe(0);
});

it('leaves the microphone alone on the earpiece', () => {
  const {guard, turnedDownMs} = setUp({loudspeaker: false});

  guard.notePlaying(frameAt(0.1), 80);

  expect(turnedDownMs()).toBe(0);
});
