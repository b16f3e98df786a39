import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {describe, expect, it} from 'vitest';

import {clientEvents} from '@earshot/protocol';

import {createFeatures} from '../../src/features';
import {createLocalBus} from '../../src/gateways/localBus';
import {Hub} from '../../src/socket/hub';
import {companyOf} from '../company';
import {HttpClient} from '../httpClient';
import {listRoutes} from '../listRoutes';
import {serverForThisFile} from '../serverForThisFile';
import {type IsolationCases, sceneOn} from './scene';

const server = await serverForThisFile();

/** These are only listed. A hub of their own keeps them from taking the server's signals. */
function spareFeatures() {
  const bus = createLocalBus();
  return createFeatures({...server.services, bus, hub: new Hub(bus)});
}

async function loadCases(): Promise<{file: string; cases: IsolationCases}[]> {
  const folder = new URL('./cases/', import.meta.url);
  const files = await readdir(folder);
  return Promise.all(
    files.map(async file => ({file, cases: (await import(new URL(file, folder).href)).cases})),
  );
}

async function statusOf(client: HttpClient, route: string): Promise<number> {
  const [method, path] = route.split(' ') as [string, string];
  return (await client.request(method, path.replace(/:\w+/g, randomUUID()))).status;
}

const routes = listRoutes(spareFeatures());
const caseFiles = await loadCases();
const [employee] = (await companyOf(server, 1)).people;

it('has one case for each route and event, and none besides', () => {
  const everyWayIn = [...Object.values(routes).flat(), ...Object.keys(clientEvents)];

  const covered = caseFiles.flatMap(({cases}) => Object.keys(cases));

  expect(covered.sort()).toEqual(everyWayIn.sort());
});

it.each([...routes.signedIn, ...routes.admin])('%s needs a session', async route => {
  expect(await statusOf(new HttpClient(server.url), route)).toBe(401);
});

it.each(routes.admin)('%s needs an administrator', async route => {
  expect(await statusOf(employee!, route)).toBe(403);
});

describe.each(caseFiles)('$file', ({cases}) => {
  it.each(Object.entries(cases))('%s gives outsiders nothing', async (_name, check) => {
    expect.hasAssertions();

    await check(await sceneOn(server));
  });
});
