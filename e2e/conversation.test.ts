import type {Page} from 'playwright-core';
import {expect, it} from 'vitest';

import {MINUTE_MS} from '@earshot/protocol';
import {chatOf} from '@earshot/server/testing/chats';

import {bubble, hold, openChat, sendText, tap} from './support/chats';
import {PHONE_SIZE, openPhoneOf} from './support/phone';
import {browserForThisFile, siteForThisFile} from './support/stage';

// Scrolling and sheets need a real layout, which the app's own screen tests do not have.
const server = await siteForThisFile();
const browser = await browserForThisFile();

/** Ana opens a chat in which Ben has said "0" to "159". */
async function openLongChat({isRead}: {isRead: boolean}) {
  const {ana, ben} = await chatOf(server, 2);
  const messages = await ben.count(160);
  if (isRead) {
    await ana.read(...messages);
  }
  // Messages that are seconds old rise into place, and would be measured on their way.
  server.clock.advance(MINUTE_MS);
  const phone = await openPhoneOf(browser, ana.person);
  await openChat(phone, 'Ben Okoro');
  await expect.poll(() => isInView(phone, isRead ? '159' : '0')).toBe(true);
  return {phone, ben, messages};
}

async function topOf(phone: Page, text: string): Promise<number> {
  return (await bubble(phone, text).boundingBox())!.y;
}

async function isInView(phone: Page, text: string): Promise<boolean> {
  const composer = await phone.getByRole('textbox', {name: 'Message'}).boundingBox();
  const top = await topOf(phone, text);
  return top > 0 && top < composer!.y;
}

it('marks as read only the messages that have been on screen', async () => {
  const {ben, messages} = await openLongChat({isRead: false});
  const readAtOf = async (index: number) =>
    (await ben.person.get(`/messages/${messages[index]!.id}/receipts`)).body.receipts[0].readAt;

  await expect.poll(() => readAtOf(0)).not.toBeNull();

  expect(await readAtOf(20)).toBeNull();
});

it('stays at the first unread message when the unread ones just overfill the screen', async () => {
  const {ana, ben} = await chatOf(server, 2);
  const [first] = await ben.count(12);
  const phone = await openPhoneOf(browser, ana.person);
  await openChat(phone, 'Ben Okoro');
  await expect.poll(() => ben.tickOf(first!)).toBe('read');

  const latest = await ben.say('One more');

  await expect.poll(() => ben.tickOf(latest)).toBe('delivered_to_all');
  expect(await isInView(phone, 'New messages')).toBe(true);
});

it('jumps from the first unread message to the latest', async () => {
  const {phone} = await openLongChat({isRead: false});

  await tap(phone, 'Jump to latest');

  await expect.poll(() => isInView(phone, '159')).toBe(true);
});

it('shows a message that is sent from far up the chat', async () => {
  const {phone} = await openLongChat({isRead: false});

  await sendText(phone, 'Catching up');

  await expect.poll(() => isInView(phone, 'Catching up')).toBe(true);
});

it('follows a message that arrives while the end is in view', async () => {
  const {phone, ben} = await openLongChat({isRead: true});

  await ben.say('One more');

  await expect.poll(() => isInView(phone, 'One more')).toBe(true);
});

it('adds an older page above without moving what is on screen', async () => {
  const {phone} = await openLongChat({isRead: true});
  const heldRequests: (() => Promise<void>)[] = [];
  await phone.route('**/messages?*', route => heldRequests.push(() => route.continue()));
  await phone.mouse.move(PHONE_SIZE.width / 2, PHONE_SIZE.height / 2);
  await expect
    .poll(() => phone.mouse.wheel(0, -10_000).then(() => bubble(phone, '110').count()))
    .toBe(1);
  await expect.poll(() => heldRequests).toHaveLength(1);
  const top = await topOf(phone, '110');

  await heldRequests[0]!();

  await bubble(phone, '109').waitFor();
  await expect.poll(() => topOf(phone, '110')).toBeCloseTo(top, 0);
});

it('keeps a sheet open that has replaced another', async () => {
  const {ana} = await chatOf(server, 2);
  await ana.say('Wrong chat');
  const phone = await openPhoneOf(browser, ana.person);
  await openChat(phone, 'Ben Okoro');
  await hold(phone, 'Wrong chat');

  await tap(phone, 'Delete for everyone');

  await phone.getByRole('heading', {name: 'Delivery report'}).waitFor({state: 'detached'});
  expect(await phone.getByRole('dialog').innerText()).toContain('Delete this message?');
});
