import {AUDIBLE_PEER, type CallPeer, type CallUpdate, type ServerEvent} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import type {CallSnapshot} from './lockCall';

/** What one phone of the caller or the callee should know about a call. */
export interface CallView {
  event: ServerEvent;
  peer: CallPeer;
  /** The call is ringing on this phone, or this phone is on it. */
  isOnThisPhone: boolean;
  /** Where this phone's frames go, once the call is connected. */
  route?: {streamId: number; peerSessionId: string};
}

function viewWith(update: CallUpdate): CallView {
  const isOnThisPhone = update.state === 'ringing' || update.state === 'connected';
  return {event: {type: 'call.state', data: update}, peer: AUDIBLE_PEER, isOnThisPhone};
}

export function viewOf(call: CallSnapshot, phone: Caller): CallView {
  const {id: callId, callerId, state, streamId, connectedAt} = call;
  if (call.endReason === 'busy') {
    return viewWith({callId, state: 'busy'});
  }
  const ownSeat = call.seats.find(seat => seat.employeeId === phone.employeeId);
  const peerSeat = call.seats.find(seat => seat !== ownSeat);

  if (!ownSeat || !peerSeat) {
    return viewWith({callId, state, reason: call.endReason ?? undefined});
  }
  if (!ownSeat.sessionId) {
    return {...viewWith({callId, state}), event: {type: 'call.incoming', data: {callId, callerId}}};
  }
  if (ownSeat.sessionId !== phone.sessionId) {
    return viewWith({callId, state: 'ended', reason: 'on_another_phone'});
  }
  if (!streamId || !peerSeat.sessionId) {
    return viewWith({callId, state});
  }
  return {
    ...viewWith({callId, state, streamId, callerId, connectedAt}),
    peer: {microphone: peerSeat.microphone, isReconnecting: !peerSeat.connectionId},
    route: {streamId, peerSessionId: peerSeat.sessionId},
  };
}
