import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';

import {MINUTE_MS} from '@earshot/protocol';

import {companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {PRESENCE_LEASE_MS} from './roster';

const server = await serverForThisFile();
const otherNode = await server.addNode();

async function watchingAna() {
  const {company, admin, people} = await companyOf(server, 2);
  const [ana, ben] = [people[0]!, people[1]!];
  const watcher = await admin.connect();
  const news = async () => (await watcher.next('presence')).people[0]!;
  async function look() {
    await otherNode.services.tasks.finished();
    await watcher.all('presence');
    watcher.send('presence.watch', {employeeIds: [ana.id]});
    return news();
  }
  await look();
  return {company, ana, ben, watcher, news, look};
}

it('tells a watcher when someone connects to another node', async () => {
  const {ana, news} = await watchingAna();

  await ana.connect(otherNode);

  expect(await news()).toMatchObject({employeeId: ana.id, isOnline: true});
});

it('says nothing of people who are not being watched', async () => {
  const {ben, watcher} = await watchingAna();

  await ben.connect();

  expect(await watcher.all('presence')).toEqual([]);
});

it('records when someone was last seen', async () => {
  const {ana, news} = await watchingAna();
  const socket = await ana.connect();
  await news();
  server.clock.advance(1000);

  await socket.close();

  const lastSeenAt = new Date(server.clock.now()).toISOString();
  expect(await news()).toMatchObject({isOnline: false, lastSeenAt});
});

it('keeps someone online while one of their two phones is', async () => {
  const {ana, news, look} = await watchingAna();
  const [first] = await Promise.all([ana.connect(), ana.connect(otherNode)]);
  await look();

  await first.close();

  expect((await news()).isOnline).toBe(true);
});

it("takes a crashed node's people offline when its lease runs out", async () => {
  const {company, ana, news, look} = await watchingAna();
  await server.services.db.sequelize.query(
    `WITH crashed AS (INSERT INTO presence_nodes VALUES ($1, $2)) INSERT INTO presences VALUES ($3, $1, $4)`,
    {bind: [randomUUID(), new Date(server.clock.now() + PRESENCE_LEASE_MS), ana.id, company.id]},
  );
  expect((await look()).isOnline).toBe(true);

  await server.advance(PRESENCE_LEASE_MS + 1);

  expect((await news()).isOnline).toBe(false);
});

it('brings back the people of a node that was only cut off', async () => {
  const {ana, look} = await watchingAna();
  await ana.connect(otherNode);
  await look();
  server.clock.advance(MINUTE_MS);
  await server.sweep();

  await otherNode.sweep();

  expect((await look()).isOnline).toBe(true);
});
