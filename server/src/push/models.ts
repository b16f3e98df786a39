import type {Sequelize} from 'sequelize';

export type PushModels = object;

export function definePushModels(_sequelize: Sequelize): PushModels {
  return {};
}
