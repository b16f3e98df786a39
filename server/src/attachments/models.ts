import type {Sequelize} from 'sequelize';

export type AttachmentModels = object;

export function defineAttachmentModels(_sequelize: Sequelize): AttachmentModels {
  return {};
}
