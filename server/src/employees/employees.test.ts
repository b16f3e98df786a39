import {describe, expect, it} from 'vitest';

import {CLOSE_CODES, type Employee} from '@earshot/protocol';

import {companyInvitingIda, companyWithAna} from '../../testing/accounts';
import {type Person, addEmployee, companyOf, unusedPhoneNumber} from '../../testing/company';
import {serverForThisFile} from '../../testing/serverForThisFile';
import {authenticate} from '../auth/sessions';
import {changeEmployee} from './changeEmployee';

const server = await serverForThisFile();

async function namesAt(person: Person, path: string): Promise<string[]> {
  return (await person.get(path)).body.employees.map((employee: Employee) => employee.fullName);
}

describe('inviting', () => {
  it('reads the details as they were typed', async () => {
    const {admin} = await companyOf(server, 0);
    const typed = {fullName: ' Sam  Okafor ', phone: '07400 123-460', jobTitle: '', team: 'Yard'};

    const {body} = await admin.post('/admin/employees', typed);

    expect(body.employee).toMatchObject({
      fullName: 'Sam Okafor',
      phoneE164: '+447400123460',
      jobTitle: null,
      team: 'Yard',
      role: 'employee',
      status: 'invited',
    });
  });

  it('says what is wrong with a number', async () => {
    const {admin} = await companyOf(server, 0);

    const {body} = await admin.post('/admin/employees', {fullName: 'Eva', phone: '020 7946 0018'});

    expect(body.error).toMatchObject({
      field: 'phone',
      message: 'A landline cannot receive the code',
    });
  });

  it('adds one employee when the same number is sent twice at once', async () => {
    const {admin} = await companyOf(server, 0);
    const sam = {fullName: 'Sam', phone: unusedPhoneNumber()};

    const answers = await Promise.all([1, 2].map(() => admin.post('/admin/employees', sam)));

    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });

  it('a deactivated number names who could be reactivated', async () => {
    const {admin, ana, changeAna} = await companyWithAna(server);
    await changeAna({status: 'deactivated'});

    const {body} = await admin.post('/admin/employees', {
      fullName: 'Ana',
      phone: ana.employee.phoneE164,
    });

    expect(body.error).toMatchObject({code: 'deactivated_number', employeeId: ana.id});
  });
});

describe('a number that passes to a new employee', () => {
  async function passAnasNumberOn() {
    const scene = await companyWithAna(server);
    await scene.changeAna({status: 'deactivated'});
    const sam = {fullName: 'Sam', phone: scene.anaAgain.phoneE164, replacesDeactivated: true};
    await scene.admin.post('/admin/employees', sam);
    return scene;
  }

  it('signs in to a new account', async () => {
    const {ana, anaAgain} = await passAnasNumberOn();

    const {body} = await anaAgain.signIn();

    expect(body.employee.id).not.toBe(ana.id);
  });

  it('closes the old account for good', async () => {
    const {changeAna} = await passAnasNumberOn();

    expect((await changeAna({status: 'active', phone: unusedPhoneNumber()})).status).toBe(404);
  });

  it('cannot be taken from someone who is active', async () => {
    const {admin, ana} = await companyWithAna(server);
    const sam = {fullName: 'Sam', phone: ana.employee.phoneE164, replacesDeactivated: true};

    expect((await admin.post('/admin/employees', sam)).body.error.code).toBe('number_taken');
  });
});

it('keeps a name full of punctuation as it is', async () => {
  const {admin, changeAna} = await companyWithAna(server);
  const fullName = String.raw`A'isha "$1" $$ :id ? \ <b>`;

  await changeAna({fullName});

  expect(await namesAt(admin, '/admin/employees')).toContain(fullName);
});

it('edits only the details that were sent', async () => {
  const {changeAna} = await companyWithAna(server);
  await changeAna({jobTitle: 'Driver', team: 'Yard'});

  const {body} = await changeAna({team: ''});

  expect(body.employee).toMatchObject({fullName: 'Ana Costa', jobTitle: 'Driver', team: null});
});

