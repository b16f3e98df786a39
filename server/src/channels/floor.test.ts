import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';

import {
  FLOOR_SILENCE_MS,
  MAX_TRANSMISSION_FRAMES,
  MAX_TRANSMISSION_MS,
  SECOND_MS,
} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {NEWS_OVERDUE_MS, freeFloor, takeFloor} from './floorLease';
import {FRAMES_SAID, Radio, WORDS, channelOf} from './testing/channel';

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

describe('the relay', () => {
  it("passes the holder's frame on unchanged", async () => {
    const {ana, ben} = await channelOf(server, 2);
    const {streamId} = await ana.takeFloor();
    const frame = {codec: 1, flags: 0, streamId, sequence: 7, payload: new Uint8Array(WORDS)};

    ana.socket.sendFrame(frame);

    expect(await ben.socket.nextFrame()).toEqual(frame);
  });

  it('does not echo to the speaker', async () => {
    const {ana} = await channelOf(server, 1);

    await ana.transmit();

    expect(await ana.framesHeard()).toEqual([]);
  });

  it('leaves out a member who is not listening', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ben.leave();

    await ana.transmit();

    expect(await ben.framesHeard()).toEqual([]);
  });

  it("drops what someone else sends on the holder's stream", async () => {
    const {ana, ben, cleo} = await channelOf(server, 3);

    await ben.speak(await ana.takeFloor());

    expect(await cleo.framesHeard()).toEqual([]);
  });

  it('delivers what was sent before the release, and nothing after it', async () => {
    const {ana, ben} = await channelOf(server, 2);
    const floor = await ana.transmit();

    await ana.speak(floor);

    expect(await ben.framesHeard()).toHaveLength(FRAMES_SAID);
  });

  it('is not held up by a listener who has stopped reading', async () => {
    const {ana, ben, cleo} = await channelOf(server, 3);
    const floor = await ana.takeFloor();
    ben.socket.raw.pause();

    await ana.speak(floor, MAX_TRANSMISSION_FRAMES);

    expect(await cleo.framesHeard()).toHaveLength(MAX_TRANSMISSION_FRAMES);
  });

  it('goes on while the database is stuck', async () => {
    const {ana, ben} = await channelOf(server, 2);
    const {streamId} = await ana.takeFloor();
    const {sequelize} = server.services.db;

    const heard = await sequelize.transaction(async transaction => {
      await sequelize.query('LOCK floors', {transaction});
      ana.socket.sendFrame({streamId});
      return ben.socket.nextFrame();
    });

    expect(heard.streamId).toBe(streamId);
  });

  it('passes on no more than a minute of sound, however fast it is sent', async () => {
    const {ana, ben} = await channelOf(server, 2);

    await ana.speak(await ana.takeFloor(), MAX_TRANSMISSION_FRAMES + 10);

    expect(await ben.framesHeard()).toHaveLength(MAX_TRANSMISSION_FRAMES);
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

    await server.advance(NEWS_OVERDUE_MS);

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

describe('an emergency', () => {
  it('takes the floor from an ordinary speaker, who is told', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ana.takeFloor();

    ben.press({isEmergency: true});

    expect(await ana.socket.next('ptt.floor')).toMatchObject({
      speakerId: ben.id,
      isEmergency: true,
    });
  });

  it('silences the speaker whom it displaced', async () => {
    const {ana, ben, cleo} = await channelOf(server, 3);
    const displaced = await ana.takeFloor();
    await ben.takeFloor({isEmergency: true});

    await ana.speak(displaced);

    expect(await cleo.framesHeard()).toEqual([]);
  });

  it('waits for another emergency', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ana.takeFloor({isEmergency: true});

    ben.press({isEmergency: true});

    expect(await ben.socket.next('ptt.busy')).toMatchObject({speakerId: ana.id});
  });

  it('alerts a member who is not listening, as ordinary talk does not', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ben.leave();
    await ana.transmit();

    const {transmissionId} = await ana.takeFloor({isEmergency: true});

    expect(await ben.socket.all('ptt.alert')).toMatchObject([{transmissionId, isEmergency: true}]);
  });

  it('is marked in the history even if nothing was said', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ana.takeFloor({isEmergency: true});

    ana.release();

    expect(await ben.socket.next('ptt.stored')).toMatchObject({isEmergency: true, durationMs: 0});
  });

  it('is written in the audit log', async () => {
    const {ana} = await channelOf(server, 1);

    await ana.transmit({isEmergency: true});

    const entries = await server.services.db.AuditEntry.findAll({where: {actorId: ana.id}});
    expect(entries).toMatchObject([{action: 'Called an emergency on the channel Quay 4'}]);
  });
});
