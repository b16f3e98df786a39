import type {WebSocket} from 'ws';

import {CLOSE_CODES, clientEvents} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {authenticate} from '../auth/sessions';
import {Refusal, refusalFor} from '../refusal';
import type {Services} from '../services';
import {Connection} from './connection';
import {readEvent} from './readEvent';

function tokenIn(firstFrame: Buffer): string {
  const event = readEvent(firstFrame);
  if (event.type !== 'session.hello') {
    throw new Refusal(400, 'hello_first', 'The first event is session.hello');
  }
  return clientEvents['session.hello'].parse(event.data).token;
}

function closeCodeFor({status}: Refusal): number {
  if (status === 401) {
    return CLOSE_CODES.signedOut;
  }
  return status >= 500 ? CLOSE_CODES.tryAgain : CLOSE_CODES.misbehaved;
}

/** Each socket has a rate of its own, so a session may not multiply it by opening more. */
function closeOldestSockets({hub, settings}: Services, caller: Caller): void {
  hub
    .connectionsOf(caller.companyId, caller.employeeId)
    .filter(connection => connection.caller.sessionId === caller.sessionId)
    .slice(0, -settings.rates.socketsPerSession)
    .forEach(connection => connection.close(CLOSE_CODES.misbehaved, 'replaced'));
}

async function signIn(services: Services, socket: WebSocket, token: string): Promise<Connection> {
  const connection = new Connection(socket, await authenticate(services, token));
  if (connection.isOpen) {
    socket.once('close', () => services.hub.remove(connection));
    await services.hub.add(connection);
    closeOldestSockets(services, connection.caller);
    // A session that ended a moment ago was announced before the hub knew of this connection.
    await authenticate(services, token);
  }
  return connection;
}

/** Checks a socket's first frame. Returns null if the socket was turned away, or has gone. */
export async function admit(
  services: Services,
  socket: WebSocket,
  firstFrame: Buffer,
): Promise<Connection | null> {
  try {
    const connection = await signIn(services, socket, tokenIn(firstFrame));
    return connection.isOpen ? connection : null;
  } catch (error) {
    const refusal = refusalFor(error);
    if (refusal.status >= 500) {
      services.log.error({err: error}, 'A hello failed');
    }
    socket.close(closeCodeFor(refusal), refusal.code);
    return null;
  }
}
