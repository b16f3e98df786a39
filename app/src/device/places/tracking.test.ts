import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {Platform} from 'react-native';

import {tracking} from './tracking';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));

const {default: notifee} = jest.requireMock('@notifee/react-native');
const [, runTask] = jest.requireMock('expo-task-manager').defineTask.mock.calls[0];

it('hands a position that woke the app to a session that opens afterwards', async () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  runTask({data: {locations: [{coords: {latitude: 52, longitude: 1, accuracy: 8}}]}, error: null});

  tracking.onTracked(listener);
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(listener).toHaveBeenCalledWith({lat: 52, lng: 1, accuracyM: 8});
});

it('outlasts an error from the system, which comes with no data', async () => {
  await expect(runTask({data: null, error: {code: 0}})).resolves.toBeUndefined();
});

if (Platform.OS === 'android') {
  describe('tracking that Android has resumed', () => {
    const NOTICE = {title: 'Sharing your location', body: 'Until turned off'};

    it('gets a notification that stays', async () => {
      await tracking.showTracking(NOTICE);

      const shown = validateNotification(notifee.displayNotification.mock.lastCall[0]);
      expect(shown).toMatchObject({...NOTICE, android: {ongoing: true}});
    });

    it.each([true, false])('knows if it can be seen (channel blocked: %s)', async isBlocked => {
      notifee.isChannelBlocked.mockResolvedValueOnce(isBlocked);

      expect(await tracking.showTracking(NOTICE)).toBe(!isBlocked);
    });
  });
}
