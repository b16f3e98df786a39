import type {Page} from 'playwright-core';
import {it} from 'vitest';

import {companyOf, unusedPhoneNumber} from '@earshot/server/testing/company';

import {DASHBOARD_LOOKS, capture} from '../support/capture';
import {press} from '../support/controls';
import {
  chooseAction,
  chooseFile,
  dashboardForThisFile,
  fillIn,
  untilLoaded,
} from '../support/dashboard';
import {demoPerson} from '../support/demo';
import {siteForThisFile} from '../support/stage';

const STAFF_LIST = `Name,Mobile,Job title,Team
Noor Rahman,(202) 555-0161,Driver,Gate and yard
Élodie Marchand,+33 (0)6 98 76 54 32,"Supervisor, nights",Quay 2
Tom Berg,202.555.0103,Driver,Quay 2
Ana Costa,2025550101,,
Jon Meyer,4.474E+11,Lasher,Quay 4
Eva Lind,+44 161 496 0123,Planner,Operations`;

const server = await siteForThisFile();
const openDashboard = await dashboardForThisFile();
const priya = await demoPerson(server, 'priya');
const {admin: founder} = await companyOf(server, 0);

await priya.post('/admin/employees', {fullName: 'عبد الرحمن الحداد', phone: unusedPhoneNumber()});
await priya.post('/admin/employees', {
  fullName: 'Anastasia Wolfeschlegelsteinhausen-Bergerdorff',
  jobTitle: 'Refrigerated container maintenance coordinator',
  phone: unusedPhoneNumber(),
});
await server.sweep();

function shoot(page: Page, name: string) {
  return capture(page, `dashboard/${name}`, DASHBOARD_LOOKS);
}

it.each([
  ['sign-in', server, ''],
  ['start', server, 'start'],
  ['overview', priya, ''],
  ['overview-new', founder, ''],
  ['employees', priya, 'employees'],
  ['employees-new', founder, 'employees'],
  ['employees-no-match', founder, 'employees?show=invited'],
  ['poster', priya, 'poster'],
  ['import', priya, 'employees/import'],
  ['groups', priya, 'groups'],
  ['groups-empty', founder, 'groups'],
  ['channels', priya, 'channels'],
  ['channels-empty', founder, 'channels'],
  ['deletion-requests', priya, 'deletion-requests'],
  ['deletion-requests-empty', founder, 'deletion-requests'],
  ['audit-log', priya, 'audit-log'],
  ['audit-log-empty', founder, 'audit-log'],
  ['settings', priya, 'settings'],
])('%s', async (name, visitor, path) => {
  const page = await openDashboard(visitor, path);
  await untilLoaded(page);
  await shoot(page, name);
});

it.each([
  ['employee-edit', 'employees', 'Ana Costa', 'Edit'],
  ['employee-devices', 'employees', 'Priya Nair', 'Devices'],
  ['employee-deactivate', 'employees', 'Ana Costa', 'Deactivate'],
])('%s', async (name, path, row, action) => {
  const page = await openDashboard(priya, path);
  await chooseAction(page, row, action);
  await shoot(page, name);
});

it.each([
  ['employee-menu', 'employees', ['Actions for Ana Costa']],
  ['employee-invite', 'employees', ['Invite employee', 'Send invitation']],
  ['group-new', 'groups', ['New group']],
  ['channel-new', 'channels', ['New channel', 'Add all 20']],
  ['erase', 'deletion-requests', ['Erase data']],
])('%s', async (name, path, buttons) => {
  const page = await openDashboard(priya, path);
  for (const button of buttons) {
    await press(page, button);
  }
  await shoot(page, name);
});

it('code', async () => {
  const page = await openDashboard(server, 'start');
  await fillIn(page, {
    'Company name': 'Fell Haulage',
    'Your name': 'Jo Fell',
    'Mobile number': unusedPhoneNumber(),
  });
  await press(page, 'Send code');
  await fillIn(page, {Code: '4821'});
  await shoot(page, 'code');
});

it('an import from start to finish', async () => {
  const page = await openDashboard(priya, 'employees/import');
  await chooseFile(page, 'staff-2019.xls', STAFF_LIST);
  await page.getByRole('alert').waitFor();
  await shoot(page, 'import-refused');
  await press(page, 'Choose another file');
  await chooseFile(page, 'staff-january.csv', STAFF_LIST);
  await page.getByRole('table').waitFor();
  await shoot(page, 'import-preview');
  await press(page, 'Change country or columns');
  await shoot(page, 'import-columns');
  await page.route('**/admin/employees/import', async route => {
    await shoot(page, 'import-progress');
    await route.continue();
  });
  await press(page, 'Invite 2 and update 1');
  await page.getByText('Import finished').waitFor();
  await shoot(page, 'import-done');
});

it('loading, failed and offline', async () => {
  const page = await openDashboard(priya);
  await page.route('**/admin/groups', () => {});
  await page.getByRole('link', {name: 'Groups', exact: true}).click();
  await shoot(page, 'loading');
  await page.context().setOffline(true);
  await page.getByRole('link', {name: 'Audit log'}).click();
  await shoot(page, 'offline');
});
