import getPort from 'get-port';
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';
import {vi} from 'vitest';

import {MINUTE_MS} from '@earshot/protocol';

/** A Redis of the tests' own on loopback, which saves nothing. */
export async function startRedisServer() {
  const port = await getPort({host: '127.0.0.1'});
  const flags = ['--bind', '127.0.0.1', '--port', `${port}`, '--save', ''];
  const redis = spawn('redis-server', flags, {stdio: 'ignore'});
  await once(redis, 'spawn');

  async function ask(...command: string[]): Promise<string[]> {
    const {stdout} = await promisify(execFile)('redis-cli', ['-p', `${port}`, ...command]);
    return stdout.trim().split('\n');
  }

  await vi.waitFor(() => ask('PING'), MINUTE_MS);
  return {port, ask, stop: () => redis.kill('SIGKILL')};
}
