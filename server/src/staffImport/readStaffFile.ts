import {
  MAX_IMPORT_ROWS,
  type StaffFileQuery,
  type StaffPreview,
  type StaffRow,
} from '@earshot/protocol';

import {paced} from '../paced';
import {findTable} from './findTable';
import {readCsv} from './readCsv';
import {readRows} from './readRows';
import {readWorkbook} from './readWorkbook';
import {type Sheet, tooManyRows, unreadableFile} from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const OTHER_FORMATS = /\.(xls|xlsb|ods|numbers|pdf|docx?)$/i;

export type StaffFile = Omit<StaffPreview, 'rows'> & {rows: StaffRow[]};

async function readSheets(bytes: Buffer, fileName = ''): Promise<Sheet[]> {
  if (OTHER_FORMATS.test(fileName)) {
    throw unreadableFile('Earshot reads .xlsx and CSV files. Save this one as either.');
  }
  const isWorkbook = /\.xlsx$/i.test(fileName) || ZIP_SIGNATURE.equals(bytes.subarray(0, 4));
  const sheets = isWorkbook ? await readWorkbook(bytes) : [await readCsv(bytes)];
  return sheets.filter(sheet => sheet.rows.length > 0);
}

async function likeliestSheet(sheets: Sheet[]): Promise<Sheet | undefined> {
  for await (const sheet of paced(sheets)) {
    const {columns} = await findTable(sheet.rows);
    if (columns.some(column => column.field === 'phone')) {
      return sheet;
    }
  }
  return sheets[0];
}

async function chooseSheet(sheets: Sheet[], name?: string): Promise<Sheet> {
  const sheet = name
    ? sheets.find(candidate => candidate.name === name)
    : await likeliestSheet(sheets);
  if (!sheet) {
    throw unreadableFile(name ? `This file has no sheet named “${name}”.` : 'This file is empty.');
  }
  return sheet;
}

/** Reads a staff list as people really save one. A row that is in doubt carries its problem. */
export async function readStaffFile(
  bytes: Buffer,
  choices: StaffFileQuery & {country: string},
): Promise<StaffFile> {
  const sheets = await readSheets(bytes, choices.fileName);
  const sheet = await chooseSheet(sheets, choices.sheet);
  const table = await findTable(sheet.rows);
  if (table.rows.length === 0) {
    throw unreadableFile('This file has a header but no people under it.');
  }
  if (table.rows.length > MAX_IMPORT_ROWS) {
    throw tooManyRows();
  }
  const columns = table.columns.map((column, index) =>
    choices.columns ? {...column, field: choices.columns[index] ?? null} : column,
  );
  return {
    country: choices.country,
    sheet: sheet.name,
    sheets: sheets.map(({name}) => name),
    columns,
    rows: await readRows({columns, rows: table.rows}, choices.country),
  };
}
