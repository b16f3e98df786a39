import type {Attributes} from 'sequelize';

import type {DirectoryChanges, DirectoryEmployee, DirectoryPage} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {groupRead} from '../db/groupRead';
import {queryRows} from '../db/queryRows';
import type {EmployeeRow} from '../employees/models';
import {toEmployee} from '../employees/toEmployee';
import {listChangedGroups} from '../groups/access';
import type {Services} from '../services';
import {type DirectoryCursor, readDirectoryCursor, readHead, writeCursor} from './cursors';

export const DIRECTORY_PAGE_EMPLOYEES = 1000;
const AFTER_EVERY_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const BEFORE_EVERY_CHANGE: DirectoryCursor = {seq: -1};

type ChangedEmployee = Attributes<EmployeeRow> & {seq: number};

function toDirectoryEmployee(row: ChangedEmployee): DirectoryEmployee {
  const employee = {...toEmployee(row), seq: row.seq};
  return row.status === 'deactivated' ? {...employee, phoneE164: ''} : employee;
}

export async function directoryChangesBetween(
  services: Services,
  companyId: string,
  {seq: afterSeq, employeeId: afterId = AFTER_EVERY_ID}: DirectoryCursor,
  untilSeq: number,
): Promise<DirectoryChanges & {end: DirectoryCursor}> {
  const rows = await queryRows<ChangedEmployee>(
    services.db,
    `SELECT id, company_id AS "companyId", phone_e164 AS "phoneE164", full_name AS "fullName",
            job_title AS "jobTitle", team, photo_key AS "photoKey", role, status,
            last_seen_at AS "lastSeenAt", directory_seq::float8 AS seq
     FROM employees
     WHERE company_id = $companyId
       AND (directory_seq, id) > ($afterSeq, $afterId) AND directory_seq <= $untilSeq
     ORDER BY directory_seq, id LIMIT $limit`,
    {companyId, afterSeq, afterId, untilSeq, limit: DIRECTORY_PAGE_EMPLOYEES},
  );
  const stoppedAt = rows[DIRECTORY_PAGE_EMPLOYEES - 1];
  const endSeq = stoppedAt?.seq ?? untilSeq;
  return {
    employees: rows.map(toDirectoryEmployee),
    groups: await listChangedGroups(services, {companyId, afterSeq, untilSeq: endSeq}),
    end: {seq: endSeq, employeeId: stoppedAt?.id},
  };
}

const findLastChange = groupRead((db, companyIds) =>
  queryRows<{id: string; seq: number}>(
    db,
    `SELECT company.id, greatest(
       (SELECT max(directory_seq) FROM employees WHERE company_id = company.id),
       (SELECT max(changed_seq) FROM conversations
        WHERE company_id = company.id AND kind = 'business_group'))::float8 AS seq
     FROM unnest($companyIds::uuid[]) company (id)`,
    {companyIds},
  ),
);

export async function directoryPage(
  services: Services,
  {companyId}: Caller,
  cursor?: string,
): Promise<DirectoryPage> {
  const head = await readHead(services, companyId);
  const after = cursor ? readDirectoryCursor(cursor, head) : BEFORE_EVERY_CHANGE;
  const lastChange = await findLastChange(services.db, companyId);
  if (lastChange && lastChange.seq <= after.seq && after.employeeId === undefined) {
    return {employees: [], groups: [], cursor: writeCursor(head, head.seq), hasMore: false};
  }
  const {end, ...changes} = await directoryChangesBetween(services, companyId, after, head.seq);
  return {
    ...changes,
    cursor: writeCursor(head, end.seq, end.employeeId),
    hasMore: end.employeeId !== undefined,
  };
}
