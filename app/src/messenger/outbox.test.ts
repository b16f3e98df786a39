import {GROUP_TOO_LARGE, TEXT_TOO_LONG} from '@earshot/protocol';

import {type PhoneChat, groupOnPhone} from '../../testing/messenger';
import {Refused} from '../apis/failure';
import {GIVE_UP_AFTER_MS} from './outbox';
import {retryDelayMs} from './retryDelay';

const PHOTO = {fileName: 'crane.jpg', mime: 'image/jpeg', sizeBytes: 10, hasThumbnail: false};

const bodiesOf = (messages: {body: string | null}[]) => messages.map(({body}) => body);

/** Queues a photo whose upload hangs until the answer is called to refuse it. */
async function sendSlowPhoto(chat: PhoneChat): Promise<() => void> {
  let refuse = () => {};
  const upload = new Promise<string>((_resolve, reject) => {
    refuse = () => reject(new Refused({code: 'gone', message: 'The file is gone'}));
  });
  jest.spyOn(chat.phone.session.media, 'upload').mockReturnValue(upload);
  await chat.messenger.send({conversationId: chat.id, kind: 'image', payload: PHOTO});
  return refuse;
}

async function failAfterADay(chat: PhoneChat, body: string): Promise<string> {
  chat.goOffline();
  const id = await chat.send(body);
  await chat.phone.kill();
  chat.phone.services.clock.advance(GIVE_UP_AFTER_MS - 1);
  await chat.restart();
  chat.phone.services.clock.advance(1);
  await chat.until(row => row?.lastMessage?.localState === 'failed');
  return id;
}

