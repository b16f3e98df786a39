import type {Transaction} from 'sequelize';

import type {Services} from '../services';
import {lockCall} from './lockCall';
import {finishCall} from './transitions';

/** Ends the call, if there is one, of an employee who is being deactivated. */
export async function endCallOf(
  services: Services,
  employeeId: string,
  transaction: Transaction,
): Promise<void> {
  const seat = await services.db.CallSeat.findByPk(employeeId, {transaction});
  if (seat) {
    await finishCall(services, await lockCall(services, seat.callId, transaction), 'unavailable');
  }
}
