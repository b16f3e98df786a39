import pWaitFor from 'p-wait-for';

import {spawnExpo} from './expoCli';
import {type Reach, THIS_MACHINE} from './reach';

const POLL_MS = 200;

interface MetroOptions {
  workspace: 'app' | 'dev/preview';
  port: number;
  reach: Reach;
  serverUrl: string;
}

function isServing(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(Boolean, () => false);
}

/** Answers with Metro's address once that can be opened. It and this process end together. */
export async function startMetro({
  workspace,
  port,
  reach,
  serverUrl,
}: MetroOptions): Promise<string> {
  const metro = spawnExpo({
    workspace,
    args: ['start', '--port', String(port), '--host', reach === THIS_MACHINE ? 'localhost' : 'lan'],
    env: {EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: reach.hostname},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.on('exit', code => process.exit(code));
  process.on('exit', () => metro.kill());
  await pWaitFor(() => isServing(port), {interval: POLL_MS});
  return `http://${reach === THIS_MACHINE ? 'localhost' : reach.hostname}:${port}`;
}
