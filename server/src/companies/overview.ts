import type {Overview} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {countStaff} from '../employees/listEmployees';
import type {Services} from '../services';
import {describeBudget} from '../sms/budget';
import {joinUrl} from '../sms/wording';
import {findOwnCompany} from './findCompany';

export async function describeCompany(services: Services, caller: Caller): Promise<Overview> {
  const {db} = services;
  const {companyId} = caller;
  const company = await findOwnCompany(services, caller);
  return {
    joinUrl: joinUrl(services.settings.publicUrl, company.code),
    employees: await countStaff(services, caller),
    groups: await db.Conversation.count({where: {companyId, kind: 'business_group'}}),
    channels: await db.Channel.count({where: {companyId, kind: 'channel', conversationId: null}}),
    openDeletionRequests: await db.DeletionRequest.count({where: {companyId, erasedAt: null}}),
    invitations: {
      queued: await db.Invitation.count({where: {companyId, state: 'queued'}}),
      failed: await db.Invitation.count({where: {companyId, state: 'failed'}}),
    },
    sms: await describeBudget(services, company),
  };
}
