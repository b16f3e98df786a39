import {randomUUID} from 'node:crypto';
import type {Transaction} from 'sequelize';

import {DAY_MS, FILE_TOO_LARGE, MAX_THUMBNAIL_BYTES} from '@earshot/protocol';

import {Refusal, notFound} from '../refusal';
import type {Services} from '../services';
import type {AttachmentRow} from './models';
import {type SealedFile, checkDeclaredSize, writeSealed} from './sealedFiles';
import type {Bytes} from './segments';
import type {FileAddress} from './signedUrls';

interface Upload {
  content: Bytes;
  /** What the sender says is coming, where it says. */
  lengthBytes?: number;
}

/** A part is written once, and never after the attachment was sent. */
async function findAwaiting(
  {db}: Services,
  {id, part}: FileAddress,
  transaction?: Transaction,
): Promise<AttachmentRow> {
  const attachment = await db.Attachment.findByPk(id, {lock: Boolean(transaction), transaction});
  if (!attachment) {
    throw notFound('attachment');
  }
  if (!attachment.expiresAt || (part === 'content' ? attachment.storageKey : attachment.thumbKey)) {
    throw new Refusal(409, 'already_uploaded', 'This file has already been uploaded');
  }
  return attachment;
}

function contentSize(attachment: AttachmentRow, {lengthBytes}: Upload): number {
  checkDeclaredSize(lengthBytes ?? attachment.sizeBytes, attachment.sizeBytes);
  return attachment.sizeBytes;
}

function thumbnailSize({lengthBytes}: Upload): number {
  if (!lengthBytes) {
    throw new Refusal(411, 'length_required', 'Send a thumbnail with its Content-Length');
  }
  if (lengthBytes > MAX_THUMBNAIL_BYTES) {
    throw new Refusal(413, FILE_TOO_LARGE.code, 'Thumbnails are limited to 256 KB');
  }
  return lengthBytes;
}

function attach(services: Services, address: FileAddress, file: SealedFile): Promise<void> {
  const {storageKey, sizeBytes} = file;
  return services.db.transaction(async transaction => {
    const attachment = await findAwaiting(services, address, transaction);
    await attachment.update(
      address.part === 'content' ? {storageKey} : {thumbKey: storageKey, thumbBytes: sizeBytes},
      {transaction},
    );
    await services.db.StrayFile.destroy({where: {storageKey}, transaction});
  });
}

/**
 * Each try writes under a key of its own, so two at once cannot mix. The key counts as stray until
 * the attachment takes it, so a node that dies mid-upload leaves nothing behind for good.
 */
export async function receiveFile(
  services: Services,
  address: FileAddress,
  upload: Upload,
): Promise<void> {
  const {db, clock} = services;
  const attachment = await findAwaiting(services, address);
  const file: SealedFile = {
    companyId: attachment.companyId,
    storageKey: randomUUID(),
    sizeBytes: address.part === 'content' ? contentSize(attachment, upload) : thumbnailSize(upload),
  };
  const {storageKey} = file;
  await db.StrayFile.create({storageKey, removeAt: new Date(clock.now() + DAY_MS)});
  try {
    await writeSealed(services, file, upload.content);
    await attach(services, address, file);
  } catch (error) {
    await db.StrayFile.update({removeAt: new Date(clock.now())}, {where: {storageKey}});
    throw error;
  }
}
