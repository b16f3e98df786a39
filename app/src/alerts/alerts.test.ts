import {randomUUID} from 'node:crypto';

import type {Subject} from '@earshot/protocol';

import {noticesOn, pressNotice, sendToBackground, showPush, suspend} from '../../testing/alerts';
import {anaAndBen, anaRingingBen, anaTalkingToBen, callOn, reaches} from '../../testing/calls';
import type {Phone} from '../../testing/phone';
import {anaOnChannel} from '../../testing/walkieTalkie';
import type {LiveCall} from '../calls/callMachine';
import {settingsChanged} from '../redux/settingsSlice';
import {alertDismissed, selectTalkAlerts} from '../redux/talkSlice';

const subjectOfCall = (phone: Phone): Subject => ({
  kind: 'call',
  id: (callOn(phone) as LiveCall).callId,
});
const dutyOn = (phone: Phone) => phone.services.alerts.service.duty;

async function dial(caller: Phone, callee: Phone) {
  await caller.session.calls.place(callee.session.employeeId);
  await reaches(caller, 'ringing');
  return subjectOfCall(caller);
}

async function ringingInBensPocket() {
  const {ana, ben} = await anaAndBen();
  await sendToBackground(ben);
  const call = await dial(ana, ben);
  await reaches(ben, 'incoming');
  return {ana, ben, call};
}

describe('a call', () => {
  it('shows as a notification on a phone in a pocket', async () => {
    const {ben, call} = await ringingInBensPocket();

    expect(await noticesOn(ben)).toEqual([
      {subject: call, title: 'Ana Costa', lines: ['Incoming call'], arrival: 'sounding'},
    ]);
  });

  it('shows none while the app is in front', async () => {
    const {ben} = await anaRingingBen();

    expect(await noticesOn(ben)).toEqual([]);
  });

  it('leaves only "Missed call" when the caller gives up', async () => {
    const {ana, ben} = await ringingInBensPocket();

    ana.session.calls.hangUp();

    await reaches(ben, 'idle');
    expect(await noticesOn(ben)).toMatchObject([{title: 'Ana Costa', lines: ['Missed call']}]);
  });

  it('is accepted from its notification', async () => {
    const {ana, ben, call} = await ringingInBensPocket();

    await pressNotice(ben, call, 'accept');

    await reaches(ana, 'connected');
    expect(await noticesOn(ben)).toEqual([]);
  });

  it('is declined from its notification', async () => {
    const {ana, ben, call} = await ringingInBensPocket();

    await pressNotice(ben, call, 'decline');

    await reaches(ana, 'ended');
    expect(callOn(ana)).toMatchObject({outcome: 'declined'});
  });

  it('is not accepted from the notification of an earlier call', async () => {
    const {ben} = await ringingInBensPocket();

    await pressNotice(ben, {kind: 'call', id: randomUUID()}, 'accept');

    expect(await noticesOn(ben)).toMatchObject([{lines: ['Incoming call']}]);
  });

  it('rings a suspended phone that its push wakes', async () => {
    const {ana, ben} = await anaAndBen();
    await suspend(ben);
    const call = await dial(ana, ben);

    void ben.services.alerts.push.play(call);

    await reaches(ben, 'incoming');
    expect(await noticesOn(ben)).toMatchObject([{subject: call}]);
  });

  it('is accepted from its push while the app is not running', async () => {
    const {ana, ben} = await anaAndBen();
    await suspend(ben);
    const call = await dial(ana, ben);
    await ben.kill();

    void pressNotice(ben, call, 'accept');
    const started = await ben.restart();

    await reaches(started, 'connected');
    expect(subjectOfCall(started)).toEqual(call);
  });

  it('that was over before the app woke loses its push when the app is opened', async () => {
    const {ben} = await anaAndBen();
    await sendToBackground(ben);
    await showPush(ben, {kind: 'call', id: randomUUID()});

    ben.services.foreground.set(true);

    expect(await noticesOn(ben)).toEqual([]);
  });
});

