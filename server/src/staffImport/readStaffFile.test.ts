import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {MAX_IMPORT_ROWS, type StaffFileQuery} from '@earshot/protocol';

import {Refusal} from '../refusal';
import {readStaffFile} from './readStaffFile';
import {workbookOf, workbookUnpackingTo} from './testing/workbook';

const ZOE = {
  fullName: 'Zoë Adler',
  phoneE164: '+447400765432',
  jobTitle: 'Lead, days',
  team: 'Yard',
};
const HEADER = 'Name,Mobile,Job title,Team';
const ROW = 'Zoë Adler,07400 765432,"Lead, days",Yard';

function read(file: string | Buffer, choices: StaffFileQuery = {}) {
  return readStaffFile(Buffer.from(file), {...choices, country: 'GB'});
}

async function problemsIn(file: string | Buffer) {
  return (await read(file)).rows.map(row => row.problem);
}

describe('a CSV file', () => {
  it.each([
    ['nothing unusual', `${HEADER}\n${ROW}\n`],
    ['a byte-order mark and Windows line ends', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['old Mac line ends', `${HEADER}\r${ROW}`],
    ['semicolons', 'sep=;\nName;Mobile;Job title;Team\nZoë Adler;07400 765432;Lead, days;Yard'],
    ['tabs', 'Name\tNote\tMobile\tJob title\tTeam\nZoë Adler\t\t07400 765432\tLead, days\tYard'],
    ['stray spaces', `${HEADER}\n Zoë\u00A0 Adler , 07400 765432, "Lead, days" , Yard`],
    ['accents stored apart from their letters', `${HEADER}\n${ROW}`.normalize('NFD')],
    ['a title above the header', `Staff list\nPhone:,0161 496 0123\n\n${HEADER}\n${ROW}`],
    ['empty rows', `${HEADER}\n\n,,,\n  \n${ROW}\n${',,,\n'.repeat(50_000)}`],
    ['ruled lines', `${HEADER}\n----,----\n${ROW}\n====`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    [
      'other headings in another order',
      'DEPT,Position,Cell no.,Employee\nYard,"Lead, days",7400765432,Zoë Adler',
    ],
    [
      'names in two columns',
      'Surname,First name,Phone,Role,Crew\nAdler,Zoë,07400765432,"Lead, days",Yard',
    ],
    [
      'German headings',
      'Name;Vorname;Handy;Funktion;Abteilung\nAdler;Zoë;07400765432;Lead, days;Yard',
    ],
    ['a surname beside the whole name', `Surname,${HEADER}\nAdler,${ROW}`],
    [
      'other numbers beside the mobile',
      `Phone,Emergency mobile,${HEADER}\n0161 496 0123,07400 111222,${ROW}`,
    ],
  ])('reads the same with %s', async (_, file) => {
    expect((await read(file)).rows).toMatchObject([{...ZOE, problem: undefined}]);
  });

  it('reads names and numbers that have no header', async () => {
    const {rows} = await read('07400 765432,Zoë Adler');

    expect(rows).toMatchObject([{fullName: ZOE.fullName, phoneE164: ZOE.phoneE164}]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const {rows} = await read(`Staff\n\n${HEADER}\n"Two\nLines",07400 765431\n\n,,,\n${ROW}`);

    expect(rows.map(({row}) => row)).toEqual([4, 7]);
  });

  it.each([
    ['is empty', '', 'This file is empty'],
    ['has only a header', HEADER, 'no people under it'],
    ['is not UTF-8', Buffer.from(`${HEADER}\n${ROW}`, 'latin1'), 'Save it as “CSV UTF-8”'],
    ['leaves a quotation open', `${HEADER}\n${ROW}\n\n"Al,07400 765431`, 'Row 4 has a stray'],
    ['has an endless row', `${HEADER}\n${'x'.repeat(300_000)}`, 'Row 2 is too long'],
    ['has too many rows', `${HEADER}\n${'A,1,,\n'.repeat(MAX_IMPORT_ROWS + 1)}`, '10,000 rows'],
  ])('is refused when it %s', async (_, file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });

  it('is read or refused, whatever it holds', async () => {
    const piece = fc.constantFrom(HEADER, ROW, ',', ';', '"', '\n', '\r', '\t', ' ', '\0', '7');

    await fc.assert(
      fc.asyncProperty(fc.string({unit: piece}), async file => {
        await read(file).catch(error => expect(error).toBeInstanceOf(Refusal));
      }),
      {seed: 1},
    );
  });
});

describe('columns', () => {
  it('are not guessed between two that both look like the mobile', async () => {
    expect(await problemsIn('Name,Mobile 1,Mobile 2\nZoë,07400 765432,07400 765431')).toEqual([
      'Choose the column that holds mobile numbers',
    ]);
  });

  it('are offered with their headings when none is known', async () => {
    const {columns} = await read('Kuka,Puhelin\nZoë,07400 765432');

    expect(columns).toEqual([
      {title: 'Kuka', example: 'Zoë', field: null},
      {title: 'Puhelin', example: '07400 765432', field: null},
    ]);
  });

  it('can be reassigned', async () => {
    const {rows} = await read(`${HEADER}\n${ROW}`, {columns: ['fullName', 'phone', 'team']});

    expect(rows).toMatchObject([{jobTitle: null, team: 'Lead, days'}]);
  });
});

describe('a row in doubt', () => {
  it.each([
    [',07400 765431', 'The name is missing'],
    ['Al,', 'The mobile number is missing'],
    ['Al,4.47401E+11', 'The spreadsheet shortened this number'],
    ['Al,07400 765431,Lead, days,Yard', 'This row has more cells than the header'],
    ['Pawe? Nowak,07400 765431', 'The name lost letters when the file was saved'],
    ['RenÃ©e,07400 765431', 'The name lost letters when the file was saved'],
    [`Al,07400 765431,,${'x'.repeat(101)}`, 'The team is longer than 100 characters'],
    ['ZOË ADLER,+447400765432', 'Same number as row 2'],
  ])('%s is held back alone', async (row, problem) => {
    expect(await problemsIn(`${HEADER}\n${ROW}\n${row}`)).toEqual([undefined, problem]);
  });

  it('holds back both people who share a number', async () => {
    expect(await problemsIn(`${HEADER}\n${ROW}\nAl,+447400765432`)).toEqual([
      'Same number as row 3',
      'Same number as row 2',
    ]);
  });
});

describe('a workbook', () => {
  const header = HEADER.split(',');
  const days = [['Staff'], [], header, ['Zoë Adler', 7400765432, 'Lead, days', 'Yard']];

  it('is read from its first sheet that lists numbers', async () => {
    const file = await read(workbookOf({Notes: [['Read me first']], Days: days}));

    expect(file).toMatchObject({
      sheet: 'Days',
      sheets: ['Notes', 'Days'],
      rows: [{...ZOE, row: 4}],
    });
  });

  it('is read from the sheet that was chosen', async () => {
    const workbook = workbookOf({Days: days, Nights: [header, ['Al', '07400 765431']]});

    expect((await read(workbook, {sheet: 'Nights'})).rows).toMatchObject([{fullName: 'Al'}]);
  });

  it('does not pass off a rounded number as a real one', async () => {
    expect(await problemsIn(workbookOf({Days: [header, ['Al', 447401000000]]}))).toEqual([
      'The spreadsheet shortened this number',
    ]);
  });

  it.each([
    ['would unpack to a gigabyte', workbookUnpackingTo(2 ** 30), 'holds too much'],
    [
      'has a cell in its far corner',
      workbookOf({Days: '<row><c r="XFD1048576"><v>1</v></c></row>'}),
      'holds too much',
    ],
    ['has no cells', workbookOf({Days: []}), 'This file is empty'],
    ['was cut short', workbookOf({Days: days}).subarray(0, 200), 'not a readable .xlsx'],
    ['is damaged inside', workbookOf({Days: '<row><c r="?"/></row>'}), 'not a readable .xlsx'],
  ])('is refused when it %s', async (_, file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });

  it('in another format is refused with the way to save it', async () => {
    await expect(read('anything', {fileName: 'Staff.XLS'})).rejects.toThrow('.xlsx and CSV files');
  });
});