describe('deactivating', () => {
  it('closes a socket that is on another node', async () => {
    const {ana, changeAna} = await companyWithAna(server);
    const socket = await ana.connect(await server.addNode());

    await changeAna({status: 'deactivated'});

    expect(await socket.closed).toEqual({code: CLOSE_CODES.signedOut, reason: 'deactivated'});
  });

  it('hides the employee from the directory', async () => {
    const {admin, changeAna} = await companyWithAna(server);

    await changeAna({status: 'deactivated'});

    expect(await namesAt(admin, '/employees')).toEqual(['Rosa Marin']);
  });

  it('is not undone by a first sign-in at the same moment', async () => {
    const {admin, ida, idaId} = await companyInvitingIda(server);
    const code = await ida.receiveCode();

    await Promise.all([
      ida.enter(code),
      admin.patch(`/admin/employees/${idaId}`, {status: 'deactivated'}),
    ]);

    expect(await namesAt(admin, '/employees')).toEqual(['Rosa Marin']);
  });
});

describe('reactivating', () => {
  it('lets the employee sign in to the same account', async () => {
    const {ana, anaAgain, changeAna} = await companyWithAna(server);
    await changeAna({status: 'deactivated'});

    await changeAna({status: 'active'});

    expect((await anaAgain.signIn()).body.employee.id).toBe(ana.id);
  });

  it('does not bring old sessions back', async () => {
    const {ana, changeAna} = await companyWithAna(server);
    await changeAna({status: 'deactivated'});

    await changeAna({status: 'active'});

    expect((await ana.get('/me')).body.error.code).toBe('revoked');
  });

  it('leaves someone who never signed in invited', async () => {
    const {admin, idaId} = await companyInvitingIda(server);
    await admin.patch(`/admin/employees/${idaId}`, {status: 'deactivated'});

    const {body} = await admin.patch(`/admin/employees/${idaId}`, {status: 'active'});

    expect(body.employee.status).toBe('invited');
  });
});

describe.each([{role: 'employee'}, {status: 'deactivated'}])('the change %j', change => {
  it('is refused for the last administrator', async () => {
    const {admin} = await companyOf(server, 1);

    const {body} = await admin.patch(`/admin/employees/${admin.id}`, change);

    expect(body.error.code).toBe('last_admin');
  });

  it('is refused while the only other administrator has not signed in', async () => {
    const {admin, idaId} = await companyInvitingIda(server);
    await admin.patch(`/admin/employees/${idaId}`, {role: 'admin'});

    const {body} = await admin.patch(`/admin/employees/${admin.id}`, change);

    expect(body.error.code).toBe('last_admin');
  });

  it('goes through for only one of two administrators who step down at once', async () => {
    const {admin, ana, changeAna} = await companyWithAna(server);
    await changeAna({role: 'admin'});

    const answers = await Promise.all(
      [admin, ana].map(person => person.patch(`/admin/employees/${person.id}`, change)),
    );

    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });
});

it('does not let a request that was under way undo an administrator’s removal', async () => {
  const {ana, changeAna} = await companyWithAna(server);
  await changeAna({role: 'admin'});
  const admittedAsAdmin = await authenticate(server.services, ana.token!);
  await changeAna({role: 'employee'});

  const comeback = changeEmployee(server.services, admittedAsAdmin, ana.id, {role: 'admin'});

  await expect(comeback).rejects.toMatchObject({code: 'not_admin'});
});

it('saves nothing of a change that is partly refused', async () => {
  const {admin} = await companyOf(server, 0);

  await admin.patch(`/admin/employees/${admin.id}`, {fullName: 'Rosa M', role: 'employee'});

  expect(await namesAt(admin, '/employees')).toEqual(['Rosa Marin']);
});

it('lists the staff by name for an administrator, the deactivated too', async () => {
  const {admin, company} = await companyOf(server, 1);
  await addEmployee(server, company, {status: 'deactivated'});

  const names = await namesAt(admin, '/admin/employees');

  expect(names).toEqual(['Ana Costa', 'Gus Newcomer', 'Rosa Marin']);
});
