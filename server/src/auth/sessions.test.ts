import {describe, expect, it} from 'vitest';

import {CLOSE_CODES, DAY_MS, type Device} from '@earshot/protocol';

import {Visitor, companyInvitingIda, companyWithAna} from '../../testing/accounts';
import type {Person} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {TestSocket} from '../../testing/testSocket';
import {SESSION_IDLE_LIMIT_MS} from './sessions';

const server = await serverForThisFile({settings: {publicUrl: 'https://earshot.example'}});

async function signInToDashboard() {
  const {company, admin} = await companyWithAna(server);
  const answer = await new Visitor(server, company, admin.employee.phoneE164).signIn({
    cookie: true,
  });
  const setCookie = answer.headers.get('Set-Cookie')!;
  return {answer, setCookie, headers: {Cookie: setCookie.split(';')[0]!}};
}

async function deviceIdOf(person: Person): Promise<string> {
  const {body} = await person.get('/me/devices');
  return body.devices.find((device: Device) => device.isCurrent).id;
}

describe('the dashboard’s session', () => {
  it('travels only in a cookie that scripts and other sites cannot use', async () => {
    const {answer, setCookie} = await signInToDashboard();

    expect(setCookie).toMatch(/HttpOnly; Secure; SameSite=Strict$/);
    expect(answer.body).not.toHaveProperty('token');
  });

  it('opens the administrator’s routes', async () => {
    const {headers} = await signInToDashboard();

    expect((await fetch(`${server.url}/admin/employees`, {headers})).status).toBe(200);
  });

  it('ends on the server at sign-out', async () => {
    const {headers} = await signInToDashboard();

    await fetch(`${server.url}/auth/sign-out`, {method: 'POST', headers});

    expect((await fetch(`${server.url}/me`, {headers})).status).toBe(401);
  });

  it('is refused to an employee who is no administrator', async () => {
    const {anaAgain} = await companyWithAna(server);

    const answer = await anaAgain.signIn({cookie: true});

    expect(answer.body.error.code).toBe('not_admin');
    expect(answer.headers.get('Set-Cookie')).toBeNull();
  });
});

describe('devices', () => {
  it('are listed for an administrator under the name that they gave', async () => {
    const {admin, ida, idaId} = await companyInvitingIda(server);
    await ida.signIn({deviceName: 'Pixel 8'});

    const {body} = await admin.get(`/admin/employees/${idaId}/devices`);

    expect(body.devices).toMatchObject([{name: 'Pixel 8', isCurrent: false}]);
  });

  it('lose their socket when an administrator signs them out', async () => {
    const {admin, ana} = await companyWithAna(server);
    const socket = await ana.connect();

    await admin.delete(`/admin/employees/${ana.id}/devices/${await deviceIdOf(ana)}`);

    expect(await socket.closed).toEqual({code: CLOSE_CODES.signedOut, reason: 'revoked'});
  });

  it('can be signed out from the employee’s other phone, which stays signed in', async () => {
    const {ana} = await companyWithAna(server);
    const lostPhone = await ana.onAnotherPhone();

    await ana.delete(`/me/devices/${await deviceIdOf(lostPhone)}`);

    expect((await lostPhone.get('/me')).body.error.code).toBe('revoked');
    expect((await ana.get('/me/devices')).body.devices).toMatchObject([{isCurrent: true}]);
  });
});

describe('a session', () => {
  it('expires once it has long been idle', async () => {
    const {ana} = await companyWithAna(server);

    server.clock.advance(SESSION_IDLE_LIMIT_MS + 1);

    expect((await ana.get('/me')).body.error.code).toBe('expired');
  });

  it('lasts while it is used', async () => {
    const {ana} = await companyWithAna(server);
    server.clock.advance(SESSION_IDLE_LIMIT_MS - DAY_MS);
    await ana.get('/me');

    server.clock.advance(2 * DAY_MS);

    expect((await ana.get('/me')).status).toBe(200);
  });

  it('reads as deactivated even after it has expired, over HTTP and on the socket', async () => {
    const {ana, changeAna} = await companyWithAna(server);
    await changeAna({status: 'deactivated'});
    server.clock.advance(SESSION_IDLE_LIMIT_MS + 1);

    const socket = await TestSocket.open(server);
    socket.send('session.hello', {token: ana.token!});

    expect((await socket.closed).reason).toBe('deactivated');
    expect((await ana.get('/me')).body.error.code).toBe('deactivated');
  });
});
