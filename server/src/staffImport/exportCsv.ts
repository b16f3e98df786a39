import {stringify} from 'csv-stringify/sync';

import type {StaffPreview} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import type {Services} from '../services';

/** Headings that the import knows, so that either file can be edited and brought back. */
const PERSON_HEADINGS = ['Name', 'Mobile', 'Job title', 'Team'];

function toCsv(rows: unknown[][]): string {
  // Without the mark Excel does not read UTF-8. Without quotes, a spreadsheet that splits at
  // semicolons could start a new cell, and so a formula, in the middle of a name.
  return stringify(rows, {
    bom: true,
    escape_formulas: true,
    quoted: true,
    record_delimiter: 'windows',
  });
}

export async function exportEmployees({db}: Services, caller: Caller): Promise<string> {
  const employees = await db.Employee.findAll({
    where: {companyId: caller.companyId, closedAt: null},
    order: ['fullName', 'id'],
    raw: true,
  });
  return toCsv([
    [...PERSON_HEADINGS, 'Access', 'Status', 'Last seen'],
    ...employees.map(({fullName, phoneE164, jobTitle, team, role, status, lastSeenAt}) => [
      fullName,
      phoneE164,
      jobTitle,
      team,
      role,
      status,
      lastSeenAt?.toISOString(),
    ]),
  ]);
}

export function exportRowsToFix({rows}: StaffPreview): string {
  return toCsv([
    [...PERSON_HEADINGS, 'Row', 'Problem'],
    ...rows
      .filter(row => row.problem)
      .map(row => [row.fullName, row.phoneAsTyped, row.jobTitle, row.team, row.row, row.problem]),
  ]);
}
