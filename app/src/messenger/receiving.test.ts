import {chatter, groupOnPhone} from '../../testing/messenger';
import {selectChat} from '../redux/chatsSlice';
import {writeRecord} from '../storage/records';
import type {ChatMessage} from './types';

async function withMessage(body: string) {
  const group = await groupOnPhone();
  const message = await group.ben.say(body);
  await group.ana.sees(body);
  async function anasReceipt() {
    await group.ben.socket.settle();
    return (await group.ben.person.get(`/messages/${message.id}/receipts`)).body.receipts[0];
  }
  return {...group, message, anasReceipt};
}

/** Ana has received and read them all, on her first phone. */
async function withHistory(count: number) {
  const group = await groupOnPhone();
  const sent = await group.ben.count(count);
  const socket = await group.ana.person.connect();
  socket.send('receipt.read', {messageIds: sent.map(({id}) => id)});
  await socket.next('receipt.ack');
  await group.ana.messenger.sync();
  return {...group, sent};
}

describe('receipts', () => {
  it('say delivered once the phone has stored a message', async () => {
    const {ben, anasReceipt} = await withMessage('Hello');

    await ben.socket.next('receipt.update');

    expect(await anasReceipt()).toMatchObject({deliveredAt: expect.any(String), readAt: null});
  });

  it('do not say delivered while the phone cannot store it', async () => {
    const {ana, ben} = await groupOnPhone();
    await ana.phone.session.db.run(
      `CREATE TRIGGER full BEFORE INSERT ON messages BEGIN SELECT raise(ABORT, 'disk full'); END`,
    );
    const failed = new Promise(
      resolve => (ana.phone.services.crashReports.report = resolve as never),
    );

    const message = await ben.say('Hello');

    await failed;
    await ben.socket.settle();
    expect(await ben.tickOf(message)).toBe('sent');
  });

  it('do not count a message as read while the app is behind another', async () => {
    const {ana, message} = await withMessage('Hello');
    ana.phone.services.foreground.set(false);

    await ana.messenger.markRead([message.id]);

    expect(ana.row!.unreadCount).toBe(1);
  });

  it('for what was read offline are sent later, though the app was killed', async () => {
    const {ana, ben, cleo, message} = await withMessage('Hello');
    await cleo.read(message);
    ana.goOffline();
    await ana.messenger.markRead([message.id]);
    await ana.restart();

    await ana.reconnect();

    await ben.socket.next('receipt.update', ({ticks}) => ticks[0]!.tick === 'read');
    expect(await ben.tickOf(message)).toBe('read');
  });

  it("clear the unread count on the reader's other phone", async () => {
    const {ana, anasNewPhone, message} = await withMessage('Hello');
    const tablet = await anasNewPhone();
    expect(tablet.row!.unreadCount).toBe(1);

    await ana.messenger.markRead([message.id]);

    await tablet.until(row => row?.unreadCount === 0);
  });
});

it('keeps every unread message of a first sync that takes several pages', async () => {
  const {ana, ben, anasNewPhone} = await groupOnPhone();
  ana.goOffline();
  // A page has room for 33 of these.
  await Promise.all(Array.from({length: 100}, () => ben.say('🚢'.repeat(4000))));
  const {body} = await ben.person.post('/conversations', {memberIds: [ana.person.id]});
  await (await chatter(ben.person, body.conversation.id)).count(60);

  const tablet = await anasNewPhone();

  expect(selectChat(tablet.phone.state, body.conversation.id)!.unreadCount).toBe(60);
});

it('never moves a tick back for a sync page that was overtaken', async () => {
  const {ana, ben, cleo} = await groupOnPhone();
  await ana.send('Hello');
  const message = await ben.socket.next('message.new');
  ana.phone.session.http.interceptors.response.use(async stalePage => {
    await Promise.all([ben.read(message), cleo.read(message)]);
    await ana.until(row => row?.lastMessage?.tick === 'read');
    return stalePage;
  });

  await ana.messenger.sync();

  expect(ana.row!.lastMessage!.tick).toBe('read');
});

it('keeps any text unchanged, in a message and in a draft', async () => {
  const text = ' a\0b half \uD83D "quoted" \\u0041 e\u0301 👨‍👩‍👧 שלום\r\n';
  const {ana} = await groupOnPhone();
  await ana.messenger.saveDraft(ana.id, text);
  await ana.send(text);
  await ana.until(row => row?.lastMessage?.seq);

  await ana.restart();

  expect(ana.row).toMatchObject({draft: text, lastMessage: {body: text}});
});

