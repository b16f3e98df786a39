import {expect, it, vi} from 'vitest';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {UNSENT_UPLOAD_LIFETIME_MS} from './createAttachment';
import {discardFilesOf} from './discard';
import {download, offer, pairOn, send, upload, urlOf, watchStorage} from './testing/files';

const server = await serverForThisFile();
const {ana, ben} = await pairOn(server);

/** Returns the URL that the recipient held before the deletion. */
async function sendAndDelete(): Promise<string> {
  const attachmentId = await upload(ana, {thumbnail: 'small'});
  const socket = await offer(ana, ben, attachmentId);
  const {id} = await socket.next('message.ack');
  const url = await urlOf(ben, attachmentId);
  socket.send('message.delete', {id});
  await socket.next('message.deleted');
  return url;
}

it('stops serving a deleted message’s file at once', async () => {
  expect((await fetch(await sendAndDelete())).status).toBe(404);
});

it('removes a deleted message’s file and thumbnail from storage', async () => {
  const newFiles = await watchStorage(server);
  await sendAndDelete();

  await server.sweep();

  expect(await newFiles()).toEqual([]);
});

it('removes a file later if storage was down at first', async () => {
  const newFiles = await watchStorage(server);
  vi.spyOn(server.services.files, 'remove').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await sendAndDelete();
  await Promise.allSettled([server.sweep()]);

  await server.sweep();

  expect(await newFiles()).toEqual([]);
});

it('removes an upload that was never sent', async () => {
  const newFiles = await watchStorage(server);
  await upload(ana);

  await server.advance(UNSENT_UPLOAD_LIFETIME_MS);

  expect(await newFiles()).toEqual([]);
});

it('keeps a file that was sent', async () => {
  const id = await upload(ana);
  await send(ana, ben, id);

  await server.advance(UNSENT_UPLOAD_LIFETIME_MS);

  expect(await (await download(ben, id)).text()).toBe('Lift at 9');
});

it('removes everything that an erased employee uploaded', async () => {
  const newFiles = await watchStorage(server);
  await upload(ben);
  await ben.put('/me/photo', {attachmentId: await upload(ben, {mime: 'image/jpeg'})});

  await server.services.db.transaction(transaction =>
    discardFilesOf(server.services, ben.id, transaction),
  );
  await server.sweep();

  expect(await newFiles()).toEqual([]);
});
