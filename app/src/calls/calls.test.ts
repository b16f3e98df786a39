import {CALL_RECONNECT_MS, FRAME_MS, SECOND_MS} from '@earshot/protocol';

import {
  anaAndBen,
  anaRingingBen,
  anaTalkingToBen,
  callOn,
  hears,
  reaches,
  roundTrip,
  speak,
} from '../../testing/calls';
import {type Phone, phoneOf} from '../../testing/phone';
import {selectCall, selectIsCallLinkWeak} from '../redux/callSlice';
import {selectIsOffline} from '../redux/connectionSlice';
import {PROBE_TIMEOUT_MS} from '../socket/socket';
import {levelOf} from '../voice/samples';
import type {ConnectedCall} from './callMachine';
import {HUNG_UP_SHOWN_MS} from './endedCalls';
import {MAX_UNACKNOWLEDGED_MS} from './uplinkWindow';

function seesPeer(phone: Phone, matches: (peer: ConnectedCall['peer']) => boolean) {
  return phone.until(state => matches((selectCall(state) as ConnectedCall).peer));
}

function nextCallState(phone: Phone) {
  return new Promise(resolve => phone.session.socket.on('call.state', resolve));
}

describe('ringing', () => {
  it('plays the ringtone to the callee and a ringback to the caller', async () => {
    const {ana, ben} = await anaRingingBen();

    expect(ben.services.audio.session.isRinging()).toBe(true);
    expect(levelOf(ana.services.audio.speaker.play(500))).toBeGreaterThan(0);
  });

  it('keeps the callee’s microphone closed', async () => {
    const {ben} = await anaRingingBen();

    expect(ben.services.audio.microphone.isOpen()).toBe(false);
  });

  it('stops when the caller gives up', async () => {
    const {ana, ben} = await anaRingingBen();

    ana.session.calls.hangUp();

    await reaches(ben, 'idle');
    expect(ben.services.audio.session.isRinging()).toBe(false);
  });

  it('stops on one phone when the other answers', async () => {
    const {workplace, ben} = await anaRingingBen();
    const tablet = await phoneOf(workplace, await workplace.people[1].onAnotherPhone());
    await reaches(tablet, 'incoming');

    await ben.session.calls.accept();

    await reaches(tablet, 'idle');
    expect(tablet.services.audio.session.isRinging()).toBe(false);
  });

  it('is skipped when two people call each other at once', async () => {
    const {ana, ben} = await anaAndBen();

    await Promise.all([
      ana.session.calls.place(ben.session.employeeId),
      ben.session.calls.place(ana.session.employeeId),
    ]);

    await Promise.all([reaches(ana, 'connected'), reaches(ben, 'connected')]);
    expect(await hears(ben, ana)).toBe(true);
  });
});

describe('talking', () => {
  it('carries speech both ways', async () => {
    const {ana, ben} = await anaTalkingToBen();

    expect([await hears(ben, ana), await hears(ana, ben)]).toEqual([true, true]);
  });

  it('sends nothing while muted', async () => {
    const {ana, ben} = await anaTalkingToBen();

    ana.session.calls.setMuted(true);

    expect(await hears(ben, ana)).toBe(false);
  });

  it('drops speech that a slow link has no room for', async () => {
    const {ana, ben} = await anaTalkingToBen();
    const received = jest.fn();
    ben.session.socket.on('audio', received);

    speak(ana, 800);

    await roundTrip(ana);
    await roundTrip(ben);
    expect(received).toHaveBeenCalledTimes(MAX_UNACKNOWLEDGED_MS / FRAME_MS);
    expect(selectIsCallLinkWeak(ana.state)).toBe(true);
  });

  it('is held during a cellular call', async () => {
    const {ana, ben} = await anaTalkingToBen();

    ana.services.audio.session.raise('interrupted');

    await seesPeer(ben, peer => peer.microphone === 'held');
    expect(ana.services.audio.microphone.isOpen()).toBe(false);
  });

  it('carries on after a cellular call', async () => {
    const {ana, ben} = await anaTalkingToBen();
    ana.services.audio.session.raise('interrupted');
    await seesPeer(ben, peer => peer.microphone === 'held');

    ana.services.audio.session.raise('interruptionEnded');

    expect(await hears(ben, ana)).toBe(true);
  });

  it('keeps none of what was said during a cellular call', async () => {
    const {ana, ben} = await anaTalkingToBen();

    ana.services.audio.session.raise('interrupted');

    expect(await hears(ana, ben)).toBe(false);
  });

  it('hears the other side again after a cellular call', async () => {
    const {ana, ben} = await anaTalkingToBen();
    ana.services.audio.session.raise('interrupted');

    ana.services.audio.session.raise('interruptionEnded');

    expect(await hears(ana, ben)).toBe(true);
  });

  it('leaves the loudspeaker when a headset is unplugged', async () => {
    const {ana} = await anaTalkingToBen();
    ana.session.calls.setLoudspeaker(true);

    ana.services.audio.session.raise('headsetUnplugged');

    expect(ana.services.audio.session.isOnLoudspeaker()).toBe(false);
  });
});

