import type {ComponentType} from 'react';

import type {Cancel} from '../types';

export interface QrCameraProps {
  /** Called again and again for as long as a code is in view. */
  onScan(text: string): void;
  onFailure(): void;
}

export interface SignInDevice {
  /** What this phone is called in the list of signed-in devices. */
  deviceName: string;
  appVersion: string;
  /** The ISO 3166 code of the region in the phone's settings. */
  region: string;
  /** Reports the link that opened the app, if one did, and then each that arrives. */
  watchLinks(listener: (url: string) => void): Cancel;
  /** Fills its parent with what the back camera sees. */
  QrCamera: ComponentType<QrCameraProps>;
}
