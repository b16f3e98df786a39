import cors from 'cors';
import express, {type RequestHandler} from 'express';
import http from 'node:http';
import pretty from 'pino-pretty';

import {createServer} from '@earshot/server/src/createServer';
import {systemClock} from '@earshot/server/src/gateways/clock';
import {createDiskFileStore} from '@earshot/server/src/gateways/diskFileStore';
import {createLocalBus} from '@earshot/server/src/gateways/localBus';
import {listen} from '@earshot/server/src/listen';
import {createLog} from '@earshot/server/src/log';
import type {Gateways} from '@earshot/server/src/services';

import {DEMO_SIGN_IN_CODE} from './demo/logins';
import {seedDemo} from './demo/seedDemo';
import {devSettings} from './devSettings';
import {devDatabaseUrl} from './postgres/databases';
import {projectPath} from './projectPath';
import type {Reach} from './reach';

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

function devGateways(): Gateways {
  const log = createLog('info', pretty({ignore: 'pid,hostname'}));
  return {
    bus: createLocalBus(),
    clock: systemClock,
    files: createDiskFileStore(projectPath('.dev-data/media')),
    log,
    makeCode: () => DEMO_SIGN_IN_CODE,
    pushRelay: null,
    sms: {send: async (phoneE164, text) => log.info(`SMS to ${phoneE164}: ${text}`)},
  };
}

/** The real server with stand-ins handed in. Each of `inFront` sees a request before it does. */
export async function startDevServer(reach: Reach, inFront: RequestHandler[]): Promise<DevServer> {
  const databaseUrl = await devDatabaseUrl();
  // The preview is a page on another port. It sends a bearer token, so no cookie is allowed across.
  const front = express().use(cors());
  const httpServer = http.createServer(front);
  const port = await listen(httpServer, reach.listenOn, Number(process.env.PORT ?? 4000));
  const url = `http://${reach.hostname}:${port}`;

  const dashboardDir = projectPath('dashboard/dist');
  const settings = devSettings({databaseUrl, publicUrl: url, dashboardDir});
  const server = await createServer(settings, devGateways());
  await seedDemo(server.services);
  front.use(...inFront, server.onRequest);
  httpServer.on('upgrade', server.onUpgrade);
  return {url, close: server.close};
}
