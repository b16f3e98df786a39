import {spawnExpo} from './expoCli';
import {type Reach, THIS_MACHINE} from './reach';

interface MetroOptions {
  workspace: 'app' | 'dev/preview';
  port: number;
  reach: Reach;
  serverUrl: string;
}

/** Starts Metro and answers with its address. It and this process end together. */
export function startMetro({workspace, port, reach, serverUrl}: MetroOptions): string {
  const metro = spawnExpo({
    workspace,
    args: ['start', '--port', String(port), '--host', reach === THIS_MACHINE ? 'localhost' : 'lan'],
    env: {EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: reach.hostname},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.on('exit', code => process.exit(code));
  process.on('exit', () => metro.kill());
  return `http://${reach === THIS_MACHINE ? 'localhost' : reach.hostname}:${port}`;
}
