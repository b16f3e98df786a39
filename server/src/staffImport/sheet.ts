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

/** False for an empty row, and for a ruled line such as `-----`. */
export function hasLetterOrDigit(cells: string[]): boolean {
  return cells.some(cell => /[\p{L}\p{N}]/u.test(cell));
}

export function unreadableFile(message: string): Refusal {
  return new Refusal(400, 'unreadable_file', message);
}

export function tooManyRows(): Refusal {
  const limit = MAX_IMPORT_ROWS.toLocaleString('en');
  return unreadableFile(`A file can hold ${limit} rows. Split this one into parts.`);
}
