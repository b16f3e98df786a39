import express, {type Request, type RequestHandler, Router} from 'express';
import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import {
  FILE_TOO_LARGE,
  MAX_ATTACHMENT_BYTES,
  SIGNED_URL_LIFETIME_MS,
  newAttachmentRequest,
} from '@earshot/protocol';
import type {Clock} from '@earshot/server/src/gateways/clock';
import {readJson} from '@earshot/server/src/http/readJson';
import {Refusal, notFound} from '@earshot/server/src/refusal';

const readBytes = express.raw({type: () => true, limit: MAX_ATTACHMENT_BYTES});

/** Attachments as plain files in a folder, behind links that expire. */
export function fakeFileRoutes(
  folder: string,
  clock: Clock,
  requireSession: RequestHandler,
): Router {
  const uploadedIds = new Set<string>();
  const links = new Map<string, {id: string; expiresAt: number}>();

  function linkTo(id: string, req: Request): string {
    const key = randomUUID();
    links.set(key, {id, expiresAt: clock.now() + SIGNED_URL_LIFETIME_MS});
    return `http://${req.host}/files/${key}`;
  }

  function idBehind(key: string): string {
    const link = links.get(key);
    if (!link || link.expiresAt < clock.now()) {
      throw new Refusal(403, 'link_expired', 'This link has expired');
    }
    return link.id;
  }

  return Router()
    .use('/attachments', requireSession, readJson)
    .post('/attachments', (req, res) => {
      if (newAttachmentRequest.parse(req.body).size > MAX_ATTACHMENT_BYTES) {
        throw new Refusal(413, FILE_TOO_LARGE.code, FILE_TOO_LARGE.message);
      }
      const id = randomUUID();
      res.json({id, uploadUrl: linkTo(id, req)});
    })
    .get('/attachments/:id/url', (req, res) => {
      if (!uploadedIds.has(req.params.id)) {
        throw notFound('file');
      }
      res.json({url: linkTo(req.params.id, req)});
    })
    .put('/files/:key', readBytes, async (req, res) => {
      const id = idBehind(req.params.key);
      await writeFile(path.join(folder, id), req.body);
      uploadedIds.add(id);
      res.json({id});
    })
    .get('/files/:key', (req, res) => res.sendFile(idBehind(req.params.key), {root: folder}));
}
