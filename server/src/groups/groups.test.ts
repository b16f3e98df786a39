import {expect, it} from 'vitest';

import {Chatter} from '../../testing/chats';
import {companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';

const server = await serverForThisFile();

/** Ana is in the group, and Ben is not. */
async function drivers() {
  const {company, admin, people} = await companyOf(server, 2);
  const {body} = await admin.post('/admin/groups', {name: 'Drivers', memberIds: [people[0]!.id]});
  const id: string = body.group.id;
  const [ana, ben] = await Promise.all(people.map(person => Chatter.connect(person, id)));
  return {company, admin, id, path: `/admin/groups/${id}`, ana: ana!, ben: ben!};
}

it("gives a business group's members a conversation", async () => {
  const {id, ana} = await drivers();

  expect((await ana.sync()).conversations).toMatchObject([
    {kind: 'business_group', businessGroupId: id, title: 'Drivers'},
  ]);
});

it('moves the conversation with the members', async () => {
  const {admin, id, path, ana, ben} = await drivers();
  const {cursor} = await ana.sync();

  await admin.patch(path, {memberIds: [ben.id]});

  expect((await ana.sync(cursor)).leftConversationIds).toEqual([id]);
  expect((await ben.sync(cursor)).conversations).toMatchObject([{id}]);
});

it('does not let a member leave', async () => {
  const {ana} = await drivers();

  expect(await ana.leave()).toMatchObject({status: 403, body: {error: {code: 'business_group'}}});
});

it('does not let the administrator who made it read it', async () => {
  const {admin, id} = await drivers();

  expect((await admin.get(`/conversations/${id}/messages`)).status).toBe(404);
});

it('tells the whole company of a new name', async () => {
  const {admin, path, ben} = await drivers();

  await admin.patch(path, {name: 'Hauliers'});

  expect((await ben.socket.all('directory.changed')).at(-1)).toMatchObject({
    groups: [{name: 'Hauliers'}],
  });
});

it('deletes a group with its messages', async () => {
  const {admin, id, path, ana} = await drivers();
  await ana.say('Hello');

  await admin.delete(path);

  expect((await admin.get('/admin/groups')).body.groups).toEqual([]);
  expect(await server.services.db.Message.count({where: {conversationId: id}})).toBe(0);
});

it('records each change in the audit log', async () => {
  const {company, admin, path, ben} = await drivers();

  await admin.patch(path, {name: 'Hauliers', memberIds: [ben.id]});
  await admin.delete(path);

  const entries = await server.services.db.AuditEntry.findAll({where: {companyId: company.id}});
  expect(entries.map(entry => entry.action).sort()).toEqual([
    'Changed the members of the group Hauliers',
    'Created the group Drivers',
    'Deleted the group Hauliers',
    'Renamed the group Drivers to Hauliers',
  ]);
});
