import {expect} from 'vitest';

import {Radio, addChannelOf} from '../../../src/channels/testing/channel';
import {
  type IsolationCases,
  type Scene,
  expectEventNotFound,
  expectLeftOut,
  expectNotFound,
} from '../scene';

async function channelIdIn({admin, ana, ben}: Scene) {
  return (await addChannelOf(admin, [ana, ben])).id;
}

async function transmissionIn(scene: Scene) {
  return (await Radio.connect(scene.ana, await channelIdIn(scene))).transmit();
}

function hidesFromChannel(part: string) {
  return async (scene: Scene) => {
    const path = `/channels/${await channelIdIn(scene)}/${part}`;
    await expectNotFound(scene.outsiders, who => who.get(path));
  };
}

function hidesFromTransmission(part: string) {
  return async (scene: Scene) => {
    const path = `/transmissions/${(await transmissionIn(scene)).transmissionId}/${part}`;
    await expectNotFound(scene.outsiders, who => who.get(path));
  };
}

function leavesTheFloorAlone(type: 'ptt.leave' | 'ptt.release') {
  return async (scene: Scene) => {
    const channelId = await channelIdIn(scene);
    const ana = await Radio.connect(scene.ana, channelId);
    const floor = await ana.takeFloor();
    for (const outsider of scene.outsiders) {
      const socket = await outsider.connect();
      socket.send(type, {channelId});
      await socket.settle();
    }
    expect(await ana.join()).toEqual(floor);
  };
}

export const cases: IsolationCases = {
  'GET /channels': async scene => {
    const channelId = await channelIdIn(scene);
    for (const outsider of scene.outsiders) {
      expectLeftOut(await outsider.get('/channels'), channelId);
    }
  },
  'POST /channels': async ({ana, ben, admin, nonMember, stranger}) => {
    const group = {title: 'Night shift', memberIds: [ben.id, admin.id]};
    const conversationId = (await ana.post('/conversations', group)).body.conversation.id;
    await expectNotFound([nonMember, stranger], who => who.post('/channels', {conversationId}));
    await expectNotFound([stranger], who => who.post('/channels', {employeeId: ana.id}));
  },
  'GET /channels/:id/listeners': hidesFromChannel('listeners'),
  'GET /channels/:id/transmissions': hidesFromChannel('transmissions'),
  'GET /transmissions/:id/recording': hidesFromTransmission('recording'),
  'GET /transmissions/:id/hearings': hidesFromTransmission('hearings'),

  'GET /admin/channels': async scene => {
    const channelId = await channelIdIn(scene);
    expectLeftOut(await scene.stranger.get('/admin/channels'), channelId);
  },
  'POST /admin/channels': ({ana, stranger}) =>
    expectNotFound([stranger], who =>
      who.post('/admin/channels', {name: 'Ours', memberIds: [ana.id]}),
    ),
  'PATCH /admin/channels/:id': async scene => {
    const path = `/admin/channels/${await channelIdIn(scene)}`;
    const memberIds = [scene.stranger.id];
    await expectNotFound([scene.stranger, scene.admin], who => who.patch(path, {memberIds}));
  },
  'DELETE /admin/channels/:id': async scene => {
    const path = `/admin/channels/${await channelIdIn(scene)}`;
    await expectNotFound([scene.stranger], who => who.delete(path));
  },

  'ptt.join': async scene =>
    expectEventNotFound(scene.outsiders, 'ptt.join', {channelId: await channelIdIn(scene)}),
  'ptt.press': async scene =>
    expectEventNotFound(scene.outsiders, 'ptt.press', {channelId: await channelIdIn(scene)}),
  'ptt.leave': leavesTheFloorAlone('ptt.leave'),
  'ptt.release': leavesTheFloorAlone('ptt.release'),
  'ptt.played': async scene => {
    const said = await transmissionIn(scene);
    for (const outsider of scene.outsiders) {
      await (await Radio.connect(outsider, said.channelId)).play(said, true);
    }
    await scene.server.sweep();
    const where = {transmissionId: said.transmissionId};
    expect(await scene.server.services.db.Hearing.count({where})).toBe(0);
  },
};
