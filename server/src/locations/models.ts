import {DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {Row} from '../db/row';

export interface LocationShareRow extends Row<LocationShareRow> {
  employeeId: string;
  companyId: string;
  /** The phone that shares, or last did. */
  sessionId: string;
  shareId: string | null;
  /** The last few shares before it, latest first. */
  endedShareIds: string[];
  /** Null once sharing has stopped. */
  sealedPosition: Buffer | null;
  updatedAt: Date | null;
  expiresAt: Date | null;
}

export interface LocationModels {
  LocationShare: ModelStatic<LocationShareRow>;
}

export function defineLocationModels(sequelize: Sequelize): LocationModels {
  return {
    LocationShare: sequelize.define<LocationShareRow>('locationShare', {
      employeeId: {type: DataTypes.UUID, primaryKey: true},
      companyId: DataTypes.UUID,
      sessionId: DataTypes.UUID,
      shareId: DataTypes.UUID,
      endedShareIds: DataTypes.ARRAY(DataTypes.UUID),
      sealedPosition: DataTypes.BLOB,
      updatedAt: DataTypes.DATE,
      expiresAt: DataTypes.DATE,
    }),
  };
}
