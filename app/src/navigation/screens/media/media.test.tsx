import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {directChat, idOf, openChat} from '../../../../testing/chatScreens';
import {
  PHOTO,
  PLAN,
  VIDEO,
  filesOn,
  holdNextTransfer,
  lastMessageOnce,
  queueFile,
} from '../../../../testing/media';
import {renderApp} from '../../../../testing/renderApp';
import {fillIn, press} from '../../../../testing/screenActions';
import {selectEmployee} from '../../../redux/directorySlice';
import {settingsChanged} from '../../../redux/settingsSlice';
import {playbackChanged} from '../../../redux/talkSlice';

const ALARM = {fileName: 'Alarm.m4a', mime: 'audio/mp4', text: 'a siren'};

/** Ana has her chat with Ben open. */
async function inChat() {
  const chat = await directChat('Hello');
  await openChat(chat.ana, 'Ben Okoro');
  return chat;
}

async function pickFromLibrary() {
  await press('Attach');
  await press('Photo/Video');
  await press('Choose from library');
}

describe('attaching', () => {
  it('acceptance check 11: a 120 MB video is refused, and nothing is sent', async () => {
    const {server, ana} = await inChat();
    ana.services.media.choose({...VIDEO, sizeBytes: 120_000_000});

    await pickFromLibrary();

    await waitFor(() => expect(ana.services.toast.shown).toEqual(['Files are limited to 100 MB']));
    expect(await ana.session.messenger.countUnsent()).toBe(0);
    expect(await server.services.db.Attachment.count({where: {uploaderId: idOf(ana)}})).toBe(0);
  });

  it('sends a photo with its caption, and returns to the chat', async () => {
    const {ana, ben, chatId} = await inChat();
    ana.services.media.choose(PHOTO);
    await pickFromLibrary();

    await fillIn('Caption', 'Torn door');
    await press('Send');

    const message = await lastMessageOnce(ben, chatId, 'sent');
    expect(message).toMatchObject({kind: 'image', body: 'Torn door'});
    expect(await screen.findByRole('button', {name: 'View photo'})).toBeOnTheScreen();
  });

  it('keeps the photo and a caption that is too long', async () => {
    const {ana} = await inChat();
    ana.services.media.choose(PHOTO);
    await pickFromLibrary();

    await fillIn('Caption', 'a'.repeat(4001));
    await press('Send');

    await screen.findByText('Messages are limited to 4,000 characters');
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('a'.repeat(4001));
    expect(filesOn(ana)).toEqual(['a door']);
  });

  it('asks before a caption is lost', async () => {
    const {ana} = await inChat();
    ana.services.media.choose(PHOTO);
    await pickFromLibrary();
    await fillIn('Caption', 'Torn door');

    await press('Back');

    expect(await screen.findByText('Discard this message?')).toBeOnTheScreen();
  });

  it('cancels an upload halfway, leaving nothing', async () => {
    const {ana, chatId} = await inChat();
    await Promise.all([holdNextTransfer(ana), queueFile(ana, chatId, PLAN)]);
    await screen.findByText('50% of 1 KB');

    await press('Cancel upload');

    await waitFor(() => expect(filesOn(ana)).toEqual([]));
    expect(await ana.session.messenger.countUnsent()).toBe(0);
  });
});

