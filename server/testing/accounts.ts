import {devSettings} from '@earshot/dev/src/devSettings';
import {type AdminEmployee, type Company, MAX_WRONG_CODES} from '@earshot/protocol';

import type {SmsPolicy} from '../src/sms/policy';
import {type Person, type TestCompany, companyOf, unusedPhoneNumber} from './company';
import {type Answer, HttpClient} from './httpClient';
import type {TestServer, TestServerOptions} from './testServer';

export function withSmsPolicy(limits: Partial<SmsPolicy>): TestServerOptions {
  const {smsPolicy} = devSettings({
    databaseUrl: '',
    publicUrl: 'http://127.0.0.1',
    dashboardDir: '',
  });
  return {settings: {smsPolicy: {...smsPolicy, ...limits}}};
}

/** Someone at the sign-in screen, who can read the SMS that reach their number. */
export class Visitor {
  constructor(
    private readonly server: Pick<TestServer, 'url' | 'sms'>,
    private readonly company: Pick<Company, 'code'>,
    readonly phoneE164: string,
  ) {}

  get texts(): string[] {
    return this.server.sms.textsTo(this.phoneE164);
  }

  askForCode(): Promise<Answer> {
    return this.post('/auth/code', {});
  }

  async receiveCode(): Promise<string> {
    await this.askForCode();
    return this.server.sms.lastCodeTo(this.phoneE164);
  }

  enter(code: string, more: object = {}): Promise<Answer> {
    return this.post('/auth/verify', {code, ...more});
  }

  async signIn(more: object = {}): Promise<Answer> {
    return this.enter(await this.receiveCode(), more);
  }

  /** Gives the last answer. */
  async guessWrong(times = 1): Promise<Answer> {
    const wrongCode = this.texts.join().includes('000000') ? '000001' : '000000';
    const answer = await this.enter(wrongCode);
    return times > 1 ? this.guessWrong(times - 1) : answer;
  }

  getLockedOut(): Promise<Answer> {
    return this.guessWrong(MAX_WRONG_CODES);
  }

  private post(path: string, more: object): Promise<Answer> {
    const account = {companyCode: this.company.code, phoneE164: this.phoneE164};
    return new HttpClient(this.server.url).post(path, {...account, ...more});
  }
}

export async function invite(
  server: TestServer,
  {admin, company}: TestCompany,
  phoneE164 = unusedPhoneNumber(),
) {
  const {body} = await admin.post('/admin/employees', {fullName: 'Ida Novak', phone: phoneE164});
  return {idaId: body.employee.id as string, ida: new Visitor(server, company, phoneE164)};
}

/** A new company that has just invited Ida Novak. */
export async function companyInvitingIda(server: TestServer, phoneE164?: string) {
  const workplace = await companyOf(server, 0);
  return {...workplace, ...(await invite(server, workplace, phoneE164))};
}

/** A new company in which Ana Costa is signed in. `anaAgain` is her at the sign-in screen. */
export async function companyWithAna(server: TestServer) {
  const workplace = await companyOf(server, 1);
  const ana = workplace.people[0]!;
  return {
    ...workplace,
    ana,
    anaAgain: new Visitor(server, workplace.company, ana.employee.phoneE164),
    changeAna: (change: object) => workplace.admin.patch(`/admin/employees/${ana.id}`, change),
  };
}

export async function staffEntry(admin: Person, id: string): Promise<AdminEmployee> {
  const {body} = await admin.get('/admin/employees');
  return body.employees.find((employee: AdminEmployee) => employee.id === id);
}
