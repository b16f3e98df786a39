import type {Transaction} from 'sequelize';

import type {Db} from './openDatabase';

/** Waits until no other transaction, on any node, is working on the same subject. */
export async function takeTurns(db: Db, subject: string, transaction: Transaction): Promise<void> {
  await db.sequelize.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', {
    bind: [subject],
    transaction,
  });
}
