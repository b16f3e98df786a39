import {z} from 'zod';

import {type Instant, idField, lineField, optionalLineField} from './fields';
import {MAX_GROUP_MEMBERS} from './limits';

export const GROUP_TOO_LARGE = `Groups are limited to ${MAX_GROUP_MEMBERS} members`;

export type ConversationKind = 'direct' | 'group' | 'business_group';

/** A conversation as one of its members sees it. */
export interface Conversation {
  id: string;
  companyId: string;
  kind: ConversationKind;
  title: string | null;
  businessGroupId: string | null;
  /** A deactivated employee stays among them, in case they are let back in. */
  memberIds: string[];
  /** When it was created, until it has a message. */
  lastMessageAt: Instant;
  createdBy: string;
  muted: boolean;
  lastReadAt: Instant | null;
  /** This member sees the messages after this place in the server's order. */
  joinedSeq: number;
  /** Other people's messages after this place are unread. */
  readSeq: number;
}

/**
 * Half of each person's random id. Both phones and the server arrive at the same one, so a direct
 * chat can be started offline, and by both people at once.
 */
export function directConversationId(oneId: string, otherId: string): string {
  const [low, high] = oneId < otherId ? [oneId, otherId] : [otherId, oneId];
  const half = low.length / 2;
  return low.slice(0, half) + high.slice(half);
}

export const memberIdsField = z
  .array(idField)
  .overwrite(ids => [...new Set(ids)])
  .max(MAX_GROUP_MEMBERS, GROUP_TOO_LARGE);

/** `POST /conversations/:id/members` */
export const addMembersRequest = z.object({
  memberIds: memberIdsField.min(1, 'Choose at least one colleague'),
});

/** `POST /conversations`. One other person and no title make a direct chat. */
export const newConversationRequest = addMembersRequest.extend({
  title: optionalLineField,
  /** Repeating one answers with the group that it made the first time. */
  requestId: idField.optional(),
});
export type NewConversationRequest = z.output<typeof newConversationRequest>;

/** `PATCH /conversations/:id` */
export const conversationChanges = z.object({
  title: lineField.min(1, 'Enter a title').optional(),
  muted: z.boolean().optional(),
});
export type ConversationChanges = z.output<typeof conversationChanges>;
