import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';

import type {Message, SyncPage} from '@earshot/protocol';

import {PhoneChat, groupOnPhone} from '../../testing/messenger';
import type {Workplace} from '../../testing/realServer';
import {selectChat, selectThread} from '../redux/chatsSlice';
import type {ChatMessage} from './types';

const SEED = 20_270_108;
const DAYS = 4;
const STEPS_A_DAY = 60;

interface World {
  workplace: Workplace;
  /** Ana's two, then Ben's and Cleo's. Ben never leaves the group. */
  phones: PhoneChat[];
  /** The ids that each phone sent to its direct chat, in order. */
  sentDirect: Map<PhoneChat, string[]>;
}

/** A person who taps while offline is told so, and nothing changes. */
const tap = (action: Promise<unknown>) => void action.catch(() => {});

const lastMessages = ({phone}: PhoneChat) =>
  Object.values(phone.state.chats.chats).flatMap(chat => chat.lastMessage ?? []);

const STEPS: Record<string, (on: PhoneChat, world: World) => unknown> = {
  sendToGroup: on => on.send('To the group'),
  async sendDirect(on, {workplace: {people}, sentDirect}) {
    const peer = people[(people.findIndex(({id}) => id === on.person.id) + 1) % people.length]!;
    const conversationId = await on.messenger.openDirect(peer.id);
    for (const body of ['One', 'Two']) {
      const id = on.phone.services.random.uuid();
      await on.messenger.send({id, conversationId, kind: 'text', body});
      sentDirect.get(on)!.push(id);
    }
  },
  read: on => on.messenger.markRead(lastMessages(on).map(({id}) => id)),
  delete: on =>
    lastMessages(on)
      .filter(on.messenger.canDelete)
      .forEach(({id}) => tap(on.messenger.deleteForEveryone(id))),
  mute: on => tap(on.messenger.setMuted(on.id, !on.row?.muted)),
  cleoLeaves: ({id}, {workplace: {people}}) => people[2]!.post(`/conversations/${id}/leave`),
  cleoReturns: ({id}, {workplace: {people}}) =>
    people[1]!.post(`/conversations/${id}/members`, {memberIds: [people[2]!.id]}),
  cutLink: on => on.phone.services.network.cutLink(),
  goOffline: on => on.goOffline(),
  goOnline: on => on.reconnect(),
  loseAcknowledgements: on => on.lostEvents.add('message.ack').add('receipt.ack'),
  hearAgain: on => on.lostEvents.clear(),
  wait: (_on, {phones}) => phones.forEach(({phone}) => phone.services.clock.advance(5000)),
  restartApp: on => on.restart(),
  async restartServer(_on, {workplace, phones}) {
    await workplace.server.restart();
    phones.forEach(({phone}) => phone.services.clock.advance(5000));
  },
};

const stepName = fc.oneof(
  {weight: 3, arbitrary: fc.constantFrom(...Object.keys(STEPS))},
  {weight: 2, arbitrary: fc.constantFrom('sendToGroup', 'sendDirect', 'read', 'goOnline')},
);
const day = fc.array(fc.tuple(stepName, fc.nat(3)), {
  minLength: STEPS_A_DAY,
  maxLength: STEPS_A_DAY,
});

function factsOf({id, seq, senderId, body, deletedAt, tick}: Message | ChatMessage) {
  return {id, seq, senderId, body, deletedAt, tick};
}

async function freshFetch({person}: PhoneChat) {
  const page: SyncPage = (await person.get('/sync')).body;
  const chats = page.conversations.map(({id, memberIds, muted, readSeq}) => {
    const messages = page.messages.filter(message => message.conversationId === id).map(factsOf);
    const unread = messages.filter(
      ({seq, senderId, deletedAt}) => seq > readSeq && senderId !== person.id && !deletedAt,
    );
    return [id, {memberIds, muted, unreadCount: unread.length, messages}] as const;
  });
  return Object.fromEntries(chats);
}

/** Cleo's messages to a group that she had left are rightly refused, so she throws them away. */
async function heldOn({phone, messenger, id: groupId}: PhoneChat) {
  const chats = Object.keys(phone.state.chats.chats).map(async id => {
    const close = messenger.threads.open(id);
    await phone.until(state => selectThread(state, id));
    const {messages} = selectThread(phone.state, id)!;
    const {memberIds, muted, unreadCount} = selectChat(phone.state, id)!;
    close();
    for (const refused of messages.filter(({failure}) => failure && id === groupId)) {
      await messenger.discard(refused.id);
    }
    return [id, {memberIds, muted, unreadCount, messages: messages.map(factsOf)}] as const;
  });
  return Object.fromEntries(await Promise.all(chats));
}

async function liveThrough(steps: [string, number][]): Promise<World> {
  const {workplace, ana, ben, cleo, anasNewPhone} = await groupOnPhone();
  const phones = [
    ana,
    await anasNewPhone(),
    await PhoneChat.of(workplace, ben.person, ana.id),
    await PhoneChat.of(workplace, cleo.person, ana.id),
  ];
  const world: World = {workplace, phones, sentDirect: new Map(phones.map(phone => [phone, []]))};
  for (const [name, phoneIndex] of steps) {
    await STEPS[name]!(phones[phoneIndex]!, world);
    // One request lets the sockets move on a little, but not settle.
    await workplace.admin.get('/health');
  }
  for (const phone of phones) {
    phone.lostEvents.clear();
    await phone.reconnect();
  }
  return world;
}

it.each(
  fc.sample(day, {seed: SEED, numRuns: DAYS}).map((steps, index) => [index + 1, steps] as const),
)(
  'after day %i of cut links, lost acknowledgements and restarts, every phone equals a fresh fetch',
  async (_day, steps) => {
    const {phones, sentDirect} = await liveThrough(steps);

    await waitFor(
      async () => {
        for (const phone of phones) {
          expect(await heldOn(phone)).toEqual(await freshFetch(phone));
        }
      },
      {timeout: 20_000},
    );

    for (const [phone, sentIds] of sentDirect) {
      const stored = Object.values(await freshFetch(phone)).flatMap(chat => chat.messages);
      expect(stored.map(({id}) => id).filter(id => sentIds.includes(id))).toEqual(sentIds);
    }
  },
);
