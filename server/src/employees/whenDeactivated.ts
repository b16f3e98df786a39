import type {Transaction} from 'sequelize';

import {endCallOf} from '../calls/endCall';
import {announceChannelsOf} from '../channels/membership';
import {forgetCredentialsOf} from '../documentSources/credentials';
import {forgetLocationOf} from '../locations/forgetLocations';
import {stopWaitingFor} from '../receipts/ticks';
import type {Services} from '../services';
import type {EmployeeRow} from './models';

/** Has each feature let go of an employee who was deactivated. */
export async function whenDeactivated(
  services: Services,
  {id: employeeId, companyId}: EmployeeRow,
  transaction: Transaction,
): Promise<void> {
  // Calls come before messages, the order in which a missed call takes its locks.
  await endCallOf(services, employeeId, transaction);
  await stopWaitingFor(services, {companyId, employeeId}, transaction);
  await announceChannelsOf(services, employeeId, transaction);
  await forgetLocationOf(services, employeeId, transaction);
  await forgetCredentialsOf(services, employeeId, transaction);
}

export async function whenReactivated(
  services: Services,
  employee: EmployeeRow,
  transaction: Transaction,
): Promise<void> {
  await announceChannelsOf(services, employee.id, transaction);
}
