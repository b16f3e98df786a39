import type {Sequelize} from 'sequelize';

export type AuditModels = object;

export function defineAuditModels(_sequelize: Sequelize): AuditModels {
  return {};
}