describe('the walkie-talkie', () => {
  it('sounds an emergency, even with notification sounds off', async () => {
    const {ana, ben} = await anaOnChannel({isListening: false});
    ana.runtime.store.dispatch(settingsChanged({notificationSounds: false}));
    await sendToBackground(ana);

    await ben.takeFloor({isEmergency: true});

    expect(await noticesOn(ana)).toMatchObject([
      {title: 'Emergency: Quay 4', lines: ['Ben Okoro called an emergency'], arrival: 'sounding'},
    ]);
  });

  it('takes an emergency away once it has been seen to', async () => {
    const {ana, ben, channelId} = await anaOnChannel();
    await sendToBackground(ana);
    await ben.takeFloor({isEmergency: true});
    await ana.services.alerts.tray.until(notices => notices.length);

    ana.runtime.store.dispatch(alertDismissed(channelId));

    expect(await noticesOn(ana)).toEqual([]);
  });

  it('leaves an emergency to its own bar while the app is in front', async () => {
    const {ana, ben} = await anaOnChannel();

    await ben.takeFloor({isEmergency: true});

    expect(await noticesOn(ana)).toEqual([]);
  });

  it('says who is talking one to one', async () => {
    const {ana, ben} = await anaOnChannel({isListening: false});
    const {channel} = (await ben.person.post('/channels', {employeeId: ana.session.employeeId}))
      .body;
    await sendToBackground(ana);

    ben.socket.send('ptt.join', {channelId: channel.id});
    ben.socket.send('ptt.press', {channelId: channel.id});

    await ana.until(state => selectTalkAlerts(state).length);
    expect(await noticesOn(ana)).toMatchObject([
      {subject: {kind: 'talk', id: channel.id}, title: 'Ben Okoro'},
    ]);
  });
});

describe('the foreground service', () => {
  it('holds the connection from signing in', async () => {
    const {ana} = await anaAndBen();

    expect(dutyOn(ana)).toMatchObject({jobs: ['connection'], title: 'You are reachable'});
  });

  it('says so when there is no connection', async () => {
    const {ana} = await anaAndBen();

    await suspend(ana);

    expect(dutyOn(ana)?.title).toBe('Waiting for a connection');
  });

  it('stops when Stay reachable is switched off', async () => {
    const {ana} = await anaAndBen();

    ana.runtime.store.dispatch(settingsChanged({stayReachable: false}));

    expect(dutyOn(ana)).toBeNull();
  });

  it('stops on signing out', async () => {
    const {ana} = await anaAndBen();

    await ana.runtime.account.signOut();

    expect(dutyOn(ana)).toBeNull();
  });

  it('is not started from the background', async () => {
    const {ana} = await anaAndBen();
    await sendToBackground(ana);

    expect(dutyOn(await ana.restart())).toBeNull();
  });

  it('keeps a channel playing, even with Stay reachable off', async () => {
    const {ana} = await anaOnChannel();

    ana.runtime.store.dispatch(settingsChanged({stayReachable: false}));

    expect(dutyOn(ana)).toEqual({jobs: ['listening'], title: 'Quay 4', body: 'Listening'});
  });

  it('keeps the microphone when a call goes into a pocket', async () => {
    const {ben} = await anaTalkingToBen();

    await sendToBackground(ben);

    expect(dutyOn(ben)?.jobs).toEqual(['call', 'microphone']);
  });

  it('does not ask for the microphone from the background', async () => {
    const {ben} = await ringingInBensPocket();

    await ben.session.calls.accept();

    expect(dutyOn(ben)?.jobs).toEqual(['call']);
  });

  it('takes the microphone for a call that is accepted over the lock screen', async () => {
    const {ben} = await ringingInBensPocket();
    ben.services.alerts.callWindow.set(true);

    await ben.session.calls.accept();

    expect(dutyOn(ben)?.jobs).toEqual(['call', 'microphone']);
  });

  it('gives the microphone back when its End call button is pressed', async () => {
    const {ben} = await anaTalkingToBen();
    await sendToBackground(ben);

    await pressNotice(ben, subjectOfCall(ben), 'end');

    expect(dutyOn(ben)?.jobs).toEqual(['connection']);
  });
});
