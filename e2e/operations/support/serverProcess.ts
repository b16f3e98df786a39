import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {vi} from 'vitest';

import {projectPath} from '@earshot/dev/src/projectPath';
import {MINUTE_MS} from '@earshot/protocol';

export type Variables = Record<string, string>;

/** A built entry point, as a process that sees these variables and no others. */
export function runBuilt(entry: 'main' | 'rotateKey', env: Variables) {
  const child = spawn(process.execPath, [projectPath(`server/dist/${entry}.js`)], {env});
  let output = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', text => (output += text)));
  const ended = once(child, 'close').then(([exitCode]) => ({exitCode, output}));
  return {
    ended,
    output: () => output,
    isRunning: () => child.exitCode === null && !child.killed,
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Rejects with what the server printed, if it refuses to start. */
export async function startServerProcess(env: Variables) {
  const port = await getPort({host: '127.0.0.1'});
  const metricsPort = await getPort({host: '127.0.0.1'});
  const server = runBuilt('main', {PORT: `${port}`, METRICS_PORT: `${metricsPort}`, ...env});
  const isListening = () => server.output().includes('Earshot is listening');
  await vi.waitUntil(() => isListening() || !server.isRunning(), MINUTE_MS);
  if (!isListening()) {
    const {exitCode, output} = await server.ended;
    throw new Error(`Exit code ${exitCode}: ${output}`);
  }

  const url = `${env.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${port}`;
  return {
    ...server,
    port,
    url,
    /** A signed URL names the public address. This sends it to this node, as a proxy would. */
    reach: (signedUrl: string) => signedUrl.replace(new URL(signedUrl).origin, url),
    async metric(name: string) {
      const text = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
      return Number(text.match(new RegExp(`^${name} (.+)$`, 'm'))?.[1]);
    },
  };
}
