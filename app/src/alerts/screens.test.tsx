import {render, screen, waitFor} from '@testing-library/react-native';

import {noticesOn, pressNotice, sendToBackground} from '../../testing/alerts';
import {anaRingingBen} from '../../testing/calls';
import {groupOnPhone} from '../../testing/messenger';
import {renderApp} from '../../testing/renderApp';
import {heading, press} from '../../testing/screenActions';
import {anaOnChannel} from '../../testing/walkieTalkie';
import {App} from '../App';
import {LockScreenCall} from '../navigation/LockScreenCall';

describe('a tapped notification', () => {
  it('opens its chat from a cold start', async () => {
    const {ana, ben} = await groupOnPhone();
    await ana.phone.kill();
    await ben.say('Gate 3 is shut');

    void pressNotice(ana.phone, {kind: 'chat', id: ana.id});
    await ana.restart();
    renderApp(ana.phone);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(await screen.findByText('Gate 3 is shut')).toBeOnTheScreen();
  });

  it('opens the channel of an emergency', async () => {
    const {ana, channelId} = await anaOnChannel({isListening: false});
    renderApp(ana);

    await pressNotice(ana, {kind: 'emergency', id: channelId});

    expect(await heading('Quay 4')).toBeOnTheScreen();
  });
});

describe('the chat on screen', () => {
  async function inTheChat() {
    const {ana, ben} = await groupOnPhone();
    renderApp(ana.phone);
    await press(/Night shift/);
    await screen.findByLabelText('Message');
    return {phone: ana.phone, ben};
  }

  it('gets no notification', async () => {
    const {phone, ben} = await inTheChat();
    const show = jest.spyOn(phone.services.alerts.tray, 'show');

    await ben.say('Hello');

    await noticesOn(phone);
    expect(show).not.toHaveBeenCalled();
  });

  it('gets them again once it is left', async () => {
    const {phone, ben} = await inTheChat();
    await press('Back');

    await ben.say('Hello');

    expect(await noticesOn(phone)).toHaveLength(1);
  });
});

describe('a call over the lock screen', () => {
  async function ringingOverLockScreen() {
    const {ana, ben} = await anaRingingBen();
    const {callWindow} = ben.services.alerts;
    await sendToBackground(ben);
    callWindow.set(true);
    render(
      <App runtime={ben.runtime}>
        <LockScreenCall />
      </App>,
    );
    await heading('Ana Costa');
    return {ana, callWindow};
  }

  it('offers Decline and Accept, and nothing else', async () => {
    await ringingOverLockScreen();

    expect(screen.getAllByRole('button')).toHaveLength(2);
    expect(screen.getAllByRole('button', {name: /Decline|Accept/})).toHaveLength(2);
  });

  it('is taken without unlocking', async () => {
    await ringingOverLockScreen();

    await press('Accept');

    expect(await screen.findByText('0:00')).toBeOnTheScreen();
  });

  it('asks for the phone to be unlocked when it is minimised', async () => {
    const {callWindow} = await ringingOverLockScreen();
    await press('Accept');

    await press('Minimise call');

    await waitFor(() => expect(callWindow.hasAskedToUnlock).toBe(true));
  });

  it('closes its window when it ends', async () => {
    const {ana, callWindow} = await ringingOverLockScreen();

    ana.session.calls.hangUp();

    await waitFor(() => expect(callWindow.isInFront()).toBe(false));
  });
});
