import type {Page} from 'playwright-core';
import {describe, expect, it} from 'vitest';

import {addEmployee, companyOf} from '@earshot/server/testing/company';

import {press} from '../support/controls';
import {
  accessFaults,
  chooseAction,
  chooseFile,
  dashboardForThisFile,
  untilLoaded,
} from '../support/dashboard';
import {siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const openDashboard = await dashboardForThisFile();

const {admin, company, people} = await companyOf(server, 2);
await addEmployee(server, company, {
  fullName: 'Wolfeschlegelsteinhausenbergerdorff',
  status: 'invited',
  team: 'Yard',
});
await admin.post('/admin/channels', {name: 'Yard', memberIds: [admin.id]});
await people[0].post('/me/deletion-request');

async function widthOnASmallPhone(page: Page) {
  await page.setViewportSize({width: 320, height: 568});
  return page.evaluate(() => document.documentElement.scrollWidth);
}

it('the check notices text that is too faint in the dark alone', async () => {
  const page = await openDashboard(admin, 'groups');

  await page.getByRole('heading', {level: 1}).evaluate(title => (title.style.color = '#222'));

  expect(await accessFaults(page)).toEqual([expect.stringContaining('color-contrast')]);
});

describe('for anyone, on any screen', () => {
  it.each([
    ['Sign in', server, ''],
    ['Start a company', server, 'start'],
    ['Overview', admin, ''],
    ['Employees', admin, 'employees'],
    ['Import', admin, 'employees/import'],
    ['Groups', admin, 'groups'],
    ['Channels', admin, 'channels'],
    ['Deletion requests', admin, 'deletion-requests'],
    ['Audit log', admin, 'audit-log'],
    ['Settings', admin, 'settings'],
    ['the poster', admin, 'poster'],
  ])('%s passes axe and fits a small phone', async (_, visitor, path) => {
    const page = await openDashboard(visitor, path);
    await untilLoaded(page);

    expect(await accessFaults(page)).toEqual([]);
    await expect.poll(() => widthOnASmallPhone(page)).toBe(320);
  });

  it('the import preview passes axe and fits a small phone', async () => {
    const page = await openDashboard(admin, 'employees/import');

    await chooseFile(page, 'staff.csv', 'Name,Mobile\nZoë,07400 765432\nAl,4.474E+11');
    await press(page, 'Change country or columns');

    expect(await accessFaults(page)).toEqual([]);
    await expect.poll(() => widthOnASmallPhone(page)).toBe(320);
  });

  it.each([
    ['Edit', 'employees', 'Ben Okoro'],
    ['Devices', 'employees', 'Ben Okoro'],
    ['Deactivate', 'employees', 'Ben Okoro'],
    ['Edit', 'channels', 'Yard'],
  ])('the %s dialog of %s passes axe', async (action, path, name) => {
    const page = await openDashboard(admin, path);

    await chooseAction(page, name, action);
    await page.getByRole('dialog').waitFor();
    await untilLoaded(page);

    expect(await accessFaults(page)).toEqual([]);
  });

  it("a row's menu passes axe", async () => {
    const page = await openDashboard(admin, 'channels');

    await press(page, 'Actions for Yard');

    expect(await accessFaults(page)).toEqual([]);
  });

  it('a dialog gives the keyboard back to the row that opened it', async () => {
    const page = await openDashboard(admin, 'employees');
    await chooseAction(page, 'Ben Okoro', 'Edit');

    await press(page, 'Cancel');

    expect(await page.locator(':focus').getAttribute('aria-label')).toBe('Actions for Ben Okoro');
  });

  it('a narrow window reaches the pages through its menu', async () => {
    const page = await openDashboard(admin);
    await page.setViewportSize({width: 320, height: 568});

    await press(page, 'Menu');
    await page.getByRole('link', {name: 'Audit log'}).click();

    await expect.poll(() => page.title()).toBe('Audit log · Earshot');
  });
});
