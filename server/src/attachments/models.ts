import {DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {AttachmentSource} from '@earshot/protocol';

import type {Row} from '../db/row';

export interface AttachmentRow extends Row<AttachmentRow> {
  id: string;
  companyId: string;
  uploaderId: string;
  messageId: string | null;
  /** Null until all of the file has arrived. */
  storageKey: string | null;
  mime: string;
  sizeBytes: number;
  /** Encrypted, as `sourceRef` is. */
  fileName: Buffer;
  source: AttachmentSource;
  sourceRef: Buffer | null;
  thumbKey: string | null;
  thumbBytes: number | null;
  /** Null while a message or a profile uses it. */
  expiresAt: Date | null;
}

/** A file that no attachment points to: one that is still being written, or one that is done with. */
interface StrayFileRow extends Row<StrayFileRow> {
  storageKey: string;
  removeAt: Date;
}

export interface AttachmentModels {
  Attachment: ModelStatic<AttachmentRow>;
  StrayFile: ModelStatic<StrayFileRow>;
}

export function defineAttachmentModels(sequelize: Sequelize): AttachmentModels {
  return {
    Attachment: sequelize.define<AttachmentRow>('attachment', {
      id: {type: DataTypes.UUID, primaryKey: true},
      companyId: DataTypes.UUID,
      uploaderId: DataTypes.UUID,
      messageId: DataTypes.UUID,
      storageKey: DataTypes.UUID,
      mime: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      fileName: DataTypes.BLOB,
      source: DataTypes.TEXT,
      sourceRef: DataTypes.BLOB,
      thumbKey: DataTypes.UUID,
      thumbBytes: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    }),
    StrayFile: sequelize.define<StrayFileRow>('strayFile', {
      storageKey: {type: DataTypes.UUID, primaryKey: true},
      removeAt: DataTypes.DATE,
    }),
  };
}
