import {
  FLOOR_SILENCE_MS,
  type Floor,
  type HeldFloor,
  type PttChannel,
  SECOND_MS,
} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {groupRead} from '../db/groupRead';
import {queryRows} from '../db/queryRows';
import type {Services} from '../services';

export const RELEASE_OVERDUE_MS = 2 * SECOND_MS;

export interface VersionedFloor {
  floor: Floor;
  /** Goes up at each change, so that changes from two nodes can be put in order. */
  version: number;
}

export interface FloorChange
  extends VersionedFloor, Pick<PttChannel, 'companyId' | 'name' | 'kind' | 'memberIds'> {}

/** SQL for a `Floor`, from `floors f`. */
export const FLOOR_JSON = `CASE WHEN f.speaker_id IS NULL
  THEN json_build_object('channelId', f.channel_id, 'speakerId', NULL, 'streamId', NULL)
  ELSE json_build_object('channelId', f.channel_id, 'speakerId', f.speaker_id,
    'streamId', f.stream_id, 'transmissionId', f.transmission_id, 'isEmergency', f.is_emergency)
  END`;

// Never behind the clock, so it goes on rising if the database falls back to an older copy.
const NEXT_VERSION = `version = greatest(f.version + 1, extract(epoch FROM $now::timestamptz) * 1000)`;

// A press should not wait for the disk. If a database crash loses a change, the next grant still has
// the higher version and displaces the speaker, and a floor that was not freed runs out.
const COMMIT_WITHOUT_FLUSH = `set_config('synchronous_commit', 'off', true) = 'off'`;

// A change also returns the members to tell, so that a press costs one round trip to the database.
const CHANGE_COLUMNS = `${FLOOR_JSON} AS floor, f.version::float8,
  c.company_id AS "companyId", c.name, c.kind,
  to_json(ARRAY(SELECT employee_id FROM channel_members WHERE channel_id = c.id)) AS "memberIds"`;

const FREE_FLOORS = `UPDATE floors f
  SET ${NEXT_VERSION}, speaker_id = NULL, stream_id = NULL, transmission_id = NULL,
    is_emergency = NULL, expires_at = $now
  FROM channels c WHERE c.id = f.channel_id AND ${COMMIT_WITHOUT_FLUSH}`;

/** By `<channel id>:<employee id>`. */
const findMembersFloor = groupRead((db, pairs) =>
  queryRows<VersionedFloor & {id: string}>(
    db,
    `SELECT pair AS id, ${FLOOR_JSON} AS floor, f.version::float8
     FROM unnest($pairs::text[]) pair
     JOIN current_channel_members m ON m.channel_id = split_part(pair, ':', 1)::uuid
       AND m.employee_id = split_part(pair, ':', 2)::uuid
     JOIN floors f USING (channel_id)`,
    {pairs},
  ),
);

/** Returns null unless the caller is a member. */
export async function findFloor(
  {db}: Services,
  {employeeId}: Caller,
  channelId: string,
): Promise<VersionedFloor | null> {
  return (await findMembersFloor(db, `${channelId}:${employeeId}`)) ?? null;
}

/**
 * The one statement that decides who speaks, on any number of nodes. Returns null if the floor is
 * taken or the speaker is not a member. An emergency outranks anything but another emergency.
 */
export async function takeFloor(
  {db, clock}: Services,
  floor: HeldFloor,
): Promise<FloorChange | null> {
  const now = new Date(clock.now());
  const expiresAt = new Date(clock.now() + FLOOR_SILENCE_MS);
  const [row] = await queryRows<FloorChange>(
    db,
    `UPDATE floors f
     SET ${NEXT_VERSION}, speaker_id = $speakerId, stream_id = $streamId,
       transmission_id = $transmissionId, is_emergency = $isEmergency, expires_at = $expiresAt
     FROM channels c
     WHERE c.id = f.channel_id AND f.channel_id = $channelId AND ${COMMIT_WITHOUT_FLUSH}
       AND (f.speaker_id IS NULL OR f.expires_at <= $now OR ($isEmergency AND NOT f.is_emergency))
       AND EXISTS (
         SELECT FROM current_channel_members
         WHERE channel_id = $channelId AND employee_id = $speakerId)
     RETURNING ${CHANGE_COLUMNS}`,
    {...floor, now, expiresAt},
  );
  return row ?? null;
}

/** Returns null if the floor has passed to someone else meanwhile. */
export async function freeFloor(
  {db, clock}: Services,
  {channelId, transmissionId}: HeldFloor,
): Promise<FloorChange | null> {
  const [row] = await queryRows<FloorChange>(
    db,
    `${FREE_FLOORS} AND f.channel_id = $channelId AND f.transmission_id = $transmissionId
     RETURNING ${CHANGE_COLUMNS}`,
    {channelId, transmissionId, now: new Date(clock.now())},
  );
  return row ?? null;
}

export async function renewLeases(
  {db}: Services,
  leases: {floor: HeldFloor; deadline: number}[],
): Promise<void> {
  const bind = {
    ids: leases.map(lease => lease.floor.transmissionId),
    deadlines: leases.map(lease => new Date(lease.deadline)),
  };
  await db.sequelize.query(
    `UPDATE floors f SET expires_at = lease.deadline
     FROM unnest($ids::uuid[], $deadlines::timestamptz[]) AS lease (id, deadline)
     WHERE f.speaker_id IS NOT NULL AND f.transmission_id = lease.id`,
    {bind},
  );
}

/** Frees the floors whose holder's node has died, or could not reach the database to let go. */
export function freeExpiredFloors({db, clock}: Services): Promise<FloorChange[]> {
  return queryRows<FloorChange>(
    db,
    `${FREE_FLOORS} AND f.channel_id IN (
       SELECT channel_id FROM floors WHERE speaker_id IS NOT NULL AND expires_at <= $now
       FOR UPDATE SKIP LOCKED)
     RETURNING ${CHANGE_COLUMNS}`,
    {now: new Date(clock.now())},
  );
}

/** The floors that were freed so long ago that every node should have been told by now. */
export function findLongFreeFloors(
  {db, clock}: Services,
  channelIds: string[],
): Promise<FloorChange[]> {
  return queryRows<FloorChange>(
    db,
    `SELECT ${CHANGE_COLUMNS} FROM floors f JOIN channels c ON c.id = f.channel_id
     WHERE f.channel_id = ANY($channelIds) AND f.speaker_id IS NULL AND f.expires_at <= $freedBy`,
    {channelIds, freedBy: new Date(clock.now() - RELEASE_OVERDUE_MS)},
  );
}
