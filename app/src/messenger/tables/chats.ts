import type {Conversation, Message} from '@earshot/protocol';

import type {SqlQueries} from '../../device/types';
import type {Chat, ChatDetails, ChatMessage} from '../types';
import {fromRow} from './messages';
import {readUnsentIn} from './outbox';

type StoredChat = ChatDetails & Pick<Conversation, 'lastMessageAt'>;

interface ChatRow {
  json: string;
  draft_json: string;
  unread_count: number;
  last_json: string | null;
  tick_index: number;
}

export interface HistoryStart {
  conversationId: string;
  seq: number;
  /** Null once the phone has the whole history. */
  messageId: string | null;
}

/** SQL for the unread messages of the row named `chats`. */
export const UNREAD_MESSAGES = `messages WHERE conversation_id = chats.id
  AND seq >= max(chats.read_seq + 1, chats.start_seq) AND NOT is_own AND NOT is_deleted`;

const HAS_LEFT = `NOT is_on_server AND json_array_length(json, '$.memberIds') = 0`;

function toChat(row: ChatRow, lastUnsent: Map<string, ChatMessage>, employeeId: string): Chat {
  const {id, kind, title, memberIds, muted, createdBy, lastMessageAt}: StoredChat = JSON.parse(
    row.json,
  );
  const lastSent = row.last_json
    ? fromRow({json: row.last_json, tick_index: row.tick_index})
    : null;
  const unsent = lastUnsent.get(id);
  const isOvertaken =
    unsent?.localState === 'failed' && lastSent && lastSent.createdAt > unsent.createdAt;
  const lastMessage = unsent && !isOvertaken ? unsent : lastSent;
  return {
    id,
    kind,
    title,
    memberIds,
    muted,
    createdBy,
    peerId: kind === 'direct' ? (memberIds.find(each => each !== employeeId) ?? null) : null,
    lastMessage,
    lastMessageAt: lastMessage?.createdAt ?? lastMessageAt,
    unreadCount: row.unread_count,
    draft: JSON.parse(row.draft_json),
  };
}

export async function readChats(
  db: SqlQueries,
  ids: string[],
  employeeId: string,
): Promise<Chat[]> {
  const rows = await db.all<ChatRow>(
    `SELECT chats.json, draft_json, last.json AS last_json, last.tick_index,
            (SELECT count(*) FROM ${UNREAD_MESSAGES}) AS unread_count
     FROM chats LEFT JOIN messages last
       ON last.seq = (SELECT max(seq) FROM messages WHERE conversation_id = chats.id)
     WHERE chats.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  const unsent = await readUnsentIn(db, ids);
  const lastUnsent = new Map(unsent.map(message => [message.conversationId, message]));
  return rows.map(row => toChat(row, lastUnsent, employeeId));
}

export async function readChatIds(db: SqlQueries): Promise<string[]> {
  const rows = await db.all<{id: string}>('SELECT id FROM chats');
  return rows.map(row => row.id);
}

/** The seq at which the employee joined each chat, by id. An unsynced chat has no entry. */
export async function readJoinedSeqs(db: SqlQueries, ids: string[]): Promise<Map<string, number>> {
  const rows = await db.all<{id: string; joined_seq: number}>(
    `SELECT id, json ->> 'joinedSeq' AS joined_seq FROM chats
     WHERE is_on_server AND id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...new Set(ids)])],
  );
  return new Map(rows.map(row => [row.id, row.joined_seq]));
}

/** Whether the phone holds this chat only for its unsent messages. */
export async function hasLeftChat(db: SqlQueries, id: string): Promise<boolean> {
  const rows = await db.all(`SELECT 1 FROM chats WHERE id = ? AND ${HAS_LEFT}`, [id]);
  return rows.length > 0;
}

/** For a chat that no sync has brought yet. One that the phone has is left as it is. */
export function addLocalChat(db: SqlQueries, chat: StoredChat): Promise<void> {
  return db.run('INSERT OR IGNORE INTO chats (id, json, is_on_server) VALUES (?, ?, 0)', [
    chat.id,
    JSON.stringify(chat),
  ]);
}

