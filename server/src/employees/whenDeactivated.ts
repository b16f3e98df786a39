import type {Transaction} from 'sequelize';

import type {Services} from '../services';
import type {EmployeeRow} from './models';

export async function whenDeactivated(
  _services: Services,
  _employee: EmployeeRow,
  _transaction: Transaction,
): Promise<void> {}

export async function whenReactivated(
  _services: Services,
  _employee: EmployeeRow,
  _transaction: Transaction,
): Promise<void> {}
