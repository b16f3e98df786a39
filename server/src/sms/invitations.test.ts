import {expect, it, vi} from 'vitest';

import {companyInvitingIda, companyWithAna, invite, staffEntry} from '../../testing/accounts';
import {companyOf, unusedPhoneNumber} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {authenticate} from '../auth/sessions';
import {inviteEmployees} from '../employees/inviteEmployees';
import {withStaffLocked} from '../employees/lockStaff';
import {RETRY_WAITS_MS} from './sendInvitations';

const server = await serverForThisFile({settings: {publicUrl: 'https://earshot.example'}});
await server.addNode();

async function inviteWhileGatewayFails() {
  const phoneE164 = unusedPhoneNumber();
  server.sms.unreachable.add(phoneE164);
  const scene = await companyInvitingIda(server, phoneE164);
  await server.advance(0);
  return scene;
}

async function failEveryRetry() {
  for (const waitMs of RETRY_WAITS_MS) {
    await server.advance(waitMs);
  }
}

it('texts the company’s name, its ID and a link', async () => {
  const {company, ida} = await companyInvitingIda(server);

  await server.advance(0);

  expect(ida.texts).toEqual([
    `Northgate Freight invited you to Earshot. Your company ID is ${company.code}. https://earshot.example/join/${company.code}`,
  ]);
});

it('shortens a long company name', async () => {
  const workplace = await companyOf(server, 0);
  await workplace.admin.patch('/admin/company', {name: '港'.repeat(100)});
  const {ida} = await invite(server, workplace);

  await server.advance(0);

  expect(ida.texts[0]).toMatch(/^港{40}\.\.\. invited you/);
});

it('texts each of 500 people once, with two nodes sending', async () => {
  const {services} = server;
  const caller = await authenticate(services, (await companyOf(server, 0)).admin.token!);
  const people = Array.from({length: 500}, () => ({
    fullName: 'Sam',
    phoneE164: unusedPhoneNumber(),
  }));
  await withStaffLocked(services, caller.companyId, transaction =>
    inviteEmployees(services, caller, people, transaction),
  );

  await server.advance(0);

  expect(people.filter(({phoneE164}) => server.sms.textsTo(phoneE164).length !== 1)).toEqual([]);
});

it('stays queued while the gateway fails', async () => {
  const {admin, idaId} = await inviteWhileGatewayFails();

  expect((await staffEntry(admin, idaId)).invitation?.state).toBe('queued');
});

it('is sent once the gateway is back', async () => {
  const {admin, idaId} = await inviteWhileGatewayFails();
  server.sms.unreachable.clear();

  await server.advance(RETRY_WAITS_MS[0]!);

  expect((await staffEntry(admin, idaId)).invitation?.state).toBe('sent');
});

it('shows as failed after the last retry', async () => {
  const {admin, idaId} = await inviteWhileGatewayFails();

  await failEveryRetry();

  expect((await staffEntry(admin, idaId)).invitation?.state).toBe('failed');
});

it('can be resent after it failed', async () => {
  const {admin, ida, idaId} = await inviteWhileGatewayFails();
  await failEveryRetry();
  server.sms.unreachable.clear();

  await admin.post(`/admin/employees/${idaId}/resend`);
  await server.advance(0);

  expect(ida.texts).toHaveLength(1);
});

it('is not resent to someone who has signed in', async () => {
  const {admin, ana} = await companyWithAna(server);

  expect((await admin.post(`/admin/employees/${ana.id}/resend`)).status).toBe(409);
});

it('is dropped from the queue when the employee is deactivated', async () => {
  const {admin, ida, idaId} = await inviteWhileGatewayFails();
  server.sms.unreachable.clear();

  await admin.patch(`/admin/employees/${idaId}`, {status: 'deactivated'});
  await server.advance(RETRY_WAITS_MS[0]!);

  expect(ida.texts).toEqual([]);
});

it('reaches a number that was corrected while the first SMS was under way', async () => {
  await failEveryRetry();
  const {admin, idaId} = await inviteWhileGatewayFails();
  const phone = unusedPhoneNumber();
  vi.spyOn(server.sms, 'send').mockImplementationOnce(async () => {
    await admin.patch(`/admin/employees/${idaId}`, {phone});
  });
  await server.advance(RETRY_WAITS_MS[0]!);

  await server.advance(0);

  expect(server.sms.textsTo(phone)).toHaveLength(1);
});

it('keeps the number out of the log when the gateway fails', async () => {
  const {ida} = await inviteWhileGatewayFails();

  expect(server.logLines.join()).toContain('The gateway did not take an SMS');
  expect(server.logLines.join()).not.toContain(ida.phoneE164);
});
