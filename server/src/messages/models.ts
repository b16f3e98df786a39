import type {Sequelize} from 'sequelize';

export type MessageModels = object;

export function defineMessageModels(_sequelize: Sequelize): MessageModels {
  return {};
}
