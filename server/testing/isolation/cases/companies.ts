import {expect} from 'vitest';

import {Visitor} from '../../accounts';
import {type IsolationCases, expectLeftOut} from '../scene';

export const cases: IsolationCases = {
  'POST /companies/code': async ({server, company, ana, stranger}) => {
    const {phoneE164} = ana.employee;
    await stranger.post('/companies/code', {phoneE164});
    const signUpCode = server.sms.lastCodeTo(phoneE164);
    expect((await new Visitor(server, company, phoneE164).enter(signUpCode)).status).toBe(400);
  },

  'POST /companies': async ({server, company, stranger}) => {
    const {phoneE164} = stranger.employee;
    await stranger.post('/companies/code', {phoneE164});
    const form = {...company, adminName: 'Max', phoneE164, code: server.sms.lastCodeTo(phoneE164)};
    expectLeftOut(await stranger.post('/companies', form), company.id);
  },

  'GET /join/:code': async ({company, stranger}) => {
    expectLeftOut(await stranger.get(`/join/${company.code}`), company.name);
  },

  'GET /admin/overview': async ({ana, stranger}) => {
    await ana.post('/me/deletion-request');
    const {body} = await stranger.get('/admin/overview');
    expect(body).toMatchObject({
      employees: {active: 1},
      groups: 0,
      channels: 0,
      openDeletionRequests: 0,
    });
  },

  'PATCH /admin/company': async ({company, ana, stranger}) => {
    await stranger.patch('/admin/company', {id: company.id, name: 'Taken over'});
    expect((await ana.get('/me')).body.company).toEqual(company);
  },

  'GET /admin/audit': async ({admin, stranger}) => {
    await admin.patch('/admin/company', {name: 'Southgate'});
    expectLeftOut(await stranger.get('/admin/audit'), 'Southgate');
  },
};
