import {it} from 'vitest';

import {capture} from '../support/capture';
import {openChat, tap} from '../support/chats';
import {demoPerson} from '../support/demo';
import {FROM_LIBRARY, attach, holdRecord, quayPhoto} from '../support/media';
import {openPhoneOf} from '../support/phone';
import {microphoneFlags} from '../support/speech';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile(microphoneFlags('delivery'));
const ana = await demoPerson(server, 'ana');
const FILES = '**/files/**';

async function inChat(title: string) {
  const phone = await openPhoneOf(browser, ana);
  await openChat(phone, title);
  return phone;
}

it('a photo and a video', async () => {
  const phone = await inChat('Marek Nowak');
  await capture(phone, 'media/pictures');
  await tap(phone, 'View photo');
  await capture(phone, 'media/photo-viewer');
  await tap(phone, 'Close');
  await tap(phone, 'Play video');
  await capture(phone, 'media/video-viewer');
});

it('downloads that fail', async () => {
  const phone = await openPhoneOf(browser, ana);
  await phone.route(FILES, route => route.abort());
  await openChat(phone, 'Marek Nowak');
  await capture(phone, 'media/download-failed');
  await tap(phone, 'Play video');
  await capture(phone, 'media/viewer-failed');
});

it('an audio file and a voice note', async () => {
  const phone = await inChat('All staff');
  await holdRecord(phone);
  await capture(phone, 'media/recording-held');
  await phone.mouse.up();
  await tap(phone, 'Play voice note');
  await phone.getByText('0:01').waitFor();
  await tap(phone, 'Pause voice note');
  await capture(phone, 'media/sounds');
  await tap(phone, 'Record voice note');
  await capture(phone, 'media/recording-hands-free');
});

it('sending a photo', async () => {
  const phone = await inChat('Tom Berg');
  await attach(phone, FROM_LIBRARY, await quayPhoto());
  await phone.getByLabel('Caption').fill('Bay 14 is ready for the gear cage');
  await capture(phone, 'media/preview');
  await phone.route(FILES, () => {});
  await tap(phone, /^Send$/);
  await capture(phone, 'media/uploading');
  await tap(phone, 'Attach');
  await tap(phone, 'Photo/Video');
  await capture(phone, 'media/photo-source');
});

it('sending documents', async () => {
  const phone = await inChat('Omar Haddad');
  const buffer = Buffer.alloc(48_000);
  await attach(
    phone,
    ['Document', 'From this phone'],
    [
      {
        name: 'Dangerous goods manifest, Baltic Crest, voyage 114.csv',
        mimeType: 'text/csv',
        buffer,
      },
      {name: 'تقرير الفحص.pdf', mimeType: 'application/pdf', buffer},
    ],
  );
  await capture(phone, 'media/preview-documents');
  await tap(phone, /^Send$/);
  await capture(phone, 'media/documents');
});

it('the profile photo', async () => {
  const phone = await openPhoneOf(browser, ana);
  const chooser = phone.waitForEvent('filechooser');
  await tap(phone, 'Settings');
  await tap(phone, 'Change profile photo');
  await tap(phone, 'Choose from library');
  await (await chooser).setFiles(await quayPhoto());
  await tap(phone, 'Change profile photo');
  await capture(phone, 'media/profile-photo');
});
