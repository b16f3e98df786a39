import type {Request, Response} from 'express';
import {pipeline} from 'node:stream/promises';

import {UNKNOWN_MIME} from '@earshot/protocol';

import type {ByteRange} from '../gateways/fileStore';
import {Refusal, notFound} from '../refusal';
import type {Services} from '../services';
import {factsOf} from './fileFacts';
import {type SealedFile, readSealed} from './sealedFiles';
import type {FileAddress} from './signedUrls';

/** Files share the dashboard's origin, so only types that cannot be a page or a script are named. */
const INERT_MIME =
  /^(image\/(jpeg|png|gif|webp|heic)|(audio|video)\/[\w.-]+|application\/pdf|text\/(plain|csv))$/;

interface Download extends SealedFile {
  fileName: string;
  mime: string;
}

async function findDownload({db, keys}: Services, {id, part}: FileAddress): Promise<Download> {
  const attachment = await db.Attachment.findByPk(id);
  if (!attachment?.storageKey) {
    throw notFound('attachment');
  }
  const {companyId, storageKey, thumbKey, thumbBytes} = attachment;
  if (part === 'content') {
    return {companyId, storageKey, ...factsOf(await keys.forCompany(companyId), attachment)};
  }
  if (!thumbKey || !thumbBytes) {
    throw notFound('thumbnail');
  }
  const thumbnail = {fileName: 'thumbnail.jpg', mime: 'image/jpeg'};
  return {...thumbnail, companyId, storageKey: thumbKey, sizeBytes: thumbBytes};
}

/** Null means the whole file, which HTTP allows in answer to several ranges or a malformed one. */
function askedRange(req: Request, res: Response, sizeBytes: number): ByteRange | null {
  const ranges = req.range(sizeBytes, {combine: true});
  // Express also calls it unsatisfiable to ask for more last bytes than the file has.
  if (ranges === -1 && !req.get('Range')?.startsWith('bytes=-')) {
    res.set('Content-Range', `bytes */${sizeBytes}`);
    throw new Refusal(416, 'out_of_range', 'The file has no such part');
  }
  if (!Array.isArray(ranges) || ranges.type !== 'bytes' || ranges.length > 1) {
    return null;
  }
  return ranges[0] ?? null;
}

function ignoreHangUp(error: NodeJS.ErrnoException): void {
  // A phone that cancels a download is no fault.
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE' && error.code !== 'ERR_STREAM_UNABLE_TO_PIPE') {
    throw error;
  }
}

function withHeaders(res: Response, file: Download, range: ByteRange | null): Response {
  if (range) {
    res.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  return res.attachment(file.fileName).set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : file.sizeBytes,
    'Content-Security-Policy': "sandbox; default-src 'none'",
    'Content-Type': INERT_MIME.test(file.mime) ? file.mime : UNKNOWN_MIME,
  });
}

export async function sendFile(
  services: Services,
  address: FileAddress,
  req: Request,
  res: Response,
): Promise<void> {
  const file = await findDownload(services, address);
  const range = askedRange(req, res, file.sizeBytes);
  if (req.method === 'HEAD' || file.sizeBytes === 0) {
    withHeaders(res, file, range).end();
    return;
  }
  await readSealed(services, file, range ?? {start: 0, end: file.sizeBytes - 1}, content =>
    pipeline(content, withHeaders(res, file, range)).catch(ignoreHangUp),
  );
}
