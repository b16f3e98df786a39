import {EventEmitter} from 'eventemitter3';

import type {Message} from '@earshot/protocol';

import {fetchHistory} from '../apis/chats';
import type {SqlQueries} from '../device/types';
import {chatsRead} from '../redux/chatsSlice';
import type {SessionCore} from '../session/sessionCore';
import type {SaveCursor} from '../storage/catchUp';
import {type Changes, type Merged, mergeChanges} from './mergeChanges';
import {readChats, readHistoryStart, readUnreadAmong} from './tables/chats';
import {fromServer} from './tables/messages';
import {Threads} from './threads';
import type {MessageFiles, MessengerEvents} from './types';

/** Every change to chats goes to SQLite first, and from there into the store for the screens. */
export class ChatStore {
  readonly events = new EventEmitter<MessengerEvents>();
  readonly threads: Threads;

  constructor(
    private readonly core: SessionCore,
    private readonly files: MessageFiles,
  ) {
    this.threads = new Threads(core, conversationId => this.fetchOlder(conversationId));
    core.onClose(() => this.events.removeAllListeners());
  }

  /** The one way in for all that the server says, whether by a sync or a live event. */
  async merge(changes: Changes, saveCursor?: SaveCursor): Promise<Merged> {
    const {db, employeeId, inBackground} = this.core;
    const merged = await db.transaction(async transaction => {
      await saveCursor?.(transaction);
      return mergeChanges(transaction, changes, employeeId);
    });
    const goneIds = [...merged.removedIds, ...merged.deleted.map(message => message.id)];
    if (goneIds.length > 0) {
      inBackground(this.files.forget(goneIds));
    }
    await this.show([...merged.changedChatIds]);
    if (merged.deleted.length > 0) {
      this.events.emit('deleted', merged.deleted.map(fromServer));
    }
    return merged;
  }

  async announceArrivals(added: Message[]): Promise<void> {
    const unread = await readUnreadAmong(this.core.db, added);
    if (unread.length > 0) {
      this.events.emit('arrived', unread.map(fromServer));
    }
  }

  /** For a change that starts on this phone. */
  async change(conversationId: string, write: (db: SqlQueries) => Promise<void>): Promise<void> {
    await this.core.db.transaction(write);
    await this.show([conversationId]);
  }

  /** Reads these chats, and their open threads, into the store. */
  show(conversationIds: string[]): Promise<void> {
    return this.read(conversationIds, conversationIds);
  }

  /** The same for a change that touches no message, such as a draft's. */
  showRows(conversationIds: string[]): Promise<void> {
    return this.read(conversationIds, []);
  }

  private async read(conversationIds: string[], threadIds: string[]): Promise<void> {
    const {db, employeeId, store} = this.core;
    if (conversationIds.length === 0) {
      return;
    }
    await db.transaction(async transaction => {
      for (const id of threadIds) {
        await this.threads.refresh(id, transaction);
      }
      const chats = await readChats(transaction, conversationIds, employeeId);
      store.dispatch(chatsRead({conversationIds, chats}));
    });
    this.events.emit('changed', conversationIds);
  }

  private async fetchOlder(conversationId: string): Promise<void> {
    const start = await readHistoryStart(this.core.db, conversationId);
    if (start.messageId === null) {
      return;
    }
    const {messages, hasMore} = await fetchHistory(this.core.http, conversationId, start.messageId);
    const [oldest] = messages;
    const messageId = hasMore && oldest ? oldest.id : null;
    const newStart = {conversationId, seq: oldest?.seq ?? start.seq, messageId};
    await this.merge({messages, historyStarts: [newStart]});
  }
}
