import {expect, it} from 'vitest';

import {MAX_PROFILE_PHOTO_BYTES} from '@earshot/protocol';

import type {Person} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {download, pairOn, send, upload} from './testing/files';

const server = await serverForThisFile();
const {ana, ben} = await pairOn(server);

async function setPhoto(person: Person): Promise<string> {
  const attachmentId = await upload(person, {mime: 'image/jpeg', content: 'a face'});
  return (await person.put('/me/photo', {attachmentId})).body.employee.photoKey;
}

it('shows a profile photo to any colleague', async () => {
  expect(await (await download(ben, await setPhoto(ana))).text()).toBe('a face');
});

it('discards the photo that a new one replaces', async () => {
  const first = await setPhoto(ana);

  await setPhoto(ana);

  expect((await ben.get(`/attachments/${first}/url`)).status).toBe(404);
});

it('removes a profile photo', async () => {
  await setPhoto(ana);

  expect((await ana.delete('/me/photo')).body.employee.photoKey).toBeNull();
});

it.each([
  ['is no photo', {mime: 'image/svg+xml'}],
  ['is too large', {mime: 'image/jpeg', content: Buffer.alloc(MAX_PROFILE_PHOTO_BYTES + 1)}],
])('refuses a profile photo that %s', async (_, file) => {
  expect((await ana.put('/me/photo', {attachmentId: await upload(ana, file)})).status).toBe(400);
});

it('does not let a photo from a chat become a profile photo', async () => {
  const {attachmentId} = await send(ana, ben, await upload(ana, {mime: 'image/jpeg'}));

  expect((await ben.put('/me/photo', {attachmentId})).status).toBe(404);
});
