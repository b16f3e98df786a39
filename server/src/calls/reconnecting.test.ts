import {expect, it} from 'vitest';

import {CALL_RECONNECT_MS, HOUR_MS} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {SWEEP_INTERVAL_MS} from './sweepCalls';
import {colleaguesOn, handsetOf} from './testing/callers';

const server = await serverForThisFile();

async function callThatBenDroppedOutOf() {
  const [ana, ben] = await colleaguesOn(server, 2);
  const call = await ana.talkTo(ben);
  await ben.socket.close();
  await ana.socket.next('call.peer', peer => peer.isReconnecting);
  return {ana, ben, ...call};
}

it('gives the call back to a phone that returns within 15 seconds', async () => {
  const {ana, ben, callId, streamId} = await callThatBenDroppedOutOf();
  await server.advance(CALL_RECONNECT_MS - 1);

  const benAgain = await handsetOf(ben.person);

  expect(await benAgain.socket.all('call.state')).toMatchObject([
    {callId, state: 'connected', streamId},
  ]);
  expect(await ana.socket.next('call.peer')).toMatchObject({isReconnecting: false});
});

it('ends the call when a phone stays away for 15 seconds', async () => {
  const {ana, callId} = await callThatBenDroppedOutOf();

  await server.advance(CALL_RECONNECT_MS);

  expect(await ana.lastState()).toEqual({callId, state: 'ended', reason: 'connection_lost'});
});

it('tells a returning phone that the other side muted meanwhile', async () => {
  const {ana, ben, callId} = await callThatBenDroppedOutOf();
  ana.socket.send('call.microphone', {callId, microphone: 'muted'});
  await ana.socket.settle();

  const benAgain = await handsetOf(ben.person);

  expect(await benAgain.socket.next('call.peer')).toMatchObject({microphone: 'muted'});
});

it('does not give the call to another phone of the same employee', async () => {
  const {ben} = await callThatBenDroppedOutOf();

  const tablet = await handsetOf(await ben.person.onAnotherPhone());

  expect(await tablet.lastState()).toMatchObject({state: 'ended', reason: 'on_another_phone'});
});

it('carries on when the old socket closes after the new one has taken over', async () => {
  const [ana, ben] = await colleaguesOn(server, 2);
  await ana.talkTo(ben);
  await handsetOf(ben.person);

  await ben.socket.close();
  await server.advance(HOUR_MS);

  expect(await ana.socket.all('call.peer')).toEqual([]);
  expect(await ana.socket.all('call.state')).toEqual([]);
});

it('drops a phone that has stopped reading, within seconds', async () => {
  const [ana, ben] = await colleaguesOn(server, 2);
  await ana.talkTo(ben);

  ben.socket.raw.pause();
  for (let sweeps = 0; sweeps < 7; sweeps++) {
    await server.advance(SWEEP_INTERVAL_MS);
    await ana.socket.settle();
  }

  expect(await ana.socket.next('call.peer')).toMatchObject({isReconnecting: true});
});

it('resumes the audio on another node when one is drained', async () => {
  const drained = await server.addNode();
  const [ana, {person}] = await colleaguesOn(server, 2);
  const ben = await handsetOf(await person.onAnotherPhone(), drained);
  const {streamId} = await ana.talkTo(ben);
  await drained.stop();

  const benAgain = await handsetOf(ben.person, server);
  benAgain.socket.sendFrame({streamId, sequence: 1});
  ana.socket.sendFrame({streamId, sequence: 2});

  expect(await ana.socket.nextFrame()).toMatchObject({sequence: 1});
  expect(await benAgain.socket.nextFrame()).toMatchObject({sequence: 2});
});

it('leaves nobody busy after their node has crashed', async () => {
  const crashed = await server.addNode();
  const [ana, ben] = await colleaguesOn(server, 2);
  const anaThere = await handsetOf(await ana.person.onAnotherPhone(), crashed);
  await anaThere.talkTo(await handsetOf(await ben.person.onAnotherPhone(), crashed));
  // With no database, the node records nothing as it goes, just as if it had been killed.
  await crashed.services.db.sequelize.close();
  await crashed.stop();
  await server.advance(CALL_RECONNECT_MS + SWEEP_INTERVAL_MS);

  const callId = ana.dial(ben.person);

  expect(await ana.lastState()).toEqual({callId, state: 'ringing'});
});
