import {expect} from 'vitest';

import {preview, upload} from '../../../src/staffImport/testing/upload';
import {type IsolationCases, expectLeftOut} from '../scene';

export const cases: IsolationCases = {
  'POST /admin/employees/import/preview': async ({ana, stranger}) => {
    const rows = await preview(stranger, `Zoë Adler,${ana.employee.phoneE164}`);
    expect(rows).toMatchObject([{outcome: 'invite'}]);
  },
  'POST /admin/employees/import/problems': async ({ana, stranger}) => {
    const file = `Name,Mobile\n,${ana.employee.phoneE164}`;
    const response = await upload(stranger, 'problems', file);
    const {status, headers} = response;
    expectLeftOut({status, headers, body: await response.text()}, ana.employee.fullName);
  },
  'POST /admin/employees/import': async ({ana, stranger}) => {
    const rows = [{...ana.employee, fullName: 'Zoë Adler'}];
    const {body} = await stranger.post('/admin/employees/import', {rows});
    expect(body).toEqual({invited: 1, updated: 0});
    expectLeftOut(await ana.get('/me'), 'Zoë Adler');
  },
  'GET /admin/employees/export': async ({ana, stranger}) => {
    expectLeftOut(await stranger.get('/admin/employees/export'), ana.employee.phoneE164);
  },
};
