import type {Page} from 'playwright-core';
import {it} from 'vitest';

import {SignInNeeded, unreachable} from '@earshot/server/src/documentSources/refusals';
import type {Refusal} from '@earshot/server/src/refusal';
import {companyOf} from '@earshot/server/testing/company';

import {DASHBOARD_LOOKS, capture} from '../support/capture';
import {tap} from '../support/chats';
import {press} from '../support/controls';
import {chooseAction, dashboardForThisFile, untilLoaded} from '../support/dashboard';
import {demoPerson} from '../support/demo';
import {demoSourcesForThisFile, showSources, signInToSource} from '../support/documents';
import {openPhoneOf} from '../support/phone';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile();
const openDashboard = await dashboardForThisFile();
await demoSourcesForThisFile(server);
const FOLDERS = /entries\?folderId/;

function refuseFolders(phone: Page, {status, body}: Refusal) {
  return phone.route(FOLDERS, route => route.fulfill({status, json: {error: body}}));
}

it('sending a file from a source', async () => {
  const phone = await openPhoneOf(browser, await demoPerson(server, 'ana'));
  await showSources(phone);
  await capture(phone, 'documents/sources');
  await signInToSource(phone, 'Company drive');
  await capture(phone, 'documents/folder');
  await tap(phone, 'Sign out of Company drive');
  await capture(phone, 'documents/sign-out');
  await tap(phone, 'Cancel');
  await tap(phone, 'Tandem lift plan');
  await capture(phone, 'documents/send');
  await tap(phone, 'Send file');
  await phone.getByRole('dialog').waitFor({state: 'detached'});
  await capture(phone, 'documents/sent');
});

it('a folder with nothing to show', async () => {
  const phone = await openPhoneOf(browser, await demoPerson(server, 'ana'));
  await showSources(phone);
  await signInToSource(phone, 'Records library');
  const states = {
    loading: () => phone.route(FOLDERS, () => {}),
    empty: () =>
      phone.route(FOLDERS, route => route.fulfill({json: {entries: [], nextOffset: null}})),
    failed: () => refuseFolders(phone, unreachable()),
    'signed-out': () => refuseFolders(phone, new SignInNeeded()),
  };
  for (const [state, arrange] of Object.entries(states)) {
    await arrange();
    await tap(phone, 'Delivery notes');
    await capture(phone, `documents/${state}`);
    await tap(phone, 'Back');
  }
});

it("the dashboard's page", async () => {
  const page = await openDashboard(await demoPerson(server, 'priya'), 'document-sources');
  await untilLoaded(page);
  await capture(page, 'dashboard/document-sources', DASHBOARD_LOOKS);
  await chooseAction(page, 'Company drive', 'Edit');
  await capture(page, 'dashboard/document-source-edit', DASHBOARD_LOOKS);
});

it("the dashboard's page in a new company", async () => {
  const page = await openDashboard((await companyOf(server, 0)).admin, 'document-sources');
  await untilLoaded(page);
  await capture(page, 'dashboard/document-sources-empty', DASHBOARD_LOOKS);
  await press(page, 'New source');
  await capture(page, 'dashboard/document-source-new', DASHBOARD_LOOKS);
});
