import {expect, it} from 'vitest';

import {chatOf} from '../../testing/chats';
import {serverForThisFile} from '../../testing/serverForThisFile';

const server = await serverForThisFile();

it('gives the messages from before a time', async () => {
  const {chat, ana, ben} = await chatOf(server, 2);
  const earlier = await ana.say('Berth 2 is clear');
  server.clock.advance(1);
  const later = await ana.say('Berth 3 too');

  const {body} = await ben.person.get(
    `/conversations/${chat.id}/messages?before=${later.createdAt}`,
  );

  expect(body).toEqual({messages: [earlier], hasMore: false});
});
