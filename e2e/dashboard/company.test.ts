import {describe, expect, it} from 'vitest';

import {addEmployee, companyOf} from '@earshot/server/testing/company';

import {press} from '../support/controls';
import {chooseAction, dashboardForThisFile, fillIn, rowOf, textOf} from '../support/dashboard';
import {siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const openDashboard = await dashboardForThisFile();

describe('Overview', () => {
  it('ticks off a first step that is done', async () => {
    const {admin} = await companyOf(server, 0);
    await admin.post('/admin/channels', {name: 'Yard', memberIds: [admin.id]});

    const page = await openDashboard(admin);

    const done = page.getByRole('group').filter({has: page.getByRole('img', {name: 'Done'})});
    await expect.poll(() => done.allInnerTexts()).toEqual([expect.stringContaining('channel')]);
  });

  it('copies a link that leads to the company ID', async () => {
    const {admin, company} = await companyOf(server, 0);
    const page = await openDashboard(admin);

    await press(page, 'Copy link');
    await page.getByRole('button', {name: 'Copied'}).waitFor();

    const link = await page.evaluate(() => navigator.clipboard.readText());
    expect(await (await fetch(link)).text()).toContain(company.code);
  });

  it('leads to a poster that prints without its buttons', async () => {
    const {admin, company} = await companyOf(server, 0);
    const page = await openDashboard(admin);

    await page.getByRole('link', {name: 'Print poster'}).click();
    await page.emulateMedia({media: 'print'});

    const poster = page.getByRole('main');
    await expect.poll(textOf(poster)).toMatch(new RegExp(`^Earshot Join .* ${company.code}`));
  });

  it('loads on Retry after a failure', async () => {
    const {admin} = await companyOf(server, 0);
    const page = await openDashboard(admin, 'groups');
    await page.route('**/admin/overview', route => route.abort(), {times: 1});
    await page.getByRole('link', {name: 'Overview'}).click();

    await press(page, 'Retry');

    await expect.poll(textOf(page.getByRole('main'))).toContain('First steps');
  });
});

describe('Groups', () => {
  it('makes a group from a whole team and one more person', async () => {
    const {admin, company} = await companyOf(server, 2);
    await addEmployee(server, company, {team: 'Yard'});
    await addEmployee(server, company, {team: 'Yard', status: 'invited'});
    await addEmployee(server, company, {team: 'Yard', status: 'deactivated'});
    const page = await openDashboard(admin, 'groups');

    await press(page, 'New group');
    await fillIn(page, {'Group name': 'Yard crew'});
    await page.getByRole('combobox', {name: 'Add a whole team'}).click();
    await page.getByRole('option', {name: 'Yard'}).click();
    await page.getByRole('checkbox', {name: 'Ana Costa'}).click();
    await press(page, 'Create group');

    await expect.poll(textOf(rowOf(page, 'Yard crew'))).toContain('3 members');
  });

  it('takes a member out, though another has been deactivated', async () => {
    const {
      admin,
      people: [ana, ben],
    } = await companyOf(server, 2);
    await admin.post('/admin/groups', {name: 'Yard', memberIds: [admin.id, ana.id, ben.id]});
    await admin.patch(`/admin/employees/${ben.id}`, {status: 'deactivated'});
    const page = await openDashboard(admin, 'groups');

    await chooseAction(page, 'Yard', 'Edit');
    await page.getByRole('checkbox', {name: 'Ana Costa'}).click();
    await press(page, 'Save');

    await expect.poll(textOf(rowOf(page, 'Yard'))).toContain('1 member');
  });
});

describe('Channels', () => {
  it('makes a channel that its members can see', async () => {
    const {admin, people} = await companyOf(server, 1);
    const page = await openDashboard(admin, 'channels');

    await press(page, 'New channel');
    await fillIn(page, {'Channel name': 'Yard'});
    await press(page, 'Add all 2');
    await press(page, 'Create channel');
    await rowOf(page, 'Yard').waitFor();

    expect((await people[0].get('/channels')).body.channels).toMatchObject([{name: 'Yard'}]);
  });

  it("turns a channel's history off", async () => {
    const {admin} = await companyOf(server, 0);
    await admin.post('/admin/channels', {name: 'Yard', memberIds: [admin.id]});
    const page = await openDashboard(admin, 'channels');

    await chooseAction(page, 'Yard', 'Edit');
    await page.getByRole('switch', {name: 'Keep history'}).uncheck();
    await press(page, 'Save');

    await expect.poll(textOf(rowOf(page, 'Yard'))).toContain('No history');
  });
});

it.each(['groups', 'channels'])('deletes one of the %s after asking', async lists => {
  const {admin} = await companyOf(server, 0);
  await admin.post(`/admin/${lists}`, {name: 'Yard', memberIds: [admin.id]});
  const page = await openDashboard(admin, lists);

  await chooseAction(page, 'Yard', 'Delete');
  await press(page, 'Delete');

  await expect.poll(textOf(page.getByRole('main'))).toContain(`No ${lists} yet`);
});

it('answers a deletion request by erasing the employee', async () => {
  const {admin, people} = await companyOf(server, 1);
  await people[0].post('/me/deletion-request');
  const page = await openDashboard(admin);
  await page.getByRole('link', {name: 'Review', exact: true}).click();

  await press(rowOf(page, 'Ana Costa'), 'Erase data');
  await press(page, 'Erase for good');

  await expect.poll(textOf(page.getByRole('table'))).toContain('Erased just now');
  expect((await people[0].get('/me')).status).toBe(401);
});

it('pages back through the audit log', async () => {
  const {admin} = await companyOf(server, 0);
  await admin.post('/admin/channels', {name: 'Oldest', memberIds: [admin.id]});
  while (!(await admin.get('/admin/audit')).body.hasMore) {
    await admin.patch('/admin/company', {name: crypto.randomUUID()});
  }
  const page = await openDashboard(admin, 'audit-log');

  await press(page, 'Show older');

  await expect.poll(textOf(rowOf(page, 'Oldest'))).toContain('Rosa Marin');
});

it('renames the company in Settings', async () => {
  const {admin} = await companyOf(server, 0);
  const page = await openDashboard(admin, 'settings');

  await fillIn(page, {'Company name': 'Fell Haulage'});
  await press(page, 'Save');

  await expect.poll(textOf(page.getByRole('navigation'))).toContain('Fell Haulage');
});
