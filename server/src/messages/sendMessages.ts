import type {Message} from '@earshot/protocol';

import {pushMessages} from '../push/sendPushes';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {refuseEvent} from '../socket/refuseEvent';
import {type Outcome, type Post, storeMessages} from './storeMessages';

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

function answer(services: Services, companyId: string, post: SocketPost, outcome: Outcome): void {
  if (outcome.is === 'refused') {
    refusePost(services, post, outcome.refusal);
    return;
  }
  const {connection} = post;
  const data = outcome.message;
  connection.send({type: 'message.ack', data});
  if (outcome.is === 'stored') {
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
  const outcomeOf = await services.db.transaction(transaction =>
    storeMessages(services, companyId, posts, transaction),
  );
  for (const post of posts) {
    answer(services, companyId, post, outcomeOf(post));
  }
  const stored = posts.map(outcomeOf).filter(outcome => outcome.is === 'stored');
  pushMessages(
    services,
    stored.map(outcome => outcome.message),
  );
}
