import {type AudioFrame, CODEC_IMA_ADPCM, FRAME_SAMPLES} from '@earshot/protocol';

import {sampleCountOf} from './adpcm';

export type ReceivedFrame = Pick<AudioFrame, 'codec' | 'sequence' | 'payload'>;

/** The server relays payloads unread, so each is checked here. A repeat is not played again. */
export function isPlayable(frame: ReceivedFrame, lastSequence: number): boolean {
  return (
    frame.codec === CODEC_IMA_ADPCM &&
    frame.sequence > lastSequence &&
    sampleCountOf(frame.payload) === FRAME_SAMPLES
  );
}
