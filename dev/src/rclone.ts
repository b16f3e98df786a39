import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pWaitFor from 'p-wait-for';

import {MINUTE_MS} from '@earshot/protocol';

interface Rclone {
  port: number;
  url: string;
  folder: string;
  stop(): Promise<void>;
}

/** Serves a new folder on loopback. It needs rclone 1.65 or later on PATH. */
export async function startRclone(
  protocol: 's3' | 'webdav',
  flags: string[],
  subfolders: string[] = [],
): Promise<Rclone> {
  const port = await getPort({host: '127.0.0.1'});
  const url = `http://127.0.0.1:${port}`;
  const folder = await mkdtemp(path.join(tmpdir(), `earshot-${protocol}-`));
  await Promise.all(subfolders.map(name => mkdir(path.join(folder, name))));

  const command = ['serve', protocol, folder, '--config=', `--addr=127.0.0.1:${port}`, ...flags];
  const rclone = spawn('rclone', command, {stdio: 'ignore'});
  await once(rclone, 'spawn');
  const closed = once(rclone, 'close');
  await pWaitFor(() => fetch(url).then(Boolean, () => false), {timeout: MINUTE_MS});

  return {
    port,
    url,
    folder,
    async stop() {
      rclone.kill('SIGKILL');
      await closed;
      await rm(folder, {recursive: true, force: true});
    },
  };
}
