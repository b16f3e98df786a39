import express, {type RequestHandler} from 'express';
import {mkdtemp, rm} from 'node:fs/promises';
import http from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {WebSocketServer} from 'ws';

import {type MyAccount, signInCodeRequest, signInRequest} from '@earshot/protocol';
import {answerErrors} from '@earshot/server/src/http/answerErrors';
import {readJson} from '@earshot/server/src/http/readJson';
import {listen} from '@earshot/server/src/listen';
import {createLog} from '@earshot/server/src/log';

import {FakeAccounts, type FakeGateways} from './accounts';
import {EchoSocket} from './echoSocket';
import {fakeFileRoutes} from './files';

interface FakeBackend {
  url: string;
  /** Does what an administrator would do on the dashboard. */
  accounts: FakeAccounts;
  stop(): Promise<void>;
}

/** Sign-in, texts and files with no database, for testing a client. */
export async function startFakeBackend(gateways: FakeGateways): Promise<FakeBackend> {
  const accounts = new FakeAccounts(gateways);
  const echo = new EchoSocket(accounts, gateways.clock);
  const folder = await mkdtemp(path.join(tmpdir(), 'earshot-fake-'));

  const requireSession: RequestHandler = (req, res, next) => {
    res.locals.employee = accounts.authenticate(req.get('Authorization')?.split(' ')[1] ?? '');
    next();
  };
  const app = express()
    .post('/auth/code', readJson, async (req, res) => {
      res.json(await accounts.sendCode(signInCodeRequest.parse(req.body)));
    })
    .post('/auth/verify', readJson, (req, res) => {
      res.json(accounts.signIn(signInRequest.parse(req.body)));
    })
    .get('/me', requireSession, (_req, res) => {
      res.json({
        employee: res.locals.employee,
        company: accounts.company,
        pendingPhoneE164: null,
        deletionRequestedAt: null,
      } satisfies MyAccount);
    })
    .use(fakeFileRoutes(folder, gateways.clock, requireSession))
    .use(answerErrors(createLog('error')));

  const server = http.createServer({keepAliveTimeout: 0}, app);
  const sockets = new WebSocketServer({server, path: '/socket'});
  sockets.on('connection', socket => echo.serve(socket));
  return {
    url: `http://127.0.0.1:${await listen(server, '127.0.0.1', 0)}`,
    accounts,
    async stop() {
      sockets.clients.forEach(socket => socket.terminate());
      server.close().closeAllConnections();
      await rm(folder, {recursive: true});
    },
  };
}
