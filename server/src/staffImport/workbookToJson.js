// Run by readWorkbook.ts as a process of its own, so it is JavaScript that Node runs as it is.
import process from 'node:process';
import {buffer} from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/universal';

const sheets = await readExcelFile(await buffer(process.stdin));
// A line for each row, so that the server never has to parse them all in one go.
const lines = sheets.flatMap(({sheet, data}) =>
  data.flatMap((cells, index) =>
    cells.some(cell => cell !== null) ? JSON.stringify({sheet, number: index + 1, cells}) : [],
  ),
);
process.stdout.write(lines.join('\n'));
