import type {Sequelize} from 'sequelize';

export type LocationModels = object;

export function defineLocationModels(_sequelize: Sequelize): LocationModels {
  return {};
}
