import type {Conversation, Message, ServerEvents, TickUpdate} from '@earshot/protocol';

import type {SqlQueries} from '../device/types';
import {
  type HistoryStart,
  hasLeftChat,
  leaveChat,
  moveReadMark,
  readJoinedSeqs,
  removeAbandonedChats,
  writeChats,
  writeHistoryStart,
} from './tables/chats';
import {advanceTicks, readIsDeletedById, writeMessages} from './tables/messages';
import {removeUnsent} from './tables/outbox';
import {oweReceipts} from './tables/receipts';

/** What a sync page, a page of history or a live event brings. */
export interface Changes {
  conversations?: Conversation[];
  leftConversationIds?: string[];
  historyStarts?: HistoryStart[];
  messages?: Message[];
  ticks?: TickUpdate[];
  readMark?: ServerEvents['conversation.read'];
}

export interface Merged {
  changedChatIds: Set<string>;
  added: Message[];
  deleted: Message[];
  /** Messages that were removed because the employee left their chat. */
  removedIds: string[];
  /** Something was about a chat or a message that the phone does not have yet. */
  needsSync: boolean;
}

async function mergeChats(db: SqlQueries, changes: Changes, merged: Merged): Promise<void> {
  const {conversations = [], leftConversationIds = [], historyStarts = [], readMark} = changes;
  if (conversations.length > 0) {
    merged.removedIds = await writeChats(db, conversations);
    conversations.forEach(({id}) => merged.changedChatIds.add(id));
  }
  for (const id of leftConversationIds) {
    merged.removedIds = merged.removedIds.concat(await leaveChat(db, id));
    await removeAbandonedChats(db);
    merged.changedChatIds.add(id);
  }
  for (const start of historyStarts) {
    await writeHistoryStart(db, start);
    merged.changedChatIds.add(start.conversationId);
  }
  if (readMark) {
    await moveReadMark(db, readMark.conversationId, readMark.readSeq);
    merged.changedChatIds.add(readMark.conversationId);
    merged.needsSync ||= (await readJoinedSeqs(db, [readMark.conversationId])).size === 0;
  }
}

/**
 * A message can be acknowledged after its sender has left the chat, or left and come back. They may
 * no longer see it, and left in the outbox it would hold up all that they write next.
 */
async function dropSentBeforeLeaving(
  db: SqlQueries,
  ownHidden: Message[],
  joinedSeqs: Map<string, number>,
  merged: Merged,
): Promise<void> {
  for (const {id, conversationId} of ownHidden) {
    const hasComeBack = joinedSeqs.has(conversationId);
    if (hasComeBack || (await hasLeftChat(db, conversationId))) {
      await removeUnsent(db, [id]);
      await removeAbandonedChats(db);
      merged.removedIds.push(id);
      merged.changedChatIds.add(conversationId);
    }
  }
}

async function mergeMessages(
  db: SqlQueries,
  messages: Message[],
  employeeId: string,
  merged: Merged,
): Promise<void> {
  const joinedSeqs = await readJoinedSeqs(
    db,
    messages.map(message => message.conversationId),
  );
  const isDeletedById = await readIsDeletedById(db, idsOf(messages));
  const isVisible = ({conversationId, seq}: Message): boolean =>
    seq > (joinedSeqs.get(conversationId) ?? Infinity);
  const visible = messages.filter(isVisible);
  merged.needsSync ||= messages.some(message => !joinedSeqs.has(message.conversationId));
  merged.added = visible.filter(({id}) => !isDeletedById.has(id));
  merged.deleted = visible.filter(
    ({id, deletedAt}) => deletedAt && isDeletedById.get(id) === false,
  );

  const fresh = [...merged.added, ...merged.deleted];
  const own = visible.filter(message => message.senderId === employeeId);
  const received = merged.added.filter(message => message.senderId !== employeeId);
  await writeMessages(db, fresh, employeeId);
  await removeUnsent(db, idsOf(own));
  await oweReceipts(db, {state: 'delivered', messageIds: idsOf(received)});
  [...fresh, ...own].forEach(message => merged.changedChatIds.add(message.conversationId));

  const ownHidden = messages.filter(each => each.senderId === employeeId && !isVisible(each));
  await dropSentBeforeLeaving(db, ownHidden, joinedSeqs, merged);
}

async function mergeTicks(db: SqlQueries, ticks: TickUpdate[], merged: Merged): Promise<void> {
  const stored = await readIsDeletedById(
    db,
    ticks.map(update => update.messageId),
  );
  merged.needsSync ||= stored.size < ticks.length;
  for (const conversationId of await advanceTicks(db, ticks)) {
    merged.changedChatIds.add(conversationId);
  }
}

function idsOf(messages: Message[]): string[] {
  return messages.map(message => message.id);
}

/**
 * Changes may come twice and in any order, and the result is the same: a deletion is never undone,
 * and ticks and read marks only move on. Conversations come from one sync at a time.
 */
export async function mergeChanges(
  db: SqlQueries,
  changes: Changes,
  employeeId: string,
): Promise<Merged> {
  const merged: Merged = {
    changedChatIds: new Set(),
    added: [],
    deleted: [],
    removedIds: [],
    needsSync: false,
  };
  const {messages = []} = changes;
  const ticks = messages
    .filter(message => message.tick !== 'sent')
    .map(({id, tick}) => ({messageId: id, tick}))
    .concat(changes.ticks ?? []);

  await mergeChats(db, changes, merged);
  if (messages.length > 0) {
    await mergeMessages(db, messages, employeeId, merged);
  }
  if (ticks.length > 0) {
    await mergeTicks(db, ticks, merged);
  }
  return merged;
}
