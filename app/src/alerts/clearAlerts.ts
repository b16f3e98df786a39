import type {AlertsDevice} from '../device/alerts/types';

/** Leaves nothing of one employee's for the next: no notification, badge or tap to follow. */
export async function clearAlerts({tray, presses, push}: AlertsDevice): Promise<void> {
  presses.discardWaiting();
  push.received.discardWaiting();
  await Promise.all([tray.cancelAll(), tray.setBadge(0)]);
}
