import type {CallUpdate} from '@earshot/protocol';

import {type Call, nextCall} from './callMachine';

const CONNECTED_AT = '2026-03-02T09:00:00.000Z';
const NOW = Date.parse(CONNECTED_AT) + 5000;
const callingBen: Call = {phase: 'calling', callId: 'ours', peerId: 'ben'};
const bensCallConnected: CallUpdate = {
  callId: 'bens',
  state: 'connected',
  streamId: 1,
  callerId: 'ben',
  connectedAt: CONNECTED_AT,
};

const after = (call: Call, update: CallUpdate) => nextCall(call, {type: 'updated', update}, NOW);

it('rings for a call that reached the server before its own', () => {
  const call = nextCall(callingBen, {type: 'rung', callId: 'cleos', peerId: 'cleo'}, NOW);

  expect(call).toEqual({phase: 'incoming', callId: 'cleos', peerId: 'cleo'});
});

it('takes the other call’s id when two people call each other', () => {
  expect(after(callingBen, bensCallConnected)).toMatchObject({phase: 'connected', callId: 'bens'});
});

it('never connects a ring that was not accepted on this phone', () => {
  const incoming: Call = {phase: 'incoming', callId: 'bens', peerId: 'ben'};

  expect(after(incoming, bensCallConnected)).toEqual({phase: 'idle'});
});

it('takes no notice of the end of another call', () => {
  expect(after(callingBen, {callId: 'earlier', state: 'ended'})).toBe(callingBen);
});

it('keeps how long a call lasted', () => {
  const connected = after(callingBen, bensCallConnected);

  expect(after(connected, {callId: 'bens', state: 'ended'})).toMatchObject({lastedMs: 5000});
});

it('does not say "no answer" to someone who answered too late', () => {
  const answering: Call = {phase: 'answering', callId: 'bens', peerId: 'ben'};

  expect(after(answering, {callId: 'bens', state: 'missed'})).toMatchObject({outcome: 'hungUp'});
});
