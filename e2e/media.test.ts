import {expect, it} from 'vitest';

import {openChat, tap} from './support/chats';
import {demoPerson} from './support/demo';
import {holdRecord} from './support/media';
import {openPhoneOf} from './support/phone';
import {microphoneFlags} from './support/speech';
import {browserForThisFile, siteForThisFile} from './support/stage';

// Gestures need real layout, which the phone app's own tests do not have.

const server = await siteForThisFile();
const browser = await browserForThisFile(microphoneFlags('delivery'));
const ana = await demoPerson(server, 'ana');

it('sends a voice note that was held, and plays it', async () => {
  const phone = await openPhoneOf(browser, ana);
  await openChat(phone, 'Tom Berg');
  await holdRecord(phone);
  await phone.mouse.up();

  await tap(phone, 'Play voice note');

  await expect
    .poll(() => phone.getByLabel('Position').getAttribute('aria-valuetext'))
    .toMatch(/^0:0[1-9]/);
});

it('plays a voice note from where its waveform was tapped', async () => {
  const phone = await openPhoneOf(browser, ana);
  await openChat(phone, 'Quay 4 day shift');
  const position = phone.getByLabel('Position');

  await position.click();

  await phone.getByRole('button', {name: 'Pause voice note'}).waitFor();
  expect(await position.getAttribute('aria-valuetext')).toMatch(/^0:0[3-8] of 0:08/);
});

it('zooms into a photo at a double tap', async () => {
  const phone = await openPhoneOf(browser, ana);
  await openChat(phone, 'Marek Nowak');
  await tap(phone, 'View photo');
  const photo = phone.getByAltText('Photo, full size');

  await photo.dblclick();

  const screenWidth = phone.viewportSize()!.width;
  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(2 * screenWidth);
});