it('announces an arrival once, though a sync brings it again', async () => {
  const {ana, ben} = await groupOnPhone();
  const arrived: ChatMessage[] = [];
  ana.messenger.on('arrived', messages => arrived.push(...messages));

  await ben.say('Hello');
  await ana.sees('Hello');
  await ana.reconnect();

  expect(arrived).toMatchObject([{body: 'Hello'}]);
});

it('starts afresh with a server that was restored from a backup, and keeps what is unsent', async () => {
  const {workplace, ana, message} = await withMessage('Lost with the old server');
  ana.goOffline();
  await ana.send('Still to go');
  await ana.restart();
  await workplace.server.services.db.Message.destroy({where: {id: message.id}});
  await writeRecord(ana.phone.session.db, 'chats', {cursor: '1.1', hasCaughtUp: true});
  await ana.restart();

  await ana.reconnect();

  await ana.sees('Still to go');
  expect((await ana.open()).messages).toMatchObject([{body: 'Still to go'}]);
});

describe('a deleted message', () => {
  it('is gone from the preview, the unread count, search and every table', async () => {
    const {ana, ben, message} = await withMessage('the secret');

    await ben.remove(message);

    await ana.until(row => row?.lastMessage?.deletedAt);
    const {db} = ana.phone.session;
    const tables = await db.all<{name: string}>(
      `SELECT name FROM sqlite_master WHERE type = 'table'`,
    );
    const rows = await Promise.all(tables.map(({name}) => db.all(`SELECT * FROM ${name}`)));
    expect(ana.row).toMatchObject({unreadCount: 0, lastMessage: {body: null}});
    expect(await ana.messenger.search('secret')).toEqual([]);
    expect(JSON.stringify(rows)).not.toContain('secret');
  });

  it('is not brought back by a sync page that was overtaken', async () => {
    const {ana, ben, message} = await withMessage('the secret');
    ana.phone.session.http.interceptors.response.use(async stalePage => {
      await ben.remove(message);
      await ana.until(row => row?.lastMessage?.deletedAt);
      return stalePage;
    });

    await ana.messenger.sync();

    expect(ana.row!.lastMessage!.body).toBeNull();
  });

  it('needs a connection', async () => {
    const {ana} = await groupOnPhone();
    const id = await ana.send('Oops');
    await ana.sees('Oops');
    ana.goOffline();

    await expect(ana.messenger.deleteForEveryone(id)).rejects.toMatchObject({
      refusal: {message: 'No connection'},
    });
  });
});

it.each([
  ['pena', 'Ask Darío Peña'],
  ['SØREN', 'Sorensen has the key'],
  ['4471 box', 'Box MSCU4471230 is damaged'],
  ['起重机', '三号起重机已锁定'],
  ['100%', 'The tank is 100% full'],
])('finds "%s" in "%s"', async (typed, body) => {
  const {ana, ben} = await withMessage(body);
  await ben.say('Something else, at 1000');
  await ana.sees('Something else, at 1000');

  expect(await ana.messenger.search(typed)).toMatchObject([{body}]);
});

describe('a thread', () => {
  it('opens at the first unread message, however far back', async () => {
    const {ana, ben} = await withHistory(1);
    ana.goOffline();
    const unread = await ben.count(80);
    await ana.reconnect();

    expect(await ana.open()).toMatchObject({firstUnreadId: unread[0]!.id, hasNewer: true});
  });

  it('marks the first message that arrived while it was open in a pocket', async () => {
    const {ana, ben} = await withHistory(1);
    await ana.open();
    ana.phone.services.foreground.set(false);

    const first = await ben.say('Gate 3 is shut');
    await ben.say('Use gate 4');

    await ana.sees('Use gate 4');
    expect(ana.thread.firstUnreadId).toBe(first.id);
  });

  it('jumps from a search result to the latest', async () => {
    const {ana, sent} = await withHistory(60);
    await ana.open(sent[0]!.id);

    await ana.messenger.threads.showLatest(ana.id);

    expect(ana.thread.messages.at(-1)!.body).toBe('59');
    expect(ana.thread).toMatchObject({hasOlder: true, hasNewer: false});
  });

  it('fetches the older pages that a new phone was not sent', async () => {
    const {anasNewPhone, sent} = await withHistory(60);
    const tablet = await anasNewPhone();
    expect((await tablet.open()).messages).toHaveLength(50);

    await tablet.messenger.threads.loadOlder(tablet.id);

    expect(tablet.thread.messages.map(({id}) => id)).toEqual(sent.map(({id}) => id));
    expect(tablet.thread.hasOlder).toBe(false);
  });
});
