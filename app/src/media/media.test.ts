import {
  MAX_ATTACHMENT_BYTES,
  MAX_RECORDING_MS,
  MINUTE_MS,
  SIGNED_URL_LIFETIME_MS,
  WAVEFORM_BARS,
} from '@earshot/protocol';

import {directChat, idOf, received} from '../../testing/chatScreens';
import {
  PHOTO,
  PLAN,
  VIDEO,
  filesOn,
  holdNextTransfer,
  lastMessageOnce,
  queueFile,
  untilAFileIs,
} from '../../testing/media';
import {selectHasLiveCall} from '../redux/callSlice';
import {selectIsRecordingVoiceNote, selectPlaybackOf} from '../redux/mediaSlice';
import {contentOf, nameOnDisk, thumbnailOf} from './mediaFile';
import {VoiceNote} from './voiceNote';
import {waveformOf} from './waveform';

/** Ana has sent Ben the file, which he has not downloaded. */
async function chatWith(file: typeof PLAN) {
  const chat = await directChat('Hello');
  await queueFile(chat.ana, chat.chatId, file);
  return {...chat, message: await lastMessageOnce(chat.ben, chat.chatId, 'sent')};
}

describe('sending', () => {
  it('sends a photo as a smaller JPEG with a thumbnail', async () => {
    const {ben, message} = await chatWith(PHOTO);

    await ben.session.media.downloads.fetch(contentOf(message));
    await ben.session.media.downloads.fetch(thumbnailOf(message));

    expect(message.payload).toMatchObject({fileName: 'IMG_1.jpg', mime: 'image/jpeg', width: 2048});
    expect(filesOn(ben)).toEqual(['a door at 2048', 'a door at 2048 at 512']);
  });

  it('sends a video without the place where it was taken', async () => {
    const {ben, message} = await chatWith({...VIDEO, text: 'a lift #home'});

    await ben.session.media.downloads.fetch(contentOf(message));

    expect(filesOn(ben)).toEqual(['a lift _____']);
  });

  it('keeps no working copies', async () => {
    const {ana} = await chatWith(PHOTO);

    expect(filesOn(ana)).toEqual(['a door at 2048', 'a door at 2048 at 512']);
  });

  it.each([
    [{...PLAN, sizeBytes: MAX_ATTACHMENT_BYTES + 1}, 'too_large'],
    [{...VIDEO, durationMs: 6 * MINUTE_MS}, 'too_long'],
  ])('queues none of several files if one is past a limit (%#)', async (file, code) => {
    const {ana, chatId} = await directChat('Hello');
    ana.services.media.choose(PHOTO);

    await expect(queueFile(ana, chatId, file)).rejects.toThrow(code);

    expect(await ana.session.messenger.countUnsent()).toBe(0);
  });

  it('finishes an upload after the app was killed halfway', async () => {
    const {ana, ben, chatId} = await directChat('Hello');
    await Promise.all([holdNextTransfer(ana), queueFile(ana, chatId, PLAN)]);

    await ana.restart();

    expect(await lastMessageOnce(ben, chatId, 'sent')).toMatchObject({kind: 'document'});
  });

  it('does not let a later text overtake a file', async () => {
    const {ana, ben, people, chatId} = await directChat('Hello');
    const [goOn] = await Promise.all([holdNextTransfer(ana), queueFile(ana, chatId, PLAN)]);
    const id = ana.services.random.uuid();

    await ana.session.messenger.send({id, conversationId: chatId, kind: 'text', body: 'See above'});
    goOn();

    await received(ben, chatId, id);
    const {body} = await people[1].get(`/conversations/${chatId}/messages`);
    expect(body.messages).toMatchObject([{body: 'Hello'}, {kind: 'document'}, {body: 'See above'}]);
  });

  it('tries again with a new URL when the first has expired', async () => {
    const {server, ana, ben, chatId} = await directChat('Hello');
    const [goOn] = await Promise.all([holdNextTransfer(ana), queueFile(ana, chatId, PLAN)]);
    server.clock.advance(SIGNED_URL_LIFETIME_MS);
    goOn();
    await untilAFileIs(ana, 'failed');

    ana.services.network.set({isWifi: false});

    expect(await lastMessageOnce(ben, chatId, 'sent')).toMatchObject({kind: 'document'});
  });

  it('fails a message whose file has gone from the phone', async () => {
    const {ana, chatId} = await directChat('Hello');
    await Promise.all([holdNextTransfer(ana), queueFile(ana, chatId, PLAN)]);
    await ana.services.media.eraseAll();

    const failed = await lastMessageOnce(await ana.restart(), chatId, 'failed');

    expect(failed.failure).toBe('This file is no longer on the phone');
  });
});

