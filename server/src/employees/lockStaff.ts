import type {Transaction} from 'sequelize';

import {takeTurns} from '../db/takeTurns';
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
