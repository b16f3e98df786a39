import {CALL_RECONNECT_MS} from '@earshot/protocol';

import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import type {LockedCall} from './lockCall';
import type {CallSeatRow} from './models';

/** The seat that this phone took by placing or answering the call. */
export function seatOfPhone(call: LockedCall, {caller}: Connection): CallSeatRow | undefined {
  return call.seats.find(seat => seat.sessionId === caller.sessionId);
}

/** The callee's seat, while one of their phones may still answer. */
export function ringingSeatOf(call: LockedCall, {caller}: Connection): CallSeatRow | undefined {
  return call.seats.find(seat => seat.employeeId === caller.employeeId && !seat.sessionId);
}

export function reconnectDeadline({clock}: Services): Date {
  return new Date(clock.now() + CALL_RECONNECT_MS);
}

export function takenBy(
  services: Services,
  connection: Connection,
): Pick<CallSeatRow, 'sessionId' | 'connectionId' | 'expiresAt'> {
  return {
    sessionId: connection.caller.sessionId,
    connectionId: connection.id,
    expiresAt: reconnectDeadline(services),
  };
}
