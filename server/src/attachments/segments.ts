import {SEAL_OVERHEAD_BYTES, seal, unseal} from '../encryption/cipher';
import type {ByteRange} from '../gateways/fileStore';

/** A file is sealed in segments, each under its number, so that any part of it opens alone. */
export const SEGMENT_BYTES = 64 * 1024;
const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + SEAL_OVERHEAD_BYTES;

export type Bytes = AsyncIterable<Uint8Array>;

const segmentAt = (offset: number): number => Math.floor(offset / SEGMENT_BYTES);

export function sealedSize(sizeBytes: number): number {
  return sizeBytes + Math.ceil(sizeBytes / SEGMENT_BYTES) * SEAL_OVERHEAD_BYTES;
}

/** Where in the stored file the segments that hold `range` are. */
export function sealedRange({start, end}: ByteRange, sizeBytes: number): ByteRange {
  return {
    start: segmentAt(start) * SEALED_SEGMENT_BYTES,
    end: Math.min((segmentAt(end) + 1) * SEALED_SEGMENT_BYTES, sealedSize(sizeBytes)) - 1,
  };
}

/** Every piece is the same buffer, so each must be done with before the next is asked for. */
async function* inPiecesOf(pieceBytes: number, chunks: Bytes): AsyncGenerator<Buffer> {
  const piece = Buffer.alloc(pieceBytes);
  let filled = 0;
  for await (let chunk of chunks) {
    while (chunk.length > 0) {
      const taken = chunk.subarray(0, pieceBytes - filled);
      piece.set(taken, filled);
      filled += taken.length;
      chunk = chunk.subarray(taken.length);
      if (filled === pieceBytes) {
        yield piece;
        filled = 0;
      }
    }
  }
  if (filled > 0) {
    yield piece.subarray(0, filled);
  }
}

export async function* sealSegments(fileKey: Buffer, plain: Bytes): Bytes {
  let index = 0;
  for await (const segment of inPiecesOf(SEGMENT_BYTES, plain)) {
    yield seal(fileKey, `segment:${index}`, segment);
    index += 1;
  }
}

/** Takes the bytes of `sealedRange(range)`, and gives those of `range`. */
export async function* unsealSegments(fileKey: Buffer, sealed: Bytes, range: ByteRange): Bytes {
  let index = segmentAt(range.start);
  for await (const segment of inPiecesOf(SEALED_SEGMENT_BYTES, sealed)) {
    const offset = index * SEGMENT_BYTES;
    const plain = unseal(fileKey, `segment:${index}`, segment);
    yield plain.subarray(Math.max(range.start - offset, 0), range.end + 1 - offset);
    index += 1;
  }
  if (index <= segmentAt(range.end)) {
    throw new Error('A stored file is cut short');
  }
}
