import type {AlertsDevice} from '@earshot/app/src/device/alerts/types';

export function createBrowserAlerts(): AlertsDevice {
  return {};
}
