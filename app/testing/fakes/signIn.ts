import {createElement} from 'react';
import {View} from 'react-native';

import type {QrCameraProps, SignInDevice} from '../../src/device/signIn/types';

class FakeSignIn implements SignInDevice {
  deviceName = 'Pixel 9';
  appVersion = '1.0.0 (7)';
  region = 'GB';
  private lastLink: string | null = null;
  private readonly linkListeners = new Set<(url: string) => void>();

  watchLinks(listener: (url: string) => void) {
    if (this.lastLink) {
      listener(this.lastLink);
    }
    this.linkListeners.add(listener);
    return () => void this.linkListeners.delete(listener);
  }

  openLink(url: string): void {
    this.lastLink = url;
    this.linkListeners.forEach(listener => listener(url));
  }

  /** Show it a code with `fireEvent(screen.getByLabelText('Camera'), 'scan', text)`. */
  QrCamera = (_props: QrCameraProps) => createElement(View, {'aria-label': 'Camera'});
}

export function createFakeSignIn() {
  return new FakeSignIn();
}
