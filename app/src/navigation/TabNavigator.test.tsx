import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter} from 'react-native';

import {phoneOf} from '../../testing/phone';
import {workplaceOf} from '../../testing/realServer';
import {renderApp} from '../../testing/renderApp';
import {sequences} from '../../testing/speech';
import {anaOnChannel, transmitNumbered} from '../../testing/walkieTalkie';

async function openApp() {
  const workplace = await workplaceOf(1);
  const phone = await phoneOf(workplace, workplace.people[0]);
  renderApp(phone);
  return phone;
}

it.each(['Chats', 'Directory', 'Walkie-talkie', 'Map'])('opens the %s tab', async name => {
  await openApp();

  await userEvent.press(await screen.findByRole('tab', {name}));

  expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
});

it('counts on the Walkie-talkie tab what was said while there was no signal', async () => {
  const {ana, ben} = await anaOnChannel();
  ana.services.network.set({isConnected: false});
  await transmitNumbered(ben, sequences(10));
  renderApp(ana);

  ana.services.network.set({isConnected: true});

  const tab = await screen.findByRole('tab', {name: 'Walkie-talkie'});
  await waitFor(() => expect(tab).toHaveAccessibilityValue({text: '1 missed'}));
});

it('counts nothing on the tab for a channel that is switched off', async () => {
  const {ana, ben} = await anaOnChannel({isListening: false});
  await transmitNumbered(ben, sequences(10));
  renderApp(ana);
  const tab = await screen.findByRole('tab', {name: 'Walkie-talkie'});

  await userEvent.press(tab);

  await screen.findByText('1 missed');
  expect(tab).not.toHaveAccessibilityValue({text: '1 missed'});
});

it('says when the phone is offline', async () => {
  const phone = await openApp();

  phone.services.network.set({isConnected: false});

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});

it('has a screen reader say that the phone is offline', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const phone = await openApp();

  phone.services.network.set({isConnected: false});

  await waitFor(() => expect(announce).toHaveBeenCalledWith(expect.stringMatching(/offline/)));
});

it("closes a sheet on Android's back button, and stays on its screen", async () => {
  await openApp();
  await userEvent.press(await screen.findByRole('button', {name: 'Settings'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  await screen.findByRole('heading', {name: 'Sign out?'});

  DeviceEventEmitter.emit('hardwareBackPress');

  await waitFor(() => expect(screen.queryByRole('heading', {name: 'Sign out?'})).toBeNull());
  expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});
