import {screen} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';

import {MEDIA_KINDS, type NewMessage} from '@earshot/protocol';

import {directChat, openChat, received} from '../../../../testing/chatScreens';
import {uploadFile} from '../../../media/uploads';

const UNSHOWN = 'This message cannot be shown';
const HUGE = Number.MAX_SAFE_INTEGER;

/** Ana has received something that the server allows, but that this app would never send. */
async function anaReceives(kind: string, payload?: object) {
  const {ana, ben, chatId} = await directChat('Hello');
  const uri = ben.services.media.files.add({text: ''});
  const emptyFile = {uri, thumbnailUri: null, fileName: '..', mime: 'a/b', sizeBytes: 0};
  const hasFile = MEDIA_KINDS.some(each => each === kind);
  const attachmentId = hasFile ? await uploadFile(ben.session, emptyFile, {}) : null;
  const id = randomUUID();
  const message = {id, conversationId: chatId, kind, payload, attachmentId, body: 'Odd'};
  ben.session.socket.send('message.send', message as NewMessage);
  await received(ana, chatId, id);
  return ana;
}

it.each<[string, object | undefined]>([
  ...MEDIA_KINDS.map((kind): [string, undefined] => [kind, undefined]),
  ['image', {width: HUGE, height: 1}],
  ['audio', {durationMs: HUGE, waveform: []}],
  ['location', {lat: 90, lng: -180, accuracyM: 1e308}],
  ['meeting', {title: '(', startsAt: '0000-01-01T00:00:00+23:59', endsAt: '9999-12-31T23:59:59Z'}],
  ['contact', {name: '(', phones: ['(+[\\'], email: ''}],
])('draws a %s message whose payload is %j', async (kind, payload) => {
  await openChat(await anaReceives(kind, payload), 'Ben Okoro');

  await screen.findByText('Hello');
  expect(screen.queryByText(UNSHOWN)).toBeNull();
});

it('titles a link with the site that a browser would open', async () => {
  const ana = await anaReceives('link', {url: 'https://bank.example@bait.example'});

  await openChat(ana, 'Ben Okoro');

  expect(await screen.findByText('bait.example')).toBeOnTheScreen();
});

it('keeps the rest of a chat when one message fails to draw', async () => {
  const ana = await anaReceives('document');
  jest.spyOn(ana.services.media.files, 'find').mockImplementation(() => {
    throw new Error('The phone refuses this file name');
  });
  jest.spyOn(ana.services.crashReports, 'report').mockImplementation();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();

  await openChat(ana, 'Ben Okoro');

  await screen.findByText(UNSHOWN);
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});
