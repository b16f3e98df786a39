import {
  AndroidDefaults,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import escapeHtml from 'validator/lib/escape';

import {keyOfSubject} from '@earshot/protocol';

import {LIGHT} from '../../../theme/colors';
import type {Duty, Job, Notice} from '../types';
import {ON_ANDROID, ON_IOS} from './kinds';

const SERVICE_TYPES: Record<Job, AndroidForegroundServiceType> = {
  connection: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
  listening: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
  call: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_PHONE_CALL,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
};

const ANDROID_BASICS: NotificationAndroid = {
  smallIcon: 'notification_icon',
  color: LIGHT.accent,
  pressAction: {id: 'default'},
};

const ANDROID_ARRIVALS: Record<Notice['arrival'], NotificationAndroid> = {
  sounding: {},
  // `defaults` does the channel's job on Android 7.
  silent: {channelId: 'silent', defaults: [AndroidDefaults.VIBRATE]},
  unnoticed: {channelId: 'silent', onlyAlertOnce: true},
};

const IOS_ARRIVALS: Record<Notice['arrival'], NotificationIOS> = {
  sounding: {sound: 'default'},
  silent: {},
  unnoticed: {interruptionLevel: 'passive', foregroundPresentationOptions: {banner: false}},
};

/** Notifee reads every text as HTML on Android. */
export function androidNotification(notice: Notice): Notification {
  const {subject, title, subtitle, arrival} = notice;
  const key = keyOfSubject(subject);
  const lines = notice.lines.map(line => escapeHtml(line));
  return {
    id: key,
    data: {key},
    title: escapeHtml(title),
    subtitle: subtitle && escapeHtml(subtitle),
    body: lines.at(-1),
    android: {
      ...ANDROID_BASICS,
      channelId: subject.kind,
      importance: AndroidImportance.HIGH,
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: lines.join('<br>')},
      ...ANDROID_ARRIVALS[arrival],
      ...ON_ANDROID[subject.kind],
    },
  };
}

export function iosNotification({subject, title, subtitle, lines, arrival}: Notice): Notification {
  const key = keyOfSubject(subject);
  return {
    id: key,
    data: {key},
    title,
    subtitle,
    body: lines.at(-1),
    ios: {threadId: key, ...IOS_ARRIVALS[arrival], ...ON_IOS[subject.kind]},
  };
}

export function serviceNotification({jobs, title, body, callId}: Duty): Notification {
  return {
    // Notifee changes the types of a running service only for the id that started it.
    id: 'service',
    data: callId ? {key: keyOfSubject({kind: 'call', id: callId})} : {},
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      ...ANDROID_BASICS,
      channelId: 'service',
      asForegroundService: true,
      foregroundServiceTypes: jobs.map(job => SERVICE_TYPES[job]),
      defaults: [AndroidDefaults.LIGHTS],
      ongoing: true,
      autoCancel: false,
      actions: callId ? [{title: 'End call', pressAction: {id: 'end'}}] : [],
    },
  };
}
