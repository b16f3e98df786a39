import {Op, UniqueConstraintError} from 'sequelize';

import {type ClientEventData, MINUTE_MS, RING_TIMEOUT_MS} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {findColleagues} from '../employees/findColleagues';
import {pushToEmployees} from '../push/sendPushes';
import {Refusal, slowDown} from '../refusal';
import type {Services} from '../services';
import type {Connection} from '../socket/connection';
import {checkCall} from './actions';
import {withCurrentCall} from './lockCall';
import {ringingSeatOf, seatOfPhone, takenBy} from './seats';
import {connectCall, saveCall} from './transitions';

type Invite = ClientEventData<'call.invite'>;

export async function placeCall(
  services: Services,
  connection: Connection,
  invite: Invite,
): Promise<void> {
  const {caller} = connection;
  if (invite.calleeId === caller.employeeId) {
    throw new Refusal(400, 'invalid', 'You cannot call yourself');
  }
  await findColleagues(services, caller, [invite.calleeId]);
  await refuseFlood(services, caller.employeeId);
  try {
    await startRinging(services, connection, invite);
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) {
      throw error;
    }
    await settleClash(services, connection, invite);
  }
}

/** Any call may leave a message, so calls are held to the rate of messages. */
async function refuseFlood({db, clock, settings}: Services, callerId: string): Promise<void> {
  const recent = await db.CallRecord.count({
    where: {callerId, startedAt: {[Op.gt]: new Date(clock.now() - MINUTE_MS)}},
  });
  if (recent >= settings.rates.messagesPerMinute) {
    throw slowDown('Too many calls at once. Try again in a minute.');
  }
}

async function startRinging(
  services: Services,
  connection: Connection,
  {callId, calleeId}: Invite,
): Promise<void> {
  const {db, clock} = services;
  const {companyId, employeeId: callerId} = connection.caller;
  const startedAt = new Date(clock.now());
  const ringsUntil = new Date(clock.now() + RING_TIMEOUT_MS);
  // Taking seats in one order keeps two people who call each other at once out of a deadlock.
  const wantedSeats = [
    {callId, companyId, employeeId: callerId, ...takenBy(services, connection)},
    {callId, companyId, employeeId: calleeId, expiresAt: ringsUntil},
  ].sort((a, b) => a.employeeId.localeCompare(b.employeeId));

  await db.transaction(async transaction => {
    const record = await db.CallRecord.create(
      {id: callId, companyId, callerId, calleeId, state: 'ringing', startedAt},
      {transaction},
    );
    const seats = await db.CallSeat.bulkCreate(wantedSeats, {transaction});
    await saveCall(services, {record, seats, transaction});
  });
  pushToEmployees(services, [calleeId], {kind: 'call', id: callId});
}

/** The invite is a repeat, or the callee is ringing the caller, or one of them is on another call. */
async function settleClash(
  services: Services,
  connection: Connection,
  {callId, calleeId}: Invite,
): Promise<void> {
  if (await services.db.CallRecord.findByPk(callId)) {
    return checkCall(services, connection, callId);
  }
  const standing = await withCurrentCall(services, connection.caller, async call => {
    const ringingSeat = ringingSeatOf(call, connection);
    if (ringingSeat && call.record.callerId === calleeId) {
      await connectCall(services, call, ringingSeat, connection);
      return 'connected';
    }
    return ringingSeat || seatOfPhone(call, connection) ? 'on_this_phone' : 'on_another_phone';
  });
  if (standing !== 'connected') {
    await recordBusy(services, connection.caller, {callId, calleeId});
    const reason = standing === 'on_another_phone' ? standing : undefined;
    connection.send({type: 'call.state', data: {callId, state: 'busy', reason}});
  }
}

async function recordBusy(
  {db, clock}: Services,
  {companyId, employeeId: callerId}: Caller,
  {callId, calleeId}: Invite,
): Promise<void> {
  const startedAt = new Date(clock.now());
  await db.CallRecord.create(
    {id: callId, companyId, callerId, calleeId, state: 'ended', endReason: 'busy', startedAt},
    {ignoreDuplicates: true, returning: false},
  );
}
