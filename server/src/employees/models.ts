import {type CreationOptional, DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {EmployeeStatus, Role} from '@earshot/protocol';

import type {Row} from '../db/row';

export interface EmployeeRow extends Row<EmployeeRow> {
  id: CreationOptional<string>;
  companyId: string;
  phoneE164: string;
  fullName: string;
  jobTitle: string | null;
  team: string | null;
  photoKey: string | null;
  role: CreationOptional<Role>;
  status: CreationOptional<EmployeeStatus>;
  lastSeenAt: Date | null;
  pendingPhoneE164: string | null;
  /** The status that reactivating gives back. */
  deactivatedFrom: EmployeeStatus | null;
  /** Set when they were erased or their number passed on. The number is then blank for good. */
  closedAt: Date | null;
}

export interface EmployeeModels {
  Employee: ModelStatic<EmployeeRow>;
}

export function defineEmployeeModels(sequelize: Sequelize): EmployeeModels {
  return {
    Employee: sequelize.define<EmployeeRow>('employee', {
      id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
      companyId: DataTypes.UUID,
      phoneE164: DataTypes.TEXT,
      fullName: DataTypes.TEXT,
      jobTitle: DataTypes.TEXT,
      team: DataTypes.TEXT,
      photoKey: DataTypes.TEXT,
      role: {type: DataTypes.TEXT, defaultValue: 'employee'},
      status: {type: DataTypes.TEXT, defaultValue: 'invited'},
      lastSeenAt: DataTypes.DATE,
      pendingPhoneE164: DataTypes.TEXT,
      deactivatedFrom: DataTypes.TEXT,
      closedAt: DataTypes.DATE,
    }),
  };
}
