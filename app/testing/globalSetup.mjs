import {importOutsideJest} from './importOutsideJest.mjs';

export default async function checkPostgres() {
  const setup = await importOutsideJest('@earshot/server/testing/globalSetup.ts');
  await setup.default();
}
