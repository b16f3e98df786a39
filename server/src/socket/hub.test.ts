import {expect, it} from 'vitest';

import {CLOSE_CODES} from '@earshot/protocol';

import {companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import type {TestSocket} from '../../testing/testSocket';
import {RECHECK_INTERVAL_MS} from './recheckSessions';

const east = await serverForThisFile();
const west = await east.addNode();
const {hub, db} = east.services;
const NEWS = {type: 'sync.needed', data: {}} as const;

/** Ana is on the east node, and Ben and Cleo are on the west one. */
async function spreadOverBoth() {
  const {company, people} = await companyOf(east, 3);
  const [ana, ben, cleo] = await Promise.all(
    [east, west, west].map(async (node, index) => {
      const {id} = people[index];
      const socket = await people[index].connect(node);
      return {id, socket, connection: node.services.hub.connectionsOf(company.id, id)[0]};
    }),
  );
  return {companyId: company.id, ana, ben, cleo};
}

function timesTold(...people: {socket: TestSocket}[]) {
  return Promise.all(people.map(async ({socket}) => (await socket.all(NEWS.type)).length));
}

it('tells the employees named, on whichever node, and nobody else', async () => {
  const {companyId, ana, ben, cleo} = await spreadOverBoth();

  hub.toEmployees(companyId, [ana.id, ben.id], NEWS);

  expect(await timesTold(ana, ben, cleo)).toEqual([1, 1, 0]);
});

it('leaves out the connection that the news came from', async () => {
  const {companyId, ben, cleo} = await spreadOverBoth();

  hub.toEmployees(companyId, [ben.id, cleo.id], NEWS, ben.connection.id);

  expect(await timesTold(ben, cleo)).toEqual([0, 1]);
});

it('tells a whole company, and no other', async () => {
  const {companyId, ana, ben} = await spreadOverBoth();
  const stranger = (await spreadOverBoth()).ben;

  hub.toCompany(companyId, NEWS);

  expect(await timesTold(ana, ben, stranger)).toEqual([1, 1, 0]);
});

it("cannot reach another company's employee by their id", async () => {
  const {companyId} = await spreadOverBoth();
  const stranger = (await spreadOverBoth()).ben;

  hub.toEmployees(companyId, [stranger.id], NEWS);

  expect(await timesTold(stranger)).toEqual([0]);
});

it('tells those in a room on another node', async () => {
  const {companyId: room, ben, cleo} = await spreadOverBoth();
  await west.services.hub.rooms.join(room, ben.connection);

  hub.rooms.send(room, NEWS);

  expect(await timesTold(ben, cleo)).toEqual([1, 0]);
});

it('takes a connection that closes out of its rooms', async () => {
  const {companyId: room, ben} = await spreadOverBoth();
  const {rooms} = west.services.hub;
  await rooms.join(room, ben.connection);

  await ben.socket.close();

  await expect.poll(() => rooms.connectionsIn(room).size, {timeout: 15_000}).toBe(0);
});

it('ends a session on another node', async () => {
  const {companyId, ben} = await spreadOverBoth();

  hub.endSessions(companyId, [ben.connection.caller.sessionId], 'revoked');

  expect(await ben.socket.closed).toEqual({code: CLOSE_CODES.signedOut, reason: 'revoked'});
});

it.each([
  ['revocation', id => db.Session.update({revokedAt: new Date()}, {where: {employeeId: id}})],
  ['deactivation', id => db.Employee.update({status: 'deactivated'}, {where: {id}})],
])('closes the one socket whose %s was never announced', async (_, endQuietly) => {
  const {ben, cleo} = await spreadOverBoth();
  await endQuietly(ben.id);

  await east.advance(RECHECK_INTERVAL_MS);

  expect([ben.connection.isOpen, cleo.connection.isOpen]).toEqual([false, true]);
});
