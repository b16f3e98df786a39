import {isAxiosError} from 'axios';

import {DAY_MS, FILE_TOO_LARGE, type FileFacts, type MediaPayload} from '@earshot/protocol';

import {createAttachment} from '../apis/attachments';
import {NO_CONNECTION, Refused, failureOf} from '../apis/failure';
import type {Files, Transfer} from '../device/media/types';
import type {SessionCore} from '../session/sessionCore';
import {contentOf, thumbnailOf} from './mediaFile';
import {TransferBroken, type Transfers} from './transfers';

/** The server keeps an unsent upload for longer than this. */
const UPLOAD_GOOD_FOR_MS = DAY_MS;
const FILE_GONE = {code: 'file_gone', message: 'This file is no longer on the phone'};

interface Outgoing extends Omit<FileFacts, 'hasThumbnail'> {
  uri: string;
  thumbnailUri: string | null;
}

function refuseIfFinal(error: unknown): never {
  const isFinal = isAxiosError(error) && (error.status === 400 || error.status === 413);
  throw isFinal ? new Refused(failureOf(error)) : error;
}

async function put(files: Files, uri: string, url: string, transfer: Transfer): Promise<void> {
  const {status} = await files.upload(uri, url, transfer).catch(cause => {
    throw new TransferBroken(NO_CONNECTION.message, {cause});
  });
  if (status === 413) {
    throw new Refused(FILE_TOO_LARGE);
  }
  if (status >= 300) {
    throw new TransferBroken('The server could not store this file');
  }
}

/** Each call asks for new upload URLs, so a retry never meets an expired one. */
export async function uploadFile(
  {http, services}: SessionCore,
  {uri, thumbnailUri, fileName, mime, sizeBytes: size}: Outgoing,
  transfer: Transfer,
): Promise<string> {
  const {files} = services.media;
  const attachment = await createAttachment(http, {fileName, mime, size}).catch(refuseIfFinal);
  if (thumbnailUri) {
    await put(files, thumbnailUri, attachment.thumbnailUploadUrl, {signal: transfer.signal});
  }
  await put(files, uri, attachment.uploadUrl, transfer);
  return attachment.id;
}

/** Uploads the files of messages in the outbox, once each however often a send is tried. */
export class Uploads {
  private readonly finished = new Map<string, {attachmentId: string; goodUntilMs: number}>();

  constructor(
    private readonly core: SessionCore,
    private readonly transfers: Transfers,
  ) {}

  async ensure(id: string, payload: MediaPayload): Promise<string> {
    const {clock, media} = this.core.services;
    const earlier = this.finished.get(id);
    if (earlier && clock.now() < earlier.goodUntilMs) {
      return earlier.attachmentId;
    }
    const {key, path} = contentOf({id, payload});
    const uri = media.files.find(path);
    if (!uri) {
      throw new Refused(FILE_GONE);
    }
    const file = {...payload, uri, thumbnailUri: media.files.find(thumbnailOf({id}).path)};
    const attachmentId = await this.transfers.run(key, transfer =>
      uploadFile(this.core, file, transfer),
    );
    this.finished.set(id, {attachmentId, goodUntilMs: clock.now() + UPLOAD_GOOD_FOR_MS});
    return attachmentId;
  }
}
