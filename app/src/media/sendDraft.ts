import {type MediaPayload, tidyFileName} from '@earshot/protocol';

import type {Session} from '../session/openSession';
import {type Draft, discardDraft, shrinkPhoto} from './drafts';
import {contentOf, thumbnailOf} from './mediaFile';

/** The files are kept before the message is queued, so the outbox finds them after a restart. */
async function queue(
  {messenger, services}: Session,
  conversationId: string,
  {kind, file, details, thumbnailUri}: Draft,
  body?: string,
): Promise<void> {
  const {files, videos} = services.media;
  const id = services.random.uuid();
  const payload: MediaPayload = {
    ...details,
    fileName: tidyFileName(file.fileName) || 'File',
    mime: file.mime,
    sizeBytes: await files.sizeOf(file.uri),
    hasThumbnail: thumbnailUri !== undefined,
  };
  try {
    const keptUri = await files.keep(file.uri, contentOf({id, payload}).path);
    if (kind === 'video') {
      videos.removeTags(keptUri);
    }
    if (thumbnailUri) {
      await files.keep(thumbnailUri, thumbnailOf({id}).path);
    }
    await messenger.send({id, conversationId, kind, body, payload});
  } catch (error) {
    files.removeFolder(id);
    throw error;
  }
}

/** Puts a draft in the outbox. After a failure the draft is still there to send again. */
export async function sendDraft(
  session: Session,
  conversationId: string,
  draft: Draft,
  caption?: string | null,
): Promise<void> {
  const device = session.services.media;
  const body = caption?.trim() || undefined;
  if (draft.kind === 'image') {
    const shrunk = await shrinkPhoto(device, draft);
    await queue(session, conversationId, shrunk, body).finally(() => discardDraft(device, shrunk));
  } else {
    await queue(session, conversationId, draft, body);
  }
  discardDraft(device, draft);
}
