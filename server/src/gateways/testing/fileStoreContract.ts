import {randomBytes, randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer, text} from 'node:stream/consumers';
import {expect, it} from 'vitest';

import type {FileStore} from '../fileStore';

export function itIsAFileStore(store: FileStore): void {
  async function stored(content: Buffer): Promise<string> {
    const key = randomUUID();
    await store.write(key, Readable.from(content, {objectMode: false}), content.length);
    return key;
  }

  it('gives back what was written', async () => {
    const content = randomBytes(3_000_000);
    const key = await stored(content);

    const read = await buffer(await store.read(key, {start: 0, end: content.length - 1}));

    expect(read.equals(content)).toBe(true);
  });

  it('reads a range with both of its ends', async () => {
    const key = await stored(Buffer.from('0123456789'));

    expect(await text(await store.read(key, {start: 2, end: 5}))).toBe('2345');
  });

  it('takes an empty file', async () => {
    await expect(stored(Buffer.alloc(0))).resolves.toBeTypeOf('string');
  });

  it('fails a write whose content fails', async () => {
    async function* breaksOff() {
      yield randomBytes(100_000);
      throw new Error('The link broke');
    }

    const writing = store.write(
      randomUUID(),
      Readable.from(breaksOff(), {objectMode: false}),
      200_000,
    );

    await expect(writing).rejects.toThrow();
  });

  it('fails to read a file that was removed', async () => {
    const key = await stored(Buffer.from('gone'));

    await store.remove(key);

    await expect(store.read(key, {start: 0, end: 3})).rejects.toThrow();
  });

  it('removes a file that is not there without complaint', async () => {
    await expect(store.remove(randomUUID())).resolves.toBeUndefined();
  });
}
