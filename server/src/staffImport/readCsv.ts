import {CsvError, type Info, parse} from 'csv-parse';
import {Readable} from 'node:stream';

import {MAX_IMPORT_ROWS} from '@earshot/protocol';

import {paced} from '../paced';
import {fieldOfHeading, looksLikePhoneNumber} from './headings';
import {
  HEADER_SEARCH_ROWS,
  MAX_COLUMNS,
  type Sheet,
  type SheetRow,
  hasLetterOrDigit,
  tooManyRows,
  unreadableFile,
} from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 32 * 1024;
/** Small, since the parser builds an Error for each row of another length, even one that it takes. */
const SLICE_BYTES = 256;
const MAX_ROW_BYTES = 256 * 1024;
/** Leaves room for a title, and for a row of bare separators after each person. */
const MAX_RECORDS = 3 * MAX_IMPORT_ROWS;
/** A spreadsheet may write a million empty rows under the last person. */
const EMPTY_TAIL = /(?<![\s,;|])([,;|\t]*)[\r\n][\s,;|]*$/;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw unreadableFile(
      'This file is not UTF-8 text, so names would be garbled. Save it as “CSV UTF-8” or as an .xlsx workbook.',
    );
  }
}

/** The right separator is the one that leaves headings and numbers in cells of their own. */
function chooseSeparator(text: string): string | undefined {
  const lines = text.slice(0, SAMPLE_CHARACTERS).split(/[\r\n]+/, HEADER_SEARCH_ROWS);
  const scores = SEPARATORS.map(
    separator =>
      lines
        .filter(line => line.includes(separator))
        .flatMap(line => line.split(separator, MAX_COLUMNS))
        .filter(cell => fieldOfHeading(cell) || looksLikePhoneNumber(cell)).length,
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

function* slicesOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
  }
}

function describeFault(error: CsvError): string {
  const row = Number(error.records) + Number(error.empty_lines) + 1;
  return error.code === 'CSV_MAX_RECORD_SIZE'
    ? `Row ${row} is too long to read. Check it for a stray quotation mark.`
    : `Row ${row} has a stray quotation mark. Remove it and try again.`;
}

function recordsOf(text: string): AsyncIterable<{record: string[]; info: Info}> {
  return Readable.from(paced(slicesOf(Buffer.from(text)))).pipe(
    parse({
      delimiter: chooseSeparator(text),
      record_delimiter: ['\r\n', '\n', '\r'],
      ignore_last_delimiters: MAX_COLUMNS,
      max_record_size: MAX_ROW_BYTES,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      trim: true,
      info: true,
    }),
  );
}

export async function readCsv(bytes: Uint8Array): Promise<Sheet> {
  const text = decode(bytes).replace(EMPTY_TAIL, '$1');
  const rows: SheetRow[] = [];
  try {
    for await (const {record, info} of recordsOf(text)) {
      if (info.records > MAX_RECORDS) {
        throw tooManyRows();
      }
      if (hasLetterOrDigit(record)) {
        rows.push({number: info.records + info.empty_lines, cells: record});
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? unreadableFile(describeFault(error)) : error;
  }
  return {name: '', rows};
}
