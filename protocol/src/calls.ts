import {z} from 'zod';

import {type Instant, idField} from './fields';
import {SECOND_MS} from './limits';

/** How long a call waits for a phone that has lost its socket. */
export const CALL_RECONNECT_MS = 15 * SECOND_MS;
/** The server acknowledges a caller's audio each time it has received this much. */
export const CALL_ACK_INTERVAL_MS = 200;

export type CallState = 'ringing' | 'connected' | 'ended' | 'missed' | 'declined';

/** Given when a call is over for this phone without either side having hung up. */
export type CallEndReason = 'connection_lost' | 'on_another_phone' | 'unavailable';

/** A call is `held` while the phone's audio is taken, as by a cellular call. */
const microphoneField = z.enum(['on', 'muted', 'held']);
export type MicrophoneState = z.infer<typeof microphoneField>;

const inCall = z.object({callId: idField});

/** Each may be sent again after a reconnect, and does no harm the second time. */
export const callClientEvents = {
  'call.invite': z.object({callId: idField, calleeId: idField}),
  'call.accept': inCall,
  'call.decline': inCall,
  'call.end': inCall,
  /** Asks for the `call.state` of a call that may have ended while the phone was away. */
  'call.check': inCall,
  'call.microphone': z.object({callId: idField, microphone: microphoneField}),
};

export interface CallUpdate {
  /** When two invites cross, both sides get the id of the earlier one. */
  callId: string;
  state: CallState | 'busy';
  /** These three come with `connected`. Both sides send their frames on the one stream. */
  streamId?: number;
  callerId?: string;
  connectedAt?: Instant;
  reason?: CallEndReason;
}

export interface CallPeer {
  microphone: MicrophoneState;
  isReconnecting: boolean;
}

/** What to assume of the other side until a `call.peer` says otherwise. */
export const AUDIBLE_PEER: CallPeer = {microphone: 'on', isReconnecting: false};

export interface CallServerEvents {
  'call.incoming': {callId: string; callerId: string};
  'call.state': CallUpdate;
  'call.peer': CallPeer & {callId: string};
  /** The server has every frame that was sent up to this one. */
  'call.ack': {streamId: number; sequence: number};
}
