import type {MyAccount} from '@earshot/protocol';

import {toCompany} from '../companies/toCompany';
import {groupRead} from '../db/groupRead';
import {toEmployee} from '../employees/toEmployee';
import {notFound} from '../refusal';
import type {Services} from '../services';
import type {Caller} from './caller';

const findEmployee = groupRead((db, id) => db.Employee.findAll({where: {id}, raw: true}));

const findCompany = groupRead((db, id) => db.Company.findAll({where: {id}}));

const findDeletionRequest = groupRead(async (db, employeeIds) => {
  const requests = await db.DeletionRequest.findAll({where: {employeeId: employeeIds}});
  return requests.map(({employeeId, requestedAt}) => ({id: employeeId, requestedAt}));
});

export async function describeCaller({db}: Services, caller: Caller): Promise<MyAccount> {
  const [employee, company, deletion] = await Promise.all([
    findEmployee(db, caller.employeeId),
    findCompany(db, caller.companyId),
    findDeletionRequest(db, caller.employeeId),
  ]);
  if (!employee || !company) {
    throw notFound('account');
  }
  return {
    employee: toEmployee(employee),
    company: toCompany(company),
    pendingPhoneE164: employee.pendingPhoneE164,
    deletionRequestedAt: deletion?.requestedAt.toISOString() ?? null,
  };
}
