import type {Page} from 'playwright-core';
import {expect, it} from 'vitest';

import {type Person, companyOf} from '@earshot/server/testing/company';

import {callFromDirectory} from './support/calls';
import {press} from './support/controls';
import {openPhoneOf} from './support/phone';
import {type Recording, speakInto} from './support/speech';
import {shareHeard} from './support/speechMatch';
import {takeHeard, tapSpeaker} from './support/speechTap';
import {browserForThisFile, siteForThisFile} from './support/stage';

/** Longer than either recording, which the microphones repeat. */
const LISTEN_MS = 3000;
const UNTIL_THE_MACHINE_KEEPS_UP = {timeout: 40_000};

const server = await siteForThisFile();
const browser = await browserForThisFile();

function phoneSaying(person: Person, recording: Recording) {
  return openPhoneOf(browser, person, {
    prepare: page => Promise.all([tapSpeaker(page), speakInto(page, recording)]),
  });
}

async function anaTalkingToBen() {
  const {people} = await companyOf(server, 2);
  const [ana, ben] = await Promise.all([
    phoneSaying(people[0], 'delivery'),
    phoneSaying(people[1], 'boiler'),
  ]);
  await callFromDirectory(ana, 'Ben Okoro');
  await press(ben, 'Accept');
  await ana.getByText(/^0:\d\d$/).waitFor();
  return {ana, ben};
}

async function listenTo(page: Page) {
  await takeHeard(page);
  await page.waitForTimeout(LISTEN_MS);
  return takeHeard(page);
}

async function voicesOn(page: Page) {
  const heard = await listenTo(page);
  const describe = (recording: Recording) => {
    const share = shareHeard(recording, heard);
    if (share > 0.8) {
      return 'clear';
    }
    return share < 0.1 ? 'absent' : `${Math.round(share * 100)}% heard`;
  };
  return {ana: describe('delivery'), ben: describe('boiler')};
}

it('carries two voices in opposite directions at once', async () => {
  const {ana, ben} = await anaTalkingToBen();

  await expect
    .poll(() => Promise.all([voicesOn(ana), voicesOn(ben)]), UNTIL_THE_MACHINE_KEEPS_UP)
    .toEqual([
      {ana: 'absent', ben: 'clear'},
      {ana: 'clear', ben: 'absent'},
    ]);
});

it('is silent in one direction on mute', async () => {
  const {ana, ben} = await anaTalkingToBen();

  await press(ana, 'Mute');

  await ben.getByText('Ana is muted').waitFor();
  await expect.poll(() => listenTo(ben), UNTIL_THE_MACHINE_KEEPS_UP).toHaveLength(0);
  expect(shareHeard('boiler', await takeHeard(ana))).toBeGreaterThan(0.5);
});
