import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {PassThrough, Readable} from 'node:stream';
import {describe, expect, it, vi} from 'vitest';

import {MAX_ATTACHMENT_BYTES, MAX_THUMBNAIL_BYTES, SIGNED_URL_LIFETIME_MS} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {
  LIFT_PLAN,
  announce,
  download,
  offer,
  pairOn,
  put,
  send,
  upload,
  urlOf,
  watchStorage,
} from './testing/files';

const server = await serverForThisFile();
const {ana, ben} = await pairOn(server);

describe('announcing a file', () => {
  it.each([
    [MAX_ATTACHMENT_BYTES, 200],
    [MAX_ATTACHMENT_BYTES + 1, 413],
    [-1, 400],
    [1.5, 400],
  ])('answers a size of %d with %i', async (size, status) => {
    expect((await ana.post('/attachments', {...LIFT_PLAN, size})).status).toBe(status);
  });

  it('names the limit when a file is too large', async () => {
    const {body} = await ana.post('/attachments', {...LIFT_PLAN, size: 120_000_000});

    expect(body.error.message).toBe('Files are limited to 100 MB');
  });

  it.each([
    ['Отчёт 報告 تقرير 📎.pdf', 'Отчёт 報告 تقرير 📎.pdf'],
    ['Cafe\u0301.pdf', 'Café.pdf'],
    ['../../plan.pdf', '.._.._plan.pdf'],
    ['plan\r\nSet-Cookie: a.pdf', 'plan Set-Cookie: a.pdf'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
  ])('reads the name %j as %j', async (fileName, tidied) => {
    const message = await send(ana, ben, await upload(ana, {fileName}));

    expect(message.payload).toMatchObject({fileName: tidied});
  });
});

describe('uploading', () => {
  it('refuses more than was declared', async () => {
    const {uploadUrl} = await announce(ana, {size: 10});

    expect((await put(uploadUrl, randomBytes(5_000_000))).status).toBe(413);
  });

  it('refuses more than was declared when it comes with no length', async () => {
    const {uploadUrl} = await announce(ana, {size: 200_000});

    expect((await put(uploadUrl, Readable.from(randomBytes(5_000_000)))).status).toBe(413);
  });

  it('refuses less than was declared', async () => {
    const {uploadUrl} = await announce(ana, {size: 10});

    expect((await put(uploadUrl, Readable.from(Buffer.from('short')))).status).toBe(400);
  });

  it('takes a JSON file as it is', async () => {
    const {id, uploadUrl} = await announce(ana, {mime: 'application/json', size: 8});

    await put(uploadUrl, new Blob(['{"a": 1,'], {type: 'application/json'}));

    expect(await (await download(ana, id)).text()).toBe('{"a": 1,');
  });

  it('refuses an upload URL after five minutes', async () => {
    const {uploadUrl} = await announce(ana);

    await server.advance(SIGNED_URL_LIFETIME_MS);

    expect((await put(uploadUrl, 'Lift at 9')).status).toBe(403);
  });

  it('refuses an upload to a download URL', async () => {
    expect((await put(await urlOf(ana, await upload(ana)), 'Lift at 5')).status).toBe(403);
  });

  it('keeps one whole file of two that are uploaded at once', async () => {
    const {id, uploadUrl} = await announce(ana);
    const contents = ['Lift at 9', 'Lift at 5'];

    const answers = await Promise.all(contents.map(content => put(uploadUrl, content)));

    const accepted = contents.filter((_, index) => answers[index]!.ok);
    expect(accepted).toEqual([await (await download(ana, id)).text()]);
  });

  it('refuses an oversized thumbnail', async () => {
    const {thumbnailUploadUrl} = await announce(ana);

    expect((await put(thumbnailUploadUrl, randomBytes(MAX_THUMBNAIL_BYTES + 1))).status).toBe(413);
  });

  it('stores neither content nor name in the clear', async () => {
    const newFiles = await watchStorage(server);

    const id = await upload(ana, {fileName: 'secret.txt', content: 'secret', thumbnail: 'secret'});

    const {fileName} = await server.services.db.Attachment.findByPk(id, {rejectOnEmpty: true});
    const stored = [
      fileName,
      ...(await Promise.all((await newFiles()).map(file => readFile(file)))),
    ];
    expect(stored.map(bytes => bytes.includes('secret'))).toEqual([false, false, false]);
  });

  it('removes what arrived of an upload that broke off', async () => {
    const newFiles = await watchStorage(server);
    const body = new PassThrough();
    const uploading = put((await announce(ana, {size: 900_000})).uploadUrl, body);
    body.write(randomBytes(300_000));
    await expect.poll(newFiles, {timeout: 10_000}).toHaveLength(1);

    body.destroy(new Error('The link broke'));

    await expect(uploading).rejects.toThrow();
    await expect.poll(() => server.sweep().then(newFiles), {timeout: 10_000}).toEqual([]);
  });
});

describe('with storage full', () => {
  const fillStorageOnce = () =>
    vi.spyOn(server.services.files, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

  it('says so', async () => {
    const {uploadUrl} = await announce(ana, {size: 5_000_000});
    fillStorageOnce();

    const answer = await put(uploadUrl, randomBytes(5_000_000));

    expect(answer.status).toBe(503);
    expect(await answer.json()).toMatchObject({error: {code: 'storage_unavailable'}});
  });

  it('takes the same upload once there is room', async () => {
    const {uploadUrl} = await announce(ana);
    fillStorageOnce();
    await put(uploadUrl, 'Lift at 9');

    expect((await put(uploadUrl, 'Lift at 9')).status).toBe(200);
  });
});

describe('sending a file', () => {
  it('describes it in a message that came with no payload', async () => {
    const message = await send(ana, ben, await upload(ana, {thumbnail: 'small'}));

    expect(message.payload).toEqual({
      fileName: 'Lift plan.pdf',
      mime: 'application/pdf',
      sizeBytes: 9,
      hasThumbnail: true,
    });
  });

  it.each([
    ['has not arrived', async () => (await announce(ana)).id],
    ['someone else uploaded', () => upload(ben)],
    [
      'another message carries',
      async () => (await send(ana, ben, await upload(ana))).attachmentId!,
    ],
  ])('refuses one that %s', async (_, makeAttachment) => {
    const socket = await offer(ana, ben, await makeAttachment());

    expect(await socket.next('error')).toMatchObject({code: 'not_found'});
  });
});
