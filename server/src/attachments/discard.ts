import {type Attributes, Op, type Transaction, type WhereOptions} from 'sequelize';

import type {Services} from '../services';
import type {AttachmentRow} from './models';

const SWEEP_BATCH = 500;

/** The rows go at once, and with them every signed URL. The files follow in the next sweep. */
export async function discardWhere(
  {db, clock}: Services,
  where: WhereOptions<Attributes<AttachmentRow>>,
  transaction: Transaction,
): Promise<void> {
  const attachments = await db.Attachment.findAll({
    attributes: ['id', 'storageKey', 'thumbKey'],
    where,
    order: ['id'],
    lock: true,
    transaction,
  });
  if (attachments.length === 0) {
    return;
  }
  const files = attachments
    .flatMap(attachment => [attachment.storageKey, attachment.thumbKey])
    .filter(storageKey => storageKey !== null)
    .map(storageKey => ({storageKey, removeAt: new Date(clock.now())}));
  await db.StrayFile.bulkCreate(files, {transaction});
  await db.Attachment.destroy({where: {id: attachments.map(({id}) => id)}, transaction});
}

export function discardAttachments(
  services: Services,
  messageIds: string[],
  transaction: Transaction,
): Promise<void> {
  return discardWhere(services, {messageId: messageIds}, transaction);
}

/** Everything that an erased employee uploaded, their profile photo included. */
export function discardFilesOf(
  services: Services,
  employeeId: string,
  transaction: Transaction,
): Promise<void> {
  return discardWhere(services, {uploaderId: employeeId}, transaction);
}

/** Removes abandoned uploads, and every file that nothing points to any more. */
export async function sweepFiles(services: Services): Promise<void> {
  const {db, clock, files} = services;
  const isDue = (): {[Op.lte]: Date} => ({[Op.lte]: new Date(clock.now())});
  await db.transaction(transaction => discardWhere(services, {expiresAt: isDue()}, transaction));
  // A row outlives its file, so a store that is down is asked again in the next sweep.
  for (const stray of await db.StrayFile.findAll({
    where: {removeAt: isDue()},
    limit: SWEEP_BATCH,
  })) {
    await files.remove(stray.storageKey);
    await stray.destroy();
  }
}
