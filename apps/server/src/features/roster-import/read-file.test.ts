import { addDays } from '@rollbook/core/shared/dates';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readFile } from './read-file';

const read = (file, settings = {}) =>
  readFile(Buffer.from(file), { today: '2027-03-01', country: 'CZ', classNames: [], ...settings });
const HEADER = 'First name,Last name,Date of birth,Class,Parent,Email,Phone';
const ANNA = 'Anna,Černá,25.3.2022,Bees,Eva Černá,eva@example.com,601 555 100';
const CLEAN = `${HEADER}\n${ANNA}`;
const eva = { name: 'Eva Černá', email: 'eva@example.com', phone: '+420601555100' };
const anna = { firstName: 'Anna', lastName: 'Černá', birthDate: '2022-03-25', className: 'Bees', parents: [eva] };
const asked = ({ questions }) => questions.map(({ field }) => field);
const found = ({ problems }) => problems.map(({ row, code }) => `${row} ${code}`);
const workbook = (sheets) =>
  writeWorkbook(Object.entries<any>(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

it.each(
  Object.entries({
    'a sep= line': `sep=|\r\n${CLEAN.replaceAll(',', '|')}`,
    'UTF-16 with tabs': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
    'old Mac line ends': CLEAN.replace('\n', '\r'),
    'spaces and quotes': CLEAN.replace(/[^,\n]+/g, ' "$&"'),
    'decomposed accents and hard spaces': CLEAN.normalize('NFD').replaceAll(' ', '\u00a0'),
    'titles and a total': `Little Oaks; list, 2027\nPrinted,1.3.2027\n\n${CLEAN}\nTotal,1`,
    'a million empty rows': CLEAN + '\n,,,,,,'.repeat(1_000_000),
    'a header sorted to the end': `${ANNA}\n${HEADER}`,
    'ruled lines': `-----\n${CLEAN}\n=====`,
    'a class line': `Class: Bees\n${CLEAN.replace('Class,', '').replace('Bees,', '')}`,
    'a header of two rows': `,,,,Mother,,\n${CLEAN.replace('Parent', 'Name')}`,
    'a serial date': CLEAN.replace('25.3.2022', '44645'),
    'a phone as a number': CLEAN.replace('601 555 100', '420601555100.0'),
    'a phone as a formula': CLEAN.replace('601 555 100', '"=""+420601555100"""'),
    'a name with its comma': CLEAN.replace('First name,Last name', 'Name').replace('Anna,Černá', '"Černá, Anna"'),
    'everything in one contact cell':
      'Name,Surname,Born,Class,Parent,Email\nAnna,Černá,25.3.22,Bees,"Eva Černá, 601555100",<EVA@example.com>',
  }),
)('reads %s as the clean file', async (_, file) => {
  expect(await read(file)).toMatchObject({ children: [anna], problems: [], questions: [] });
});

it('reads any order of columns with any separator', async () => {
  const name = fc.stringMatching(/^Z[a-zěőά]{2,6}([,;"'-][a-z]{2})?$/);
  const child = fc.record({
    firstName: name,
    lastName: name,
    className: fc.constantFrom('Bees', '1;A'),
    days: fc.nat(3000),
  });
  const columns = ['firstName', 'lastName', 'birthDate', 'className', 'allergies'];
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(child, { minLength: 1, selector: ({ days }) => days }),
      fc.shuffledSubarray(columns, { minLength: columns.length }),
      fc.constantFrom(',', ';', '\t', '|'),
      async (drawn, order, delimiter) => {
        const children = drawn.map(({ days, ...rest }) => ({ ...rest, birthDate: addDays('2015-01-01', days) }));
        const rows = children.map((each) => ({ ...each, allergies: 'nuts; milk,\neggs' }));
        const list = await read(stringify(rows, { header: true, columns: order, delimiter }));
        expect(list.children).toEqual(children.map((each) => ({ ...each, parents: [] })));
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

describe('questions', () => {
  const born = (...dates) => ['First,Last,Born,Class', ...dates.map((date, n) => `A,B${n},${date},C`)].join('\n');

  it('lets the dates prove their order, and asks when they do not or disagree', async () => {
    expect((await read(born('4/3/2022', '12/25/2021'))).children[0].birthDate).toBe('2022-04-03');
    expect(asked(await read(born('3/3/2022', '2022-01-02')))).toEqual([]);
    expect(asked(await read(born('4/3/2022', '31/02/2022')))).toEqual(['dateOrder']);
    expect(asked(await read(born('25/12/2021', '12/25/2021')))).toEqual(['dateOrder']);
    expect(asked(await read(born('22.03.14'), { country: 'HU' }))).toEqual(['dateOrder']);
  });

  it('shows how each code page would read the file', async () => {
    const file = Buffer.from(CLEAN.replaceAll('Černá', '\x8aimon'), 'latin1');
    expect((await read(file)).questions[0].options[0]).toEqual({ value: 'windows-1250', reading: ['Šimon'] });
    expect((await read(file, { encoding: 'windows-1252' })).children[0].lastName).toBe('Šimon');
  });

  it('shows a word that tells the code pages apart, however late it comes', async () => {
    const file = Buffer.from(`${'a,b\n'.repeat(20_000)}R\xe9ka,\xc9v\xe1,\xc1d\xe1m,Gy\xf5z\xf5`, 'latin1');
    expect((await read(file)).questions[0].options[0].reading[0]).toContain('Győző');
  });

  it('asks for a code page when only the last letter is accented', async () => {
    expect(asked(await read(Buffer.from('Born,Class,First,Last\n2022-01-01,A,Anna,Nov\xe1', 'latin1')))).toEqual([
      'encoding',
    ]);
  });

  it.each([
    ['givenFirst', 'Anna Lili van der Berg', 'Anna Lili|van der Berg'],
    ['givenFirst', 'Ava B. Reed, Jr.', 'Ava B.|Reed, Jr.'],
    ['familyFirst', 'B. Nagy Anna Lili', 'Anna Lili|B. Nagy'],
  ])('splits %s %s', async (nameOrder, name, parts) => {
    const file = `Name;Born;Class\n${name};2022-01-01;A`;
    expect(asked(await read(file))).toEqual(['nameOrder']);
    const [{ firstName, lastName }] = (await read(file, { nameOrder })).children;
    expect(`${firstName}|${lastName}`).toBe(parts);
  });

  it('asks which columns are names under headers that it does not know', async () => {
    const file = CLEAN.replace(HEADER, 'Vorname,Nachname,Geboren,Gruppe,Eltern,Post,Handy');
    expect(asked(await read(file))).toEqual(['mapping']);
    const mapping = { '0.0': 'firstName', '0.1': 'lastName', '0.3': 'className', '0.4': 'parent1.name' };
    expect(await read(file, { mapping })).toMatchObject({ children: [anna], problems: [] });
  });
});

it('reports every row and value that it leaves out', async () => {
  const rows = [
    'Ben,,2022-01-01,Bees',
    'Ben,Baker,,Bees',
    'Ben,Baker,2030-01-01,Bees',
    'Ben,Baker,2022-01-01,',
    'Ben,Baker,2022-01-01,Bees,Baker,Mark,m@example.com,601555101',
    'Ben,?erný,2022-01-01,Bees',
    ANNA.replace('Bees', 'Owls'),
    'Cyril,Cole,2022-01-01,Bees,Jo Cole,jo at example,4.20602E+11',
    'Dana,Dunn,2022-01-01,Bees,Al Dunn,,601555102 / 601555103',
  ];
  const list = await read([CLEAN, ...rows].join('\n'));
  expect(found(list).join()).toBe(
    '3 noChildName,4 noBirthDate,5 bornInFuture,6 noClass,7 extraCells,8 garbledText,9 twoClasses,' +
      '10 badEmail,10 badPhone,10 emailOrPhone,11 extraValue',
  );
  expect(list.children.map(({ firstName }) => firstName)).toEqual(['Anna', 'Cyril', 'Dana']);
  await expect(read(`${CLEAN}\n"Ben,Baker\n${ANNA}`)).rejects.toThrow('row 3');
  await expect(read(HEADER)).rejects.toMatchObject({ code: 'emptyList' });
});

it.each([
  ['Martina', 'Martina Martin'],
  ['Martina Martin', 'Martina Martin'],
])('joins the contact name %s with its surname once', async (name, joined) => {
  const file = `${HEADER},Parent surname\n${ANNA.replace('Eva Černá', name)},Martin`;
  expect((await read(file)).children[0].parents[0].name).toBe(joined);
});

it('finds two guardians in one cell, or in rows under merged cells', async () => {
  const parents = [eva, { name: 'Jan Černý', phone: '+420601555101' }];
  const oneCell = CLEAN.replace('Eva Černá', 'Eva Černá a Jan Černý').replace(
    '601 555 100',
    '"601 555 100, 601 555 101"',
  );
  for (const file of [oneCell, `${CLEAN}\n,,,,Jan Černý,,601555101`]) {
    expect(await read(file)).toMatchObject({ children: [{ parents }], problems: [] });
  }
});

it('takes classes from the names of sheets, and says which sheets it passed over', async () => {
  const file = await workbook({
    Notes: [['Bring slippers']],
    ΜΕΛΙΣΣΕΣ: [
      ['First name', 'Last name', 'Born'],
      ['Anna', 'Adler', 44645],
    ],
    Owls: [
      ['Příjmení', 'Jméno', 'Narozen'],
      ['Baker', 'Ben', '2022-01-01'],
      ['Cole', 'Cyril', 'soon'],
    ],
    Staff: [
      ['Name', 'Email'],
      ['Tereza Teacher', 't@example.com'],
    ],
  });
  expect(await read(file, { classNames: ['Μέλισσες'] })).toMatchObject({
    children: [
      { firstName: 'Anna', className: 'Μέλισσες' },
      { firstName: 'Ben', className: 'Owls' },
    ],
    problems: [{ sheet: 'Owls', row: 3, code: 'badDate' }],
    skippedSheets: ['Notes', 'Staff'],
  });
});

it('reads a class or a parent merged over several rows for each of them', async () => {
  const over = (rowSpan, value) => ({ value, rowSpan });
  const file = await workbook({
    Notes: [['Bring slippers']],
    List: [
      [null, null, null, null, null, null, null],
      [null, over(2, 'Class'), over(2, 'First name'), over(2, 'Last name'), over(2, 'Born'), 'Parent', 'Email'],
      [null, null, null, null, null, null, null],
      [null, over(3, 'Bees'), 'Anna', 'Adler', '2022-01-01', over(2, 'Eva Adler'), over(2, 'eva@example.com')],
      [null, null, 'Ben', 'Adler', '2023-01-01', null, null],
      [null, null, null, null, null, null, null],
      [null, null, 'Cora', 'Cole', '2023-01-01', null, null],
    ],
  });
  const list = await read(file);
  const family = { className: 'Bees', parents: [{ name: 'Eva Adler', email: 'eva@example.com' }] };
  expect(list.children).toMatchObject([family, family]);
  expect(found(list)).toEqual(['7 noClass']);
});

it.each([
  ['Excel', '1', '0'],
  ['LibreOffice', 'true', 'false'],
])('reads what %s shows of a workbook, and names what is hidden', async (_, yes, no) => {
  const header = ['First name', 'Last name', 'Born', 'Parent', 'Phone', 'Phone'];
  const parts = unzipSync(
    await workbook({
      List: [
        header,
        ['Class: Bees'],
        ['Anna', 'Černá', '25.3.2022', 'Eva Černá', '601 555 999', '601 555 100'],
        ['Lena', 'Leaver', '12/25/2019', 'Jo Leaver', '601 555 101'],
      ],
      'Last year': [header, ['Otto', 'Older', '25.3.2018']],
    }),
  );
  const change = (path, edit) => (parts[path] = strToU8(edit(strFromU8(parts[path]))));
  change('xl/workbook.xml', (xml) => xml.replace('name="Last year"', '$& state="hidden"'));
  change('xl/worksheets/sheet1.xml', (xml) =>
    xml
      .replace(/<row r="(\d)"/g, (tag, row) => `${tag} hidden="${'24'.includes(row) ? yes : no}"`)
      .replace('<sheetData', `<cols><col hidden="${yes}" max="5" min="5"/></cols>$&`),
  );
  const list = await read(zipSync(parts));
  expect(list).toMatchObject({
    problems: [{ row: 4, code: 'hiddenRow', value: 'Lena Leaver', skipped: true }],
    questions: [],
    hiddenSheets: ['Last year'],
  });
  expect(list.children).toEqual([{ ...anna, parents: [{ name: eva.name, phone: eva.phone }] }]);
  expect(list.columns.filter(({ role }) => !role)).toMatchObject([{ position: 5, header: 'Phone' }]);
});
