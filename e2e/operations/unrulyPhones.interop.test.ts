import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {afterAll, describe, expect, it} from 'vitest';

import {CLOSE_CODES, MAX_SOCKET_FRAME_BYTES, MAX_TEXT_CHARACTERS} from '@earshot/protocol';
import {TestSocket} from '@earshot/server/testing/testSocket';

import {busyGroupForThisTest} from './support/busyGroup';
import {startInstallation} from './support/installation';
import {type Workplace, chatOver, foundCompany} from './support/people';

const CUT_OFF = 1006;
const BROKE_PROTOCOL = 1007;
const TOO_LARGE = 1009;
const MEMORY_LIMIT_BYTES = 400 * 1024 * 1024;

const installation = await startInstallation({SIGN_UPS_PER_ADDRESS_PER_DAY: '100'});
afterAll(installation.remove);
const node = await installation.startNode();

/** Sends the frame again and again, for as long as the server keeps the socket open. */
const floodWith =
  (frame: string | Buffer, options = {}) =>
  async ({ana}: Workplace) => {
    const {raw, closed} = await ana.connect();
    while (raw.readyState === raw.OPEN) {
      await new Promise(resolve => raw.send(frame, options, resolve));
      await setImmediate();
    }
    return closed;
  };

async function stopReading(workplace: Workplace) {
  const {ana, ben} = await chatOver(workplace, [node, node]);
  const longestText = '👨‍👩‍👧'.repeat(MAX_TEXT_CHARACTERS);
  const socketsWithBen = await node.metric('earshot_sockets');
  ben.socket.raw.pause();
  while ((await node.metric('earshot_sockets')) >= socketsWithBen) {
    await ana.say(longestText);
  }
  ben.socket.raw.resume();
  return ben.socket.closed;
}

async function neverSayHello() {
  const sockets = await Promise.all(Array.from({length: 200}, () => TestSocket.open(node)));
  return (await Promise.all(sockets.map(socket => socket.closed))).at(-1);
}

const ping = (padding = '') => JSON.stringify({type: 'session.ping', data: {padding}});
const watchNobody = JSON.stringify({type: 'presence.watch', data: {employeeIds: [randomUUID()]}});

describe('a phone is dropped, and the others carry on, when it', () => {
  it.each([
    ['stops reading', stopReading, CUT_OFF],
    ['floods with small events', floodWith(ping()), CUT_OFF],
    ['floods with large events', floodWith(ping('x'.repeat(200_000))), CUT_OFF],
    ['floods with events that need the database', floodWith(watchNobody), CUT_OFF],
    ['floods with malformed events', floodWith('{"type":'), CUT_OFF],
    ['floods with malformed audio', floodWith(Buffer.from([9, 9, 9])), CUT_OFF],
    ['sends text that is not UTF-8', floodWith(Buffer.of(0xff), {binary: false}), BROKE_PROTOCOL],
    ['sends an oversized frame', floodWith(Buffer.alloc(MAX_SOCKET_FRAME_BYTES + 1)), TOO_LARGE],
    ['never says hello', neverSayHello, CLOSE_CODES.misbehaved],
  ])('%s', async (_, misbehave, closeCode) => {
    const workplace = await foundCompany(installation, node);
    const others = await busyGroupForThisTest(workplace, [node]);

    const {code} = await misbehave(workplace);

    expect(code).toBe(closeCode);
    await others.expectEveryMessageOnceAndInOrder();
    expect(others.timesDisconnected()).toBe(0);
    expect(await node.metric('process_resident_memory_bytes')).toBeLessThan(MEMORY_LIMIT_BYTES);
  });
});
