import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';

import {type Chatter, chatOf} from '../../testing/chats';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {SESSION_IDLE_LIMIT_MS} from '../auth/sessions';
import {Radio, channelOf} from '../channels/testing/channel';
import type {PushRelay} from '../gateways/pushRelay';
import {registerIphone} from './testing/devices';

const post = vi.fn<PushRelay['post']>(async () => ({deadTokens: []}));
const server = await serverForThisFile({gateways: {pushRelay: {post}}});

beforeEach(() => void post.mockReset());

async function pushesTo(token: string) {
  await server.services.tasks.finished();
  return post.mock.calls.flatMap(([pushes]) => pushes).filter(push => push.token === token);
}

async function isStored(token: string) {
  await server.services.tasks.finished();
  return (await server.services.db.PushDevice.count({where: {token}})) > 0;
}

async function benOnIphone({hasSound = true} = {}) {
  const scene = await chatOf(server, 3);
  return {...scene, token: await registerIphone(scene.ben.person, {hasSound})};
}

async function ring(caller: Chatter, callee: Chatter) {
  const callId = randomUUID();
  caller.socket.send('call.invite', {callId, calleeId: callee.id});
  await callee.socket.next('call.incoming');
  return callId;
}

describe('a message', () => {
  it('is pushed as the id of its chat and nothing more', async () => {
    const {ana, chat, token} = await benOnIphone();

    await ana.say('Gate 3 is shut');

    expect(await pushesTo(token)).toEqual([
      {platform: 'ios', token, kind: 'chat', key: `chat:${chat.id}`, hasSound: true},
    ]);
  });

  it('is not pushed to its sender', async () => {
    const {ben, token} = await benOnIphone();

    await ben.say('On my way');

    expect(await pushesTo(token)).toEqual([]);
  });

  it('is not pushed to someone who has muted the chat', async () => {
    const {ana, ben, chat, token} = await benOnIphone();
    await ben.person.patch(`/conversations/${chat.id}`, {muted: true});

    await ana.say('Hello');

    expect(await pushesTo(token)).toEqual([]);
  });

  it('is not pushed to someone who has left', async () => {
    const {ana, ben, token} = await benOnIphone();
    await ben.leave();

    await ana.say('Hello');

    expect(await pushesTo(token)).toEqual([]);
  });

  it('is pushed once when it is sent twice', async () => {
    const {ana, token} = await benOnIphone();
    const {id} = await ana.say('Hello');

    await ana.say('Hello', id);

    expect(await pushesTo(token)).toHaveLength(1);
  });

  it('is pushed silently to a phone with its sounds off', async () => {
    const {ana, token} = await benOnIphone({hasSound: false});

    await ana.say('Hello');

    expect(await pushesTo(token)).toMatchObject([{hasSound: false}]);
  });

  it('is not held up by a relay that has stalled', async () => {
    const {ana} = await benOnIphone();
    post.mockReturnValue(new Promise(resolve => onTestFinished(() => resolve({deadTokens: []}))));
    await ana.say('First');
    await vi.waitUntil(() => post.mock.calls.length > 0, 10_000);

    expect(await ana.say('Second')).toMatchObject({body: 'Second'});
  });
});

describe('a call', () => {
  it('is pushed with sound, even to a phone with its sounds off', async () => {
    const {ana, ben, token} = await benOnIphone({hasSound: false});

    const callId = await ring(ana, ben);

    expect(await pushesTo(token)).toMatchObject([{key: `call:${callId}`, hasSound: true}]);
  });

  it('is followed by a push for the chat when it is missed', async () => {
    const {ana, ben, token} = await benOnIphone();
    const callId = await ring(ana, ben);

    ana.socket.send('call.end', {callId});

    await ben.socket.next('message.new');
    expect((await pushesTo(token)).map(push => push.kind).sort()).toEqual(['call', 'chat']);
  });
});

describe('the walkie-talkie', () => {
  it('pushes an emergency with sound, even to a phone with its sounds off', async () => {
    const {ana, ben, channel} = await channelOf(server, 2);
    const token = await registerIphone(ben.person, {hasSound: false});

    await ana.takeFloor({isEmergency: true});

    expect(await pushesTo(token)).toMatchObject([{key: `emergency:${channel.id}`, hasSound: true}]);
  });

  it('pushes one-to-one talk', async () => {
    const {ana, ben, token} = await benOnIphone();
    const {channel} = (await ana.person.post('/channels', {employeeId: ben.id})).body;
    const radio = await Radio.listening(ana.person, channel.id);

    await radio.takeFloor();

    expect(await pushesTo(token)).toMatchObject([{key: `talk:${channel.id}`}]);
  });

  it('does not push ordinary talk on a channel', async () => {
    const {ana, ben} = await channelOf(server, 2);
    const token = await registerIphone(ben.person);

    await ana.takeFloor();

    expect(await pushesTo(token)).toEqual([]);
  });
});

describe('a token', () => {
  it.each(['', 'two words', 'a'.repeat(513)])(
    'is refused if it cannot be one (%#)',
    async token => {
      const {ben} = await chatOf(server, 2);

      const answer = await ben.person.post('/me/push-device', {platform: 'ios', token});

      expect(answer).toMatchObject({status: 400, body: {error: {field: 'token'}}});
    },
  );

  it('is replaced by the next from the same phone', async () => {
    const {ben, token} = await benOnIphone();

    const next = await registerIphone(ben.person);

    expect([await isStored(token), await isStored(next)]).toEqual([false, true]);
  });

  it('is dropped when the relay reports it dead', async () => {
    const {ana, cleo, token} = await benOnIphone();
    const living = await registerIphone(cleo.person);
    post.mockResolvedValue({deadTokens: [token]});

    await ana.say('Hello');

    expect([await isStored(token), await isStored(living)]).toEqual([false, true]);
  });

  it('is dropped when its phone signs out', async () => {
    const {ben, token} = await benOnIphone();
    const other = await registerIphone(await ben.person.onAnotherPhone());

    await ben.person.post('/auth/sign-out');

    expect([await isStored(token), await isStored(other)]).toEqual([false, true]);
  });

  it('is dropped when its employee is erased', async () => {
    const {admin, ben, token} = await benOnIphone();
    await ben.person.post('/me/deletion-request');
    const [request] = (await admin.get('/admin/deletion-requests')).body.requests;

    await admin.post(`/admin/deletion-requests/${request.id}/erase`);

    expect(await isStored(token)).toBe(false);
  });

  it('is dropped once its session has expired', async () => {
    const {token} = await benOnIphone();

    await server.advance(SESSION_IDLE_LIMIT_MS + 1);

    expect(await isStored(token)).toBe(false);
  });
});
