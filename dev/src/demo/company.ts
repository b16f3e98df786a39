import {randomUUID} from 'node:crypto';

import type {Caller} from '@earshot/server/src/auth/caller';
import type {Services} from '@earshot/server/src/services';

import {DEMO_COMPANY_CODE, demoPhoneNumber} from './logins';
import {at} from './post';
import {DEMO_STAFF, type DemoPerson, FOUNDED_DAYS_AGO} from './staff';

/** Each demo employee as a caller, so that seeds can act through the server's own functions. */
export type DemoCrew = Record<DemoPerson, Caller>;

/** Returns null if the company is there already, also when another process is just adding it. */
export async function addDemoCompany(services: Services): Promise<DemoCrew | null> {
  const {db, keys} = services;
  const companyId = randomUUID();
  const [, isNew] = await db.Company.findCreateFind({
    where: {code: DEMO_COMPANY_CODE},
    defaults: {
      id: companyId,
      code: DEMO_COMPANY_CODE,
      name: 'Harbor Logistics',
      country: 'US',
      wrappedKey: keys.newWrappedKey(companyId),
      createdAt: new Date(at(services, '10:00', FOUNDED_DAYS_AGO).clock.now()),
    },
  });
  if (!isNew) {
    return null;
  }
  const crew = Object.entries(DEMO_STAFF).map(async ([person, details], index) => {
    const {id: employeeId, role} = await db.Employee.create({
      ...details,
      companyId,
      phoneE164: demoPhoneNumber(index),
      role: index === 0 ? 'admin' : 'employee',
      status: 'active',
    });
    return [person, {employeeId, companyId, role, sessionId: randomUUID()}];
  });
  return Object.fromEntries(await Promise.all(crew));
}
