import {type ReactNode, createElement} from 'react';

import type {QrCameraProps, SignInDevice} from '@earshot/app/src/device/signIn/types';

/** There is no camera here, so what the QR code says is pasted in. */
function QrCamera({onScan}: QrCameraProps): ReactNode {
  return createElement('input', {
    placeholder: "Paste a QR code's link",
    onChange: event => onScan(event.target.value),
    style: {margin: 'auto', padding: 8},
  });
}

export function createBrowserSignIn(): SignInDevice {
  return {
    deviceName: 'Browser preview',
    appVersion: 'preview',
    region: new Intl.Locale(navigator.language).maximize().region ?? '',
    // `?link=earshot://join/…` in the address plays a tapped invitation.
    watchLinks(listener) {
      new URLSearchParams(location.search).getAll('link').forEach(link => listener(link));
      return () => {};
    },
    QrCamera,
  };
}
