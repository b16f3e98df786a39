import type {Transaction} from 'sequelize';

import {afterCommit} from '../db/transaction';
import type {Services} from '../services';
import {recordEmployeeChanges} from '../sync/directoryChanges';
import type {EmployeeRow} from './models';

/** Tells colleagues' phones, and their own, about employees who were added or changed. */
export async function whenChanged(
  services: Services,
  companyId: string,
  employees: EmployeeRow[],
  transaction: Transaction,
): Promise<void> {
  const ids = employees.map(employee => employee.id);
  if (ids.length === 0) {
    return;
  }
  await recordEmployeeChanges(services, companyId, ids, transaction);
  afterCommit(transaction, () =>
    services.hub.toEmployees(companyId, ids, {type: 'account.changed', data: {}}),
  );
}