/** Returns the messages that it removed: someone who left and came back sees nothing earlier. */
export async function writeChats(db: SqlQueries, conversations: Conversation[]): Promise<string[]> {
  const json = JSON.stringify(conversations);
  await db.run(
    `INSERT INTO chats (id, json, is_on_server, read_seq, start_seq)
     SELECT value ->> 'id', value, 1, value ->> 'readSeq', value ->> 'joinedSeq'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       json = excluded.json, is_on_server = 1, read_seq = max(read_seq, excluded.read_seq),
       start_seq = max(start_seq, excluded.start_seq),
       start_message_id = iif(start_seq < excluded.start_seq, NULL, start_message_id)`,
    [json],
  );
  const removed = await db.all<{id: string}>(
    `DELETE FROM messages WHERE seq IN (
       SELECT seq FROM json_each(?) CROSS JOIN messages
       WHERE conversation_id = value ->> 'id' AND seq < value ->> 'joinedSeq')
     RETURNING id`,
    [json],
  );
  return removed.map(row => row.id);
}

/** Returns the ids of the messages that it removed. `removeAbandonedChats` removes the chat's row. */
export async function leaveChat(db: SqlQueries, id: string): Promise<string[]> {
  await db.run(
    `UPDATE chats
     SET is_on_server = 0, start_message_id = NULL, json = json_set(json, '$.memberIds', json('[]'))
     WHERE id = ?`,
    [id],
  );
  const removed = await db.all<{id: string}>(
    'DELETE FROM messages WHERE conversation_id = ? RETURNING id',
    [id],
  );
  return removed.map(row => row.id);
}

/** A chat that was left stays while it has unsent messages, so that they fail in plain sight. */
export function removeAbandonedChats(db: SqlQueries): Promise<void> {
  return db.run(
    `DELETE FROM chats WHERE ${HAS_LEFT} AND id NOT IN (SELECT conversation_id FROM outbox)`,
  );
}

export function moveReadMark(db: SqlQueries, id: string, seq: number): Promise<void> {
  return db.run('UPDATE chats SET read_seq = ? WHERE id = ? AND read_seq < ?', [seq, id, seq]);
}

export function writeDraft(db: SqlQueries, id: string, text: string): Promise<void> {
  return db.run('UPDATE chats SET draft_json = ? WHERE id = ?', [JSON.stringify(text), id]);
}

export async function readHistoryStart(db: SqlQueries, id: string): Promise<HistoryStart> {
  const [start] = await db.all<HistoryStart>(
    'SELECT id AS conversationId, start_seq AS seq, start_message_id AS messageId FROM chats WHERE id = ?',
    [id],
  );
  return start ?? {conversationId: id, seq: 0, messageId: null};
}

export function writeHistoryStart(db: SqlQueries, start: HistoryStart): Promise<void> {
  return db.run('UPDATE chats SET start_seq = ?, start_message_id = ? WHERE id = ?', [
    start.seq,
    start.messageId,
    start.conversationId,
  ]);
}

/** Forgets all that came from the server. Drafts and unsent messages stay, with their chats. */
export async function forgetSyncedChats(db: SqlQueries): Promise<void> {
  await db.run('DELETE FROM messages');
  await db.run(
    `DELETE FROM chats WHERE draft_json = '""' AND id NOT IN (SELECT conversation_id FROM outbox)`,
  );
  await db.run(
    'UPDATE chats SET is_on_server = 0, read_seq = 0, start_seq = 0, start_message_id = NULL',
  );
}

export async function readUnreadAmong(db: SqlQueries, messages: Message[]): Promise<Message[]> {
  const rows = await db.all<{seq: number}>(
    `SELECT value ->> 1 AS seq FROM json_each(?) JOIN chats ON chats.id = value ->> 0
     WHERE EXISTS (SELECT 1 FROM ${UNREAD_MESSAGES} AND messages.seq = value ->> 1)`,
    [JSON.stringify(messages.map(message => [message.conversationId, message.seq]))],
  );
  const unreadSeqs = new Set(rows.map(row => row.seq));
  return messages.filter(message => unreadSeqs.has(message.seq));
}
