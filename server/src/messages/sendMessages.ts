import type {Message} from '@earshot/protocol';

import {pushMessages} from '../push/sendPushes';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {refuseEvent} from '../socket/refuseEvent';
import type {Post} from './post';
import {type Outcome, storeMessages} from './storeMessages';

export interface SocketPost extends Post {
  connection: Connection;
}

export function refusePost({log}: Services, {connection, draft}: SocketPost, error: unknown): void {
  refuseEvent(log, connection, error, {type: 'message.send', data: draft});
}

/** The node that stored a repeated message may have died before it could tell anyone. */
async function remindMembers(
  {db, hub}: Services,
  companyId: string,
  {conversationId}: Message,
): Promise<void> {
  const members = await db.ConversationMember.findAll({
    attributes: ['employeeId'],
    where: {conversationId, hasLeft: false},
  });
  const memberIds = members.map(member => member.employeeId);
  hub.toEmployees(companyId, memberIds, {type: 'sync.needed', data: {}});
}

function answer(services: Services, companyId: string, outcome: Outcome<SocketPost>): void {
  if (outcome.status === 'refused') {
    refusePost(services, outcome.post, outcome.refusal);
    return;
  }
  const {connection} = outcome.post;
  const data = outcome.message;
  connection.send({type: 'message.ack', data});
  if (outcome.status === 'stored') {
    services.hub.toEmployees(
      companyId,
      outcome.memberIds,
      {type: 'message.new', data},
      connection.id,
    );
  } else if (data.tick === 'sent') {
    services.tasks.watch('messages', remindMembers(services, companyId, data));
  }
}

/** Commits a batch, and only then acknowledges and delivers it. */
export async function sendMessages(
  services: Services,
  companyId: string,
  posts: SocketPost[],
): Promise<void> {
  const outcomes = await services.db.transaction(transaction =>
    storeMessages(services, companyId, posts, transaction),
  );
  for (const outcome of outcomes) {
    answer(services, companyId, outcome);
  }
  const stored = outcomes.filter(outcome => outcome.status === 'stored');
  pushMessages(
    services,
    stored.map(outcome => outcome.message),
  );
}
