import { childKey, fullName } from '../children/names';
import { unique } from '../shared/collections';
import type { LocalDate } from '../shared/dates';
import { tidy } from '../shared/text';
import type { DateOrder } from '../shared/typed-date';
import { findDateOrder, readBirthDate } from './birth-dates';
import { faultInName } from './cells';
import { canMakeChildren, suggestRoles } from './columns';
import { addContact, readContacts, type ReadPhone, type Report } from './contacts';
import { importFaults } from './faults';
import { nameKey, needsOrder, splitName } from './names';
import {
  CONTACT_NUMBERS,
  contactRole,
  LIMITS,
  NAME_ORDERS,
  type Column,
  type ImportFields,
  type ImportResult,
  type ListedChild,
  type NameOrder,
  type Problem,
  type Question,
  type Role,
} from './schema';
import { findTables, type Sheet, type Table, type TableRow } from './tables';

export interface ListSettings extends Pick<ImportFields, 'dateOrder' | 'nameOrder' | 'mapping'> {
  today: LocalDate;
  country: string | null;
  /** For the rows that name no class. */
  className?: string;
  /** The location's classes, whose spelling wins over the file's. */
  classNames: string[];
}

/** `places` says where each of the `children` first stands in the file. */
export type ReadList = Omit<ImportResult, 'known' | 'newClasses' | 'stored'> & {
  places: Pick<Problem, 'row' | 'sheet'>[];
};

interface Entry extends TableRow {
  cell: (role: Role) => string;
  isShifted: boolean;
}

const SAMPLES = 20;
const UNNAMED_SHEET = /^(sheet|list|munka|munkalap|φύλλο|page|table) ?\d*$/i;
const shorten = (text: string) => tidy(text.slice(0, 80));

function mapColumns(table: Table, index: number, mapping: ListSettings['mapping'] = {}) {
  const samples = table.headers.map((): string[] => []);
  for (const { cells } of table.rows) {
    cells.forEach((cell, at) => cell && (samples[at]?.length ?? SAMPLES) < SAMPLES && samples[at]?.push(shorten(cell)));
  }
  const columns = suggestRoles(table.headers, samples, table.hasHeader).map((suggested, at): Column => {
    const id = `${index}.${at}`;
    const chosen = mapping[id];
    return {
      id,
      sheet: table.rows[0]?.sheet,
      position: at + 1,
      header: shorten(table.headers[at] ?? ''),
      example: samples[at]?.[0] ?? '',
      role: chosen === undefined ? suggested : chosen,
    };
  });
  return { ...table, columns, roles: columns.map(({ role }) => role) };
}

function entriesOf({ rows, roles }: ReturnType<typeof mapColumns>): Entry[] {
  const places = new Map(unique(roles).map((role) => [role, roles.flatMap((each, at) => (each === role ? at : []))]));
  return rows.map((row) => ({
    ...row,
    cell: (role) =>
      places
        .get(role)
        ?.map((at) => row.cells[at])
        .find(Boolean) ?? '',
    isShifted: row.cells.slice(roles.length).some(Boolean),
  }));
}

const wholeName = ({ cell }: Entry) => (cell('firstName') && cell('lastName') ? '' : cell('fullName'));

function nameQuestion(entries: Entry[]): Question | undefined {
  const example = entries.map(wholeName).find(needsOrder);
  if (!example) return undefined;
  const options = NAME_ORDERS.map((value) => {
    const { firstName, lastName } = splitName(shorten(example), value);
    return { value, reading: [firstName, lastName] };
  });
  return { field: 'nameOrder', example: shorten(example), options };
}

interface Reading {
  today: LocalDate;
  dateOrder: DateOrder;
  nameOrder: NameOrder;
  /** Null for a row without a class, and empty for a whole list without one. */
  classOf: (entry: Entry) => string | null;
  readPhone: ReadPhone;
}

function readChild(entry: Entry, reading: Reading): ListedChild | { code: string; value: string } {
  const { cell } = entry;
  const named = wholeName(entry)
    ? splitName(wholeName(entry), reading.nameOrder)
    : { firstName: tidy(cell('firstName')), lastName: tidy(cell('lastName')) };
  const value = fullName(named).trim() || entry.cells.filter(Boolean).join(' ');
  if (entry.isShifted) return { code: 'extraCells', value };
  if (!named.firstName || !named.lastName) return { code: 'noChildName', value };
  if (!cell('birthDate')) return { code: 'noBirthDate', value };
  const birthDate = readBirthDate(cell('birthDate'), reading.dateOrder, reading.today);
  if (!birthDate || birthDate > reading.today) {
    return { code: birthDate ? 'bornInFuture' : 'badDate', value: `${value}: ${cell('birthDate')}` };
  }
  const className = reading.classOf(entry);
  if (className === null) return { code: 'noClass', value };
  const code = [named.firstName, named.lastName, className].filter(Boolean).map(faultInName).find(Boolean);
  return code ? { code, value } : { ...named, birthDate, className, parents: [] };
}

