import {type CreationOptional, DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {Company} from '@earshot/protocol';

import type {Row} from '../db/row';

export interface CompanyRow extends Row<CompanyRow> {
  id: string;
  code: string;
  name: string;
  country: string;
  plan: CreationOptional<Company['plan']>;
  wrappedKey: Buffer;
  createdAt: Date;
}

export interface CompanyModels {
  Company: ModelStatic<CompanyRow>;
}

export function defineCompanyModels(sequelize: Sequelize): CompanyModels {
  return {
    Company: sequelize.define<CompanyRow>('company', {
      id: {type: DataTypes.UUID, primaryKey: true},
      code: DataTypes.TEXT,
      name: DataTypes.TEXT,
      country: DataTypes.TEXT,
      plan: {type: DataTypes.TEXT, defaultValue: 'free'},
      wrappedKey: DataTypes.BLOB,
      createdAt: DataTypes.DATE,
    }),
  };
}