it('waits 2, 4, 8 and at most 60 seconds between tries', () => {
  const seconds = [0, 1, 2, 3, 4, 5, 2000].map(tries => retryDelayMs(tries) / 1000);

  expect(seconds).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

it('sends what was written offline once and in order, though the app was killed', async () => {
  const {ana, ben} = await groupOnPhone();
  ana.goOffline();
  await ana.send('First');
  await ana.send('Second');
  await ana.restart();

  await ana.reconnect();

  await ana.sees('Second');
  expect(bodiesOf(await ben.socket.all('message.new'))).toEqual(['First', 'Second']);
});

it('counts what is unsent', async () => {
  const {ana} = await groupOnPhone();
  await ana.send('Sent');
  await ana.sees('Sent');
  ana.goOffline();

  await ana.send('Waiting');

  expect(await ana.messenger.countUnsent()).toBe(1);
});

it('tries again when an acknowledgement is lost, and the message is not doubled', async () => {
  const {ana, ben} = await groupOnPhone();
  ana.lostEvents.add('message.ack');
  await ana.send('Once');
  await ben.socket.next('message.new');
  await ben.say('Heard');
  await ana.until(row => row?.unreadCount);
  ana.lostEvents.clear();

  ana.phone.services.clock.advance(retryDelayMs(0));

  await ana.sees('Heard');
  expect(bodiesOf((await ana.open()).messages)).toEqual(['Once', 'Heard']);
});

it('never sends a message by itself once it has failed after 24 hours', async () => {
  const {ana, ben} = await groupOnPhone();
  await failAfterADay(ana, 'Stale');

  await ana.reconnect();
  await ana.send('Fresh');

  await ben.socket.next('message.new');
  expect(bodiesOf(await ben.history())).toEqual(['Fresh']);
});

it('sends a failed message on Retry', async () => {
  const {ana, ben} = await groupOnPhone();
  const id = await failAfterADay(ana, 'Stale');
  await ana.reconnect();

  await ana.messenger.retry(id);

  expect(await ben.socket.next('message.new')).toMatchObject({id, body: 'Stale'});
});

it('fails a refused message with its reason, and goes on to the next', async () => {
  const {ana, ben} = await groupOnPhone();
  const attachmentId = ana.phone.services.random.uuid();

  await ana.messenger.send({conversationId: ana.id, kind: 'image', payload: PHOTO, attachmentId});
  await ana.send('Next');

  expect((await ben.socket.next('message.new')).body).toBe('Next');
  expect((await ana.open()).messages).toContainEqual(
    expect.objectContaining({localState: 'failed', failure: 'That attachment was not found'}),
  );
});

it('holds a text back until the photo before it has been dealt with', async () => {
  const {ana, ben} = await groupOnPhone();
  const refuseUpload = await sendSlowPhoto(ana);
  await ana.send('See the crack?');
  await ben.say('Meanwhile');
  await ana.until(row => row?.unreadCount);

  refuseUpload();

  await ben.socket.next('message.new');
  expect(bodiesOf(await ben.history())).toEqual(['Meanwhile', 'See the crack?']);
});

it('lets the text go when the photo before it is cancelled', async () => {
  const {ana, ben} = await groupOnPhone();
  await sendSlowPhoto(ana);
  const photoId = ana.row!.lastMessage!.id;
  await ana.send('Never mind');

  await ana.messenger.discard(photoId);

  expect((await ben.socket.next('message.new')).body).toBe('Never mind');
});

it('does not hold up another chat for an upload', async () => {
  const {ana, ben} = await groupOnPhone();
  await sendSlowPhoto(ana);
  const conversationId = await ana.messenger.openDirect(ben.id);

  await ana.messenger.send({conversationId, kind: 'text', body: 'Elsewhere'});

  expect((await ben.socket.next('message.new')).body).toBe('Elsewhere');
});

it('starts a direct chat offline', async () => {
  const {ana, ben} = await groupOnPhone();
  ana.goOffline();
  const conversationId = await ana.messenger.openDirect(ben.id);
  await ana.messenger.send({conversationId, kind: 'text', body: 'Hello'});

  await ana.reconnect();

  expect(await ben.socket.next('message.new')).toMatchObject({conversationId, body: 'Hello'});
});

it('keeps a message in sight, failed, when its sender has left the group meanwhile', async () => {
  const {ana} = await groupOnPhone();
  ana.goOffline();
  await ana.send('Too late');
  await ana.person.post(`/conversations/${ana.id}/leave`);

  await ana.reconnect();

  await ana.until(row => row?.lastMessage?.failure);
  expect(ana.row).toMatchObject({memberIds: [], lastMessage: {body: 'Too late'}});
});

describe('a message that was stored unacknowledged before its sender left', () => {
  async function leftAfterLostAcknowledgement() {
    const group = await groupOnPhone();
    const {ana, ben} = group;
    ana.lostEvents.add('message.ack');
    await ana.send('Goodbye');
    await ben.socket.next('message.new');
    ana.goOffline();
    ana.lostEvents.clear();
    await ana.person.post(`/conversations/${ana.id}/leave`);
    return group;
  }

  it('goes with the chat', async () => {
    const {ana} = await leftAfterLostAcknowledgement();

    await ana.reconnect();

    await ana.until(row => !row);
    expect(await ana.messenger.countUnsent()).toBe(0);
  });

  it('holds up nothing once they are added again', async () => {
    const {ana, ben} = await leftAfterLostAcknowledgement();
    await ben.add(ana.person.id);
    await ana.reconnect();

    await ana.send('Back again');

    expect((await ben.socket.next('message.new')).body).toBe('Back again');
  });
});

it('makes one group when Create is pressed again after a lost answer', async () => {
  const {ana, ben, cleo} = await groupOnPhone();
  const {http} = ana.phone.session;
  const create = () => ana.messenger.createGroup('Yard', [ben.id, cleo.id]);
  const losing = http.interceptors.response.use(answer =>
    answer.config.method === 'post' ? Promise.reject(new Error('Lost')) : answer,
  );
  await expect(create()).rejects.toThrow('Lost');
  http.interceptors.response.eject(losing);

  await create();

  const {conversations} = await ben.sync();
  expect(conversations.filter(({title}) => title === 'Yard')).toHaveLength(1);
});

it('refuses a text over 4,000 characters, and keeps the draft', async () => {
  const {ana} = await groupOnPhone();
  const text = 'x'.repeat(4001);
  await ana.messenger.saveDraft(ana.id, text);

  await expect(ana.send(text)).rejects.toMatchObject({refusal: {message: TEXT_TOO_LONG}});

  expect(ana.row).toMatchObject({draft: text, lastMessage: null});
});

it('refuses a group of over 500 without asking the server', async () => {
  const {ana} = await groupOnPhone();
  ana.goOffline();
  const otherIds = Array.from({length: 500}, () => ana.phone.services.random.uuid());

  await expect(ana.messenger.createGroup('Everyone', otherIds)).rejects.toMatchObject({
    refusal: {message: GROUP_TOO_LARGE},
  });
});
