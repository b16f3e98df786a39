import type {Sequelize} from 'sequelize';

export type ConversationModels = object;

export function defineConversationModels(_sequelize: Sequelize): ConversationModels {
  return {};
}
