import {randomInt} from 'node:crypto';

import {type CallEndReason, SECOND_MS} from '@earshot/protocol';

import type {Services} from '../services';
import {type LockedCall, snapshotOf} from './lockCall';
import {postMissedCall} from './missedCall';
import {switchboardOf} from './switchboard';

// The whole state machine:
//   ringing → connected → ended
//   ringing → declined or missed

const MAX_STREAM_ID = 2 ** 31 - 1;

/** Stores the record, and tells the phones once the transaction has committed. */
export async function saveCall({hub}: Services, call: LockedCall): Promise<void> {
  const {record, transaction} = call;
  await record.set({revision: record.revision + 1}).save({transaction});
  const snapshot = snapshotOf(call);
  transaction.afterCommit(() => switchboardOf(hub)(record.companyId, snapshot));
}

export async function connectCall(services: Services, call: LockedCall): Promise<void> {
  call.record.set({
    state: 'connected',
    streamId: randomInt(1, MAX_STREAM_ID),
    connectedAt: new Date(services.clock.now()),
  });
  await saveCall(services, call);
}

export async function markDeclined(services: Services, call: LockedCall): Promise<void> {
  call.record.set({state: 'declined'});
  await freeSeats(services, call);
}

/** Ends a connected call, makes a ringing one missed, and leaves one that is over as it is. */
export async function finishCall(
  services: Services,
  call: LockedCall,
  endReason: CallEndReason | null,
): Promise<void> {
  const {record, transaction} = call;
  if (record.state === 'ringing') {
    record.set({state: 'missed', endReason});
    await postMissedCall(services, record, transaction);
    await freeSeats(services, call);
  } else if (record.state === 'connected') {
    const durationS = Math.round((services.clock.now() - Number(record.connectedAt)) / SECOND_MS);
    record.set({state: 'ended', endReason, durationS});
    await freeSeats(services, call);
  }
}

async function freeSeats(services: Services, call: LockedCall): Promise<void> {
  const {record, transaction} = call;
  await services.db.CallSeat.destroy({where: {callId: record.id}, transaction});
  call.seats = [];
  await saveCall(services, call);
}
