import {it} from 'vitest';

import {startSession} from '@earshot/server/src/auth/sessions';
import {addEmployee, companyOf, unusedPhoneNumber} from '@earshot/server/testing/company';

import {capture} from '../support/capture';
import {press} from '../support/controls';
import {signInOnPhone} from '../support/phone';
import {browserForThisFile, siteForThisFile} from '../support/stage';

const server = await siteForThisFile();
const browser = await browserForThisFile();

async function atSettings(fullName: string) {
  const {company, admin} = await companyOf(server, 0);
  const {id, phoneE164} = await addEmployee(server, company, {fullName});
  const phone = await signInOnPhone(browser, server, {companyCode: company.code, phoneE164});
  await press(phone, 'Settings');
  return {admin, employeeId: id, phone};
}

it('Settings and its sheets', async () => {
  const {phone} = await atSettings('Ana Costa');
  await capture(phone, 'settings/page');

  await press(phone, 'Sign out');
  await capture(phone, 'settings/sign-out');
  await press(phone, 'Cancel');

  await press(phone, 'Request data deletion');
  await capture(phone, 'settings/deletion');
  await press(phone, 'Send request');
  await phone.getByText('Data deletion requested').waitFor();
  await capture(phone, 'settings/deletion-requested');
});

it('signed-in devices', async () => {
  const {employeeId, phone} = await atSettings('Ana Costa');
  await startSession(server.services, {employeeId, deviceName: 'Galaxy XCover7'});
  await phone.context().setOffline(true);
  await press(phone, 'Signed-in devices');
  await phone.getByText('No connection').waitFor();
  await capture(phone, 'settings/devices-offline');

  await phone.context().setOffline(false);
  await phone.getByText('Galaxy XCover7').waitFor();
  await capture(phone, 'settings/devices');
});

it('a new number, for someone with a long right-to-left name', async () => {
  const {admin, employeeId, phone} = await atSettings('عبد الرحمن بن محمد بن عبد العزيز الهاشمي');
  await admin.patch(`/admin/employees/${employeeId}`, {phone: unusedPhoneNumber()});
  await phone.getByText('Is this your new number?').waitFor();
  await capture(phone, 'settings/new-number');

  await press(phone, 'Not now');
  await capture(phone, 'settings/new-number-waiting');
});