describe('losing the link', () => {
  it('resumes both ways after a change of network', async () => {
    const {ana, ben} = await anaTalkingToBen();

    ana.services.network.set({isWifi: false});

    await nextCallState(ana);
    expect([await hears(ben, ana), await hears(ana, ben)]).toEqual([true, true]);
  });

  it('reconnects with no timers running, as when the screen is off', async () => {
    const {ana} = await anaTalkingToBen();
    ana.services.network.cutLink();
    await ana.until(selectIsOffline);

    speak(ana, SECOND_MS);

    expect(await nextCallState(ana)).toMatchObject({state: 'connected'});
  });

  it('gives up a link that has fallen silent', async () => {
    const {ana} = await anaTalkingToBen();

    speak(ana, SECOND_MS);
    ana.services.clock.advance(PROBE_TIMEOUT_MS);

    expect(selectIsOffline(ana.state)).toBe(true);
  });

  it('passes on a hang-up that was made offline', async () => {
    const {ana, ben} = await anaTalkingToBen();
    ana.services.network.set({isConnected: false});
    ana.session.calls.hangUp();

    ana.services.network.set({isConnected: true});

    await reaches(ben, 'ended');
    expect(callOn(ben)).toMatchObject({outcome: 'hungUp'});
  });

  it('passes on a decline that was made offline', async () => {
    const {ana, ben} = await anaRingingBen();
    ben.services.network.set({isConnected: false});
    ben.session.calls.hangUp();

    ben.services.network.set({isConnected: true});

    await reaches(ana, 'ended');
    expect(callOn(ana)).toMatchObject({outcome: 'declined'});
  });

  it('learns that the other side hung up meanwhile', async () => {
    const {ana, ben} = await anaTalkingToBen();
    ana.services.network.set({isConnected: false});
    ben.session.calls.hangUp();
    await nextCallState(ben);

    ana.services.network.set({isConnected: true});

    await reaches(ana, 'ended');
    expect(callOn(ana)).toMatchObject({outcome: 'hungUp'});
  });

  it('ends the call, and does not listen in, when the app is started again', async () => {
    const {ana, ben} = await anaTalkingToBen();

    const anaAgain = await ana.restart();

    await reaches(ben, 'ended');
    expect(anaAgain.services.audio.microphone.isOpen()).toBe(false);
  });
});

describe('ending', () => {
  const ENDINGS: Record<string, (phone: Phone) => void> = {
    hungUp: phone => phone.session.calls.hangUp(),
    microphoneFailed: phone => phone.services.audio.microphone.fail(new Error('Taken')),
    connectionLost({services}) {
      services.network.set({isConnected: false});
      services.clock.advance(CALL_RECONNECT_MS);
    },
  };

  it.each(Object.keys(ENDINGS))('lets go of the audio after %s', async outcome => {
    const {ana, ben} = await anaTalkingToBen();
    const {microphone, speaker, session} = ana.services.audio;

    ENDINGS[outcome](ana);

    await roundTrip(ben);
    speaker.play(SECOND_MS);
    expect(callOn(ana)).toMatchObject({phase: 'ended', outcome});
    expect([microphone.isOpen(), speaker.isOpen(), session.currentUse()]).toEqual([
      false,
      false,
      null,
    ]);
  });

  it('clears an ordinary ending away by itself', async () => {
    const {ana} = await anaTalkingToBen();
    ana.session.calls.hangUp();

    ana.services.clock.advance(HUNG_UP_SHOWN_MS);

    expect(callOn(ana)).toEqual({phase: 'idle'});
  });

  it('says at once that a phone with no network cannot call', async () => {
    const {ana, ben} = await anaAndBen();
    ana.services.network.set({isConnected: false});

    await ana.session.calls.place(ben.session.employeeId);

    expect(callOn(ana)).toMatchObject({phase: 'ended', outcome: 'offline'});
  });
});
