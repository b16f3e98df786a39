import type {Transaction} from 'sequelize';

import type {Conversation, SyncPage} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {queryRows} from '../db/queryRows';
import {notFound} from '../refusal';
import type {Services} from '../services';

interface Membership extends Omit<
  Conversation,
  'businessGroupId' | 'lastMessageAt' | 'lastReadAt'
> {
  hasLeft: boolean;
  lastMessageAt: Date;
  lastReadAt: Date | null;
}

/** SQL for the present members of the row named `conversation`. JSON parses faster than an array. */
export const MEMBER_IDS = `(
  SELECT coalesce(json_agg(employee_id ORDER BY employee_id), '[]') FROM conversation_members
  WHERE conversation_id = conversation.id AND NOT has_left
) AS "memberIds"`;

const MEMBERSHIPS = `
  SELECT conversation.id, company_id AS "companyId", kind, title, created_by AS "createdBy",
         ${MEMBER_IDS}, has_left AS "hasLeft", muted, last_read_at AS "lastReadAt",
         joined_seq::float8 AS "joinedSeq", read_seq::float8 AS "readSeq",
         coalesce(
           (SELECT created_at FROM messages WHERE conversation_id = conversation.id
            ORDER BY seq DESC LIMIT 1),
           conversation.created_at
         ) AS "lastMessageAt"
  FROM conversation_members member JOIN conversations conversation ON id = conversation_id
  WHERE member.employee_id = $employeeId`;

function toConversation({hasLeft, ...row}: Membership): Conversation {
  return {
    ...row,
    businessGroupId: row.kind === 'business_group' ? row.id : null,
    lastMessageAt: row.lastMessageAt.toISOString(),
    lastReadAt: row.lastReadAt?.toISOString() ?? null,
  };
}

/** Finds it only for one of its members. */
export async function findConversation(
  {db}: Services,
  {employeeId}: Caller,
  id: string,
  transaction?: Transaction,
): Promise<Conversation> {
  const [membership] = await queryRows<Membership>(
    db,
    `${MEMBERSHIPS} AND conversation.id = $id AND NOT has_left`,
    {employeeId, id},
    transaction,
  );
  if (!membership) {
    throw notFound('conversation');
  }
  return toConversation(membership);
}

export async function listChangedConversations(
  {db}: Services,
  {employeeId}: Caller,
  afterSeq: number,
): Promise<Pick<SyncPage, 'conversations' | 'leftConversationIds'>> {
  const memberships = await queryRows<Membership>(
    db,
    `${MEMBERSHIPS}
     AND (member.changed_seq > $afterSeq OR conversation.changed_seq > $afterSeq AND NOT has_left)`,
    {employeeId, afterSeq},
  );
  return {
    conversations: memberships.filter(({hasLeft}) => !hasLeft).map(toConversation),
    leftConversationIds: memberships.filter(({hasLeft}) => hasLeft).map(({id}) => id),
  };
}
