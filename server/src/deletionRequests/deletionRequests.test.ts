import {randomUUID} from 'node:crypto';
import {QueryTypes} from 'sequelize';
import {describe, expect, it} from 'vitest';

import {DAY_MS} from '@earshot/protocol';

import {companyWithAna} from '../../testing/accounts';
import type {Person} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';

const server = await serverForThisFile();

async function askAndErase(person: Person, admin: Person) {
  await person.post('/me/deletion-request');
  const {body} = await admin.get('/admin/deletion-requests');
  return admin.post(`/admin/deletion-requests/${body.requests[0].id}/erase`);
}

async function wholeDatabase(): Promise<string> {
  const {sequelize} = server.services.db;
  const tables = await sequelize.getQueryInterface().showAllTables();
  const rows = tables.map(table =>
    sequelize.query(`SELECT * FROM ${table}`, {type: QueryTypes.SELECT}),
  );
  return JSON.stringify(await Promise.all(rows));
}

describe('a deletion request', () => {
  it('reaches the administrator once, however often it is made', async () => {
    const {admin, ana} = await companyWithAna(server);

    await Promise.all([ana.post('/me/deletion-request'), ana.post('/me/deletion-request')]);

    const {body} = await admin.get('/admin/deletion-requests');
    expect(body.requests).toMatchObject([
      {employeeId: ana.id, fullName: 'Ana Costa', erasedAt: null},
    ]);
  });

  it('shows on the employee’s own account', async () => {
    const {ana} = await companyWithAna(server);

    const {body} = await ana.post('/me/deletion-request');

    expect(body.deletionRequestedAt).toBe(new Date(server.clock.now()).toISOString());
  });
});

describe('erasure', () => {
  it('has the employee’s phone wiped', async () => {
    const {admin, ana} = await companyWithAna(server);
    const socket = await ana.connect();

    await askAndErase(ana, admin);

    expect((await socket.closed).reason).toBe('deactivated');
  });

  it('leaves their name, number and details in no table by the next day', async () => {
    const {admin, ana, anaAgain, changeAna} = await companyWithAna(server);
    await changeAna({fullName: 'Zelda Quill', jobTitle: 'Zeppelin pilot', team: 'Zinc yard'});
    await anaAgain.signIn({deviceName: 'Zelda’s phone'});

    await askAndErase(ana, admin);
    await server.advance(DAY_MS);

    const traces = new RegExp(`Zelda|Zeppelin|Zinc|\\${anaAgain.phoneE164}`, 'g');
    expect((await wholeDatabase()).match(traces)).toBeNull();
  });

  it('deletes what they wrote', async () => {
    const {admin, ana} = await companyWithAna(server);
    const {conversation} = (await ana.post('/conversations', {memberIds: [admin.id]})).body;
    const socket = await ana.connect();
    socket.send('message.send', {
      id: randomUUID(),
      conversationId: conversation.id,
      kind: 'text',
      body: 'Hello',
    });
    await socket.next('message.ack');

    await askAndErase(ana, admin);

    const {body} = await admin.get(`/conversations/${conversation.id}/messages`);
    expect(body.messages).toMatchObject([{body: null, deletedAt: expect.any(String)}]);
  });

  it('cannot be undone by reactivating', async () => {
    const {admin, ana, changeAna} = await companyWithAna(server);
    await askAndErase(ana, admin);

    expect((await changeAna({status: 'active'})).status).toBe(404);
  });

  it('frees the number for a fresh invitation', async () => {
    const {admin, ana} = await companyWithAna(server);
    await askAndErase(ana, admin);

    const {body} = await admin.post('/admin/employees', {
      fullName: 'Ana',
      phone: ana.employee.phoneE164,
    });

    expect(body.employee.id).not.toBe(ana.id);
  });

  it('is refused for the last administrator', async () => {
    const {admin} = await companyWithAna(server);

    expect((await askAndErase(admin, admin)).body.error.code).toBe('last_admin');
  });
});
