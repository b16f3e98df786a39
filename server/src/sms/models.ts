import type {Sequelize} from 'sequelize';

export type SmsModels = object;

export function defineSmsModels(_sequelize: Sequelize): SmsModels {
  return {};
}
