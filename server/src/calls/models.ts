import type {Sequelize} from 'sequelize';

export type CallModels = object;

export function defineCallModels(_sequelize: Sequelize): CallModels {
  return {};
}
