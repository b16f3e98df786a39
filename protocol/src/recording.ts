const LENGTH_BYTES = 2;

/** A recording is a transmission's frames as they were sent, each behind its length (u16, big-endian). */
export function packRecording(frames: readonly Uint8Array[]): Uint8Array {
  const size = frames.reduce((total, frame) => total + LENGTH_BYTES + frame.length, 0);
  const bytes = new Uint8Array(size);
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const frame of frames) {
    view.setUint16(offset, frame.length);
    bytes.set(frame, offset + LENGTH_BYTES);
    offset += LENGTH_BYTES + frame.length;
  }
  return bytes;
}

/** The frames are views, not copies. */
export function unpackRecording(bytes: Uint8Array): Uint8Array[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const frames: Uint8Array[] = [];
  let offset = 0;
  while (offset + LENGTH_BYTES <= bytes.length) {
    const start = offset + LENGTH_BYTES;
    offset = start + view.getUint16(offset);
    frames.push(bytes.subarray(start, offset));
  }
  return frames;
}
