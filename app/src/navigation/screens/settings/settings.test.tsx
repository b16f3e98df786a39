import {screen, waitFor} from '@testing-library/react-native';

import {signedIn, unusedPhoneNumber, writeTo} from '../../../../testing/accountScreens';
import {phoneOf} from '../../../../testing/phone';
import {workplaceOf} from '../../../../testing/realServer';
import {renderApp} from '../../../../testing/renderApp';
import {fillIn, heading, press} from '../../../../testing/screenActions';

async function atSettings() {
  const scene = await signedIn();
  await press('Settings');
  await heading('Settings');
  return scene;
}

describe('a new number from the administrator', () => {
  async function offeredNewNumber() {
    const {workplace, ana, phone} = await signedIn();
    const number = await unusedPhoneNumber();
    await workplace.admin.patch(`/admin/employees/${ana.id}`, {phone: number});
    await heading('Is this your new number?');
    const account = async () => (await ana.get('/me')).body;
    return {server: workplace.server, ana, phone, number, account};
  }

  it('takes effect with the code that is sent to it', async () => {
    const {server, number, account} = await offeredNewNumber();
    await press('Send a code to it');
    await heading('Enter your code');

    await fillIn('Code', server.sms.lastCodeTo(number));

    await waitFor(async () => expect((await account()).employee.phoneE164).toBe(number));
  });

  it('can be turned down', async () => {
    const {ana, account} = await offeredNewNumber();

    await press('This is not my number');

    await waitFor(async () =>
      expect(await account()).toMatchObject({
        employee: {phoneE164: ana.employee.phoneE164},
        pendingPhoneE164: null,
      }),
    );
  });
});

describe('Settings', () => {
  it.each([
    ['Notification sounds', {notificationSounds: false}],
    ['Data saver', {dataSaver: true}],
    ['Stay reachable', {stayReachable: false}],
  ])('switches %s', async (name, changed) => {
    const {phone} = await atSettings();

    await press(name, 'switch');

    expect(phone.state.settings).toMatchObject(changed);
  });

  it('signs out', async () => {
    await atSettings();
    await press('Sign out');

    await press('Sign out of this phone');

    expect(await heading('Welcome to Earshot')).toBeOnTheScreen();
  });

  it('warns of unsent messages before signing out', async () => {
    const {ben, phone} = await atSettings();
    phone.services.network.set({isConnected: false});
    await writeTo(phone, ben.id, 'On my way');

    await press('Sign out');

    expect(await screen.findByText(/1 message has not been sent yet/)).toBeOnTheScreen();
  });

  it('signs another of my devices out', async () => {
    const {ana} = await atSettings();
    const lost = await ana.onAnotherPhone();
    await press('Signed-in devices');
    await press('Sign out Unnamed device');

    await press('Sign it out');

    await waitFor(async () => expect((await lost.get('/me')).status).toBe(401));
  });

  it('sends a deletion request to the administrator', async () => {
    await atSettings();
    await press('Request data deletion');

    await press('Send request');

    expect(await screen.findByText('Data deletion requested')).toBeOnTheScreen();
  });
});

describe('a fault', () => {
  afterEach(() => jest.mocked(console.error).mockRestore?.());

  it('in a screen is reported, and Restart brings the app back', async () => {
    const {phone} = await signedIn();
    const fault = new Error('No version');
    jest.spyOn(console, 'error').mockImplementation();
    Object.defineProperty(phone.services.signIn, 'appVersion', {
      get() {
        throw fault;
      },
    });
    await press('Settings');

    await press('Restart Earshot');

    expect(await heading('Chats')).toBeOnTheScreen();
    expect(phone.services.crashReports.reported.splice(0)).toEqual([fault]);
  });

  it('in the database can be left behind by starting afresh', async () => {
    const workplace = await workplaceOf(1);
    const phone = await phoneOf(workplace, workplace.people[0]);
    const fault = new Error('file is not a database');
    jest.spyOn(phone.services.sqlite, 'open').mockRejectedValue(fault);
    renderApp(await phone.restart());
    await press('Start afresh');

    await press('Erase and sign out');

    expect(await heading('Welcome to Earshot')).toBeOnTheScreen();
    expect(phone.services.crashReports.reported.splice(0)).toEqual([fault]);
  });
});
