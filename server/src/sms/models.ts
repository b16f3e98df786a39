import {type CreationOptional, DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {InvitationState} from '@earshot/protocol';

import type {Row} from '../db/row';

interface InvitationRow extends Row<InvitationRow> {
  /** New each time it is queued, so that a send still under way cannot settle its successor. */
  id: CreationOptional<string>;
  companyId: string;
  employeeId: string;
  state: InvitationState;
  failures: number;
  dueAt: Date;
  changedAt: Date;
}

interface TallyRow extends Row<TallyRow> {
  key: string;
  expiresAt: Date;
  count: number;
}

export interface SmsModels {
  Invitation: ModelStatic<InvitationRow>;
  Tally: ModelStatic<TallyRow>;
}

export function defineSmsModels(sequelize: Sequelize): SmsModels {
  return {
    Invitation: sequelize.define<InvitationRow>('invitation', {
      id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
      companyId: DataTypes.UUID,
      employeeId: DataTypes.UUID,
      state: DataTypes.TEXT,
      failures: DataTypes.INTEGER,
      dueAt: DataTypes.DATE,
      changedAt: DataTypes.DATE,
    }),
    Tally: sequelize.define<TallyRow>('tally', {
      key: {type: DataTypes.TEXT, primaryKey: true},
      expiresAt: {type: DataTypes.DATE, primaryKey: true},
      count: DataTypes.INTEGER,
    }),
  };
}
