import cors from 'cors';
import express from 'express';
import http from 'node:http';

import {type EarshotServer, createServer} from '../src/createServer';
import {listen} from '../src/listen';
import type {Gateways, Services} from '../src/services';
import type {Settings} from '../src/settings/settings';

export interface TestNode {
  url: string;
  readonly services: Services;
  sweep(): Promise<void>;
  /** Forgets everything in memory, and serves the same database at the same address. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

export async function startTestNode(
  settingsAt: (url: string) => Settings,
  gateways: Gateways,
): Promise<TestNode> {
  const httpServer = http.createServer({keepAliveTimeout: 0});
  const url = `http://127.0.0.1:${await listen(httpServer, '127.0.0.1', 0)}`;
  let server: EarshotServer = await createServer(settingsAt(url), gateways);
  // The browser preview is a page on another port.
  httpServer.on(
    'request',
    express().use(cors(), (req, res) => server.onRequest(req, res)),
  );
  httpServer.on('upgrade', (request, stream, head) => server.onUpgrade(request, stream, head));

  return {
    url,
    get services() {
      return server.services;
    },
    async sweep() {
      if (httpServer.listening) {
        await server.sweep();
      }
    },
    async restart() {
      await server.close();
      server = await createServer(settingsAt(url), gateways);
    },
    async stop() {
      if (httpServer.listening) {
        httpServer.close().closeAllConnections();
        await server.close();
      }
    },
  };
}
