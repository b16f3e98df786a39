import {randomUUID} from 'node:crypto';

import {type ClientEventInput, type Message, newMessage} from '@earshot/protocol';
import type {Caller} from '@earshot/server/src/auth/caller';
import {startConversation} from '@earshot/server/src/conversations/startConversation';
import {storeMessages} from '@earshot/server/src/messages/storeMessages';
import type {Services} from '@earshot/server/src/services';

/** Nothing in the demo's morning is later than this. */
const END_OF_MORNING = '09:40';

type Content = Omit<ClientEventInput<'message.send'>, 'id' | 'conversationId'>;

function timeOn(now: number, time: string, daysAgo: number): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const date = new Date(now);
  date.setDate(date.getDate() - daysAgo);
  return date.setHours(hours, minutes, 0, 0);
}

/** The services with their clock stopped. Until the morning is over, the demo's day is yesterday. */
export function at(services: Services, time: string, daysAgo = 0): Services {
  const now = services.clock.now();
  const isMorningOver = now >= timeOn(now, END_OF_MORNING, 0);
  const then = timeOn(now, time, isMorningOver ? daysAgo : daysAgo + 1);
  return {...services, clock: {now: () => then}};
}

export async function chatNamed(
  {db}: Services,
  {companyId}: Caller,
  title: string,
): Promise<string> {
  const chat = await db.Conversation.findOne({where: {companyId, title}, rejectOnEmpty: true});
  return chat.id;
}

export async function chatBetween(services: Services, one: Caller, other: Caller): Promise<string> {
  const chat = await startConversation(services, one, {memberIds: [other.employeeId]});
  return chat.id;
}

export async function post(
  services: Services,
  {companyId, employeeId: senderId}: Caller,
  conversationId: string,
  content: Content,
): Promise<Message> {
  const entry = {senderId, draft: newMessage.parse({...content, id: randomUUID(), conversationId})};
  const [outcome] = await services.db.transaction(transaction =>
    storeMessages(services, companyId, [entry], transaction),
  );
  if (outcome?.status !== 'stored') {
    throw new Error('A demo message was not stored', {cause: outcome});
  }
  return outcome.message;
}
