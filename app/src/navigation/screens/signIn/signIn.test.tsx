import {act, fireEvent, screen} from '@testing-library/react-native';

import {startLinkProxy} from '@earshot/dev/src/network/linkProxy';
import {CODE_LOCK_MS, CODE_RESEND_WAIT_MS, MAX_WRONG_CODES} from '@earshot/protocol';

import {signedIn, unusedPhoneNumber, writeTo} from '../../../../testing/accountScreens';
import {type Phone, newPhone} from '../../../../testing/phone';
import {workplaceOf} from '../../../../testing/realServer';
import {renderApp} from '../../../../testing/renderApp';
import {fillIn, heading, press} from '../../../../testing/screenActions';
import {databaseDump, deactivate, expire, untilSignedOut} from '../../../../testing/sessionEnds';
import {FIRST_RUN_PERMISSIONS} from '../../../permissions/firstRun';

/** An invited employee, looking at Sign-in on a new phone. */
async function atSignIn(prepare?: (phone: Phone) => void) {
  const workplace = await workplaceOf(0);
  const {server, company, admin} = workplace;
  const number = await unusedPhoneNumber();
  const {employee} = (await admin.post('/admin/employees', {fullName: 'Gus Hale', phone: number}))
    .body;
  const phone = await newPhone(workplace);
  prepare?.(phone);
  renderApp(phone);
  await heading('Welcome to Earshot');
  return {server, company, employee, number, phone};
}

async function sendCode(companyCode: string, number: string) {
  await fillIn('Company ID', companyCode);
  await fillIn('Mobile number', number);
  await press('Send code');
}

async function atCode(prepare?: (phone: Phone) => void) {
  const scene = await atSignIn(prepare);
  await sendCode(scene.company.code, scene.number);
  await heading('Enter your code');
  const code = scene.server.sms.lastCodeTo(scene.number);
  return {...scene, code, wrongCode: code === '000000' ? '111111' : '000000'};
}

it('acceptance check 1: the right code opens an empty Chats, and the employee becomes active', async () => {
  const {server, employee, code} = await atCode();

  await fillIn('Code', code);

  expect(
    await screen.findByText('No conversations yet — start one from the directory.'),
  ).toBeOnTheScreen();
  expect((await server.services.db.Employee.findByPk(employee.id))?.status).toBe('active');
});

it('acceptance check 2: an uninvited number is refused, and gets no SMS', async () => {
  const {server, company} = await atSignIn();
  const stranger = await unusedPhoneNumber();

  await sendCode(company.code, stranger);

  expect(await screen.findByText('This number is not invited by this company')).toBeOnTheScreen();
  expect(server.sms.textsTo(stranger)).toEqual([]);
});

it('acceptance check 12: a deactivated employee is signed out at the next sync, and their messages are removed', async () => {
  const {workplace, ana, ben, phone} = await signedIn();
  await writeTo(phone, ben.id, 'Gate code 4711');
  await screen.findByText(/Gate code 4711/);
  phone.services.network.set({isConnected: false});
  await deactivate(workplace, ana.id);

  phone.services.network.set({isConnected: true});

  await untilSignedOut(phone);
  expect(await screen.findByText(/Your account was deactivated/)).toBeOnTheScreen();
  expect(await databaseDump(phone)).not.toContain('Gate code 4711');
});

