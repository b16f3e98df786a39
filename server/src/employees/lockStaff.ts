import type {Transaction} from 'sequelize';

import type {Caller} from '../auth/caller';
import {takeTurns} from '../db/takeTurns';
import {Refusal} from '../refusal';
import type {Services} from '../services';

/** Changes to a company's staff take turns, so that what one has checked holds until it commits. */
export function lockStaff(
  {db}: Services,
  companyId: string,
  transaction: Transaction,
): Promise<void> {
  return takeTurns(db, `staff:${companyId}`, transaction);
}

export function withStaffLocked<T>(
  services: Services,
  companyId: string,
  change: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return services.db.transaction(async transaction => {
    await lockStaff(services, companyId, transaction);
    return change(transaction);
  });
}

/** Checks the caller again after the wait, or a queued request could undo their own removal. */
export function whileAdministrator<T>(
  services: Services,
  {companyId, employeeId}: Caller,
  change: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return withStaffLocked(services, companyId, async transaction => {
    const where = {id: employeeId, role: 'admin', status: 'active'};
    if ((await services.db.Employee.count({where, transaction})) === 0) {
      throw new Refusal(403, 'not_admin', 'You are no longer an administrator');
    }
    return change(transaction);
  });
}
