import express from 'express';
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import http from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished} from 'vitest';

import {createScratchDatabase} from '@earshot/dev/src/postgres/databases';
import {listen} from '@earshot/server/src/listen';
import {RecordingSms} from '@earshot/server/testing/recordingSms';

import {type ServerProcess, type Variables, startServerProcess} from './serverProcess';

export const newMasterKey = () => randomBytes(32).toString('base64');

/** Takes SMS as Kannel's `sendsms` does. */
function smsGateway(sms: RecordingSms): http.Server {
  return http.createServer(
    express().get('/cgi-bin/sendsms', async (req, res) => {
      await sms.send(String(req.query.to), String(req.query.text));
      res.sendStatus(202);
    }),
  );
}

export type Installation = Awaited<ReturnType<typeof startInstallation>>;

/** What an operator has ready before the first start: an empty database, a folder and settings. */
export async function startInstallation(more: Variables = {}) {
  const database = await createScratchDatabase();
  const folder = await mkdtemp(path.join(tmpdir(), 'earshot-installation-'));
  const sms = new RecordingSms();
  const gateway = smsGateway(sms);
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://earshot.invalid',
    MASTER_KEY: newMasterKey(),
    KANNEL_URL: `http://127.0.0.1:${await listen(gateway, '127.0.0.1', 0)}/cgi-bin/sendsms`,
    SMS_COUNTRIES: 'GB',
    TRUSTED_PROXIES: '127.0.0.1',
    MEDIA_DIR: path.join(folder, 'media'),
    ...more,
  };
  const nodes: ServerProcess[] = [];

  return {
    env,
    folder,
    sms,
    async startNode(changes: Variables = {}) {
      const node = await startServerProcess({...env, ...changes});
      nodes.push(node);
      return node;
    },
    async remove() {
      await Promise.all(nodes.map(node => node.stop('SIGKILL')));
      gateway.close();
      await database.drop();
      await rm(folder, {recursive: true});
    },
  };
}

export async function installationForThisTest(more?: Variables): Promise<Installation> {
  const installation = await startInstallation(more);
  onTestFinished(installation.remove);
  return installation;
}
