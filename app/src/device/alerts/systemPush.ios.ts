import {
  BackgroundNotificationTaskResult,
  type NotificationResponse,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  registerTaskAsync,
} from 'expo-notifications';
import {defineTask} from 'expo-task-manager';

import {type Subject, subjectOfKey} from '@earshot/protocol';

import {Inbox} from './inbox';
import {readPress} from './readPress';
import type {Press, PushToken, SystemPush} from './types';

const TASK = 'receive-push';

async function readToken(): Promise<PushToken | null> {
  // Apple gives none while it is out of reach. It is asked again at the next connection.
  const answer = await getDevicePushTokenAsync().catch(() => null);
  return answer && {platform: 'ios', token: answer.data};
}

/** Must run as the bundle loads, since iOS may start the app for a push alone. */
export function createSystemPush(presses: Inbox<Press>): SystemPush {
  const received = new Inbox<Subject>();

  defineTask<{data: {key?: unknown}}>(TASK, async ({data: payload}) => {
    const subject = subjectOfKey(payload.data.key);
    if (subject) {
      await received.put(subject);
    }
    return BackgroundNotificationTaskResult.NewData;
  });
  void registerTaskAsync(TASK);

  // Notifee passes on the presses of notifications that it did not make, which are the pushes.
  function takePress(response: NotificationResponse | null): void {
    const press = readPress(response?.notification.request.identifier, response?.actionIdentifier);
    if (press) {
      clearLastNotificationResponse();
      void presses.put(press);
    }
  }
  takePress(getLastNotificationResponse());
  addNotificationResponseReceivedListener(takePress);

  return {readToken, received};
}
