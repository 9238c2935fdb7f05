import { childKey, fullName } from '../children/names';
import { MAX_CARE_NOTE } from '../children/schema';
import { WEEK } from '../institution/schema';
import type { LocalDate } from '../shared/dates';
import { text } from '../shared/fields';
import { tidy } from '../shared/text';
import { readBookedDays, readTickedDays } from './booked-days';
import { faultInName } from './cells';
import { addContact, readContacts, type ReadPhone, type Report } from './contacts';
import { shorten, type Entry } from './entries';
import { adultsIn, type FamilyAnswers } from './family';
import { splitName } from './names';
import { dayRole, type ListedChild, type NameOrder, type Problem } from './schema';

export type Place = Pick<Problem, 'row' | 'sheet'>;

export const wholeName = ({ cell }: Entry) => (cell('firstName') && cell('lastName') ? '' : cell('fullName'));

interface Reading extends FamilyAnswers {
  today: LocalDate;
  readDate: (cell: string) => LocalDate | null;
  nameOrder: NameOrder;
  /** Null for a row without a class, and empty for a whole list without one. */
  classOf: (entry: Entry) => string | null;
  isAtOtherSite: (entry: Entry) => boolean;
  readPhone: ReadPhone;
}

function readChild(entry: Entry, reading: Reading): ListedChild | { code: string; value: string } {
  const { cell } = entry;
  const named = wholeName(entry)
    ? splitName(wholeName(entry), reading.nameOrder)
    : { firstName: tidy(cell('firstName')), lastName: tidy(cell('lastName')) };
  const value = fullName(named).trim() || entry.cells.filter(Boolean).join(' ');
  if (entry.isHidden) return { code: 'hiddenRow', value };
  if (entry.isShifted) return { code: 'extraCells', value };
  if (reading.isAtOtherSite(entry)) return { code: 'otherSite', value: `${value}: ${cell('site')}` };
  if (!named.firstName || !named.lastName) return { code: 'noChildName', value };
  if (!cell('birthDate')) return { code: 'noBirthDate', value };
  const birthDate = reading.readDate(cell('birthDate'));
  if (!birthDate || birthDate > reading.today) {
    return { code: birthDate ? 'bornInFuture' : 'badDate', value: `${value}: ${cell('birthDate')}` };
  }
  const className = reading.classOf(entry);
  if (className === null) return { code: 'noClass', value };
  const code = [named.firstName, named.lastName, className].filter(Boolean).map(faultInName).find(Boolean);
  return code ? { code, value } : { ...named, birthDate, className, parents: [] };
}

const careNoteSchema = text(MAX_CARE_NOTE);

/** Adds a row's booked days and care note. With a row per guardian, the first row that has days holds. */
function addCare(child: ListedChild, { cell }: Entry, report: Report) {
  const ticks = WEEK.map((day) => cell(dayRole(day)));
  const days = cell('bookedDays') ? readBookedDays(cell('bookedDays')) : readTickedDays(ticks);
  const differs = days && child.bookedDays && days.join() !== child.bookedDays.join();
  if (days === undefined || differs) report('badDays', cell('bookedDays') || ticks.join(' | '));
  else if (days) child.bookedDays = days;

  if (!cell('careNote') || child.careNote?.includes(cell('careNote'))) return;
  const { data, error } = careNoteSchema.safeParse(`${child.careNote ?? ''}\n${cell('careNote')}`);
  if (error) report(error.issues[0]?.message ?? 'badValue', cell('careNote'));
  else child.careNote = data;
}

export function readChildren(entries: Entry[], reading: Reading) {
  const children = new Map<string, ListedChild>();
  const problems: Problem[] = [];
  const places: Place[] = [];
  let last: { entry: Entry; child: ListedChild } | undefined;
  for (const entry of entries) {
    const { row, sheet, cell } = entry;
    const note = (code: string, value: string, skipped: boolean) =>
      void problems.push({ row, sheet, code, value: shorten(value), skipped });
    const report: Report = (code, value) => note(code, value, false);
    const contactsOf = (tell: Report) =>
      adultsIn(cell, entry.contactHeaders, reading, tell).flatMap((adult) =>
        readContacts(adult, reading.readPhone, tell),
      );

    // With a row per guardian, the child's cells are often merged, and so are empty in all rows but the first.
    const continues =
      !entry.isHidden &&
      last?.entry.row === row - 1 &&
      last.entry.sheet === sheet &&
      !(['firstName', 'lastName', 'fullName', 'birthDate'] as const).some(cell) &&
      contactsOf(() => undefined).length > 0;
    const read = continues && last ? last.child : readChild(entry, reading);
    if ('code' in read) {
      note(read.code, read.value, true);
      continue;
    }
    const key = childKey(read);
    const child = children.get(key) ?? read;
    if (child.className !== read.className) {
      note('twoClasses', `${fullName(read)}: ${read.className}`, true);
      continue;
    }
    if (!children.has(key)) places.push({ row, sheet });
    children.set(key, child);
    addCare(child, entry, report);
    for (const contact of contactsOf(report)) addContact(child.parents, contact, report);
    last = { entry, child };
  }
  return { children: [...children.values()], places, problems };
}
