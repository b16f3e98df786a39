import {type CreationOptional, DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {Row} from '../db/row';

interface AuditEntryRow extends Row<AuditEntryRow> {
  id: CreationOptional<string>;
  companyId: string;
  actorId: string;
  action: string;
  /** Whom it was done to. Their name is looked up on reading, so that erasure removes it here too. */
  employeeId: string | null;
  createdAt: Date;
}

export interface AuditModels {
  AuditEntry: ModelStatic<AuditEntryRow>;
}

export function defineAuditModels(sequelize: Sequelize): AuditModels {
  return {
    AuditEntry: sequelize.define<AuditEntryRow>('auditEntry', {
      id: {type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true},
      companyId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      action: DataTypes.TEXT,
      employeeId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    }),
  };
}
