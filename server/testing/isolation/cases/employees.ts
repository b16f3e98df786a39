import {expect} from 'vitest';

import {unusedPhoneNumber} from '../../company';
import {type IsolationCases, type Scene, expectLeftOut, expectNotFound} from '../scene';

async function expectAnasNewNumberOutOfReach(scene: Scene, method: string, path: string) {
  const {server, admin, ana, outsiders} = scene;
  const phone = unusedPhoneNumber();
  await admin.patch(`/admin/employees/${ana.id}`, {phone});
  await ana.post('/me/new-number/code');
  const attempt = {employeeId: ana.id, code: server.sms.lastCodeTo(phone)};
  for (const who of outsiders) {
    expect((await who.request(method, path, attempt)).body.error.code).toBe('no_pending_number');
  }
}

export const cases: IsolationCases = {
  'GET /employees': async ({company, ana, stranger}) => {
    expectLeftOut(await stranger.get(`/employees?companyId=${company.id}`), ana.id);
  },

  'POST /me/new-number/code': scene =>
    expectAnasNewNumberOutOfReach(scene, 'POST', '/me/new-number/code'),

  'POST /me/new-number/confirm': scene =>
    expectAnasNewNumberOutOfReach(scene, 'POST', '/me/new-number/confirm'),

  'DELETE /me/new-number': scene =>
    expectAnasNewNumberOutOfReach(scene, 'DELETE', '/me/new-number'),

  'GET /admin/employees': async ({ana, stranger}) => {
    expectLeftOut(await stranger.get('/admin/employees'), ana.id);
  },

  'POST /admin/employees': async ({company, ana, stranger}) => {
    const person = {fullName: 'Max', phone: ana.employee.phoneE164, companyId: company.id};
    expectLeftOut(await stranger.post('/admin/employees', person), company.id);
  },

  'PATCH /admin/employees/:id': ({ana, stranger}) =>
    expectNotFound([stranger], who => who.patch(`/admin/employees/${ana.id}`, {role: 'admin'})),

  'POST /admin/employees/:id/resend': ({ana, stranger}) =>
    expectNotFound([stranger], who => who.post(`/admin/employees/${ana.id}/resend`)),

  'POST /admin/employees/:id/unlock': ({ana, stranger}) =>
    expectNotFound([stranger], who => who.post(`/admin/employees/${ana.id}/unlock`)),

  'GET /admin/employees/:id/devices': ({ana, stranger}) =>
    expectNotFound([stranger], who => who.get(`/admin/employees/${ana.id}/devices`)),

  'DELETE /admin/employees/:id/devices/:deviceId': async ({ana, stranger}) => {
    const [device] = (await ana.get('/me/devices')).body.devices;
    for (const {id} of [ana, stranger]) {
      await expectNotFound([stranger], who =>
        who.delete(`/admin/employees/${id}/devices/${device.id}`),
      );
    }
  },
};
