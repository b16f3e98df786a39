import {isDeepStrictEqual} from 'node:util';

import {AUDIBLE_PEER} from '@earshot/protocol';

import type {Connection} from '../socket/connection';
import type {Hub, Signal} from '../socket/hub';
import {type CallView, viewOf} from './callView';
import type {CallSnapshot} from './lockCall';
import {routeAudio} from './relay';

interface Told {
  callId: string;
  revision: number;
  view: CallView;
}

const lastTold = new WeakMap<Connection, Told>();

function toldAbout(connection: Connection, callId: string): Told | undefined {
  const told = lastTold.get(connection);
  return told?.callId === callId ? told : undefined;
}

/** Brings one socket up to date. What it knows already is left out, unless it has asked. */
export function showCall(
  hub: Hub,
  connection: Connection,
  call: CallSnapshot,
  {hasAsked = false} = {},
): void {
  const told = toldAbout(connection, call.id);
  if (told && told.revision > call.revision) {
    return;
  }
  const view = viewOf(call, connection.caller);
  lastTold.set(connection, {callId: call.id, revision: call.revision, view});
  routeAudio(hub.rooms, connection, call, view);

  const sendsState = hasAsked || !isDeepStrictEqual(view.event, told?.view.event);
  if (sendsState) {
    connection.send(view.event);
  }
  if (!isDeepStrictEqual(view.peer, sendsState ? AUDIBLE_PEER : told?.view.peer)) {
    connection.send({type: 'call.peer', data: {callId: call.id, ...view.peer}});
  }
}

/** A call is no news to the phones that it is not on and never rang on, such as the caller's others. */
function concerns(connection: Connection, call: CallSnapshot): boolean {
  const isOver = call.seats.length === 0;
  return (
    isOver || viewOf(call, connection.caller).isOnThisPhone || !!toldAbout(connection, call.id)
  );
}

/** Makes this node follow changes to calls, and gives the means to tell every node of one. */
export function switchboardOf(hub: Hub): Signal<CallSnapshot> {
  return hub.defineSignal<CallSnapshot>('call.changed', (companyId, call) => {
    [call.callerId, call.calleeId]
      .flatMap(employeeId => hub.connectionsOf(companyId, employeeId))
      .filter(connection => concerns(connection, call))
      .forEach(connection => showCall(hub, connection, call));
  });
}
