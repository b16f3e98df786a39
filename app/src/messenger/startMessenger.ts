import type {EventEmitter} from 'eventemitter3';

import type {MessageKind, Receipt} from '@earshot/protocol';

import {fetchReceipts} from '../apis/chats';
import type {Cancel} from '../device/types';
import {chatsCleared} from '../redux/chatsSlice';
import type {SessionCore} from '../session/sessionCore';
import {type ChatActions, createChatActions} from './chatActions';
import {ChatStore} from './chatStore';
import {canDelete, deleteForEveryone} from './deleteForEveryone';
import {followServer} from './followServer';
import {markRead} from './markRead';
import {Outbox} from './outbox';
import {ReceiptSender} from './receiptSender';
import {readChatIds} from './tables/chats';
import {findByKind, searchMessages} from './tables/messages';
import {countUnsent} from './tables/outbox';
import type {Threads} from './threads';
import type {
  ChatMessage,
  ChatMessageOf,
  MessageFiles,
  MessengerEvents,
  OutgoingMessage,
} from './types';

export interface Messenger extends ChatActions {
  threads: Pick<Threads, 'open' | 'loadOlder' | 'loadNewer' | 'showLatest'>;
  /** Resolves once the message is safe in the outbox. */
  send(message: OutgoingMessage): Promise<void>;
  /** Puts a failed message back at the end of the queue. */
  retry(messageId: string): Promise<void>;
  /** Drops a message that has not been sent. */
  discard(messageId: string): Promise<void>;
  countUnsent(): Promise<number>;
  canDelete(message: ChatMessage): boolean;
  deleteForEveryone(messageId: string): Promise<void>;
  /** Takes the messages that are visible. It does nothing unless the app is in front. */
  markRead(messageIds: string[]): Promise<void>;
  fetchReceipts(messageId: string): Promise<Receipt[]>;
  search(text: string): Promise<ChatMessage[]>;
  findByKind<Kind extends Exclude<MessageKind, 'text'>>(
    kind: Kind,
    sinceMs: number,
  ): Promise<ChatMessageOf<Kind>[]>;
  sync(): Promise<void>;
  on<T extends keyof MessengerEvents>(
    type: T,
    listener: EventEmitter.EventListener<MessengerEvents, T>,
  ): Cancel;
}

export async function startMessenger(core: SessionCore, files: MessageFiles): Promise<Messenger> {
  const {db, http, store} = core;
  const chats = new ChatStore(core, files);
  store.dispatch(chatsCleared());
  await chats.show(await readChatIds(db));

  const sync = await followServer(core, chats);
  const outbox = new Outbox(core, chats, files);
  await outbox.start();
  new ReceiptSender(core, 'delivered').start(chats);
  new ReceiptSender(core, 'read').start(chats);

  return {
    ...createChatActions(core, chats, sync),
    threads: chats.threads,
    send: message => outbox.send(message),
    retry: messageId => outbox.retry(messageId),
    discard: messageId => outbox.discard(messageId),
    countUnsent: () => countUnsent(db),
    canDelete: message => canDelete(core, message),
    deleteForEveryone: messageId => deleteForEveryone(core, messageId),
    markRead: messageIds => markRead(core, chats, messageIds),
    fetchReceipts: messageId => fetchReceipts(http, messageId),
    search: text => searchMessages(db, text),
    findByKind: (kind, sinceMs) => findByKind(db, kind, sinceMs),
    sync,
    on(type, listener) {
      chats.events.on(type, listener);
      return () => chats.events.off(type, listener);
    },
  };
}
