import type {Transaction} from 'sequelize';

import type {BusinessGroup, DirectoryGroup} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {MEMBER_IDS} from '../conversations/access';
import {queryRows} from '../db/queryRows';
import {notFound} from '../refusal';
import type {Services} from '../services';

// A business group is stored as its conversation, so the two cannot disagree.
const COLUMNS = `id, company_id AS "companyId", title AS name, created_by AS "createdBy", ${MEMBER_IDS}`;
const GROUPS = `conversations conversation WHERE company_id = $companyId AND kind = 'business_group'`;

export function listGroups({db}: Services, {companyId}: Caller): Promise<BusinessGroup[]> {
  return queryRows(db, `SELECT ${COLUMNS} FROM ${GROUPS} AND deleted_at IS NULL ORDER BY title`, {
    companyId,
  });
}

export async function findGroup(
  {db}: Services,
  {companyId}: Caller,
  id: string,
  transaction: Transaction,
): Promise<BusinessGroup> {
  const [group] = await queryRows<BusinessGroup>(
    db,
    `SELECT ${COLUMNS} FROM ${GROUPS} AND deleted_at IS NULL AND id = $id`,
    {companyId, id},
    transaction,
  );
  if (!group) {
    throw notFound('group');
  }
  return group;
}

export function listChangedGroups(
  {db}: Services,
  range: {companyId: string; afterSeq: number; untilSeq: number},
): Promise<DirectoryGroup[]> {
  return queryRows(
    db,
    `SELECT ${COLUMNS}, changed_seq::float8 AS seq, deleted_at IS NOT NULL AS "isDeleted"
     FROM ${GROUPS} AND changed_seq > $afterSeq AND changed_seq <= $untilSeq`,
    range,
  );
}
