import {stringify} from 'csv-stringify';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';

import type {StaffPreview} from '@earshot/protocol';

import type {Caller} from '../auth/caller';
import {paced, pacedMap} from '../paced';
import type {Services} from '../services';

/** Headings that the import knows, so that either file can be edited and brought back. */
const PERSON_HEADINGS = ['Name', 'Mobile', 'Job title', 'Team'];

function toCsv(rows: unknown[][]): Promise<Buffer> {
  // Without the mark Excel does not read UTF-8. Without quotes, a spreadsheet that splits at
  // semicolons could start a new cell, and so a formula, in the middle of a name.
  const writer = stringify({
    bom: true,
    escape_formulas: true,
    quoted: true,
    record_delimiter: 'windows',
  });
  return buffer(Readable.from(paced(rows)).pipe(writer));
}

export async function exportEmployees({db}: Services, caller: Caller): Promise<Buffer> {
  const employees = await db.Employee.findAll({
    where: {companyId: caller.companyId, closedAt: null},
    order: ['fullName', 'id'],
    raw: true,
  });
  const rows = await pacedMap(
    employees,
    ({fullName, phoneE164, jobTitle, team, role, status, lastSeenAt}) => [
      fullName,
      phoneE164,
      jobTitle,
      team,
      role,
      status,
      lastSeenAt?.toISOString(),
    ],
  );
  return toCsv([[...PERSON_HEADINGS, 'Access', 'Status', 'Last seen'], ...rows]);
}

export function exportRowsToFix({rows}: StaffPreview): Promise<Buffer> {
  return toCsv([
    [...PERSON_HEADINGS, 'Row', 'Problem'],
    ...rows
      .filter(row => row.problem)
      .map(row => [row.fullName, row.phoneAsTyped, row.jobTitle, row.team, row.row, row.problem]),
  ]);
}
