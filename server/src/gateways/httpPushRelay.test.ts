import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {inspect} from 'node:util';
import {expect, it, onTestFinished} from 'vitest';

import {MAX_OPEN_POSTS, createHttpPushRelay} from './httpPushRelay';
import type {Push} from './pushRelay';

const PUSH: Push = {
  platform: 'ios',
  token: '7f3a',
  kind: 'chat',
  key: 'chat:0b9f6c1e-5d0c-4a57-9d0e-2f6f3c1a7b42',
  hasSound: true,
};

async function relayAnswering(status: number, body: string, login = '') {
  const requests: object[] = [];
  const server = createServer(async (req, res) => {
    requests.push({method: req.method, url: req.url, headers: req.headers, body: await json(req)});
    res.writeHead(status, {Location: '/elsewhere'}).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const {port} = server.address() as AddressInfo;
  return {requests, relay: createHttpPushRelay(`http://${login}127.0.0.1:${port}/earshot`)};
}

it('posts the pushes as JSON', async () => {
  const {relay, requests} = await relayAnswering(200, '{}');

  await relay.post([PUSH]);

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/earshot',
      headers: {'content-type': 'application/json'},
      body: {pushes: [PUSH]},
    },
  ]);
});

it('signs in with the name and password in the address', async () => {
  const {relay, requests} = await relayAnswering(200, '{}', 'earshot:p%40ss@');

  await relay.post([PUSH]);

  expect(requests).toMatchObject([{headers: {authorization: `Basic ${btoa('earshot:p@ss')}`}}]);
});

it('reads which tokens are dead', async () => {
  const {relay} = await relayAnswering(200, '{"deadTokens": ["7f3a"]}');

  expect(await relay.post([PUSH])).toEqual({deadTokens: ['7f3a']});
});

it.each([500, 200])('fails on a %i that is no answer, without quoting it', async status => {
  const {relay} = await relayAnswering(status, 'Bad token 7f3a');

  const failure = inspect(await relay.post([PUSH]).catch(error => error));

  expect(failure).toContain(`The push relay answered ${status}`);
  expect(failure).not.toContain('7f3a');
});

it('follows no redirect', async () => {
  const {relay, requests} = await relayAnswering(307, '');

  await expect(relay.post([PUSH])).rejects.toThrow();

  expect(requests).toHaveLength(1);
});

it('drops a post while too many are unanswered', async () => {
  const {relay} = await relayAnswering(200, '{}');
  const open = Array.from({length: MAX_OPEN_POSTS}, () => relay.post([PUSH]));

  await expect(relay.post([PUSH])).rejects.toThrow('not keeping up');

  await Promise.allSettled(open);
});
