import notifee, {AndroidImportance, AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';

import {LIGHT} from '../../../theme/colors';
import type {TrackingNotice} from '../../places/types';

const ID = 'location';

/** expo-location resumes its task after an Android reboot, but not the task's notification. */
export async function showTrackingNotice(notice: TrackingNotice): Promise<boolean> {
  // iOS resumes its blue indicator by itself.
  if (Platform.OS === 'ios') {
    return true;
  }
  await notifee.createChannel({
    id: ID,
    name: 'Sharing location',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    ...notice,
    id: ID,
    android: {
      channelId: ID,
      smallIcon: 'notification_icon',
      color: LIGHT.accent,
      pressAction: {id: 'default'},
      ongoing: true,
      autoCancel: false,
    },
  });
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(ID))
  );
}

export function removeTrackingNotice(): Promise<void> {
  return notifee.cancelDisplayedNotification(ID);
}
