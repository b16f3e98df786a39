import {describe, expect, it} from 'vitest';

import {CODE_LOCK_MS, MINUTE_MS, SECOND_MS} from '@earshot/protocol';

import {Visitor, companyInvitingIda, companyWithAna, staffEntry} from '../../testing/accounts';
import {serverForThisFile} from '../../testing/serverForThisFile';

// The rules that the fake backend shares are tested in dev/src/fakeBackend/contract.test.ts.
const server = await serverForThisFile();
const secondNode = {url: (await server.addNode()).url, sms: server.sms};

describe('a code', () => {
  it('signs in only one of several requests that bring it at once', async () => {
    const {ida} = await companyInvitingIda(server);
    const code = await ida.receiveCode();

    const answers = await Promise.all([ida.enter(code), ida.enter(code), ida.enter(code)]);

    expect(answers.map(answer => answer.status).sort()).toEqual([200, 400, 400]);
  });

  it('is drawn afresh each time', async () => {
    const {anaAgain} = await companyWithAna(server);

    await anaAgain.signIn();
    await anaAgain.signIn();
    await anaAgain.signIn();

    expect(new Set(anaAgain.texts).size).toBeGreaterThan(1);
  });

  it('is not stored in the clear', async () => {
    const {ida} = await companyInvitingIda(server);

    const code = await ida.receiveCode();

    const row = await server.services.db.Code.findOne({where: {phoneE164: ida.phoneE164}});
    expect(row!.codeHash!.includes(code)).toBe(false);
  });

  it('does not open the same number’s account in another company', async () => {
    const {ida} = await companyInvitingIda(server);
    const elsewhere = await companyInvitingIda(server, ida.phoneE164);

    const answer = await elsewhere.ida.enter(await ida.receiveCode());

    expect(answer.status).toBe(400);
  });
});

describe('asking again', () => {
  it('sends nothing within a minute, and says how long is left', async () => {
    const {anaAgain} = await companyWithAna(server);
    await anaAgain.askForCode();
    server.clock.advance(20 * SECOND_MS);

    const answer = await anaAgain.askForCode();

    expect(answer.body).toEqual({resendAfterS: 40});
    expect(anaAgain.texts).toHaveLength(1);
  });

  it('sends one SMS for many requests at once', async () => {
    const {anaAgain} = await companyWithAna(server);

    await Promise.all(Array.from({length: 8}, () => anaAgain.askForCode()));

    expect(anaAgain.texts).toHaveLength(1);
  });

  it('works at once after the gateway failed', async () => {
    const {anaAgain} = await companyWithAna(server);
    server.sms.unreachable.add(anaAgain.phoneE164);
    const failed = await anaAgain.askForCode();
    server.sms.unreachable.clear();

    const answer = await anaAgain.signIn();

    expect([failed.body.error.code, answer.status]).toEqual(['sms_failed', 200]);
  });
});

describe('the lock', () => {
  it('lets five guesses through, however many reach two nodes at once', async () => {
    const {company, ida} = await companyInvitingIda(server);
    const guessers = [ida, new Visitor(secondNode, company, ida.phoneE164)];
    await ida.askForCode();

    const answers = await Promise.all(
      Array.from({length: 30}, (_, index) => guessers[index % 2]!.guessWrong()),
    );

    const triesLeft = answers.flatMap(answer => answer.body.error.triesLeft ?? []);
    expect(triesLeft.sort()).toEqual([1, 2, 3, 4]);
    expect(answers.filter(answer => answer.status === 429)).toHaveLength(26);
  });

  it('says when it ends, and is not made longer by more tries', async () => {
    const {ida} = await companyInvitingIda(server);
    const lockedUntil = new Date(server.clock.now() + CODE_LOCK_MS).toISOString();
    await ida.getLockedOut();
    server.clock.advance(5 * MINUTE_MS);

    const answer = await ida.guessWrong(2);

    expect(answer.body.error).toEqual({
      code: 'locked',
      message: 'Too many wrong codes. Try again in 10 minutes.',
      lockedUntil,
      retryAfterS: 600,
    });
  });

  it('signs no one out', async () => {
    const {ana, anaAgain} = await companyWithAna(server);

    await anaAgain.getLockedOut();

    expect((await ana.get('/me')).status).toBe(200);
  });

  it('counts afresh after a right code', async () => {
    const {ida} = await companyInvitingIda(server);
    await ida.guessWrong(4);

    await ida.signIn();

    expect((await ida.guessWrong()).body.error.triesLeft).toBe(4);
  });

  it('does not reach the same number in another company', async () => {
    const {ida} = await companyInvitingIda(server);
    const elsewhere = await companyInvitingIda(server, ida.phoneE164);

    await elsewhere.ida.getLockedOut();

    expect((await ida.signIn()).status).toBe(200);
  });

  it('shows on the staff list', async () => {
    const {admin, ida, idaId} = await companyInvitingIda(server);

    const {body} = await ida.getLockedOut();

    expect((await staffEntry(admin, idaId)).lockedUntil).toBe(body.error.lockedUntil);
  });
});

describe('unlocking', () => {
  it('lets the employee sign in at once', async () => {
    const {admin, ida, idaId} = await companyInvitingIda(server);
    await ida.askForCode();
    await ida.getLockedOut();

    await admin.post(`/admin/employees/${idaId}/unlock`);

    expect((await ida.signIn()).status).toBe(200);
  });

  it('leaves the same number locked in another company', async () => {
    const {ida} = await companyInvitingIda(server);
    const elsewhere = await companyInvitingIda(server, ida.phoneE164);
    await ida.getLockedOut();

    await elsewhere.admin.post(`/admin/employees/${elsewhere.idaId}/unlock`);

    expect((await ida.askForCode()).status).toBe(429);
  });

  it('does not bring back the code that was being guessed', async () => {
    const {admin, ana, anaAgain} = await companyWithAna(server);
    const code = await anaAgain.receiveCode();
    await anaAgain.getLockedOut();

    await admin.post(`/admin/employees/${ana.id}/unlock`);

    expect((await anaAgain.enter(code)).body.error.code).toBe('code_expired');
  });

  it('before the lock buys an administrator no more guesses', async () => {
    const {admin, ana, anaAgain} = await companyWithAna(server);
    await anaAgain.askForCode();
    await anaAgain.guessWrong(4);

    await admin.post(`/admin/employees/${ana.id}/unlock`);

    expect((await anaAgain.guessWrong()).status).toBe(429);
  });
});
