import {Op, type Transaction} from 'sequelize';

import {CODE_LOCK_MS, MAX_WRONG_CODES, MINUTE_MS, SECOND_MS} from '@earshot/protocol';

import {takeTurns} from '../db/takeTurns';
import {Refusal} from '../refusal';
import type {Services} from '../services';

/** Codes, counts and locks belong to a number within one company, or within sign-ups. */
export type CodeOwner = {scope: string; phoneE164: string};

export function lockedRefusal(lockedUntil: Date, now: number): Refusal {
  const waitMs = lockedUntil.getTime() - now;
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
  return new Refusal(429, 'locked', `Too many wrong codes. Try again in ${wait}.`, {
    lockedUntil: lockedUntil.toISOString(),
    retryAfterS: Math.ceil(waitMs / SECOND_MS),
  });
}

export function wrongCodeRefusal(triesLeft: number, hasLiveCode: boolean): Refusal {
  const tries = triesLeft === 1 ? '1 try' : `${triesLeft} tries`;
  return hasLiveCode
    ? new Refusal(400, 'wrong_code', `That code is not right. ${tries} left.`, {triesLeft})
    : new Refusal(400, 'code_expired', 'That code has expired. Ask for a new one.', {triesLeft});
}

/** Waits for the number's other requests, refuses if it is locked, and gives its wrong tries. */
export async function beginTry(
  {db, clock}: Services,
  owner: CodeOwner,
  transaction: Transaction,
): Promise<number> {
  await takeTurns(db, `codes:${owner.scope}:${owner.phoneE164}`, transaction);
  const tries = await db.WrongTries.findOne({
    where: {...owner, expiresAt: {[Op.gt]: new Date(clock.now())}},
    transaction,
  });
  if (tries && tries.count >= MAX_WRONG_CODES) {
    throw lockedRefusal(tries.expiresAt, clock.now());
  }
  return tries?.count ?? 0;
}

/** Gives the refusal and does not throw it, which would roll the count back. */
export async function recordWrongTry(
  {db, clock}: Services,
  owner: CodeOwner,
  {count, hasLiveCode}: {count: number; hasLiveCode: boolean},
  transaction: Transaction,
): Promise<Refusal> {
  const expiresAt = new Date(clock.now() + CODE_LOCK_MS);
  await db.WrongTries.upsert({...owner, count, expiresAt}, {transaction});
  if (count < MAX_WRONG_CODES) {
    return wrongCodeRefusal(MAX_WRONG_CODES - count, hasLiveCode);
  }
  // Otherwise an administrator could unlock the number and go on guessing at the same code.
  await db.Code.destroy({where: owner, transaction});
  return lockedRefusal(expiresAt, clock.now());
}

/** Returns whether there was a lock. A count below the limit stays, as its code is still live. */
export async function liftLock(
  {db}: Services,
  owner: CodeOwner,
  transaction: Transaction,
): Promise<boolean> {
  const where = {...owner, count: MAX_WRONG_CODES};
  return (await db.WrongTries.destroy({where, transaction})) > 0;
}

/** When the lock ends, for each locked number of a company. */
export async function findLocks({db, clock}: Services, scope: string): Promise<Map<string, Date>> {
  const locks = await db.WrongTries.findAll({
    where: {scope, count: MAX_WRONG_CODES, expiresAt: {[Op.gt]: new Date(clock.now())}},
  });
  return new Map(locks.map(lock => [lock.phoneE164, lock.expiresAt]));
}
