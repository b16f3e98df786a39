import {CLOSE_CODES, HOUR_MS} from '@earshot/protocol';

import {FakeClock} from '../../testing/fakes/clock';
import {MAX_RECONNECT_DELAY_MS} from './reconnectDelay';
import {DEAD_LINK_MS, PROBE_TIMEOUT_MS, Socket} from './socket';

/** A socket that is ready, over links that carry only what a test puts on them. */
function readySocket({serverAheadMs = 0} = {}) {
  const clock = new FakeClock();
  const links = [];
  const openWebSocket = () => {
    links.push({send() {}, close() {}});
    return links.at(-1);
  };
  const arrive = (type, data = {}) => links.at(-1).onmessage({data: JSON.stringify({type, data})});
  const socket = new Socket({serverUrl: 'https://earshot.example', openWebSocket, clock}, 'token');
  socket.open();
  arrive('session.ready', {serverTime: new Date(clock.now() + serverAheadMs).toISOString()});
  return {socket, clock, links, arrive};
}

it('gives up a link that has fallen silent', () => {
  const {socket, clock} = readySocket();

  clock.advance(DEAD_LINK_MS);

  expect(socket.isReady).toBe(false);
});

it('keeps a link that has a pulse', () => {
  const {socket, clock, arrive} = readySocket();
  clock.advance(DEAD_LINK_MS - 1);

  arrive('session.pulse');
  clock.advance(DEAD_LINK_MS - 1);

  expect(socket.isReady).toBe(true);
});

it('gives up sooner on a link that does not answer a probe', () => {
  const {socket, clock} = readySocket();

  socket.probe();
  clock.advance(PROBE_TIMEOUT_MS);

  expect(socket.isReady).toBe(false);
});

it('reconnects after the server restarts', () => {
  const {clock, links} = readySocket();

  links[0].onclose({code: CLOSE_CODES.restarting, reason: 'restarting'});
  clock.advance(MAX_RECONNECT_DELAY_MS);

  expect(links).toHaveLength(2);
});

it('stays away once the server has ended the session', () => {
  const {clock, links} = readySocket();

  links[0].onclose({code: CLOSE_CODES.signedOut, reason: 'revoked'});
  clock.advance(HOUR_MS);

  expect(links).toHaveLength(1);
});

it("knows the server's time when the phone's clock is wrong", () => {
  const {socket, clock} = readySocket({serverAheadMs: HOUR_MS});

  expect(socket.serverNow()).toBe(clock.now() + HOUR_MS);
});
