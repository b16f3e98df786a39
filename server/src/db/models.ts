import type {Sequelize} from 'sequelize';

import {type AttachmentModels, defineAttachmentModels} from '../attachments/models';
import {type AuditModels, defineAuditModels} from '../audit/models';
import {type AuthModels, defineAuthModels} from '../auth/models';
import {type CallModels, defineCallModels} from '../calls/models';
import {type ChannelModels, defineChannelModels} from '../channels/models';
import {type CompanyModels, defineCompanyModels} from '../companies/models';
import {type ConversationModels, defineConversationModels} from '../conversations/models';
import {type DeletionRequestModels, defineDeletionRequestModels} from '../deletionRequests/models';
import {type DocumentSourceModels, defineDocumentSourceModels} from '../documentSources/models';
import {type EmployeeModels, defineEmployeeModels} from '../employees/models';
import {type LocationModels, defineLocationModels} from '../locations/models';
import {type MessageModels, defineMessageModels} from '../messages/models';
import {type PushModels, definePushModels} from '../push/models';
import {type SmsModels, defineSmsModels} from '../sms/models';

export type Models = AttachmentModels &
  AuditModels &
  AuthModels &
  CallModels &
  ChannelModels &
  CompanyModels &
  ConversationModels &
  DeletionRequestModels &
  DocumentSourceModels &
  EmployeeModels &
  LocationModels &
  MessageModels &
  PushModels &
  SmsModels;

export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineAttachmentModels(sequelize),
    ...defineAuditModels(sequelize),
    ...defineAuthModels(sequelize),
    ...defineCallModels(sequelize),
    ...defineChannelModels(sequelize),
    ...defineCompanyModels(sequelize),
    ...defineConversationModels(sequelize),
    ...defineDeletionRequestModels(sequelize),
    ...defineDocumentSourceModels(sequelize),
    ...defineEmployeeModels(sequelize),
    ...defineLocationModels(sequelize),
    ...defineMessageModels(sequelize),
    ...definePushModels(sequelize),
    ...defineSmsModels(sequelize),
  };
}
