import {DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {MessageKind, Tick} from '@earshot/protocol';

import type {StoredSeq} from '../conversations/models';
import type {Row} from '../db/row';

export interface MessageRow extends Row<MessageRow> {
  id: string;
  conversationId: string;
  senderId: string;
  seq: StoredSeq;
  kind: MessageKind;
  /** The body and the payload, sealed together. Null once deleted. */
  content: Buffer | null;
  attachmentId: string | null;
  createdAt: Date;
  deletedAt: Date | null;
  tick: Tick;
}

export interface MessageModels {
  Message: ModelStatic<MessageRow>;
}

export function defineMessageModels(sequelize: Sequelize): MessageModels {
  return {
    Message: sequelize.define<MessageRow>('message', {
      id: {type: DataTypes.UUID, primaryKey: true},
      conversationId: DataTypes.UUID,
      senderId: DataTypes.UUID,
      seq: DataTypes.BIGINT,
      kind: DataTypes.TEXT,
      content: DataTypes.BLOB,
      attachmentId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      deletedAt: DataTypes.DATE,
      tick: DataTypes.TEXT,
    }),
  };
}
