import {MEDIA_KINDS, type MediaKind, newMessage} from '@earshot/protocol';

import {Refused} from '../apis/failure';
import type {SessionCore} from '../session/sessionCore';
import type {ChatMessage, ChatMessageOf, OutgoingMessage} from './types';

export function needsUpload(message: ChatMessage): message is ChatMessageOf<MediaKind> {
  return message.attachmentId === null && MEDIA_KINDS.some(kind => kind === message.kind);
}

/** Refuses at once what the server would, so that the person still has what they typed. */
export function composeMessage(core: SessionCore, outgoing: OutgoingMessage): ChatMessage {
  const message = {
    id: outgoing.id ?? core.services.random.uuid(),
    conversationId: outgoing.conversationId,
    senderId: core.employeeId,
    kind: outgoing.kind,
    body: outgoing.body ?? null,
    payload: outgoing.payload ?? null,
    attachmentId: outgoing.attachmentId ?? null,
    createdAt: new Date(core.socket.serverNow()).toISOString(),
    deletedAt: null,
    seq: null,
    localState: 'queued',
    tick: 'sending',
    failure: null,
  } as ChatMessage;

  // A file has no id until it has been uploaded, and any id serves for the check.
  const attachmentId = needsUpload(message) ? message.id : outgoing.attachmentId;
  const [issue] = newMessage.safeParse({...message, attachmentId}).error?.issues ?? [];
  if (issue) {
    throw new Refused({code: 'invalid', message: issue.message});
  }
  return message;
}
