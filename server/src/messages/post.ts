import type {
  FileFacts,
  KindAndPayload,
  Message,
  NewMessage,
  SystemPayload,
} from '@earshot/protocol';

interface SystemMessage extends Pick<NewMessage, 'id' | 'conversationId' | 'body'> {
  kind: 'system';
  payload: SystemPayload;
  attachmentId?: null;
}

/** A message that someone wants stored. */
export interface Post {
  senderId: string;
  draft: NewMessage | SystemMessage;
}

function kindAndPayloadOf({draft}: Post, file?: FileFacts): KindAndPayload | undefined {
  switch (draft.kind) {
    case 'text':
      return {kind: 'text', payload: null};
    case 'link':
    case 'location':
    case 'meeting':
    case 'contact':
    case 'system':
      return draft;
    default:
      return file && {kind: draft.kind, payload: {...draft.payload, ...file}};
  }
}

/** Undefined for a kind that carries a file, when it has none. */
export function composeMessage(
  post: Post,
  {seq, createdAt}: Pick<Message, 'seq' | 'createdAt'>,
  file?: FileFacts,
): Message | undefined {
  const {senderId, draft} = post;
  const kindAndPayload = kindAndPayloadOf(post, file);
  if (!kindAndPayload) {
    return undefined;
  }
  return {
    ...kindAndPayload,
    id: draft.id,
    conversationId: draft.conversationId,
    senderId,
    seq,
    body: draft.body ?? null,
    attachmentId: draft.attachmentId ?? null,
    createdAt,
    deletedAt: null,
    tick: 'sent',
  };
}
