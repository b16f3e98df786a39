import type {SqlQueries} from '../../device/types';
import type {ChatMessage, LocalState} from '../types';

interface OutboxRow {
  json: string;
  state: LocalState;
  failure: string | null;
}

function fromRow({json, state, failure}: OutboxRow): ChatMessage {
  return {...JSON.parse(json), localState: state, failure};
}

/** Puts it last, also if it was there already. */
export function enqueue(db: SqlQueries, message: ChatMessage, now: number): Promise<void> {
  return db.run(
    `REPLACE INTO outbox (id, conversation_id, state, queued_at, json) VALUES (?, ?, 'queued', ?, ?)`,
    [message.id, message.conversationId, now, JSON.stringify(message)],
  );
}

export async function readUnsentIn(db: SqlQueries, chatIds: string[]): Promise<ChatMessage[]> {
  const rows = await db.all<OutboxRow>(
    `SELECT * FROM outbox WHERE conversation_id IN (SELECT value FROM json_each(?))
     ORDER BY position`,
    [JSON.stringify(chatIds)],
  );
  return rows.map(fromRow);
}

export async function readUnsent(db: SqlQueries, id: string): Promise<ChatMessage | undefined> {
  const [row] = await db.all<OutboxRow>('SELECT * FROM outbox WHERE id = ?', [id]);
  return row && fromRow(row);
}

/** The message whose turn it is in each conversation. */
export async function readNextInLine(db: SqlQueries): Promise<ChatMessage[]> {
  const rows = await db.all<OutboxRow>(
    `SELECT * FROM outbox WHERE position IN (
       SELECT min(position) FROM outbox WHERE state <> 'failed' GROUP BY conversation_id)
     ORDER BY position`,
  );
  return rows.map(fromRow);
}

export async function readOldestQueuedAt(db: SqlQueries): Promise<number | null> {
  const [row] = await db.all<{oldest: number | null}>(
    `SELECT min(queued_at) AS oldest FROM outbox WHERE state <> 'failed'`,
  );
  return row?.oldest ?? null;
}

export async function countUnsent(db: SqlQueries): Promise<number> {
  const [row] = await db.all<{count: number}>('SELECT count(*) AS count FROM outbox');
  return row?.count ?? 0;
}

export function markSending(db: SqlQueries, id: string): Promise<void> {
  return db.run(`UPDATE outbox SET state = 'sending' WHERE id = ? AND state = 'queued'`, [id]);
}

export function markFailed(db: SqlQueries, id: string, failure: string): Promise<void> {
  return db.run(`UPDATE outbox SET state = 'failed', failure = ? WHERE id = ?`, [failure, id]);
}

/** Returns their conversations. */
export async function failQueuedBy(
  db: SqlQueries,
  time: number,
  failure: string,
): Promise<string[]> {
  const rows = await db.all<{conversation_id: string}>(
    `UPDATE outbox SET state = 'failed', failure = ? WHERE state <> 'failed' AND queued_at <= ?
     RETURNING conversation_id`,
    [failure, time],
  );
  return rows.map(row => row.conversation_id);
}

export function removeUnsent(db: SqlQueries, ids: string[]): Promise<void> {
  return db.run('DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
