import {expect} from 'vitest';

import {type IsolationCases, expectLeftOut, expectNotFound} from '../scene';

export const cases: IsolationCases = {
  'POST /me/deletion-request': async ({ana, outsiders}) => {
    await Promise.all(outsiders.map(who => who.post('/me/deletion-request', {employeeId: ana.id})));
    expect((await ana.get('/me')).body.deletionRequestedAt).toBeNull();
  },

  'GET /admin/deletion-requests': async ({ana, stranger}) => {
    await ana.post('/me/deletion-request');
    expectLeftOut(await stranger.get('/admin/deletion-requests'), ana.id);
  },

  'POST /admin/deletion-requests/:id/erase': async ({admin, ana, stranger}) => {
    await ana.post('/me/deletion-request');
    const [{id}] = (await admin.get('/admin/deletion-requests')).body.requests;
    await expectNotFound([stranger], who => who.post(`/admin/deletion-requests/${id}/erase`));
  },
};
