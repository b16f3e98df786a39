import type {Page} from 'playwright-core';
import {it} from 'vitest';

import {MAX_WRONG_CODES} from '@earshot/protocol';
import {addEmployee, companyOf} from '@earshot/server/testing/company';

import {capture} from '../support/capture';
import {askForCode, enterCode, openPhone, openPhoneOf} from '../support/phone';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile();

async function invitedPhone() {
  const {company} = await companyOf(server, 0);
  const {phoneE164} = await addEmployee(server, company, {status: 'invited'});
  return {
    phone: await openPhone(browser, server.url),
    login: {companyCode: company.code, phoneE164},
  };
}

it('Sign-in', async () => {
  const {phone, login} = await invitedPhone();
  await phone.getByRole('heading', {name: 'Welcome to Earshot'}).waitFor();
  await capture(phone, 'signIn/empty');

  await askForCode(phone, {...login, phoneE164: '+447400123456'});
  await phone.getByText('This number is not invited').waitFor();
  await capture(phone, 'signIn/not-invited');

  await phone.getByRole('button', {name: 'Country'}).click();
  await capture(phone, 'signIn/countries');
  await phone.getByRole('button', {name: 'Back'}).click();

  await phone.getByRole('button', {name: 'Scan QR code'}).click();
  await capture(phone, 'signIn/scan');
  await phone.getByRole('button', {name: 'Type the ID instead'}).click();

  await phone.context().setOffline(true);
  await askForCode(phone, login);
  await phone.getByText('No connection').waitFor();
  await capture(phone, 'signIn/offline');
});

it('Code', async () => {
  const {phone, login} = await invitedPhone();
  const field = phone.getByRole('textbox', {name: 'Code'});
  await askForCode(phone, login);
  await field.fill('4819');
  await capture(phone, 'signIn/code');

  await phone.context().setOffline(true);
  await field.fill('000000');
  await phone.getByText('No connection').waitFor();
  await capture(phone, 'signIn/code-offline');

  await phone.context().setOffline(false);
  await phone.getByRole('button', {name: 'Try again'}).click();
  await phone.getByText('That code is not right').waitFor();
  await capture(phone, 'signIn/code-wrong');

  for (let triesLeft = MAX_WRONG_CODES - 1; triesLeft > 0; triesLeft -= 1) {
    await phone.getByText(`That code is not right. ${triesLeft}`).waitFor();
    await phone.getByText('Resend code').waitFor();
    await field.fill('000000');
  }
  await phone.getByText('Too many wrong codes').waitFor();
  await capture(phone, 'signIn/code-locked');
});

it('Permissions', async () => {
  const {phone, login} = await invitedPhone();
  await askForCode(phone, login);
  await enterCode(phone, server, login.phoneE164);
  for (const permission of ['notifications', 'microphone', 'location', 'all the time']) {
    const allow = phone.getByRole('button', {name: `Allow ${permission}`});
    await allow.waitFor();
    await capture(phone, `signIn/allow-${permission.replaceAll(' ', '-')}`);
    await allow.click();
  }
});

it('deactivated with a sheet open', async () => {
  const {admin, people} = await companyOf(server, 1);
  const phone = await openPhoneOf(browser, people[0]);
  await phone.getByRole('button', {name: 'Settings'}).click();
  await phone.getByRole('button', {name: 'Change profile photo'}).click();
  await admin.patch(`/admin/employees/${people[0].id}`, {status: 'deactivated'});
  await phone.getByText('Your account was deactivated').waitFor();
  await capture(phone, 'signIn/deactivated');
});

/** These faults are put there on purpose, so their reports must not fail the page. */
const ignoreReports = (blank: Page) => blank.addInitScript('window.reportError = () => {}');

it('storage that cannot be read', async () => {
  const phone = await openPhone(browser, server.url, {prepare: ignoreReports});
  await phone.addInitScript(() => sessionStorage.setItem('credentials', '{'));
  await phone.reload();
  await phone.getByRole('button', {name: 'Start afresh'}).waitFor();
  await capture(phone, 'signIn/unreadable');
});

it('a fault in a screen', async () => {
  const {admin} = await companyOf(server, 0);
  const phone = await openPhoneOf(browser, admin, {
    async prepare(blank) {
      await ignoreReports(blank);
      await blank.route('**/me', route => route.fulfill({json: {employee: admin.employee}}));
    },
  });
  await phone.getByRole('button', {name: 'Settings'}).click();
  await phone.getByRole('button', {name: 'Restart Earshot'}).waitFor();
  await capture(phone, 'signIn/fault');
});
