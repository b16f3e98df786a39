import type {
  Conversation,
  Instant,
  KindAndPayload,
  MediaPayload,
  Message,
  MessageKind,
  Tick,
} from '@earshot/protocol';

export type LocalState = 'queued' | 'sending' | 'sent' | 'failed';

/** The five ticks. */
export type ShownTick = 'sending' | Tick;

type MessageFacts = Pick<
  Message,
  'id' | 'conversationId' | 'senderId' | 'body' | 'attachmentId' | 'createdAt' | 'deletedAt'
>;

/** A message as this phone holds it, whether or not the server has it yet. */
export type ChatMessage = KindAndPayload &
  MessageFacts & {
    /** Null until the server has stored it. */
    seq: number | null;
    localState: LocalState;
    /** Means something only on the employee's own messages. */
    tick: ShownTick;
    /** Why it failed, in words to show. */
    failure: string | null;
  };

export type ChatMessageOf<Kind extends MessageKind> = ChatMessage & {kind: Kind};

export type OutgoingMessage = {
  /** For a sender that has to know the id beforehand. */
  id?: string;
  conversationId: string;
  body?: string | null;
  /** For a file that the server holds already. Any other is uploaded on the way. */
  attachmentId?: string | null;
} & ({kind: 'text'; payload?: null} | Exclude<KindAndPayload, {kind: 'text' | 'system'}>);

export type ChatDetails = Pick<
  Conversation,
  'id' | 'kind' | 'title' | 'memberIds' | 'muted' | 'createdBy'
>;

/** A row of the Chats tab. */
export interface Chat extends ChatDetails {
  /** The other person in a direct chat. */
  peerId: string | null;
  lastMessage: ChatMessage | null;
  lastMessageAt: Instant;
  unreadCount: number;
  draft: string;
}

/** The stretch of a chat's history that is on screen. */
export interface Thread {
  /** Oldest first, then any that are unsent. One that has not changed keeps its identity. */
  messages: ChatMessage[];
  hasOlder: boolean;
  /** True only when it was opened far back: at a search result, or behind many unread messages. */
  hasNewer: boolean;
  /** As it was when the chat was opened, so that its line stays put while it is read. */
  firstUnreadId: string | null;
}

/** Each is raised once the store shows the change. */
export interface MessengerEvents {
  /** Unread messages from other people were stored for the first time, live or by a sync. */
  arrived: [messages: ChatMessage[]];
  /** Messages were deleted for everyone. */
  deleted: [messages: ChatMessage[]];
  /** Something of these chats has changed. */
  changed: [conversationIds: string[]];
}

/** What the messenger needs done with the files that messages carry. */
export interface MessageFiles {
  /** Returns the attachment's id. Only a `Refused` is final. */
  upload(messageId: string, payload: MediaPayload): Promise<string>;
  forget(messageIds: string[]): Promise<void>;
}
