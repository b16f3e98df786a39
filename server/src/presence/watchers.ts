import type {Presence} from '@earshot/protocol';

import {GroupCommit} from '../db/groupCommit';
import {queryRows} from '../db/queryRows';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';

/** A connection that is owed news of one person. */
interface Telling {
  connection: Connection;
  employeeId: string;
}

interface PresenceRow extends Omit<Presence, 'lastSeenAt'> {
  lastSeenAt: Date | null;
}

async function readPresence(
  {db}: Services,
  companyId: string,
  ids: string[],
): Promise<Map<string, Presence>> {
  const rows = await queryRows<PresenceRow>(
    db,
    `SELECT id AS "employeeId", last_seen_at AS "lastSeenAt",
            EXISTS (SELECT FROM presences WHERE employee_id = employees.id) AS "isOnline"
     FROM employees WHERE company_id = $companyId AND id = ANY($ids)`,
    {companyId, ids},
  );
  return new Map(
    rows.map(row => [row.employeeId, {...row, lastSeenAt: row.lastSeenAt?.toISOString() ?? null}]),
  );
}

async function tell(services: Services, companyId: string, tellings: Telling[]): Promise<void> {
  const ids = [...new Set(tellings.map(telling => telling.employeeId))];
  const presences = await readPresence(services, companyId, ids);
  const news = new Map<Connection, Set<Presence>>();
  for (const {connection, employeeId} of tellings) {
    const presence = presences.get(employeeId);
    if (presence) {
      news.set(connection, (news.get(connection) ?? new Set<Presence>()).add(presence));
    }
  }
  for (const [connection, people] of news) {
    connection.send({type: 'presence', data: {people: [...people]}});
  }
}

/**
 * Who on this node is looking at whom. A phone hears only of the people on its screen, so the cost
 * does not grow with the square of the company. News is always read from the database, one batch
 * after another, so two nodes' reports of the same person cannot cross.
 */
export class Watchers {
  private readonly byEmployee = new Map<string, Set<Connection>>();
  private readonly watchedIds = new WeakMap<Connection, string[]>();
  private readonly tellings: GroupCommit<Telling>;

  constructor(services: Services) {
    this.tellings = new GroupCommit((companyId, tellings) => tell(services, companyId, tellings));
  }

  watch(connection: Connection, employeeIds: string[]): Promise<void> {
    this.forget(connection);
    this.watchedIds.set(connection, employeeIds);
    for (const id of employeeIds) {
      this.byEmployee.set(id, (this.byEmployee.get(id) ?? new Set<Connection>()).add(connection));
    }
    const tellings = employeeIds.map(employeeId => ({connection, employeeId}));
    return this.tellings.add(connection.caller.companyId, tellings);
  }

  forget(connection: Connection): void {
    for (const id of this.watchedIds.get(connection) ?? []) {
      const watchers = this.byEmployee.get(id);
      watchers?.delete(connection);
      if (watchers?.size === 0) {
        this.byEmployee.delete(id);
      }
    }
  }

  async tellOf(companyId: string, employeeId: string): Promise<void> {
    const tellings = [...(this.byEmployee.get(employeeId) ?? [])]
      .filter(connection => connection.caller.companyId === companyId)
      .map(connection => ({connection, employeeId}));
    if (tellings.length > 0) {
      await this.tellings.add(companyId, tellings);
    }
  }
}
