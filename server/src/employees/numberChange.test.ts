import {describe, expect, it} from 'vitest';

import {Visitor, companyInvitingIda, companyWithAna, invite} from '../../testing/accounts';
import {unusedPhoneNumber} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';

const server = await serverForThisFile();

async function proposeNumberToAna() {
  const scene = await companyWithAna(server);
  const phone = unusedPhoneNumber();
  await scene.changeAna({phone});
  return {
    ...scene,
    phone,
    onNewNumber: new Visitor(server, scene.company, phone),
    async receiveCode() {
      await scene.ana.post('/me/new-number/code');
      return server.sms.lastCodeTo(phone);
    },
    confirm: (code: string) => scene.ana.post('/me/new-number/confirm', {code}),
  };
}

describe('an invited employee’s corrected number', () => {
  it('can sign in at once', async () => {
    const {admin, company, idaId} = await companyInvitingIda(server);
    const phone = unusedPhoneNumber();

    await admin.patch(`/admin/employees/${idaId}`, {phone});

    expect((await new Visitor(server, company, phone).signIn()).body.employee.id).toBe(idaId);
  });

  it('shuts out the wrong number, even with a code in hand', async () => {
    const {admin, ida, idaId} = await companyInvitingIda(server);
    const code = await ida.receiveCode();

    await admin.patch(`/admin/employees/${idaId}`, {phone: unusedPhoneNumber()});

    expect((await ida.enter(code)).status).toBe(403);
  });
});

describe('an active employee’s new number', () => {
  it('is announced to their phone', async () => {
    const {ana, changeAna} = await companyWithAna(server);
    const socket = await ana.connect();
    const phone = unusedPhoneNumber();

    await changeAna({phone});

    await socket.next('account.changed');
    expect((await ana.get('/me')).body.pendingPhoneE164).toBe(phone);
  });

  it('opens the same account once they confirm it', async () => {
    const {ana, onNewNumber, receiveCode, confirm} = await proposeNumberToAna();

    await confirm(await receiveCode());

    expect((await onNewNumber.signIn()).body.employee.id).toBe(ana.id);
  });

  it('shuts out the old one once they confirm it', async () => {
    const {anaAgain, receiveCode, confirm} = await proposeNumberToAna();

    await confirm(await receiveCode());

    expect((await anaAgain.askForCode()).status).toBe(403);
  });

  it('is not confirmed by a code that went to the old one', async () => {
    const {anaAgain, confirm} = await proposeNumberToAna();

    expect((await confirm(await anaAgain.receiveCode())).status).toBe(400);
  });

  it('is refused if someone else has been given it meanwhile', async () => {
    const scene = await proposeNumberToAna();
    const code = await scene.receiveCode();
    await invite(server, scene, scene.phone);

    expect((await scene.confirm(code)).body.error.code).toBe('number_taken');
  });

  it('can be turned down', async () => {
    const {ana} = await proposeNumberToAna();

    expect((await ana.delete('/me/new-number')).body.pendingPhoneE164).toBeNull();
  });

  it('is called off by entering the present one', async () => {
    const {ana, changeAna} = await proposeNumberToAna();

    await changeAna({phone: ana.employee.phoneE164});

    expect((await ana.get('/me')).body.pendingPhoneE164).toBeNull();
  });
});

describe('an administrator cannot sign in as an employee', () => {
  const phone = unusedPhoneNumber();

  it.each([
    ['entering a number of their own', [{phone}]],
    ['marking them as invited first', [{status: 'invited'}, {phone}]],
    ['doing it while they are deactivated', [{status: 'deactivated'}, {phone}, {status: 'active'}]],
    ['reactivating them as invited', [{status: 'deactivated'}, {status: 'invited'}, {phone}]],
    ['doing it as they deactivate them', [{status: 'deactivated', phone}, {status: 'active'}]],
    ['doing it as they reactivate them', [{status: 'deactivated'}, {status: 'invited', phone}]],
  ])('by %s', async (_how, changes) => {
    const {company, changeAna} = await companyWithAna(server);

    for (const change of changes) {
      await changeAna(change);
    }

    expect((await new Visitor(server, company, phone).askForCode()).status).toBe(403);
  });
});
