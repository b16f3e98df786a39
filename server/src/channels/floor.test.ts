import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';

import {FLOOR_SILENCE_MS, MAX_TRANSMISSION_MS, SECOND_MS} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {RELEASE_OVERDUE_MS, freeFloor, takeFloor} from './floorLease';
import {Radio, channelOf} from './testing/channel';

const server = await serverForThisFile();

describe('a press', () => {
  it('tells every member who has the floor, listening or not', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ben.leave();

    const {streamId} = await ana.takeFloor();

    expect(await ben.socket.next('ptt.floor')).toMatchObject({speakerId: ana.id, streamId});
  });

  it('is refused while another member holds the floor', async () => {
    const {channel, ana, ben} = await channelOf(server, 2);
    await ana.takeFloor();

    ben.press();

    expect(await ben.socket.next('ptt.busy')).toEqual({channelId: channel.id, speakerId: ana.id});
  });

  it("is refused on the speaker's other phone", async () => {
    const {channel, ana} = await channelOf(server, 1);
    const otherPhone = await Radio.connect(await ana.person.onAnotherPhone(), channel.id);
    await ana.takeFloor();

    otherPhone.press();

    expect(await otherPhone.socket.next('ptt.busy')).toMatchObject({speakerId: ana.id});
  });

  it('keeps the same stream when the holder repeats it', async () => {
    const {ana} = await channelOf(server, 1);
    const first = await ana.takeFloor();

    expect(await ana.takeFloor()).toEqual(first);
  });

  it('gets a new stream each time that it is granted', async () => {
    const {ana} = await channelOf(server, 1);
    const first = await ana.transmit();

    expect((await ana.takeFloor()).streamId).not.toBe(first.streamId);
  });
});

describe('a join', () => {
  it('is answered with a free floor', async () => {
    const {channel, ana} = await channelOf(server, 1);

    expect(await ana.join()).toEqual({channelId: channel.id, speakerId: null, streamId: null});
  });

  it('in mid-sentence is answered with the stream, whose rest then arrives', async () => {
    const {channel, ana, ben} = await channelOf(server, 2);
    const floor = await ana.takeFloor();
    const latecomer = await Radio.connect(ben.person, channel.id);

    const answer = await latecomer.join();
    await ana.speak(floor, 3);

    expect(answer).toEqual(floor);
    expect(await latecomer.framesHeard()).toHaveLength(3);
  });
});

describe('the floor', () => {
  async function keepTalking(radio: Radio, durationMs: number) {
    const floor = await radio.takeFloor();
    const stepMs = 3 * SECOND_MS;
    for (let spokenMs = 0; spokenMs < durationMs; spokenMs += stepMs) {
      await radio.speak(floor, 1);
      await server.advance(Math.min(stepMs, durationMs - spokenMs));
    }
  }

  it.each<[string, (holder: Radio) => unknown]>([
    ['releases', holder => holder.release()],
    ['leaves', holder => holder.leave()],
    ['disconnects', holder => holder.socket.raw.terminate()],
    ['sends nothing for 4 s', () => server.advance(FLOOR_SILENCE_MS)],
  ])('frees when its holder %s', async (_name, act) => {
    const {channel, ana, ben} = await channelOf(server, 2);
    await ana.takeFloor();

    await act(ana);

    expect(await ben.floorFreed()).toEqual({
      channelId: channel.id,
      speakerId: null,
      streamId: null,
    });
  });

  it('frees when its holder is removed', async () => {
    const {change, ana, ben} = await channelOf(server, 2);
    await ana.takeFloor();

    await change({memberIds: [ben.id]});

    expect(await ben.floorFreed()).toMatchObject({streamId: null});
  });

  it('frees when its holder is deactivated', async () => {
    const {admin, ana, ben} = await channelOf(server, 2);
    await ana.takeFloor();

    await admin.patch(`/admin/employees/${ana.id}`, {status: 'deactivated'});

    expect(await ben.floorFreed()).toMatchObject({streamId: null});
  });

  it('stays with someone who is still talking just short of 60 s', async () => {
    const {ana, ben} = await channelOf(server, 2);

    await keepTalking(ana, MAX_TRANSMISSION_MS - 1);

    expect((await ben.listing()).floor.speakerId).toBe(ana.id);
  });

  it('frees at 60 s', async () => {
    const {ana, ben} = await channelOf(server, 2);

    await keepTalking(ana, MAX_TRANSMISSION_MS);

    expect(await ben.floorFreed()).toMatchObject({streamId: null});
  });

  it('is left free by a tap shorter than the grant', async () => {
    const {ana} = await channelOf(server, 1);

    ana.press();
    ana.release();

    expect((await ana.socket.all('ptt.floor')).at(-1)).toMatchObject({speakerId: null});
  });

  it('ignores a release from someone who does not hold it', async () => {
    const {ana, ben} = await channelOf(server, 2);
    const floor = await ana.takeFloor();

    ben.release();

    expect(await ben.socket.all('ptt.floor')).toEqual([floor]);
  });

  it('is shown free when a node freed it and failed to say so', async () => {
    const {channel, ana, ben} = await channelOf(server, 2);
    await freeFloor(server.services, await ana.takeFloor());

    await server.advance(RELEASE_OVERDUE_MS);

    expect(await ben.floorFreed()).toMatchObject({channelId: channel.id});
  });

  it('frees when the node that granted it has died', async () => {
    const {channel, ana, ben} = await channelOf(server, 2);
    const unrenewed = {channelId: channel.id, speakerId: ana.id, streamId: 1, isEmergency: false};
    await takeFloor(server.services, {...unrenewed, transmissionId: randomUUID()});

    await server.advance(FLOOR_SILENCE_MS);

    expect(await ben.floorFreed()).toMatchObject({channelId: channel.id});
  });
});
