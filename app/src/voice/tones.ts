import {SAMPLE_RATE_HZ} from '@earshot/protocol';

import type {AudioDevice, Samples, SessionUse, Speaker} from '../device/audio/types';
import {openPlayback} from './playback';
import {samplesIn} from './samples';

type Note = [hz: number, ms: number];

const REST = 0;
const VOLUME = 0.25;
const FADE_MS = 5;

// prettier-ignore
const TONES = {
  granted: [[880, 40], [1320, 60]],
  busy: [[330, 130], [REST, 60], [330, 130], [REST, 60], [330, 130]],
  tenSecondsLeft: [[1050, 60], [REST, 70], [1050, 60]],
  ended: [[990, 50], [660, 80]],
  emergency: [[1400, 160], [950, 160], [1400, 160], [950, 160]],
  hailed: [[660, 90], [880, 90], [1100, 160]],
  callBusy: [[425, 400], [REST, 300], [425, 400], [REST, 300], [425, 400]],
  callEnded: [[520, 140], [REST, 40], [390, 220]],
} satisfies Record<string, Note[]>;

// prettier-ignore
const RINGBACK: Note[] = [[425, 1000], [REST, 3000]];

export type Tone = keyof typeof TONES;

interface ToneOptions {
  use?: SessionUse;
  onEnded?(): void;
}

/** Plays over whatever else is playing. */
export function playTone(audio: AudioDevice, tone: Tone, {use, onEnded}: ToneOptions = {}): void {
  function end(): void {
    onEnded?.();
    queue.close();
  }
  const queue = openPlayback(audio, end, use);
  queue.enqueue(synthesise(TONES[tone]));
}

/** What a caller hears while the other phone rings, until the returned function is called. */
export function startRingback(speaker: Speaker): () => void {
  const ring = synthesise(RINGBACK);
  const queue = speaker.open(() => queue.enqueue(ring));
  queue.enqueue(ring);
  return queue.close;
}

function synthesise(notes: Note[]): Samples {
  const samples = new Float32Array(samplesIn(notes.reduce((total, [, ms]) => total + ms, 0)));
  let start = 0;
  for (const [hz, ms] of notes) {
    if (hz !== REST) {
      samples.set(sineWave(hz, samplesIn(ms)), start);
    }
    start += samplesIn(ms);
  }
  return samples;
}

// Fades in and out, since a hard edge clicks.
function sineWave(hz: number, length: number): Samples {
  const fadeLength = samplesIn(FADE_MS);
  return new Float32Array(length).map((_, index) => {
    const envelope = Math.min(1, index / fadeLength, (length - index) / fadeLength);
    return VOLUME * envelope * Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE_HZ);
  });
}
