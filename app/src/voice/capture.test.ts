import {createFakeAudio} from '../../testing/fakes/audio';
import type {Microphone} from '../device/audio/types';
import {decodeAdpcm} from './adpcm';
import {type CapturedFrame, startCapture} from './capture';
import {levelOf, samplesIn} from './samples';

const sound = (ms: number) => new Float32Array(samplesIn(ms)).fill(0.1);
const settle = () => new Promise(resolve => setImmediate(resolve));
const failure = new Error('The microphone is in use');

function setUp(options = {}) {
  const {microphone} = createFakeAudio();
  const frames: CapturedFrame[] = [];
  const onError = jest.fn();
  const onFrame = (frame: CapturedFrame) => frames.push(frame);
  const capture = startCapture(microphone, {onFrame, onError, ...options});
  return {microphone, frames, onError, capture};
}

it('numbers each whole frame from 0', () => {
  const {microphone, frames} = setUp();

  microphone.speak(sound(130));

  expect(frames.map(frame => frame.sequence)).toEqual([0, 1, 2]);
});

it('encodes what the filter lets through', () => {
  const {microphone, frames} = setUp({filter: (samples: Float32Array) => samples.map(() => 0)});

  microphone.speak(sound(40));

  expect(levelOf(decodeAdpcm(frames[0].payload))).toBe(0);
});

it('keeps a last word that the microphone hands over only as it closes', async () => {
  const microphone: Microphone = {
    open: async listener => ({close: async () => listener.onSamples(sound(10))}),
  };
  const onFrame = jest.fn();
  const capture = startCapture(microphone, {onFrame, onError: jest.fn()});

  await capture.finish();

  expect(onFrame).toHaveBeenCalledTimes(1);
});

it.each(['finish', 'cancel'] as const)('closes a microphone still opening at %s', async ending => {
  const {microphone, capture} = setUp();

  capture[ending]();
  await settle();

  expect(microphone.isOpen()).toBe(false);
});

it('sends nothing from the moment it is cancelled', () => {
  const {microphone, frames, capture} = setUp();
  capture.cancel();

  microphone.speak(sound(80));

  expect(frames).toEqual([]);
});

it('closes a microphone that breaks, and says so once', async () => {
  const {microphone, onError} = setUp();

  microphone.fail(failure);
  microphone.fail(failure);
  await settle();

  expect(microphone.isOpen()).toBe(false);
  expect(onError.mock.calls).toEqual([[failure]]);
});

it('closes the microphone when a frame cannot be sent', async () => {
  const {microphone} = setUp({
    onFrame() {
      throw new Error('The socket is closed');
    },
  });

  microphone.speak(sound(40));
  await settle();

  expect(microphone.isOpen()).toBe(false);
});

it('reports a microphone that will not open', async () => {
  const {microphone} = createFakeAudio();
  const onError = jest.fn();
  microphone.refuseToOpen(failure);

  startCapture(microphone, {onFrame: jest.fn(), onError});
  await settle();

  expect(onError).toHaveBeenCalledWith(failure);
});
