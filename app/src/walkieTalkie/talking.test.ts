import {randomUUID} from 'node:crypto';

import {
  FLOOR_SILENCE_MS,
  FRAME_MS,
  MAX_TRANSMISSION_MS,
  PULSE_INTERVAL_MS,
} from '@earshot/protocol';

import {roundTrip, speak} from '../../testing/calls';
import type {Phone} from '../../testing/phone';
import {sequences} from '../../testing/speech';
import {
  TONE_MS,
  anaOnChannel,
  holdTalk,
  letGoOfTalk,
  sounds,
  talkReaches,
} from '../../testing/walkieTalkie';
import {selectIsOffline} from '../redux/connectionSlice';
import {selectRefusedPermission} from '../redux/permissionSlice';
import {selectTalk} from '../redux/talkSlice';
import {GRANT_TIMEOUT_MS, RELEASE_TAIL_MS, TIME_WARNING_MS} from './transmitter';

type Scene = Awaited<ReturnType<typeof anaOnChannel>>;

/** In steps, between which the phone hears from the server and so keeps its link. */
async function passTime(phone: Phone, ms: number) {
  for (let passedMs = 0; passedMs < ms; passedMs += PULSE_INTERVAL_MS) {
    phone.services.clock.advance(PULSE_INTERVAL_MS);
    await roundTrip(phone);
  }
}

async function heardByBen({ben}: Scene) {
  await ben.floorFreed();
  return Array.from(await ben.framesHeard(), frame => frame.sequence);
}

it('sends what was said before the grant came', async () => {
  const scene = await anaOnChannel();
  const {ana, channelId} = scene;
  ana.session.walkieTalkie.press(channelId);
  await talkReaches(ana, 'requesting');

  speak(ana, 3 * FRAME_MS);
  await letGoOfTalk(ana);

  expect(await heardByBen(scene)).toEqual(sequences(3));
});

it('sends the end of a word that was still in the microphone at the release', async () => {
  const scene = await anaOnChannel();
  const {ana, channelId} = scene;
  await holdTalk(ana, channelId);

  ana.session.walkieTalkie.release();
  speak(ana, 1.5 * FRAME_MS);
  ana.services.clock.advance(RELEASE_TAIL_MS);

  expect(await heardByBen(scene)).toEqual(sequences(2));
});

it('takes a second press that follows hard on a release', async () => {
  const {ana, channelId} = await anaOnChannel();
  await holdTalk(ana, channelId);

  ana.session.walkieTalkie.release();
  ana.session.walkieTalkie.press(channelId);
  await talkReaches(ana, 'requesting');
  ana.services.clock.advance(RELEASE_TAIL_MS);
  await talkReaches(ana, 'speaking');

  expect(ana.services.audio.microphone.isOpen()).toBe(true);
});

it('sounds the grant', async () => {
  const {ana, channelId} = await anaOnChannel();

  await holdTalk(ana, channelId);

  expect(sounds(ana, 'granted')).toBe(true);
});

it('warns with ten seconds left', async () => {
  const {ana, channelId} = await anaOnChannel();
  await holdTalk(ana, channelId);
  ana.services.audio.speaker.play(TONE_MS);

  await passTime(ana, TIME_WARNING_MS);

  expect(sounds(ana, 'tenSecondsLeft')).toBe(true);
});

it('gives the grant, the warning and the end a haptic each', async () => {
  const {ana, channelId} = await anaOnChannel();
  await holdTalk(ana, channelId);

  await passTime(ana, MAX_TRANSMISSION_MS);
  await talkReaches(ana, 'stopped');

  expect(ana.services.haptics.played).toEqual(['thud', 'warning', 'tap']);
});

it.each<[string, string, (scene: Scene) => unknown]>([
  ['60 s have passed', 'timeUp', ({ana}) => passTime(ana, MAX_TRANSMISSION_MS)],
  ['the app goes to the background', 'released', ({ana}) => ana.services.foreground.set(false)],
  [
    'a call comes in',
    'onCall',
    ({ana, cleo}) =>
      cleo.socket.send('call.invite', {callId: randomUUID(), calleeId: ana.session.employeeId}),
  ],
  [
    'a cellular call comes in',
    'onCall',
    ({ana}) => ana.services.audio.session.raise('interrupted'),
  ],
  ['the link is lost', 'offline', ({ana}) => ana.services.network.cutLink()],
  ['an emergency takes the floor', 'overridden', ({cleo}) => cleo.transmit({isEmergency: true})],
  [
    'the server hears nothing',
    'floorLost',
    ({workplace}) => workplace.server.advance(FLOOR_SILENCE_MS),
  ],
  [
    'the speaker is removed',
    'floorLost',
    ({workplace, channelId, ben}) =>
      workplace.admin.patch(`/admin/channels/${channelId}`, {memberIds: [ben.id]}),
  ],
  [
    'it breaks',
    'microphoneFailed',
    ({ana}) => ana.services.audio.microphone.fail(new Error('Lost')),
  ],
])('closes the microphone and frees the floor when %s', async (_name, reason, happen) => {
  const scene = await anaOnChannel();
  const {ana, ben, channelId} = scene;
  await holdTalk(ana, channelId);

  await happen(scene);
  await Promise.all([talkReaches(ana, 'stopped'), ben.floorFreed()]);

  expect(selectTalk(ana.state)).toMatchObject({reason});
  expect(ana.services.audio.microphone.isOpen()).toBe(false);
});

it('hands back a grant that comes after it has given up', async () => {
  const scene = await anaOnChannel();
  const {ana, channelId} = scene;
  ana.session.walkieTalkie.press(channelId);
  await talkReaches(ana, 'requesting');
  speak(ana, 3 * FRAME_MS);

  ana.services.clock.advance(GRANT_TIMEOUT_MS);

  expect(await heardByBen(scene)).toEqual([]);
});

it('answers a press with the busy tone while offline', async () => {
  const {ana, channelId} = await anaOnChannel();
  ana.services.network.set({isConnected: false});
  await ana.until(selectIsOffline);

  ana.session.walkieTalkie.press(channelId);
  await talkReaches(ana, 'stopped');

  expect(sounds(ana, 'busy')).toBe(true);
});

it('asks for the microphone rather than take the floor without it', async () => {
  const {ana, ben, channelId, settle} = await anaOnChannel();
  ana.services.permissions.refused.add('microphone');

  ana.session.walkieTalkie.press(channelId);
  await ana.until(selectRefusedPermission);

  await settle();
  expect(await ben.socket.all('ptt.floor')).toHaveLength(0);
});

it('alerts the others to an emergency even with no microphone', async () => {
  const {ana, ben, channelId} = await anaOnChannel();
  ana.services.permissions.refused.add('microphone');
  ana.services.audio.microphone.refuseToOpen(new Error('Not allowed'));

  ana.session.walkieTalkie.press(channelId, {isEmergency: true});

  expect(await ben.socket.next('ptt.alert')).toMatchObject({isEmergency: true});
});
