import {randomUUID} from 'node:crypto';
import initSqlJs from 'sql.js';
import {WebSocket as NodeWebSocket} from 'ws';

import {createHttp} from '@earshot/app/src/apis/http';
import {clock} from '@earshot/app/src/device/clock';
import type {Services} from '@earshot/app/src/device/services';
import {type Messenger, startMessenger} from '@earshot/app/src/messenger/startMessenger';
import {createStore} from '@earshot/app/src/redux/store';
import type {SessionCore} from '@earshot/app/src/session/sessionCore';
import {Socket} from '@earshot/app/src/socket/socket';
import {openDatabase} from '@earshot/app/src/storage/database';
import {createMemorySqlite} from '@earshot/preview/src/memorySqlite';

export interface MessengerPhone extends SessionCore {
  messenger: Messenger;
}

const NO_SETTINGS = {
  getItem: async () => null,
  setItem: async () => {},
  removeItem: async () => {},
};
const NO_FILES = {
  upload: () => Promise.reject(new Error('This phone sends no files')),
  forget: async () => {},
};

/** The app's own messenger on Node, with SQLite in memory. The caller opens its socket. */
export async function startHeadlessMessenger(
  serverUrl: string,
  person: {id: string; token: string},
  lifecycle: Pick<SessionCore, 'inBackground' | 'onClose'>,
): Promise<MessengerPhone> {
  const services = {
    serverUrl,
    clock,
    random: {uuid: () => randomUUID()},
    openWebSocket: address => new NodeWebSocket(address) as unknown,
  } as Services;
  const core: SessionCore = {
    ...lifecycle,
    employeeId: person.id,
    services,
    store: createStore(NO_SETTINGS).store,
    http: createHttp(serverUrl, person.token).create({proxy: false}),
    socket: new Socket(services, person.token),
    db: await openDatabase(createMemorySqlite(initSqlJs), ''),
  };
  const messenger = await startMessenger(core, NO_FILES);
  core.onClose(() => core.socket.close());
  return {...core, messenger};
}
