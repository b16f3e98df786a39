import {attachmentsFeature} from './attachments/feature';
import {auditFeature} from './audit/feature';
import {authFeature} from './auth/feature';
import {callsFeature} from './calls/feature';
import {channelsFeature} from './channels/feature';
import {companiesFeature} from './companies/feature';
import {conversationsFeature} from './conversations/feature';
import {deletionRequestsFeature} from './deletionRequests/feature';
import {documentSourcesFeature} from './documentSources/feature';
import {employeesFeature} from './employees/feature';
import type {Feature} from './feature';
import {groupsFeature} from './groups/feature';
import {locationsFeature} from './locations/feature';
import {messagesFeature} from './messages/feature';
import {presenceFeature} from './presence/feature';
import {pushFeature} from './push/feature';
import {receiptsFeature} from './receipts/feature';
import type {Services} from './services';
import {smsFeature} from './sms/feature';
import {staffImportFeature} from './staffImport/feature';
import {syncFeature} from './sync/feature';

export function createFeatures(services: Services): Feature[] {
  return [
    companiesFeature(services),
    authFeature(services),
    employeesFeature(services),
    staffImportFeature(services),
    smsFeature(services),
    auditFeature(services),
    deletionRequestsFeature(services),
    presenceFeature(services),
    conversationsFeature(services),
    groupsFeature(services),
    messagesFeature(services),
    receiptsFeature(services),
    syncFeature(services),
    pushFeature(services),
    channelsFeature(services),
    callsFeature(services),
    attachmentsFeature(services),
    documentSourcesFeature(services),
    locationsFeature(services),
  ];
}
