import type {Sequelize, Transaction} from 'sequelize';

const announcements = new WeakMap<Transaction, (() => void)[]>();

/**
 * Holds an announcement back until `db.transaction` has committed. Sequelize's hook of the same
 * name will not do, since it also runs when the commit fails.
 */
export function afterCommit(transaction: Transaction, announce: () => void): void {
  const waiting = announcements.get(transaction);
  if (!waiting) {
    throw new Error('afterCommit needs a transaction from db.transaction');
  }
  waiting.push(announce);
}

export async function runTransaction<T>(
  sequelize: Sequelize,
  work: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const waiting: (() => void)[] = [];
  const result = await sequelize.transaction(transaction => {
    announcements.set(transaction, waiting);
    return work(transaction);
  });
  waiting.forEach(announce => announce());
  return result;
}
