import type {Sequelize} from 'sequelize';

export type ChannelModels = object;

export function defineChannelModels(_sequelize: Sequelize): ChannelModels {
  return {};
}
