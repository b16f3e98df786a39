import {
  type Message,
  type MessageKind,
  TICKS,
  type TickUpdate,
  foldForSearch,
} from '@earshot/protocol';

import type {SqlQueries, SqlValue} from '../../device/types';
import {searchableText} from '../searchableText';
import type {ChatMessage, ChatMessageOf} from '../types';

const MAX_SEARCH_RESULTS = 100;
const MAX_SEARCH_WORDS = 20;

export interface MessageRow {
  json: string;
  tick_index: number;
}

export function fromServer(message: Message): ChatMessage {
  return {...message, localState: 'sent', failure: null};
}

export function fromRow(row: MessageRow): ChatMessage {
  return fromServer({...JSON.parse(row.json), tick: TICKS[row.tick_index]});
}

/**
 * A sync can bring a lone message from before the history that the phone holds, because it was
 * deleted or its tick moved. It is left out until the pages around it have been loaded.
 */
async function readShown(db: SqlQueries, rest: string, values: SqlValue[]): Promise<ChatMessage[]> {
  const rows = await db.all<MessageRow>(
    `SELECT json, tick_index FROM messages
     WHERE seq >= (SELECT start_seq FROM chats WHERE chats.id = conversation_id) AND ${rest}`,
    values,
  );
  return rows.map(fromRow);
}

/** An id that is not stored on this phone has no entry. */
export async function readIsDeletedById(
  db: SqlQueries,
  ids: string[],
): Promise<Map<string, boolean>> {
  const rows = await db.all<{id: string; is_deleted: number}>(
    'SELECT id, is_deleted FROM messages WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(row => [row.id, row.is_deleted === 1]));
}

/** Takes new messages, and stored ones that have just been deleted. */
export async function writeMessages(
  db: SqlQueries,
  messages: Message[],
  employeeId: string,
): Promise<void> {
  await db.run(
    `INSERT INTO messages
       (seq, id, conversation_id, kind, created_at, is_own, is_deleted, tick_index, json)
     SELECT value ->> 'seq', value ->> 'id', value ->> 'conversationId', value ->> 'kind',
            value ->> 'createdAt', value ->> 'senderId' = ?, value ->> 'deletedAt' IS NOT NULL,
            0, value
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
       SET kind = excluded.kind, is_deleted = excluded.is_deleted, json = excluded.json`,
    [employeeId, JSON.stringify(messages)],
  );
  const texts = messages.map(message => [message.seq, foldForSearch(searchableText(message))]);
  await db.run(
    `INSERT OR IGNORE INTO search_texts
     SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE value ->> 1 <> ''`,
    [JSON.stringify(texts)],
  );
}

/** Never moves a tick back. Returns the conversations in which one moved. */
export async function advanceTicks(db: SqlQueries, ticks: TickUpdate[]): Promise<string[]> {
  const rows = await db.all<{conversation_id: string}>(
    `UPDATE messages SET tick_index = value ->> 1 FROM json_each(?)
     WHERE messages.id = value ->> 0 AND tick_index < value ->> 1
     RETURNING conversation_id`,
    [JSON.stringify(ticks.map(({messageId, tick}) => [messageId, TICKS.indexOf(tick)]))],
  );
  return rows.map(row => row.conversation_id);
}

/**
 * Newest first. It scans a narrow table where a full-text index would look up whole words, so it
 * finds part of a container number, and works in scripts that put no spaces between words.
 */
export async function searchMessages(db: SqlQueries, typed: string): Promise<ChatMessage[]> {
  const words = foldForSearch(typed).split(' ', MAX_SEARCH_WORDS).filter(Boolean);
  if (words.length === 0) {
    return [];
  }
  const hasEveryWord = words.map(() => 'instr(folded, ?)').join(' AND ');
  return readShown(
    db,
    `seq IN (SELECT seq FROM search_texts WHERE ${hasEveryWord} ORDER BY seq DESC LIMIT ?)
     ORDER BY seq DESC`,
    [...words, MAX_SEARCH_RESULTS],
  );
}

/** Newest first. */
export async function findByKind<Kind extends Exclude<MessageKind, 'text'>>(
  db: SqlQueries,
  kind: Kind,
  sinceMs: number,
): Promise<ChatMessageOf<Kind>[]> {
  const messages = await readShown(
    db,
    `kind <> 'text' AND kind = ? AND created_at >= ? ORDER BY created_at DESC, seq DESC`,
    [kind, new Date(sinceMs).toISOString()],
  );
  return messages as ChatMessageOf<Kind>[];
}
