import {Platform} from 'react-native';
import {
  PERMISSIONS,
  type Permission,
  type PermissionStatus,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {PermissionKind, Permissions} from './types';

type SystemPermissions = Record<Exclude<PermissionKind, 'notifications'>, Permission[]>;

const {ANDROID, IOS} = PERMISSIONS;

const ON_IOS: SystemPermissions = {
  microphone: [IOS.MICROPHONE],
  camera: [IOS.CAMERA],
  location: [IOS.LOCATION_WHEN_IN_USE],
  backgroundLocation: [IOS.LOCATION_ALWAYS],
  calendar: [IOS.CALENDARS],
  contacts: [IOS.CONTACTS],
};

const ON_ANDROID: SystemPermissions = {
  microphone: [ANDROID.RECORD_AUDIO],
  camera: [ANDROID.CAMERA],
  location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  backgroundLocation: [ANDROID.ACCESS_BACKGROUND_LOCATION],
  calendar: [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR],
  contacts: [ANDROID.READ_CONTACTS, ANDROID.WRITE_CONTACTS],
};

const ON_THIS_PHONE = Platform.OS === 'ios' ? ON_IOS : ON_ANDROID;

/** One is enough: Android grants a pair together, except that location may be approximate only. */
function isAnyGranted(statuses: PermissionStatus[]): boolean {
  return statuses.some(status => status === 'granted' || status === 'limited');
}

export const permissions: Permissions = {
  async has(kind) {
    return kind === 'notifications'
      ? isAnyGranted([(await checkNotifications()).status])
      : isAnyGranted(Object.values(await checkMultiple(ON_THIS_PHONE[kind])));
  },
  async request(kind) {
    return kind === 'notifications'
      ? isAnyGranted([(await requestNotifications(['alert', 'badge', 'sound'])).status])
      : isAnyGranted(Object.values(await requestMultiple(ON_THIS_PHONE[kind])));
  },
  openSettings: () => openSettings('application'),
};
