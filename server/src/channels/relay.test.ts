import {describe, expect, it} from 'vitest';

import {MAX_TRANSMISSION_FRAMES} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {FRAMES_SAID, WORDS, channelOf} from './testing/channel';

const server = await serverForThisFile();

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
