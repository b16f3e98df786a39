import {type StaffColumn, type StaffField, tidyLine} from '@earshot/protocol';

import {pacedMap} from '../paced';
import {fieldOfHeading, fieldsOfHeadings, looksLikePhoneNumber} from './headings';
import {HEADER_SEARCH_ROWS, type SheetRow, isFilled} from './sheet';

const MAX_LABEL_CHARACTERS = 60;

export interface StaffTable {
  columns: StaffColumn[];
  rows: SheetRow[];
}

function knownHeadings({cells}: SheetRow): number {
  return new Set(cells.map(fieldOfHeading).filter(Boolean)).size;
}

/** The row with the most known headings or, failing that, a row of words above the first number. */
async function findHeader(top: SheetRow[]): Promise<SheetRow | undefined> {
  const counts = await pacedMap(top, knownHeadings);
  const most = Math.max(...counts);
  if (most >= 2) {
    return top[counts.indexOf(most)];
  }
  const above = top[top.findIndex(row => row.cells.some(looksLikePhoneNumber)) - 1];
  const isWords =
    above && above.cells.filter(isFilled).length > 1 && !/\d/.test(above.cells.join());
  return isWords ? above : top[counts.indexOf(1)];
}

/** With no header, only a list of names and numbers alone is beyond doubt. */
function fieldsOfExamples(examples: string[]): (StaffField | null)[] {
  if (examples.filter(looksLikePhoneNumber).length !== 1) {
    return [];
  }
  const hasOneOtherColumn = examples.filter(isFilled).length === 2;
  return examples.map(example => {
    if (looksLikePhoneNumber(example)) {
      return 'phone';
    }
    return hasOneOtherColumn && isFilled(example) ? 'fullName' : null;
  });
}

/** A printed report repeats its header on every page. */
function rowsUnder(header: SheetRow, rows: SheetRow[]): SheetRow[] {
  const isHeader = ({cells}: SheetRow): boolean =>
    cells.every((cell, column) => cell === header.cells[column]);
  return rows.filter(row => row.number > header.number && !isHeader(row));
}

function label(cell = ''): string {
  return tidyLine(cell.slice(0, MAX_LABEL_CHARACTERS));
}

/** Finds the people among a sheet's rows, and what each column seems to hold. */
export async function findTable(sheetRows: SheetRow[]): Promise<StaffTable> {
  const top = sheetRows.slice(0, HEADER_SEARCH_ROWS);
  const header = await findHeader(top);
  const rows = header ? rowsUnder(header, sheetRows) : sheetRows;
  const width = header?.cells.length ?? Math.max(0, ...top.map(row => row.cells.length));
  const firstRows = rows.slice(0, HEADER_SEARCH_ROWS);
  const examples = Array.from({length: width}, (_, column) =>
    label(firstRows.map(row => row.cells[column] ?? '').find(isFilled)),
  );
  const fields = header ? fieldsOfHeadings(header.cells) : fieldsOfExamples(examples);
  const columns = examples.map((example, column) => ({
    title: label(header?.cells[column]) || `Column ${column + 1}`,
    example,
    field: fields[column] ?? null,
  }));
  return {columns, rows};
}
