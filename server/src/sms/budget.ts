import type {Transaction} from 'sequelize';

import {type Company, DAY_MS, type Overview} from '@earshot/protocol';

import {Refusal} from '../refusal';
import type {Services} from '../services';
import {type SmsPolicy, requireAllowedCountry} from './policy';
import {type Tally, addToTally, readTally} from './tallies';

/**
 * How full a company's or the server's budget may be for each kind of SMS still to go out.
 * Invitations leave room for the codes that they lead to, and active employees keep the last fifth.
 */
const BUDGET_SHARES = {invitation: 0.4, signUpCode: 0.4, firstCode: 0.8, activeCode: 1};

/** Whose budget an SMS comes out of. */
type Payer = Pick<Company, 'id' | 'plan'>;

/** All sign-ups together are rationed as one free company is. */
export const SIGN_UPS: Payer = {id: 'sign-ups', plan: 'free'};

export interface PlannedSms {
  kind: keyof typeof BUDGET_SHARES;
  payer: Payer;
  phoneE164: string;
}

interface Budget extends Tally {
  limit: number;
  whenSpent: string;
}

export class BudgetSpent extends Refusal {
  constructor(message: string) {
    super(429, 'sms_budget', message);
  }
}

function dailyBudgetOf(policy: SmsPolicy, {plan}: Payer): number {
  return plan === 'paid' ? policy.perPaidCompanyPerDay : policy.perFreeCompanyPerDay;
}

function companyBudget(policy: SmsPolicy, payer: Payer, kind: PlannedSms['kind']): Budget {
  return {
    key: `sms:${payer.id}`,
    periodMs: DAY_MS,
    limit: Math.floor(dailyBudgetOf(policy, payer) * BUDGET_SHARES[kind]),
    whenSpent: 'No more SMS can be sent today. Try again tomorrow.',
  };
}

/** Always in this order, so that two transactions never wait for each other's rows. */
function budgetsFor(policy: SmsPolicy, {kind, payer, phoneE164}: PlannedSms): Budget[] {
  return [
    {
      // By payer and kind, so that neither another company nor invitations use up someone's codes.
      key: `sms:${payer.id}:${kind}:${phoneE164}`,
      periodMs: DAY_MS,
      limit: policy.perNumberPerDay,
      whenSpent: 'This number has been sent too many SMS today. Try again tomorrow.',
    },
    companyBudget(policy, payer, kind),
    {
      key: 'sms',
      periodMs: DAY_MS,
      limit: Math.floor(policy.perServerPerDay * BUDGET_SHARES[kind]),
      whenSpent: 'This server can send no more SMS today. Try again tomorrow.',
    },
  ];
}

/** Throws `BudgetSpent`, which rolls the transaction back, so that a refused SMS costs nothing. */
export async function payForSms(
  services: Services,
  sms: PlannedSms,
  transaction: Transaction,
): Promise<void> {
  requireAllowedCountry(services.settings.smsPolicy, sms.phoneE164);
  for (const budget of budgetsFor(services.settings.smsPolicy, sms)) {
    if ((await addToTally(services, budget, 1, transaction)) > budget.limit) {
      throw new BudgetSpent(budget.whenSpent);
    }
  }
}

/** Returns whether the gateway took it. If not, its cost is given back. */
export async function sendPaidSms(
  services: Services,
  sms: PlannedSms,
  text: string,
): Promise<boolean> {
  try {
    await services.sms.send(sms.phoneE164, text);
    return true;
  } catch (error) {
    services.log.warn({err: error, kind: sms.kind}, 'The gateway did not take an SMS');
    for (const budget of budgetsFor(services.settings.smsPolicy, sms)) {
      await addToTally(services, budget, -1);
    }
    return false;
  }
}

export async function describeBudget(services: Services, payer: Payer): Promise<Overview['sms']> {
  const {smsPolicy} = services.settings;
  const budget = companyBudget(smsPolicy, payer, 'invitation');
  const sentToday = await readTally(services, budget);
  return {
    sentToday,
    dailyBudget: dailyBudgetOf(smsPolicy, payer),
    invitationsLeftToday: Math.max(budget.limit - sentToday, 0),
  };
}
