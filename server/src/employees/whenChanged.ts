import type {Transaction} from 'sequelize';

import type {Services} from '../services';
import type {EmployeeRow} from './models';

/** Tells phones about employees who were added or changed. */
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
  transaction.afterCommit(() =>
    services.hub.toEmployees(companyId, ids, {type: 'account.changed', data: {}}),
  );
}
