import {describe, expect, it} from 'vitest';

import {MINUTE_MS} from '@earshot/protocol';

import {Chatter, chatOf} from '../../testing/chats';
import {serverForThisFile} from '../../testing/serverForThisFile';

const server = await serverForThisFile();
const now = () => new Date(server.clock.now()).toISOString();

async function messageInGroupOf(size: number) {
  const group = await chatOf(server, size);
  const message = await group.ana.say('Crane 3 is locked out');
  const report = async () =>
    (await group.ana.person.get(`/messages/${message.id}/receipts`)).body.receipts;
  const ticksHeard = async () =>
    (await group.ana.socket.all('receipt.update')).flatMap(({ticks}) =>
      ticks.map(({tick}) => tick),
    );
  return {...group, message, report, ticksHeard};
}

describe('a tick', () => {
  it('moves through delivered to some, delivered to all and read', async () => {
    const {ben, cleo, message, ticksHeard} = await messageInGroupOf(3);

    await ben.receive(message);
    await cleo.receive(message);
    await ben.read(message);
    await cleo.read(message);

    expect(await ticksHeard()).toEqual(['delivered_to_some', 'delivered_to_all', 'read']);
  });

  it('does not say read until everyone has', async () => {
    const {ana, ben, cleo, message} = await messageInGroupOf(3);
    await cleo.receive(message);

    await ben.read(message);

    expect(await ana.tickOf(message)).toBe('delivered_to_all');
  });

  it('does not go back for a late delivered receipt', async () => {
    const {ana, ben, message} = await messageInGroupOf(2);
    await ben.read(message);

    await ben.receive(message);

    expect(await ana.tickOf(message)).toBe('read');
  });

  it("ignores the sender's own receipts", async () => {
    const {ana, message} = await messageInGroupOf(2);

    await ana.read(message);

    expect(await ana.tickOf(message)).toBe('sent');
  });

  it('does not wait for a newcomer', async () => {
    const {ana, ben, cleo, outsider, message} = await messageInGroupOf(3);
    await ana.add(outsider.id);

    await Promise.all([ben.receive(message), cleo.receive(message)]);

    expect(await ana.tickOf(message)).toBe('delivered_to_all');
  });

  it('stops waiting for someone who leaves', async () => {
    const {ana, ben, cleo, message} = await messageInGroupOf(3);
    await ben.read(message);

    await cleo.leave();

    expect(await ana.tickOf(message)).toBe('read');
  });

  it('stops waiting for someone who is deactivated', async () => {
    const {admin, ana, ben, cleo, message} = await messageInGroupOf(3);
    await ben.receive(message);

    await admin.patch(`/admin/employees/${cleo.id}`, {status: 'deactivated'});

    expect(await ana.tickOf(message)).toBe('delivered_to_all');
  });

  it('stays at sent when everyone leaves without the message', async () => {
    const {ana, ben, cleo, message} = await messageInGroupOf(3);

    await Promise.all([ben.leave(), cleo.leave()]);

    expect(await ana.tickOf(message)).toBe('sent');
  });

  it('counts receipts that arrive on two nodes at once', async () => {
    const {chat, ana, ben, cleo, message} = await messageInGroupOf(3);
    const elsewhere = await Chatter.connect(cleo.person, chat.id, await server.addNode());

    await Promise.all([ben.receive(message), elsewhere.receive(message)]);

    expect(await ana.tickOf(message)).toBe('delivered_to_all');
  });
});

it("writes 500 members' receipts in batches, and tells the sender at most twice", async () => {
  const {members, message, ticksHeard} = await messageInGroupOf(500);

  await Promise.all(members.slice(1).map(member => member.receive(message)));

  const [commits] = await server.services.db.sequelize.query(
    'SELECT DISTINCT xmin::text FROM receipts WHERE message_id = $1',
    {bind: [message.id]},
  );
  const ticks = await ticksHeard();
  expect(commits.length).toBeLessThan(20);
  expect(ticks.length).toBeLessThanOrEqual(2);
  expect(ticks.at(-1)).toBe('delivered_to_all');
});

describe('the delivery report', () => {
  it('has a row for each recipient, with the times that are known', async () => {
    const {ben, cleo, message, report} = await messageInGroupOf(3);
    const deliveredAt = now();
    await ben.receive(message);
    server.clock.advance(MINUTE_MS);

    await ben.read(message);

    expect(await report()).toEqual([
      {messageId: message.id, employeeId: ben.id, deliveredAt, readAt: now()},
      {messageId: message.id, employeeId: cleo.id, deliveredAt: null, readAt: null},
    ]);
  });

  it('takes read to mean delivered too', async () => {
    const {ben, message, report} = await messageInGroupOf(2);

    await ben.read(message);

    expect(await report()).toMatchObject([{deliveredAt: now(), readAt: now()}]);
  });

  it('leaves out a newcomer, and someone who left without the message', async () => {
    const {ana, ben, cleo, outsider, report} = await messageInGroupOf(3);

    await Promise.all([ana.add(outsider.id), cleo.leave()]);

    expect(await report()).toMatchObject([{employeeId: ben.id}]);
  });
});
