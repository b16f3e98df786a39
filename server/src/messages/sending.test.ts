import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {TEXT_TOO_LONG} from '@earshot/protocol';

import {Chatter, bodiesOf, chatOf} from '../../testing/chats';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {DEFAULT_RATES} from '../settings/settings';
import {postMissedCall} from './postMissedCall';

const MESSAGES_A_MINUTE = 150;
const server = await serverForThisFile({
  settings: {rates: {...DEFAULT_RATES, messagesPerMinute: MESSAGES_A_MINUTE}},
});

/** Lets every insert succeed, and then fails its COMMIT. */
async function failCommits() {
  const {sequelize} = server.services.db;
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  await sequelize.query(`ALTER TABLE messages ADD CONSTRAINT broken FOREIGN KEY (id)
    REFERENCES companies DEFERRABLE INITIALLY DEFERRED NOT VALID`);
  onTestFinished(async () => {
    warn.mockRestore();
    await sequelize.query('ALTER TABLE messages DROP CONSTRAINT broken');
  });
}

describe('a message', () => {
  it('reaches the other member as it was acknowledged', async () => {
    const {ana, ben} = await chatOf(server, 2);

    const acknowledged = await ana.say('Berth 2 is clear');

    expect(acknowledged).toMatchObject({senderId: ana.id, body: 'Berth 2 is clear', tick: 'sent'});
    expect(await ben.socket.next('message.new')).toEqual(acknowledged);
  });

  it("reaches the sender's other phone, on another node", async () => {
    const {ana} = await chatOf(server, 2);
    const tablet = await (await ana.person.onAnotherPhone()).connect(await server.addNode());

    const sent = await ana.say('On my way');

    expect(await tablet.next('message.new')).toEqual(sent);
  });

  it('is neither acknowledged nor delivered when its commit fails', async () => {
    const {ana, ben} = await chatOf(server, 2);
    await failCommits();

    const id = ana.type('Lost?');

    expect(await ana.socket.next('error')).toMatchObject({id, code: 'server_error'});
    expect(await ana.socket.all('message.ack')).toEqual([]);
    expect(await ben.socket.all('message.new')).toEqual([]);
  });

  it('is stored encrypted', async () => {
    const {ana} = await chatOf(server, 2);

    const {id} = await ana.say('The gate code is 4471');

    const row = await server.services.db.Message.findByPk(id);
    expect(row!.content!.includes('gate code')).toBe(false);
  });

  it.each([
    ['link', {url: 'https://example.com/tides', title: 'Tides'}],
    ['location', {lat: 51.9, lng: 4.4, accuracyM: 12}],
    [
      'meeting',
      {title: 'Briefing', startsAt: '2027-01-08T07:30:00Z', endsAt: '2027-01-08T08:00:00Z'},
    ],
    ['contact', {name: 'Ida Holm', phones: ['+44 7400 765432']}],
  ])('carries the payload of a %s', async (kind, payload) => {
    const {ana, ben, chat} = await chatOf(server, 2);

    ana.socket.send('message.send', {
      id: randomUUID(),
      conversationId: chat.id,
      kind,
      payload,
    } as never);
    await ana.socket.next('message.ack');

    expect(await ben.history()).toMatchObject([{kind, payload}]);
  });

  it.each([
    ['poses as the system', {kind: 'system', body: 'Missed call'}],
    ['is blank', {kind: 'text', body: ' \n'}],
    ['links to a script', {kind: 'link', payload: {url: 'javascript:alert(1)'}}],
    ['is a card with no payload', {kind: 'meeting'}],
    ['is a photo with no file', {kind: 'image'}],
  ])('is refused if it %s', async (_, content) => {
    const {ana, chat} = await chatOf(server, 2);
    const id = randomUUID();

    ana.socket.send('message.send', {id, conversationId: chat.id, ...content} as never);

    expect(await ana.socket.next('error')).toMatchObject({id, code: 'invalid'});
  });
});

