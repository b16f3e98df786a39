import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {UNKNOWN_CURSOR} from '@earshot/protocol';

import {Chatter, addCrowd, bodiesOf, chatOf} from '../../testing/chats';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {recordEmployeeChanges} from './directoryChanges';
import {DIRECTORY_PAGE_EMPLOYEES} from './directoryPage';
import {SYNC_PAGE_MESSAGES} from './messageChanges';

const server = await serverForThisFile();

describe('a first sync', () => {
  it('brings the latest 50 of a conversation, and says where they start', async () => {
    const {chat, ana, ben} = await chatOf(server, 2);
    const sent = await ana.count(60);
    await ben.receive(...sent);

    const page = await ben.sync();

    expect(page.messages).toEqual(sent.slice(10));
    expect(page.historyStarts).toMatchObject([{conversationId: chat.id, messageId: sent[10]!.id}]);
  });

  it('reaches back to the oldest undelivered message', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const sent = await ana.count(60);
    await ben.receive(...sent.toSpliced(3, 1));

    expect((await ben.sync()).messages).toEqual(sent.slice(3));
  });

  it('takes several pages for a backlog, the newest first', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const sent = await ana.count(SYNC_PAGE_MESSAGES + 5);

    const pages = await ben.syncAll();

    expect(pages.map(page => bodiesOf(page.messages))).toEqual(
      [sent.slice(5), sent.slice(0, 5)].map(bodiesOf),
    );
  });
});

describe('a sync from a cursor', () => {
  it('brings only what is new', async () => {
    const {ana, ben} = await chatOf(server, 2);
    await ana.say('Old');
    const {cursor} = await ben.sync();

    await ana.say('New');

    expect(await ben.sync(cursor)).toMatchObject({messages: [{body: 'New'}], conversations: []});
  });

  it('brings a moved tick to the sender alone', async () => {
    const {ana, ben, cleo} = await chatOf(server, 3);
    const message = await ana.say('Hello');
    const {cursor} = await ana.sync();

    await ben.receive(message);

    expect((await ana.sync(cursor)).messages).toMatchObject([{tick: 'delivered_to_some'}]);
    expect((await cleo.sync(cursor)).messages).toEqual([]);
  });

  it('tells a newcomer nothing of an earlier message that is deleted', async () => {
    const {chat, ana, outsider} = await chatOf(server, 3);
    const message = await ana.say('Before');
    await ana.add(outsider.id);
    const newcomer = await Chatter.connect(outsider, chat.id);
    const {cursor} = await newcomer.sync();

    await ana.remove(message);

    expect((await newcomer.sync(cursor)).messages).toEqual([]);
  });

  it('cuts a page short when its messages are large', async () => {
    const {ana, ben} = await chatOf(server, 2);
    const {cursor} = await ben.sync();
    await Promise.all(Array.from({length: 40}, () => ana.say('🚢'.repeat(4000))));

    const pages = await ben.syncAll(cursor);

    expect(pages.map(page => page.messages.length)).toEqual([33, 7]);
  });

  it('misses nothing while two nodes are committing', async () => {
    const {chat, ana, ben, cleo} = await chatOf(server, 3);
    const elsewhere = await Chatter.connect(ben.person, chat.id, await server.addNode());
    const seen: string[] = [];
    let {cursor} = await cleo.sync();
    async function catchUp() {
      const page = await cleo.sync(cursor);
      seen.push(...page.messages.map(({id}) => id));
      cursor = page.cursor;
    }

    for (let round = 0; round < 25; round += 1) {
      await Promise.all([ana.say('Here'), elsewhere.say('There'), catchUp()]);
    }
    await catchUp();

    expect(seen).toEqual((await cleo.history()).map(({id}) => id));
  });
});

it.each(['/sync', '/directory'])('%s refuses any cursor that it did not give', async path => {
  const {ana} = await chatOf(server, 2);
  const [epoch, seq] = (await ana.person.get(path)).body.cursor.split('.');
  const fromRestoredBackup = [`1${epoch}.${seq}`, `${epoch}.${Number(seq) + 1}`];
  const junk = fc.sample(fc.string({minLength: 3}), {seed: 1, numRuns: 20});

  for (const cursor of [
    ...junk,
    ...fromRestoredBackup,
    `${epoch}.-1`,
    `${epoch}.1.${'9'.repeat(40)}`,
  ]) {
    const {body} = await ana.person.get(`${path}?cursor=${encodeURIComponent(cursor)}`);
    expect(body.error.code).toBe(UNKNOWN_CURSOR);
  }
});

describe('the directory', () => {
  it('comes in pages, with everyone once', async () => {
    const {company, admin} = await chatOf(server, 2);
    await addCrowd(server, company.id, DIRECTORY_PAGE_EMPLOYEES);

    const first = (await admin.get('/directory')).body;
    const second = (await admin.get(`/directory?cursor=${first.cursor}`)).body;

    const ids = new Set([...first.employees, ...second.employees].map(({id}) => id));
    expect(ids.size).toBe(DIRECTORY_PAGE_EMPLOYEES + 4);
    expect([first.hasMore, second.hasMore, second.employees.length]).toEqual([true, false, 4]);
  });

  it('gives a returning phone only who has changed', async () => {
    const {admin, ana, ben} = await chatOf(server, 2);
    const {cursor} = (await ana.person.get('/directory')).body;

    await admin.patch(`/admin/employees/${ben.id}`, {team: 'Quay 2'});

    const {body} = await ana.person.get(`/directory?cursor=${cursor}`);
    expect(body.employees).toMatchObject([{id: ben.id, team: 'Quay 2'}]);
  });

  it("keeps a deactivated employee's name and withholds their number", async () => {
    const {admin, ana, ben} = await chatOf(server, 2);

    await admin.patch(`/admin/employees/${ben.id}`, {status: 'deactivated'});

    expect((await ana.socket.next('directory.changed')).employees).toMatchObject([
      {fullName: 'Ben Okoro', status: 'deactivated', phoneE164: ''},
    ]);
  });

  it('announces a large change without sending it', async () => {
    const {company, ana} = await chatOf(server, 2);
    const ids = await addCrowd(server, company.id, 100);

    await server.services.db.transaction(transaction =>
      recordEmployeeChanges(server.services, company.id, ids, transaction),
    );

    expect(await ana.socket.all('directory.stale')).toHaveLength(1);
    expect(await ana.socket.all('directory.changed')).toEqual([]);
  });
});
