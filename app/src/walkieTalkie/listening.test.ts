import {randomUUID} from 'node:crypto';

import {FRAME_MS, HISTORY_LIFETIME_MS, type HeldFloor, encodeAudioFrame} from '@earshot/protocol';

import {reaches} from '../../testing/calls';
import type {Phone} from '../../testing/phone';
import {framesIn, numberedFrame, sequences} from '../../testing/speech';
import {
  TONE_MS,
  anaOnChannel,
  holdTalk,
  sendNumbered,
  sounds,
  transmitNumbered,
} from '../../testing/walkieTalkie';
import {VoiceNote} from '../media/voiceNote';
import {selectChannel} from '../redux/channelsSlice';
import {selectIsOffline, selectIsOnline} from '../redux/connectionSlice';
import {selectListeningIds} from '../redux/listeningSlice';
import {selectPlaying, selectTalkAlerts} from '../redux/talkSlice';
import {selectMissed} from './selectors';

type Scene = Awaited<ReturnType<typeof anaOnChannel>>;

const FIRST = sequences(10);
const SECOND = sequences(10, 100);

function listen(phone: Phone, frames = 50) {
  return framesIn(phone.services.audio.speaker.play(frames * FRAME_MS));
}

function setConnected(phone: Phone, isConnected: boolean) {
  phone.services.network.set({isConnected});
  return phone.until(isConnected ? selectIsOnline : selectIsOffline);
}

async function anasHearing({ana, ben, settle, workplace}: Scene, {transmissionId}: HeldFloor) {
  await settle();
  await workplace.server.sweep();
  const {hearings} = (await ben.person.get(`/transmissions/${transmissionId}/hearings`)).body;
  return hearings.find((each: {employeeId: string}) => each.employeeId === ana.session.employeeId)
    .state;
}

describe('listening', () => {
  it('resumes unasked after a reconnect', async () => {
    const {ana, ben, settle} = await anaOnChannel();
    await setConnected(ana, false);
    await setConnected(ana, true);
    await settle();

    await transmitNumbered(ben, FIRST);

    await settle();
    expect(listen(ana)).toEqual(FIRST);
  });

  it('survives a restart, with the screen off', async () => {
    const {ana, ben, settle} = await anaOnChannel();
    ana.services.foreground.set(false);
    const restarted = await ana.restart();
    await restarted.until(selectIsOnline);
    await settle(restarted);

    await transmitNumbered(ben, FIRST);

    await settle(restarted);
    expect(listen(restarted)).toEqual(FIRST);
  });

  it('lists the channels on a phone that starts offline', async () => {
    const {ana, channelId} = await anaOnChannel();
    await ana.session.walkieTalkie.refresh();
    await setConnected(ana, false);

    const restarted = await ana.restart();

    expect(selectChannel(restarted.state, channelId)?.name).toBe('Quay 4');
  });

  it('holds the audio session only while a channel is on', async () => {
    const {ana, channelId} = await anaOnChannel();
    const whileOn = ana.services.audio.session.currentUse();

    ana.session.walkieTalkie.setListening(channelId, false);

    expect([whileOn, ana.services.audio.session.currentUse()]).toEqual(['listening', null]);
  });

  it('plays no stream that the server did not grant', async () => {
    const {ana, ben, settle, workplace} = await anaOnChannel();
    const {streamId} = await ben.takeFloor();
    const [link] = workplace.server.services.hub.connectionsOf(
      workplace.company.id,
      ana.session.employeeId,
    );

    for (const number of FIRST) {
      link.write(encodeAudioFrame({...numberedFrame(number), streamId: streamId + 1}), true);
    }

    await settle();
    expect(listen(ana)).toEqual([]);
  });

  it('stops at once for a member who is removed', async () => {
    const {ana, ben, channelId, workplace} = await anaOnChannel();
    await transmitNumbered(ben, FIRST);

    await workplace.admin.patch(`/admin/channels/${channelId}`, {memberIds: [ben.id]});

    await ana.until(state => selectListeningIds(state).length === 0);
    expect(listen(ana)).toEqual([]);
  });

  it('leaves as missed what is said during a call', async () => {
    const {ana, ben, cleo, channelId, settle} = await anaOnChannel();
    cleo.socket.send('call.invite', {callId: randomUUID(), calleeId: ana.session.employeeId});
    await reaches(ana, 'incoming');

    await transmitNumbered(ben, FIRST);

    await settle();
    expect(selectMissed(ana.state, channelId)).toHaveLength(1);
  });

  it('does not go back to a transmission that a cellular call has silenced', async () => {
    const {ana, ben, settle} = await anaOnChannel();
    const floor = await ben.takeFloor();
    await sendNumbered(ben, floor, FIRST.slice(0, 5));
    await settle();
    ana.services.audio.session.raise('interrupted');
    await settle();
    ana.services.audio.session.raise('interruptionEnded');

    await sendNumbered(ben, floor, FIRST.slice(5));

    await settle();
    expect(selectPlaying(ana.state)).toBeNull();
  });
});

