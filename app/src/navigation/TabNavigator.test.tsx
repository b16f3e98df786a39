import {screen, userEvent} from '@testing-library/react-native';

import {phoneOf} from '../../testing/phone';
import {workplaceOf} from '../../testing/realServer';
import {renderApp} from '../../testing/renderApp';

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

it('says when the phone is offline', async () => {
  const phone = await openApp();

  phone.services.network.set({isConnected: false});

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});
