import fc from 'fast-check';
import {randomBytes} from 'node:crypto';
import {readFile, writeFile} from 'node:fs/promises';
import {describe, expect, it} from 'vitest';

import {SIGNED_URL_LIFETIME_MS} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {SEGMENT_BYTES, sealedSize} from './segments';
import {bytesOf, download, pairOn, send, upload, urlOf, watchStorage} from './testing/files';

const server = await serverForThisFile();
const {ana, ben} = await pairOn(server);

describe('a download', () => {
  it.each([0, 1, SEGMENT_BYTES, 20 * SEGMENT_BYTES + 1])(
    'gives a recipient all %i bytes',
    async size => {
      const content = randomBytes(size);
      const id = await upload(ana, {content});
      await send(ana, ben, id);

      expect((await bytesOf(await download(ben, id))).equals(content)).toBe(true);
    },
  );

  it('gives the thumbnail at a URL of its own', async () => {
    const {body} = await ana.get(`/attachments/${await upload(ana, {thumbnail: 'small'})}/url`);

    expect(await (await fetch(body.thumbnailUrl)).text()).toBe('small');
  });

  it('names the file in its own script', async () => {
    const {headers} = await download(ana, await upload(ana, {fileName: '報告.pdf'}));

    expect(headers.get('Content-Disposition')).toContain(`UTF-8''${encodeURI('報告.pdf')}`);
  });

  it.each(['text/html', 'image/svg+xml', 'text/javascript', 'audio/page+xml'])(
    'of %s is saved and never run',
    async mime => {
      const {headers} = await download(ana, await upload(ana, {mime, fileName: 'page.html'}));

      expect(Object.fromEntries(headers)).toMatchObject({
        'content-disposition': expect.stringMatching(/^attachment/),
        'content-security-policy': expect.stringContaining('sandbox'),
        'content-type': 'application/octet-stream',
        'x-content-type-options': 'nosniff',
      });
    },
  );

  const one = sealedSize(SEGMENT_BYTES);
  it.each<[string, (stored: Buffer) => Buffer]>([
    ['altered', stored => stored.fill(0, one + 100, one + 200)],
    ['cut short', stored => stored.subarray(0, one)],
    ['reordered', stored => Buffer.concat([stored.subarray(one), stored.subarray(0, one)])],
  ])('breaks off if the stored file was %s', async (_, damage) => {
    const newFiles = await watchStorage(server);
    const id = await upload(ana, {content: randomBytes(2 * SEGMENT_BYTES)});
    const [file] = await newFiles();

    await writeFile(file!, damage(await readFile(file!)));

    await expect(download(ana, id).then(bytesOf)).rejects.toThrow();
  });
});

describe('a signed URL', () => {
  it.each([
    [SIGNED_URL_LIFETIME_MS - 1, 200],
    [SIGNED_URL_LIFETIME_MS, 403],
  ])('after %i ms answers %i', async (ageMs, status) => {
    const url = await urlOf(ana, await upload(ana));

    await server.advance(ageMs);

    expect((await fetch(url)).status).toBe(status);
  });

  it('works on another node', async () => {
    const url = await urlOf(ana, await upload(ana));
    const other = await server.addNode();

    expect((await fetch(url.replace(server.url, other.url))).status).toBe(200);
  });

  it.each([
    ['a later expiry', /expires=/, 'expires=9'],
    ['another file', /files\/\w{8}/, 'files/00000000'],
    ['another part', /content/, 'thumbnail'],
    ['no signature', /&signature=.*/, ''],
  ])('is refused with %s', async (_, part, replacement) => {
    const url = await urlOf(ana, await upload(ana));

    expect((await fetch(url.replace(part, replacement))).status).toBe(403);
  });
});

describe('a Range', () => {
  it('gives exactly the bytes asked for, wherever it starts and ends', async () => {
    const content = randomBytes(3 * SEGMENT_BYTES + 17);
    const url = await urlOf(ana, await upload(ana, {content}));
    const atABorder = fc
      .tuple(fc.integer({min: 1, max: 3}), fc.integer({min: -1, max: 1}))
      .map(([segment, step]) => segment * SEGMENT_BYTES + step);
    const offset = fc.oneof(fc.nat(content.length - 1), atABorder);

    await fc.assert(
      fc.asyncProperty(offset, offset, async (a, b) => {
        const [start, end] = [Math.min(a, b), Math.max(a, b)];
        const answer = await fetch(url, {headers: {Range: `bytes=${start}-${end}`}});
        expect(answer.headers.get('Content-Range')).toBe(`bytes ${start}-${end}/${content.length}`);
        expect((await bytesOf(answer)).equals(content.subarray(start, end + 1))).toBe(true);
      }),
      {seed: 11, numRuns: 80},
    );
  });

  it.each([
    ['bytes=7-', 206, '789'],
    ['bytes=-2', 206, '89'],
    ['bytes=8-99', 206, '89'],
    ['bytes=-99', 200, '0123456789'],
    ['bytes=0-1,5-6', 200, '0123456789'],
    ['pages=1-2', 200, '0123456789'],
    ['nonsense', 200, '0123456789'],
  ])('of %s answers %i with %s', async (range, status, text) => {
    const answer = await download(ana, await upload(ana, {content: '0123456789'}), range);

    expect([answer.status, await answer.text()]).toEqual([status, text]);
  });

  it('past the end is refused, with the size', async () => {
    const answer = await download(ana, await upload(ana, {content: '0123456789'}), 'bytes=10-');

    expect([answer.status, answer.headers.get('Content-Range')]).toEqual([416, 'bytes */10']);
  });
});
