import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export interface SessionRow extends Model<
  InferAttributes<SessionRow>,
  InferCreationAttributes<SessionRow>
> {
  id: CreationOptional<string>;
  employeeId: string;
  tokenHash: Buffer;
  deviceName: string | null;
  createdAt: Date;
  lastUsedAt: Date;
  revokedAt: Date | null;
}

export interface AuthModels {
  Session: ModelStatic<SessionRow>;
}

export function defineAuthModels(sequelize: Sequelize): AuthModels {
  return {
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
