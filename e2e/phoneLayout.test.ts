import type {Locator, Page} from 'playwright-core';
import {expect, it} from 'vitest';

import {chatOf} from '@earshot/server/testing/chats';

import {bubble, closeSheet, openChat, tap} from './support/chats';
import {PHONE_SIZE, type PhoneOptions, openPhoneOf} from './support/phone';
import {browserForThisFile, siteForThisFile} from './support/stage';

const KEYBOARD_HEIGHT = 320;
const INSETS = {top: 59, bottom: 34};

const server = await siteForThisFile();
const browser = await browserForThisFile();

/** Ana is at the end of a chat in which Ben has said "0" to "29". */
async function openReadChat(options?: PhoneOptions): Promise<Page> {
  const {ana, ben} = await chatOf(server, 2);
  await ana.read(...(await ben.count(30)));
  const phone = await openPhoneOf(browser, ana.person, options);
  await openChat(phone, 'Ben Okoro');
  await expect.poll(() => bottomOf(bubble(phone, '29'))).toBeLessThan(PHONE_SIZE.height);
  return phone;
}

async function bottomOf(element: Locator): Promise<number> {
  const {y, height} = (await element.boundingBox())!;
  return y + height;
}

async function addSystemBars(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets: INSETS});
}

it('keeps the latest message in sight when the keyboard takes half the screen', async () => {
  const phone = await openReadChat();
  const height = PHONE_SIZE.height - KEYBOARD_HEIGHT;

  await phone.getByRole('textbox', {name: 'Message'}).click();
  await phone.setViewportSize({...PHONE_SIZE, height});

  await expect.poll(() => bottomOf(bubble(phone, '29'))).toBeLessThan(height);
});

it('hides the screen behind a sheet from screen readers', async () => {
  const phone = await openReadChat();

  await tap(phone, 'Attach');

  await expect.poll(() => phone.getByRole('textbox', {name: 'Message'}).count()).toBe(0);
});

it('gives the screen back to screen readers when the sheet closes', async () => {
  const phone = await openReadChat();
  await tap(phone, 'Attach');

  await closeSheet(phone);

  await expect.poll(() => phone.getByRole('textbox', {name: 'Message'}).count()).toBe(1);
});

it('keeps a sheet clear of the home bar', async () => {
  const phone = await openReadChat({prepare: addSystemBars});

  await tap(phone, 'Attach');

  await expect
    .poll(() => bottomOf(phone.getByRole('button', {name: 'Contact'})))
    .toBeLessThan(PHONE_SIZE.height - INSETS.bottom);
});

it('opens a sheet in full with text at 200%', async () => {
  const phone = await openReadChat();
  await phone.evaluate(`document.documentElement.style.fontSize = '200%'`);
  await phone.setViewportSize({...PHONE_SIZE, width: 360});

  await tap(phone, 'Attach');

  await expect
    .poll(() => bottomOf(phone.getByRole('button', {name: 'Contact'})))
    .toBeLessThan(PHONE_SIZE.height);
});

it('opens a sheet where motion is reduced', async () => {
  const phone = await openReadChat({prepare: page => page.emulateMedia({reducedMotion: 'reduce'})});

  await tap(phone, 'Attach');

  await expect
    .poll(() => bottomOf(phone.getByRole('button', {name: 'Contact'})))
    .toBeLessThan(PHONE_SIZE.height);
});
