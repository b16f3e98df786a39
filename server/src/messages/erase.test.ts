import {describe, expect, it} from 'vitest';

import {DELETE_WINDOW_MS} from '@earshot/protocol';

import {bodiesOf, chatOf} from '../../testing/chats';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {eraseMessagesOf} from './erase';

const server = await serverForThisFile();

describe('deleting for everyone', () => {
  it('tells the other members', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const message = await ana.say('Wrong chat');

    await ana.remove(message);

    expect(await ben.socket.next('message.deleted')).toMatchObject({
      id: message.id,
      body: null,
      deletedAt: expect.any(String),
    });
  });

  it("does not show the other members the sender's tick", async () => {
    const {ana, ben, cleo} = await chatOf(server, 3);
    const message = await ana.say('Wrong chat');
    await cleo.receive(message);

    await ana.remove(message);

    expect((await ben.socket.next('message.deleted')).tick).toBe('sent');
  });

  it('leaves no content in the database', async () => {
    const {ana} = await chatOf(server, 2);
    const message = await ana.say('Wrong chat');

    await ana.remove(message);

    expect((await server.services.db.Message.findByPk(message.id))!.content).toBeNull();
  });

  it('is not undone by a repeat of the message', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const message = await ana.say('Wrong chat');
    await ana.remove(message);

    await ana.say('Wrong chat', message.id);

    expect(bodiesOf(await ben.history())).toEqual([null]);
  });

  it('may follow the message without waiting for its acknowledgement', async () => {
    const {ana} = await chatOf(server, 2);

    const id = ana.type('Wrong chat');
    ana.socket.send('message.delete', {id});

    expect(await ana.socket.next('message.deleted')).toMatchObject({id});
  });

  it('is refused after an hour', async () => {
    const {ana} = await chatOf(server, 2);
    const {id} = await ana.say('Too late');
    server.clock.advance(DELETE_WINDOW_MS + 1);

    ana.socket.send('message.delete', {id});

    expect(await ana.socket.next('error')).toMatchObject({id, code: 'too_late'});
  });

  it('is refused to anyone but the sender', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const {id} = await ana.say('Mine');

    ben.socket.send('message.delete', {id});

    expect(await ben.socket.next('error')).toMatchObject({id, code: 'not_yours'});
  });
});

it("erases all of one employee's messages, and a sync brings that to the others", async () => {
  const {company, ana, ben} = await chatOf(server, 2);
  await ana.count(2);
  await ben.say('Mine stays');
  const {cursor} = await ben.sync();

  await server.services.db.transaction(transaction =>
    eraseMessagesOf(server.services, {companyId: company.id, employeeId: ana.id}, transaction),
  );

  await ben.socket.next('sync.needed');
  expect(bodiesOf((await ben.sync(cursor)).messages)).toEqual([null, null]);
  expect(bodiesOf(await ben.history())).toEqual([null, null, 'Mine stays']);
});
