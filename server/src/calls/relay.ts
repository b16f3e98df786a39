import {CALL_ACK_INTERVAL_MS, FRAME_MS} from '@earshot/protocol';

import type {Connection, FrameHandler} from '../socket/connection';
import type {Rooms} from '../socket/rooms';
import type {CallView} from './callView';
import type {CallSnapshot} from './lockCall';

const FRAMES_PER_ACK = CALL_ACK_INTERVAL_MS / FRAME_MS;

/** Each phone listens in a room of its own, so one that did not answer can never hear the call. */
function roomOf(callId: string, sessionId: string): string {
  return `call:${callId}:${sessionId}`;
}

function relayTo(rooms: Rooms, room: string, from: Connection): FrameHandler {
  let received = 0;
  return ({streamId, sequence}, bytes) => {
    rooms.relay(room, bytes, from);
    received += 1;
    if (received % FRAMES_PER_ACK === 0) {
      from.send({type: 'call.ack', data: {streamId, sequence}});
    }
  };
}

/** A phone listens from the first ring, so that its node is subscribed in time for the first word. */
export function routeAudio(
  rooms: Rooms,
  connection: Connection,
  call: CallSnapshot,
  {isOnThisPhone, route}: CallView,
): void {
  const ownRoom = roomOf(call.id, connection.caller.sessionId);
  if (isOnThisPhone) {
    void rooms.join(ownRoom, connection);
  } else {
    rooms.leave(ownRoom, connection);
  }

  if (route && !connection.streams.has(route.streamId)) {
    const peerRoom = roomOf(call.id, route.peerSessionId);
    connection.streams.set(route.streamId, relayTo(rooms, peerRoom, connection));
  } else if (!route && call.streamId) {
    connection.streams.delete(call.streamId);
  }
}
