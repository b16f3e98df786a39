import type {Transaction} from 'sequelize';

import {discardFilesOf} from '../attachments/discard';
import {eraseFromChannels} from '../channels/membership';
import type {EmployeeRow} from '../employees/models';
import {eraseMessagesOf} from '../messages/erase';
import type {Services} from '../services';

/** Has each feature remove what it holds of an employee, who is deactivated by now. */
export async function whenErased(
  services: Services,
  {id: employeeId, companyId}: EmployeeRow,
  transaction: Transaction,
): Promise<void> {
  await services.db.Session.update({deviceName: null}, {where: {employeeId}, transaction});
  await eraseMessagesOf(services, {companyId, employeeId}, transaction);
  await discardFilesOf(services, employeeId, transaction);
  await eraseFromChannels(services, employeeId, transaction);
}
