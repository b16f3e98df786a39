import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pWaitFor from 'p-wait-for';

import {MINUTE_MS} from '@earshot/protocol';
import type {S3Settings} from '@earshot/server/src/gateways/s3FileStore';

export interface S3Server {
  port: number;
  settings: S3Settings;
  stop(): Promise<void>;
}

/** A real S3 server on loopback, with one empty bucket. It needs rclone 1.65 or later on PATH. */
export async function startS3Server(): Promise<S3Server> {
  const port = await getPort({host: '127.0.0.1'});
  const settings: S3Settings = {
    endpoint: `http://127.0.0.1:${port}`,
    region: 'us-east-1',
    bucket: 'earshot',
    accessKeyId: 'earshot',
    secretAccessKey: randomUUID(),
  };
  const folder = await mkdtemp(path.join(tmpdir(), 'earshot-s3-'));
  await mkdir(path.join(folder, settings.bucket));

  const keys = `${settings.accessKeyId},${settings.secretAccessKey}`;
  const flags = ['--config=', `--addr=127.0.0.1:${port}`, `--auth-key=${keys}`];
  const rclone = spawn('rclone', ['serve', 's3', folder, ...flags], {stdio: 'ignore'});
  await once(rclone, 'spawn');
  const closed = once(rclone, 'close');
  await pWaitFor(() => fetch(settings.endpoint).then(Boolean, () => false), {timeout: MINUTE_MS});

  return {
    port,
    settings,
    async stop() {
      rclone.kill('SIGKILL');
      await closed;
      await rm(folder, {recursive: true, force: true});
    },
  };
}
