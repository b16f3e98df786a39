import type {Attributes} from 'sequelize';

import type {Message} from '@earshot/protocol';

import {seal, unseal} from '../encryption/cipher';
import type {MessageRow} from './models';

export type StoredMessage = Attributes<MessageRow>;

const NO_CONTENT = {body: null, payload: null};

/** JSON escapes what UTF-8 cannot carry, such as half an emoji, so any text comes back the same. */
export function sealContent(
  key: Buffer,
  {id, body, payload}: Pick<Message, 'id' | 'body' | 'payload'>,
): Buffer {
  return seal(key, `message:${id}`, JSON.stringify({body, payload}));
}

export function toMessage(key: Buffer, row: StoredMessage, viewerId: string): Message {
  const {id, content} = row;
  return {
    id,
    conversationId: row.conversationId,
    senderId: row.senderId,
    seq: Number(row.seq),
    kind: row.kind,
    ...(content ? JSON.parse(unseal(key, `message:${id}`, content).toString()) : NO_CONTENT),
    attachmentId: row.attachmentId,
    createdAt: row.createdAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
    tick: row.senderId === viewerId ? row.tick : 'sent',
  };
}
