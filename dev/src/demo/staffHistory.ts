import {DAY_MS, HOUR_MS, type InvitationState, MINUTE_MS} from '@earshot/protocol';
import {recordAudit} from '@earshot/server/src/audit/recordAudit';
import type {Caller} from '@earshot/server/src/auth/caller';
import {startSession} from '@earshot/server/src/auth/sessions';
import {requestDeletion} from '@earshot/server/src/deletionRequests/requests';
import {changeEmployee} from '@earshot/server/src/employees/changeEmployee';
import type {Services} from '@earshot/server/src/services';
import {payForSms} from '@earshot/server/src/sms/budget';

import type {DemoCrew} from './company';
import {demoPhoneNumber} from './logins';
import {at} from './post';
import {DEMO_STAFF, type DemoPerson, FOUNDED_DAYS_AGO} from './staff';

const SEEN_MINUTES_AGO: Record<DemoPerson, number> = {
  priya: 1,
  ana: 7,
  marek: 0,
  tom: 42,
  lena: 1,
  omar: 6,
  sofia: 1,
  yuki: 170,
  dario: 1,
  grace: 25,
  henrik: 1,
  mei: 38,
  jonah: 1,
  zara: 14,
};

const NEWCOMERS = [
  {fullName: 'Caleb Wright', jobTitle: 'Lasher', team: 'Quay 2', agoMs: 2 * DAY_MS, sms: 'sent'},
  {
    fullName: 'Ivy Chen',
    jobTitle: 'Driver',
    team: 'Gate and yard',
    agoMs: 3 * HOUR_MS,
    sms: 'failed',
  },
  {
    fullName: 'Kofi Mensah',
    jobTitle: 'Welder',
    team: 'Maintenance',
    agoMs: 20 * MINUTE_MS,
    sms: 'sent',
  },
  {fullName: 'Ruth Okello', jobTitle: 'Lasher', team: 'Quay 2', agoMs: 19 * MINUTE_MS, sms: 'sent'},
] satisfies (Details & {agoMs: number; sms: InvitationState})[];

const LEAVER: Details = {fullName: 'Felix Braun', jobTitle: 'Driver', team: 'Gate and yard'};

type Details = Record<'fullName' | 'jobTitle' | 'team', string>;

function earlier(services: Services, agoMs: number): Services {
  const then = services.clock.now() - agoMs;
  return {...services, clock: {now: () => then}};
}

function logInvitations(services: Services, admin: Caller, employeeIds: string[]): Promise<void> {
  const acts = employeeIds.map(employeeId => ({action: 'Invited', employeeId}));
  return services.db.transaction(transaction => recordAudit(services, admin, acts, transaction));
}

/** Gives them the next demo number, and queues no SMS. */
async function invite(
  services: Services,
  admin: Caller,
  details: Details,
): Promise<{employeeId: string; phoneE164: string}> {
  const {Employee} = services.db;
  const {companyId} = admin;
  const phoneE164 = demoPhoneNumber(await Employee.count({where: {companyId}}));
  const {id: employeeId} = await Employee.create({...details, companyId, phoneE164});
  await logInvitations(services, admin, [employeeId]);
  return {employeeId, phoneE164};
}

async function addLastSeen(services: Services, crew: DemoCrew): Promise<void> {
  const {Employee, Session} = services.db;
  for (const person of Object.keys(DEMO_STAFF) as DemoPerson[]) {
    const {employeeId} = crew[person];
    const then = earlier(services, SEEN_MINUTES_AGO[person] * MINUTE_MS);
    await Employee.update({lastSeenAt: new Date(then.clock.now())}, {where: {id: employeeId}});
    // Those who share their location have a phone already.
    if ((await Session.count({where: {employeeId}})) === 0) {
      await startSession(then, {employeeId, deviceName: 'Work phone'});
    }
  }
}

async function addNewcomers(services: Services, admin: Caller): Promise<void> {
  const {db} = services;
  const {companyId} = admin;
  for (const {agoMs, sms: state, ...details} of NEWCOMERS) {
    const then = earlier(services, agoMs);
    const time = new Date(then.clock.now());
    const {employeeId, phoneE164} = await invite(then, admin, details);
    await db.Invitation.create({
      companyId,
      employeeId,
      state,
      failures: 0,
      dueAt: time,
      changedAt: time,
    });
    if (state === 'sent') {
      const sms = {kind: 'invitation', payer: {id: companyId, plan: 'free'}, phoneE164} as const;
      await db.transaction(transaction => payForSms(then, sms, transaction));
    }
  }
}

async function addLeaver(services: Services, admin: Caller): Promise<void> {
  const {employeeId} = await invite(at(services, '11:20', 26), admin, LEAVER);
  const lastShift = at(services, '15:50', 4);
  await services.db.Employee.update(
    {status: 'active', lastSeenAt: new Date(lastShift.clock.now())},
    {where: {id: employeeId}},
  );
  await requestDeletion(lastShift, {...admin, employeeId, role: 'employee'});
  await changeEmployee(at(services, '08:05', 3), admin, employeeId, {status: 'deactivated'});
}

/** What the dashboard tells of the staff: who was invited when, who is about, and who has left. */
export async function seedStaffHistory(services: Services, crew: DemoCrew): Promise<void> {
  const {priya, ...others} = crew;
  const firstInvited = Object.values(others).map(person => person.employeeId);
  await logInvitations(at(services, '10:05', FOUNDED_DAYS_AGO), priya, firstInvited);
  await addLastSeen(services, crew);
  await addNewcomers(services, priya);
  await addLeaver(services, priya);
}
