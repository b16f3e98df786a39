import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {RING_TIMEOUT_MS} from '@earshot/protocol';

import {companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {type Handset, handsetOf} from './testing/callers';

const server = await serverForThisFile();
const nodes = [server, await server.addNode()];

async function colleaguesAcrossNodes(count: number) {
  const {people} = await companyOf(server, count);
  return Promise.all(people.map((person, index) => handsetOf(person, nodes[index % 2])));
}

async function lastStatesOf(...phones: Handset[]) {
  await Promise.all(phones.map(phone => phone.socket.settle()));
  return Promise.all(phones.map(phone => phone.lastState()));
}

it('connects two people who call each other at once in one call', async () => {
  const [ana, ben] = await colleaguesAcrossNodes(2);

  ana.dial(ben.person);
  ben.dial(ana.person);

  const [anas, bens] = await lastStatesOf(ana, ben);
  expect(anas).toMatchObject({state: 'connected'});
  expect(bens).toEqual(anas);
});

it('rings for one of two people who call a third at once', async () => {
  const [ana, ben, cleo] = await colleaguesAcrossNodes(3);

  ana.dial(cleo.person);
  ben.dial(cleo.person);

  const updates = await lastStatesOf(ana, ben);
  expect(updates.map(update => update?.state).sort()).toEqual(['busy', 'ringing']);
});

it('ends in one state when an accept meets a hang-up', async () => {
  const [ana, ben] = await colleaguesAcrossNodes(2);
  const callId = await ana.ring(ben);

  ben.socket.send('call.accept', {callId});
  ana.socket.send('call.end', {callId});

  const [anas, bens] = await lastStatesOf(ana, ben);
  expect(['missed', 'ended']).toContain(anas?.state);
  expect(bens).toEqual(anas);
});

it('ends in one state when an accept meets the time-out', async () => {
  const [ana, ben] = await colleaguesAcrossNodes(2);
  const callId = await ana.ring(ben);

  ben.socket.send('call.accept', {callId});
  await server.advance(RING_TIMEOUT_MS);

  const [anas, bens] = await lastStatesOf(ana, ben);
  expect(anas).toMatchObject({callId});
  expect(bens).toEqual(anas);
});

describe('an employee with two phones', () => {
  async function ringTwoPhones() {
    const [ana, ben] = await colleaguesAcrossNodes(2);
    const tablet = await handsetOf(await ben.person.onAnotherPhone());
    const callId = await ana.ring(ben);
    await tablet.socket.next('call.incoming');
    return {ana, ben, tablet, callId};
  }

  it('is connected on only one when both answer', async () => {
    const {ben, tablet, callId} = await ringTwoPhones();

    ben.socket.send('call.accept', {callId});
    tablet.socket.send('call.accept', {callId});

    const updates = await lastStatesOf(ben, tablet);
    expect(updates).toContainEqual(expect.objectContaining({state: 'connected'}));
    expect(updates).toContainEqual({callId, state: 'ended', reason: 'on_another_phone'});
  });

  it('stops both from ringing by declining on one', async () => {
    const {ben, tablet, callId} = await ringTwoPhones();

    ben.socket.send('call.decline', {callId});

    expect(await tablet.socket.next('call.state')).toEqual({callId, state: 'declined'});
  });

  it.each(['call.decline', 'call.end'] as const)(
    'stays connected after a late %s from the other',
    async type => {
      const {ana, ben, tablet, callId} = await ringTwoPhones();
      ben.socket.send('call.accept', {callId});
      await ben.reaches('connected');

      tablet.socket.send(type, {callId});

      const [, anas] = await lastStatesOf(tablet, ana);
      expect(anas).toMatchObject({state: 'connected'});
    },
  );
});

describe('random invites, accepts, ends and drops', () => {
  const move = fc.record({
    phone: fc.nat(3),
    other: fc.nat(2),
    kind: fc.constantFrom(
      ...([
        'dial',
        'dial',
        'call.accept',
        'call.accept',
        'call.decline',
        'call.end',
        'drop',
      ] as const),
    ),
  });
  type Move = typeof move extends fc.Arbitrary<infer T> ? T : never;
  /** The moves of one burst race each other. */
  const bursts = fc.array(
    fc.uniqueArray(move, {selector: ({phone}) => phone, minLength: 1, maxLength: 4}),
    {
      minLength: 4,
      maxLength: 8,
    },
  );

  function liveCallsOf([{person}]: Handset[]) {
    return server.services.db.CallRecord.findAll({
      where: {companyId: person.employee.companyId, state: ['ringing', 'connected']},
    });
  }

  async function play(phones: Handset[], burst: Move[]) {
    const live = await liveCallsOf(phones);
    const playing = burst.map(async ({phone, other, kind}) => {
      const {person, socket} = phones[phone];
      const call = live.find(({callerId, calleeId}) => [callerId, calleeId].includes(person.id));
      if (kind === 'dial') {
        phones[phone].dial(phones[other].person);
      } else if (kind === 'drop') {
        socket.raw.terminate();
        phones[phone] = await handsetOf(person, nodes[other % 2]);
      } else if (call) {
        socket.send(kind, {callId: call.id});
      }
    });
    await Promise.all(playing);
    const refusals = await Promise.all(phones.map(({socket}) => socket.all('error')));
    expect(refusals.flat().filter(({code}) => code !== 'invalid')).toEqual([]);
  }

  it('never put a person in two calls, or leave a call that cannot end', async () => {
    const property = fc.asyncProperty(bursts, async script => {
      const phones = await colleaguesAcrossNodes(3);
      phones.push(await handsetOf(await phones[0].person.onAnotherPhone()));

      for (const burst of script) {
        await play(phones, burst);
        const busy = (await liveCallsOf(phones)).flatMap(call => [call.callerId, call.calleeId]);
        expect(new Set(busy).size).toBe(busy.length);
      }
      await play(
        phones,
        phones.map((_, phone) => ({phone, other: 0, kind: 'call.end'})),
      );

      expect(await liveCallsOf(phones)).toEqual([]);
    });

    await fc.assert(property, {seed: 4, numRuns: 15});
  });
});
