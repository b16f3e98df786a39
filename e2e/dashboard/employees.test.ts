import type {Page} from 'playwright-core';
import {describe, expect, it} from 'vitest';

import {MAX_WRONG_CODES} from '@earshot/protocol';
import {addEmployee, companyOf, unusedPhoneNumber} from '@earshot/server/testing/company';

import {press} from '../support/controls';
import {
  chooseAction,
  dashboardForThisFile,
  download,
  fillIn,
  rowOf,
  textOf,
} from '../support/dashboard';
import {siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const openDashboard = await dashboardForThisFile();

async function employeesOf(size: number) {
  const workplace = await companyOf(server, size);
  return {...workplace, page: await openDashboard(workplace.admin, 'employees')};
}

async function invite(page: Page, phone: string) {
  await press(page, 'Invite employee');
  await fillIn(page, {'Full name': 'Zoë Adler', 'Mobile number': phone});
  await press(page, 'Send invitation');
}

describe('inviting', () => {
  it('texts the company ID, and the list shows that it went', async () => {
    const {page, company} = await employeesOf(0);
    const phone = unusedPhoneNumber();

    await invite(page, phone);
    await rowOf(page, 'Zoë Adler').waitFor();
    await server.sweep();

    await expect.poll(textOf(rowOf(page, 'Zoë Adler'))).toContain('Invited just now');
    expect(server.sms.textsTo(phone)).toEqual([expect.stringContaining(company.code)]);
  });

  it('says what is wrong with a number', async () => {
    const {page} = await employeesOf(0);

    await invite(page, '0161 496 0123');

    await expect.poll(textOf(page.getByRole('dialog'))).toContain('A landline cannot receive');
  });

  it('keeps what was typed when there is no connection', async () => {
    const {page} = await employeesOf(0);
    await rowOf(page, 'Rosa Marin').waitFor();
    await page.context().setOffline(true);

    await invite(page, unusedPhoneNumber());

    await expect.poll(textOf(page.getByRole('dialog'))).toContain('No connection');
    expect(await page.getByLabel('Full name').inputValue()).toBe('Zoë Adler');
  });

  it.each([
    ['Reactivate', 'Gus Newcomer'],
    ['It is a new person', 'Zoë Adler'],
  ])("a deactivated employee's number offers “%s”", async (choice, fullName) => {
    const {page, admin, company} = await employeesOf(0);
    const {id, phoneE164} = await addEmployee(server, company);
    await admin.patch(`/admin/employees/${id}`, {status: 'deactivated'});
    await invite(page, phoneE164);

    await press(page, choice);

    await expect
      .poll(async () => (await admin.get('/employees')).body.employees)
      .toContainEqual(expect.objectContaining({fullName, phoneE164}));
  });

  it('can be repeated with Resend', async () => {
    const {admin, company} = await companyOf(server, 0);
    const gus = await addEmployee(server, company, {status: 'invited'});
    const page = await openDashboard(admin, 'employees');

    await press(page, 'Resend');
    await page.getByText('Gus Newcomer is invited again').waitFor();
    await server.sweep();

    await expect.poll(() => server.sms.textsTo(gus.phoneE164)).toHaveLength(1);
  });
});

describe('the list', () => {
  it('narrows to a search', async () => {
    const {page} = await employeesOf(3);

    await fillIn(page, {'Search employees': 'okoro'});

    await expect
      .poll(() => rowOf(page, 'Active').allInnerTexts())
      .toEqual([expect.stringContaining('Ben Okoro')]);
  });

  it('narrows to a status', async () => {
    const {admin, company} = await companyOf(server, 2);
    await addEmployee(server, company, {status: 'deactivated'});
    const page = await openDashboard(admin, 'employees');

    await press(page, 'Deactivated 1');

    await expect
      .poll(() => rowOf(page, '+44').allInnerTexts())
      .toEqual([expect.stringContaining('Gus Newcomer')]);
  });

  it('comes fifty to a page', async () => {
    const {page} = await employeesOf(51);

    await press(page, 'Next page');

    await expect.poll(() => rowOf(page, 'Active').count()).toBe(2);
  });

  it('exports as CSV', async () => {
    const {page} = await employeesOf(1);

    expect(await download(page, 'Export everyone as CSV')).toContain('"Ana Costa"');
  });
});

describe('an employee', () => {
  it('can be edited', async () => {
    const {page} = await employeesOf(1);

    await chooseAction(page, 'Ana Costa', 'Edit');
    await fillIn(page, {'Job title (optional)': 'Welder'});
    await press(page, 'Save');

    await expect.poll(textOf(rowOf(page, 'Ana Costa'))).toContain('Welder');
  });

  it('who is active has to confirm a new number', async () => {
    const {page} = await employeesOf(1);

    await chooseAction(page, 'Ana Costa', 'Edit');
    await fillIn(page, {'Mobile number': '07400 765432'});
    await press(page, 'Save');

    await expect.poll(textOf(rowOf(page, 'Ana Costa'))).toContain('765432 once they confirm');
  });

  it('can be made an administrator', async () => {
    const {page} = await employeesOf(1);

    await chooseAction(page, 'Ana Costa', 'Make administrator');

    await expect.poll(textOf(rowOf(page, 'Ana Costa'))).toContain('Admin');
  });

  it('is signed out by deactivation', async () => {
    const {page, people} = await employeesOf(1);

    await chooseAction(page, 'Ana Costa', 'Deactivate');
    await press(page, 'Deactivate');

    await expect.poll(textOf(rowOf(page, 'Ana Costa'))).toContain('Deactivated');
    expect((await people[0].get('/me')).body.error.code).toBe('deactivated');
  });

  it('who is the last administrator cannot be deactivated', async () => {
    const {page} = await employeesOf(0);

    await chooseAction(page, 'Rosa Marin', 'Deactivate');
    await press(page, 'Deactivate');

    await expect.poll(textOf(page.getByRole('alert'))).toContain('administrator');
  });

  it('who is locked out can be unlocked', async () => {
    const {admin, company, people} = await companyOf(server, 1);
    const account = {companyCode: company.code, phoneE164: people[0].employee.phoneE164};
    await admin.post('/auth/code', account);
    for (let tries = 0; tries < MAX_WRONG_CODES; tries += 1) {
      await admin.post('/auth/verify', {...account, code: '000000'});
    }
    const page = await openDashboard(admin, 'employees');

    await chooseAction(page, 'Ana Costa', 'Unlock sign-in');

    await expect.poll(textOf(rowOf(page, 'Ana Costa'))).not.toContain('Locked');
  });

  it('can be signed out of a lost phone', async () => {
    const {page, people} = await employeesOf(1);

    await chooseAction(page, 'Ana Costa', 'Devices');
    await press(page, 'Sign out');

    await expect.poll(textOf(page.getByRole('dialog'))).toContain('Not signed in anywhere');
    expect((await people[0].get('/me')).body.error.code).toBe('revoked');
  });
});
