import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';

import {DAY_MS, MINUTE_MS} from '@earshot/protocol';

import {type Person, companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {QUAY, openMap, seenBy, startSharing} from './testing/sharers';

const server = await serverForThisFile();
const otherNode = await server.addNode();

function inMinutes(minutes: number) {
  return new Date(server.clock.now() + minutes * MINUTE_MS).toISOString();
}

async function colleagues() {
  const {admin, people} = await companyOf(server, 2);
  return {admin, ana: people[0]!, ben: people[1]!};
}

async function storedPositionOf({id}: Person) {
  return (await server.services.db.LocationShare.findByPk(id))!.sealedPosition;
}

describe('a position', () => {
  it('is shown to colleagues, from a client that names no share', async () => {
    const {ana, ben} = await colleagues();
    const socket = await ana.connect();

    socket.send('location.update', {...QUAY, expiresAt: inMinutes(15)});
    await socket.settle();

    expect(await seenBy(ben)).toEqual([
      {employeeId: ana.id, ...QUAY, updatedAt: inMinutes(0), expiresAt: inMinutes(15)},
    ]);
  });

  it('replaces the one before it', async () => {
    const {ana, ben} = await colleagues();
    const share = await startSharing(ana);

    await share.update({lat: 40});

    expect(await seenBy(ben)).toMatchObject([{lat: 40}]);
  });

  it('is stored encrypted', async () => {
    const {ana} = await colleagues();

    await startSharing(ana);

    expect((await storedPositionOf(ana))!.toString()).not.toContain(String(QUAY.lat));
  });

  it.each([{lat: 91}, {lng: -181}, {accuracyM: -1}, {expiresAt: 'soon'}])(
    'is refused with %o',
    async mistake => {
      const share = await startSharing((await colleagues()).ana);

      await share.update(mistake);

      expect(await share.socket.next('error')).toMatchObject({code: 'invalid'});
    },
  );
});

describe('the end of a share', () => {
  it('hides the position at once, before any sweep', async () => {
    const {ana, ben} = await colleagues();
    await startSharing(ana, inMinutes(15));

    server.clock.advance(15 * MINUTE_MS);

    expect(await seenBy(ben)).toEqual([]);
  });

  it('erases the position of a phone that is switched off', async () => {
    const {ana} = await colleagues();
    await (await startSharing(ana, inMinutes(15))).socket.close();

    await server.advance(15 * MINUTE_MS);

    expect(await storedPositionOf(ana)).toBeNull();
  });

  it('never comes by itself for a share until turned off', async () => {
    const {ana, ben} = await colleagues();
    await startSharing(ana);

    await server.advance(DAY_MS);

    expect(await seenBy(ben)).toHaveLength(1);
  });

  it('erases the position on a stop', async () => {
    const {ana} = await colleagues();

    await (await startSharing(ana)).stop();

    expect(await storedPositionOf(ana)).toBeNull();
  });

  it('keeps the time at which it was last shared', async () => {
    const {ana, ben} = await colleagues();

    await (await startSharing(ana)).stop();

    const {body} = await ben.get(`/employees/${ana.id}/last-shared`);
    expect(body).toEqual({lastSharedAt: inMinutes(0)});
  });

  it('comes with an update whose end has passed', async () => {
    const {ana} = await colleagues();
    const share = await startSharing(ana);

    await share.update({shareId: undefined, expiresAt: inMinutes(0)});

    expect(await storedPositionOf(ana)).toBeNull();
  });

  it('comes when the phone signs out', async () => {
    const {ana, ben} = await colleagues();
    await startSharing(ana);

    await ana.post('/auth/sign-out');

    expect(await seenBy(ben)).toEqual([]);
  });

  it('comes when the employee is deactivated', async () => {
    const {admin, ana} = await colleagues();
    await startSharing(ana);

    await admin.patch(`/admin/employees/${ana.id}`, {status: 'deactivated'});

    expect(await storedPositionOf(ana)).toBeNull();
  });

  it('does not come from a phone that another has taken over from', async () => {
    const {ana, ben} = await colleagues();
    const first = await startSharing(ana);
    await startSharing(await ana.onAnotherPhone());

    await first.stop();

    expect(await seenBy(ben)).toHaveLength(1);
  });
});

describe('a late update', () => {
  it('cannot revive a share that was stopped', async () => {
    const {ana, ben} = await colleagues();
    const share = await startSharing(ana);
    await share.stop();

    await share.update();

    expect(await seenBy(ben)).toEqual([]);
  });

  it('cannot revive a share that ran out, even by naming a later end', async () => {
    const {ana, ben} = await colleagues();
    const share = await startSharing(ana, inMinutes(15));
    server.clock.advance(15 * MINUTE_MS);

    await share.update({expiresAt: inMinutes(15)});

    expect(await seenBy(ben)).toEqual([]);
  });

  it('cannot start a share whose stop arrived first', async () => {
    const {ana, ben} = await colleagues();
    const socket = await ana.connect();
    const shareId = randomUUID();
    socket.send('location.stop', {shareId});

    socket.send('location.update', {...QUAY, shareId});
    await socket.settle();

    expect(await seenBy(ben)).toEqual([]);
  });

  it('leaves a newer share alone', async () => {
    const {ana, ben} = await colleagues();
    const first = await startSharing(ana, inMinutes(15));
    await server.advance(15 * MINUTE_MS);
    await startSharing(ana);

    await first.update({lat: 40});

    expect(await seenBy(ben)).toMatchObject([QUAY]);
  });

  it('is told that its share has ended', async () => {
    const {ana} = await colleagues();
    const first = await startSharing(ana);
    await startSharing(await ana.onAnotherPhone());

    await first.update();

    expect(await first.socket.all('location.ended')).toEqual([{shareId: first.shareId}]);
  });
});

describe('an open map', () => {
  it('starts with everyone who shares', async () => {
    const {ana, ben} = await colleagues();
    await startSharing(ana);

    const {locations} = await openMap(ben);

    expect(locations).toMatchObject([{employeeId: ana.id, ...QUAY}]);
  });

  it('hears of a move on another node', async () => {
    const {ana, ben} = await colleagues();
    const {socket} = await openMap(ben);

    await startSharing(ana, null, otherNode);

    expect(await socket.next('location.changed')).toMatchObject({locations: [QUAY], goneIds: []});
  });

  it('hears when a share runs out', async () => {
    const {ana, ben} = await colleagues();
    await startSharing(ana, inMinutes(15));
    const {socket} = await openMap(ben);

    await server.advance(15 * MINUTE_MS);

    expect(await socket.next('location.changed')).toEqual({locations: [], goneIds: [ana.id]});
  });

  it('hears of many moves in fewer events', async () => {
    const {admin, people} = await companyOf(server, 20);
    const {socket} = await openMap(admin);

    await Promise.all(people.map(person => startSharing(person)));

    const events = await socket.all('location.changed');
    expect(events.flatMap(event => event.locations)).toHaveLength(20);
    expect(events.length).toBeLessThan(20);
  });

  it('hears nothing once it is closed', async () => {
    const {ana, ben} = await colleagues();
    const {socket} = await openMap(ben);
    socket.send('location.watch', {isWatching: false});
    await socket.settle();

    await startSharing(ana);

    expect(await socket.all('location.changed')).toEqual([]);
  });
});
