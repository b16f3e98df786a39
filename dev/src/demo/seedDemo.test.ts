import {expect, it} from 'vitest';

import {serverForThisFile} from '@earshot/server/testing/serverForThisFile';

import {seedDemo} from './seedDemo';
import {DEMO_STAFF} from './staff';

const {services} = await serverForThisFile();

it('seeds the demo company once, however many servers start', async () => {
  await Promise.all([seedDemo(services), seedDemo(services)]);
  await seedDemo(services);

  expect(await services.db.Employee.count()).toBe(Object.keys(DEMO_STAFF).length);
});
