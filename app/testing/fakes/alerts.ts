import type {AlertsDevice} from '../../src/device/alerts/types';

export function createFakeAlerts() {
  return {} satisfies AlertsDevice;
}