describe('receiving', () => {
  it('renews a download URL that has expired', async () => {
    const {server, ben, message} = await chatWith(PLAN);
    const held = holdNextTransfer(ben);
    const fetching = ben.session.media.downloads.fetch(contentOf(message));
    const goOn = await held;

    server.clock.advance(SIGNED_URL_LIFETIME_MS);
    goOn();

    await fetching;
    expect(filesOn(ben)).toEqual(['the plan']);
  });

  it('removes a deleted message’s file from both phones', async () => {
    const {ana, ben, chatId, message} = await chatWith(PHOTO);
    await ben.session.media.downloads.fetch(contentOf(message));
    await lastMessageOnce(ana, chatId, 'sent');

    await ana.session.messenger.deleteForEveryone(message.id);

    await Promise.all([untilAFileIs(ana, 'removed'), untilAFileIs(ben, 'removed')]);
    expect([...filesOn(ana), ...filesOn(ben)]).toEqual([]);
  });

  it.each([
    ['Отчёт 報告.pdf', 'Отчёт 報告.pdf'],
    ['Plan [final] #2?.pdf', 'Plan _final_ _2_.pdf'],
    ['..', '_.'],
    [`${'😀'.repeat(100)}.pdf`, `${'😀'.repeat(56)}.pdf`],
  ])('keeps a file under a name that the phone allows (%#)', (fileName, onDisk) => {
    expect(nameOnDisk(fileName)).toBe(onDisk);
  });
});

describe('sound', () => {
  async function anaWithTracks() {
    const chat = await directChat();
    const {files, sounds} = chat.ana.services.media;
    const play = (text: string) =>
      chat.ana.session.media.player.play({messageId: text, uri: files.add({text}), durationMs: 9});
    async function ring() {
      await chat.ben.session.calls.place(idOf(chat.ana));
      await chat.ana.until(selectHasLiveCall);
    }
    return {ana: chat.ana, sounds, play, ring};
  }

  it('plays one track at a time', async () => {
    const {sounds, play} = await anaWithTracks();

    await Promise.all([play('first'), play('second')]);

    expect(sounds.opened.map(sound => sound.state)).toEqual(['closed', 'playing']);
  });

  it('pauses a track when a call comes', async () => {
    const {ana, sounds, play, ring} = await anaWithTracks();
    await play('note');

    await ring();

    expect(sounds.opened[0].state).toBe('paused');
    expect(selectPlaybackOf(ana.state, 'note')?.isPlaying).toBe(false);
  });

  it('pauses a track when a recording starts', async () => {
    const {ana, sounds, play} = await anaWithTracks();
    await play('note');

    await new VoiceNote(ana.session, jest.fn()).started;

    expect(sounds.opened[0].state).toBe('paused');
  });

  it('says that it is recording until the voice note stops', async () => {
    const {ana} = await anaWithTracks();
    const note = new VoiceNote(ana.session, jest.fn());
    expect(selectIsRecordingVoiceNote(ana.state)).toBe(true);

    await note.stop();

    expect(selectIsRecordingVoiceNote(ana.state)).toBe(false);
  });

  it('plays nothing during a call', async () => {
    const {play, ring} = await anaWithTracks();
    await ring();

    await expect(play('note')).rejects.toThrow('audio_live');
  });

  it('cuts a voice note off when a call comes, and keeps what was said', async () => {
    const {ana, ring} = await anaWithTracks();
    const onProgress = jest.fn();
    const note = new VoiceNote(ana.session, onProgress);
    await note.started;
    ana.services.clock.advance(3000);

    await ring();

    expect(onProgress).toHaveBeenLastCalledWith(expect.objectContaining({isCutOff: true}));
    expect((await note.stop()).details.durationMs).toBe(3000);
  });

  it('cuts a voice note off at five minutes', async () => {
    const {ana} = await anaWithTracks();
    const onProgress = jest.fn();
    await new VoiceNote(ana.session, onProgress).started;

    ana.services.clock.advance(6 * MINUTE_MS);

    expect(onProgress).toHaveBeenLastCalledWith(
      expect.objectContaining({elapsedMs: MAX_RECORDING_MS, isCutOff: true}),
    );
  });

  it.each([2, 64, 3000])('draws %i levels, quiet and then loud, as the same bars', count => {
    const halves = (length: number, first: number, second: number) =>
      Array.from({length}, (_, index) => (index < length / 2 ? first : second));

    expect(waveformOf(halves(count, 0.2, 0.8))).toEqual(halves(WAVEFORM_BARS, 25, 100));
  });
});
