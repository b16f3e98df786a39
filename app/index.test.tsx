import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

import './testing/nativeLibraries';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function launch(component = 'main') {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://earshot.example.com/';
  jest.requireActual('./index');
  const [, provideRoot] = registerComponent.mock.calls.findLast(([name]) => name === component)!;
  const Root = provideRoot();
  render(<Root />);
}

it('starts at Sign-in on the real adapters', async () => {
  launch();

  expect(await screen.findByRole('heading', {name: 'Welcome to Earshot'})).toBeOnTheScreen();
});

it('draws nothing over the lock screen without a call', async () => {
  launch();
  await screen.findByRole('heading');

  launch('call');

  expect(screen.queryByText(/./)).toBeNull();
});

it('takes the splash away once there is a screen', async () => {
  launch();

  await screen.findByRole('heading');

  expect(jest.requireMock('expo-splash-screen').hide).toHaveBeenCalled();
});

it('fills in the company ID from the link that started it', async () => {
  jest
    .requireMock('expo-linking')
    .getLinkingURL.mockReturnValue('https://earshot.example.com/join/NORTH123');

  launch();

  expect(await screen.findByDisplayValue('NORTH123')).toBeOnTheScreen();
});
