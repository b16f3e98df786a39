import {strToU8, zipSync} from 'fflate';

type Cell = string | number;

function cellXml(cell: Cell, address: string) {
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function rowXml(cells: Cell[], index: number) {
  const xml = cells.map((cell, column) => cellXml(cell, `${'ABCDEFGH'[column]}${index + 1}`));
  return `<row r="${index + 1}">${xml.join('')}</row>`;
}

/** The smallest .xlsx file with these sheets, each given as rows or as the XML of its rows. */
export function workbookOf(sheets: Record<string, Cell[][] | string>) {
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(sheets);
  const listed = names.map((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`);
  const linked = names.map(
    (_, id) => `<Relationship Id="s${id}" Type="${relationships}/worksheet" Target="s${id}.xml"/>`,
  );
  const files: Record<string, Uint8Array> = {
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relationships}"><sheets>${listed.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${linked.join('')}</Relationships>`),
  };
  Object.values(sheets).forEach((rows, id) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    files[`xl/s${id}.xml`] = strToU8(`<worksheet><sheetData>${xml}</sheetData></worksheet>`);
  });
  return Buffer.from(zipSync(files, {level: 1}));
}

/** A workbook whose index says that its last part unpacks to this size. */
export function workbookUnpackingTo(bytes: number) {
  const workbook = Buffer.from(zipSync({'xl/workbook.xml': new Uint8Array(1)}, {level: 0}));
  const sizeOffset = workbook.lastIndexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(bytes, sizeOffset);
  return workbook;
}
