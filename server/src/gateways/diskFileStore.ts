import {createWriteStream} from 'node:fs';
import {mkdir, open, rm} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';

import type {FileStore} from './fileStore';

const BUFFER_BYTES = 512 * 1024;

export function createDiskFileStore(folder: string): FileStore {
  // Spread over 256 folders, so that none grows too large to list or back up.
  const pathOf = (key: string): string => path.join(folder, key.slice(0, 2), key);

  return {
    async write(key, content) {
      await mkdir(path.dirname(pathOf(key)), {recursive: true, mode: 0o700});
      await pipeline(
        content,
        createWriteStream(pathOf(key), {flush: true, highWaterMark: BUFFER_BYTES}),
      );
    },
    async read(key, range) {
      const file = await open(pathOf(key));
      return file.createReadStream({...range, highWaterMark: BUFFER_BYTES});
    },
    remove: key => rm(pathOf(key), {force: true}),
  };
}
