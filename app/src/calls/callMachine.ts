import {AUDIBLE_PEER, type CallEndReason, type CallPeer, type CallUpdate} from '@earshot/protocol';

export type CallOutcome =
  | 'hungUp'
  | 'declined'
  | 'busy'
  | 'noAnswer'
  | 'connectionLost'
  | 'offline'
  | 'unavailable'
  | 'onAnotherPhone'
  | 'microphoneFailed'
  | 'failed';

interface Parties {
  callId: string;
  peerId: string;
}

/** `connectedAt` is by the server's clock, so that both phones show the same timer. */
export type ConnectedCall = Parties & {
  phase: 'connected';
  streamId: number;
  connectedAt: number;
  peer: CallPeer;
};

/** A caller goes from `calling` to `ringing`, and a callee from `incoming` to `answering`. */
export type LiveCall =
  (Parties & {phase: 'calling' | 'ringing' | 'incoming' | 'answering'}) | ConnectedCall;

export type EndedCall = Parties & {phase: 'ended'; outcome: CallOutcome; lastedMs: number | null};

export type Call = {phase: 'idle'} | LiveCall | EndedCall;

export type CallEvent =
  | ({type: 'placed' | 'rung'} & Parties)
  | {type: 'accepted' | 'dismissed'}
  | {type: 'updated'; update: CallUpdate}
  | {type: 'peerChanged'; callId: string; peer: CallPeer}
  | {type: 'stopped'; outcome: CallOutcome};

export const NO_CALL: Call = {phase: 'idle'};

const OUTCOMES_BY_REASON: Record<CallEndReason, CallOutcome> = {
  connection_lost: 'connectionLost',
  on_another_phone: 'onAnotherPhone',
  unavailable: 'unavailable',
};

export function isLive(call: Call): call is LiveCall {
  return call.phase !== 'idle' && call.phase !== 'ended';
}

/** Returns the same object when the event changes nothing. */
export function nextCall(call: Call, event: CallEvent, serverNow: number): Call {
  switch (event.type) {
    case 'placed':
      return isLive(call) ? call : {phase: 'calling', callId: event.callId, peerId: event.peerId};
    case 'rung':
      return canRing(call, event.peerId)
        ? {phase: 'incoming', callId: event.callId, peerId: event.peerId}
        : call;
    case 'accepted':
      return call.phase === 'incoming' ? {...call, phase: 'answering'} : call;
    case 'updated':
      return isLive(call) && isAbout(call, event.update)
        ? afterUpdate(call, event.update, serverNow)
        : call;
    case 'peerChanged':
      return call.phase === 'connected' && call.callId === event.callId
        ? {...call, peer: event.peer}
        : call;
    case 'stopped':
      return isLive(call) ? afterEnd(call, event.outcome, serverNow) : call;
    case 'dismissed':
      return call.phase === 'ended' ? NO_CALL : call;
  }
}

/**
 * A ring that overtakes this phone's own invite reached the server first, so it wins. If it is from
 * the very person being called, the server connects the two and there is nothing to answer.
 */
function canRing(call: Call, callerId: string): boolean {
  return !isLive(call) || (call.phase === 'calling' && call.peerId !== callerId);
}

function isAbout(call: LiveCall, update: CallUpdate): boolean {
  const calledEachOther = call.phase === 'calling' && update.callerId === call.peerId;
  return update.callId === call.callId || calledEachOther;
}

function afterUpdate(call: LiveCall, update: CallUpdate, serverNow: number): Call {
  const {callId, streamId, connectedAt} = update;
  // Whatever the server says, only this phone's owner can turn a ring into an open microphone.
  if (streamId !== undefined && connectedAt !== undefined && call.phase !== 'incoming') {
    return {
      phase: 'connected',
      callId,
      peerId: call.peerId,
      streamId,
      connectedAt: Date.parse(connectedAt),
      peer: AUDIBLE_PEER,
    };
  }
  if (update.state === 'ringing') {
    return call.phase === 'calling' ? {...call, phase: 'ringing'} : call;
  }
  return afterEnd(call, outcomeOf(call, update), serverNow);
}

function outcomeOf(call: LiveCall, {state, reason}: CallUpdate): CallOutcome {
  if (reason) {
    return OUTCOMES_BY_REASON[reason];
  }
  if (state === 'busy' || state === 'declined') {
    return state;
  }
  return state === 'missed' && call.phase !== 'answering' ? 'noAnswer' : 'hungUp';
}

/** A ring that was never answered just stops. Any other call says why it ended. */
function afterEnd(call: LiveCall, outcome: CallOutcome, serverNow: number): Call {
  if (call.phase === 'incoming') {
    return NO_CALL;
  }
  const lastedMs = call.phase === 'connected' ? Math.max(0, serverNow - call.connectedAt) : null;
  return {phase: 'ended', callId: call.callId, peerId: call.peerId, outcome, lastedMs};
}
