import {CLOSE_CODES, SECOND_MS} from '@earshot/protocol';

import {queryRows} from '../db/queryRows';
import type {Sweep} from '../feature';
import type {Services} from '../services';

export const RECHECK_INTERVAL_MS = 30 * SECOND_MS;

async function closeEndedSessions({db, hub}: Services): Promise<void> {
  const connections = hub.allConnections();
  const ended = await queryRows<{id: string}>(
    db,
    `SELECT connected.id FROM unnest($sessionIds::uuid[]) AS connected (id)
     WHERE NOT EXISTS (
       SELECT FROM sessions s JOIN employees e ON e.id = s.employee_id
       WHERE s.id = connected.id AND s.revoked_at IS NULL AND e.status <> 'deactivated')`,
    {sessionIds: connections.map(({caller}) => caller.sessionId)},
  );
  const endedIds = new Set(ended.map(({id}) => id));
  // The phone's next hello is refused with the reason.
  connections
    .filter(({caller}) => endedIds.has(caller.sessionId))
    .forEach(connection => connection.close(CLOSE_CODES.tryAgain, 'recheck'));
}

/** The end of a session is announced at once, but the bus may lose that, or be down for long. */
export function recheckSessions(services: Services): Sweep {
  return {name: 'sessions', everyMs: RECHECK_INTERVAL_MS, run: () => closeEndedSessions(services)};
}
