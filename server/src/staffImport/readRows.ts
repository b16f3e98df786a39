import {stripVTControlCharacters} from 'node:util';

import {
  MAX_NAME_CHARACTERS,
  type StaffColumn,
  type StaffField,
  type StaffRow,
  readPhoneNumber,
  tidyLine,
} from '@earshot/protocol';

import {pacedMap} from '../paced';
import type {StaffTable} from './findTable';
import {type SheetRow, isFilled} from './sheet';

/** Enough of a cell to tell that it is too long. */
const MAX_CELL_CHARACTERS = 10 * MAX_NAME_CHARACTERS;
/** The apostrophe that an export puts before a cell that would otherwise run as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠])/;
/** What saving in the wrong character set leaves of a letter: `In�s`, `Wi?niewski` or `InÃ¨s`. */
const LOST_LETTER = /[\uFFFD?]|[ÃÄÅÐ][\u0080-\u009F\u00A1-\u00BF]/u;

function cleanCell(cell = ''): string {
  const text = stripVTControlCharacters(cell.slice(0, MAX_CELL_CHARACTERS));
  return tidyLine(text).replace(FORMULA_GUARD, '');
}

/** A column headed "Name" beside "Surname" may hold the whole name already. */
function joinName(first: string, last: string): string {
  if (first.endsWith(` ${last}`)) {
    return first;
  }
  return last.startsWith(`${first} `) ? last : `${first} ${last}`.trim();
}

function missingColumnProblem(columns: StaffColumn[]): string | undefined {
  const has = (field: StaffField): boolean => columns.some(column => column.field === field);
  if (!has('phone')) {
    return 'Choose the column that holds mobile numbers';
  }
  if (!has('fullName') && !has('firstName') && !has('lastName')) {
    return 'Choose the column that holds names';
  }
  return undefined;
}

function textProblem(what: string, text: string): string | undefined {
  if (text.length > MAX_NAME_CHARACTERS) {
    return `The ${what} is longer than ${MAX_NAME_CHARACTERS} characters`;
  }
  return LOST_LETTER.test(text) ? `The ${what} lost letters when the file was saved` : undefined;
}

function readRow({number, cells}: SheetRow, columns: StaffColumn[], country: string): StaffRow {
  const read = (field: StaffField): string =>
    cleanCell(cells[columns.findIndex(column => column.field === field)]);
  const fullName = read('fullName') || joinName(read('firstName'), read('lastName'));
  const phoneAsTyped = read('phone');
  const jobTitle = read('jobTitle');
  const team = read('team');
  const phone = readPhoneNumber(phoneAsTyped, country);
  const isShifted = cells.slice(columns.length).some(isFilled);
  const problems = [
    missingColumnProblem(columns),
    isShifted ? 'This row has more cells than the header' : undefined,
    textProblem('name', fullName),
    /\p{L}/u.test(fullName) ? undefined : 'The name is missing',
    phoneAsTyped ? phone.problem : 'The mobile number is missing',
    textProblem('job title', jobTitle),
    textProblem('team', team),
  ];
  return {
    row: number,
    fullName,
    phoneAsTyped,
    phoneE164: phone.phoneE164 ?? null,
    jobTitle: jobTitle || null,
    team: team || null,
    problem: problems.find(Boolean),
  };
}

/** A person listed twice is read once. A number under two names is given to neither. */
function markDuplicates(rows: StaffRow[]): void {
  const firstWithNumber = new Map<string | null, StaffRow>();
  for (const row of rows.filter(({problem}) => !problem)) {
    const first = firstWithNumber.get(row.phoneE164);
    if (!first) {
      firstWithNumber.set(row.phoneE164, row);
      continue;
    }
    row.problem = `Same number as row ${first.row}`;
    if (first.fullName.toLowerCase() !== row.fullName.toLowerCase()) {
      first.problem ??= `Same number as row ${row.row}`;
    }
  }
}

export async function readRows(table: StaffTable, country: string): Promise<StaffRow[]> {
  const rows = await pacedMap(table.rows, row => readRow(row, table.columns, country));
  markDuplicates(rows);
  return rows;
}
