import {waitFor} from '@testing-library/react-native';
import {AxiosError, type AxiosResponse} from 'axios';

import {type LinkProxy, startLinkProxy} from '@earshot/dev/src/network/linkProxy';

import {anaTalkingToBen, callOn} from '../../testing/calls';
import {type Phone, phoneOf, startPhone} from '../../testing/phone';
import {workplaceOf} from '../../testing/realServer';
import {databaseDump, deactivate, expire, untilSignedOut} from '../../testing/sessionEnds';
import {selectMe} from '../redux/accountSlice';
import {settingsChanged} from '../redux/settingsSlice';
import {writeRecord} from '../storage/records';

const EVERYTHING = {database: true, media: true, keys: true, settings: true};
const NOTHING = {database: false, media: false, keys: false, settings: false};

/** Ana's phone, with something of hers in each place that holds data. */
async function phoneInUse() {
  const workplace = await workplaceOf(2);
  const [ana, ben] = workplace.people;
  const phone = await phoneOf(workplace, ana);
  await writeRecord(phone.session.db, 'note', 'Gate code 4711');
  phone.services.media.files.add({text: 'A photo'});
  phone.runtime.store.dispatch(settingsChanged({dataSaver: true}));
  await waitFor(
    async () =>
      expect(await phone.services.settingsStorage.getItem('persist:earshot')).toMatch(
        /dataSaver\W+true/,
      ),
    {interval: 5},
  );
  return {workplace, ana, ben, phone};
}

async function whatIsLeftOn(phone: Phone) {
  return {
    database: (await databaseDump(phone)).includes('Gate code 4711'),
    media: phone.services.media.files.disk.size > 0,
    keys: phone.services.secureStore.items.has('credentials'),
    settings: phone.state.settings.dataSaver,
  };
}

/** Takes the faults that the phone reported, which would otherwise fail the test. */
const takeFaults = (phone: Phone) => phone.services.crashReports.reported.splice(0);

describe('starting the app', () => {
  it('opens signed in while offline', async () => {
    const {ana, phone} = await phoneInUse();
    phone.services.network.set({isConnected: false});

    const restarted = await phone.restart();

    expect(selectMe(restarted.state)?.employee.id).toBe(ana.id);
  });

  it('finishes a wipe that was cut short', async () => {
    const {phone} = await phoneInUse();
    await phone.kill();
    await phone.services.secureStore.remove('credentials');

    const restarted = await startPhone(phone.services);

    expect(await whatIsLeftOn(restarted)).toEqual(NOTHING);
  });

  it('stops location tracking that outlived its session', async () => {
    const {phone} = await phoneInUse();
    await phone.runtime.account.signOut();
    await phone.services.places.startTracking();

    await phone.restart();

    expect(phone.services.places.isTracking).toBe(false);
  });

  it('does not sign in with a keychain that outlived a reinstall', async () => {
    const {phone} = await phoneInUse();
    phone.services.settingsStorage.items.clear();

    const reinstalled = await phone.restart();

    expect(reinstalled.state.account.phase).toBe('signedOut');
  });

  it('ends the session that a reinstall left behind', async () => {
    const {ana, phone} = await phoneInUse();
    phone.services.settingsStorage.items.clear();

    await phone.restart();

    await waitFor(async () => expect((await ana.get('/me')).status).toBe(401));
  });
});

describe('a database that will not open', () => {
  async function phoneThatFailedOnce() {
    const {phone} = await phoneInUse();
    jest.spyOn(phone.services.sqlite, 'open').mockRejectedValueOnce(new Error('disk is full'));
    const restarted = await phone.restart();
    takeFaults(restarted);
    return restarted;
  }

  it('is not erased unasked', async () => {
    const phone = await phoneThatFailedOnce();

    expect(phone.state.account.phase).toBe('unreadable');
    expect(await whatIsLeftOn(phone)).toEqual(EVERYTHING);
  });

  it('is tried again when the app comes to the front', async () => {
    const phone = await phoneThatFailedOnce();
    phone.services.foreground.set(false);

    phone.services.foreground.set(true);

    await waitFor(() => expect(phone.state.account.phase).toBe('signedIn'));
  });
});

