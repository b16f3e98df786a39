import {type CreationOptional, DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {Row} from '../db/row';

interface DeletionRequestRow extends Row<DeletionRequestRow> {
  id: CreationOptional<string>;
  companyId: string;
  employeeId: string;
  requestedAt: Date;
  erasedAt: Date | null;
}

export interface DeletionRequestModels {
  DeletionRequest: ModelStatic<DeletionRequestRow>;
}

export function defineDeletionRequestModels(sequelize: Sequelize): DeletionRequestModels {
  return {
    DeletionRequest: sequelize.define<DeletionRequestRow>('deletionRequest', {
      id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
      companyId: DataTypes.UUID,
      employeeId: DataTypes.UUID,
      requestedAt: DataTypes.DATE,
      erasedAt: DataTypes.DATE,
    }),
  };
}
