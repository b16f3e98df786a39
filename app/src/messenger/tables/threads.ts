import type {SqlQueries} from '../../device/types';
import type {Thread} from '../types';
import {UNREAD_MESSAGES, readHistoryStart} from './chats';
import {type MessageRow, fromRow} from './messages';
import {readUnsentIn} from './outbox';

/** A stretch that ends here takes in each new message as it comes. */
export const LATEST_SEQ = Number.MAX_SAFE_INTEGER;

/** A stretch of one chat's history. Both ends are included. */
export interface Stretch {
  conversationId: string;
  fromSeq: number;
  toSeq: number;
}

/** The seqs of up to `count` messages before this one, nearest first. */
export async function readSeqsBefore(
  db: SqlQueries,
  conversationId: string,
  seq: number,
  count: number,
): Promise<number[]> {
  const rows = await db.all<{seq: number}>(
    `SELECT seq FROM messages
     WHERE conversation_id = ?1 AND seq < ?2 AND seq >= (SELECT start_seq FROM chats WHERE id = ?1)
     ORDER BY seq DESC LIMIT ?3`,
    [conversationId, seq, count],
  );
  return rows.map(row => row.seq);
}

/** The seq `count` messages after this one, unless that reaches the end of the chat. */
export async function readSeqAfter(
  db: SqlQueries,
  conversationId: string,
  seq: number,
  count: number,
): Promise<number> {
  const [last, next] = await db.all<{seq: number}>(
    'SELECT seq FROM messages WHERE conversation_id = ? AND seq > ? ORDER BY seq LIMIT 2 OFFSET ?',
    [conversationId, seq, count - 1],
  );
  return last && next ? last.seq : LATEST_SEQ;
}

export async function readSeqOf(db: SqlQueries, messageId: string): Promise<number> {
  const [row] = await db.all<{seq: number}>('SELECT seq FROM messages WHERE id = ?', [messageId]);
  return row?.seq ?? LATEST_SEQ;
}

export async function readFirstUnreadId(
  db: SqlQueries,
  conversationId: string,
): Promise<string | null> {
  const [row] = await db.all<{first: string | null}>(
    `SELECT (SELECT id FROM ${UNREAD_MESSAGES} ORDER BY seq LIMIT 1) AS first
     FROM chats WHERE id = ?`,
    [conversationId],
  );
  return row?.first ?? null;
}

export async function readStretch(
  db: SqlQueries,
  {conversationId, fromSeq, toSeq}: Stretch,
): Promise<Omit<Thread, 'firstUnreadId'>> {
  const start = await readHistoryStart(db, conversationId);
  const rows = await db.all<MessageRow>(
    `SELECT json, tick_index FROM messages WHERE conversation_id = ? AND seq BETWEEN ? AND ?
     ORDER BY seq`,
    [conversationId, Math.max(fromSeq, start.seq), toSeq],
  );
  const older = await readSeqsBefore(db, conversationId, fromSeq, 1);
  const hasNewer = toSeq !== LATEST_SEQ;
  const unsent = hasNewer ? [] : await readUnsentIn(db, [conversationId]);
  return {
    messages: [...rows.map(fromRow), ...unsent],
    hasOlder: older.length > 0 || start.messageId !== null,
    hasNewer,
  };
}
