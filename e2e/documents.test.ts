import {expect, it} from 'vitest';

import {tap} from './support/chats';
import {demoPerson} from './support/demo';
import {demoSourcesForThisFile, openSignIn, showSources, signInToSource} from './support/documents';
import {openPhoneOf} from './support/phone';
import {browserForThisFile, siteForThisFile} from './support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile();
await demoSourcesForThisFile(server);
const ana = await demoPerson(server, 'ana');

it('scrolls through every page of a long folder', async () => {
  const phone = await openPhoneOf(browser, ana);
  await showSources(phone);
  await signInToSource(phone, 'Records library');
  await tap(phone, 'Delivery notes');
  await phone.getByText('DN-4003.txt').hover();

  async function scrollForLastNote() {
    await phone.mouse.wheel(0, 3000);
    return phone.getByText('DN-4140.txt').isVisible();
  }

  await expect.poll(scrollForLastNote).toBe(true);
});

it('returns to the attach menu when the popup is closed', async () => {
  const phone = await openPhoneOf(browser, ana);
  await showSources(phone);
  const popup = await openSignIn(phone, 'Company drive');

  await popup.close();

  await expect.poll(() => phone.getByRole('button', {name: 'Photo/Video'}).isVisible()).toBe(true);
});
