import type {Notice} from '../device/alerts/types';
import type {SqlQueries} from '../device/types';
import {summaryOf} from '../format/messages';
import {UNREAD_MESSAGES} from '../messenger/tables/chats';
import {type MessageRow, fromRow} from '../messenger/tables/messages';
import type {ChatMessage} from '../messenger/types';
import {selectChat, selectChatTitle} from '../redux/chatsSlice';
import {selectEmployeeName} from '../redux/directorySlice';
import type {RootState} from '../redux/slices';
import type {SessionCore} from '../session/sessionCore';

const MAX_LINES = 5;
const MAX_LINE_CHARACTERS = 200;

/** Oldest first. */
async function readLatestUnread(db: SqlQueries, conversationId: string): Promise<ChatMessage[]> {
  const rows = await db.all<MessageRow>(
    `SELECT unread.json, unread.tick_index FROM chats JOIN messages unread
       ON unread.seq IN (SELECT seq FROM ${UNREAD_MESSAGES} ORDER BY seq DESC LIMIT ?)
     WHERE chats.id = ? ORDER BY unread.seq`,
    [MAX_LINES, conversationId],
  );
  return rows.map(fromRow);
}

function shorten(text: string): string {
  const start = [...text].slice(0, MAX_LINE_CHARACTERS).join('');
  return start === text ? text : `${start}…`;
}

function lineOf(state: RootState, message: ChatMessage): string {
  const text = shorten(summaryOf(message).text) || 'Message';
  const isDirect = selectChat(state, message.conversationId)?.kind === 'direct';
  return isDirect ? text : `${selectEmployeeName(state, message.senderId)}: ${text}`;
}

/** The words of a chat's notification. It has no lines if nothing is unread. */
export async function describeChat(
  {db, store}: SessionCore,
  conversationId: string,
): Promise<Omit<Notice, 'arrival'>> {
  const messages = await readLatestUnread(db, conversationId);
  const state = store.getState();
  const unreadCount = selectChat(state, conversationId)?.unreadCount ?? 0;
  return {
    subject: {kind: 'chat', id: conversationId},
    title: selectChatTitle(state, conversationId),
    subtitle: unreadCount > 1 ? `${unreadCount} new messages` : undefined,
    lines: messages.map(message => lineOf(state, message)),
  };
}
