import {nativeApplicationVersion, nativeBuildVersion} from 'expo-application';
import {modelName} from 'expo-device';
import {addEventListener, getLinkingURL} from 'expo-linking';
import {getCountry} from 'react-native-localize';

import {QrCamera} from './QrCamera';
import type {SignInDevice} from './types';

export function createSignInDevice(): SignInDevice {
  return {
    deviceName: modelName ?? 'Phone',
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    region: getCountry(),
    watchLinks(listener) {
      const openedBy = getLinkingURL();
      if (openedBy) {
        listener(openedBy);
      }
      const subscription = addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
    QrCamera,
  };
}
