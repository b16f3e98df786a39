import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';

import {MAX_CHANNEL_MEMBERS} from '@earshot/protocol';

import {type Person, companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {Radio, addChannelOf, channelOf} from './testing/channel';

const server = await serverForThisFile();

async function open(person: Person, target: object) {
  return (await person.post('/channels', target)).body.channel;
}

describe("an administrator's channel", () => {
  it("appears on its members' phones as it is made", async () => {
    const {
      admin,
      people: [ana],
    } = await companyOf(server, 1);
    const phone = await ana.connect();

    const channel = await addChannelOf(admin, [ana]);

    expect(await phone.next('channel.changed')).toEqual(channel);
  });

  it('reads a pasted name and a repeated member as clean ones', async () => {
    const {
      admin,
      people: [ana],
    } = await companyOf(server, 1);

    const channel = await addChannelOf(admin, [ana, ana], {name: '  Gate\nand yard '});

    expect(channel).toMatchObject({name: 'Gate and yard', memberIds: [ana.id]});
  });

  it('refuses more members than the limit', async () => {
    const {admin} = await companyOf(server, 0);
    const memberIds = Array.from({length: MAX_CHANNEL_MEMBERS + 1}, () => randomUUID());

    const {body} = await admin.post('/admin/channels', {name: 'Everyone', memberIds});

    expect(body.error.message).toBe('A channel can have at most 1000 members');
  });

  it('keeps its members and history setting when it is renamed', async () => {
    const {channel, change} = await channelOf(server, 1, {keepsHistory: false});

    const {body} = await change({name: 'Quay 5'});

    expect(body.channel).toEqual({...channel, name: 'Quay 5'});
  });

  it("leaves its members' phones as it is deleted", async () => {
    const {admin, channel, ana} = await channelOf(server, 1);

    await admin.delete(`/admin/channels/${channel.id}`);

    expect(await ana.socket.next('channel.removed')).toEqual({channelId: channel.id});
  });

  it('loses a member who is deactivated', async () => {
    const {admin, ana, ben} = await channelOf(server, 2);

    await admin.patch(`/admin/employees/${ben.id}`, {status: 'deactivated'});

    expect(await ana.socket.next('channel.changed')).toMatchObject({memberIds: [ana.id]});
  });
});

describe('a one-to-one channel', () => {
  it('is the same one when both people open it at once', async () => {
    const {
      people: [ana, ben],
    } = await companyOf(server, 2);

    const [hers, his] = await Promise.all([
      open(ana, {employeeId: ben.id}),
      open(ben, {employeeId: ana.id}),
    ]);

    expect(hers).toMatchObject({id: his.id, kind: 'one_to_one'});
  });

  it('alerts the other person when someone talks', async () => {
    const {
      people: [ana, ben],
    } = await companyOf(server, 2);
    const channel = await open(ana, {employeeId: ben.id});
    const bensPhone = await ben.connect();

    await (await Radio.connect(ana, channel.id)).takeFloor();

    expect(await bensPhone.next('ptt.alert')).toMatchObject({speakerId: ana.id});
  });

  it('is not opened with oneself', async () => {
    const {
      people: [ana],
    } = await companyOf(server, 1);

    expect((await ana.post('/channels', {employeeId: ana.id})).status).toBe(400);
  });

  it('cannot be joined by the administrator', async () => {
    const {
      admin,
      people: [ana, ben],
    } = await companyOf(server, 2);
    const {id} = await open(ana, {employeeId: ben.id});

    const answer = await admin.patch(`/admin/channels/${id}`, {memberIds: [admin.id]});

    expect(answer.status).toBe(404);
  });
});

describe("a group chat's channel", () => {
  async function groupChannel() {
    const {
      admin,
      people: [ana, ben, cleo],
    } = await companyOf(server, 3);
    const group = {title: 'Night shift', memberIds: [ben.id, cleo.id]};
    const {conversation} = (await ana.post('/conversations', group)).body;
    const channel = await open(ana, {conversationId: conversation.id});
    return {admin, ana, ben, conversation, channel};
  }

  it("has the group's name and members", async () => {
    const {conversation, channel} = await groupChannel();

    expect([channel.name, channel.memberIds.sort()]).toEqual([
      'Night shift',
      conversation.memberIds,
    ]);
  });

  it('falls silent for someone who leaves the group', async () => {
    const {ana, ben, conversation, channel} = await groupChannel();
    const leaver = await Radio.listening(ben, channel.id);

    await ben.post(`/conversations/${conversation.id}/leave`);
    await (await Radio.connect(ana, channel.id)).transmit();

    expect(await leaver.framesHeard()).toEqual([]);
  });

  it('is not listed on the dashboard', async () => {
    const {admin} = await groupChannel();

    expect((await admin.get('/admin/channels')).body.channels).toEqual([]);
  });
});
