import cors from 'cors';
import express, {type RequestHandler} from 'express';
import http from 'node:http';
import pretty from 'pino-pretty';

import {createServer} from '@earshot/server/src/createServer';
import {drainOnSignal} from '@earshot/server/src/drain';
import {systemClock} from '@earshot/server/src/gateways/clock';
import {createDiskFileStore} from '@earshot/server/src/gateways/diskFileStore';
import {createLocalBus} from '@earshot/server/src/gateways/localBus';
import {RedisBus} from '@earshot/server/src/gateways/redisBus';
import {SERVER_TIMEOUTS} from '@earshot/server/src/http/timeouts';
import {listen} from '@earshot/server/src/listen';
import {createLog} from '@earshot/server/src/log';
import type {Gateways} from '@earshot/server/src/services';

import {checkPortIsFree} from './checkPortIsFree';
import {demoFiles} from './demo/documentFiles';
import {pointSourcesAtStandIns} from './demo/documentSources';
import {DEMO_SIGN_IN_CODE} from './demo/logins';
import {seedDemo} from './demo/seedDemo';
import {devSettings} from './devSettings';
import {documentServers} from './documentServers/documentServers';
import {devDatabaseUrl} from './postgres/databases';
import {projectPath} from './projectPath';
import type {Reach} from './reach';

/** The preview is a page on another port of this machine. */
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function devGateways(): Promise<Gateways> {
  const log = createLog('info', pretty({ignore: 'pid,hostname'}));
  const {REDIS_URL} = process.env;
  return {
    bus: REDIS_URL ? await new RedisBus(REDIS_URL, log).connect() : createLocalBus(),
    clock: systemClock,
    files: createDiskFileStore(projectPath('.dev-data/media')),
    log,
    makeCode: () => DEMO_SIGN_IN_CODE,
    pushRelay: null,
    sms: {send: async (phoneE164, text) => log.info(`SMS to ${phoneE164}: ${text}`)},
  };
}

/** Starts the real server with stand-ins handed in, and returns its address. */
export async function startDevServer(
  reach: Reach,
  serveDashboard?: (httpServer: http.Server) => Promise<RequestHandler>,
): Promise<string> {
  const port = Number(process.env.PORT ?? 4000);
  const publicUrl = `http://${reach.hostname}:${port}`;
  await checkPortIsFree(port, 'PORT');
  const databaseUrl = await devDatabaseUrl();
  const settings = devSettings({
    databaseUrl,
    publicUrl,
    dashboardDir: projectPath('dashboard/dist'),
  });
  const server = await createServer(settings, await devGateways());
  await seedDemo(server.services);
  await pointSourcesAtStandIns(server.services, publicUrl);

  const front = express().use(cors({origin: PREVIEW_ORIGIN}));
  const httpServer = http.createServer(SERVER_TIMEOUTS, front);
  if (serveDashboard) {
    front.use(await serveDashboard(httpServer));
  }
  front.use(documentServers(demoFiles()), server.onRequest);
  // Vite has a socket of its own on this port.
  httpServer.on('upgrade', (request, stream, head) => {
    if (!request.url?.startsWith('/dashboard/') || !serveDashboard) {
      server.onUpgrade(request, stream, head);
    }
  });
  await listen(httpServer, reach.listenOn, port);
  drainOnSignal(httpServer, server);
  return publicUrl;
}