function readChildren(entries: Entry[], reading: Reading) {
  const children = new Map<string, ListedChild>();
  const problems: Problem[] = [];
  const places: ReadList['places'] = [];
  let last: { entry: Entry; child: ListedChild } | undefined;
  for (const entry of entries) {
    const { row, sheet, cell } = entry;
    const note = (code: string, value: string, skipped: boolean) =>
      void problems.push({ row, sheet, code, value: shorten(value), skipped });
    const report: Report = (code, value) => note(code, value, false);
    const contactsOf = (tell: Report) =>
      CONTACT_NUMBERS.flatMap((n) => readContacts((field) => cell(contactRole(n, field)), reading.readPhone, tell));

    // With a row per guardian, the child's cells are often merged, and so are empty in all rows but the first.
    const continues =
      last?.entry.row === row - 1 &&
      last.entry.sheet === sheet &&
      !(['firstName', 'lastName', 'fullName', 'birthDate'] as const).some(cell) &&
      contactsOf(() => undefined).length > 0;
    const read = continues && last ? last.child : readChild(entry, reading);
    if ('code' in read) {
      note(read.code, read.value, true);
      continue;
    }
    const child = children.get(childKey(read)) ?? read;
    if (child.className !== read.className) {
      note('twoClasses', `${fullName(read)}: ${read.className}`, true);
      continue;
    }
    if (!children.has(childKey(child))) places.push({ row, sheet });
    children.set(childKey(child), child);
    for (const contact of contactsOf(report)) addContact(child.parents, contact, report);
    last = { entry, child };
  }
  return { children: [...children.values()], places, problems };
}

/** A row's class is in its own cell, in a line above it, the one chosen, or the name of its sheet among several. */
function classReader(entries: Entry[], settings: ListSettings) {
  const hasSheets = unique(entries.map(({ sheet }) => sheet)).length > 1;
  const typed = ({ cell, section, sheet = '' }: Entry) =>
    tidy(
      cell('className') || (section ?? settings.className ?? (hasSheets && !UNNAMED_SHEET.test(sheet) ? sheet : '')),
    );
  const spellings = new Map(settings.classNames.map((name) => [nameKey(name), name]));
  const names = unique(entries.map(typed)).filter(Boolean);
  if (names.length > LIMITS.classes) throw importFaults.tooManyClasses();
  for (const name of names) if (!spellings.has(nameKey(name))) spellings.set(nameKey(name), name);
  const classOf = (entry: Entry) => (names.length === 0 ? '' : (spellings.get(nameKey(typed(entry))) ?? null));
  return { classOf, hasNone: names.length === 0 };
}

/** Turns cells into children. While a question is open, the children are read by its first option. */
export function readList(sheets: Sheet[], settings: ListSettings, readPhone: ReadPhone): ReadList {
  const tables = findTables(sheets).map((table, index) => mapColumns(table, index, settings.mapping));
  if (tables.length === 0) throw importFaults.emptyList();
  // A table of staff or of drop-down values has no dates of birth. One that has them is never passed over.
  const dated = tables.filter(({ roles }) => roles.includes('birthDate'));
  const lists = dated.length > 0 ? dated : tables;
  const sheetsOf = (some: Table[]) => unique(some.flatMap(({ rows }) => rows.map(({ sheet }) => sheet)));
  const listSheets = sheetsOf(lists);
  const read = tables.filter(({ rows }) => rows.some(({ sheet }) => listSheets.includes(sheet)));
  const layout = {
    columns: tables.flatMap(({ columns }) => columns).filter(({ header, example }) => header || example),
    skippedSheets: sheetsOf(tables).flatMap((sheet) => (sheet && !listSheets.includes(sheet) ? sheet : [])),
  };
  const entries = read.flatMap(entriesOf);
  if (entries.length > LIMITS.rows) throw importFaults.listTooLong();
  if (!lists.every(({ roles }) => canMakeChildren(roles))) {
    return { ...layout, children: [], places: [], problems: [], questions: [{ field: 'mapping' }], answered: [] };
  }

  const { today, country } = settings;
  const dates = findDateOrder(
    entries.map(({ cell }) => cell('birthDate')),
    today,
    country,
  );
  const { classOf, hasNone } = classReader(entries, settings);
  const questions: Question[] = [];
  const answered: Question[] = [];
  if (dates.question) (settings.dateOrder ? answered : questions).push(dates.question);
  const names = nameQuestion(entries);
  if (names) (settings.nameOrder ? answered : questions).push(names);
  if (hasNone) questions.push({ field: 'classId' });

  const dateOrder = settings.dateOrder ?? dates.order;
  const nameOrder = settings.nameOrder ?? 'givenFirst';
  return {
    ...layout,
    questions,
    answered,
    ...readChildren(entries, { today, dateOrder, nameOrder, classOf, readPhone }),
  };
}
