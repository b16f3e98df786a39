import type {Transaction} from 'sequelize';

import {ensureDirectChat} from '../conversations/startConversation';
import {afterCommit} from '../db/transaction';
import {pushMessages} from '../push/sendPushes';
import type {Services} from '../services';
import type {Post} from './post';
import {storeMessages} from './storeMessages';

interface MissedCall {
  callId: string;
  companyId: string;
  callerId: string;
  calleeId: string;
}

/** Puts "Missed call" in the two people's direct chat. It takes the call's id, so it is there once. */
export async function postMissedCall(
  services: Services,
  call: MissedCall,
  transaction: Transaction,
): Promise<void> {
  const {callId, companyId, callerId, calleeId} = call;
  const caller = {companyId, employeeId: callerId};
  const post: Post = {
    senderId: callerId,
    draft: {
      id: callId,
      conversationId: await ensureDirectChat(services, caller, calleeId, transaction),
      kind: 'system',
      body: 'Missed call',
      payload: {event: 'missed_call'},
    },
  };
  const [outcome] = await storeMessages(services, companyId, [post], transaction);
  if (outcome?.status === 'stored') {
    const {memberIds, message} = outcome;
    afterCommit(transaction, () => {
      services.hub.toEmployees(companyId, memberIds, {type: 'message.new', data: message});
      pushMessages(services, [message]);
    });
  }
}
