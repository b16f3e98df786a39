import {expect, it} from 'vitest';

import {serverForThisFile} from '@earshot/server/testing/serverForThisFile';

import {seedDemo} from './seedDemo';
import {DEMO_STAFF} from './staff';

const {services} = await serverForThisFile();

it('seeds the demo company once, however many servers start', async () => {
  await Promise.all([seedDemo(services), seedDemo(services)]);
  await seedDemo(services);

  expect(await services.db.Employee.count({where: DEMO_STAFF.priya})).toBe(1);
});

it('keeps to the numbers from +12025550100 to +12025550149', async () => {
  await seedDemo(services);

  const numbers = (await services.db.Employee.findAll()).map(employee => employee.phoneE164);
  expect(numbers.filter(number => !/^\+120255501[0-4]\d$/.test(number))).toEqual([]);
});
