import {isDeepStrictEqual} from 'node:util';

import {AUDIBLE_PEER} from '@earshot/protocol';

import type {Connection} from '../socket/connection';
import type {Hub} from '../socket/hub';
import {type CallView, viewOf} from './callView';
import type {CallSnapshot} from './lockCall';
import {routeAudio} from './relay';

interface Told {
  callId: string;
  revision: number;
  view: CallView;
}

const CALL_CHANGED = 'call.changed';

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

/** A call in progress is no news to a phone that it never rang on, such as the caller's other one. */
function concerns(connection: Connection, call: CallSnapshot): boolean {
  return (
    viewOf(call, connection.caller).isOnThisPhone ||
    call.seats.length === 0 ||
    toldAbout(connection, call.id) !== undefined
  );
}

export function followCallChanges(hub: Hub): void {
  hub.defineSignal<CallSnapshot>(CALL_CHANGED, (companyId, call) => {
    [call.callerId, call.calleeId]
      .flatMap(employeeId => hub.connectionsOf(companyId, employeeId))
      .filter(connection => concerns(connection, call))
      .forEach(connection => showCall(hub, connection, call));
  });
}

/** Reaches both people's phones, on every node. */
export function announceCall(hub: Hub, call: CallSnapshot): void {
  hub.signal(call.companyId, CALL_CHANGED, call);
}
