import {readFileSync} from 'node:fs';
import wavefile from 'wavefile';

import {waveformOf} from '@earshot/app/src/media/waveform';
import {createAdpcmEncoder} from '@earshot/app/src/voice/adpcm';
import {createFramer} from '@earshot/app/src/voice/framer';
import {levelOf} from '@earshot/app/src/voice/samples';
import {CODEC_IMA_ADPCM, encodeAudioFrame} from '@earshot/protocol';
import type {Speech} from '@earshot/server/src/channels/recorder';

/** A WAV file from `samples/`, made with espeak-ng, as a phone would have transmitted it. */
export function speechFrom(sample: string): Pick<Speech, 'frames' | 'waveform'> {
  const wav = new wavefile.WaveFile(readFileSync(new URL(`samples/${sample}`, import.meta.url)));
  wav.toBitDepth('32f');
  const encode = createAdpcmEncoder();
  const frames: Uint8Array[] = [];
  const levels: number[] = [];
  const framer = createFramer(samples => {
    const header = {codec: CODEC_IMA_ADPCM, flags: 0, streamId: 1, sequence: frames.length};
    frames.push(encodeAudioFrame({...header, payload: encode(samples)}));
    levels.push(levelOf(samples));
  });
  framer.push(Float32Array.from(wav.getSamples()));
  framer.flush();
  return {frames, waveform: waveformOf(levels)};
}