describe('the phone is wiped', () => {
  it('when its employee is deactivated', async () => {
    const {workplace, ana, phone} = await phoneInUse();

    await deactivate(workplace, ana.id);

    await untilSignedOut(phone);
    expect(await whatIsLeftOn(phone)).toEqual(NOTHING);
  });

  it('when a request, and not the socket, tells of the deactivation', async () => {
    const {workplace, ana, phone} = await phoneInUse();
    const {socket, http, inBackground} = phone.session;
    socket.close();
    await deactivate(workplace, ana.id);

    inBackground(http.get('/employees'));

    await untilSignedOut(phone);
    expect(await whatIsLeftOn(phone)).toEqual(NOTHING);
  });

  it('when its session is revoked', async () => {
    const {workplace, ana, phone} = await phoneInUse();
    const [device] = (await ana.get('/me/devices')).body.devices;

    await workplace.admin.delete(`/admin/employees/${ana.id}/devices/${device.id}`);

    await untilSignedOut(phone);
    expect(await whatIsLeftOn(phone)).toEqual(NOTHING);
  });

  it('when its employee signs out', async () => {
    const {phone} = await phoneInUse();

    await phone.runtime.account.signOut();

    expect(await whatIsLeftOn(phone)).toEqual(NOTHING);
  });

  it('when someone else signs in after an expiry', async () => {
    const {workplace, ben, phone} = await phoneInUse();
    await expire(workplace, phone);

    await phone.runtime.account.signIn(ben.token!, (await ben.get('/me')).body);

    expect(await whatIsLeftOn(phone)).toEqual({...NOTHING, keys: true});
  });

  it('when its employee is deactivated after an expiry', async () => {
    const {workplace, ana, phone} = await phoneInUse();
    await expire(workplace, phone);
    await deactivate(workplace, ana.id);

    const restarted = await phone.restart();

    await waitFor(async () => expect(await whatIsLeftOn(restarted)).toEqual(NOTHING));
  });

  it('of everything else when one step fails', async () => {
    const {phone} = await phoneInUse();
    jest.spyOn(phone.services.media, 'eraseAll').mockRejectedValueOnce(new Error('busy'));

    await phone.runtime.account.signOut();

    expect(takeFaults(phone)).toHaveLength(1);
    expect(await whatIsLeftOn(phone)).toEqual({...NOTHING, media: true});
  });
});

describe('nothing is wiped', () => {
  it('by an expiry, even across a restart', async () => {
    const {workplace, phone} = await phoneInUse();
    await expire(workplace, phone);

    const restarted = await phone.restart();

    expect(restarted.state.account.phase).toBe('signedOut');
    expect(await whatIsLeftOn(restarted)).toEqual(EVERYTHING);
  });

  it('when the same employee signs in after an expiry', async () => {
    const {workplace, ana, phone} = await phoneInUse();
    const databaseKey = () =>
      JSON.parse(phone.services.secureStore.items.get('credentials')!).databaseKey;
    const keyBefore = databaseKey();
    await expire(workplace, phone);
    const again = await ana.onAnotherPhone();

    await phone.runtime.account.signIn(again.token!, (await again.get('/me')).body);

    expect(await whatIsLeftOn(phone)).toEqual(EVERYTHING);
    expect(databaseKey()).toBe(keyBefore);
  });

  it.each([
    ['a server fault', {status: 500, data: {error: {code: 'fault', message: 'Try again'}}}],
    ["a proxy's own 401", {status: 401, data: '<h1>Sign in to the hotel Wi-Fi</h1>'}],
    [
      "another party's revoked grant",
      {status: 403, data: {error: {code: 'revoked', message: 'No'}}},
    ],
    ['having no network', undefined],
  ])('by %s', async (_cause, response) => {
    const {phone} = await phoneInUse();
    const failure = new AxiosError('Failed', '', undefined, null, response as AxiosResponse);

    await expect(
      phone.session.http.get('/me', {adapter: () => Promise.reject(failure)}),
    ).rejects.toBe(failure);

    expect(await whatIsLeftOn(await phone.restart())).toEqual(EVERYTHING);
  });
});

it('hangs up when it signs out during a call', async () => {
  const {ana, ben} = await anaTalkingToBen();

  await ana.runtime.account.signOut();

  await waitFor(() => expect(callOn(ben).phase).toBe('ended'));
});

describe('signing out while offline', () => {
  let link: LinkProxy;
  afterEach(() => link.close());

  async function signOutOffline() {
    const {ana, phone} = await phoneInUse();
    link = await startLinkProxy({target: {port: Number(new URL(ana.url).port)}});
    link.cut();
    phone.services.serverUrl = `http://127.0.0.1:${link.port}`;
    phone.services.network.set({isConnected: false});
    await phone.runtime.account.signOut();
    return {ana, phone};
  }

  it('wipes the phone at once', async () => {
    const {phone} = await signOutOffline();

    expect(await whatIsLeftOn(phone)).toEqual(NOTHING);
  });

  it('ends the session on the server once the network is back', async () => {
    const {ana, phone} = await signOutOffline();

    link.restore();
    phone.services.network.set({isConnected: true});

    await waitFor(() => expect(phone.services.secureStore.items.size).toBe(0));
    expect((await ana.get('/me')).body.error.code).toBe('revoked');
  });
});

it("remembers an administrator's change to the employee for the next offline start", async () => {
  const {workplace, ana, phone} = await phoneInUse();
  await workplace.admin.patch(`/admin/employees/${ana.id}`, {fullName: 'Ana Silva'});
  await phone.until(state => selectMe(state)?.employee.fullName === 'Ana Silva');
  phone.services.network.set({isConnected: false});

  const restarted = await phone.restart();

  expect(selectMe(restarted.state)?.employee.fullName).toBe('Ana Silva');
});
