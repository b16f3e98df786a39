import type {Page} from 'playwright-core';
import {it} from 'vitest';

import {capture} from '../support/capture';
import {LONG_TITLE, openChat, tap} from '../support/chats';
import {demoPerson} from '../support/demo';
import {openPhoneOf} from '../support/phone';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile();
const ana = await demoPerson(server, 'ana');

async function inChat(title: string) {
  const phone = await openPhoneOf(browser, ana);
  await openChat(phone, title);
  return phone;
}

async function chooseAttachment(phone: Page, name: string) {
  await tap(phone, 'Attach');
  await phone.getByRole('dialog').getByRole('button', {name}).click();
}

async function openedWith(query: string) {
  const phone = await openPhoneOf(browser, ana);
  await phone.goto(`${phone.url()}&${query}`);
  return phone;
}

async function startedBy(query: string) {
  const phone = await openedWith(query);
  await phone.getByRole('radio', {name: 'Quay 4 day shift'}).waitFor();
  return phone;
}

it('a meeting', async () => {
  const phone = await inChat('Quay 4 day shift');
  await capture(phone, 'cards/meeting');
  await chooseAttachment(phone, 'Meeting');
  await capture(phone, 'cards/meeting-composer');
  await tap(phone, /^End time/);
  await phone.getByLabel('Time picker').fill('2020-01-08T07:00');
  await tap(phone, /^End time/);
  await tap(phone, 'Send meeting');
  await capture(phone, 'cards/meeting-errors');
});

it('an own meeting that is hard to fit', async () => {
  const phone = await inChat('Priya Nair');
  await chooseAttachment(phone, 'Meeting');
  await phone.getByRole('textbox', {name: 'Title'}).fill(LONG_TITLE);
  await phone.getByRole('textbox', {name: 'Place'}).fill('غرفة الاجتماعات');
  await phone.getByRole('textbox', {name: 'Note'}).fill('Bring your harness and last week’s log.');
  await tap(phone, 'Send meeting');
  await tap(phone, 'Add to calendar');
  await capture(phone, 'cards/meeting-saved');
});

it('a contact', async () => {
  const phone = await inChat('Omar Haddad');
  await capture(phone, 'cards/contact');
  await chooseAttachment(phone, 'Contact');
  await capture(phone, 'cards/contact-composer');
  await phone.getByRole('textbox', {name: 'Phone'}).fill('+1 202 555 0175');
  await phone.getByRole('textbox', {name: 'E-mail'}).fill('ingrid@');
  await tap(phone, 'Send contact');
  await capture(phone, 'cards/contact-errors');
});

it('a location', async () => {
  const phone = await inChat('Tom Berg');
  await capture(phone, 'cards/location');
  await chooseAttachment(phone, 'Location');
  await capture(phone, 'cards/send-location');
});

it('a position that cannot be found', async () => {
  const phone = await openedWith('noPosition');
  await openChat(phone, 'Tom Berg');
  await chooseAttachment(phone, 'Location');
  await phone.getByText(/could not be found/).waitFor();
  await capture(phone, 'cards/send-location-not-found');
});

it('a link', async () => {
  await capture(await inChat('Lena Fischer'), 'cards/link');
});

it('a link from another app', async () => {
  const phone = await startedBy('share=Tide tables for January https://tides.example.org/january');
  await capture(phone, 'cards/share-in');
  await phone.getByRole('radio', {name: 'Quay 4 day shift'}).click();
  await phone.getByRole('textbox', {name: 'Comment'}).fill('For tonight');
  await capture(phone, 'cards/share-in-chosen');
  await tap(phone, /^Send$/);
  await phone.getByRole('heading', {name: 'Quay 4 day shift'}).waitFor();
  await capture(phone, 'cards/share-in-sent');
});

it('files from another app', async () => {
  await capture(
    await startedBy('shareFile=Stowage plan.pdf&shareFile=Crew.xlsx'),
    'cards/share-in-files',
  );
});

it('a share that cannot be read', async () => {
  const phone = await openedWith('share=%20');
  await phone.getByText(/could not be read/).waitFor();
  await capture(phone, 'cards/share-in-unreadable');
});
