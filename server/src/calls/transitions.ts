import {type CallEndReason, SECOND_MS} from '@earshot/protocol';

import {afterCommit} from '../db/transaction';
import {postMissedCall} from '../messages/postMissedCall';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {newStreamId} from '../socket/streamId';
import {type LockedCall, snapshotOf} from './lockCall';
import type {CallSeatRow} from './models';
import {takenBy} from './seats';
import {announceCall} from './switchboard';

// The whole state machine:
//   ringing → connected → ended
//   ringing → declined or missed

/** Stores the record, and tells the phones once the transaction has committed. */
export async function saveCall({hub}: Services, call: LockedCall): Promise<void> {
  const {record, transaction} = call;
  await record.set({revision: record.revision + 1}).save({transaction});
  const snapshot = snapshotOf(call);
  afterCommit(transaction, () => announceCall(hub, snapshot));
}

export async function connectCall(
  services: Services,
  call: LockedCall,
  ringingSeat: CallSeatRow,
  answeredOn: Connection,
): Promise<void> {
  await ringingSeat.update(takenBy(services, answeredOn), {transaction: call.transaction});
  call.record.set({
    state: 'connected',
    streamId: newStreamId(),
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
    const {id: callId, companyId, callerId, calleeId} = record;
    await postMissedCall(services, {callId, companyId, callerId, calleeId}, transaction);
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
