import {once} from 'node:events';
import type {Server} from 'node:http';
import {setTimeout} from 'node:timers/promises';

import {SECOND_MS} from '@earshot/protocol';

import type {EarshotServer} from './createServer';
import {exitWith} from './setupProblem';

/** How long requests under way, such as uploads, have to finish. */
const GRACE_MS = 20 * SECOND_MS;

async function drain(httpServer: Server, server: EarshotServer): Promise<void> {
  const requestsDone = once(httpServer.close(), 'close');
  await server.sendPhonesAway();
  await Promise.race([requestsDone, setTimeout(GRACE_MS)]);
  await server.close();
}

/** On SIGTERM or Ctrl-C: takes nothing new, moves phones to another node, finishes up and exits. */
export function drainOnSignal(httpServer: Server, server: EarshotServer): void {
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve))
    .then(() => drain(httpServer, server))
    .then(() => process.exit(0), exitWith);
}
