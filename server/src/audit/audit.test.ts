import {expect, it} from 'vitest';

import type {AuditEntry} from '@earshot/protocol';

import {companyInvitingIda, companyWithAna} from '../../testing/accounts';
import {type Person, unusedPhoneNumber} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {authenticate} from '../auth/sessions';
import {AUDIT_PAGE_SIZE} from './readAudit';
import {recordAudit} from './recordAudit';

const server = await serverForThisFile();

async function summariesFor(admin: Person): Promise<string[]> {
  const {body} = await admin.get('/admin/audit');
  return body.entries.map((entry: AuditEntry) => entry.summary).reverse();
}

it('says who did what, and when', async () => {
  const {admin} = await companyInvitingIda(server);

  const {body} = await admin.get('/admin/audit');

  const at = new Date(server.clock.now()).toISOString();
  expect(body.entries).toMatchObject([{at, actorName: 'Rosa Marin', summary: 'Invited Ida Novak'}]);
});

it('holds each act on an employee', async () => {
  const {admin, ida, idaId} = await companyInvitingIda(server);
  const path = `/admin/employees/${idaId}`;

  await admin.post(`${path}/resend`);
  await ida.getLockedOut();
  await admin.post(`${path}/unlock`);
  await ida.signIn();
  await admin.delete(`${path}/devices/${(await admin.get(`${path}/devices`)).body.devices[0].id}`);
  await admin.patch(path, {team: 'Yard', phone: unusedPhoneNumber(), role: 'admin'});
  await admin.patch(path, {status: 'deactivated'});
  await admin.patch(path, {status: 'active'});

  expect(await summariesFor(admin)).toEqual([
    'Invited Ida Novak',
    'Resent the invitation to Ida Novak',
    'Unlocked Ida Novak',
    'Signed out a device of Ida Novak',
    'Edited the details of Ida Novak',
    'Proposed a new number to Ida Novak',
    'Gave administrator rights to Ida Novak',
    'Deactivated Ida Novak',
    'Reactivated Ida Novak',
  ]);
});

it('holds changes to the company’s settings', async () => {
  const {admin} = await companyWithAna(server);

  await admin.patch('/admin/company', {name: 'Southgate', country: 'IE'});

  expect(await summariesFor(admin)).toEqual([
    'Renamed the company to Southgate',
    'Changed the company’s country to Ireland',
  ]);
});

it('holds nothing of a request that changed nothing', async () => {
  const {admin, ana, changeAna} = await companyWithAna(server);

  await changeAna({...ana.employee, phone: ana.employee.phoneE164});

  expect(await summariesFor(admin)).toEqual([]);
});

it('follows the times of the acts, whichever was written first', async () => {
  const {admin} = await companyInvitingIda(server);
  const caller = await authenticate(server.services, admin.token!);
  const slowNode = {...server.services, clock: {now: () => server.clock.now() - 1}};

  await slowNode.db.transaction(transaction =>
    recordAudit(slowNode, caller, 'Created a channel', transaction),
  );

  expect(await summariesFor(admin)).toEqual(['Created a channel', 'Invited Ida Novak']);
});

it('goes on to older entries, page by page', async () => {
  const {services} = server;
  const {admin} = await companyInvitingIda(server);
  const caller = await authenticate(services, admin.token!);
  await services.db.transaction(transaction =>
    recordAudit(services, caller, Array(AUDIT_PAGE_SIZE).fill('Created a channel'), transaction),
  );
  const {body: first} = await admin.get('/admin/audit');

  const {body: second} = await admin.get(`/admin/audit?before=${first.entries.at(-1).id}`);

  expect(first.hasMore).toBe(true);
  expect(second).toMatchObject({entries: [{summary: 'Invited Ida Novak'}], hasMore: false});
});
