import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {snapshotOf, withCurrentCall} from './lockCall';
import {reconnectDeadline, seatOfPhone, takenBy} from './seats';
import {showCall} from './switchboard';
import {saveCall} from './transitions';

/** Gives a phone its call back, on whichever node it has reached, or rings it if it is being called. */
export async function rejoinCall(services: Services, connection: Connection): Promise<void> {
  await withCurrentCall(services, connection.caller, async call => {
    showCall(services.hub, connection, snapshotOf(call));
    const seat = seatOfPhone(call, connection);
    if (seat) {
      await seat.update(takenBy(services, connection), {transaction: call.transaction});
      await saveCall(services, call);
    }
  });
}

/** Keeps the seat for a while. A socket that a newer one has replaced closes unnoticed. */
export async function awaitReconnect(services: Services, connection: Connection): Promise<void> {
  await withCurrentCall(services, connection.caller, async call => {
    const seat = call.seats.find(each => each.connectionId === connection.id);
    if (seat) {
      const away = {connectionId: null, expiresAt: reconnectDeadline(services)};
      await seat.update(away, {transaction: call.transaction});
      await saveCall(services, call);
    }
  });
}
