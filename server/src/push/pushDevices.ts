import {isDeepStrictEqual} from 'node:util';

import type {Message, PushDevice} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {SESSION_IDLE_LIMIT_MS} from '../auth/sessions';
import {groupRead} from '../db/groupRead';
import {queryRows} from '../db/queryRows';
import type {Services} from '../services';

const DEVICE_FIELDS = 'device.platform, device.token, device.has_sound AS "hasSound"';

/** SQL for whether the session of the row named `device` is still good. */
const IS_SIGNED_IN = `EXISTS (
  SELECT FROM sessions
  WHERE id = device.session_id AND revoked_at IS NULL AND last_used_at >= $usedSince)`;

function oldestGoodUse({clock}: Services): Date {
  return new Date(clock.now() - SESSION_IDLE_LIMIT_MS);
}

const findRegistered = groupRead((db, sessionIds) =>
  queryRows<PushDevice & {id: string}>(
    db,
    `SELECT session_id AS id, ${DEVICE_FIELDS} FROM push_devices device
     WHERE session_id = ANY($sessionIds)`,
    {sessionIds},
  ),
);

/** A phone registers each time that it connects, and seldom with anything new. */
export async function registerPushDevice(
  {db, clock}: Services,
  {sessionId, employeeId}: Caller,
  device: PushDevice,
): Promise<void> {
  if (isDeepStrictEqual(await findRegistered(db, sessionId), {id: sessionId, ...device})) {
    return;
  }
  await db.PushDevice.upsert({...device, sessionId, employeeId, updatedAt: new Date(clock.now())});
}

export function findDevicesOf(services: Services, employeeIds: string[]): Promise<PushDevice[]> {
  return queryRows(
    services.db,
    `SELECT ${DEVICE_FIELDS} FROM push_devices device
     WHERE device.employee_id = ANY($employeeIds::uuid[]) AND ${IS_SIGNED_IN}`,
    {employeeIds, usedSince: oldestGoodUse(services)},
  );
}

/** Each device comes once for a chat, however many of the messages are in it. */
export function findRecipientDevices(
  services: Services,
  messages: Message[],
): Promise<(PushDevice & {conversationId: string})[]> {
  return queryRows(
    services.db,
    `SELECT DISTINCT conversation_id AS "conversationId", ${DEVICE_FIELDS}
     FROM unnest($conversationIds::uuid[], $senderIds::uuid[]) sent (conversation_id, sender_id)
     JOIN conversation_members member USING (conversation_id)
     JOIN push_devices device USING (employee_id)
     WHERE member.employee_id <> sent.sender_id AND NOT member.has_left AND NOT member.muted
       AND ${IS_SIGNED_IN}`,
    {
      conversationIds: messages.map(message => message.conversationId),
      senderIds: messages.map(message => message.senderId),
      usedSince: oldestGoodUse(services),
    },
  );
}

/** Signing out drops a device at once. This is for sessions that end by lying idle. */
export async function sweepPushDevices(services: Services): Promise<void> {
  await services.db.sequelize.query(`DELETE FROM push_devices device WHERE NOT ${IS_SIGNED_IN}`, {
    bind: {usedSince: oldestGoodUse(services)},
  });
}
