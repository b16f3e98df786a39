import type {Sequelize} from 'sequelize';

export type DocumentSourceModels = object;

export function defineDocumentSourceModels(_sequelize: Sequelize): DocumentSourceModels {
  return {};
}
