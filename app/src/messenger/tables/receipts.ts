import type {ReceiptState} from '@earshot/protocol';

import type {SqlQueries} from '../../device/types';

export interface Receipts {
  state: ReceiptState;
  messageIds: string[];
}

export function oweReceipts(db: SqlQueries, {state, messageIds}: Receipts): Promise<void> {
  return db.run('INSERT OR IGNORE INTO unsent_receipts SELECT ?, value FROM json_each(?)', [
    state,
    JSON.stringify(messageIds),
  ]);
}

export async function readOwed(
  db: SqlQueries,
  state: ReceiptState,
  limit: number,
): Promise<string[]> {
  const rows = await db.all<{message_id: string}>(
    'SELECT message_id FROM unsent_receipts WHERE state = ? LIMIT ?',
    [state, limit],
  );
  return rows.map(row => row.message_id);
}

export function settleReceipts(db: SqlQueries, {state, messageIds}: Receipts): Promise<void> {
  return db.run(
    'DELETE FROM unsent_receipts WHERE state = ? AND message_id IN (SELECT value FROM json_each(?))',
    [state, JSON.stringify(messageIds)],
  );
}

/** Returns those of them that are other people's, and had not been read on this phone. */
export function flagAsRead(
  db: SqlQueries,
  ids: string[],
): Promise<{id: string; conversationId: string; seq: number}[]> {
  return db.all(
    `UPDATE messages SET is_read = 1
     WHERE id IN (SELECT value FROM json_each(?)) AND NOT is_own AND NOT is_read
     RETURNING id, conversation_id AS conversationId, seq`,
    [JSON.stringify(ids)],
  );
}
