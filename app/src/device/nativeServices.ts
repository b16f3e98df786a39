import AsyncStorage from '@react-native-async-storage/async-storage';

import {createAlertsDevice} from './alerts';
import {createAudioDevice} from './audio';
import {browserSheet} from './browserSheet';
import {createCardsDevice} from './cards';
import {clipboard} from './clipboard';
import {clock} from './clock';
import {createCrashReports} from './crashReports';
import {foreground} from './foreground';
import {haptics} from './haptics';
import {createMediaDevice} from './media';
import {createNetwork} from './network';
import {permissions} from './permissions';
import {createPlacesDevice} from './places';
import {random} from './random';
import {secureStore} from './secureStore';
import type {Services} from './services';
import {createSignInDevice} from './signIn';
import {sqlite} from './sqlite';
import {toast} from './toast';

export function createNativeServices(serverUrl: string, bugsnagKey?: string): Services {
  // First, since Bugsnag listens to NetInfo, and configuring NetInfo drops its listeners.
  const network = createNetwork(serverUrl);
  return {
    serverUrl,
    openWebSocket: url => new WebSocket(url),
    crashReports: createCrashReports(bugsnagKey),
    alerts: createAlertsDevice(),
    audio: createAudioDevice(),
    browserSheet,
    cards: createCardsDevice(),
    clipboard,
    clock,
    foreground,
    haptics,
    media: createMediaDevice(),
    network,
    permissions,
    places: createPlacesDevice(),
    random,
    secureStore,
    settingsStorage: AsyncStorage,
    signIn: createSignInDevice(),
    sqlite,
    toast,
  };
}
