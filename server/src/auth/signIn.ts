import type {Transaction} from 'sequelize';

import type {CodeSent, SignInCodeRequest, SignInRequest, SignedIn} from '@earshot/protocol';

import {findCompanyByCode} from '../companies/findCompany';
import {toCompany} from '../companies/toCompany';
import {ON_STAFF} from '../employees/findColleagues';
import {lockStaff} from '../employees/lockStaff';
import type {EmployeeRow} from '../employees/models';
import {toEmployee} from '../employees/toEmployee';
import {whenChanged} from '../employees/whenChanged';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import {redeemCode, sendCode} from './codes';
import {DASHBOARD_DEVICE_NAME} from './cookie';
import {startSession} from './sessions';

async function findInvited(
  {db}: Services,
  number: {companyId: string; phoneE164: string},
  transaction?: Transaction,
): Promise<EmployeeRow> {
  const employee = await db.Employee.findOne({where: {...number, status: ON_STAFF}, transaction});
  if (!employee) {
    throw new Refusal(403, 'not_invited', 'This number is not invited by this company');
  }
  return employee;
}

async function activate(
  services: Services,
  employee: EmployeeRow,
  transaction: Transaction,
): Promise<void> {
  await employee.update({status: 'active'}, {transaction});
  await services.db.Invitation.destroy({where: {employeeId: employee.id}, transaction});
  await whenChanged(services, employee.companyId, [employee], transaction);
}

export async function sendSignInCode(
  services: Services,
  {companyCode, phoneE164}: SignInCodeRequest,
): Promise<CodeSent> {
  const company = await findCompanyByCode(services, companyCode);
  const {status} = await findInvited(services, {companyId: company.id, phoneE164});
  const kind = status === 'active' ? 'activeCode' : 'firstCode';
  return sendCode(services, {kind, payer: company, phoneE164});
}

export async function signIn(services: Services, request: SignInRequest): Promise<SignedIn> {
  const {companyCode, phoneE164, code, cookie: isForDashboard} = request;
  const deviceName = isForDashboard ? DASHBOARD_DEVICE_NAME : (request.deviceName ?? null);
  const company = await findCompanyByCode(services, companyCode);
  const number = {companyId: company.id, phoneE164};
  await findInvited(services, number);

  return redeemCode(services, {scope: company.id, phoneE164, code}, async transaction => {
    // Found again under the lock: an administrator may be deactivating them at this moment.
    await lockStaff(services, company.id, transaction);
    const employee = await findInvited(services, number, transaction);
    if (isForDashboard && employee.role !== 'admin') {
      throw new Refusal(
        403,
        'not_admin',
        'The dashboard is for administrators. Use the phone app.',
      );
    }
    const token = await startSession(services, {employeeId: employee.id, deviceName}, transaction);
    if (employee.status === 'invited') {
      await activate(services, employee, transaction);
    }
    return {token, employee: toEmployee(employee), company: toCompany(company)};
  });
}
