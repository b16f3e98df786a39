import {randomUUID} from 'node:crypto';

import {type Audience, SECOND_MS} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {queryRows} from '../db/queryRows';
import {notFound} from '../refusal';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {memberIdsSql} from './membership';

export const AUDIENCE_LEASE_MS = 30 * SECOND_MS;
const FACES_SHOWN = 4;

export function roomOf(channelId: string): string {
  return `channel:${channelId}`;
}

/** SQL for the ids of those who listen, on any node, to the channel that `channelId` names. */
export function listenerIdsSql(channelId: string): string {
  return `to_json(ARRAY(SELECT DISTINCT unnest(listener_ids) FROM node_audiences
    WHERE channel_id = ${channelId} ORDER BY 1))`;
}

export function toAudience(listenerIds: string[]): Audience {
  return {listenerCount: listenerIds.length, someListenerIds: listenerIds.slice(0, FACES_SHOWN)};
}

export async function listListeners(
  {db}: Services,
  {employeeId}: Caller,
  channelId: string,
): Promise<string[]> {
  const [found] = await queryRows<{listenerIds: string[]}>(
    db,
    `SELECT ${listenerIdsSql('m.channel_id')} AS "listenerIds" FROM current_channel_members m
     WHERE m.channel_id = $channelId AND m.employee_id = $employeeId`,
    {channelId, employeeId},
  );
  if (!found) {
    throw notFound('channel');
  }
  return found.listenerIds;
}

interface ChannelAudience {
  channelId: string;
  companyId: string;
  memberIds: string[];
  listenerIds: string[];
}

async function announceAudiences({db, hub}: Services, channelIds: string[]): Promise<void> {
  const audiences = await queryRows<ChannelAudience>(
    db,
    `SELECT c.id AS "channelId", c.company_id AS "companyId",
       ${memberIdsSql('c.id')} AS "memberIds", ${listenerIdsSql('c.id')} AS "listenerIds"
     FROM channels c WHERE c.id = ANY($channelIds)`,
    {channelIds},
  );
  for (const {channelId, companyId, memberIds, listenerIds} of audiences) {
    const data = {channelId, ...toAudience(listenerIds)};
    hub.toEmployees(companyId, memberIds, {type: 'ptt.audience', data});
  }
}

/**
 * Who is listening on this node. Audio follows a join at once. The other nodes learn of it from a
 * leased row for each channel, written in batches so that a whole shift can reconnect together.
 */
export class Audiences {
  private readonly nodeId = randomUUID();
  private readonly channelIdsByConnection = new Map<Connection, Set<string>>();
  private readonly changedIds = new Set<string>();
  private renewedAt = 0;

  constructor(private readonly services: Services) {}

  async join(connection: Connection, channelId: string): Promise<void> {
    const channelIds = this.channelIdsByConnection.get(connection) ?? new Set();
    this.channelIdsByConnection.set(connection, channelIds.add(channelId));
    this.changedIds.add(channelId);
    await this.services.hub.rooms.join(roomOf(channelId), connection);
  }

  leave(connection: Connection, channelId: string): void {
    if (this.channelIdsByConnection.get(connection)?.delete(channelId)) {
      this.services.hub.rooms.leave(roomOf(channelId), connection);
      this.changedIds.add(channelId);
    }
  }

  leaveAll(connection: Connection): void {
    this.channelIdsByConnection.get(connection)?.forEach(id => this.leave(connection, id));
    this.channelIdsByConnection.delete(connection);
  }

  async sweep(): Promise<void> {
    if (this.services.clock.now() - this.renewedAt >= AUDIENCE_LEASE_MS / 3) {
      await this.renew();
    }
    const channelIds = [...this.changedIds];
    if (channelIds.length === 0) {
      return;
    }
    this.changedIds.clear();
    try {
      await this.write(channelIds);
      await announceAudiences(this.services, channelIds);
    } catch (error) {
      channelIds.forEach(id => this.changedIds.add(id));
      throw error;
    }
  }

  /** Keeps this node's rows alive, and clears away those of a node that has died. */
  private async renew(): Promise<void> {
    const {db, clock} = this.services;
    const joinedIds = [...this.channelIdsByConnection.values()].flatMap(ids => [...ids]);
    const now = clock.now();
    await this.write([...new Set(joinedIds)]);
    const expired = await queryRows<{channelId: string; listenerCount: number}>(
      db,
      `DELETE FROM node_audiences WHERE expires_at <= $now
       RETURNING channel_id AS "channelId", cardinality(listener_ids) AS "listenerCount"`,
      {now: new Date(now)},
    );
    expired.filter(row => row.listenerCount > 0).forEach(row => this.changedIds.add(row.channelId));
    this.renewedAt = now;
  }

  private async write(channelIds: string[]): Promise<void> {
    const {db, clock, hub} = this.services;
    const expiresAt = new Date(clock.now() + AUDIENCE_LEASE_MS);
    const rows = channelIds.map(channelId => {
      const connections = [...hub.rooms.connectionsIn(roomOf(channelId))];
      const listenerIds = connections.map(connection => connection.caller.employeeId);
      return {channelId, nodeId: this.nodeId, listenerIds, expiresAt};
    });
    await db.NodeAudience.bulkCreate(rows, {
      updateOnDuplicate: ['listenerIds', 'expiresAt'],
      returning: false,
    });
  }
}
