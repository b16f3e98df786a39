import {describe, expect, it} from 'vitest';

import {RING_TIMEOUT_MS, SECOND_MS} from '@earshot/protocol';

import {companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {DEFAULT_RATES} from '../settings/settings';
import {colleaguesOn, handsetOf} from './testing/callers';

const CALLS_PER_MINUTE = 3;
const server = await serverForThisFile({
  settings: {rates: {...DEFAULT_RATES, messagesPerMinute: CALLS_PER_MINUTE}},
});
const recordOf = (callId: string) => server.services.db.CallRecord.findByPk(callId, {raw: true});

describe('placing a call', () => {
  it('rings the callee', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);

    const callId = ana.dial(ben.person);

    expect(await ben.socket.next('call.incoming')).toEqual({callId, callerId: ana.person.id});
    expect(await ana.socket.all('call.state')).toEqual([{callId, state: 'ringing'}]);
  });

  it('rings a phone that connects while the call is still ringing', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    await ben.socket.close();
    const callId = ana.dial(ben.person);
    await ana.reaches('ringing');

    const benAgain = await handsetOf(ben.person);

    expect(await benAgain.socket.all('call.incoming')).toMatchObject([{callId}]);
  });

  it('rings once for an invite that is sent twice', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    const callId = await ana.ring(ben);

    ana.socket.send('call.invite', {callId, calleeId: ben.person.id});

    expect(await ana.lastState()).toEqual({callId, state: 'ringing'});
    expect(await ben.socket.all('call.incoming')).toEqual([]);
  });

  it('refuses a call to oneself', async () => {
    const [ana] = await colleaguesOn(server, 1);

    const callId = ana.dial(ana.person);

    expect(await ana.socket.next('error')).toMatchObject({callId, code: 'invalid'});
  });

  it('refuses a flood of calls', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);

    for (let count = 0; count <= CALLS_PER_MINUTE; count++) {
      ana.socket.send('call.end', {callId: ana.dial(ben.person)});
    }

    expect(await ana.socket.next('error')).toMatchObject({code: 'slow_down'});
    expect(await ben.socket.all('call.incoming')).toHaveLength(CALLS_PER_MINUTE);
  });
});

describe('busy', () => {
  it.each(['ring', 'talkTo'] as const)('answers busy after %s', async step => {
    const [ana, ben, cleo] = await colleaguesOn(server, 3);
    await ana[step](ben);

    const callId = cleo.dial(ben.person);

    expect(await cleo.lastState()).toEqual({callId, state: 'busy'});
    expect(await ben.socket.all('call.incoming')).toEqual([]);
  });

  it('records the attempt', async () => {
    const [ana, ben, cleo] = await colleaguesOn(server, 3);
    await ana.talkTo(ben);

    const callId = cleo.dial(ben.person);

    await cleo.reaches('busy');
    expect(await recordOf(callId)).toMatchObject({state: 'ended', endReason: 'busy', durationS: 0});
  });

  it('does not ring later for a busy invite that is sent again', async () => {
    const [ana, ben, cleo] = await colleaguesOn(server, 3);
    const firstCall = await ana.talkTo(ben);
    const callId = cleo.dial(ben.person);
    await cleo.reaches('busy');
    ana.socket.send('call.end', firstCall);
    await ben.reaches('ended');

    cleo.socket.send('call.invite', {callId, calleeId: ben.person.id});

    expect(await cleo.lastState()).toEqual({callId, state: 'busy'});
  });

  it('lets nobody place a second call from another phone', async () => {
    const [ana, ben, cleo] = await colleaguesOn(server, 3);
    await ana.talkTo(ben);
    const tablet = await handsetOf(await ana.person.onAnotherPhone());

    const callId = tablet.dial(cleo.person);

    expect(await tablet.lastState()).toEqual({callId, state: 'busy', reason: 'on_another_phone'});
  });

  it('frees both people when their call ends', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    ana.socket.send('call.end', await ana.talkTo(ben));
    await ben.reaches('ended');

    const callId = ben.dial(ana.person);

    expect(await ben.lastState()).toEqual({callId, state: 'ringing'});
  });
});

describe('answering', () => {
  it('connects both sides on one stream', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    const callId = await ana.ring(ben);

    ben.socket.send('call.accept', {callId});

    const update = await ben.reaches('connected');
    expect(update).toMatchObject({callId, streamId: expect.any(Number)});
    expect(await ana.reaches('connected')).toEqual(update);
  });

  it('does not let a caller accept their own call', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    const callId = await ana.ring(ben);

    ana.socket.send('call.accept', {callId});

    expect(await ana.lastState()).toEqual({callId, state: 'ringing'});
  });

  it('tells the caller of a decline, and leaves no missed call', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    const callId = await ana.ring(ben);

    ben.socket.send('call.decline', {callId});

    expect(await ana.socket.next('call.state')).toEqual({callId, state: 'declined'});
    expect(await ben.socket.all('message.new')).toEqual([]);
  });
});

describe('an unanswered call', () => {
  it('still rings just before 45 seconds', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    const callId = await ana.ring(ben);

    await server.advance(RING_TIMEOUT_MS - 1);

    expect(await recordOf(callId)).toMatchObject({state: 'ringing'});
  });

  it('is missed on both sides after 45 seconds', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    const callId = await ana.ring(ben);

    await server.advance(RING_TIMEOUT_MS);

    expect(await ana.lastState()).toEqual({callId, state: 'missed'});
    expect(await ben.lastState()).toEqual({callId, state: 'missed'});
  });

  it('leaves one message when the caller gives up as it times out', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    const callId = await ana.ring(ben);

    ana.socket.send('call.end', {callId});
    await server.advance(RING_TIMEOUT_MS);

    expect(await ben.socket.all('message.new')).toMatchObject([
      {kind: 'system', body: 'Missed call', senderId: ana.person.id},
    ]);
  });
});

describe('ending a call', () => {
  it('records how long the two spoke', async () => {
    const [ana, ben] = await colleaguesOn(server, 2);
    const {callId} = await ana.talkTo(ben);
    await server.advance(167 * SECOND_MS);

    ben.socket.send('call.end', {callId});

    await ana.reaches('ended');
    expect(await recordOf(callId)).toMatchObject({
      callerId: ana.person.id,
      calleeId: ben.person.id,
      state: 'ended',
      endReason: null,
      durationS: 167,
    });
  });

  it('ends at once when one side is deactivated', async () => {
    const {admin, people} = await companyOf(server, 2);
    const [ana, ben] = await Promise.all(people.map(person => handsetOf(person)));
    const {callId} = await ana.talkTo(ben);

    await admin.patch(`/admin/employees/${ben.person.id}`, {status: 'deactivated'});

    expect(await ana.lastState()).toEqual({callId, state: 'ended', reason: 'unavailable'});
  });
});
