import {z} from 'zod';

import type {Employee} from './accounts';
import type {Conversation} from './conversations';
import {type Instant, idField} from './fields';
import type {BusinessGroup} from './groups';
import type {Message} from './messages';

export const MAX_WATCHED_PEOPLE = 200;

/** The refusal of a cursor from after the backup that a server was restored to. Start afresh. */
export const UNKNOWN_CURSOR = 'unknown_cursor';

/** `GET /sync` and `GET /directory` */
export const cursorQuery = z.object({cursor: z.string().max(100).optional()});

export interface Page {
  cursor: string;
  hasMore: boolean;
}

/** `GET /sync`: what has changed for the caller, each record as it is now. */
export interface SyncPage extends Page {
  conversations: Conversation[];
  leftConversationIds: string[];
  /** New ones, deleted ones, and the caller's own whose tick has moved on. Oldest first. */
  messages: Message[];
  /** In a first sync, the oldest message that it brings of each conversation that has older ones. */
  historyStarts: {conversationId: string; messageId: string; seq: number}[];
}

/** Of two copies of a record, the one with the higher `seq` is the newer. */
export type DirectoryEmployee = Employee & {seq: number};
export type DirectoryGroup = BusinessGroup & {seq: number; isDeleted: boolean};

export interface DirectoryChanges {
  /** Deactivated ones too, without their numbers, since old messages still bear their names. */
  employees: DirectoryEmployee[];
  groups: DirectoryGroup[];
}

/** `GET /directory` */
export type DirectoryPage = Page & DirectoryChanges;

export interface Presence {
  employeeId: string;
  isOnline: boolean;
  lastSeenAt: Instant | null;
}

export const syncClientEvents = {
  /** Replaces the people whose presence this socket is told of. It is told at once how they are. */
  'presence.watch': z.object({
    employeeIds: z
      .array(idField)
      .max(MAX_WATCHED_PEOPLE, `Watch at most ${MAX_WATCHED_PEOPLE} people`),
  }),
};

export interface SyncServerEvents {
  /** Something has changed that only `GET /sync` tells. */
  'sync.needed': Record<string, never>;
  'directory.changed': DirectoryChanges;
  /** Too much has changed for an event. Each phone asks `GET /directory` at a moment of its own. */
  'directory.stale': Record<string, never>;
  presence: {people: Presence[]};
}
