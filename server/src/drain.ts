import {once} from 'node:events';
import type {Server} from 'node:http';
import {setTimeout} from 'node:timers/promises';

import {SECOND_MS} from '@earshot/protocol';

import type {EarshotServer} from './createServer';
import {exitWith} from './setupProblem';

/** How long requests under way, such as uploads, have to finish. */
const GRACE_MS = 20 * SECOND_MS;
/** When the process ends whatever it is waiting for, such as a database that has gone silent. */
const DEADLINE_MS = 25 * SECOND_MS;
const IDLE_CHECK_MS = 100;

async function drain(httpServer: Server, server: EarshotServer): Promise<void> {
  server.services.log.info('Earshot is stopping');
  const requestsDone = once(httpServer.close(), 'close');
  // Node keeps a connection alive after the request that it was busy with at the close.
  setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_MS);
  await server.sendPhonesAway();
  await Promise.race([requestsDone, setTimeout(GRACE_MS)]);
  await server.close();
}

/** On SIGTERM or Ctrl-C: takes nothing new, moves phones to another node, finishes up and exits. */
export function drainOnSignal(httpServer: Server, server: EarshotServer): void {
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve))
    .then(() => Promise.race([drain(httpServer, server), setTimeout(DEADLINE_MS)]))
    .then(() => process.exit(0), exitWith);
}
