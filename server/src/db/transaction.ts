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

/** A commit whose answer is lost may have happened all the same, which calls `onUnansweredCommit`. */
export async function runTransaction<T>(
  sequelize: Sequelize,
  work: (transaction: Transaction) => Promise<T>,
  onUnansweredCommit?: () => void,
): Promise<T> {
  const waiting: (() => void)[] = [];
  let isCommitting = false;
  const result = await sequelize
    .transaction(async transaction => {
      announcements.set(transaction, waiting);
      const outcome = await work(transaction);
      isCommitting = true;
      return outcome;
    })
    .catch((error: unknown) => {
      if (isCommitting) {
        onUnansweredCommit?.();
      }
      throw error;
    });
  waiting.forEach(announce => announce());
  return result;
}
