import type * as Companies from '@earshot/server/testing/company';
import type * as Servers from '@earshot/server/testing/testServer';

/** Put there by `environment.mjs`. It loads the server's own test builders. */
export const importOutsideJest: <Module>(specifier: string) => Promise<Module> = Reflect.get(
  globalThis,
  'importOutsideJest',
);

export interface Workplace extends Companies.TestCompany {
  server: Servers.TestServer;
}

let started: Promise<Servers.TestServer> | undefined;

afterAll(async () => (await started)?.stop());

/** A new company on the real server, which a file's tests share. */
export async function workplaceOf(size: number): Promise<Workplace> {
  const servers = await importOutsideJest<typeof Servers>('@earshot/server/testing/testServer.ts');
  const companies = await importOutsideJest<typeof Companies>('@earshot/server/testing/company.ts');
  started ??= servers.startTestServer();
  const server = await started;
  return {server, ...(await companies.companyOf(server, size))};
}
