import notifee, {type Event, EventType} from '@notifee/react-native';
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';

import {keyOfSubject, subjectOfKey} from '@earshot/protocol';

import type {Inbox} from '../inbox';
import {readPress} from '../readPress';
import type {AlertsDevice, Press} from '../types';
import {ANDROID_CHANNELS, IOS_CATEGORIES} from './kinds';
import {androidNotification, iosNotification, serviceNotification} from './notifications';

function listenForPresses(presses: Inbox<Press>): void {
  async function onEvent({type, detail}: Event): Promise<void> {
    const press = readPress(detail.notification?.data?.key, detail.pressAction?.id);
    if (press && (type === EventType.PRESS || type === EventType.ACTION_PRESS)) {
      await presses.put(press);
    }
  }
  // The press that starts the app comes through one of these as well.
  notifee.onForegroundEvent(event => void onEvent(event));
  notifee.onBackgroundEvent(onEvent);
}

/** Must run as the bundle loads, since the system may start the app for a press alone. */
export function startNotifee(presses: Inbox<Press>): Pick<AlertsDevice, 'tray' | 'service'> {
  const isAndroid = Platform.OS === 'android';
  const toNotification = isAndroid ? androidNotification : iosNotification;
  // Notifee works on a pool of threads, where a cancel could overtake what it is meant to cancel.
  const turns = new Mutex();

  listenForPresses(presses);
  // Android runs JavaScript timers in the background for as long as this task is unfinished.
  notifee.registerForegroundService(() => new Promise(() => {}));
  void turns.runExclusive(() =>
    isAndroid
      ? notifee.createChannels(ANDROID_CHANNELS)
      : notifee.setNotificationCategories(IOS_CATEGORIES),
  );

  return {
    tray: {
      async show(notice) {
        await turns.runExclusive(() => notifee.displayNotification(toNotification(notice)));
      },
      cancel: subject =>
        turns.runExclusive(() => notifee.cancelDisplayedNotification(keyOfSubject(subject))),
      cancelAll: () => turns.runExclusive(() => notifee.cancelDisplayedNotifications()),
      async list() {
        const displayed = await turns.runExclusive(() => notifee.getDisplayedNotifications());
        return displayed.flatMap(({id}) => subjectOfKey(id) ?? []);
      },
      setBadge: count => notifee.setBadgeCount(count),
    },
    service: {
      async run(duty) {
        if (isAndroid) {
          await turns.runExclusive(() => notifee.displayNotification(serviceNotification(duty)));
        }
      },
      stop: () => turns.runExclusive(() => notifee.stopForegroundService()),
    },
  };
}
