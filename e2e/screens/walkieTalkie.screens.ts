import type {Page} from 'playwright-core';
import {it} from 'vitest';

import {speechFrom} from '@earshot/dev/src/demo/speech';
import type {DemoPerson} from '@earshot/dev/src/demo/staff';
import {FRAME_MS, decodeAudioFrame} from '@earshot/protocol';
import {Radio, addChannelOf} from '@earshot/server/src/channels/testing/channel';
import {addEmployee, companyOf, signIn} from '@earshot/server/testing/company';

import {capture} from '../support/capture';
import {openTab, press} from '../support/controls';
import {demoPerson} from '../support/demo';
import {openPhoneOf} from '../support/phone';
import {microphoneFlags} from '../support/speech';
import {browserForThisFile, siteForThisFile} from '../support/stage';
import {holdButton, openChannel} from '../support/walkieTalkie';

const SPEECH = speechFrom('talk-berth.wav').frames.map(frame => decodeAudioFrame(frame)!.payload);

const server = await siteForThisFile();
const browser = await browserForThisFile(microphoneFlags('delivery'));

async function radioOf(who: DemoPerson, name = 'Quay 4 cranes') {
  const person = await demoPerson(server, who);
  const channel = await server.services.db.Channel.findOne({where: {name}, rejectOnEmpty: true});
  return Radio.listening(person, channel.id);
}

async function whileSpeaking(radio: Radio, look: () => Promise<void>, isEmergency = false) {
  const {streamId} = await radio.takeFloor({isEmergency});
  let sequence = 0;
  const voice = setInterval(() => {
    radio.socket.sendFrame({
      streamId,
      payload: SPEECH[sequence % SPEECH.length],
      sequence: sequence++,
    });
  }, FRAME_MS);
  await look().finally(() => clearInterval(voice));
  radio.release();
}

async function show(page: Page, text: string, name: string) {
  await page.getByText(text).filter({visible: true}).last().waitFor();
  await capture(page, `walkie-talkie/${name}`);
}

const closeSheet = (page: Page) => page.mouse.click(200, 4);

it('history and who heard it', async () => {
  const ana = await openPhoneOf(browser, await demoPerson(server, 'ana'));
  await openChannel(ana, 'Quay 4 cranes');
  await press(ana, 'History');
  await show(ana, 'heard by all', 'history');

  await ana.getByRole('button', {name: /You.*heard by 5 of 7/}).click();
  await show(ana, 'Heard later 1', 'who-heard-it');
});

it('a channel in each state', async () => {
  const ana = await openPhoneOf(browser, await demoPerson(server, 'ana'));
  const marek = await radioOf('marek');
  const lena = await radioOf('lena');
  await radioOf('priya');
  await openChannel(ana, 'Quay 4 cranes');
  await show(ana, 'Channel is clear', 'free');
  await whileSpeaking(marek, () => show(ana, 'Marek Nowak is speaking', 'busy'));
  await ana.getByText('Channel is clear').waitFor();

  await holdButton(ana, 'Talk');
  await ana.getByText('0:06 of 1:00').waitFor();
  await show(ana, 'You are speaking', 'on-air');
  await whileSpeaking(lena, () => show(ana, 'An emergency cut you off', 'cut-off'), true);
  await ana.mouse.up();

  await holdButton(ana, 'Emergency');
  await show(ana, 'You are speaking', 'emergency');
  await ana.mouse.up();

  await ana.getByRole('button', {name: /of \d+ listening/}).click();
  await show(ana, 'Not listening', 'listeners');
  await closeSheet(ana);
  await ana.context().setOffline(true);
  await show(ana, 'Talk needs a connection', 'offline');
});

it('the tab, the live bar and the alerts', async () => {
  const ana = await openPhoneOf(browser, await demoPerson(server, 'ana'));
  const marek = await radioOf('marek');
  const tom = await radioOf('tom', 'Gate and yard');
  await openTab(ana, 'Walkie-talkie');
  await ana.getByRole('switch', {name: 'Listen to Safety'}).click();
  await ana.getByRole('switch', {name: 'Listen to Quay 4 cranes'}).click();

  await whileSpeaking(marek, async () => {
    await show(ana, 'Marek Nowak is speaking', 'channels');
    await openTab(ana, 'Chats');
    await show(ana, 'Marek Nowak is speaking', 'live-bar');
  });
  await show(ana, 'Listening to 2 channels', 'live-bar-quiet');
  await whileSpeaking(await radioOf('priya', 'One to one'), () =>
    show(ana, 'Talking to you', 'one-to-one-alert'),
  );
  await openTab(ana, 'Walkie-talkie');
  await whileSpeaking(tom, () => show(ana, 'Emergency', 'emergency-alert'), true);
});

it('with nothing to show, or no way to load it', async () => {
  const {admin, people} = await companyOf(server, 1);
  const ana = await openPhoneOf(browser, people[0], {
    prepare: page => page.route('**/channels', () => {}),
  });
  await openTab(ana, 'Walkie-talkie');
  await capture(ana, 'walkie-talkie/channels-loading');
  await ana.route('**/channels', route => route.abort());
  await ana.reload();
  await openTab(ana, 'Walkie-talkie');
  await show(ana, 'could not be loaded', 'channels-error');
  await ana.unrouteAll();
  await press(ana, 'Retry');
  await show(ana, 'no channels yet', 'channels-empty');

  const channel = await addChannelOf(admin, people);
  await ana.route('**/transmissions', route => route.abort());
  await openChannel(ana, channel.name);
  await press(ana, 'History');
  await show(ana, 'No connection', 'history-error');
  await ana.unrouteAll();
  await press(ana, 'Retry');
  await show(ana, 'Nothing has been said', 'history-empty');
  await admin.delete(`/admin/channels/${channel.id}`);
  await show(ana, 'no longer in this channel', 'removed');
});

it('with long and right-to-left names, and history turned off', async () => {
  const {company, admin, people} = await companyOf(server, 1);
  const speaker = await addEmployee(server, company, {
    fullName: 'عبد الرحمن بن عبد العزيز الهاشمي',
  });
  const name = 'Refrigerated container maintenance, night shift';
  const channel = await addChannelOf(admin, [...people, speaker], {name, keepsHistory: false});
  const ana = await openPhoneOf(browser, people[0]);

  await whileSpeaking(
    await Radio.listening(await signIn(server, speaker), channel.id),
    async () => {
      await openTab(ana, 'Walkie-talkie');
      await show(ana, 'is speaking', 'long-names-channels');
      await openChannel(ana, name);
      await show(ana, 'Busy', 'long-names-busy');
    },
  );
  await press(ana, 'History');
  await show(ana, 'not heard yet', 'history-off');
});
