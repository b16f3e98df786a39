import {Readable} from 'node:stream';

import {FILE_TOO_LARGE, MAX_ATTACHMENT_BYTES} from '@earshot/protocol';

import {deriveKey} from '../encryption/deriveKey';
import type {ByteRange} from '../gateways/fileStore';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {type Bytes, sealSegments, sealedRange, sealedSize, unsealSegments} from './segments';

export interface SealedFile {
  companyId: string;
  storageKey: string;
  sizeBytes: number;
}

const cutShort = (): Refusal =>
  new Refusal(400, 'incomplete', 'Only part of the file arrived. Try again.');

export function checkSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new Refusal(413, FILE_TOO_LARGE.code, FILE_TOO_LARGE.message);
  }
}

export function checkDeclaredSize(actualBytes: number, declaredBytes: number): void {
  checkSizeLimit(actualBytes);
  if (actualBytes > declaredBytes) {
    throw new Refusal(413, FILE_TOO_LARGE.code, 'The file is larger than its declared size');
  }
  if (actualBytes < declaredBytes) {
    throw cutShort();
  }
}

async function* exactly(declaredBytes: number, content: Bytes): Bytes {
  let receivedBytes = 0;
  try {
    for await (const chunk of content) {
      receivedBytes += chunk.length;
      if (receivedBytes > declaredBytes) {
        break;
      }
      yield chunk;
    }
  } catch {
    // The sender's link broke, which is no fault of the server or its storage.
    throw cutShort();
  }
  checkDeclaredSize(receivedBytes, declaredBytes);
}

async function keyOf({keys}: Services, file: SealedFile): Promise<Buffer> {
  return deriveKey(await keys.forCompany(file.companyId), `file:${file.storageKey}`);
}

function storageFailed({log}: Services, error: unknown): Refusal {
  log.error({err: error}, 'The file store failed');
  return new Refusal(
    503,
    'storage_unavailable',
    'File storage is full or out of reach. Try again later.',
  );
}

export async function writeSealed(
  services: Services,
  file: SealedFile,
  content: Bytes,
): Promise<void> {
  const segments = sealSegments(await keyOf(services, file), exactly(file.sizeBytes, content));
  const sealed = Readable.from(segments, {objectMode: false});
  try {
    await services.files.write(file.storageKey, sealed, sealedSize(file.sizeBytes));
  } catch (error) {
    throw sealed.errored instanceof Refusal ? sealed.errored : storageFailed(services, error);
  } finally {
    sealed.destroy();
  }
}

/** The stored file is open for as long as `consume` runs. */
export async function readSealed(
  services: Services,
  file: SealedFile,
  range: ByteRange,
  consume: (content: Bytes) => Promise<void>,
): Promise<void> {
  const fileKey = await keyOf(services, file);
  const sealed = await services.files
    .read(file.storageKey, sealedRange(range, file.sizeBytes))
    .catch(error => Promise.reject(storageFailed(services, error)));
  await consume(unsealSegments(fileKey, sealed, range)).finally(() => sealed.destroy());
}
