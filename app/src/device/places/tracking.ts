import {
  Accuracy,
  type LocationObject,
  getCurrentPositionAsync,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import {defineTask} from 'expo-task-manager';

import {type Position, SECOND_MS} from '@earshot/protocol';

import {removeTrackingNotice, showTrackingNotice} from '../alerts/notifee/trackingNotice';
import {clock} from '../clock';
import type {PlacesDevice} from './types';

const TASK = 'share-location';
const FIX_INTERVAL_MS = 10 * SECOND_MS;
/** Time for an app that the system has just woken to open its session and connect. */
const WAKING_MS = 8 * SECOND_MS;

const listeners = new Set<(position: Position) => void>();

function positionOf({coords}: LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.max(coords.accuracy ?? 0, 0),
  };
}

// Defined as the bundle loads, since the system may start the app for this task alone.
defineTask<{locations: LocationObject[]}>(TASK, async ({data, error}) => {
  // iOS reports an error while it has no position, and keeps trying.
  const latest = error ? undefined : data.locations.at(-1);
  if (!latest) {
    return;
  }
  if (listeners.size === 0) {
    await new Promise<void>(resolve => clock.after(WAKING_MS, resolve));
  }
  listeners.forEach(listener => listener(positionOf(latest)));
});

export const tracking: Pick<
  PlacesDevice,
  'locate' | 'startTracking' | 'showTracking' | 'stopTracking' | 'onTracked'
> = {
  async locate() {
    const options = {accuracy: Accuracy.High, mayShowUserSettingsDialog: false};
    return positionOf(await getCurrentPositionAsync(options));
  },

  async startTracking({title, body}) {
    await startLocationUpdatesAsync(TASK, {
      accuracy: Accuracy.High,
      // The systems' distance filters would silence a phone that stands still.
      distanceInterval: 0,
      timeInterval: FIX_INTERVAL_MS,
      // iOS has no `timeInterval`, and would wake the app every second.
      deferredUpdatesInterval: FIX_INTERVAL_MS / 2,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {notificationTitle: title, notificationBody: body},
    });
    await removeTrackingNotice();
  },

  showTracking: showTrackingNotice,

  async stopTracking() {
    if (await hasStartedLocationUpdatesAsync(TASK)) {
      await stopLocationUpdatesAsync(TASK);
    }
    await removeTrackingNotice();
  },

  onTracked(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
