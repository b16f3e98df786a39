import type {AdminEmployee, Employee, StaffCounts} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {findLocks} from '../auth/wrongTries';
import {pacedMap} from '../paced';
import type {Services} from '../services';
import {ON_STAFF} from './findColleagues';
import {toEmployee} from './toEmployee';

const BY_NAME = ['fullName', 'id'];

/** The address book, which hides deactivated employees. */
export async function listColleagues({db}: Services, {companyId}: Caller): Promise<Employee[]> {
  const where = {companyId, status: ON_STAFF};
  return pacedMap(await db.Employee.findAll({where, order: BY_NAME, raw: true}), toEmployee);
}

export async function countStaff({db}: Services, {companyId}: Caller): Promise<StaffCounts> {
  const rows = await db.Employee.count({where: {companyId, closedAt: null}, group: ['status']});
  const found = Object.fromEntries(rows.map(({status, count}) => [status, count]));
  return {invited: 0, active: 0, deactivated: 0, ...found};
}

export async function listStaff(services: Services, {companyId}: Caller): Promise<AdminEmployee[]> {
  const {db} = services;
  const where = {companyId, closedAt: null};
  const rows = await db.Employee.findAll({where, order: BY_NAME, raw: true});
  const invitedIds = rows.filter(row => row.status === 'invited').map(row => row.id);
  const invitations = await db.Invitation.findAll({
    attributes: ['employeeId', 'state', 'changedAt'],
    where: {employeeId: invitedIds},
    raw: true,
  });
  const invitationOf = new Map(
    invitations.map(row => [row.employeeId, {state: row.state, at: row.changedAt.toISOString()}]),
  );
  const locks = await findLocks(services, companyId);
  return pacedMap(rows, row =>
    Object.assign(toEmployee(row), {
      invitation: invitationOf.get(row.id) ?? null,
      lockedUntil: locks.get(row.phoneE164)?.toISOString() ?? null,
      pendingPhoneE164: row.pendingPhoneE164,
    }),
  );
}
