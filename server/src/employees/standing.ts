import {Op, type Transaction} from 'sequelize';

import type {Role} from '@earshot/protocol';

import {endSessions} from '../auth/devices';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {queueInvitations} from '../sms/queueInvitations';
import type {EmployeeRow} from './models';
import {whenDeactivated, whenReactivated} from './whenDeactivated';

/** One who is only invited does not count: their number may be wrong, or never be answered. */
async function requireAnotherAdmin(
  {db}: Services,
  {id, companyId}: EmployeeRow,
  transaction: Transaction,
): Promise<void> {
  const others = await db.Employee.count({
    where: {companyId, role: 'admin', status: 'active', id: {[Op.ne]: id}},
    transaction,
  });
  if (others === 0) {
    throw new Refusal(
      409,
      'last_admin',
      'This is the last administrator. Make another active employee an administrator first.',
    );
  }
}

export async function changeRole(
  services: Services,
  employee: EmployeeRow,
  role: Role,
  transaction: Transaction,
): Promise<void> {
  if (role !== 'admin') {
    await requireAnotherAdmin(services, employee, transaction);
  }
  await employee.update({role}, {transaction});
}

export async function deactivate(
  services: Services,
  employee: EmployeeRow,
  transaction: Transaction,
): Promise<void> {
  const {id: employeeId, companyId, status} = employee;
  await requireAnotherAdmin(services, employee, transaction);
  await employee.update(
    {status: 'deactivated', deactivatedFrom: status, pendingPhoneE164: null},
    {transaction},
  );
  await services.db.Invitation.destroy({where: {employeeId}, transaction});
  await endSessions(services, {companyId, employeeId}, 'deactivated', transaction);
  await whenDeactivated(services, employee, transaction);
}

/** Whoever has signed in never becomes invited again, since an invited number can be rewritten. */
export async function reactivate(
  services: Services,
  employee: EmployeeRow,
  transaction: Transaction,
): Promise<void> {
  const status = employee.deactivatedFrom ?? 'active';
  await employee.update({status, deactivatedFrom: null}, {transaction});
  if (status === 'invited') {
    await queueInvitations(services, employee.companyId, [employee.id], transaction);
  }
  await whenReactivated(services, employee, transaction);
}
