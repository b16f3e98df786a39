import type {Request} from 'express';

import {
  MINUTE_MS,
  type NewAttachment,
  SECOND_MS,
  newAttachmentRequest,
  profilePhotoRequest,
} from '@earshot/protocol';

import {toEmployee} from '../employees/toEmployee';
import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import {downloadUrls} from './access';
import {createAttachment} from './createAttachment';
import {sweepFiles} from './discard';
import {setProfilePhoto} from './profilePhoto';
import {receiveFile} from './receiveFile';
import {sendFile} from './sendFile';
import {type FileAddress, checkSignedUrl, signedUrl} from './signedUrls';

const SWEEP_EVERY_MS = 10 * SECOND_MS;
const STALLED_TRANSFER_MS = MINUTE_MS;

async function receiveBody(services: Services, address: FileAddress, req: Request): Promise<void> {
  const length = req.get('Content-Length');
  // The request outlives a refusal and is drained, or the sender would never read the reason.
  const content = req.iterator({destroyOnReturn: false});
  try {
    await receiveFile(services, address, {
      content,
      lengthBytes: length ? Number(length) : undefined,
    });
  } finally {
    req.resume();
  }
}

export function attachmentsFeature(services: Services): Feature {
  return {
    routes({open, signedIn}) {
      signedIn.post('/attachments', async (req, res) => {
        const request = newAttachmentRequest.parse(req.body);
        const id = await createAttachment(services, callerOf(res), request);
        res.json({
          id,
          uploadUrl: signedUrl(services, 'PUT', {id, part: 'content'}),
          thumbnailUploadUrl: signedUrl(services, 'PUT', {id, part: 'thumbnail'}),
        } satisfies NewAttachment);
      });
      signedIn.get('/attachments/:id/url', async (req, res) => {
        res.json(await downloadUrls(services, callerOf(res), req.params.id));
      });

      open.put('/files/:id/:part', async (req, res) => {
        const address = checkSignedUrl(services, 'PUT', {...req.query, ...req.params});
        req.setTimeout(STALLED_TRANSFER_MS);
        await receiveBody(services, address, req);
        res.json({id: address.id});
      });
      open.get('/files/:id/:part', async (req, res) => {
        const address = checkSignedUrl(services, 'GET', {...req.query, ...req.params});
        req.setTimeout(STALLED_TRANSFER_MS);
        await sendFile(services, address, req, res);
      });

      signedIn.put('/me/photo', async (req, res) => {
        const {attachmentId} = profilePhotoRequest.parse(req.body);
        const employee = await setProfilePhoto(services, callerOf(res), attachmentId);
        res.json({employee: toEmployee(employee)});
      });
      signedIn.delete('/me/photo', async (_req, res) => {
        res.json({employee: toEmployee(await setProfilePhoto(services, callerOf(res), null))});
      });
    },
    sweeps: [{name: 'files', everyMs: SWEEP_EVERY_MS, run: () => sweepFiles(services)}],
  };
}
