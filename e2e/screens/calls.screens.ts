import {it, onTestFinished} from 'vitest';

import {startLinkProxy} from '@earshot/dev/src/network/linkProxy';
import {CALL_RECONNECT_MS, RING_TIMEOUT_MS} from '@earshot/protocol';
import {handsetOf} from '@earshot/server/src/calls/testing/callers';
import {addEmployee, companyOf, signIn} from '@earshot/server/testing/company';

import {callFromDirectory} from '../support/calls';
import {capture} from '../support/capture';
import {press} from '../support/controls';
import {demoPerson} from '../support/demo';
import {openPhoneOf} from '../support/phone';
import {microphoneFlags} from '../support/speech';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const WEAK_ROUND_TRIP_MS = 800;

const server = await siteForThisFile();
const browser = await browserForThisFile(microphoneFlags('delivery'));

it('a call from the first ring to its end', async () => {
  const ana = await openPhoneOf(browser, await demoPerson(server, 'ana'));
  const marek = await openPhoneOf(browser, await demoPerson(server, 'marek'));

  await callFromDirectory(marek, 'Ana Costa');
  await marek.getByText('Ringing…').waitFor();
  await capture(marek, 'calls/ringing');
  await capture(ana, 'calls/incoming');

  await press(ana, 'Accept');
  await press(ana, 'Mute');
  await capture(ana, 'calls/connected');
  await marek.getByRole('switch', {name: 'Speaker'}).click();
  await capture(marek, 'calls/other-side-muted');

  await press(ana, 'Minimise call');
  await capture(ana, 'calls/minimised');
  await press(marek, 'End');
  await capture(marek, 'calls/ended');
});

it('a call on a weak link, and on hold', async () => {
  const marek = await demoPerson(server, 'marek');
  const link = await startLinkProxy({
    target: {port: Number(new URL(server.url).port)},
    roundTripMs: WEAK_ROUND_TRIP_MS,
  });
  onTestFinished(link.close);
  const far = await openPhoneOf(browser, marek, {serverUrl: `http://127.0.0.1:${link.port}`});
  const ana = await openPhoneOf(browser, await demoPerson(server, 'ana'));
  await callFromDirectory(ana, 'Marek Nowak');
  await press(far, 'Accept');
  await far.getByText('Weak connection').waitFor();
  await capture(far, 'calls/weak-link');

  await ana.evaluate("raiseAudioEvent('interrupted')");
  await capture(ana, 'calls/on-hold');
  await far.getByText('Ana put you on hold').waitFor();
  await capture(far, 'calls/put-on-hold');
  await press(ana, 'End');
});

it('calls that do not go through', async () => {
  const priya = await openPhoneOf(browser, await demoPerson(server, 'priya'));
  const lena = await handsetOf(await demoPerson(server, 'lena'));
  const omar = await handsetOf(await demoPerson(server, 'omar'));
  async function captureOnce(text: string, name: string) {
    await priya.getByText(text, {exact: true}).waitFor();
    await capture(priya, `calls/${name}`);
  }

  const otherCall = await lena.talkTo(omar);
  await callFromDirectory(priya, 'Lena Fischer');
  await captureOnce('Busy', 'busy');
  lena.socket.send('call.end', otherCall);
  await lena.reaches('ended');

  await press(priya, 'Call again');
  lena.socket.send('call.decline', await lena.socket.next('call.incoming'));
  await captureOnce('Call declined', 'declined');

  await press(priya, 'Call again');
  lena.socket.send('call.accept', await lena.socket.next('call.incoming'));
  await lena.socket.close();
  await captureOnce('Reconnecting…', 'reconnecting');
  await server.advance(CALL_RECONNECT_MS);
  await captureOnce('Connection lost', 'connection-lost');

  await press(priya, 'Call again');
  await priya.getByText('Ringing…').waitFor();
  await server.advance(RING_TIMEOUT_MS);
  await captureOnce('No answer', 'no-answer');

  await press(priya, 'Message');
  await priya.getByRole('button', {name: /^Missed call/}).waitFor();
  await capture(priya, 'calls/missed-call');
});

it('a caller with a long name, and no microphone permission', async () => {
  const {company, people} = await companyOf(server, 1);
  const caller = await addEmployee(server, company, {
    fullName: 'Maria de los Ángeles Fernández-Villanueva عبد الرحمن',
    jobTitle: 'Refrigerated container maintenance technician',
    team: 'Night shift, outer harbour',
  });
  const page = await openPhoneOf(browser, people[0], {refuse: ['microphone']});

  (await handsetOf(await signIn(server, caller))).dial(people[0]);
  await page.getByText('Earshot voice call').waitFor();
  await capture(page, 'calls/long-name');

  await press(page, 'Accept');
  await capture(page, 'calls/no-microphone');
});