describe('a received file', () => {
  async function heldByDataSaver() {
    const chat = await inChat();
    chat.ana.runtime.store.dispatch(settingsChanged({dataSaver: true}));
    chat.ana.services.network.set({isWifi: false});
    await queueFile(chat.ben, chat.chatId, PLAN);
    await screen.findByRole('button', {name: 'Download Lift plan.pdf'});
    return chat;
  }

  it('is not downloaded on mobile data with data saver on', async () => {
    const {ana} = await heldByDataSaver();

    expect(ana.state.media.files).toEqual({});
  });

  it('is downloaded once there is Wi-Fi', async () => {
    const {ana} = await heldByDataSaver();

    ana.services.network.set({isWifi: true});

    await waitFor(() => expect(filesOn(ana)).toEqual(['the plan']));
  });

  it('opens at a tap, whatever data saver says', async () => {
    const {ana} = await heldByDataSaver();

    await press('Open Lift plan.pdf');

    await waitFor(() => expect(ana.services.media.files.opened).toEqual(['the plan']));
  });

  it('is shared onward from the viewer', async () => {
    const {ana, ben, chatId} = await inChat();
    await queueFile(ben, chatId, VIDEO);
    await press('Play video');
    await screen.findByLabelText('Playing a lift');

    await press('Share');

    await waitFor(() => expect(ana.services.media.files.shared).toEqual(['a lift']));
  });

  it('pauses in the viewer for a walkie-talkie transmission', async () => {
    const {ana, ben, chatId} = await inChat();
    await queueFile(ben, chatId, VIDEO);
    await press('Play video');
    const playing = {id: '1', channelId: '2', speakerId: idOf(ben), isEmergency: false};

    ana.session.store.dispatch(
      playbackChanged({playing: {...playing, isLive: true}, queuedIds: []}),
    );

    expect(await screen.findByLabelText('Paused a lift')).toBeOnTheScreen();
  });

  it('leaves the viewer when its message is deleted', async () => {
    const {ben, chatId} = await inChat();
    await queueFile(ben, chatId, VIDEO);
    await press('Play video');
    await screen.findByLabelText('Playing a lift');

    await ben.session.messenger.deleteForEveryone((await lastMessageOnce(ben, chatId, 'sent')).id);

    await waitFor(() => expect(screen.queryByLabelText('Playing a lift')).toBeNull());
  });

  it('can be moved through with a screen reader', async () => {
    const {ana, ben, chatId} = await inChat();
    await queueFile(ben, chatId, ALARM);
    await screen.findByRole('button', {name: 'Share Alarm.m4a'});
    await press('Play Alarm.m4a');
    await screen.findByRole('button', {name: 'Pause Alarm.m4a'});
    const [sound] = ana.services.media.sounds.opened;
    sound.listener.onProgress(20_000, 40_000);
    await screen.findByText('0:20');

    const action = {nativeEvent: {actionName: 'increment'}};
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', action);

    await waitFor(() => expect(sound.positionMs).toBe(24_000));
  });
});

describe('a voice note', () => {
  const fingerAt = (pageX: number) => ({nativeEvent: {pageX}});
  const activate = {nativeEvent: {actionName: 'activate'}};

  async function recording(durationMs: number, event = 'responderGrant') {
    const chat = await inChat();
    fireEvent(await screen.findByRole('button', {name: 'Record voice note'}), event, fingerAt(350));
    const button = await screen.findByRole('button', {name: 'Send voice note'});
    chat.ana.services.clock.advance(durationMs);
    return {...chat, button};
  }

  it('is sent when the button is let go', async () => {
    const {ben, chatId, button} = await recording(2000);

    fireEvent(button, 'responderRelease', fingerAt(350));

    const message = await lastMessageOnce(ben, chatId, 'sent');
    expect(message).toMatchObject({kind: 'voice_note', payload: {durationMs: 2000}});
  });

  it('is dropped by sliding away', async () => {
    const {ana, button} = await recording(2000);

    fireEvent(button, 'responderMove', fingerAt(200));
    fireEvent(button, 'responderRelease', fingerAt(200));

    await waitFor(() => expect(ana.services.media.sounds.isRecording).toBe(false));
    expect(await ana.session.messenger.countUnsent()).toBe(0);
    expect(filesOn(ana)).toEqual([]);
  });

  it('stops recording when the walkie-talkie is opened over the chat', async () => {
    const {ana} = await recording(2000, 'accessibilityAction');

    await press('Walkie-talkie');

    await screen.findByRole('button', {name: 'Talk'});
    await waitFor(() => expect(ana.services.media.sounds.isRecording).toBe(false));
  });

  it('is not sent if it is under a second', async () => {
    const {ana, button} = await recording(600);

    fireEvent(button, 'responderRelease', fingerAt(350));

    await waitFor(() => expect(ana.services.toast.shown.join()).toMatch(/^Too short/));
  });

  it('is recorded and sent with two presses of a screen reader', async () => {
    const {ben, chatId, button} = await recording(2000, 'accessibilityAction');

    fireEvent(button, 'accessibilityAction', activate);

    expect(await lastMessageOnce(ben, chatId, 'sent')).toMatchObject({kind: 'voice_note'});
  });
});

it('gives colleagues a profile photo that was chosen in Settings', async () => {
  const {ana, ben} = await directChat();
  ana.services.media.choose(PHOTO);
  renderApp(ana);
  await press('Settings');
  await press('Change profile photo');

  await press('Choose from library');

  await ben.until(state => selectEmployee(state, idOf(ana))?.photoKey);
  await waitFor(() => expect(filesOn(ana)).toEqual(['a door at 384']));
});
