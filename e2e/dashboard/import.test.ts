import {describe, expect, it} from 'vitest';

import {IMPORT_BATCH_ROWS, IMPORT_TOO_LARGE, MAX_IMPORT_BYTES} from '@earshot/protocol';
import {companyOf} from '@earshot/server/testing/company';

import {press} from '../support/controls';
import {
  chooseFile,
  dashboardForThisFile,
  download,
  dropFiles,
  rowOf,
  textOf,
} from '../support/dashboard';
import {siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const openDashboard = await dashboardForThisFile();

const STAFF = 'Name,Mobile,Team\nZoë Adler,07400 765432,Yard\nAl Reed,0161 496 0123,Yard';

async function importPage() {
  const {admin} = await companyOf(server, 0);
  return openDashboard(admin, 'employees/import');
}

async function previewOf(contents: string | Buffer) {
  const page = await importPage();
  await chooseFile(page, 'staff.csv', contents);
  return page;
}

describe('importing a spreadsheet', () => {
  it('invites the good rows, whatever is wrong with the others', async () => {
    const page = await previewOf(STAFF);

    await press(page, 'Invite 1');
    await page.getByRole('link', {name: 'See employees'}).click();

    await expect.poll(textOf(rowOf(page, 'Yard'))).toContain('Zoë Adler');
  });

  it('previews a file that is dropped on the page', async () => {
    const page = await importPage();

    await dropFiles(page.getByText('Drop your staff list'), {'staff.csv': STAFF});

    await expect.poll(textOf(rowOf(page, 'Zoë Adler'))).toContain('Invite');
  });

  it('does not choose between two files dropped together', async () => {
    const page = await importPage();

    await dropFiles(page.getByText('Drop your staff list'), {'a.csv': STAFF, 'b.csv': STAFF});

    await expect.poll(textOf(page.getByRole('alert'))).toContain('one file at a time');
  });

  it('hands back the rows to fix', async () => {
    const page = await previewOf(STAFF);

    expect(await download(page, 'Download the 1 row to fix')).toMatch(/Al Reed.*A landline/);
  });

  it('shows only what changed when the file is brought again', async () => {
    const page = await previewOf(STAFF);
    await press(page, 'Invite 1');
    await page.getByRole('link', {name: 'See employees'}).click();
    await page.getByRole('link', {name: 'Import a spreadsheet'}).click();

    await chooseFile(page, 'staff.csv', STAFF.replace('Yard', 'Gate'));

    await expect.poll(textOf(rowOf(page, 'Zoë Adler'))).toContain('Team changes to Gate');
  });

  it('lets columns with unknown headings be assigned', async () => {
    const page = await previewOf('Kuka,Puhelin\nZoë Adler,07400 765432');

    await page.getByLabel('Full name').selectOption('Kuka: Zoë Adler');
    await page.getByLabel('Mobile number').selectOption('Puhelin: 07400 765432');

    await expect.poll(textOf(rowOf(page, 'Zoë Adler'))).toContain('Invite');
  });

  it('reads numbers again for another country', async () => {
    const page = await previewOf('Name,Mobile\nZoë Adler,(202) 555-0142');

    await page.getByLabel('Country').selectOption('US');

    await expect.poll(textOf(rowOf(page, 'Zoë Adler'))).toContain('+1 202 555 0142');
  });

  it('carries on after a lost connection, and invites nobody twice', async () => {
    const rows = Array.from({length: IMPORT_BATCH_ROWS + 1}, (_, n) => `Al,07400 ${300_000 + n}`);
    const page = await previewOf(rows.join('\n'));
    let batches = 0;
    await page.route('**/admin/employees/import', route =>
      ++batches === 2 ? route.abort() : route.continue(),
    );
    await press(page, 'Invite 501');
    await page.getByText('No connection').waitFor();

    await press(page, 'Invite 501');

    await expect.poll(textOf(page.getByRole('main'))).toContain('501 invited, 0 updated');
  });

  it.each([
    ['cannot be read', Buffer.from(STAFF, 'latin1'), 'Save it as “CSV UTF-8”'],
    ['is too large', Buffer.alloc(MAX_IMPORT_BYTES + 1), IMPORT_TOO_LARGE],
  ])('says what to do with a file that %s', async (_, contents, advice) => {
    const page = await previewOf(contents);

    await expect.poll(textOf(page.getByRole('alert'))).toContain(advice);
  });
});
