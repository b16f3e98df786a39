import type {RequestListener} from 'node:http';
import {z} from 'zod';

import {openDatabase} from './db/openDatabase';
import {describeIssue} from './describeIssue';
import {Keyring} from './encryption/keyring';
import {checkMasterKey} from './encryption/masterKey';
import {createFeatures} from './features';
import {createApp} from './http/createApp';
import {createMetrics} from './metrics';
import type {Gateways, Services} from './services';
import type {Settings} from './settings/settings';
import {Hub} from './socket/hub';
import {recheckSessions} from './socket/recheckSessions';
import {type UpgradeListener, createSocketServer} from './socket/socketServer';
import {Sweeper} from './sweeper';
import {Tasks} from './tasks';

/** One node. Its entry point owns the listening port, and passes requests and upgrades in. */
export interface EarshotServer {
  services: Services;
  onRequest: RequestListener;
  onUpgrade: UpgradeListener;
  /** Settles every deadline that has passed, without waiting for its timer. */
  sweep(): Promise<void>;
  /** Closes every socket and takes no more, so that phones reconnect to another node. */
  sendPhonesAway(): Promise<void>;
  /** Sends phones away, finishes the work in hand and lets go of the database. */
  close(): Promise<void>;
}

export async function createServer(settings: Settings, gateways: Gateways): Promise<EarshotServer> {
  z.config({customError: describeIssue});
  const hub = new Hub(gateways.bus);
  const db = await openDatabase(settings.databaseUrl, () => hub.askOwnCompaniesToSync());
  await checkMasterKey(db, settings.masterKey);
  const tasks = new Tasks(gateways.log);
  const keys = new Keyring(db, settings.masterKey);
  const services: Services = {
    ...gateways,
    db,
    hub,
    keys,
    metrics: createMetrics(),
    settings,
    tasks,
  };

  const features = createFeatures(services);
  const sockets = createSocketServer(services, features);
  const sweeps = features.flatMap(feature => feature.sweeps ?? []);
  const sweeper = new Sweeper([...sweeps, recheckSessions(services)], tasks);

  return {
    services,
    onRequest: createApp(services, features),
    onUpgrade: sockets.onUpgrade,
    sweep: () => sweeper.runAll(),
    sendPhonesAway: sockets.close,
    async close() {
      sweeper.stop();
      await sockets.close();
      await tasks.finished();
      await db.sequelize.close();
    },
  };
}
