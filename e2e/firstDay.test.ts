import type {Page} from 'playwright-core';
import {expect, it} from 'vitest';

import {unusedPhoneNumber} from '@earshot/server/testing/company';

import {bubble, openChat, sendText, tap} from './support/chats';
import {press} from './support/controls';
import {dashboardForThisFile, fillIn, rowOf} from './support/dashboard';
import {signInOnPhone} from './support/phone';
import {microphoneFlags} from './support/speech';
import {shareHeard} from './support/speechMatch';
import {takeHeard, tapSpeaker} from './support/speechTap';
import {browserForThisFile, siteForThisFile} from './support/stage';
import {holdButton, openChannel} from './support/walkieTalkie';

const server = await siteForThisFile();
const openDashboard = await dashboardForThisFile();
const phones = await browserForThisFile(microphoneFlags('delivery', {loop: false}));

async function startCompany() {
  const founder = unusedPhoneNumber();
  const dashboard = await openDashboard(server);
  await dashboard.getByRole('link', {name: 'Start a company for free'}).click();
  await fillIn(dashboard, {
    'Company name': 'Fell Haulage',
    'Your name': 'Jo Fell',
    'Mobile number': founder,
  });
  await press(dashboard, 'Send code');
  await dashboard.getByRole('heading', {name: 'Enter the code'}).waitFor();
  await fillIn(dashboard, {Code: server.sms.lastCodeTo(founder)});
  return dashboard;
}

/** Returns what the employee signs in with: their number, and the company ID from their SMS. */
async function invite(dashboard: Page, fullName: string) {
  const phoneE164 = unusedPhoneNumber();
  await dashboard.getByRole('link', {name: 'Employees', exact: true}).click();
  await press(dashboard, 'Invite employee');
  await fillIn(dashboard, {'Full name': fullName, 'Mobile number': phoneE164});
  await press(dashboard, 'Send invitation');
  await rowOf(dashboard, fullName).waitFor();
  await server.sweep();
  const [, companyCode] = server.sms.textsTo(phoneE164)[0].match(/\/join\/(\w+)/);
  return {companyCode, phoneE164};
}

async function createChannel(dashboard: Page, name: string) {
  await dashboard.getByRole('link', {name: 'Channels', exact: true}).click();
  await press(dashboard, 'New channel');
  await fillIn(dashboard, {'Channel name': name});
  await press(dashboard, 'Add all 3');
  await press(dashboard, 'Create channel');
  await rowOf(dashboard, name).waitFor();
}

async function startChat(phone: Page, fullName: string) {
  await tap(phone, 'New chat');
  await phone.getByRole('checkbox', {name: fullName}).click();
  await tap(phone, 'Start chat');
}

async function goToChannel(phone: Page, name: string) {
  await tap(phone, 'Back');
  await openChannel(phone, name);
}

async function talkForFourSeconds(phone: Page) {
  await holdButton(phone, 'Talk');
  await phone.getByText(/0:0[4-9] of 1:00/).waitFor();
  await phone.mouse.up();
}

it('takes a new company from sign-up to a text and a voice heard over Talk', async () => {
  const dashboard = await startCompany();
  const ana = await signInOnPhone(phones, server, await invite(dashboard, 'Ana Costa'));
  const ben = await signInOnPhone(phones, server, await invite(dashboard, 'Ben Okoro'), {
    prepare: tapSpeaker,
  });
  await createChannel(dashboard, 'Yard');

  await startChat(ana, 'Ben Okoro');
  await sendText(ana, 'Radio check on Yard');
  await openChat(ben, 'Ana Costa');
  await bubble(ben, 'Radio check on Yard').waitFor();

  await goToChannel(ben, 'Yard');
  await goToChannel(ana, 'Yard');
  await talkForFourSeconds(ana);
  await ana.getByText('Your last message was heard by 1 of').waitFor();

  expect(shareHeard('delivery', await takeHeard(ben))).toBeGreaterThan(0.8);
});
