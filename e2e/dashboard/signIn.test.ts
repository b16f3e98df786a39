import {describe, expect, it} from 'vitest';

import {CODE_RESEND_WAIT_MS} from '@earshot/protocol';
import {type Person, companyOf, unusedPhoneNumber} from '@earshot/server/testing/company';

import {press} from '../support/controls';
import {
  accessFaults,
  dashboardForThisFile,
  fillIn,
  textOf,
  untilLoaded,
} from '../support/dashboard';
import {siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const openDashboard = await dashboardForThisFile();

async function askForCode(companyCode: string, {employee}: Person, path = '') {
  const page = await openDashboard(server, path);
  await fillIn(page, {
    'Company ID': companyCode,
    'Mobile number': employee.phoneE164.replace('+44', '0'),
  });
  await press(page, 'Send code');
  await page.getByRole('heading', {name: 'Enter the code'}).waitFor();
  return {page, code: server.sms.lastCodeTo(employee.phoneE164)};
}

describe('starting a company', () => {
  it('leads its founder to the first steps', async () => {
    const phone = unusedPhoneNumber();
    const page = await openDashboard(server);
    await page.getByRole('link', {name: 'Start a company for free'}).click();

    await fillIn(page, {
      'Company name': 'Fell Haulage',
      'Your name': 'Jo Fell',
      'Mobile number': phone,
    });
    await press(page, 'Send code');
    await page.getByRole('heading', {name: 'Enter the code'}).waitFor();
    await fillIn(page, {Code: server.sms.lastCodeTo(phone)});

    await expect.poll(textOf(page.getByRole('main'))).toContain('First steps');
  });
});

describe('signing in', () => {
  it('opens the page that was asked for', async () => {
    const {company, admin} = await companyOf(server, 0);
    const {page, code} = await askForCode(company.code.toLowerCase(), admin, 'channels');

    await fillIn(page, {Code: code});

    await expect.poll(textOf(page.getByRole('heading', {level: 1}))).toBe('Channels');
  });

  it('says how many tries are left after a wrong code', async () => {
    const {company, admin} = await companyOf(server, 0);
    const {page, code} = await askForCode(company.code, admin);

    await fillIn(page, {Code: code === '000000' ? '000001' : '000000'});

    await expect.poll(textOf(page.getByRole('alert'))).toContain('4 tries');
    expect(await accessFaults(page)).toEqual([]);
  });

  it('offers to resend the code after a minute', async () => {
    const {company, admin} = await companyOf(server, 0);
    const {page} = await askForCode(company.code, admin);

    await page.clock.setSystemTime(Date.now() + CODE_RESEND_WAIT_MS);

    await expect.poll(() => page.getByRole('button', {name: 'Resend code'}).isEnabled()).toBe(true);
  });

  it('is refused to an employee who is not an administrator', async () => {
    const {company, people} = await companyOf(server, 1);
    const {page, code} = await askForCode(company.code, people[0]);

    await fillIn(page, {Code: code});

    await expect.poll(textOf(page.getByRole('alert'))).toContain('administrator');
  });

  it('says when the company ID is unknown', async () => {
    const page = await openDashboard(server);

    await fillIn(page, {'Company ID': 'NOBODY99', 'Mobile number': unusedPhoneNumber()});
    await press(page, 'Send code');

    await expect.poll(textOf(page.getByRole('alert'))).toBe('Unknown company ID');
  });
});

describe('a session', () => {
  it('ends on Sign out, which leaves the company ID ready for next time', async () => {
    const {company, admin} = await companyOf(server, 0);
    const page = await openDashboard(admin);

    await page.getByRole('button', {name: 'Rosa Marin'}).click();
    await page.getByRole('menuitem', {name: 'Sign out'}).click();

    expect(await page.getByRole('textbox', {name: 'Company ID'}).inputValue()).toBe(company.code);
    expect((await admin.get('/me')).status).toBe(401);
  });

  it('that was ended elsewhere returns to the sign-in page', async () => {
    const {admin} = await companyOf(server, 0);
    const page = await openDashboard(admin);
    await untilLoaded(page);
    await admin.post('/auth/sign-out');

    await page.getByRole('link', {name: 'Employees'}).click();

    await expect.poll(textOf(page.getByRole('heading'))).toBe('Sign in');
  });
});
