import {randomUUID} from 'node:crypto';

import {
  CODE_LIFETIME_MS,
  CODE_LOCK_MS,
  CODE_RESEND_WAIT_MS,
  type CodeSent,
  type Company,
  type Employee,
  MAX_WRONG_CODES,
  SECOND_MS,
  type SignInCodeRequest,
  type SignInRequest,
  type SignedIn,
} from '@earshot/protocol';
import {randomCode} from '@earshot/server/src/auth/randomCode';
import {lockedRefusal, wrongCodeRefusal} from '@earshot/server/src/auth/wrongTries';
import {Refusal} from '@earshot/server/src/refusal';
import type {Gateways} from '@earshot/server/src/services';
import {codeText} from '@earshot/server/src/sms/wording';

export type FakeGateways = Pick<Gateways, 'clock' | 'sms'>;

interface Account {
  employee: Employee;
  codes: {code: string; sentAt: number}[];
  wrongTries: number;
  lockedUntil: number;
}

/** One company's staff, codes and sessions. */
export class FakeAccounts {
  readonly company: Company = {
    id: randomUUID(),
    code: 'FAKE2345',
    name: 'Fake Freight',
    country: 'GB',
    plan: 'free',
    createdAt: new Date(0).toISOString(),
  };
  private readonly byNumber = new Map<string, Account>();
  private readonly byToken = new Map<string, Employee>();

  constructor(private readonly gateways: FakeGateways) {}

  invite(fullName: string, phoneE164: string): Employee {
    const employee: Employee = {
      id: randomUUID(),
      companyId: this.company.id,
      phoneE164,
      fullName,
      jobTitle: null,
      team: null,
      photoKey: null,
      role: 'employee',
      status: 'invited',
      lastSeenAt: null,
    };
    this.byNumber.set(phoneE164, {employee, codes: [], wrongTries: 0, lockedUntil: 0});
    return employee;
  }

  deactivate({phoneE164}: Employee): void {
    this.findInvited({companyCode: this.company.code, phoneE164}).employee.status = 'deactivated';
  }

  async sendCode(request: SignInCodeRequest): Promise<CodeSent> {
    const {codes} = this.findUnlocked(request);
    const now = this.gateways.clock.now();
    const waitMs = (codes.at(-1)?.sentAt ?? -Infinity) + CODE_RESEND_WAIT_MS - now;
    if (waitMs > 0) {
      return {resendAfterS: Math.ceil(waitMs / SECOND_MS)};
    }
    const code = randomCode();
    codes.push({code, sentAt: now});
    await this.gateways.sms.send(request.phoneE164, codeText(code));
    return {resendAfterS: CODE_RESEND_WAIT_MS / SECOND_MS};
  }

  signIn(request: SignInRequest): SignedIn {
    const account = this.findUnlocked(request);
    const now = this.gateways.clock.now();
    const liveCodes = account.codes.filter(({sentAt}) => now - sentAt < CODE_LIFETIME_MS);
    if (!liveCodes.some(({code}) => code === request.code)) {
      throw this.recordWrongTry(account, liveCodes.length > 0);
    }
    Object.assign(account, {codes: [], wrongTries: 0});
    account.employee.status = 'active';
    const token = randomUUID();
    this.byToken.set(token, account.employee);
    return {token, employee: account.employee, company: this.company};
  }

  authenticate(token: string): Employee {
    const employee = this.byToken.get(token);
    if (employee?.status !== 'active') {
      throw new Refusal(401, employee ? 'deactivated' : 'expired', 'Sign in to continue');
    }
    return employee;
  }

  private findInvited({companyCode, phoneE164}: SignInCodeRequest): Account {
    if (companyCode !== this.company.code) {
      throw new Refusal(404, 'unknown_company', 'Unknown company ID');
    }
    const account = this.byNumber.get(phoneE164);
    if (!account || account.employee.status === 'deactivated') {
      throw new Refusal(403, 'not_invited', 'This number is not invited by this company');
    }
    return account;
  }

  private findUnlocked(request: SignInCodeRequest): Account {
    const account = this.findInvited(request);
    const now = this.gateways.clock.now();
    if (account.lockedUntil > now) {
      throw lockedRefusal(new Date(account.lockedUntil), now);
    }
    return account;
  }

  private recordWrongTry(account: Account, hasLiveCode: boolean): Refusal {
    account.wrongTries += 1;
    if (account.wrongTries < MAX_WRONG_CODES) {
      return wrongCodeRefusal(MAX_WRONG_CODES - account.wrongTries, hasLiveCode);
    }
    const now = this.gateways.clock.now();
    Object.assign(account, {codes: [], wrongTries: 0, lockedUntil: now + CODE_LOCK_MS});
    return lockedRefusal(new Date(account.lockedUntil), now);
  }
}
