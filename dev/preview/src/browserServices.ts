import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import {clock} from '@earshot/app/src/device/clock';
import {foreground} from '@earshot/app/src/device/foreground';
import type {Services} from '@earshot/app/src/device/services';
import type {Network, SecureStore} from '@earshot/app/src/device/types';

import {createBrowserAlerts} from './alerts';
import {createBrowserAudio} from './audio';
import {browserSheet} from './browserSheet';
import {createBrowserCards} from './cards';
import {createBrowserMedia} from './media';
import {createMemorySqlite} from './memorySqlite';
import {permissions} from './permissions';
import {createBrowserPlaces} from './places';
import {createBrowserSignIn} from './signIn';
import {toast} from './toast';

/** Each tab has its own, so two tabs can be two employees. */
const tabStorage: SecureStore = {
  get: async key => sessionStorage.getItem(key),
  set: async (key, value) => sessionStorage.setItem(key, value),
  remove: async key => sessionStorage.removeItem(key),
};

const network: Network = {
  subscribe(listener) {
    const report = (): void => listener({isConnected: navigator.onLine, isWifi: false});
    const subscription = new AbortController();
    addEventListener('online', report, subscription);
    addEventListener('offline', report, subscription);
    report();
    return () => subscription.abort();
  },
};

export function createBrowserServices(serverUrl: string): Services {
  return {
    serverUrl,
    openWebSocket: url => new WebSocket(url),
    alerts: createBrowserAlerts(),
    audio: createBrowserAudio(),
    browserSheet,
    cards: createBrowserCards(),
    clipboard: {copy: text => navigator.clipboard.writeText(text)},
    clock,
    crashReports: {report: error => reportError(error)},
    foreground,
    haptics: {play() {}},
    media: createBrowserMedia(),
    network,
    permissions,
    places: createBrowserPlaces(),
    random: {uuid: () => crypto.randomUUID(), key: async () => crypto.randomUUID()},
    secureStore: tabStorage,
    settingsStorage: {
      getItem: tabStorage.get,
      setItem: tabStorage.set,
      removeItem: tabStorage.remove,
    },
    signIn: createBrowserSignIn(),
    sqlite: createMemorySqlite(initSqlJs),
    toast,
  };
}
