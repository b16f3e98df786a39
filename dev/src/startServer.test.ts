import getPort from 'get-port';
import {execFile} from 'node:child_process';
import net from 'node:net';
import {expect, it, onTestFinished} from 'vitest';

import {listen} from '@earshot/server/src/listen';

import {projectPath} from './projectPath';

const freePort = () => getPort({host: '127.0.0.1'});

async function runDevServer(ports: {server?: number; postgres?: number}) {
  const env = {
    DATABASE_URL: `postgres://rosa:hunter2@127.0.0.1:${ports.postgres ?? (await freePort())}/earshot`,
    PORT: String(ports.server ?? (await freePort())),
  };
  const args = ['--import', 'tsx', 'dev/src/startServer.ts'];
  return new Promise(resolve =>
    execFile(process.execPath, args, {cwd: projectPath(), env}, (error, stdout, stderr) =>
      resolve({exitCode: error?.code, lines: (stdout + stderr).trimEnd().split('\n')}),
    ),
  );
}

function occupyPort(onConnection?: (socket: net.Socket) => void): Promise<number> {
  const server = net.createServer(onConnection);
  onTestFinished(() => void server.close());
  return listen(server, '127.0.0.1', 0);
}

/** Answers with PostgreSQL's ErrorResponse. The real one may be set up to trust everybody. */
function postgresThatRefuses(code: string): Promise<number> {
  const refusal = Buffer.from(`E----SFATAL\0C${code}\0Mrefused\0\0`);
  refusal.writeUInt32BE(refusal.length - 1, 1);
  return occupyPort(socket => socket.once('data', () => socket.end(refusal)).on('error', () => {}));
}

const oneLine = (words: string) => ({exitCode: 1, lines: [expect.stringContaining(words)]});

it('says in one line that PostgreSQL is not running', async () => {
  expect(await runDevServer({})).toEqual(oneLine('PostgreSQL could not be reached'));
});

it.each([
  ['user', '28000', 'PostgreSQL does not let this user in'],
  ['password', '28P01', 'PostgreSQL refused the password'],
])('says in one line that the %s was refused', async (_, code, words) => {
  const postgres = await postgresThatRefuses(code);

  expect(await runDevServer({postgres})).toEqual(oneLine(words));
});

it('says in one line that its port is taken', async () => {
  const server = await occupyPort();

  expect(await runDevServer({server})).toEqual(oneLine(`Port ${server} is taken`));
});
