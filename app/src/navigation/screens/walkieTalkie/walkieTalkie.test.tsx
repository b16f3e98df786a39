import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {renderApp} from '../../../../testing/renderApp';
import {sequences} from '../../../../testing/speech';
import {
  anaOnChannel,
  sounds,
  talkReaches,
  transmitNumbered,
} from '../../../../testing/walkieTalkie';
import {RELEASE_TAIL_MS} from '../../../walkieTalkie/transmitter';
import {EMERGENCY_HOLD_MS} from './components/EmergencyButton';

const button = (name: string | RegExp) => screen.findByRole('button', {name});
const openTab = async (name: string) => userEvent.press(await screen.findByRole('tab', {name}));

async function onTheTab() {
  const scene = await anaOnChannel({isListening: false});
  renderApp(scene.ana);
  await openTab('Walkie-talkie');
  return scene;
}

async function onTheChannel() {
  const scene = await onTheTab();
  await userEvent.press(await button(/Quay 4/));
  await screen.findByText('Channel is clear');
  await scene.settle();
  return scene;
}

async function holdTalk() {
  fireEvent(await button('Talk'), 'pressIn');
  await screen.findByText('On air');
}

it('acceptance check 6: pressing Talk while another member holds it gives the busy tone and their name', async () => {
  const {ana, ben} = await onTheChannel();
  await ben.takeFloor();

  fireEvent(await button('Talk'), 'pressIn');

  await talkReaches(ana, 'stopped');
  expect(sounds(ana, 'busy')).toBe(true);
  expect(await screen.findByText('Ben Okoro is speaking')).toBeOnTheScreen();
});

it('shows on the tab who is speaking on a channel that is switched off', async () => {
  const {ben} = await onTheTab();

  await ben.takeFloor();

  expect(await button(/Ben Okoro is speaking/)).toBeOnTheScreen();
});

it('shows the live bar on other screens once Listen is on', async () => {
  const {ben, settle} = await onTheTab();
  await userEvent.press(await screen.findByRole('switch', {name: 'Listen to Quay 4'}));
  await openTab('Chats');
  await settle();

  await transmitNumbered(ben, sequences(10));

  expect(await button('Quay 4, Ben Okoro is speaking')).toBeOnTheScreen();
});

it('switches Listen off on Leave', async () => {
  await onTheChannel();

  await userEvent.press(await button('Leave'));

  expect(await screen.findByRole('switch', {name: 'Listen to Quay 4'})).not.toBeChecked();
});

it('ends the transmission when the screen is left', async () => {
  const {ana, ben} = await onTheChannel();
  await holdTalk();

  await userEvent.press(await button('History'));

  await ben.floorFreed();
  expect(ana.services.audio.microphone.isOpen()).toBe(false);
});

it('moves the sound to the earpiece only until the screen is left', async () => {
  const {ana} = await onTheChannel();
  const {session} = ana.services.audio;
  await userEvent.press(await screen.findByRole('switch', {name: 'Speaker'}));
  const onTheScreen = session.currentUse();

  await userEvent.press(await button('Back'));

  await waitFor(() => expect([onTheScreen, session.currentUse()]).toEqual(['call', 'listening']));
});

it('lets a screen reader start and stop with a tap each', async () => {
  const {ana} = await onTheChannel();
  fireEvent(await button('Talk'), 'accessibilityTap');
  await screen.findByText('On air');

  fireEvent(await button('Talk'), 'accessibilityTap');
  ana.services.clock.advance(RELEASE_TAIL_MS);

  expect(await screen.findByText('Hold to talk')).toBeOnTheScreen();
});

it('calls an emergency once that button has been held for a second', async () => {
  const {ana, ben} = await onTheChannel();

  fireEvent(await button('Emergency'), 'pressIn');
  ana.services.clock.advance(EMERGENCY_HOLD_MS);

  expect(await ben.socket.next('ptt.alert')).toMatchObject({isEmergency: true});
});

it('calls no emergency on a tap', async () => {
  const {ana, ben, settle} = await onTheChannel();

  await userEvent.press(await button('Emergency'));
  ana.services.clock.advance(EMERGENCY_HOLD_MS);

  await settle();
  expect(await ben.socket.all('ptt.alert')).toHaveLength(0);
});

it('alerts to one-to-one talk, and offers it for replay', async () => {
  const {ana, ben} = await onTheTab();
  const {body} = await ben.person.post('/channels', {employeeId: ana.session.employeeId});
  await ben.turnedTo(body.channel.id).transmit();

  await userEvent.press(await button(/^Ben Okoro, Talked to you/));

  expect(await button('Play 1 missed')).toBeOnTheScreen();
});
