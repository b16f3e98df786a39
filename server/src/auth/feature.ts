import type {Me} from '@earshot/protocol';

import {toCompany} from '../companies/toCompany';
import {toEmployee} from '../employees/toEmployee';
import type {Feature} from '../feature';
import {callerOf} from '../http/access';
import type {Services} from '../services';
import type {Caller} from './caller';

async function describeCaller({db}: Services, caller: Caller): Promise<Me> {
  const employee = await db.Employee.findByPk(caller.employeeId, {rejectOnEmpty: true});
  const company = await db.Company.findByPk(caller.companyId, {rejectOnEmpty: true});
  return {employee: toEmployee(employee), company: toCompany(company)};
}

export function authFeature(services: Services): Feature {
  return {
    routes({signedIn}) {
      signedIn.get('/me', async (_req, res) => {
        res.json(await describeCaller(services, callerOf(res)));
      });
    },
  };
}
