import {Op, type Transaction} from 'sequelize';

import {DELETE_WINDOW_MS} from '@earshot/protocol';

import {discardAttachments} from '../attachments/discard';
import type {Caller} from '../auth/caller';
import {findConversation} from '../conversations/access';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {askToSync} from '../sync/askToSync';
import {inChangeOrder, reserveSeqs} from '../sync/changeCounter';
import {findMessage} from './access';

/** Each takes a place of its own in the order of changes, so that a sync can page through them. */
async function eraseContent(
  services: Services,
  companyId: string,
  ids: string[],
  transaction: Transaction,
): Promise<void> {
  const firstSeq = await reserveSeqs(services, companyId, ids.length, transaction);
  await services.db.sequelize.query(
    `UPDATE messages
     SET kind = 'text', content = NULL, attachment_id = NULL,
         deleted_at = $now, deleted_seq = $firstSeq + erased.number - 1
     FROM unnest($ids::uuid[]) WITH ORDINALITY erased (id, number)
     WHERE messages.id = erased.id AND deleted_at IS NULL`,
    {bind: {ids, firstSeq, now: new Date(services.clock.now())}, transaction},
  );
  await discardAttachments(services, ids, transaction);
}

export async function deleteMessage(services: Services, caller: Caller, id: string): Promise<void> {
  const {companyId} = caller;
  const {deleted, memberIds} = await inChangeOrder(
    services,
    companyId,
    async (_seq, transaction) => {
      const message = await findMessage(services, caller, id, transaction);
      if (message.senderId !== caller.employeeId || message.kind === 'system') {
        throw new Refusal(403, 'not_yours', 'You can delete only messages that you wrote');
      }
      if (services.clock.now() - Date.parse(message.createdAt) > DELETE_WINDOW_MS) {
        throw new Refusal(403, 'too_late', 'Messages can be deleted for one hour');
      }
      await eraseContent(services, companyId, [id], transaction);
      const chat = await findConversation(services, caller, message.conversationId, transaction);
      return {
        deleted: await findMessage(services, caller, id, transaction),
        memberIds: chat.memberIds,
      };
    },
  );
  // One event goes to everyone, and how far the message got is only for its sender to know.
  const data = {...deleted, tick: 'sent' as const};
  services.hub.toEmployees(companyId, memberIds, {type: 'message.deleted', data});
}

/** Deletes for everyone all that an employee ever sent. */
export async function eraseMessagesOf(
  services: Services,
  {companyId, employeeId}: Pick<Caller, 'companyId' | 'employeeId'>,
  transaction: Transaction,
): Promise<void> {
  const {ConversationMember, Message} = services.db;
  // Waits for any batch that is still storing something of theirs.
  await reserveSeqs(services, companyId, 0, transaction);
  const memberships = await ConversationMember.findAll({where: {employeeId}, transaction});
  const conversationId = memberships.map(membership => membership.conversationId);
  const messages = await Message.findAll({
    attributes: ['id'],
    where: {conversationId, senderId: employeeId},
    raw: true,
    transaction,
  });
  const readers = await ConversationMember.findAll({
    attributes: ['employeeId'],
    where: {conversationId, hasLeft: false},
    raw: true,
    transaction,
  });
  const messageIds = messages.map(message => message.id);
  const readerIds = readers.map(reader => reader.employeeId);
  await eraseContent(services, companyId, messageIds, transaction);
  askToSync(services, companyId, readerIds, transaction);
}

/** For a conversation that is losing its last member, so there is no phone to tell. */
export async function purgeMessagesIn(
  services: Services,
  conversationId: string,
  transaction: Transaction,
): Promise<void> {
  const {db} = services;
  const withFiles = await db.Message.findAll({
    attributes: ['id'],
    where: {conversationId, attachmentId: {[Op.ne]: null}},
    transaction,
  });
  const idsWithFiles = withFiles.map(message => message.id);
  await discardAttachments(services, idsWithFiles, transaction);
  await db.sequelize.query(
    `WITH purged AS (DELETE FROM messages WHERE conversation_id = $conversationId RETURNING id)
     DELETE FROM receipts USING purged WHERE message_id = purged.id`,
    {bind: {conversationId}, transaction},
  );
}
