import {randomUUID} from 'node:crypto';

import {finishCall} from '@earshot/server/src/calls/transitions';
import type {Services} from '@earshot/server/src/services';

import type {DemoCrew} from './company';
import {at} from './post';

/** Tom rang Ana, and she did not pick up. */
export async function seedCalls(services: Services, {tom, ana}: DemoCrew): Promise<void> {
  const then = at(services, '09:12');
  await services.db.transaction(async transaction => {
    const record = await services.db.CallRecord.create(
      {
        id: randomUUID(),
        companyId: tom.companyId,
        callerId: tom.employeeId,
        calleeId: ana.employeeId,
        state: 'ringing',
        startedAt: new Date(then.clock.now()),
      },
      {transaction},
    );
    await finishCall(then, {record, seats: [], transaction}, null);
  });
}
