import {randomInt, randomUUID} from 'node:crypto';
import type {Transaction} from 'sequelize';

import type {SignUpRequest, SignedIn} from '@earshot/protocol';

import {redeemCode, sendCode} from '../auth/codes';
import {DASHBOARD_DEVICE_NAME} from '../auth/cookie';
import {startSession} from '../auth/sessions';
import {toEmployee} from '../employees/toEmployee';
import {whenChanged} from '../employees/whenChanged';
import type {Services} from '../services';
import {SIGN_UPS} from '../sms/budget';
import type {CompanyRow} from './models';
import {toCompany} from './toCompany';

/** No vowels, so that it spells no word, and none of the characters that get mixed up. */
const COMPANY_CODE_ALPHABET = 'CDFGHJKMNPQRTVWX234789';
const COMPANY_CODE_LENGTH = 8;

function randomCompanyCode(): string {
  return Array.from({length: COMPANY_CODE_LENGTH}, () =>
    COMPANY_CODE_ALPHABET.charAt(randomInt(COMPANY_CODE_ALPHABET.length)),
  ).join('');
}

function addCompany(
  {db, keys, clock}: Services,
  {name, country}: SignUpRequest,
  transaction: Transaction,
): Promise<CompanyRow> {
  const id = randomUUID();
  return db.Company.create(
    {
      id,
      code: randomCompanyCode(),
      name,
      country,
      wrappedKey: keys.newWrappedKey(id),
      createdAt: new Date(clock.now()),
    },
    {transaction},
  );
}

export async function sendSignUpCode(services: Services, phoneE164: string): Promise<void> {
  await sendCode(services, {kind: 'signUpCode', payer: SIGN_UPS, phoneE164});
}

/** Starts a company, with its founder signed in as its administrator. */
export function signUp(services: Services, request: SignUpRequest): Promise<SignedIn> {
  const {adminName, phoneE164, code} = request;
  return redeemCode(services, {scope: SIGN_UPS.id, phoneE164, code}, async transaction => {
    const company = await addCompany(services, request, transaction);
    const founder = await services.db.Employee.create(
      {companyId: company.id, phoneE164, fullName: adminName, role: 'admin', status: 'active'},
      {transaction},
    );
    await whenChanged(services, company.id, [founder], transaction);
    const device = {employeeId: founder.id, deviceName: DASHBOARD_DEVICE_NAME};
    const token = await startSession(services, device, transaction);
    return {token, company: toCompany(company), employee: toEmployee(founder)};
  });
}
