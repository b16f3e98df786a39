import {expect} from 'vitest';

import {Visitor} from '../../accounts';
import {TestSocket} from '../../testSocket';
import {type IsolationCases, expectLeftOut, expectNotFound} from '../scene';

export const cases: IsolationCases = {
  'POST /auth/code': async ({server, otherCompany, ana}) => {
    const anaElsewhere = new Visitor(server, otherCompany, ana.employee.phoneE164);
    expect((await anaElsewhere.askForCode()).status).toBe(403);
  },

  'POST /auth/verify': async ({server, company, otherCompany, stranger}) => {
    const {phoneE164} = stranger.employee;
    const code = await new Visitor(server, otherCompany, phoneE164).receiveCode();
    expect((await new Visitor(server, company, phoneE164).enter(code)).status).toBe(403);
  },

  'POST /auth/sign-out': async ({ana, outsiders}) => {
    await Promise.all(outsiders.map(who => who.post('/auth/sign-out', {employeeId: ana.id})));
    expect((await ana.get('/me')).status).toBe(200);
  },

  'GET /me': async ({company, ana, stranger}) => {
    expectLeftOut(await stranger.get(`/me?employeeId=${ana.id}`), company.id);
  },

  'GET /me/devices': async ({ana, outsiders}) => {
    const [device] = (await ana.get('/me/devices')).body.devices;
    for (const who of outsiders) {
      expectLeftOut(await who.get('/me/devices'), device.id);
    }
  },

  'DELETE /me/devices/:id': async ({ana, outsiders}) => {
    const [device] = (await ana.get('/me/devices')).body.devices;
    await expectNotFound(outsiders, who => who.delete(`/me/devices/${device.id}`));
  },

  'session.hello': async ({server, admin, ana}) => {
    const [device] = (await admin.get(`/admin/employees/${ana.id}/devices`)).body.devices;
    const socket = await TestSocket.open(server);
    socket.send('session.hello', {token: device.id});
    expect((await socket.closed).reason).toBe('expired');
  },

  'session.ping': async ({stranger}) => {
    const socket = await stranger.connect();
    socket.send('session.ping', {});
    expect(await socket.next('session.pulse')).toEqual({});
  },
};
