import {randomBytes} from 'node:crypto';
import {mkdir, truncate, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {afterAll, expect, it} from 'vitest';

import {startRclone} from '@earshot/dev/src/rclone';
import {MAX_ATTACHMENT_BYTES} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {bytesOf, download} from '../attachments/testing/files';
import {withAnaSignedIn} from './testing/connected';
import {codeOf, manyNotes, namesIn} from './testing/sources';

const server = await serverForThisFile();
const rclone = await startRclone('webdav', ['--baseurl=/remote.php/webdav', '--dir-cache-time=0']);
afterAll(() => rclone.stop());
let drives = 0;

/** A source whose address is a folder of its own on the real server. */
async function driveHolding(files: Record<string, string | Buffer>) {
  const name = `Drive ${(drives += 1)}`;
  const folder = path.join(rclone.folder, name);
  for (const [file, content] of Object.entries(files)) {
    await mkdir(path.dirname(folder + file), {recursive: true});
    await writeFile(folder + file, content);
  }
  const address = `${rclone.url}/remote.php/webdav/${name}/`;
  return {folder, ...(await withAnaSignedIn(server, {address}))};
}

it('lists folders first, then files in natural order', async () => {
  const {ana, source} = await driveHolding({
    '/Bay 10.txt': '',
    '/Bay 9.txt': '',
    '/Yard/Map.txt': '',
  });

  expect(namesIn(await ana.get(`${source}/entries`))).toEqual(['Yard', 'Bay 9.txt', 'Bay 10.txt']);
});

it('gives the last page of a long folder', async () => {
  const {ana, source} = await driveHolding(manyNotes(201));

  expect(namesIn(await ana.get(`${source}/entries?offset=200`))).toEqual(['Note 300.txt']);
});

it.each(['تعليمات 安全 🚢.txt', '50% & more #1?+.txt', 'a%20b.txt', '007'])(
  'browses to and copies %s',
  async name => {
    const {ana, source} = await driveHolding({[`/${name}/${name}`]: 'Lift at 9'});
    const [folder] = (await ana.get(`${source}/entries`)).body.entries;
    const [file] = (await ana.get(`${source}/entries?folderId=${encodeURIComponent(folder.id)}`))
      .body.entries;

    const {body} = await ana.post(`${source}/copies`, {fileId: file.id});

    expect(body.payload).toMatchObject({fileName: name, sizeBytes: 9});
  },
);

it('copies a file of exactly 100 MB byte for byte', async () => {
  const content = randomBytes(MAX_ATTACHMENT_BYTES);
  const {ana, source} = await driveHolding({'/Survey.bin': content});

  const {body} = await ana.post(`${source}/copies`, {fileId: '/Survey.bin'});

  expect(content.equals(await bytesOf(await download(ana, body.attachmentId)))).toBe(true);
});

it('refuses a file one byte larger', async () => {
  const {ana, source, folder} = await driveHolding({'/Survey.bin': ''});
  await truncate(`${folder}/Survey.bin`, MAX_ATTACHMENT_BYTES + 1);

  expect(codeOf(await ana.post(`${source}/copies`, {fileId: '/Survey.bin'}))).toBe('too_large');
});

it('says that a folder has gone', async () => {
  const {ana, source} = await driveHolding({'/Rota.txt': ''});

  expect(codeOf(await ana.get(`${source}/entries?folderId=/Plans`))).toBe('source_missing');
});
