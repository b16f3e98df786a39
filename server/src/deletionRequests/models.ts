import type {Sequelize} from 'sequelize';

export type DeletionRequestModels = object;

export function defineDeletionRequestModels(_sequelize: Sequelize): DeletionRequestModels {
  return {};
}
