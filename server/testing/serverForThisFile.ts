import {afterAll} from 'vitest';

import {type TestServer, type TestServerOptions, startTestServer} from './testServer';

/** One server for a file's tests. Each test keeps apart from the others by making its own company. */
export async function serverForThisFile(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
