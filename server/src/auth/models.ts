import {type CreationOptional, DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {Row} from '../db/row';

interface SessionRow extends Row<SessionRow> {
  id: CreationOptional<string>;
  employeeId: string;
  tokenHash: Buffer;
  deviceName: string | null;
  createdAt: Date;
  lastUsedAt: Date;
  revokedAt: Date | null;
}

export interface CodeRow extends Row<CodeRow> {
  id: CreationOptional<string>;
  scope: string;
  phoneE164: string;
  /** Null until the gateway has taken the SMS, so that a code that was never sent opens nothing. */
  codeHash: Buffer | null;
  createdAt: Date;
}

interface WrongTriesRow extends Row<WrongTriesRow> {
  scope: string;
  phoneE164: string;
  count: number;
  expiresAt: Date;
}

export interface AuthModels {
  Code: ModelStatic<CodeRow>;
  WrongTries: ModelStatic<WrongTriesRow>;
  Session: ModelStatic<SessionRow>;
}

export function defineAuthModels(sequelize: Sequelize): AuthModels {
  return {
    Code: sequelize.define<CodeRow>('code', {
      id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
      scope: DataTypes.TEXT,
      phoneE164: DataTypes.TEXT,
      codeHash: DataTypes.BLOB,
      createdAt: DataTypes.DATE,
    }),
    WrongTries: sequelize.define<WrongTriesRow>('wrongTries', {
      scope: {type: DataTypes.TEXT, primaryKey: true},
      phoneE164: {type: DataTypes.TEXT, primaryKey: true},
      count: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    }),
    Session: sequelize.define<SessionRow>('session', {
      id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
      employeeId: DataTypes.UUID,
      tokenHash: DataTypes.BLOB,
      deviceName: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      lastUsedAt: DataTypes.DATE,
      revokedAt: DataTypes.DATE,
    }),
  };
}
