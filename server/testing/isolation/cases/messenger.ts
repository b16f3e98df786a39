import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';

import {Chatter} from '../../chats';
import {
  type IsolationCases,
  type Scene,
  expectEventNotFound,
  expectLeftOut,
  expectNotFound,
} from '../scene';

async function privateChat({ana, ben}: Scene) {
  const {body} = await ana.post('/conversations', {memberIds: [ben.id], title: 'Private'});
  const id: string = body.conversation.id;
  const sender = await Chatter.connect(ana, id);
  return {id, path: `/conversations/${id}`, sender, message: await sender.say('Between us')};
}

async function groupId({admin, ana}: Scene): Promise<string> {
  return (await admin.post('/admin/groups', {name: 'Drivers', memberIds: [ana.id]})).body.group.id;
}

async function expectReceiptsIgnored(scene: Scene, act: 'receive' | 'read') {
  const {id, sender, message} = await privateChat(scene);
  for (const person of scene.outsiders) {
    await (await Chatter.connect(person, id))[act](message);
  }
  expect(await sender.tickOf(message)).toBe('sent');
}

export const cases: IsolationCases = {
  'POST /conversations': ({ana, stranger}) =>
    expectNotFound([stranger], who => who.post('/conversations', {memberIds: [ana.id]})),
  async 'PATCH /conversations/:id'(scene) {
    const {path} = await privateChat(scene);
    await expectNotFound(scene.outsiders, who => who.patch(path, {title: 'Ours'}));
    await expectNotFound(scene.outsiders, who => who.patch(path, {muted: true}));
  },
  async 'POST /conversations/:id/members'(scene) {
    const path = `${(await privateChat(scene)).path}/members`;
    await expectNotFound(scene.outsiders, who => who.post(path, {memberIds: [who.id]}));
    await expectNotFound([scene.ana], who => who.post(path, {memberIds: [scene.stranger.id]}));
  },
  async 'POST /conversations/:id/leave'(scene) {
    const {path} = await privateChat(scene);
    await expectNotFound(scene.outsiders, who => who.post(`${path}/leave`));
  },
  async 'GET /conversations/:id/messages'(scene) {
    const {path} = await privateChat(scene);
    await expectNotFound(scene.outsiders, who => who.get(`${path}/messages`));
  },
  async 'GET /messages/:id/receipts'(scene) {
    const {message} = await privateChat(scene);
    const others = [...scene.outsiders, scene.ben];
    await expectNotFound(others, who => who.get(`/messages/${message.id}/receipts`));
  },
  async 'GET /sync'(scene) {
    for (const who of scene.outsiders) {
      const {cursor} = (await who.get('/sync')).body;
      const {id} = await privateChat(scene);
      expectLeftOut(await who.get('/sync'), id);
      expectLeftOut(await who.get(`/sync?cursor=${cursor}`), id);
    }
  },
  async 'GET /directory'(scene) {
    await groupId(scene);
    expectLeftOut(await scene.stranger.get('/directory'), scene.company.id);
  },
  async 'GET /admin/groups'(scene) {
    const id = await groupId(scene);
    expectLeftOut(await scene.stranger.get('/admin/groups'), id);
  },
  'POST /admin/groups': ({ana, stranger}) =>
    expectNotFound([stranger], who =>
      who.post('/admin/groups', {name: 'Ours', memberIds: [ana.id]}),
    ),
  async 'PATCH /admin/groups/:id'(scene) {
    const path = `/admin/groups/${await groupId(scene)}`;
    await expectNotFound([scene.stranger], who => who.patch(path, {name: 'Ours'}));
    await expectNotFound([scene.admin], who => who.patch(path, {memberIds: [scene.stranger.id]}));
  },
  async 'DELETE /admin/groups/:id'(scene) {
    const path = `/admin/groups/${await groupId(scene)}`;
    await expectNotFound([scene.stranger], who => who.delete(path));
  },
  async 'message.send'(scene) {
    const {id: conversationId} = await privateChat(scene);
    const text = {id: randomUUID(), conversationId, kind: 'text', body: 'Hello'} as const;
    await expectEventNotFound(scene.outsiders, 'message.send', text);
  },
  async 'message.delete'(scene) {
    const {message} = await privateChat(scene);
    await expectEventNotFound(scene.outsiders, 'message.delete', {id: message.id});
  },
  'receipt.delivered': scene => expectReceiptsIgnored(scene, 'receive'),
  'receipt.read': scene => expectReceiptsIgnored(scene, 'read'),
  async 'presence.watch'({ana, stranger}) {
    const socket = await stranger.connect();
    socket.send('presence.watch', {employeeIds: [ana.id]});
    await socket.settle();
    await ana.connect();
    expect(await socket.all('presence')).toEqual([]);
  },
};
