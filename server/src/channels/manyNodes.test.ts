import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';

import {FLOOR_SILENCE_MS, type ServerEvent, decodeAudioFrame} from '@earshot/protocol';

import {type Person, companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {AUDIENCE_LEASE_MS} from './audiences';
import {FRAMES_SAID, Radio, addChannelOf} from './testing/channel';

const server = await serverForThisFile();
const nodes = [server, await server.addNode()];

/** The members listen on alternate nodes. */
async function channelAcrossNodes(size: number) {
  const {admin, people} = await companyOf(server, size);
  const channel = await addChannelOf(admin, people);
  const members = await Promise.all(
    people.map((person, index) => Radio.listening(person, channel.id, nodes[index % 2])),
  );
  return {admin, channel, members, ana: members[0], ben: members[1]};
}

it('grants one of many presses at once', async () => {
  const {members} = await channelAcrossNodes(12);

  members.forEach(member => member.press());

  const grants = await Promise.all(members.map(member => member.socket.all('ptt.granted')));
  const refusals = await Promise.all(members.map(member => member.socket.all('ptt.busy')));
  expect([grants.flat().length, refusals.flat().length]).toEqual([1, 11]);
});

it('relays to a listener on another node', async () => {
  const {ana, ben} = await channelAcrossNodes(2);

  await ana.transmit();

  expect(await ben.framesHeard()).toHaveLength(FRAMES_SAID);
});

it('cuts a removed listener off in mid-sentence', async () => {
  const {admin, channel, ana, ben} = await channelAcrossNodes(2);
  const floor = await ana.takeFloor();

  await admin.patch(`/admin/channels/${channel.id}`, {memberIds: [ana.id]});
  await ana.speak(floor);

  expect(await ben.framesHeard()).toEqual([]);
});

it('counts each listener once, on however many phones and nodes', async () => {
  const {channel, ana} = await channelAcrossNodes(3);
  await Radio.listening(await ana.person.onAnotherPhone(), channel.id, nodes[1]);

  await server.advance(0);

  expect((await ana.listing()).listenerCount).toBe(3);
});

it('tells the members when a listener drops', async () => {
  const {ana, ben} = await channelAcrossNodes(2);
  await server.advance(0);
  await ana.socket.all('ptt.audience');

  await ben.socket.close();

  expect(await ana.socket.next('ptt.audience')).toMatchObject({someListenerIds: [ana.id]});
});

it("forgets a dead node's listeners and keeps the others", async () => {
  const {channel, ana} = await channelAcrossNodes(1);
  await server.services.db.NodeAudience.create({
    channelId: channel.id,
    nodeId: randomUUID(),
    listenerIds: [randomUUID()],
    expiresAt: new Date(server.clock.now() + AUDIENCE_LEASE_MS),
  });

  await server.advance(AUDIENCE_LEASE_MS);

  const {body} = await ana.person.get(`/channels/${channel.id}/listeners`);
  expect(body.listenerIds).toEqual([ana.id]);
});

/** A phone that does not wait for answers, and notes each frame that is not the floor holder's. */
async function recklessPhone(person: Person, channelId: string, index: number, strays: number[]) {
  const radio = await Radio.connect(person, channelId, nodes[index % 2]);
  const phone = {radio, ownStreamId: 0, floorStreamId: null as number | null};
  radio.socket.raw.on('message', (bytes: Buffer, isBinary) => {
    if (isBinary) {
      const {streamId} = decodeAudioFrame(bytes)!;
      if (streamId !== phone.floorStreamId) {
        strays.push(streamId);
      }
      return;
    }
    const event: ServerEvent = JSON.parse(bytes.toString());
    if (event.type === 'ptt.floor') {
      phone.floorStreamId = event.data.streamId;
    } else if (event.type === 'ptt.granted') {
      phone.ownStreamId = event.data.streamId;
    }
  });
  await radio.join();
  return phone;
}

it('never has two speakers or a stuck floor, whatever is pressed, released or dropped', async () => {
  const {admin, people} = await companyOf(server, 4);
  const step = fc.record({
    who: fc.nat(people.length - 1),
    act: fc.constantFrom('press', 'press', 'release', 'release', 'emergency', 'drop', 'pause'),
    waits: fc.boolean(),
  });
  let framesHeard = 0;

  const property = fc.asyncProperty(fc.array(step, {minLength: 10, maxLength: 25}), async steps => {
    const channel = await addChannelOf(admin, people);
    const strays: number[] = [];
    const connect = (who: number) => recklessPhone(people[who], channel.id, who, strays);
    const phones = await Promise.all(people.map((_, who) => connect(who)));
    const settle = () => Promise.all(phones.map(({radio}) => radio.socket.settle()));

    for (const {who, act, waits} of steps) {
      const {radio} = phones[who];
      if (act === 'drop') {
        radio.socket.raw.terminate();
        phones[who] = await connect(who);
      } else if (act === 'pause') {
        server.clock.advance(FLOOR_SILENCE_MS);
      } else if (act === 'release') {
        radio.release();
      } else {
        radio.press({isEmergency: act === 'emergency'});
      }
      if (waits) {
        await settle();
      }
      phones.forEach(phone => phone.radio.socket.sendFrame({streamId: phone.ownStreamId}));
    }
    phones.forEach(({radio}) => radio.release());
    await settle();

    expect(strays).toEqual([]);
    await expect.poll(() => phones.filter(phone => phone.floorStreamId !== null).length).toBe(0);
    expect((await phones[0].radio.listing()).floor.speakerId).toBeNull();
    framesHeard += phones[0].radio.socket.frames.length;
    phones.forEach(({radio}) => radio.socket.raw.terminate());
  });

  await fc.assert(property, {seed: 6, numRuns: 20});
  expect(framesHeard).toBeGreaterThan(0);
}, 120_000);