describe('text', () => {
  it('arrives unchanged, whatever it holds', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const odd = ['a\0b', 'half \uD83D', "'; DROP TABLE messages; $id \\x", ' e\u0301\r\n', 'שלום'];
    const texts = [
      ...odd,
      ...fc.sample(fc.string({unit: 'binary', minLength: 3}), {seed: 1, numRuns: 40}),
    ];

    await Promise.all(texts.map(text => ana.say(text)));

    expect(bodiesOf(await ben.history())).toEqual(texts);
  });

  it('may be 4,000 emoji, however many code points make each', async () => {
    const {ana} = await chatOf(server, 2);
    const families = '👨‍👩‍👧‍👦'.repeat(4000);

    expect((await ana.say(families)).body).toBe(families);
  });

  it.each([
    ['4,001 characters', 'x'.repeat(4001)],
    ['one letter under 70,000 accents', `x${'\u0301'.repeat(70_000)}`],
  ])('of %s is refused', async (_, text) => {
    const {ana} = await chatOf(server, 2);

    const id = ana.type(text);

    expect(await ana.socket.next('error')).toMatchObject({id, message: TEXT_TOO_LONG});
  });
});

describe('a repeated id', () => {
  it('is acknowledged again and delivered once', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const first = await ana.say('Once');

    const again = await ana.say('Changed', first.id);

    expect(again).toEqual(first);
    expect(await ben.socket.all('message.new')).toEqual([first]);
  });

  it('is stored once when the copies race, in one batch and across nodes', async () => {
    const {ana, ben, chat} = await chatOf(server, 2);
    const elsewhere = await Chatter.connect(ana.person, chat.id, await server.addNode());
    const id = randomUUID();

    await Promise.all([ana, ana, elsewhere].map(sender => sender.say('Once', id)));

    expect(await ben.socket.all('message.new')).toHaveLength(1);
  });

  it('has the members sync if nobody has the message yet', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const {id} = await ana.say('Did the node die?');

    await ana.say('Did the node die?', id);

    expect(await ben.socket.all('sync.needed')).toHaveLength(1);
  });

  it("is refused if it is someone else's", async () => {
    const {ana, ben} = await chatOf(server, 2);
    const {id} = await ana.say('Mine');

    ben.type('Now mine', id);

    expect(await ben.socket.next('error')).toMatchObject({id, code: 'id_in_use'});
  });
});

describe('a burst', () => {
  it('arrives in order', async () => {
    const {ana, ben} = await chatOf(server, 2);

    await ana.count(120);

    const numbers = Array.from({length: 120}, (_, index) => String(index));
    expect(bodiesOf(await ben.socket.all('message.new'))).toEqual(numbers);
  });

  it('shares its commits', async () => {
    const {ana, chat} = await chatOf(server, 2);

    await ana.count(100);

    const [commits] = await server.services.db.sequelize.query(
      'SELECT DISTINCT xmin::text FROM messages WHERE conversation_id = $1',
      {bind: [chat.id]},
    );
    expect(commits.length).toBeLessThan(10);
  });

  it('loses only the message that is refused', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const stray = {
      id: randomUUID(),
      conversationId: randomUUID(),
      kind: 'text',
      body: 'Lost',
    } as const;

    ana.type('Before');
    ana.socket.send('message.send', stray);
    await ana.say('After');

    expect(await ana.socket.all('error')).toMatchObject([{id: stray.id, code: 'not_found'}]);
    expect(bodiesOf(await ben.history())).toEqual(['Before', 'After']);
  });

  it('is refused past the rate limit', async () => {
    const {ana} = await chatOf(server, 2);
    await ana.count(MESSAGES_A_MINUTE);

    const id = ana.type('One too many');

    expect(await ana.socket.next('error')).toMatchObject({id, code: 'slow_down'});
  });
});

it('posts a missed call once, however often it is reported', async () => {
  const {company, ana, ben} = await chatOf(server, 2);
  const call = {callId: randomUUID(), companyId: company.id, callerId: ana.id, calleeId: ben.id};
  const report = () =>
    server.services.db.transaction(transaction =>
      postMissedCall(server.services, call, transaction),
    );

  await Promise.all([report(), report()]);

  expect(await ben.socket.all('message.new')).toMatchObject([
    {kind: 'system', body: 'Missed call'},
  ]);
});
