import type {Transaction} from 'sequelize';

import {queryRows} from '../db/queryRows';
import type {Services} from '../services';

/**
 * The counter never falls behind the clock. So a database that has lost its last commits, in a
 * failover say, does not give out seqs again that phones already hold.
 */
const SEQS_A_MILLISECOND = 100;

/**
 * A seq numbers a change in its company's order. This takes `count` of them and returns the first.
 * The counter stays locked until the commit. So seqs follow commit order, which is what a sync
 * cursor relies on, and whatever a transaction reads after this no other writer can be changing.
 */
export async function reserveSeqs(
  {db, clock}: Services,
  companyId: string,
  count: number,
  transaction: Transaction,
): Promise<number> {
  const [counter] = await queryRows<{lastSeq: string}>(
    db,
    `INSERT INTO change_counters AS counter VALUES ($companyId, $floor::bigint + $count)
     ON CONFLICT (company_id) DO UPDATE SET last_seq = greatest(counter.last_seq, $floor) + $count
     RETURNING last_seq AS "lastSeq"`,
    {companyId, count, floor: Math.floor(clock.now()) * SEQS_A_MILLISECOND},
    transaction,
  );
  return Number(counter?.lastSeq) - count + 1;
}

/** A transaction that holds the company's counter from its start, and has one seq to use. */
export function inChangeOrder<T>(
  services: Services,
  companyId: string,
  work: (seq: number, transaction: Transaction) => Promise<T>,
): Promise<T> {
  return services.db.transaction(async transaction =>
    work(await reserveSeqs(services, companyId, 1, transaction), transaction),
  );
}
