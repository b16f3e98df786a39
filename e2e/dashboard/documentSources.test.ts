import {expect, it} from 'vitest';

import {withSource} from '@earshot/server/src/documentSources/testing/connected';
import {signInTo} from '@earshot/server/src/documentSources/testing/sources';
import {companyOf} from '@earshot/server/testing/company';

import {press} from '../support/controls';
import {
  accessFaults,
  chooseAction,
  dashboardForThisFile,
  fillIn,
  rowOf,
  textOf,
  untilLoaded,
} from '../support/dashboard';
import {siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const openDashboard = await dashboardForThisFile();

const RECORDS = {
  Name: 'Records',
  Address: ' https://records.example/cmis ',
  'Authorization address': 'https://records.example/authorize',
  'Token address': 'https://records.example/token',
  'Client ID': 'earshot',
};

async function addingASource() {
  const page = await openDashboard((await companyOf(server, 0)).admin, 'document-sources');
  await press(page, 'New source');
  return page;
}

async function listingASource() {
  const scene = await withSource(server);
  const page = await openDashboard(scene.admin, 'document-sources');
  await untilLoaded(page);
  return {...scene, page};
}

it('adds a source', async () => {
  const page = await addingASource();
  await fillIn(page, RECORDS);
  await page.getByLabel('Kind').selectOption('cmis');

  await press(page, 'Add source');

  await expect.poll(textOf(rowOf(page, 'Records'))).toMatch(/CMIS 1.1 .* records.example/);
});

it('says beside the field that an address is incomplete', async () => {
  const page = await addingASource();
  await fillIn(page, {...RECORDS, Address: 'records.example'});

  await press(page, 'Add source');

  await expect.poll(textOf(page.getByRole('dialog'))).toContain('Address Enter a full address');
});

it('keeps the secret of a source that is renamed', async () => {
  const {page, ana, source} = await listingASource();
  await chooseAction(page, 'Company drive', 'Edit');
  await fillIn(page, {Name: 'Shared drive'});

  await press(page, 'Save');

  await rowOf(page, 'Shared drive').waitFor();
  expect((await signInTo(ana, source)).body).toEqual({isSignedIn: true});
});

it('deletes a source after asking', async () => {
  const {page} = await listingASource();
  await chooseAction(page, 'Company drive', 'Delete');

  await press(page.getByRole('dialog'), 'Delete');

  await expect.poll(textOf(page.getByRole('main'))).toContain('No sources yet');
});

it('fits a small phone', async () => {
  const {page} = await listingASource();

  await page.setViewportSize({width: 320, height: 568});

  await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

it('passes axe', async () => {
  const {page} = await listingASource();

  expect(await accessFaults(page)).toEqual([]);
});

it('passes axe with the form and its errors open', async () => {
  const page = await addingASource();

  await press(page, 'Add source');

  expect(await accessFaults(page)).toEqual([]);
});
