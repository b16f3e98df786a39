import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

import {listen} from '@earshot/server/src/listen';

import type {ServerProcess} from './serverProcess';

/** Gives each new connection to the next node in turn, whoever it is from. */
export async function startBalancer(nodes: ServerProcess[]) {
  let turn = 0;
  const server = createServer({noDelay: true}, phone => {
    const running = nodes.filter(node => node.isRunning());
    const {port} = running[turn++ % running.length];
    // A failure destroys both sockets, which is how the phone hears of it.
    pipeline(phone, connect({host: '127.0.0.1', port, noDelay: true}), phone, () => {});
  });
  return {
    url: `http://127.0.0.1:${await listen(server, '127.0.0.1', 0)}`,
    close: () => server.close(),
  };
}
