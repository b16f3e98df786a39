import {Op, QueryTypes, type Transaction} from 'sequelize';

import type {Services} from '../services';

/** A count that all nodes share. It starts again from zero each `periodMs`. */
export interface Tally {
  key: string;
  periodMs: number;
}

export function endOfPeriod(now: number, periodMs: number): Date {
  return new Date((Math.floor(now / periodMs) + 1) * periodMs);
}

/** Returns the new count. */
export async function addToTally(
  {db, clock}: Services,
  {key, periodMs}: Tally,
  amount: number,
  transaction?: Transaction,
): Promise<number> {
  const [row] = await db.sequelize.query<{count: number}>(
    `INSERT INTO tallies (key, expires_at, count) VALUES ($1, $2, greatest($3, 0))
     ON CONFLICT (key, expires_at) DO UPDATE SET count = greatest(tallies.count + $3, 0)
     RETURNING count`,
    {bind: [key, endOfPeriod(clock.now(), periodMs), amount], type: QueryTypes.SELECT, transaction},
  );
  return row?.count ?? 0;
}

export async function readTally({db, clock}: Services, {key, periodMs}: Tally): Promise<number> {
  const row = await db.Tally.findOne({where: {key, expiresAt: endOfPeriod(clock.now(), periodMs)}});
  return row?.count ?? 0;
}

export async function forgetOldTallies({db, clock}: Services): Promise<void> {
  await db.Tally.destroy({where: {expiresAt: {[Op.lte]: new Date(clock.now())}}});
}
