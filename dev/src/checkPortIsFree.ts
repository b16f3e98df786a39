import {once} from 'node:events';
import net from 'node:net';

import {listen} from '@earshot/server/src/listen';

import {THIS_MACHINE} from './reach';

/** Says that a port is taken before anything slow has started. */
export async function checkPortIsFree(port: number, setting: string): Promise<void> {
  const probe = net.createServer();
  await listen(probe, THIS_MACHINE.listenOn, port, setting);
  await once(probe.close(), 'close');
}
