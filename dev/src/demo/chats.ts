import {startConversation} from '@earshot/server/src/conversations/startConversation';
import {createGroup} from '@earshot/server/src/groups/manageGroups';
import type {Services} from '@earshot/server/src/services';

import {AD_HOC_GROUP, BUSINESS_GROUPS, DIRECT_CHATS, type Line} from './chatScripts';
import type {DemoCrew} from './company';
import {at, chatBetween, post} from './post';
import type {DemoPerson} from './staff';

export async function seedChats(services: Services, crew: DemoCrew): Promise<void> {
  const lastWeek = at(services, '09:00', 7);
  const idsOf = (people: DemoPerson[]): string[] => people.map(person => crew[person].employeeId);

  async function play(conversationId: string, lines: Line[]): Promise<void> {
    for (const [daysAgo, time, speaker, body] of lines) {
      await post(at(services, time, daysAgo), crew[speaker], conversationId, {kind: 'text', body});
    }
  }

  for (const {title, members, lines} of BUSINESS_GROUPS) {
    const group = await createGroup(lastWeek, crew.priya, {name: title, memberIds: idsOf(members)});
    await play(group.id, lines);
  }
  const {title, members, lines} = AD_HOC_GROUP;
  const adHoc = await startConversation(lastWeek, crew.ana, {title, memberIds: idsOf(members)});
  await play(adHoc.id, lines);
  for (const [person, exchange] of DIRECT_CHATS) {
    await play(await chatBetween(lastWeek, crew.ana, crew[person]), exchange);
  }
}
