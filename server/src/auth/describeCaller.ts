import type {MyAccount} from '@earshot/protocol';

import {findOwnCompany} from '../companies/findCompany';
import {toCompany} from '../companies/toCompany';
import {toEmployee} from '../employees/toEmployee';
import type {Services} from '../services';
import type {Caller} from './caller';

export async function describeCaller(services: Services, caller: Caller): Promise<MyAccount> {
  const {db} = services;
  const employee = await db.Employee.findByPk(caller.employeeId, {rejectOnEmpty: true});
  const deletion = await db.DeletionRequest.findOne({where: {employeeId: employee.id}});
  return {
    employee: toEmployee(employee),
    company: toCompany(await findOwnCompany(services, caller)),
    pendingPhoneE164: employee.pendingPhoneE164,
    deletionRequestedAt: deletion?.requestedAt.toISOString() ?? null,
  };
}
