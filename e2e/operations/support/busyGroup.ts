import {expect, onTestFinished, vi} from 'vitest';

import {type MessengerPhone, startHeadlessMessenger} from '@earshot/dev/src/headlessMessenger';
import {MINUTE_MS, type Message, TICKS} from '@earshot/protocol';

import {startBalancer} from './balancer';
import type {Workplace} from './people';
import type {ServerProcess} from './serverProcess';

const NAMES = ['Cleo Park', 'Dev Patel', 'Eli Stone', 'Fay Wong'];
const TEXTS = Array.from({length: 40}, (_, index) => `Pallet ${index}`);
const SENT_BEFORE_THE_FAULT = 20;

async function messagesOn({db}: MessengerPhone): Promise<Message[]> {
  const rows = await db.all<{json: string}>('SELECT json FROM messages ORDER BY seq');
  return rows.map(({json}) => JSON.parse(json));
}

async function ticksOn({db}: MessengerPhone): Promise<number[]> {
  const rows = await db.all<{tick: number}>('SELECT tick_index AS tick FROM messages WHERE is_own');
  return rows.map(({tick}) => tick);
}

/**
 * Four phones that run the app's own messenger behind a balancer. Each has a long queue for one
 * group, and this resolves while they are in the middle of sending it.
 */
export async function startBusyGroup({hire}: Workplace, nodes: ServerProcess[]) {
  const people = await Promise.all(NAMES.map(hire));
  const memberIds = people.slice(1).map(({id}) => id);
  const {conversation} = (await people[0].post('/conversations', {title: 'Yard', memberIds})).body;
  const balancer = await startBalancer(nodes);
  const cleanUps: (() => unknown)[] = [balancer.close];
  const lifecycle = {
    // Requests fail during a fault, and the app tries them again.
    inBackground: (work: Promise<unknown>) => work.catch(() => {}),
    onClose: (cleanUp: () => unknown) => cleanUps.unshift(cleanUp),
  };
  const phones = await Promise.all(
    people.map(person => startHeadlessMessenger(balancer.url, person, lifecycle)),
  );

  let acknowledged = 0;
  let disconnections = 0;
  for (const {messenger, socket} of phones) {
    await messenger.sync();
    for (const body of TEXTS) {
      await messenger.send({conversationId: conversation.id, kind: 'text', body});
    }
    socket.on('message.ack', () => (acknowledged += 1));
    socket.on('down', () => (disconnections += 1));
  }
  phones.forEach(phone => phone.socket.open());
  await vi.waitUntil(() => acknowledged >= SENT_BEFORE_THE_FAULT, {
    interval: 1,
    timeout: MINUTE_MS,
  });

  async function textsBySender(phone: MessengerPhone) {
    const messages = await messagesOn(phone);
    return people.map(({id}) =>
      messages.filter(each => each.senderId === id).map(({body}) => body),
    );
  }

  const patience = {interval: 250, timeout: MINUTE_MS};
  return {
    /** Nothing here prompts a phone: it has to notice and catch up by itself. */
    expectEveryMessageOnceAndInOrder: () =>
      expect
        .poll(() => Promise.all(phones.map(textsBySender)), patience)
        .toEqual(phones.map(() => people.map(() => TEXTS))),
    expectEveryTickDelivered: () =>
      expect
        .poll(async () => new Set((await Promise.all(phones.map(ticksOn))).flat()), patience)
        .toEqual(new Set([TICKS.indexOf('delivered_to_all')])),
    timesDisconnected: () => disconnections,
    async stop() {
      for (const cleanUp of cleanUps) {
        await cleanUp();
      }
    },
  };
}

export async function busyGroupForThisTest(workplace: Workplace, nodes: ServerProcess[]) {
  const group = await startBusyGroup(workplace, nodes);
  onTestFinished(group.stop);
  return group;
}
