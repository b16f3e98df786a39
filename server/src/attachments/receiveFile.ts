import {randomUUID} from 'node:crypto';

import {DAY_MS, FILE_TOO_LARGE, MAX_THUMBNAIL_BYTES} from '@earshot/protocol';

import {queryRows} from '../db/queryRows';
import {Refusal, notFound} from '../refusal';
import type {Services} from '../services';
import {type SealedFile, checkDeclaredSize, writeSealed} from './sealedFiles';
import type {Bytes} from './segments';
import type {FileAddress} from './signedUrls';

interface Upload {
  content: Bytes;
  /** What the sender says is coming, where it says. */
  lengthBytes?: number;
}

type Announced = Pick<SealedFile, 'companyId' | 'sizeBytes'>;

/** A part is written once, and never after the attachment was sent. */
const TAKE_FILE = {
  content: 'SET storage_key = $storageKey WHERE storage_key IS NULL',
  thumbnail: 'SET thumb_key = $storageKey, thumb_bytes = $sizeBytes WHERE thumb_key IS NULL',
};

function contentSize(attachment: Announced, {lengthBytes}: Upload): number {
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

/**
 * Finds the attachment and lists the key as stray, in one trip. This commit does not wait for the
 * disk: PostgreSQL flushes it within a second, and in any case before the one that takes the file.
 */
async function reserve({db, clock}: Services, id: string, storageKey: string): Promise<Announced> {
  const [attachment] = await queryRows<Announced>(
    db,
    `WITH found AS (SELECT company_id, size_bytes FROM attachments WHERE id = $id),
     listed AS (
       INSERT INTO stray_files (storage_key, remove_at) SELECT $storageKey, $removeAt FROM found
     )
     SELECT company_id AS "companyId", size_bytes AS "sizeBytes",
       set_config('synchronous_commit', 'off', true)
     FROM found`,
    {id, storageKey, removeAt: new Date(clock.now() + DAY_MS)},
  );
  if (!attachment) {
    throw notFound('attachment');
  }
  return attachment;
}

async function attach({db}: Services, {id, part}: FileAddress, file: SealedFile): Promise<void> {
  const attached = await queryRows(
    db,
    `WITH attached AS (
       UPDATE attachments ${TAKE_FILE[part]} AND id = $id AND expires_at IS NOT NULL RETURNING id
     )
     DELETE FROM stray_files USING attached WHERE storage_key = $storageKey RETURNING id`,
    {...file, id},
  );
  if (attached.length === 0) {
    throw new Refusal(409, 'already_uploaded', 'This file has already been uploaded');
  }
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
  const storageKey = randomUUID();
  const attachment = await reserve(services, address.id, storageKey);
  try {
    const sizeBytes =
      address.part === 'content' ? contentSize(attachment, upload) : thumbnailSize(upload);
    const file: SealedFile = {companyId: attachment.companyId, storageKey, sizeBytes};
    await writeSealed(services, file, upload.content);
    await attach(services, address, file);
  } catch (error) {
    await db.StrayFile.update({removeAt: new Date(clock.now())}, {where: {storageKey}});
    throw error;
  }
}
