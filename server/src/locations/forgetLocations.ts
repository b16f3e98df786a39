import type {Transaction} from 'sequelize';

import {queryRows} from '../db/queryRows';
import {afterCommit} from '../db/transaction';
import type {Services} from '../services';
import {announceLocation} from './mapWatchers';
import {HAS_LAPSED} from './readLocations';

export async function sweepLocations(services: Services): Promise<void> {
  const lapsed = await queryRows<{companyId: string; employeeId: string}>(
    services.db,
    `UPDATE location_shares SET sealed_position = NULL
     WHERE employee_id IN (
       SELECT employee_id FROM location_shares
       WHERE sealed_position IS NOT NULL AND ${HAS_LAPSED} FOR UPDATE SKIP LOCKED
     )
     RETURNING company_id AS "companyId", employee_id AS "employeeId"`,
    {now: new Date(services.clock.now())},
  );
  lapsed.forEach(share => announceLocation(services, share));
}

/** Removes an employee's position, and the time at which they last shared one. */
export async function forgetLocationOf(
  services: Services,
  employeeId: string,
  transaction: Transaction,
): Promise<void> {
  const [, shares] = await services.db.LocationShare.update(
    {sealedPosition: null, updatedAt: null, expiresAt: null},
    {where: {employeeId}, returning: true, transaction},
  );
  afterCommit(transaction, () => shares.forEach(share => announceLocation(services, share)));
}
