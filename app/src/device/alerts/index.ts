import type {AlertsDevice} from './types';

export function createAlertsDevice(): AlertsDevice {
  return {};
}
