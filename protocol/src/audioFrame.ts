export const SAMPLE_RATE_HZ = 16_000;
export const FRAME_MS = 40;
export const FRAME_SAMPLES = (SAMPLE_RATE_HZ * FRAME_MS) / 1000;
const FRAME_HEADER_BYTES = 12;
export const MAX_AUDIO_FRAME_BYTES = 1024;
export const CODEC_IMA_ADPCM = 1;

const VERSION = 1;

export interface AudioFrame {
  codec: number;
  /** 0 for an ordinary frame. */
  flags: number;
  streamId: number;
  sequence: number;
  payload: Uint8Array;
}

export function encodeAudioFrame(frame: AudioFrame): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(FRAME_HEADER_BYTES + frame.payload.length);
  const header = new DataView(bytes.buffer);
  header.setUint8(0, VERSION);
  header.setUint8(1, frame.codec);
  header.setUint8(2, frame.flags);
  header.setUint8(3, FRAME_MS);
  header.setUint32(4, frame.streamId);
  header.setUint32(8, frame.sequence);
  bytes.set(frame.payload, FRAME_HEADER_BYTES);
  return bytes;
}

/** Returns null for bytes that are not an audio frame. The payload is a view, not a copy. */
export function decodeAudioFrame(bytes: Uint8Array): AudioFrame | null {
  if (bytes.length < FRAME_HEADER_BYTES || bytes.length > MAX_AUDIO_FRAME_BYTES) {
    return null;
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset, FRAME_HEADER_BYTES);
  if (header.getUint8(0) !== VERSION || header.getUint8(3) !== FRAME_MS) {
    return null;
  }
  return {
    codec: header.getUint8(1),
    flags: header.getUint8(2),
    streamId: header.getUint32(4),
    sequence: header.getUint32(8),
    payload: bytes.subarray(FRAME_HEADER_BYTES),
  };
}
