import {waitFor} from '@testing-library/react-native';

import {noticesOn, pressNotice, sendToBackground, showPush, suspend} from '../../testing/alerts';
import {groupOnPhone} from '../../testing/messenger';
import {chatFocused, selectTapped} from '../redux/alertsSlice';
import {selectIsOnline} from '../redux/connectionSlice';
import {settingsChanged} from '../redux/settingsSlice';

async function groupInPocket() {
  const group = await groupOnPhone();
  const {phone, id} = group.ana;
  await sendToBackground(phone);
  return {...group, phone, ...phone.services.alerts, chat: {kind: 'chat', id} as const};
}

async function withOneNotice() {
  const scene = await groupInPocket();
  const message = await scene.ben.say('The code is 4711');
  await scene.tray.until(notices => notices.length);
  return {...scene, message};
}

describe('new messages', () => {
  it('share one notification for their chat', async () => {
    const {phone, cleo, chat} = await withOneNotice();

    await cleo.say('Thanks');

    expect(await noticesOn(phone)).toEqual([
      {
        subject: chat,
        title: 'Night shift',
        subtitle: '2 new messages',
        lines: ['Ben Okoro: The code is 4711', 'Cleo Park: Thanks'],
        arrival: 'sounding',
      },
    ]);
  });

  it('show only the latest five', async () => {
    const {phone, ben} = await groupInPocket();

    await ben.count(7);

    const lines = [2, 3, 4, 5, 6].map(number => `Ben Okoro: ${number}`);
    expect(await noticesOn(phone)).toMatchObject([{subtitle: '7 new messages', lines}]);
  });

  it('are cut short between characters', async () => {
    const {phone, ben} = await groupInPocket();

    await ben.say(`a${'🚧'.repeat(300)}`);

    expect(await noticesOn(phone)).toMatchObject([{lines: [`Ben Okoro: a${'🚧'.repeat(199)}…`]}]);
  });

  it('count on the badge', async () => {
    const {tray} = await withOneNotice();

    expect(tray.badge).toBe(1);
  });

  it('make no sound with notification sounds off', async () => {
    const {phone, ben} = await groupInPocket();
    phone.runtime.store.dispatch(settingsChanged({notificationSounds: false}));

    await ben.say('Hello');

    expect(await noticesOn(phone)).toMatchObject([{arrival: 'silent'}]);
  });

  it('show nothing in a muted chat', async () => {
    const {phone, ana, ben} = await groupInPocket();
    await ana.messenger.setMuted(ana.id, true);

    await ben.say('Hello');

    expect(await noticesOn(phone)).toEqual([]);
  });

  it('show for a chat that was left open in a pocket', async () => {
    const {phone, ana, ben} = await groupInPocket();
    phone.runtime.store.dispatch(chatFocused(ana.id));

    await ben.say('Hello');

    expect(await noticesOn(phone)).toHaveLength(1);
  });

  it('are not what a new phone finds on signing in', async () => {
    const {anasNewPhone} = await withOneNotice();

    const {phone} = await anasNewPhone();

    expect(await noticesOn(phone)).toEqual([]);
  });
});

describe('a chat’s notification', () => {
  async function readElsewhere({ana, message}: Awaited<ReturnType<typeof withOneNotice>>) {
    const socket = await (await ana.person.onAnotherPhone()).connect();
    socket.send('receipt.read', {messageIds: [message.id]});
    await socket.next('receipt.ack');
  }

  it('clears with the badge once the chat is read on another phone', async () => {
    const scene = await withOneNotice();

    await readElsewhere(scene);

    expect(await noticesOn(scene.phone)).toEqual([]);
    expect(scene.tray.badge).toBe(0);
  });

  it('clears when the chat was read while the app was not running', async () => {
    const scene = await withOneNotice();
    await scene.phone.kill();
    await readElsewhere(scene);

    const phone = await scene.phone.restart();

    await phone.until(selectIsOnline);
    expect(await noticesOn(phone)).toEqual([]);
  });

  it('loses a deleted message without sounding again', async () => {
    const {phone, ben, cleo, message} = await withOneNotice();
    await cleo.say('Thanks');
    await noticesOn(phone);

    await ben.remove(message);

    expect(await noticesOn(phone)).toMatchObject([
      {lines: ['Cleo Park: Thanks'], arrival: 'unnoticed'},
    ]);
  });

  it('goes when its only message is deleted', async () => {
    const {phone, ben, message} = await withOneNotice();

    await ben.remove(message);

    expect(await noticesOn(phone)).toEqual([]);
  });

  it('is not brought back by a deletion after it was swiped away', async () => {
    const {phone, ben, cleo, message, tray, chat} = await withOneNotice();
    await cleo.say('Thanks');
    await noticesOn(phone);
    await tray.cancel(chat);

    await ben.remove(message);

    expect(await noticesOn(phone)).toEqual([]);
  });

  it('goes with the badge when the phone is wiped', async () => {
    const {phone, tray} = await withOneNotice();

    await phone.runtime.account.signOut();

    expect([tray.notices, tray.badge]).toEqual([[], 0]);
  });

  it('that started a signed-out app opens nothing for the next employee', async () => {
    const {phone, chat, ben, workplace} = await groupInPocket();
    await phone.runtime.account.signOut();
    void pressNotice(phone, chat);
    const started = await phone.restart();

    const {token, employee} = ben.person;
    await started.runtime.account.signIn(token!, {employee, company: workplace.company});

    expect(selectTapped(started.state)).toBeNull();
  });
});

describe('a push', () => {
  it('gets the words of its message, without a second sound', async () => {
    const {phone, ben, chat, push, tray} = await groupInPocket();
    await suspend(phone);
    await ben.say('Hello');
    await showPush(phone, chat);

    void push.play(chat);

    const notices = await tray.until(([notice]) => notice?.title === 'Night shift');
    expect(notices).toMatchObject([{lines: ['Ben Okoro: Hello'], arrival: 'unnoticed'}]);
  });

  it('gets them too when it comes after its message', async () => {
    const {phone, chat, push} = await withOneNotice();
    await showPush(phone, chat);

    void push.play(chat);

    expect(await noticesOn(phone)).toMatchObject([{lines: ['Ben Okoro: The code is 4711']}]);
  });
});

describe('the system’s token', () => {
  async function registered() {
    const {ana, phone, push, workplace} = await groupInPocket();
    push.token = {platform: 'ios', token: '7f3a'};
    await ana.reconnect();
    const where = {employeeId: ana.person.id};
    const readDevice = () =>
      workplace.server.services.db.PushDevice.findOne({where, raw: true, rejectOnEmpty: true});
    return {phone, readDevice, device: await waitFor(readDevice)};
  }

  it('is registered on connecting', async () => {
    const {device} = await registered();

    expect(device).toMatchObject({platform: 'ios', token: '7f3a', hasSound: true});
  });

  it('is registered again when notification sounds are switched', async () => {
    const {phone, readDevice} = await registered();

    phone.runtime.store.dispatch(settingsChanged({notificationSounds: false}));

    await waitFor(async () => expect(await readDevice()).toMatchObject({hasSound: false}));
  });
});
