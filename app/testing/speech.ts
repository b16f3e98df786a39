import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {WaveFile} from 'wavefile';

import {CODEC_IMA_ADPCM, FRAME_SAMPLES} from '@earshot/protocol';

import type {Samples} from '../src/device/audio/types';
import type {CapturedFrame} from '../src/voice/capture';

const FULL_SCALE = 32768;

/** A spoken sentence, between two and three seconds long. */
export function recordedSpeech(): Samples {
  const wav = new WaveFile(readFileSync(join(__dirname, '../../e2e/fixtures/delivery.wav')));
  wav.toBitDepth('32f');
  return Float32Array.from(wav.getSamples());
}

/** A frame whose every sample spells its sequence number, so that `framesIn` can name it. */
export function numberedFrame(sequence: number): CapturedFrame {
  const payload = new Uint8Array(3 + FRAME_SAMPLES / 2);
  new DataView(payload.buffer).setInt16(0, sequence + 1);
  return {codec: CODEC_IMA_ADPCM, flags: 0, sequence, payload};
}

/** The numbered frames in what a speaker played, in order. */
export function framesIn(heard: Samples): number[] {
  const starts = heard.filter((sample, index) => sample !== 0 && sample !== heard[index - 1]);
  return Array.from(starts, sample => sample * FULL_SCALE - 1);
}

export function sequences(count: number, first = 0): number[] {
  return Array.from({length: count}, (_, index) => first + index);
}
