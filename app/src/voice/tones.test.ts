import {createFakeAudio} from '../../testing/fakes/audio';
import {sequences} from '../../testing/speech';
import {levelOf} from './samples';
import {playTone, startRingback} from './tones';

it('claims the session and sounds a tone at once', () => {
  const audio = createFakeAudio();

  playTone(audio, 'granted');

  expect(audio.session.currentUse()).toBe('playback');
  expect(levelOf(audio.speaker.play(40))).toBeGreaterThan(0.5);
});

it('lets go of the session when the tone is over', () => {
  const audio = createFakeAudio();
  playTone(audio, 'busy');

  audio.speaker.play(1000);

  expect(audio.session.currentUse()).toBeNull();
});

it('rings back for one second in every four', () => {
  const {speaker} = createFakeAudio();

  startRingback(speaker);

  expect(sequences(9).filter(() => levelOf(speaker.play(1000)) > 0)).toEqual([0, 4, 8]);
});

it('stops the ringback mid-ring', () => {
  const {speaker} = createFakeAudio();
  const stop = startRingback(speaker);
  speaker.play(100);

  stop();

  expect(levelOf(speaker.play(5000))).toBe(0);
});