describe('Sign-in', () => {
  it('takes a company ID and a number as people write them', async () => {
    const {company, number} = await atSignIn();

    await sendCode(` ${company.code.toLowerCase()} `, number.replace('+44', '0'));

    expect(await heading('Enter your code')).toBeOnTheScreen();
  });

  it.each([
    ['NOSUCH99', '07400 123456', 'Unknown company ID'],
    ['ABC', '07400 123456', 'A company ID is 6 to 12 letters (A to Z) and digits'],
    ['NOSUCH99', '07400 12345', 'This number is too short'],
  ])('answers %s and %s with "%s"', async (companyCode, number, problem) => {
    await atSignIn();

    await sendCode(companyCode, number);

    expect(await screen.findByText(problem)).toBeOnTheScreen();
  });

  it('says when the server is out of reach', async () => {
    const {server, company, number, phone} = await atSignIn();
    const link = await startLinkProxy({target: {port: Number(new URL(server.url).port)}});
    link.cut();
    phone.services.serverUrl = `http://127.0.0.1:${link.port}`;

    await sendCode(company.code, number);

    expect(await screen.findByText('No connection').finally(link.close)).toBeOnTheScreen();
  });

  it("changes the country from the phone's own to one that is searched for", async () => {
    await atSignIn();
    await press('Country, +44');
    await fillIn('Country or calling code', 'portu');

    await press('Portugal, +351', 'radio');

    expect(await screen.findByRole('button', {name: 'Country, +351'})).toBeOnTheScreen();
  });

  it('fills in the company ID from a link that is opened', async () => {
    const {company, phone} = await atSignIn();

    phone.services.signIn.openLink(`earshot://join/${company.code}`);

    expect(await screen.findByDisplayValue(company.code)).toBeOnTheScreen();
  });

  it("fills in the company ID from the dashboard's QR code", async () => {
    const {server, company} = await atSignIn();
    await press('Scan QR code');

    fireEvent(await screen.findByLabelText('Camera'), 'scan', `${server.url}/join/${company.code}`);

    expect(await screen.findByDisplayValue(company.code)).toBeOnTheScreen();
  });

  it('is already filled in after an expiry', async () => {
    const {workplace, phone} = await signedIn();
    await expire(workplace, phone);

    await press('Send code');

    expect(await heading('Enter your code')).toBeOnTheScreen();
  });
});

describe('Code', () => {
  async function lockedOut() {
    const scene = await atCode();
    for (let triesLeft = MAX_WRONG_CODES - 1; triesLeft >= 0; triesLeft -= 1) {
      await fillIn('Code', scene.wrongCode);
      await screen.findByText(
        triesLeft ? `That code is not right. ${triesLeft} ` : 'Try again in',
        {
          exact: false,
        },
      );
    }
    return scene;
  }

  it('says how many tries are left', async () => {
    const {wrongCode} = await atCode();

    await fillIn('Code', wrongCode);

    expect(await screen.findByText('That code is not right. 4 tries left.')).toBeOnTheScreen();
  });

  it('counts down to the end of a lock, and then offers a new code', async () => {
    const {phone} = await lockedOut();
    expect(screen.getByText('Try again in 15:00')).toBeOnTheScreen();

    act(() => phone.services.clock.advance(CODE_LOCK_MS));

    expect(await screen.findByRole('button', {name: 'Resend code'})).toBeOnTheScreen();
  });

  it('counts down to the resend', async () => {
    const {phone} = await atCode();

    act(() => phone.services.clock.advance(18_000));

    expect(await screen.findByText('Resend code in 0:42')).toBeOnTheScreen();
  });

  it('sends another SMS after a minute', async () => {
    const {server, number, phone} = await atCode();
    await server.advance(CODE_RESEND_WAIT_MS);
    act(() => phone.services.clock.advance(CODE_RESEND_WAIT_MS));
    const sentBefore = server.sms.textsTo(number).length;

    await press('Resend code');

    await screen.findByText('Resend code in 1:00');
    expect(server.sms.textsTo(number)).toHaveLength(sentBefore + 1);
  });
});

describe('Permissions', () => {
  async function atPermissions() {
    const scene = await atCode(({services}) =>
      FIRST_RUN_PERMISSIONS.forEach(kind => services.permissions.unasked.add(kind)),
    );
    await fillIn('Code', scene.code);
    return scene;
  }

  async function skipAll() {
    for (const step of [1, 2, 3]) {
      await screen.findByLabelText(`Step ${step} of 3`);
      await press('Skip');
    }
    await heading('Chats');
  }

  it('asks for each in turn', async () => {
    const {phone} = await atPermissions();

    for (const name of ['notifications', 'microphone', 'location', 'all the time']) {
      await press(`Allow ${name}`);
    }

    await heading('Chats');
    expect(phone.services.permissions.requested).toEqual(FIRST_RUN_PERMISSIONS);
  });

  it('opens Chats when each is skipped', async () => {
    const {phone} = await atPermissions();

    await skipAll();

    expect(phone.services.permissions.requested).toEqual([]);
  });

  it('is shown on the first run only', async () => {
    const {server, company, number, phone} = await atPermissions();
    await skipAll();
    await phone.runtime.account.signOut();
    await server.advance(CODE_RESEND_WAIT_MS);
    await sendCode(company.code, number);
    await heading('Enter your code');

    await fillIn('Code', server.sms.lastCodeTo(number));

    expect(await heading('Chats')).toBeOnTheScreen();
  });
});
