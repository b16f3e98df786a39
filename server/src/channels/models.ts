import {
  type CreationOptional,
  DataTypes,
  type InferAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

import type {PttChannel} from '@earshot/protocol';

import type {Row} from '../db/row';

export interface ChannelRow extends Row<ChannelRow> {
  id: CreationOptional<string>;
  companyId: string;
  kind: PttChannel['kind'];
  name: string;
  keepsHistory: CreationOptional<boolean>;
  conversationId: string | null;
  /** The two members of a one-to-one channel, so that a pair has only one. */
  pairKey: string | null;
}

interface ChannelMemberRow extends Model<InferAttributes<ChannelMemberRow>> {
  channelId: string;
  employeeId: string;
  joinedAt: Date;
}

/** Its other columns are read and written only by the statements in `floorLease.ts`. */
interface FloorRow extends Model<InferAttributes<FloorRow>> {
  channelId: string;
}

interface NodeAudienceRow extends Model<InferAttributes<NodeAudienceRow>> {
  channelId: string;
  nodeId: string;
  listenerIds: string[];
  expiresAt: Date;
}

interface TransmissionRow extends Model<InferAttributes<TransmissionRow>> {
  id: string;
  channelId: string;
  speakerId: string;
  isEmergency: boolean;
  startedAt: Date;
  durationMs: number;
  waveform: number[];
  sealedRecording: Buffer | null;
}

interface HearingRow extends Model<InferAttributes<HearingRow>> {
  transmissionId: string;
  employeeId: string;
  wasLive: boolean;
  heardAt: Date;
}

export interface ChannelModels {
  Channel: ModelStatic<ChannelRow>;
  ChannelMember: ModelStatic<ChannelMemberRow>;
  Floor: ModelStatic<FloorRow>;
  NodeAudience: ModelStatic<NodeAudienceRow>;
  Transmission: ModelStatic<TransmissionRow>;
  Hearing: ModelStatic<HearingRow>;
}

export function defineChannelModels(sequelize: Sequelize): ChannelModels {
  return {
    Channel: sequelize.define<ChannelRow>('channel', {
      id: {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4},
      companyId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      name: DataTypes.TEXT,
      keepsHistory: {type: DataTypes.BOOLEAN, defaultValue: true},
      conversationId: DataTypes.UUID,
      pairKey: DataTypes.TEXT,
    }),
    ChannelMember: sequelize.define<ChannelMemberRow>('channelMember', {
      channelId: {type: DataTypes.UUID, primaryKey: true},
      employeeId: {type: DataTypes.UUID, primaryKey: true},
      joinedAt: DataTypes.DATE,
    }),
    Floor: sequelize.define<FloorRow>('floor', {
      channelId: {type: DataTypes.UUID, primaryKey: true},
    }),
    NodeAudience: sequelize.define<NodeAudienceRow>('nodeAudience', {
      channelId: {type: DataTypes.UUID, primaryKey: true},
      nodeId: {type: DataTypes.UUID, primaryKey: true},
      listenerIds: DataTypes.ARRAY(DataTypes.UUID),
      expiresAt: DataTypes.DATE,
    }),
    Transmission: sequelize.define<TransmissionRow>('transmission', {
      id: {type: DataTypes.UUID, primaryKey: true},
      channelId: DataTypes.UUID,
      speakerId: DataTypes.UUID,
      isEmergency: DataTypes.BOOLEAN,
      startedAt: DataTypes.DATE,
      durationMs: DataTypes.INTEGER,
      waveform: DataTypes.ARRAY(DataTypes.SMALLINT),
      sealedRecording: DataTypes.BLOB,
    }),
    Hearing: sequelize.define<HearingRow>('hearing', {
      transmissionId: {type: DataTypes.UUID, primaryKey: true},
      employeeId: {type: DataTypes.UUID, primaryKey: true},
      wasLive: DataTypes.BOOLEAN,
      heardAt: DataTypes.DATE,
    }),
  };
}
