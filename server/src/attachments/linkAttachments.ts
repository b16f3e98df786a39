import {Op, type Transaction} from 'sequelize';

import type {FileFacts} from '@earshot/protocol';

import type {Services} from '../services';
import {factsOf} from './fileFacts';
import type {AttachmentRow} from './models';

interface Claim {
  attachmentId: string;
  senderId: string;
  /** Null for a profile photo. */
  messageId: string | null;
}

/** Keeps an upload for good. Only its uploader can, once all of it has arrived, and only once. */
export async function claimAttachment(
  {db, clock}: Services,
  {attachmentId, senderId, messageId}: Claim,
  transaction: Transaction,
): Promise<AttachmentRow | undefined> {
  const [, [claimed]] = await db.Attachment.update(
    {messageId, expiresAt: null},
    {
      where: {
        id: attachmentId,
        uploaderId: senderId,
        storageKey: {[Op.ne]: null},
        expiresAt: {[Op.gt]: new Date(clock.now())},
      },
      returning: true,
      transaction,
    },
  );
  return claimed;
}

/** Returns each file's facts by message id. A message that is left out may not use its file. */
export async function linkAttachments(
  services: Services,
  claims: (Claim & {messageId: string})[],
  transaction: Transaction,
): Promise<Map<string, FileFacts>> {
  const linked = new Map<string, FileFacts>();
  for (const claim of claims) {
    const attachment = await claimAttachment(services, claim, transaction);
    if (attachment) {
      const companyKey = await services.keys.forCompany(attachment.companyId, transaction);
      linked.set(claim.messageId, factsOf(companyKey, attachment));
    }
  }
  return linked;
}
