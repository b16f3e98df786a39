import {type Audience, MAX_MISSED_LISTED, type MemberChannel} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {groupRead} from '../db/groupRead';
import {queryRows} from '../db/queryRows';
import type {Services} from '../services';
import {listenerIdsSql, toAudience} from './audiences';
import {FLOOR_JSON} from './floorLease';
import {IS_IN_HISTORY, REF_COLUMNS, keptSince} from './history';
import {CHANNEL_COLUMNS} from './membership';

interface Selected extends Omit<MemberChannel, 'lastTalkedAt' | keyof Audience> {
  lastTalkedAt: string | null;
  listenerIds: string[];
}

const MISSED_NEWEST_FIRST = `SELECT ${REF_COLUMNS} FROM transmissions t
  WHERE ${IS_IN_HISTORY} AND t.speaker_id <> m.employee_id AND t.sealed_recording IS NOT NULL
    AND NOT EXISTS (
      SELECT FROM hearings WHERE transmission_id = t.id AND employee_id = m.employee_id)
  ORDER BY t.position DESC LIMIT ${MAX_MISSED_LISTED}`;

const CHANNELS_OF_EMPLOYEE = `
  SELECT ${CHANNEL_COLUMNS}, ${FLOOR_JSON} AS floor, ${listenerIdsSql('c.id')} AS "listenerIds",
    (SELECT t.started_at FROM transmissions t WHERE ${IS_IN_HISTORY}
     ORDER BY t.position DESC LIMIT 1) AS "lastTalkedAt",
    (SELECT coalesce(json_agg(ref), '[]') FROM (${MISSED_NEWEST_FIRST}) ref) AS missed
  FROM channel_members m
  JOIN channels c ON c.id = m.channel_id JOIN floors f ON f.channel_id = c.id
  WHERE m.employee_id = employee.id`;

const findChannels = groupRead((services: Services, employeeIds) =>
  queryRows<{id: string; channels: Selected[] | null}>(
    services.db,
    `SELECT employee.id,
       (SELECT json_agg(channel ORDER BY lower(name)) FROM (${CHANNELS_OF_EMPLOYEE}) channel) AS channels
     FROM unnest($employeeIds::uuid[]) employee (id)`,
    {employeeIds, keptSince: keptSince(services)},
  ),
);

export async function listChannels(
  services: Services,
  {employeeId}: Caller,
): Promise<MemberChannel[]> {
  const rows = (await findChannels(services, employeeId))?.channels ?? [];
  return rows.map(({listenerIds, lastTalkedAt, missed, ...channel}) => ({
    ...channel,
    ...toAudience(listenerIds),
    lastTalkedAt: lastTalkedAt && new Date(lastTalkedAt).toISOString(),
    missed: missed.toReversed(),
  }));
}
