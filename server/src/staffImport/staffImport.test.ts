import {describe, expect, it} from 'vitest';

import {IMPORT_TOO_LARGE, MAX_IMPORT_BYTES} from '@earshot/protocol';

import {type Person, addEmployee, companyOf, unusedPhoneNumber} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {DEFAULT_SMS_POLICY} from '../sms/policy';
import {preview, upload} from './testing/upload';

const server = await serverForThisFile({
  settings: {smsPolicy: {...DEFAULT_SMS_POLICY, allowedCountries: ['GB', 'DE']}},
});
const HEADER = 'Name,Mobile,Job title,Team';

async function confirm(admin: Person, rows: object[]) {
  const {body} = await admin.post('/admin/employees/import', {rows});
  await server.sweep();
  return body;
}

describe('the preview', () => {
  it('says what would happen to each row', async () => {
    const {admin, people} = await companyOf(server, 2);
    const [ana, ben] = people.map(person => person.employee.phoneE164);

    const rows = await preview(
      admin,
      `${HEADER}\nZoë,07400 765432\nAna Costa,${ana},,Yard\nBen Okoro,${ben}\nAl,123`,
    );

    expect(rows).toMatchObject([
      {row: 2, outcome: 'invite', phoneE164: '+447400765432'},
      {row: 3, outcome: 'update', changes: {team: 'Yard'}},
      {row: 4, outcome: 'unchanged'},
      {row: 5, outcome: 'fix', problem: 'This number is too short'},
    ]);
  });

  it('sends nothing', async () => {
    const {admin} = await companyOf(server, 0);
    const phoneE164 = unusedPhoneNumber();

    await preview(admin, `${HEADER}\nZoë,${phoneE164}`);
    await server.sweep();

    expect(server.sms.textsTo(phoneE164)).toEqual([]);
  });

  it('reads numbers for the country that is asked for', async () => {
    const {admin} = await companyOf(server, 0);

    const rows = await preview(admin, `${HEADER}\nZoë,0170 1234567`, '?country=de');

    expect(rows).toMatchObject([{phoneE164: '+491701234567'}]);
  });

  it('holds back a number in a country that the server does not text', async () => {
    const {admin} = await companyOf(server, 0);

    const rows = await preview(admin, `${HEADER}\nZoë,+33 6 98 76 54 32`);

    expect(rows).toMatchObject([
      {outcome: 'fix', problem: expect.stringContaining('that country')},
    ]);
  });

  it('refuses a file over the size limit', async () => {
    const {admin} = await companyOf(server, 0);

    const response = await upload(admin, 'preview', 'x'.repeat(MAX_IMPORT_BYTES + 1));

    expect(await response.json()).toMatchObject({error: {message: IMPORT_TOO_LARGE}});
  });
});

describe('confirming', () => {
  it('invites each person once, however often it is sent', async () => {
    const {admin, company} = await companyOf(server, 0);
    const zoe = {fullName: 'Zoë Adler', phoneE164: unusedPhoneNumber()};

    const results = await Promise.all([confirm(admin, [zoe]), confirm(admin, [zoe])]);

    expect(results.map(result => result.invited).sort()).toEqual([0, 1]);
    await expect
      .poll(() => server.sms.textsTo(zoe.phoneE164))
      .toEqual([expect.stringContaining(company.code)]);
  });

  it('updates what a row fills in and keeps what it leaves empty', async () => {
    const {admin, company} = await companyOf(server, 0);
    const gus = await addEmployee(server, company, {jobTitle: 'Driver', team: 'Gate'});

    await confirm(admin, [{...gus, jobTitle: null, team: 'Yard'}]);

    const {body} = await admin.get('/employees');
    expect(body.employees).toContainEqual(
      expect.objectContaining({id: gus.id, jobTitle: 'Driver', team: 'Yard'}),
    );
  });

  it('leaves a deactivated employee alone', async () => {
    const {admin, company} = await companyOf(server, 0);
    const gus = await addEmployee(server, company, {status: 'deactivated'});

    expect(await confirm(admin, [{...gus, team: 'Yard'}])).toEqual({invited: 0, updated: 0});
  });
});

describe('an export', () => {
  it('holds no cell that would run as a formula', async () => {
    const {admin, company} = await companyOf(server, 0);
    const {phoneE164} = await addEmployee(server, company, {fullName: '=SUM(A1)', team: '@Yard'});

    const {body} = await admin.get('/admin/employees/export');

    expect(body).toContain(`"'=SUM(A1)","'${phoneE164}",,"'@Yard"`);
  });

  it('imports again as unchanged', async () => {
    const {admin, company} = await companyOf(server, 0);
    await addEmployee(server, company, {
      fullName: '=Zoë "Z" Adler',
      jobTitle: 'Lead; days, nights',
    });
    await addEmployee(server, company, {fullName: 'عمر حداد', status: 'deactivated'});

    const rows = await preview(admin, (await admin.get('/admin/employees/export')).body);

    expect(rows.map(row => row.outcome)).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });

  it('of the rows to fix holds only those, each with its problem', async () => {
    const {admin} = await companyOf(server, 0);

    const response = await upload(admin, 'problems', `${HEADER}\nZoë,07400 765432\nAl,123`);

    expect((await response.text()).trim().split('\r\n')).toEqual([
      '"Name","Mobile","Job title","Team","Row","Problem"',
      '"Al","123",,,"3","This number is too short"',
    ]);
  });
});
