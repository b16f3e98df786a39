import type {Transaction} from 'sequelize';

import {afterCommit} from '../db/transaction';
import type {Services} from '../services';

/** Has these people's phones sync once the transaction has committed. */
export function askToSync(
  {hub}: Services,
  companyId: string,
  employeeIds: string[],
  transaction: Transaction,
): void {
  afterCommit(transaction, () =>
    hub.toEmployees(companyId, [...new Set(employeeIds)], {type: 'sync.needed', data: {}}),
  );
}
