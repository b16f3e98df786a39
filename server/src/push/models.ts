import {DataTypes, type ModelStatic, type Sequelize} from 'sequelize';

import type {PushDevice} from '@earshot/protocol';

import type {Row} from '../db/row';

interface PushDeviceRow extends PushDevice, Row<PushDeviceRow> {
  sessionId: string;
  employeeId: string;
  updatedAt: Date;
}

export interface PushModels {
  PushDevice: ModelStatic<PushDeviceRow>;
}

export function definePushModels(sequelize: Sequelize): PushModels {
  return {
    PushDevice: sequelize.define<PushDeviceRow>('pushDevice', {
      sessionId: {type: DataTypes.UUID, primaryKey: true},
      employeeId: DataTypes.UUID,
      platform: DataTypes.TEXT,
      token: DataTypes.TEXT,
      hasSound: DataTypes.BOOLEAN,
      updatedAt: DataTypes.DATE,
    }),
  };
}
