import {once} from 'node:events';
import type {IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import {WebSocketServer} from 'ws';

import {CLOSE_CODES, MAX_SOCKET_FRAME_BYTES, SECOND_MS} from '@earshot/protocol';

import type {Feature} from '../feature';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {Link} from './link';

/** How long a phone has to answer a close before its socket is cut. */
const CLOSE_TIMEOUT_MS = SECOND_MS;

const SOCKET_OPTIONS = {
  noServer: true,
  path: '/socket',
  maxPayload: MAX_SOCKET_FRAME_BYTES,
  closeTimeout: CLOSE_TIMEOUT_MS,
};

export type UpgradeListener = (request: IncomingMessage, stream: Duplex, head: Buffer) => void;

export interface SocketServer {
  onUpgrade: UpgradeListener;
  close(): Promise<void>;
}

const sessionFeature: Feature = {
  events: {
    'session.hello': () => {
      throw new Refusal(400, 'already_signed_in', 'This socket has said hello already');
    },
    'session.ping': connection => connection.send({type: 'session.pulse', data: {}}),
  },
};

export function createSocketServer(services: Services, features: Feature[]): SocketServer {
  const allFeatures = [...features, sessionFeature];
  const server = new WebSocketServer(SOCKET_OPTIONS);

  function closeAll(code: number, reason: string): void {
    server.clients.forEach(socket => socket.close(code, reason));
  }

  // Reconnecting checks each session again and syncs, which mends whatever the bus lost.
  services.bus.onGap(() => closeAll(CLOSE_CODES.tryAgain, 'resync'));

  return {
    onUpgrade(request, stream, head) {
      server.handleUpgrade(request, stream, head, socket =>
        new Link(services, allFeatures, socket).serve(),
      );
    },
    async close() {
      server.close();
      closeAll(CLOSE_CODES.restarting, 'restarting');
      await once(server, 'close');
    },
  };
}
