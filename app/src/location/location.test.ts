import {waitFor} from '@testing-library/react-native';

import {HOUR_MS, type LocationShare, MINUTE_MS} from '@earshot/protocol';

import {phoneOf, startPhone} from '../../testing/phone';
import {workplaceOf} from '../../testing/realServer';

async function anaSharing(durationMs: number | null = null) {
  const workplace = await workplaceOf(1);
  const person = workplace.people[0]!;
  const phone = await phoneOf(workplace, person);
  const seen = async (): Promise<LocationShare[]> =>
    (await workplace.admin.get('/locations')).body.locations;
  const expectOnServer = (expected: object[]) =>
    waitFor(async () => expect(await seen()).toMatchObject(expected));
  await phone.session.location.start(durationMs);
  await expectOnServer([{employeeId: person.id}]);
  const send = jest.spyOn(phone.session.socket, 'send');
  const updates = () => send.mock.calls.filter(([type]) => type === 'location.update');
  return {workplace, person, phone, ...phone.services, expectOnServer, updates};
}

describe('while sharing', () => {
  it('reports after 50 m', async () => {
    const {places, expectOnServer} = await anaSharing();

    places.walkNorth(51);

    await expectOnServer([places.position]);
  });

  it('keeps quiet about a shorter move', async () => {
    const {places, updates} = await anaSharing();

    places.walkNorth(48);

    expect(updates()).toEqual([]);
  });

  it('reports after 60 s without a move', async () => {
    const {clock, network, updates} = await anaSharing();
    // Offline, so that no reconnection prompts the report.
    network.set({isConnected: false});

    clock.advance(MINUTE_MS);

    await waitFor(() => expect(updates()).toHaveLength(1));
  });

  it('reports where it is now when the signal returns', async () => {
    const {network, places, expectOnServer} = await anaSharing();
    network.set({isConnected: false});
    places.walkNorth(200);

    network.set({isConnected: true});

    await expectOnServer([places.position]);
  });

  it('carries on after a restart', async () => {
    const {phone, places, expectOnServer} = await anaSharing();
    await phone.restart();

    places.walkNorth(200);

    await expectOnServer([places.position]);
    expect(places.isTracking).toBe(true);
  });

  it('carries on when the system wakes the app with no screen', async () => {
    const {phone, foreground, places, expectOnServer} = await anaSharing();
    await phone.kill();
    foreground.set(false);
    places.walkNorth(200);

    await startPhone(phone.services);

    await expectOnServer([places.position]);
  });

  it('shows its notice again after a reboot, before the app is opened', async () => {
    const {phone, foreground, places} = await anaSharing();
    await phone.kill();
    foreground.set(false);
    places.notice = null;

    await startPhone(phone.services);

    await waitFor(() => expect(places.notice?.title).toBe('Sharing your location'));
  });
});

describe('sharing stops', () => {
  it('after a reboot, if its notice cannot be seen', async () => {
    const {phone, foreground, places, expectOnServer} = await anaSharing();
    await phone.kill();
    foreground.set(false);
    jest.spyOn(places, 'showTracking').mockResolvedValue(false);

    await startPhone(phone.services);

    await expectOnServer([]);
  });

  it('on time with no signal', async () => {
    const {clock, network, places} = await anaSharing(15 * MINUTE_MS);
    network.set({isConnected: false});

    clock.advance(15 * MINUTE_MS);

    await waitFor(() => expect(places.isTracking).toBe(false));
  });

  it('on time in a pocket, where Android runs no timers', async () => {
    const {clock, places, updates} = await anaSharing(15 * MINUTE_MS);
    jest.spyOn(clock, 'now').mockReturnValue(clock.now() + 15 * MINUTE_MS);

    places.walkNorth(200);

    await waitFor(() => expect(places.isTracking).toBe(false));
    expect(updates()).toEqual([]);
  });

  it('on the server too, if it was turned off with no signal and the app was closed', async () => {
    const {phone, network, expectOnServer} = await anaSharing();
    network.set({isConnected: false});
    await phone.session.location.stop();
    await phone.restart();

    network.set({isConnected: true});

    await expectOnServer([]);
  });

  it('on the server too, if its length was changed with no signal before it was turned off', async () => {
    const {phone, network, expectOnServer} = await anaSharing();
    network.set({isConnected: false});
    await phone.session.location.start(HOUR_MS);
    await phone.session.location.stop();

    network.set({isConnected: true});

    await expectOnServer([]);
  });

  it('when the permission is taken away', async () => {
    const {phone, permissions, expectOnServer} = await anaSharing();
    permissions.refused.add('location');

    await phone.restart();

    await expectOnServer([]);
  });

  it('on signing out', async () => {
    const {phone, places, expectOnServer} = await anaSharing();

    await phone.runtime.account.signOut();

    await expectOnServer([]);
    expect(places.isTracking).toBe(false);
  });

  it("when another of the employee's phones takes over", async () => {
    const {workplace, person, places, expectOnServer} = await anaSharing();
    const other = await phoneOf(workplace, await person.onAnotherPhone());
    other.services.places.walkNorth(900);
    await other.session.location.start(null);
    await expectOnServer([other.services.places.position]);

    places.walkNorth(200);

    await waitFor(() => expect(places.isTracking).toBe(false));
  });
});
