import {MAX_IMPORT_ROWS} from '@earshot/protocol';

import {Refusal} from '../refusal';

/** Columns past this are not read. */
export const MAX_COLUMNS = 200;
/** How far down a sheet its header may stand. */
export const HEADER_SEARCH_ROWS = 50;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** A CSV file or one sheet of a workbook, without its empty rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

export function unreadableFile(message: string): Refusal {
  return new Refusal(400, 'unreadable_file', message);
}

export function tooManyRows(): Refusal {
  const limit = MAX_IMPORT_ROWS.toLocaleString('en');
  return new Refusal(
    413,
    'too_many_rows',
    `A file can hold ${limit} rows. Split this one into parts.`,
  );
}
