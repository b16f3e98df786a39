import {describe, expect, it, vi} from 'vitest';

import {
  HISTORY_LIFETIME_MS,
  type HeldFloor,
  TRANSMISSIONS_PER_PAGE,
  decodeAudioFrame,
  unpackRecording,
} from '@earshot/protocol';

import {serverForThisFile} from '../../testing/serverForThisFile';
import {eraseFromChannels} from './membership';
import {MIN_KEPT_MS} from './recorder';
import {FRAMES_SAID, Radio, WORDS, channelOf} from './testing/channel';

const server = await serverForThisFile();

function fetchRecording({person}: Radio, {transmissionId}: HeldFloor) {
  const headers = {Authorization: `Bearer ${person.token}`};
  return fetch(`${server.url}/transmissions/${transmissionId}/recording`, {headers});
}

function storedRow({transmissionId}: HeldFloor) {
  return server.services.db.Transmission.findByPk(transmissionId);
}

async function reportOn({person}: Radio, {transmissionId}: HeldFloor) {
  await server.sweep();
  return (await person.get(`/transmissions/${transmissionId}/hearings`)).body.hearings;
}

describe('a transmission', () => {
  it('is announced with its length and waveform once it is stored', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ana.speak(await ana.takeFloor());

    ana.release([10, 100, 40]);

    expect(await ben.socket.next('ptt.stored')).toMatchObject({
      speakerId: ana.id,
      durationMs: MIN_KEPT_MS,
      waveform: [10, 100, 40],
    });
  });

  it('replays frame for frame', async () => {
    const {ana, ben} = await channelOf(server, 2);

    const response = await fetchRecording(ben, await ana.transmit());

    const frames = unpackRecording(new Uint8Array(await response.arrayBuffer()));
    expect(frames.map(decodeAudioFrame)).toEqual(await ben.framesHeard());
  });

  it('is encrypted in the database', async () => {
    const {ana} = await channelOf(server, 1);

    const row = await storedRow(await ana.transmit());

    expect(row!.sealedRecording!.includes(WORDS)).toBe(false);
  });

  it('is kept as far as it got when its speaker drops', async () => {
    const {ana, ben} = await channelOf(server, 2);
    await ana.speak(await ana.takeFloor());

    ana.socket.raw.terminate();

    expect(await ben.socket.next('ptt.stored')).toMatchObject({durationMs: MIN_KEPT_MS});
  });

  it('is stored later if the database fails at first', async () => {
    const {ana} = await channelOf(server, 1);
    vi.spyOn(server.services.db.Transmission, 'create').mockRejectedValueOnce(new Error('Cut off'));
    await ana.transmit();

    await server.sweep();

    expect(await ana.history()).toHaveLength(1);
  });

  it('is not kept if it was only a brush against the button', async () => {
    const {ana} = await channelOf(server, 1);
    await ana.speak(await ana.takeFloor(), FRAMES_SAID - 1);

    ana.release();

    expect(await ana.socket.all('ptt.stored')).toEqual([]);
  });

  it('is still there just short of 24 hours', async () => {
    const {ana} = await channelOf(server, 1);
    await ana.transmit();

    await server.advance(HISTORY_LIFETIME_MS - 1);

    expect(await ana.history()).toHaveLength(1);
  });

  it('is deleted after 24 hours', async () => {
    const {ana} = await channelOf(server, 1);
    const said = await ana.transmit();

    await server.advance(HISTORY_LIFETIME_MS);

    expect(await storedRow(said)).toBeNull();
  });

  it('is deleted when its speaker is erased', async () => {
    const {ana} = await channelOf(server, 1);
    const said = await ana.transmit();

    await server.services.db.transaction(transaction =>
      eraseFromChannels(server.services, ana.id, transaction),
    );

    expect(await storedRow(said)).toBeNull();
  });
});

describe("a channel's history", () => {
  it('pages from the newest to the oldest', async () => {
    const {channel, ana} = await channelOf(server, 1);
    const oldest = await ana.transmit();
    for (let count = 0; count < TRANSMISSIONS_PER_PAGE; count++) {
      await ana.transmit();
    }
    const before = (await ana.history()).at(-1).transmissionId;

    const {body} = await ana.person.get(`/channels/${channel.id}/transmissions?before=${before}`);

    expect(body).toMatchObject({
      transmissions: [{transmissionId: oldest.transmissionId}],
      hasMore: false,
    });
  });

  it('is lost to a member who is removed', async () => {
    const {change, ana, ben} = await channelOf(server, 2);
    const said = await ana.transmit();

    await change({memberIds: [ana.id]});

    expect((await fetchRecording(ben, said)).status).toBe(404);
  });

  it('shows a newcomer nothing from before they joined', async () => {
    const {channel, change, nonMember, ana} = await channelOf(server, 1);
    await ana.transmit();
    await server.advance(1);

    await change({memberIds: [ana.id, nonMember.id]});

    expect(await (await Radio.connect(nonMember, channel.id)).history()).toEqual([]);
  });

  it('holds no sound where it is turned off', async () => {
    const {ana} = await channelOf(server, 1, {keepsHistory: false});

    const row = await storedRow(await ana.transmit());

    expect(row!.sealedRecording).toBeNull();
  });

  it('loses the sound that it had when it is turned off', async () => {
    const {change, ana} = await channelOf(server, 1);
    const said = await ana.transmit();

    await change({keepsHistory: false});

    expect((await storedRow(said))!.sealedRecording).toBeNull();
  });
});

describe('who heard it', () => {
  it('is reported for each other member, with those who have not yet first', async () => {
    const {ana, ben, cleo, dev} = await channelOf(server, 4);
    const said = await ana.transmit();

    await Promise.all([ben.play(said, true), cleo.play(said, false)]);

    expect(await reportOn(ana, said)).toMatchObject([
      {employeeId: dev.id, state: 'not_yet', heardAt: null},
      {employeeId: cleo.id, state: 'later'},
      {employeeId: ben.id, state: 'live'},
    ]);
  });

  it('stays "live" for someone who replays it', async () => {
    const {ana, ben} = await channelOf(server, 2);
    const said = await ana.transmit();
    await ben.play(said, true);

    await ben.play(said, false);

    expect(await reportOn(ana, said)).toMatchObject([{state: 'live'}]);
  });

  it('reaches the speaker as a count', async () => {
    const {ana, ben} = await channelOf(server, 3);

    await ben.play(await ana.transmit(), true);
    await server.sweep();

    expect(await ana.socket.next('ptt.heard')).toMatchObject({heardCount: 1});
  });

  it("leaves as missed, oldest first, what others said and a member's phone has not played", async () => {
    const {ana, ben} = await channelOf(server, 2);
    const [first, played, last] = [
      await ana.transmit(),
      await ana.transmit(),
      await ana.transmit(),
    ];
    await ben.transmit();

    await ben.play(played, true);
    await server.sweep();

    expect((await ben.listing()).missed).toMatchObject([
      {transmissionId: first.transmissionId},
      {transmissionId: last.transmissionId},
    ]);
  });
});
