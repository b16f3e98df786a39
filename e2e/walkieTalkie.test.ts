import type {Page} from 'playwright-core';
import {expect, it} from 'vitest';

import {FRAME_SAMPLES} from '@earshot/protocol';
import {Radio, addChannelOf} from '@earshot/server/src/channels/testing/channel';
import {type Person, companyOf} from '@earshot/server/testing/company';

import {openPhoneOf} from './support/phone';
import {readRecording, speakInto} from './support/speech';
import {shareHeard} from './support/speechMatch';
import {takeHeard, tapSpeaker} from './support/speechTap';
import {browserForThisFile, siteForThisFile} from './support/stage';
import {holdButton, openChannel} from './support/walkieTalkie';

/** Long enough that the first words are over before the floor is granted. */
const GRANT_DELAY_MS = 900;
const SENTENCE_FRAMES = readRecording('delivery').length / FRAME_SAMPLES;

const server = await siteForThisFile();
const browser = await browserForThisFile();

async function onTheChannel(person: Person) {
  const page = await openPhoneOf(browser, person, {
    prepare: blank => Promise.all([tapSpeaker(blank), speakInto(blank, 'delivery', {loop: false})]),
  });
  await openChannel(page, 'Quay 4');
  return page;
}

/** Holds Talk from the start of the sentence to its end, which `monitor` tells by counting frames. */
async function saySentence(page: Page, monitor: Radio) {
  const {db} = server.services;
  await db.transaction(async transaction => {
    await db.sequelize.query('LOCK floors', {transaction});
    await holdButton(page, 'Talk');
    await page.waitForTimeout(GRANT_DELAY_MS);
  });
  for (let frames = 0; frames < SENTENCE_FRAMES; frames++) {
    await monitor.socket.nextFrame();
  }
  await page.mouse.up();
}

async function shareOfSentenceOn(page: Page) {
  return shareHeard('delivery', await takeHeard(page));
}

it('carries a sentence whole to two listeners, replays it for a third, and reports all three', async () => {
  const {admin, people} = await companyOf(server, 4);
  const channel = await addChannelOf(admin, people);
  const [ana, ben, cleo] = await Promise.all(people.slice(0, 3).map(onTheChannel));

  await saySentence(ana, await Radio.listening(people[0], channel.id));
  await ana.getByText('Your last message was heard by 2 of 3').waitFor();
  const dev = await onTheChannel(people[3]);
  await dev.getByRole('button', {name: 'Play 1 missed'}).click();
  await ana.getByText('Your last message was heard by all').click();

  await ana.getByText('Heard live 2').waitFor();
  await ana.getByText('Heard later 1').waitFor();
  expect(await Promise.all([ben, cleo, dev].map(shareOfSentenceOn))).toEqual([1, 1, 1]);
});
