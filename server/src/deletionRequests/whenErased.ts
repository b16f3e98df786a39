import type {Transaction} from 'sequelize';

import type {EmployeeRow} from '../employees/models';
import type {Services} from '../services';

/** Has each feature remove what it holds of an employee, who is deactivated by now. */
export async function whenErased(
  services: Services,
  employee: EmployeeRow,
  transaction: Transaction,
): Promise<void> {
  await services.db.Session.update(
    {deviceName: null},
    {where: {employeeId: employee.id}, transaction},
  );
}