describe('on several channels', () => {
  it('a transmission that overlaps another waits its turn', async () => {
    const {ana, ben, addChannel, settle} = await anaOnChannel();
    const safety = await addChannel('Safety');
    const first = await ben.takeFloor();
    await sendNumbered(ben, first, FIRST.slice(0, 5));

    await transmitNumbered(safety.cleo, SECOND);
    await sendNumbered(ben, first, FIRST.slice(5));
    await ben.leave();

    await settle();
    expect(listen(ana)).toEqual([...FIRST, ...SECOND]);
  });

  it('an emergency goes first, and the other then goes on where it left off', async () => {
    const {ana, ben, addChannel, settle} = await anaOnChannel();
    const safety = await addChannel('Safety');
    await transmitNumbered(ben, FIRST);
    await settle();
    listen(ana, 4);

    await transmitNumbered(safety.cleo, SECOND, true);

    await settle();
    const framesOfTheSiren = 16;
    listen(ana, framesOfTheSiren);
    expect(listen(ana)).toEqual([...SECOND, ...FIRST.slice(4)]);
  });

  it('nothing plays into an open microphone', async () => {
    const {ana, channelId, addChannel, settle} = await anaOnChannel();
    const safety = await addChannel('Safety');
    await holdTalk(ana, channelId);
    ana.services.audio.speaker.play(TONE_MS);

    await transmitNumbered(safety.cleo, SECOND);

    await settle();
    expect(listen(ana)).toEqual([]);
  });
});

describe('beside a voice note', () => {
  async function saidDuringARecording() {
    const {ana, ben, settle} = await anaOnChannel();
    const note = new VoiceNote(ana.session, jest.fn());
    await transmitNumbered(ben, FIRST);
    await settle();
    return {ana, note};
  }

  it('nothing plays into the recording', async () => {
    const {ana} = await saidDuringARecording();

    expect(listen(ana)).toEqual([]);
  });

  it('what was said meanwhile plays once the recording stops', async () => {
    const {ana, note} = await saidDuringARecording();

    await note.stop();

    expect(listen(ana)).toEqual(FIRST);
  });

  it('a transmission pauses one that is playing', async () => {
    const {ana, ben, settle} = await anaOnChannel();
    const {files, sounds} = ana.services.media;
    const uri = files.add({text: 'speech'});
    await ana.session.media.player.play({messageId: 'note', uri, durationMs: 9000});

    await transmitNumbered(ben, FIRST);

    await settle();
    expect(sounds.opened[0].state).toBe('paused');
  });
});

