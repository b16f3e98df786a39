import type {PttChannel, TransmissionRef} from '@earshot/protocol';

import {recordAudit} from '../audit/recordAudit';
import type {Caller} from '../auth/caller';
import {pushToEmployees} from '../push/sendPushes';
import type {Services} from '../services';

/** Calls the other members to an emergency or a one-to-one transmission, listening or not. */
export function alertMembers(
  services: Services,
  speaker: Caller,
  channel: Pick<PttChannel, 'name' | 'kind' | 'memberIds'>,
  {channelId, transmissionId, speakerId, isEmergency}: TransmissionRef,
): void {
  const {db, hub, tasks} = services;
  if (isEmergency || channel.kind === 'one_to_one') {
    const otherIds = channel.memberIds.filter(id => id !== speakerId);
    const data = {channelId, transmissionId, speakerId, isEmergency};
    hub.toEmployees(speaker.companyId, otherIds, {type: 'ptt.alert', data});
    pushToEmployees(services, otherIds, {kind: isEmergency ? 'emergency' : 'talk', id: channelId});
  }
  if (isEmergency) {
    const act = `Called an emergency on the channel ${channel.name}`;
    tasks.watch(
      'audit an emergency',
      db.transaction(transaction => recordAudit(services, speaker, act, transaction)),
    );
  }
}
