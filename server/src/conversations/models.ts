import {DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {ConversationKind} from '@earshot/protocol';

import type {Row} from '../db/row';

/** A bigint is written as a number and read back as a string. */
export type StoredSeq = number | string;

interface ConversationRow extends Row<ConversationRow> {
  id: string;
  companyId: string;
  kind: ConversationKind;
  title: string | null;
  createdBy: string;
  createdAt: Date;
  deletedAt: Date | null;
  changedSeq: StoredSeq;
  requestId: string | null;
}

/** The row outlives the membership, so that a sync can tell the leaver's phones. */
interface ConversationMemberRow extends Row<ConversationMemberRow> {
  conversationId: string;
  employeeId: string;
  joinedSeq: StoredSeq;
  hasLeft: boolean;
  muted: boolean;
  readSeq: StoredSeq;
  lastReadAt: Date | null;
  changedSeq: StoredSeq;
}

export interface ConversationModels {
  Conversation: ModelStatic<ConversationRow>;
  ConversationMember: ModelStatic<ConversationMemberRow>;
}

export function defineConversationModels(sequelize: Sequelize): ConversationModels {
  return {
    Conversation: sequelize.define<ConversationRow>('conversation', {
      id: {type: DataTypes.UUID, primaryKey: true},
      companyId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      title: DataTypes.TEXT,
      createdBy: DataTypes.UUID,
      createdAt: DataTypes.DATE,
      deletedAt: DataTypes.DATE,
      changedSeq: DataTypes.BIGINT,
      requestId: DataTypes.UUID,
    }),
    ConversationMember: sequelize.define<ConversationMemberRow>('conversationMember', {
      conversationId: {type: DataTypes.UUID, primaryKey: true},
      employeeId: {type: DataTypes.UUID, primaryKey: true},
      joinedSeq: DataTypes.BIGINT,
      hasLeft: DataTypes.BOOLEAN,
      muted: DataTypes.BOOLEAN,
      readSeq: DataTypes.BIGINT,
      lastReadAt: DataTypes.DATE,
      changedSeq: DataTypes.BIGINT,
    }),
  };
}
