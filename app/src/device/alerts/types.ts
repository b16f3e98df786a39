export type AlertsDevice = object;
