import type {Transaction} from 'sequelize';

import {afterCommit} from '../db/transaction';
import type {Services} from '../services';
import {reserveSeqs} from './changeCounter';
import {directoryChangesBetween} from './directoryPage';

/** Every phone of the company gets the event at the same moment, so it has to be small. */
const MAX_EVENT_CHARACTERS = 4000;

async function announce(services: Services, companyId: string, seq: number): Promise<void> {
  const {employees, groups} = await directoryChangesBetween(
    services,
    companyId,
    {seq: seq - 1},
    seq,
  );
  const data = {employees, groups};
  const isSmall = JSON.stringify(data).length <= MAX_EVENT_CHARACTERS;
  services.hub.toCompany(
    companyId,
    isSmall ? {type: 'directory.changed', data} : {type: 'directory.stale', data: {}},
  );
}

export function announceDirectoryChange(
  services: Services,
  companyId: string,
  seq: number,
  transaction: Transaction,
): void {
  afterCommit(transaction, () =>
    services.tasks.watch('directory', announce(services, companyId, seq)),
  );
}

/** Call this wherever employees are added or changed, so that phones learn of it. */
export async function recordEmployeeChanges(
  services: Services,
  companyId: string,
  employeeIds: string[],
  transaction: Transaction,
): Promise<void> {
  if (employeeIds.length === 0) {
    return;
  }
  const seq = await reserveSeqs(services, companyId, 1, transaction);
  await services.db.sequelize.query(
    'UPDATE employees SET directory_seq = $seq WHERE id = ANY($employeeIds)',
    {bind: {seq, employeeIds}, transaction},
  );
  announceDirectoryChange(services, companyId, seq, transaction);
}
