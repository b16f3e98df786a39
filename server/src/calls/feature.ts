import type {Feature} from '../feature';
import type {Services} from '../services';
import {acceptCall, checkCall, declineCall, hangUp, reportMicrophone} from './actions';
import {placeCall} from './placeCall';
import {awaitReconnect, rejoinCall} from './reconnecting';
import {SWEEP_INTERVAL_MS, sweepCalls} from './sweepCalls';
import {followCallChanges} from './switchboard';

export function callsFeature(services: Services): Feature {
  followCallChanges(services.hub);

  return {
    events: {
      'call.invite': (connection, invite) => placeCall(services, connection, invite),
      'call.accept': (connection, {callId}) => acceptCall(services, connection, callId),
      'call.decline': (connection, {callId}) => declineCall(services, connection, callId),
      'call.end': (connection, {callId}) => hangUp(services, connection, callId),
      'call.check': (connection, {callId}) => checkCall(services, connection, callId),
      'call.microphone': (connection, report) => reportMicrophone(services, connection, report),
    },
    onConnect: connection => rejoinCall(services, connection),
    onDisconnect: connection => awaitReconnect(services, connection),
    sweeps: [{name: 'calls', everyMs: SWEEP_INTERVAL_MS, run: () => sweepCalls(services)}],
  };
}
