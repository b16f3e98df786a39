import type {FileFacts} from '@earshot/protocol';

import {seal, unseal} from '../encryption/cipher';
import type {AttachmentRow} from './models';

const nameContext = (attachmentId: string): string => `attachment-name:${attachmentId}`;

export function sealFileName(companyKey: Buffer, attachmentId: string, fileName: string): Buffer {
  return seal(companyKey, nameContext(attachmentId), fileName);
}

export function factsOf(companyKey: Buffer, attachment: AttachmentRow): FileFacts {
  return {
    fileName: unseal(companyKey, nameContext(attachment.id), attachment.fileName).toString(),
    mime: attachment.mime,
    sizeBytes: attachment.sizeBytes,
    hasThumbnail: attachment.thumbKey !== null,
  };
}
