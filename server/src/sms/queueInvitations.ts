import type {Transaction} from 'sequelize';

import type {Services} from '../services';

/** Takes the place of any earlier invitation of theirs. */
export async function queueInvitations(
  {db, clock}: Services,
  companyId: string,
  employeeIds: string[],
  transaction: Transaction,
): Promise<void> {
  const now = new Date(clock.now());
  await db.Invitation.destroy({where: {employeeId: employeeIds}, transaction});
  await db.Invitation.bulkCreate(
    employeeIds.map(employeeId => ({
      companyId,
      employeeId,
      state: 'queued',
      failures: 0,
      dueAt: now,
      changedAt: now,
    })),
    {transaction, returning: false},
  );
}
