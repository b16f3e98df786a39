import type {Transaction} from 'sequelize';

import {ensureDirectChat} from '../conversations/startConversation';
import type {Services} from '../services';
import {findMessages} from './access';
import {type Post, storeMessages} from './storeMessages';

interface MissedCall {
  callId: string;
  companyId: string;
  callerId: string;
  calleeId: string;
}

/** The message is read back first, because Sequelize runs its hook after a failed commit too. */
async function announce(services: Services, call: MissedCall): Promise<void> {
  const {callId, companyId, callerId, calleeId} = call;
  for (const data of await findMessages(services, {companyId, employeeId: calleeId}, [callId])) {
    services.hub.toEmployees(companyId, [callerId, calleeId], {type: 'message.new', data});
  }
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
  const outcomeOf = await storeMessages(services, companyId, [post], transaction);
  if (outcomeOf(post).is === 'stored') {
    transaction.afterCommit(() => services.tasks.watch('messages', announce(services, call)));
  }
}
