import type {MicrophoneState} from '@earshot/protocol';

import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {type LockedCall, lockOwnCall, snapshotOf} from './lockCall';
import {ringingSeatOf, seatOfPhone} from './seats';
import {showCall} from './switchboard';
import {connectCall, finishCall, markDeclined, saveCall} from './transitions';

/** A phone whose request changes nothing, as when it lost a race, is told how the call stands. */
async function actOnCall(
  services: Services,
  connection: Connection,
  callId: string,
  act?: (call: LockedCall) => Promise<void>,
): Promise<void> {
  await services.db.transaction(async transaction => {
    const call = await lockOwnCall(services, connection.caller, callId, transaction);
    const {revision} = call.record;
    await act?.(call);
    if (call.record.revision === revision) {
      showCall(services.hub, connection, snapshotOf(call), {hasAsked: true});
    }
  });
}

export function checkCall(
  services: Services,
  connection: Connection,
  callId: string,
): Promise<void> {
  return actOnCall(services, connection, callId);
}

export function acceptCall(
  services: Services,
  connection: Connection,
  callId: string,
): Promise<void> {
  return actOnCall(services, connection, callId, async call => {
    const seat = ringingSeatOf(call, connection);
    if (seat) {
      await connectCall(services, call, seat, connection);
    }
  });
}

export function declineCall(
  services: Services,
  connection: Connection,
  callId: string,
): Promise<void> {
  return actOnCall(services, connection, callId, async call => {
    if (ringingSeatOf(call, connection)) {
      await markDeclined(services, call);
    }
  });
}

export function hangUp(services: Services, connection: Connection, callId: string): Promise<void> {
  return actOnCall(services, connection, callId, async call => {
    if (ringingSeatOf(call, connection)) {
      await markDeclined(services, call);
    } else if (seatOfPhone(call, connection)) {
      await finishCall(services, call, null);
    }
  });
}

export async function reportMicrophone(
  services: Services,
  connection: Connection,
  {callId, microphone}: {callId: string; microphone: MicrophoneState},
): Promise<void> {
  await services.db.transaction(async transaction => {
    const call = await lockOwnCall(services, connection.caller, callId, transaction);
    const seat = seatOfPhone(call, connection)?.set({microphone, connectionId: connection.id});
    if (seat?.changed()) {
      await seat.save({transaction});
      await saveCall(services, call);
    }
  });
}
