import type {InferAttributes, Transaction} from 'sequelize';

import type {Caller} from '../auth/caller';
import {groupRead} from '../db/groupRead';
import {notFound} from '../refusal';
import type {Services} from '../services';
import type {CallRecordRow, CallSeatRow} from './models';

/** A call that nobody else can change until the transaction ends. One that is over has no seats. */
export interface LockedCall {
  record: CallRecordRow;
  seats: CallSeatRow[];
  transaction: Transaction;
}

export type CallSnapshot = Omit<InferAttributes<CallRecordRow>, 'startedAt' | 'connectedAt'> & {
  connectedAt?: string;
  seats: Omit<InferAttributes<CallSeatRow>, 'expiresAt'>[];
};

/** Every change to a call starts here, so PostgreSQL puts any two that race in an order. */
export async function lockCall(
  {db}: Services,
  callId: string,
  transaction: Transaction,
): Promise<LockedCall> {
  const record = await db.CallRecord.findByPk(callId, {transaction, lock: true});
  if (!record) {
    throw notFound('call');
  }
  return {record, seats: await db.CallSeat.findAll({where: {callId}, transaction}), transaction};
}

export async function lockOwnCall(
  services: Services,
  {employeeId}: Caller,
  callId: string,
  transaction: Transaction,
): Promise<LockedCall> {
  const call = await lockCall(services, callId, transaction);
  if (call.record.callerId !== employeeId && call.record.calleeId !== employeeId) {
    throw notFound('call');
  }
  return call;
}

const findSeat = groupRead(async (db, employeeIds) => {
  const seats = await db.CallSeat.findAll({where: {employeeId: employeeIds}});
  return seats.map(({employeeId, callId}) => ({id: employeeId, callId}));
});

/** Runs `act` on the call that the caller has a seat in. Returns null if they are free. */
export async function withCurrentCall<T>(
  services: Services,
  {employeeId}: Caller,
  act: (call: LockedCall) => Promise<T>,
): Promise<T | null> {
  const seat = await findSeat(services.db, employeeId);
  if (!seat) {
    return null;
  }
  return services.db.transaction(async transaction =>
    act(await lockCall(services, seat.callId, transaction)),
  );
}

export function snapshotOf({record, seats}: LockedCall): CallSnapshot {
  return {
    ...record.toJSON(),
    connectedAt: record.connectedAt?.toISOString(),
    seats: seats.map(seat => seat.toJSON()),
  };
}
