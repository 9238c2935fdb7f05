import { unique } from '../shared/collections';
import type { LocalDate } from '../shared/dates';
import { tidy } from '../shared/text';
import { findDateOrder, readBirthDate } from './birth-dates';
import { remembering } from './cells';
import { readChildren, wholeName, type Place } from './children';
import { canMakeChildren } from './columns';
import type { ReadPhone } from './contacts';
import { entriesOf, mapColumns, shorten, type Entry } from './entries';
import { importFaults } from './faults';
import { nameKey, needsOrder, splitName } from './names';
import {
  ALL_SITES,
  FAMILY_FIELDS,
  familyRole,
  LIMITS,
  NAME_ORDERS,
  type ImportFields,
  type ImportResult,
  type Question,
} from './schema';
import { dropAddresses, findSharedAddresses } from './shared-addresses';
import { findTables, type Sheet, type Table } from './tables';

export interface ListSettings extends Omit<ImportFields, 'locationId' | 'commit' | 'startsOn'> {
  today: LocalDate;
  country: string | null;
  /** For the rows that name no class. */
  className?: string;
  /** The location's classes, whose spelling wins over the file's. */
  classNames: string[];
  /** The names of the institution's other locations. */
  otherLocations?: string[];
}

/** `places` says where each of the `children` first stands in the file. */
export type ReadList = Omit<ImportResult, 'known' | 'lookalikes' | 'newClasses' | 'stored'> & { places: Place[] };

const UNNAMED_SHEET = /^(sheet|list|munka|munkalap|φύλλο|page|table) ?\d*$/i;
const MOST_SITES = 200;
const ADDRESSES_NAMED = 3;

const plainOptions = (...values: string[]) => values.map((value) => ({ value, reading: [] }));

function nameQuestion(entries: Entry[]): Question | undefined {
  const example = entries.map(wholeName).find(needsOrder);
  if (!example) return undefined;
  const options = NAME_ORDERS.map((value) => {
    const { firstName, lastName } = splitName(shorten(example), value);
    return { value, reading: [firstName, lastName] };
  });
  return { field: 'nameOrder', example: shorten(example), options };
}

/** One list goes into one location, so a list that names several sites, or another location, needs a choice. */
function siteQuestion(entries: Entry[], otherLocations: string[] = []): Question | undefined {
  const sites = new Map(entries.map(({ cell }) => [nameKey(cell('site')), tidy(cell('site'))]));
  sites.delete('');
  if (sites.size < 2 && !otherLocations.some((name) => sites.has(nameKey(name)))) return undefined;
  const named = [...sites.values()].slice(0, MOST_SITES).map((value) => ({ value, reading: [value] }));
  return { field: 'site', options: [...named, ...plainOptions(ALL_SITES)] };
}

function ownerQuestion(entries: Entry[]): Question | undefined {
  const sharedIn = ({ cell }: Entry) => FAMILY_FIELDS.flatMap((way) => cell(familyRole(way)) || []);
  const entry = entries.find((each) => sharedIn(each).length > 0);
  const owners = (entry?.contactHeaders ?? []).flatMap((header, index) =>
    header ? { value: String(index + 1), reading: [header] } : [],
  );
  if (!entry || owners.length < 2) return undefined;
  return {
    field: 'contactOwner',
    example: shorten(sharedIn(entry).join(', ')),
    options: [...plainOptions('all'), ...owners],
  };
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
  const spell = remembering((name) => spellings.get(nameKey(name)) ?? null);
  const classOf = (entry: Entry) => (names.length === 0 ? '' : spell(typed(entry)));
  return { classOf, hasNone: names.length === 0 };
}

/** Turns cells into children. While a question is open, the children are read by its likeliest answer. */
export function readList(sheets: Sheet[], settings: ListSettings, readPhone: ReadPhone): ReadList {
  const tables = findTables(sheets.filter(({ isHidden }) => !isHidden)).map((table, index) =>
    mapColumns(table, index, settings.mapping),
  );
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
    hiddenSheets: sheets.flatMap(({ name = '', isHidden }) => (isHidden ? name : [])),
  };
  const rows = read.flatMap(entriesOf);
  if (rows.length > LIMITS.rows) throw importFaults.listTooLong();
  const entries = rows.filter(({ isHidden }) => !isHidden);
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
  const ask = (question: Question | undefined) =>
    question && (settings[question.field] ? answered : questions).push(question);
  ask(dates.question);
  ask(nameQuestion(entries));
  ask(siteQuestion(entries, settings.otherLocations));
  ask(ownerQuestion(entries));
  if (hasNone && entries.length > 0) questions.push({ field: 'classId' });

  const { dateOrder = dates.order, nameOrder = 'givenFirst', site = ALL_SITES, contactOwner = 'all' } = settings;
  let twoParents: string | undefined;
  const { children, places, problems } = readChildren(rows, {
    today,
    readDate: remembering((cell) => readBirthDate(cell, dateOrder, today)),
    nameOrder,
    contactOwner,
    classOf,
    readPhone,
    isAtOtherSite: ({ cell }) => site !== ALL_SITES && nameKey(cell('site')) !== nameKey(site),
    firstNamed(names) {
      twoParents ??= names;
      return settings.firstNamed ?? 'mother';
    },
  });
  if (twoParents) ask({ field: 'firstNamed', example: shorten(twoParents), options: plainOptions('mother', 'father') });

  const shared = new Set(findSharedAddresses(children));
  const example = [...shared].slice(0, ADDRESSES_NAMED).join(', ') + (shared.size > ADDRESSES_NAMED ? '…' : '');
  if (shared.size > 0) ask({ field: 'sharedAddress', example, options: plainOptions('drop', 'keep') });
  if (shared.size > 0 && settings.sharedAddress === 'drop') {
    children.forEach((child, index) => {
      for (const value of dropAddresses(child, shared))
        problems.push({ row: 0, ...places[index], code: 'sharedAddress', value, skipped: false });
    });
  }
  return { ...layout, questions, answered, children, places, problems };
}
