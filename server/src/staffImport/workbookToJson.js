// Run by readWorkbook.ts as a process of its own, so it is JavaScript that Node runs as it is.
import process from 'node:process';
import {buffer} from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/universal';

const sheets = await readExcelFile(await buffer(process.stdin));
process.stdout.write(JSON.stringify(sheets));
