import type {Transaction} from 'sequelize';

import type {TickUpdate} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {queryRows} from '../db/queryRows';
import type {Services} from '../services';
import {askToSync} from '../sync/askToSync';
import {reserveSeqs} from '../sync/changeCounter';

export interface MovedTick extends TickUpdate {
  senderId: string;
}

interface Departure {
  companyId: string;
  /** Null for all of their conversations. */
  conversationId: string | null;
  leaverIds: string[];
}

/**
 * SQL for whether a recipient of the row named `message` still lacks this time. The sub-selects
 * make PostgreSQL stop at the first who does, where joins would have it gather all 500.
 */
function someoneLacks(time: 'delivered_at' | 'read_at'): string {
  return `EXISTS (
    SELECT FROM conversation_members member
    WHERE member.conversation_id = message.conversation_id AND NOT member.has_left
      AND member.joined_seq < message.seq AND member.employee_id <> message.sender_id
      AND (SELECT ${time} FROM receipts
           WHERE message_id = message.id AND employee_id = member.employee_id) IS NULL
      AND (SELECT status FROM employees WHERE id = member.employee_id) <> 'deactivated')`;
}

/**
 * Works out each message's tick afresh, and stores those that have moved on. None goes back.
 * The caller has reserved a place for each, from `firstSeq` on.
 */
export async function advanceTicks(
  services: Services,
  ids: string[],
  firstSeq: number,
  transaction: Transaction,
): Promise<MovedTick[]> {
  if (ids.length === 0) {
    return [];
  }
  return queryRows(
    services.db,
    `WITH reached AS MATERIALIZED (
       SELECT id, $firstSeq + row_number() OVER () - 1 AS tick_seq, CASE
         WHEN tick < 'delivered_to_all' AND ${someoneLacks('delivered_at')} THEN 'delivered_to_some'
         WHEN ${someoneLacks('read_at')} THEN 'delivered_to_all'
         WHEN (SELECT max(read_at) FROM receipts WHERE message_id = message.id) IS NULL
           THEN 'delivered_to_all'
         ELSE 'read'
       END::tick AS tick
       FROM messages message WHERE id = ANY($ids)
     )
     UPDATE messages SET tick = reached.tick, tick_seq = reached.tick_seq
     FROM reached WHERE messages.id = reached.id AND messages.tick < reached.tick
     RETURNING messages.id AS "messageId", messages.tick, sender_id AS "senderId"`,
    {ids, firstSeq},
    transaction,
  );
}

/** Moves on the ticks that were waiting only for people who have gone. */
export async function stopWaitingForLeavers(
  services: Services,
  {companyId, conversationId, leaverIds}: Departure,
  transaction: Transaction,
): Promise<void> {
  // Waits for any batch of receipts that still counts them as recipients.
  await reserveSeqs(services, companyId, 0, transaction);
  const heldUp = await queryRows<{id: string}>(
    services.db,
    `SELECT DISTINCT message.id
     FROM conversation_members member
     JOIN messages message USING (conversation_id)
     LEFT JOIN receipts receipt
       ON receipt.message_id = message.id AND receipt.employee_id = member.employee_id
     WHERE member.employee_id = ANY($leaverIds) AND message.seq > member.joined_seq
       AND ($conversationId::uuid IS NULL OR conversation_id = $conversationId)
       AND (tick = 'delivered_to_some' AND receipt.delivered_at IS NULL
         OR tick = 'delivered_to_all' AND receipt.read_at IS NULL)`,
    {conversationId, leaverIds},
    transaction,
  );
  const ids = heldUp.map(message => message.id);
  const firstSeq = await reserveSeqs(services, companyId, ids.length, transaction);
  const moved = await advanceTicks(services, ids, firstSeq, transaction);
  const senderIds = moved.map(tick => tick.senderId);
  askToSync(services, companyId, senderIds, transaction);
}

/** Call this once an employee has been deactivated. */
export function stopWaitingFor(
  services: Services,
  {companyId, employeeId}: Pick<Caller, 'companyId' | 'employeeId'>,
  transaction: Transaction,
): Promise<void> {
  const departure = {companyId, conversationId: null, leaverIds: [employeeId]};
  return stopWaitingForLeavers(services, departure, transaction);
}
