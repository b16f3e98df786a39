import type {Readable} from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds files that are already encrypted. A key is a UUID, and is written once. */
export interface FileStore {
  /** Resolves once the file is safely stored. After a failure, part of it may be left to remove. */
  write(key: string, content: Readable, sizeBytes: number): Promise<void>;
  read(key: string, range: ByteRange): Promise<Readable>;
  /** Does nothing if there is no such file. */
  remove(key: string): Promise<void>;
}
