import {CALL_RECONNECT_MS, SECOND_MS} from '@earshot/protocol';

import type {Services} from '../services';
import {lockCall} from './lockCall';
import {finishCall} from './transitions';

export const SWEEP_INTERVAL_MS = SECOND_MS;
/** So that clearing up after a crashed node cannot hold back this node's own renewals. */
const MAX_ENDED_PER_SWEEP = 200;

// A seat that is locked is being changed, and waiting for it could deadlock with that change.
const RENEW_SEATS = `
UPDATE call_seats SET expires_at = $expiresAt
WHERE employee_id IN (
  SELECT employee_id FROM call_seats WHERE session_id = ANY($sessionIds) FOR UPDATE SKIP LOCKED
)`;

/**
 * Each node keeps the seats of its own phones, and ends any call with a seat that nobody has kept:
 * an unanswered ring, a phone that did not come back, or one whose node has crashed.
 */
export async function sweepCalls(services: Services): Promise<void> {
  const {db, hub, clock} = services;
  const now = clock.now();
  const seats = await db.CallSeat.findAll({raw: true});
  const phonesHere = seats.flatMap(seat =>
    hub
      .connectionsOf(seat.companyId, seat.employeeId)
      .filter(({caller, isOpen}) => isOpen && caller.sessionId === seat.sessionId),
  );
  phonesHere.forEach(connection => connection.probe());

  const sessionsHere = new Set<string | null>(phonesHere.map(({caller}) => caller.sessionId));
  if (sessionsHere.size > 0) {
    const expiresAt = new Date(now + SWEEP_INTERVAL_MS + CALL_RECONNECT_MS);
    await db.sequelize.query(RENEW_SEATS, {bind: {expiresAt, sessionIds: [...sessionsHere]}});
  }

  const lapsed = seats.filter(
    seat => seat.expiresAt.getTime() <= now && !sessionsHere.has(seat.sessionId),
  );
  const callIds = [...new Set(lapsed.map(seat => seat.callId))];
  for (const callId of callIds.slice(0, MAX_ENDED_PER_SWEEP)) {
    await endIfLapsed(services, callId, now);
  }
}

async function endIfLapsed(services: Services, callId: string, now: number): Promise<void> {
  await services.db.transaction(async transaction => {
    const call = await lockCall(services, callId, transaction);
    const lapsed = call.seats.filter(seat => seat.expiresAt.getTime() <= now);
    if (lapsed.length > 0) {
      const rangOut = lapsed.some(seat => !seat.sessionId);
      await finishCall(services, call, rangOut ? null : 'connection_lost');
    }
  });
}
