import {randomBytes, randomUUID} from 'node:crypto';
import initSqlJs from 'sql.js';

import {createMemorySqlite} from '@earshot/preview/src/memorySqlite';

import type {Services} from '../../src/device/services';
import type {HapticKind} from '../../src/device/types';
import {createFakeAlerts} from './alerts';
import {createFakeAudio} from './audio';
import {createFakeCards} from './cards';
import {FakeClock} from './clock';
import {FakeForeground} from './foreground';
import {createFakeMedia} from './media';
import {FakePermissions} from './permissions';
import {createFakePlaces} from './places';
import {FakeRadio} from './radio';
import {createFakeSignIn} from './signIn';

function createFakeSecureStore() {
  const items = new Map<string, string>();
  return {
    items,
    get: async (key: string) => items.get(key) ?? null,
    set: async (key: string, value: string) => void items.set(key, value),
    remove: async (key: string) => void items.delete(key),
  };
}

function createFakeSettingsStorage() {
  const {items, get, set, remove} = createFakeSecureStore();
  return {items, getItem: get, setItem: set, removeItem: remove};
}

/** One phone's hardware. What is stored on it outlives the app, so a test can restart the app on it. */
export function createFakeServices(serverUrl: string, nowMs = Date.now()) {
  const network = new FakeRadio();
  const copied: string[] = [];
  const played: HapticKind[] = [];
  const reported: unknown[] = [];
  const shown: string[] = [];
  return {
    serverUrl,
    openWebSocket: network.openWebSocket,
    alerts: createFakeAlerts(),
    audio: createFakeAudio(),
    browserSheet: {
      signIn: async (_url: string, _returnUrl: string): Promise<string | null> => null,
    },
    cards: createFakeCards(),
    clipboard: {copied, copy: async (text: string) => void copied.push(text)},
    clock: new FakeClock(nowMs),
    crashReports: {reported, report: (error: unknown) => void reported.push(error)},
    foreground: new FakeForeground(),
    haptics: {played, play: (kind: HapticKind) => void played.push(kind)},
    media: createFakeMedia(),
    network,
    permissions: new FakePermissions(),
    places: createFakePlaces(),
    random: {uuid: (): string => randomUUID(), key: async () => randomBytes(32).toString('hex')},
    secureStore: createFakeSecureStore(),
    settingsStorage: createFakeSettingsStorage(),
    signIn: createFakeSignIn(),
    sqlite: createMemorySqlite(initSqlJs),
    toast: {shown, show: (text: string) => void shown.push(text)},
  } satisfies Record<keyof Services, unknown>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
