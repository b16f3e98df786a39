import {unzipSync} from 'fflate';
import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import pLimit from 'p-limit';

import {MAX_IMPORT_BYTES, SECOND_MS} from '@earshot/protocol';

import {paced} from '../paced';
import {MAX_COLUMNS, type Sheet, hasLetterOrDigit, unreadableFile} from './sheet';

const CONVERTER = fileURLToPath(new URL('./workbookToJson.js', import.meta.url));
const CONVERTER_HEAP_MB = 192;
const CONVERTER_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_UNPACKED_BYTES = 8 * MAX_IMPORT_BYTES;
const MAX_JSON_BYTES = 2 * MAX_IMPORT_BYTES;

const DAMAGED = 'This is not a readable .xlsx workbook. Save it again as .xlsx, with no password.';
const TOO_MUCH = 'This workbook holds too much to read. Copy the staff list into a new one.';

type Cell = string | number | boolean | null;
type ConvertedRow = {sheet: string; number: number; cells: Cell[]};

const twoAtATime = pLimit(2);

function unpackedBytes(bytes: Uint8Array): number {
  let total = 0;
  try {
    unzipSync(bytes, {
      filter: entry => {
        total += entry.originalSize;
        return false;
      },
    });
  } catch {
    throw unreadableFile(DAMAGED);
  }
  return total;
}

/**
 * A tiny workbook with one cell in its far corner expands to billions of empty ones. In a process
 * with its own limits, it can neither stall the server nor exhaust its memory.
 */
function convertToJson(bytes: Uint8Array): Promise<string> {
  return new Promise((resolve, reject) => {
    const converter = execFile(
      process.execPath,
      [`--max-old-space-size=${CONVERTER_HEAP_MB}`, CONVERTER],
      {timeout: CONVERTER_TIMEOUT_MS, maxBuffer: MAX_JSON_BYTES, env: {}},
      (error, json) =>
        error ? reject(unreadableFile(error.code === 1 ? DAMAGED : TOO_MUCH)) : resolve(json),
    );
    converter.stdin?.on('error', reject).end(bytes);
  });
}

function cellText(cell: Cell): string {
  // A long number that once passed through a CSV file as 4.474E+11 comes back padded with zeros.
  const wasShortened = typeof cell === 'number' && cell >= 1e11 && cell % 1e6 === 0;
  return wasShortened ? cell.toExponential().toUpperCase() : String(cell ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  if (unpackedBytes(bytes) > MAX_UNPACKED_BYTES) {
    throw unreadableFile(TOO_MUCH);
  }
  const lines = await twoAtATime(() => convertToJson(bytes));
  const sheets: Sheet[] = [];
  for await (const line of paced(lines.split('\n').filter(Boolean))) {
    const row: ConvertedRow = JSON.parse(line);
    const cells = row.cells.slice(0, MAX_COLUMNS).map(cellText);
    if (sheets.at(-1)?.name !== row.sheet) {
      sheets.push({name: row.sheet, rows: []});
    }
    if (hasLetterOrDigit(cells)) {
      sheets.at(-1)?.rows.push({number: row.number, cells});
    }
  }
  return sheets;
}
