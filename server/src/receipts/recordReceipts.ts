import type {Transaction} from 'sequelize';

import type {ReceiptState, TickUpdate} from '@earshot/protocol';

import {queryRows} from '../db/queryRows';
import type {Services} from '../services';
import {reserveSeqs} from '../sync/changeCounter';
import {type MovedTick, advanceTicks} from './ticks';

export interface NewReceipt {
  messageId: string;
  employeeId: string;
  state: ReceiptState;
}

interface ReadMark {
  employeeId: string;
  conversationId: string;
  readSeq: number;
}

/** A receipt for a message that was not sent to that employee drops out here, unremarked. */
const GENUINE_RECEIPTS = `
  json_to_recordset($receipts) AS given ("messageId" uuid, "employeeId" uuid, state text)
  JOIN visible_messages message
    ON message.id = "messageId" AND viewer_id = "employeeId" AND sender_id <> "employeeId"`;

/** Returns the ids of the messages that gained a receipt. The first time given is kept. */
async function writeReceipts(
  {db, clock}: Services,
  receipts: NewReceipt[],
  transaction: Transaction,
): Promise<string[]> {
  const messages = await queryRows<{id: string}>(
    db,
    `WITH written AS (
       INSERT INTO receipts (message_id, employee_id, delivered_at, read_at)
       SELECT id, viewer_id, $now, CASE WHEN bool_or(state = 'read') THEN $now::timestamptz END
       FROM ${GENUINE_RECEIPTS} GROUP BY id, viewer_id
       ON CONFLICT (message_id, employee_id) DO UPDATE SET read_at = excluded.read_at
         WHERE receipts.read_at IS NULL AND excluded.read_at IS NOT NULL
       RETURNING message_id
     )
     SELECT DISTINCT message_id AS id FROM written`,
    {receipts: JSON.stringify(receipts), now: new Date(clock.now())},
    transaction,
  );
  return messages.map(message => message.id);
}

async function moveReadMarks(
  {db, clock}: Services,
  receipts: NewReceipt[],
  seq: number,
  transaction: Transaction,
): Promise<ReadMark[]> {
  const reads = receipts.filter(receipt => receipt.state === 'read');
  if (reads.length === 0) {
    return [];
  }
  return queryRows(
    db,
    `UPDATE conversation_members member
     SET read_seq = latest.seq, last_read_at = $now, changed_seq = $seq
     FROM (SELECT conversation_id, viewer_id, max(seq) AS seq
           FROM ${GENUINE_RECEIPTS} GROUP BY conversation_id, viewer_id) latest
     WHERE member.conversation_id = latest.conversation_id AND employee_id = viewer_id
       AND read_seq < latest.seq
     RETURNING employee_id AS "employeeId", member.conversation_id AS "conversationId",
               read_seq::float8 AS "readSeq"`,
    {receipts: JSON.stringify(reads), seq, now: new Date(clock.now())},
    transaction,
  );
}

function tellSenders({hub}: Services, companyId: string, moved: MovedTick[]): void {
  const bySender = new Map<string, TickUpdate[]>();
  for (const {senderId, ...update} of moved) {
    const ticks = bySender.get(senderId) ?? [];
    ticks.push(update);
    bySender.set(senderId, ticks);
  }
  for (const [senderId, ticks] of bySender) {
    hub.toEmployees(companyId, [senderId], {type: 'receipt.update', data: {ticks}});
  }
}

export async function recordReceipts(
  services: Services,
  companyId: string,
  receipts: NewReceipt[],
): Promise<void> {
  const {moved, marks} = await services.db.transaction(async transaction => {
    // One place for the read marks, and then one for each tick that could move.
    const seq = await reserveSeqs(services, companyId, 1 + receipts.length, transaction);
    const messageIds = await writeReceipts(services, receipts, transaction);
    return {
      moved: await advanceTicks(services, messageIds, seq + 1, transaction),
      marks: await moveReadMarks(services, receipts, seq, transaction),
    };
  });
  tellSenders(services, companyId, moved);
  for (const {employeeId, ...data} of marks) {
    services.hub.toEmployees(companyId, [employeeId], {type: 'conversation.read', data});
  }
}
