import http from 'node:http';
import https from 'node:https';
import path from 'node:path';

import {createServer} from './createServer';
import {drainOnSignal} from './drain';
import {productionGateways} from './gateways/productionGateways';
import {metricsSite} from './http/metricsSite';
import {SERVER_TIMEOUTS} from './http/timeouts';
import {listen} from './listen';
import {type Environment, readEnvironment} from './settings/environment';
import {productionSettings} from './settings/productionSettings';
import {SetupProblem, exitWith} from './setupProblem';

const DASHBOARD_DIR = path.join(import.meta.dirname, '../../dashboard/dist');

function createHttpServer({TLS_CERT_FILE: cert, TLS_KEY_FILE: key}: Environment): http.Server {
  if (!cert) {
    return http.createServer(SERVER_TIMEOUTS);
  }
  try {
    return https.createServer({...SERVER_TIMEOUTS, cert, key});
  } catch {
    throw new SetupProblem('TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key.');
  }
}

async function main(): Promise<void> {
  const env = readEnvironment(process.env);
  const httpServer = createHttpServer(env);
  const server = await createServer(
    productionSettings(env, DASHBOARD_DIR),
    await productionGateways(env),
  );
  const {log, metrics} = server.services;
  if (env.METRICS_PORT) {
    const metricsServer = http.createServer(metricsSite(metrics.registry));
    await listen(metricsServer, env.METRICS_HOST, env.METRICS_PORT, 'METRICS_PORT');
  }
  httpServer.on('request', server.onRequest).on('upgrade', server.onUpgrade);
  // Plain HTTP is for a proxy, so it stays on this machine unless the operator says otherwise.
  const host = env.HOST ?? (env.TLS_CERT_FILE ? '0.0.0.0' : '127.0.0.1');
  await listen(httpServer, host, env.PORT);
  drainOnSignal(httpServer, server);
  log.info({host, port: env.PORT}, 'Earshot is listening');
}

await main().catch(exitWith);
