import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import type {Page} from 'playwright-core';
import wavefile from 'wavefile';

import {SAMPLE_RATE_HZ} from '@earshot/protocol';

/**
 * Two sentences in two espeak-ng voices, at 16 kHz and at most 2.6 s long. Each starts with 240 ms
 * of silence, since Chromium begins the file before a page has been handed the microphone.
 */
export type Recording = 'delivery' | 'boiler';

function pathOf(recording: Recording): string {
  return fileURLToPath(new URL(`../fixtures/${recording}.wav`, import.meta.url));
}

export function readRecording(recording: Recording): Float32Array {
  const wav = new wavefile.WaveFile(readFileSync(pathOf(recording)));
  wav.toBitDepth('32f');
  return Float32Array.from(wav.getSamples());
}

/**
 * Chromium flags that speak a recording, from its start, each time the microphone opens.
 * They hold for a whole browser, so two voices need two browsers.
 */
export function microphoneFlags(recording: Recording, {loop = true} = {}): string[] {
  return [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-audio-capture=${pathOf(recording)}${loop ? '' : '%noloop'}`,
    '--autoplay-policy=no-user-gesture-required',
  ];
}

/**
 * Speaks a recording into one page's calls and Talk, sample for sample. Chromium's own fake microphone
 * runs on a clock apart from the page's, and loses sound between the two on a busy machine.
 */
export async function speakInto(
  page: Page,
  recording: Recording,
  {loop = true} = {},
): Promise<void> {
  const samples = readRecording(recording);
  const length = loop ? samples.length : 60 * SAMPLE_RATE_HZ;
  await page.addInitScript(`
    navigator.mediaDevices.getUserMedia = async () => new MediaStream();
    AudioContext.prototype.createMediaStreamSource = function () {
      const buffer = this.createBuffer(1, ${length}, ${SAMPLE_RATE_HZ});
      buffer.getChannelData(0).set([${samples.join()}]);
      const voice = new AudioBufferSourceNode(this, {buffer, loop: ${loop}});
      voice.start();
      return voice;
    };`);
}
