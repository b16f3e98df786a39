import {
  AndroidCategory,
  type AndroidChannel,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type IOSNotificationCategory,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';

import {RING_TIMEOUT_MS, type Subject} from '@earshot/protocol';

import {CALL_ACTIVITY} from '../callWindow';

const {HIGH, LOW} = AndroidImportance;

/** Android fixes a channel's sound when it is made, so silence needs a channel of its own. */
export const ANDROID_CHANNELS: AndroidChannel[] = [
  {id: 'chat', name: 'Messages', importance: HIGH, sound: 'default'},
  {id: 'talk', name: 'Walkie-talkie', importance: HIGH, sound: 'default'},
  {id: 'silent', name: 'With notification sounds off', importance: HIGH},
  {id: 'emergency', name: 'Emergencies', importance: HIGH, sound: 'default'},
  // The call plays the phone's own ringtone and vibration.
  {id: 'call', name: 'Incoming calls', importance: HIGH, vibration: false},
  {id: 'service', name: 'Staying connected', importance: LOW, vibration: false, badge: false},
];

export const IOS_CATEGORIES: IOSNotificationCategory[] = [
  {
    id: 'call',
    actions: [
      // iOS opens the microphone only for an app that is in front.
      {id: 'accept', title: 'Accept', foreground: true},
      {id: 'decline', title: 'Decline', destructive: true},
    ],
  },
];

export const ON_ANDROID: Record<Subject['kind'], NotificationAndroid> = {
  chat: {category: AndroidCategory.MESSAGE},
  talk: {category: AndroidCategory.MESSAGE},
  emergency: {category: AndroidCategory.ALARM, visibility: AndroidVisibility.PUBLIC},
  call: {
    category: AndroidCategory.CALL,
    visibility: AndroidVisibility.PUBLIC,
    defaults: [AndroidDefaults.LIGHTS],
    ongoing: true,
    autoCancel: false,
    timeoutAfter: RING_TIMEOUT_MS,
    fullScreenAction: {id: 'call', launchActivity: CALL_ACTIVITY},
    actions: [
      {title: 'Decline', pressAction: {id: 'decline'}},
      {title: 'Accept', pressAction: {id: 'accept', launchActivity: 'default'}},
    ],
  },
};

export const ON_IOS: Record<Subject['kind'], NotificationIOS> = {
  chat: {},
  talk: {},
  emergency: {interruptionLevel: 'timeSensitive'},
  // iOS silences the call's own ringtone while the app is in the background.
  call: {interruptionLevel: 'timeSensitive', categoryId: 'call', sound: 'ring.wav'},
};
