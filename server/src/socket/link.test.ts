import {expect, it} from 'vitest';

import {CLOSE_CODES, MAX_SOCKET_FRAME_BYTES} from '@earshot/protocol';

import {companyOf} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {TestSocket} from '../../testing/testSocket';
import {DEFAULT_RATES} from '../settings/settings';

const server = await serverForThisFile({settings: {rates: DEFAULT_RATES}});
const {admin} = await companyOf(server, 0);

it('closes a socket whose token it does not know', async () => {
  const socket = await TestSocket.open(server);

  socket.send('session.hello', {token: 'made-up'});

  expect(await socket.closed).toEqual({code: CLOSE_CODES.signedOut, reason: 'expired'});
});

it('closes a socket that starts with anything but hello', async () => {
  const socket = await TestSocket.open(server);

  socket.send('session.ping', {});

  expect(await socket.closed).toEqual({code: CLOSE_CODES.misbehaved, reason: 'hello_first'});
});

it('answers an event that was sent on the heels of hello', async () => {
  const socket = await TestSocket.open(server);

  socket.send('session.hello', {token: admin.token});
  socket.send('session.ping', {});

  expect(await socket.all('session.pulse')).toEqual([{}]);
});

it.each([
  ['text that is not JSON', '{', 'malformed'],
  ['JSON that is not an event', 'null', 'malformed'],
  ['an unknown event', '{"type":"toString","data":{}}', 'unknown_event'],
  ['an event with the wrong data', '{"type":"session.ping","data":7}', 'invalid'],
  ['bytes that are not audio', Buffer.from([9, 9, 9]), 'malformed'],
])('refuses %s and keeps the socket open', async (_, frame, code) => {
  const socket = await admin.connect();

  socket.raw.send(frame);

  expect(await socket.all('error')).toMatchObject([{code}]);
  expect(socket.raw.readyState).toBe(socket.raw.OPEN);
});

it("ignores the empty binary frame that is Android's ping", async () => {
  const socket = await admin.connect();

  socket.raw.send(Buffer.alloc(0));

  expect(await socket.all('error')).toEqual([]);
});

it('closes a socket that sends an oversized frame', async () => {
  const socket = await admin.connect();

  socket.raw.send(Buffer.alloc(MAX_SOCKET_FRAME_BYTES + 1));

  expect(await socket.closed).toMatchObject({code: 1009});
});

it('cuts off a socket that floods', async () => {
  const socket = await admin.connect();

  for (let sent = 0; sent <= DEFAULT_RATES.framesPerTenSeconds; sent += 1) {
    socket.sendFrame({streamId: 1});
  }

  expect(await socket.closed).toMatchObject({code: 1006});
});

it('cuts off a socket that floods with few frames but large ones', async () => {
  const socket = await admin.connect();

  for (let sent = 0; sent < 100; sent += 1) {
    socket.raw.send(Buffer.alloc(MAX_SOCKET_FRAME_BYTES));
  }

  expect(await socket.closed).toMatchObject({code: 1006});
});

it("closes a session's oldest socket when it opens one too many", async () => {
  const oldest = await admin.connect();

  await Promise.all(Array.from({length: DEFAULT_RATES.socketsPerSession}, () => admin.connect()));

  expect(await oldest.closed).toEqual({code: CLOSE_CODES.misbehaved, reason: 'replaced'});
});

it('tells phones to come back when it restarts', async () => {
  const socket = await admin.connect();

  await server.restart();

  expect(await socket.closed).toMatchObject({code: CLOSE_CODES.restarting});
});
