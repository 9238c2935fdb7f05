import { readBookedDays } from '@rollbook/core/roster-import/booked-days';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readFile } from './read-file';

const read = (file, settings = {}) =>
  readFile(Buffer.from(file), { today: '2027-03-01', country: 'GB', classNames: [], ...settings });
const listOf = (headers, ...rows) =>
  [
    `First name;Last name;Date of birth;Class;${headers}`,
    ...rows.map((cells) => `Ivy;Vale;25.3.2022;Bees;${cells}`),
  ].join('\n');
const contactsIn = ({ children }) => children[0].parents.map((parent) => Object.values(parent).join(' '));
const asked = ({ questions }) => questions.map(({ field }) => field);
const codes = ({ problems }) => problems.map(({ code }) => code);
const [SUE, BOB] = ['Sue Vale +447400111011', 'Bob Vale +447400111012'];

describe('whose number it is', () => {
  it.each([
    ['Parents;Phone 1;Phone 2', 'Sue Vale / Bob Vale;07400 111011;07400 111012', [SUE, BOB]],
    ['Parents;Phone 1;Phone 2', 'Sue Vale;07400 111011;07400 111012', [SUE, 'Sue Vale +447400111012']],
    ['Phone 2;Phone 1;Parents', '07400 111012;07400 111011;Sue Vale / Bob Vale', [SUE, BOB]],
    ['Parents;Phone', 'Sue Vale / Bob Vale;Bob 07400 111012, Sue 07400 111011', [SUE, BOB]],
    ['Parents;Phone', 'Sue Vale / Bob Vale;07400 111012 (Bob) / 07400 111011', [SUE, BOB]],
    ['Mother;Father;Phone 1;Phone 2', 'Sue Vale;Bob Vale;07400 111011;07400 111012', [SUE, BOB]],
    ['Parent;Phone', 'Sue Vale;\u2066\u202a07400 111011\u202c\u2069', [SUE]],
  ])('is read from %s with %s', async (headers, cells, contacts) => {
    const list = await read(listOf(headers, cells));
    expect([contactsIn(list), asked(list), codes(list)]).toEqual([contacts, [], []]);
  });

  it.each(['Dad 07400 111012 / Mum 07400 111011', 'Dad: 07400 111012 Mum: 07400 111011'])(
    'is asked for %s',
    async (phones) => {
      const file = listOf('Parents;Phone', `Sue Vale / Bob Vale;${phones}`);
      expect(asked(await read(file))).toEqual(['firstNamed']);
      expect(contactsIn(await read(file, { firstNamed: 'mother' }))).toEqual([SUE, BOB]);
      expect(contactsIn(await read(listOf('Mother;Father;Phone', `Sue Vale;Bob Vale;${phones}`)))).toEqual([SUE, BOB]);
    },
  );

  it('is asked where a mother and a father have one column between them', async () => {
    const file = listOf('Mother;Father;Phone;Email', 'Sue Vale;Bob Vale;07400 111011;sue@example.com');
    const [sue, bob] = ['Sue', 'Bob'].map((name) => `${name} Vale sue@example.com +447400111011`);
    const preview = await read(file);
    expect([asked(preview), contactsIn(preview)]).toEqual([['contactOwner'], [sue, bob]]);
    const hers = await read(file, { contactOwner: '1' });
    expect([asked(hers), contactsIn(hers)]).toEqual([[], [sue]]);
    expect(hers.problems).toMatchObject([{ code: 'emailOrPhone', value: 'Bob Vale' }]);
  });

  it('names a spare number that is not stored', async () => {
    const list = await read(listOf('Parent;Mobile;Home phone', 'Sue Vale;07400 111011;020 7946 0000'));
    expect([contactsIn(list), codes(list)]).toEqual([[SUE], ['extraValue']]);
  });
});

it.each(['06 70 555 123', '+36 70 555 123'])('refuses %s, which is a digit short', async (phone) => {
  expect(codes(await read(listOf('Parent;Phone', `Sue Vale;${phone}`), { country: 'HU' }))).toContain('badPhone');
});

it.each(['Business name', 'Business', 'Nursery phone', 'Home'])('drops and names the column %s', async (header) => {
  const list = await read(listOf(`Parent;Email;${header}`, 'Sue Vale;sue@example.com;Little Oaks'));
  expect([list.columns.at(-1).role, list.problems]).toEqual([null, []]);
});

it('imports a child whose family name is Null', async () => {
  const list = await read(listOf('Parent;Email', 'Null;NULL').replace('Vale', 'Null'));
  expect(list).toMatchObject({ children: [{ lastName: 'Null', parents: [] }], problems: [] });
});

it("asks which of a list's sites is this location", async () => {
  const file = `${listOf('Site', 'North')}\nMax;Reed;25.3.2022;Bees;South`;
  expect(asked(await read(file))).toEqual(['site']);
  expect(await read(file, { site: 'South' })).toMatchObject({
    children: [{ firstName: 'Max' }],
    problems: [{ code: 'otherSite' }],
  });
  expect((await read(file, { site: '*' })).children).toHaveLength(2);
  expect(asked(await read(listOf('Site', 'North')))).toEqual([]);
  expect(asked(await read(listOf('Site', 'North'), { otherLocations: ['north'] }))).toEqual(['site']);
});

it.each(['1', 'true'])('reads the dates of a workbook with date1904="%s"', async (flag) => {
  const born = { value: new Date('2018-03-24'), type: Date, format: 'dd.mm.yyyy' };
  const rows = [
    ['First name', 'Last name', 'Born', 'Class'],
    ['Ivy', 'Vale', born, 'Bees'],
  ];
  const parts = unzipSync(await writeWorkbook(rows as any).toBuffer());
  const settings = strFromU8(parts['xl/workbook.xml']).replace(/<workbookPr[^>]*>/, '');
  parts['xl/workbook.xml'] = strToU8(settings.replace('<sheets', `<workbookPr date1904="${flag}"/><sheets`));
  expect((await read(zipSync(parts))).children[0].birthDate).toBe('2022-03-25');
});

describe('booked days', () => {
  it.each(
    Object.entries({
      'Mon, Wed': [1, 3],
      'Po–Pá': [1, 2, 3, 4, 5],
      'H, Sze': [1, 3],
      'Δευ/Τετ': [1, 3],
      'Tues. - Thurs.': [2, 3, 4],
      'Út a Čt': [2, 4],
      'M-W-F': [1, 3, 5],
      'Mondays and Fridays': [1, 5],
      'Every day': null,
      '3': undefined,
      'M, T': undefined,
      'Mon am': undefined,
    }),
  )('reads %s', (cell, days) => expect(readBookedDays(cell)).toEqual(days));

  it.each(['Mon;Tue;Wed;Thu;Fri', 'M;T;W;T;F', 'Po;Út;St;Čt;Pá', 'H;K;Sze;Cs;P', 'Δευ;Τρί;Τετ;Πέμ;Παρ'])(
    'come from the columns %s',
    async (headers) => {
      expect(await read(listOf(headers, 'x;;;✓;0'))).toMatchObject({
        children: [{ bookedDays: [1, 4] }],
        problems: [],
      });
    },
  );

  it('that cannot be read are named, and health columns are stored only when chosen', async () => {
    const file = listOf('Days;Care note;Allergies', 'twice;Inhaler;Nuts');
    expect(await read(file)).toMatchObject({
      children: [{ careNote: 'Inhaler' }],
      problems: [{ code: 'badDays', skipped: false }],
    });
    expect((await read(file, { mapping: { '0.6': 'careNote' } })).children[0].careNote).toBe('Inhaler\nNuts');
  });
});
