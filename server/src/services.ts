import type {Logger} from 'pino';

import type {Db} from './db/openDatabase';
import type {Keyring} from './encryption/keyring';
import type {Bus} from './gateways/bus';
import type {Clock} from './gateways/clock';
import type {FileStore} from './gateways/fileStore';
import type {PushRelay} from './gateways/pushRelay';
import type {SmsSender} from './gateways/sms';
import type {Metrics} from './metrics';
import type {Settings} from './settings/settings';
import type {Hub} from './socket/hub';
import type {Tasks} from './tasks';

/** The server's ties to the world outside. Each entry point hands in its own. */
export interface Gateways {
  bus: Bus;
  clock: Clock;
  files: FileStore;
  log: Logger;
  makeCode: () => string;
  /** Null where the operator runs no relay. */
  pushRelay: PushRelay | null;
  sms: SmsSender;
}

export interface Services extends Gateways {
  db: Db;
  hub: Hub;
  keys: Keyring;
  metrics: Metrics;
  settings: Settings;
  tasks: Tasks;
}
