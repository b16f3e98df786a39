import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {readFileSync} from 'node:fs';
import {AppState, DeviceEventEmitter, Platform} from 'react-native';

import '../../../testing/nativeLibraries';

import {createAlertsDevice} from '.';
import {foreground} from '../foreground';
import {CALL_ACTIVITY, CALL_COMPONENT, IN_FRONT_EVENT} from './callWindow';
import type {Notice} from './types';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));

const {default: notifee, EventType} = jest.requireMock('@notifee/react-native');

const ID = '0b9f6c1e-5d0c-4a57-9d0e-2f6f3c1a7b42';
const CHAT = {kind: 'chat', id: ID} as const;
const CALL = {kind: 'call', id: ID} as const;

beforeEach(() => jest.clearAllMocks());

/** The mock takes anything, so Notifee's own checks are run here. */
function lastDisplayed() {
  return validateNotification(notifee.displayNotification.mock.lastCall[0]);
}

async function display(fields: Partial<Notice>) {
  const notice: Notice = {subject: CHAT, title: 'Ben', lines: ['Hello'], arrival: 'sounding'};
  await createAlertsDevice().tray.show({...notice, ...fields});
  return lastDisplayed();
}

function startReadingPresses() {
  const read = jest.fn();
  createAlertsDevice().presses.readWith(read);
  return read;
}

function backgroundEvent(type: number, pressAction?: {id: string}) {
  const [onEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return onEvent({type, detail: {notification: {data: {key: `call:${ID}`}}, pressAction}});
}

describe.each(['chat', 'call', 'emergency', 'talk'] as const)('a notice of kind %s', kind => {
  it.each(['sounding', 'silent', 'unnoticed'] as const)('is valid when %s', async arrival => {
    expect(await display({subject: {kind, id: ID}, arrival})).toMatchObject({id: `${kind}:${ID}`});
  });
});

it('passes on a button that is pressed in the background', async () => {
  const read = startReadingPresses();

  await backgroundEvent(EventType.ACTION_PRESS, {id: 'decline'});

  expect(read).toHaveBeenCalledWith({subject: CALL, action: 'decline'});
});

it('does not take a swipe for a press', async () => {
  const read = startReadingPresses();

  await backgroundEvent(EventType.DISMISSED);

  expect(read).not.toHaveBeenCalled();
});

it('lists only the notifications that are about something', async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([{id: 'service'}, {id: `chat:${ID}`}]);

  expect(await createAlertsDevice().tray.list()).toEqual([CHAT]);
});

if (Platform.OS === 'android') {
  it('keeps markup in a name or a message as text', async () => {
    const shown = await display({title: '<b>Ben', lines: ['a < b', 'R&D']});

    expect(shown).toMatchObject({
      title: '&lt;b&gt;Ben',
      body: 'R&amp;D',
      android: {style: {text: 'a &lt; b<br>R&amp;D'}},
    });
  });

  it('keeps markup in the service’s notification as text', async () => {
    await createAlertsDevice().service.run({jobs: ['listening'], title: '<i>', body: '<u>'});

    expect(lastDisplayed()).toMatchObject({title: '&lt;i&gt;', body: '&lt;u&gt;'});
  });

  it('puts a silent notice on the channel that has no sound', async () => {
    expect((await display({arrival: 'silent'})).android?.channelId).toBe('silent');
  });

  it('opens the call activity full screen for a call', async () => {
    const {android} = await display({subject: CALL});

    expect(android?.fullScreenAction?.launchActivity).toBe(CALL_ACTIVITY);
  });

  it('runs a call with the phoneCall and microphone types', async () => {
    await createAlertsDevice().service.run({
      jobs: ['call', 'microphone'],
      title: 'Ben',
      body: 'Call',
      callId: ID,
    });

    expect(lastDisplayed().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [4, 128],
    });
  });

  it.each([true, false])('is in front unless the call window is (%s)', isWindowInFront => {
    AppState.currentState = 'active';

    DeviceEventEmitter.emit(IN_FRONT_EVENT, isWindowInFront);

    expect(foreground.isInFront()).toBe(!isWindowInFront);
  });

  it.each([CALL_COMPONENT, IN_FRONT_EVENT])('shares the name "%s" with the activity', name => {
    expect(readFileSync(`${__dirname}/../../../plugins/CallActivity.kt`, 'utf8')).toContain(
      `"${name}"`,
    );
  });
}

if (Platform.OS === 'ios') {
  const expo = jest.requireMock('expo-notifications');

  it('shows text as it was written', async () => {
    expect((await display({lines: ['a < b']})).body).toBe('a < b');
  });

  it('rings for a call, with its buttons', async () => {
    expect((await display({subject: CALL})).ios).toMatchObject({
      sound: 'ring.wav',
      categoryId: 'call',
    });
  });

  it('gives a silent notice no sound', async () => {
    expect((await display({arrival: 'silent'})).ios).not.toHaveProperty('sound');
  });

  it('shows nothing for the foreground service', async () => {
    await createAlertsDevice().service.run({jobs: ['connection'], title: 'On', body: 'On'});

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('reads the system’s token', async () => {
    expo.getDevicePushTokenAsync.mockResolvedValueOnce({type: 'ios', data: '7f3a'});

    expect(await createAlertsDevice().push.readToken()).toEqual({platform: 'ios', token: '7f3a'});
  });

  it('passes on a push that wakes the app', async () => {
    const read = jest.fn();
    createAlertsDevice().push.received.readWith(read);
    const [, runTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;

    await runTask({data: {data: {key: `chat:${ID}`}}});

    expect(read).toHaveBeenCalledWith(CHAT);
  });

  it('passes on the press of a push that started the app', async () => {
    expo.getLastNotificationResponse.mockReturnValueOnce({
      actionIdentifier: 'accept',
      notification: {request: {identifier: `call:${ID}`}},
    });

    const press = await new Promise(resolve => createAlertsDevice().presses.readWith(resolve));

    expect(press).toEqual({subject: CALL, action: 'accept'});
  });
}
