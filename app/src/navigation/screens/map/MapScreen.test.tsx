import {screen, waitFor} from '@testing-library/react-native';

import {MINUTE_MS} from '@earshot/protocol';

import {directChat, idOf, openChat, threePhones} from '../../../../testing/chatScreens';
import {type Phone, phoneOf} from '../../../../testing/phone';
import {renderApp} from '../../../../testing/renderApp';
import {press} from '../../../../testing/screenActions';
import {selectCall} from '../../../redux/callSlice';
import {selectIsOnline} from '../../../redux/connectionSlice';

const ANAS_PIN = /^Ana Costa/;

async function showMap(phone: Phone) {
  renderApp(phone);
  await press('Map', 'tab');
}

async function anaSharing() {
  const phones = await threePhones();
  await phones.ana.session.location.start(null);
  await waitFor(async () =>
    expect((await phones.admin.get('/locations')).body.locations).toHaveLength(1),
  );
  return phones;
}

it('acceptance check 8: a 15 min share shows a pin to a colleague, and then stops', async () => {
  const {server, ana, ben} = await threePhones();
  await showMap(ana);
  await press('15 min', 'radio');
  await press('Share my location', 'switch');
  await screen.findByRole('button', {name: 'You, Updated just now'});
  screen.unmount();
  await showMap(ben);
  await screen.findByRole('button', {name: ANAS_PIN});

  await server.advance(15 * MINUTE_MS);
  expect(await screen.findByText(/Nobody is sharing/)).toBeOnTheScreen();

  ana.services.clock.advance(15 * MINUTE_MS);
  await waitFor(() => expect(ana.services.places.isTracking).toBe(false));
});

it('says "last seen" under a pin that is over 30 minutes old', async () => {
  const {server, ben} = await anaSharing();
  await server.advance(31 * MINUTE_MS);
  const bensPhone = await ben.restart();
  await bensPhone.until(selectIsOnline);

  await showMap(bensPhone);

  const pin = await screen.findByRole('button', {name: ANAS_PIN});
  expect(pin).toHaveTextContent(/Last seen\s*31 min ago/);
});

it('calls a colleague from their pin', async () => {
  const {ana, ben} = await anaSharing();
  await showMap(ben);
  await press(ANAS_PIN);

  await press('Call');

  await waitFor(() => expect(selectCall(ana.state).phase).toBe('incoming'));
});

it('shows a location message as a pin', async () => {
  const {ana, ben, chatId} = await directChat('Hello');
  await ben.session.messenger.send({
    conversationId: chatId,
    kind: 'location',
    payload: {lat: 52, lng: 1},
  });
  await openChat(ana, 'Ben Okoro');

  await press('Show on map');

  expect(await screen.findByRole('button', {name: 'Ben Okoro, Sent just now'})).toBeOnTheScreen();
});

it('lists the positions in a build that has no map', async () => {
  const {ben} = await anaSharing();
  ben.services.places.MapView = null;

  await showMap(ben);

  expect(await screen.findByRole('button', {name: ANAS_PIN})).toHaveTextContent(/51\.95000/);
});

it('explains a denied permission, with a link to Settings', async () => {
  const {ana} = await threePhones();
  ana.services.permissions.refused.add('location');
  await showMap(ana);

  await press('Settings', 'link');

  expect(ana.services.permissions.settingsOpened).toBe(true);
});

it('shows sharing on the other screens, where it can be stopped', async () => {
  const {ana} = await anaSharing();
  renderApp(ana);

  await press('Stop sharing your location');

  await waitFor(() => expect(ana.services.places.isTracking).toBe(false));
});

it('says so when it is the other phone of the same person that shares', async () => {
  const workplace = await anaSharing();

  await showMap(await phoneOf(workplace, workplace.people[0]));

  expect(await screen.findByText('Your other phone is sharing it')).toBeOnTheScreen();
});

it('says that a pin stays for now when sharing is turned off with no signal', async () => {
  const {ana} = await anaSharing();
  await showMap(ana);
  await screen.findByRole('button', {name: /^You, /});
  ana.services.network.set({isConnected: false});

  await press('Share my location', 'switch');

  expect(await screen.findByText('Your pin goes once you are back online')).toBeOnTheScreen();
});

it('frames the live pins too, when a location message was drawn before they arrived', async () => {
  const {ana, ben} = await anaSharing();
  const conversationId = await ben.session.messenger.openDirect(idOf(ana));
  await ben.session.messenger.send({conversationId, kind: 'location', payload: {lat: 53, lng: 1}});

  await showMap(ben);

  expect(await screen.findByRole('button', {name: ANAS_PIN})).toBeOnTheScreen();
});

it('gives a Profile the time at which a location was last shared', async () => {
  const {ben} = await anaSharing();
  renderApp(ben);
  await press('Directory', 'tab');

  await press('Ana Costa');

  expect(await screen.findByText(/^just now$/i)).toBeOnTheScreen();
});
