import {act, screen, waitFor} from '@testing-library/react-native';

import {MAX_ATTACHMENT_BYTES} from '@earshot/protocol';
import type * as Sources from '@earshot/server/src/documentSources/testing/sources';

import {directChat, idOf, openChat} from '../../../../testing/chatScreens';
import {lastMessageOnce} from '../../../../testing/media';
import {importOutsideJest} from '../../../../testing/realServer';
import {press} from '../../../../testing/screenActions';
import {selectChat} from '../../../redux/chatsSlice';

let standIns: Awaited<ReturnType<typeof Sources.startStandIns>>;
afterEach(() => standIns.stop());

/** Ana is choosing where to send Ben a document from, and will allow the sign-in. */
async function choosingASource(texts?: Record<string, string>) {
  const sources = await importOutsideJest<typeof Sources>(
    '@earshot/server/src/documentSources/testing/sources.ts',
  );
  const chat = await directChat('Hello');
  standIns = await sources.startStandIns(texts);
  await sources.addSourceAt(chat.admin, standIns.url, {kind: 'cmis', name: 'Records'});
  chat.ana.services.browserSheet.signIn = url => sources.chooseOnPage(url, 'Allow');
  await openChat(chat.ana, 'Ben Okoro');
  await press('Attach');
  await press('Document');
  return chat;
}

async function inTopFolder() {
  const chat = await choosingASource();
  await press('Records');
  await screen.findAllByText(/\.txt$/);
  return chat;
}

it('signs in, browses to a file and sends it', async () => {
  const {ben, chatId} = await inTopFolder();

  await press('Plans, folder');
  await press(/Berth 4.txt/);
  await press('Send file');

  await screen.findByRole('button', {name: 'Attach'});
  expect(await lastMessageOnce(ben, chatId, 'sent')).toMatchObject({
    kind: 'document',
    payload: {fileName: 'Berth 4.txt', sizeBytes: 9},
  });
});

it('returns to the attach menu when the browser sheet is closed', async () => {
  const {ana} = await choosingASource();
  ana.services.browserSheet.signIn = async () => null;

  await press('Records');

  expect(await screen.findByRole('button', {name: 'Photo/Video'})).toBeOnTheScreen();
});

it('says why a sign-in failed', async () => {
  await choosingASource();
  standIns.ahead.post('/{*token}', (_req, res) => res.sendStatus(503));

  await press('Records');

  expect(await screen.findByText(/This source is not answering/)).toBeOnTheScreen();
});

it('says that a folder is empty', async () => {
  await choosingASource({});

  await press('Records');

  expect(await screen.findByText(/This folder is empty/)).toBeOnTheScreen();
});

it('carries on in the same folder after signing in again', async () => {
  await inTopFolder();
  standIns.oauth.accessTokens.clear();
  standIns.oauth.refreshTokens.clear();
  await press('Plans, folder');

  await press('Sign in');

  expect(await screen.findByText('Berth 4.txt')).toBeOnTheScreen();
});

it('loads a folder by itself once the phone is back online', async () => {
  const {ana} = await inTopFolder();
  act(() => ana.services.network.set({isConnected: false}));
  await press('Plans, folder');
  await screen.findByText('No connection');

  act(() => ana.services.network.set({isConnected: true}));

  expect(await screen.findByText('Berth 4.txt')).toBeOnTheScreen();
});

it('does not offer to send a file over 100 MB', async () => {
  await choosingASource();
  standIns.files.get('/Rota.txt')!.content = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1);
  await press('Records');

  await press(/Rota.txt/);

  expect(await screen.findByText('Files are limited to 100 MB')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send file'})).toBeDisabled();
});

it('says why a file could not be copied', async () => {
  await inTopFolder();
  standIns.files.clear();
  await press(/Rota.txt/);

  await press('Send file');

  expect(await screen.findByText('This has been moved or deleted')).toBeOnTheScreen();
});

it('sends nothing when a copy is cancelled', async () => {
  const {server, ana, chatId} = await inTopFolder();
  const held = new Promise<() => void>(resolve =>
    standIns.ahead.get('/stand-ins/cmis', (_req, _res, next) => resolve(next)),
  );
  await press(/Rota.txt/);
  await press('Send file');
  const release = await held;

  await press('Cancel');
  release();

  const copy = () => server.services.db.Attachment.findOne({where: {uploaderId: idOf(ana)}});
  await waitFor(async () => expect((await copy())?.storageKey).toBeTruthy());
  await ana.settled();
  expect(selectChat(ana.state, chatId)?.lastMessage?.body).toBe('Hello');
});

it('signs out of the source and returns to the chat', async () => {
  const {people} = await inTopFolder();

  await press('Sign out of Records');
  await press('Sign out');

  await screen.findByRole('button', {name: 'Attach'});
  expect((await people[0]!.get('/document-sources')).body.sources[0].isSignedIn).toBe(false);
});
