import {getCalendarPermissions, requestCalendarPermissions} from 'expo-calendar';
import {Platform} from 'react-native';
import {
  PERMISSIONS,
  type Permission,
  type PermissionStatus,
  check,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {PermissionKind, Permissions} from './types';

/** The first of each list decides. The rest are asked for along with it. */
type SystemPermissions = Record<
  Exclude<PermissionKind, 'notifications' | 'calendar'>,
  [Permission, ...Permission[]]
>;

const {ANDROID, IOS} = PERMISSIONS;

const ON_IOS: SystemPermissions = {
  microphone: [IOS.MICROPHONE],
  camera: [IOS.CAMERA],
  location: [IOS.LOCATION_WHEN_IN_USE],
  backgroundLocation: [IOS.LOCATION_ALWAYS],
  contacts: [IOS.CONTACTS],
};

const ON_ANDROID: SystemPermissions = {
  // InCallManager ignores Bluetooth headsets without the second.
  microphone: [ANDROID.RECORD_AUDIO, ANDROID.BLUETOOTH_CONNECT],
  camera: [ANDROID.CAMERA],
  location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
  backgroundLocation: [ANDROID.ACCESS_BACKGROUND_LOCATION],
  contacts: [ANDROID.WRITE_CONTACTS, ANDROID.READ_CONTACTS],
};

const ON_THIS_PHONE = Platform.OS === 'ios' ? ON_IOS : ON_ANDROID;

function isGranted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export const permissions: Permissions = {
  async has(kind) {
    if (kind === 'notifications') {
      return isGranted((await checkNotifications()).status);
    }
    if (kind === 'calendar') {
      return (await getCalendarPermissions()).granted;
    }
    return isGranted(await check(ON_THIS_PHONE[kind][0]));
  },
  async request(kind) {
    if (kind === 'notifications') {
      return isGranted((await requestNotifications(['alert', 'badge', 'sound'])).status);
    }
    // On iOS, access granted to another library's event store may not show until a restart.
    if (kind === 'calendar') {
      return (await requestCalendarPermissions()).granted;
    }
    const statuses = await requestMultiple(ON_THIS_PHONE[kind]);
    return isGranted(statuses[ON_THIS_PHONE[kind][0]]);
  },
  openSettings: () => openSettings('application'),
};
