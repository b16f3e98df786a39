import type {Page} from 'playwright-core';
import {it} from 'vitest';

import {type Person, companyOf} from '@earshot/server/testing/company';

import {capture} from '../support/capture';
import {LONG_NAME, LONG_TITLE, awkwardGroupOf, closeSheet, openChat, tap} from '../support/chats';
import {openTab} from '../support/controls';
import {demoPerson} from '../support/demo';
import {type PhoneOptions, openPhoneOf} from '../support/phone';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile();

async function openDirectory(person: Person, options?: PhoneOptions): Promise<Page> {
  const phone = await openPhoneOf(browser, person, options);
  await openTab(phone, 'Directory');
  return phone;
}

it('employees, a profile and business groups', async () => {
  for (const name of ['priya', 'dario', 'lena'] as const) {
    await (await demoPerson(server, name)).connect();
  }
  const phone = await openDirectory(await demoPerson(server, 'ana'));
  await capture(phone, 'directory/employees');

  await phone.getByRole('searchbox').fill('welder');
  await capture(phone, 'directory/no-match');
  await phone.getByRole('searchbox').fill('supervisor');
  await tap(phone, 'Priya Nair');
  await capture(phone, 'directory/profile');

  await tap(phone, 'Back');
  await tap(phone, 'Clear search');
  await phone.getByRole('radio', {name: 'Groups'}).click();
  await capture(phone, 'directory/groups');
  await tap(phone, 'Quay 4 day shift');
  await capture(phone, 'directory/business-group');
  await tap(phone, 'Back');
  await tap(phone, 'Maintenance');
  await capture(phone, 'directory/business-group-of-others');
});

it('loading, failed and empty', async () => {
  const {admin} = await companyOf(server, 0);
  const phone = await openDirectory(admin, {
    prepare: page => page.route('**/directory*', () => {}),
  });
  await capture(phone, 'directory/loading');

  await phone.route('**/directory*', route => route.abort());
  await phone.reload();
  await openTab(phone, 'Directory');
  await capture(phone, 'directory/failed');

  await phone.unrouteAll();
  await phone.getByRole('radio', {name: 'Groups'}).click();
  await phone.getByText('No groups yet').waitFor();
  await capture(phone, 'directory/no-groups');
});

it('long and right-to-left names, offline', async () => {
  const phone = await openDirectory((await awkwardGroupOf(server)).ana);
  await phone.getByText(LONG_NAME).waitFor();
  await phone.context().setOffline(true);
  await capture(phone, 'directory/long-names');
  await tap(phone, LONG_NAME);
  await capture(phone, 'directory/profile-long-name');
});

it('an ad-hoc group', async () => {
  const phone = await openPhoneOf(browser, (await awkwardGroupOf(server)).ana);
  await openChat(phone, LONG_TITLE);
  await tap(phone, LONG_TITLE);
  await capture(phone, 'directory/group-info');

  await tap(phone, 'Leave group');
  await capture(phone, 'directory/leave-group');
  await closeSheet(phone);
  await tap(phone, 'Rename');
  await capture(phone, 'directory/rename-group');
  await tap(phone, 'Back');
  await tap(phone, 'Add people');
  await phone.getByRole('checkbox').click();
  await capture(phone, 'directory/add-people');
});
