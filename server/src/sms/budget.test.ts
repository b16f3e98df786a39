import {beforeEach, describe, expect, it} from 'vitest';

import {DAY_MS, type EmployeeStatus} from '@earshot/protocol';

import {
  Visitor,
  companyInvitingIda,
  companyWithAna,
  invite,
  withSmsPolicy,
} from '../../testing/accounts';
import {type TestCompany, addEmployee, companyOf, unusedPhoneNumber} from '../../testing/company';
import {HttpClient} from '../../testing/httpClient';
import {serverForThisFile} from '../../testing/serverForThisFile';

const server = await serverForThisFile(
  withSmsPolicy({
    allowedCountries: ['GB'],
    perNumberPerDay: 2,
    perFreeCompanyPerDay: 5,
    perPaidCompanyPerDay: 100,
    perServerPerDay: 10,
  }),
);
const nodes = [server, {url: (await server.addNode()).url, sms: server.sms}];
const anyone = new HttpClient(server.url);

// The tests share the server's budget, so each gets a day of its own and an empty queue.
beforeEach(async () => {
  await server.services.db.Invitation.destroy({where: {}});
  await server.advance(0);
  server.clock.advance(DAY_MS);
});

/** How many of these new employees get a code when they all ask at once, over two nodes. */
async function codesSent({company}: TestCompany, count: number, status: EmployeeStatus) {
  const answers = await Promise.all(
    Array.from({length: count}, async (_, index) => {
      const {phoneE164} = await addEmployee(server, company, {status});
      return new Visitor(nodes[index % 2]!, company, phoneE164).askForCode();
    }),
  );
  return answers.filter(answer => answer.status === 200).length;
}

async function paidCompany() {
  const workplace = await companyOf(server, 0);
  await server.services.db.Company.update({plan: 'paid'}, {where: {id: workplace.company.id}});
  return workplace;
}

describe('a number’s budget', () => {
  it('ends its codes for the day', async () => {
    const {anaAgain} = await companyWithAna(server);
    await anaAgain.signIn();
    await anaAgain.signIn();

    const answer = await anaAgain.askForCode();

    expect(answer).toMatchObject({status: 429, body: {error: {code: 'sms_budget'}}});
  });

  it('cannot be spent by another company', async () => {
    const {ida} = await companyInvitingIda(server);
    const elsewhere = await companyInvitingIda(server, ida.phoneE164);
    await elsewhere.ida.signIn();
    await elsewhere.ida.signIn();

    expect((await ida.askForCode()).status).toBe(200);
  });

  it('is not spent by SMS that the gateway did not take', async () => {
    const {anaAgain} = await companyWithAna(server);
    server.sms.unreachable.add(anaAgain.phoneE164);
    await anaAgain.askForCode();
    await anaAgain.askForCode();
    server.sms.unreachable.clear();

    expect((await anaAgain.askForCode()).status).toBe(200);
  });
});

describe('a company’s budget', () => {
  it('holds when requests reach two nodes at once', async () => {
    expect(await codesSent(await companyOf(server, 0), 12, 'active')).toBe(5);
  });

  it('keeps a reserve for active employees', async () => {
    const workplace = await companyOf(server, 0);

    const firstCodes = await codesSent(workplace, 6, 'invited');

    expect([firstCodes, await codesSent(workplace, 1, 'active')]).toEqual([4, 1]);
  });

  it('holds invitations beyond their share until the next day', async () => {
    const workplace = await companyOf(server, 0);
    const invited = await Promise.all([1, 2, 3].map(() => invite(server, workplace)));
    const countTexts = () => invited.flatMap(({ida}) => ida.texts).length;
    await server.advance(0);
    const sentToday = countTexts();

    await server.advance(DAY_MS);

    expect([sentToday, countTexts()]).toEqual([2, 3]);
  });

  it('shows on the overview', async () => {
    const {admin} = await companyInvitingIda(server);
    await server.advance(0);

    const {body} = await admin.get('/admin/overview');

    expect(body.sms).toEqual({sentToday: 1, dailyBudget: 5, invitationsLeftToday: 1});
  });
});

describe('the server’s budget', () => {
  it('is the limit even for a paid company', async () => {
    expect(await codesSent(await paidCompany(), 12, 'active')).toBe(10);
  });

  it('keeps a reserve that another company’s newcomers cannot spend', async () => {
    await codesSent(await paidCompany(), 12, 'invited');

    expect(await codesSent(await companyOf(server, 0), 2, 'active')).toBe(2);
  });

  it('gives all sign-ups together only a small part', async () => {
    const answers = await Promise.all(
      [1, 2, 3].map(() => anyone.post('/companies/code', {phoneE164: unusedPhoneNumber()})),
    );

    expect(answers.map(answer => answer.status).sort()).toEqual([204, 204, 429]);
  });
});

describe('a number outside the allowed countries', () => {
  const inFrance = '+33612345678';

  it('cannot start a company', async () => {
    const answer = await anyone.post('/companies/code', {phoneE164: inFrance});

    expect(answer.body.error.code).toBe('country_not_allowed');
    expect(server.sms.textsTo(inFrance)).toEqual([]);
  });

  it('cannot be invited', async () => {
    const {admin} = await companyOf(server, 0);

    const answer = await admin.post('/admin/employees', {fullName: 'Inès', phone: inFrance});

    expect(answer.body.error.code).toBe('country_not_allowed');
  });
});
