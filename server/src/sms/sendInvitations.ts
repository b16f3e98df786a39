import pLimit from 'p-limit';
import {QueryTypes} from 'sequelize';

import {type Company, DAY_MS, type InvitationState, MINUTE_MS, SECOND_MS} from '@earshot/protocol';

import {Refusal} from '../refusal';
import type {Services} from '../services';
import {BudgetSpent, type PlannedSms, payForSms, sendPaidSms} from './budget';
import {endOfPeriod} from './tallies';
import {invitationText} from './wording';

export const RETRY_WAITS_MS = [10 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
/** If the node that took an invitation dies, another takes it after this long. */
const CLAIM_MS = 5 * MINUTE_MS;
const BATCH_SIZE = 20;
const MAX_BATCHES_PER_SWEEP = 50;
/** Well under the pool's size, since each may wait on the row of the server's budget. */
const SENDS_AT_ONCE = 4;

interface DueInvitation {
  id: string;
  failures: number;
  phoneE164: string;
  company: Pick<Company, 'id' | 'code' | 'name' | 'plan'>;
}

interface Outcome {
  state: InvitationState;
  failures?: number;
  dueAt?: Date;
}

function claimBatch({db, clock}: Services): Promise<DueInvitation[]> {
  return db.sequelize.query<DueInvitation>(
    `WITH due AS (
       SELECT id FROM invitations WHERE state = 'queued' AND due_at <= $1
       ORDER BY due_at LIMIT $2 FOR UPDATE SKIP LOCKED
     )
     UPDATE invitations i SET due_at = $3
     FROM due, employees e JOIN companies c ON c.id = e.company_id
     WHERE i.id = due.id AND e.id = i.employee_id
     RETURNING i.id, i.failures, e.phone_e164 AS "phoneE164",
       json_build_object('id', c.id, 'code', c.code, 'name', c.name, 'plan', c.plan) AS company`,
    {
      bind: [new Date(clock.now()), BATCH_SIZE, new Date(clock.now() + CLAIM_MS)],
      type: QueryTypes.SELECT,
    },
  );
}

function afterFailure(earlierFailures: number, now: number): Outcome {
  const failures = earlierFailures + 1;
  const waitMs = RETRY_WAITS_MS[earlierFailures];
  return waitMs === undefined
    ? {state: 'failed', failures}
    : {state: 'queued', failures, dueAt: new Date(now + waitMs)};
}

async function attempt(services: Services, invitation: DueInvitation): Promise<Outcome> {
  const {db, clock, settings} = services;
  const {company, phoneE164, failures} = invitation;
  const sms: PlannedSms = {kind: 'invitation', payer: company, phoneE164};
  try {
    await db.transaction(transaction => payForSms(services, sms, transaction));
  } catch (error) {
    if (error instanceof BudgetSpent) {
      return {state: 'queued', dueAt: endOfPeriod(clock.now(), DAY_MS)};
    }
    if (error instanceof Refusal) {
      return {state: 'failed'};
    }
    throw error;
  }
  const isSent = await sendPaidSms(services, sms, invitationText(company, settings.publicUrl));
  return isSent ? {state: 'sent'} : afterFailure(failures, clock.now());
}

async function send(services: Services, invitation: DueInvitation): Promise<Outcome> {
  const outcome = await attempt(services, invitation);
  await services.db.Invitation.update(
    {...outcome, changedAt: new Date(services.clock.now())},
    {where: {id: invitation.id}},
  );
  return outcome;
}

/** Shutdown waits for a sweep, so a long queue or a failing gateway is left to the next one. */
export async function sendDueInvitations(services: Services): Promise<void> {
  const limit = pLimit(SENDS_AT_ONCE);
  for (let batches = 0; batches < MAX_BATCHES_PER_SWEEP; batches += 1) {
    const batch = await claimBatch(services);
    const outcomes = await Promise.all(batch.map(due => limit(send, services, due)));
    if (batch.length < BATCH_SIZE || outcomes.every(outcome => outcome.failures)) {
      return;
    }
  }
}