describe('the report', () => {
  it('does not count a transmission that arrived but has not been played', async () => {
    const scene = await anaOnChannel();

    const said = await transmitNumbered(scene.ben, FIRST);

    expect(await anasHearing(scene, said)).toBe('not_yet');
  });

  it('counts one that finished playing while the link was down', async () => {
    const scene = await anaOnChannel();
    const said = await transmitNumbered(scene.ben, FIRST);
    await scene.settle();
    await setConnected(scene.ana, false);

    listen(scene.ana);
    await setConnected(scene.ana, true);

    expect(await anasHearing(scene, said)).toBe('live');
  });

  it('does not count someone who joined in mid-sentence and heard the rest', async () => {
    const scene = await anaOnChannel({isListening: false});
    const {ana, ben, channelId, settle} = scene;
    const said = await ben.takeFloor();
    await sendNumbered(ben, said, FIRST);

    ana.session.walkieTalkie.setListening(channelId, true);
    await settle();
    await sendNumbered(ben, said, SECOND);
    await ben.leave();

    await settle();
    expect(listen(ana)).toEqual(SECOND);
    expect(await anasHearing(scene, said)).toBe('not_yet');
  });
});

describe('Play missed', () => {
  it('plays them oldest first, and leaves none missed', async () => {
    const {ana, ben, channelId, settle} = await anaOnChannel({isListening: false});
    await transmitNumbered(ben, FIRST);
    await transmitNumbered(ben, SECOND);
    await settle();
    const hearNext = () => ana.until(selectPlaying).then(() => listen(ana));

    const replay = ana.session.walkieTalkie.replay(selectMissed(ana.state, channelId));

    expect([await hearNext(), await hearNext()]).toEqual([FIRST, SECOND]);
    await replay;
    expect(selectMissed(ana.state, channelId)).toEqual([]);
  });

  it('says so when a recording is no longer kept', async () => {
    const {ana, ben, workplace} = await anaOnChannel({isListening: false});
    const said = await transmitNumbered(ben, FIRST);
    await workplace.server.advance(HISTORY_LIFETIME_MS);

    await ana.session.walkieTalkie.replay([said]);

    expect(ana.services.toast.shown).toEqual(['That message is no longer kept']);
  });
});

describe('an emergency', () => {
  it('sounds on a phone that is not listening', async () => {
    const {ana, ben} = await anaOnChannel({isListening: false});

    await ben.takeFloor({isEmergency: true});

    await ana.until(state => selectTalkAlerts(state).length > 0);
    expect(sounds(ana, 'emergency')).toBe(true);
  });

  it('alerts a phone that was away when it is back, and only once', async () => {
    const {ana, ben} = await anaOnChannel();
    await setConnected(ana, false);
    await ben.transmit({isEmergency: true});

    await setConnected(ana, true);
    await ana.until(state => selectTalkAlerts(state).length > 0);
    await ana.session.walkieTalkie.refresh();

    expect(ana.services.haptics.played).toEqual(['error']);
  });
});

describe('a one-to-one channel with someone who is deactivated', () => {
  async function anaListeningToBen() {
    const {ana, ben, workplace} = await anaOnChannel({isListening: false});
    const {body} = await workplace.people[0].post('/channels', {employeeId: ben.id});
    const channelId: string = body.channel.id;
    await ana.until(state => selectChannel(state, channelId));
    ana.session.walkieTalkie.setListening(channelId, true);
    const makeBen = (status: string) =>
      workplace.admin.patch(`/admin/employees/${ben.id}`, {status});
    return {ana, channelId, makeBen};
  }

  it('is closed at once', async () => {
    const {ana, channelId, makeBen} = await anaListeningToBen();

    await makeBen('deactivated');

    await ana.until(state => !selectChannel(state, channelId));
    expect(selectListeningIds(ana.state)).toEqual([]);
  });

  it('is closed when the signal returns', async () => {
    const {ana, channelId, makeBen} = await anaListeningToBen();
    ana.services.network.set({isConnected: false});
    await makeBen('deactivated');

    ana.services.network.set({isConnected: true});

    await ana.until(state => !selectChannel(state, channelId));
    expect(selectListeningIds(ana.state)).toEqual([]);
  });

  it('comes back when they are reactivated', async () => {
    const {ana, channelId, makeBen} = await anaListeningToBen();
    await makeBen('deactivated');
    await ana.until(state => !selectChannel(state, channelId));

    await makeBen('active');

    await ana.until(state => selectChannel(state, channelId));
    expect(selectChannel(ana.state, channelId)?.memberIds).toHaveLength(2);
  });
});
