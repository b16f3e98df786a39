import {once} from 'node:events';
import {type AddressInfo, type Socket, connect, createServer} from 'node:net';
import {expect, it, onTestFinished, vi} from 'vitest';

import {startLinkProxy} from './linkProxy';

async function linkToEchoServer(roundTripMs = 0) {
  const server = createServer(socket => socket.on('error', () => socket.destroy()).pipe(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  const link = await startLinkProxy({target: {port}, roundTripMs});
  onTestFinished(async () => {
    await link.close();
    server.close();
  });
  const direct = await dial(port);
  // Bytes that the link was going to pass on have arrived once a few direct echoes have.
  const settle = async () => {
    for (let trip = 0; trip < 5; trip++) {
      await direct.echo('.');
    }
  };
  return {link, settle};
}

async function dial(port: number) {
  const socket: Socket = connect(port, '127.0.0.1').setEncoding('utf8');
  onTestFinished(() => void socket.destroy());
  let heard = '';
  socket.on('data', text => (heard += text));
  await once(socket, 'connect');
  const echo = async (text: string) => {
    socket.write(text);
    const [answer] = await once(socket, 'data');
    return answer;
  };
  return {socket, echo, heard: () => heard};
}

it('delays each direction by half the round trip', async () => {
  const {link, settle} = await linkToEchoServer(100);
  const {socket, heard} = await dial(link.port);
  vi.useFakeTimers({toFake: ['setTimeout']});
  onTestFinished(() => void vi.useRealTimers());
  const heardAfter = async (ms: number) => {
    await settle();
    vi.advanceTimersByTime(ms);
    await settle();
    return heard();
  };

  socket.write('hello');

  expect([await heardAfter(50), await heardAfter(49), await heardAfter(1)]).toEqual([
    '',
    '',
    'hello',
  ]);
});

it('passes nothing on while stalled', async () => {
  const {link, settle} = await linkToEchoServer();
  const {socket, heard} = await dial(link.port);
  link.stall();

  socket.write('hello');

  await settle();
  expect(heard()).toBe('');
});

it('delivers what a stall held, in order, once restored', async () => {
  const {link, settle} = await linkToEchoServer();
  const {socket, heard} = await dial(link.port);
  link.stall();
  for (const word of ['one ', 'two ', 'three']) {
    socket.write(word);
    await settle();
  }

  link.restore();

  await expect.poll(heard).toBe('one two three');
});

it('drops open connections when cut', async () => {
  const {link} = await linkToEchoServer();
  const {socket, echo} = await dial(link.port);
  await echo('hello');

  link.cut();

  await expect.poll(() => socket.closed).toBe(true);
});

it('drops new connections while cut', async () => {
  const {link} = await linkToEchoServer();
  link.cut();

  const {socket} = await dial(link.port);

  await expect.poll(() => socket.closed).toBe(true);
});

it('carries new connections once a cut is restored', async () => {
  const {link} = await linkToEchoServer();
  link.cut();

  link.restore();

  const {echo} = await dial(link.port);
  expect(await echo('hello')).toBe('hello');
});
