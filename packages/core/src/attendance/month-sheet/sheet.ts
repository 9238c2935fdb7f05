import { groupBy } from '../../shared/collections';
import { addDays, eachDay, type DateRange, type LocalDate } from '../../shared/dates';
import { countedAs, isOpen, rateOf, type Standing } from '../records';
import { dayList } from '../register/day-list';
import { REASONS, type RegisterChild, type Register } from '../schema';

/** What a child's day can be. `excluded` is an approved holiday, and `holiday` any other. */
export const DAY_KINDS = ['present', ...REASONS, 'excluded', 'notMarked'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

/** Null where there is nothing to mark: nobody is "not marked" on a day that is closed, not booked or still to come. */
export function kindOf(
  standing: Pick<Standing, 'status' | 'reason' | 'approval'> | null,
  { closed, future, booked = true }: { closed: boolean; future: boolean; booked?: boolean },
): DayKind | null {
  if (!standing) return closed || future || !booked ? null : 'notMarked';
  const counted = countedAs(standing);
  return counted === 'absent' ? (standing.reason ?? 'other') : counted;
}

export type Totals = Record<DayKind, number> & { absent: number; rate: number | null };

export function totalsOf(kinds: Iterable<DayKind | null>): Totals {
  const counts = { present: 0, sick: 0, holiday: 0, homeDay: 0, other: 0, excluded: 0, notMarked: 0 };
  for (const kind of kinds) if (kind) counts[kind] += 1;
  const absent = REASONS.reduce((sum, reason) => sum + counts[reason], 0);
  return { ...counts, absent, rate: rateOf({ present: counts.present, absent }) };
}

export interface SheetDay {
  date: LocalDate;
  closed: boolean;
  /** After today. It shows requests, which count only once the day has come. */
  future: boolean;
  /** An open day before today on which somebody was left unmarked. */
  forgotten: boolean;
  /** Null for a child with nothing to mark that day; nothing for one who is not on its list. */
  kinds: Map<string, DayKind | null>;
  /** The children on an open day's list who are not booked for it. */
  notBooked: Set<string>;
  totals: Totals;
}

function sheetDays(register: Register, range: DateRange, today: LocalDate): SheetDay[] {
  const marks = groupBy(register.marks, (mark) => mark.date);
  return eachDay(range).map((date) => {
    const closed = !isOpen(register, date);
    const future = date > today;
    const rows = dayList({ ...register, marks: marks.get(date) ?? [] }, date);
    const kinds = new Map(
      rows.map(({ child, standing, booked }) => [child.id, kindOf(standing, { closed, future, booked })]),
    );
    const notBooked = new Set(rows.filter((row) => !closed && !row.booked).map((row) => row.child.id));
    const totals = totalsOf(future ? [] : kinds.values());
    return { date, closed, future, forgotten: date < today && totals.notMarked > 0, kinds, notBooked, totals };
  });
}

/** How many were present. Null on a day with no record, where 0 would claim that nobody came. */
export const presentOn = ({ totals }: SheetDay): number | null =>
  totals.present + totals.absent + totals.excluded > 0 ? totals.present : null;

export interface MonthSheet {
  days: SheetDay[];
  closures: Register['closures'];
  children: (RegisterChild & { totals: Totals })[];
  totals: Totals;
}

/** A class's whole-day records, children by days. Its totals end today. */
export function monthSheet(register: Register, month: DateRange, today: LocalDate): MonthSheet {
  const days = sheetDays(register, month, today);
  const counted = days.filter((day) => !day.future);
  return {
    days,
    closures: register.closures.filter(({ from, to }) => from <= month.to && to >= month.from),
    children: register.children
      .filter((child) => days.some((day) => day.kinds.has(child.id)))
      .map((child) => ({ ...child, totals: totalsOf(counted.map((day) => day.kinds.get(child.id) ?? null)) })),
    totals: totalsOf(counted.flatMap((day) => [...day.kinds.values()])),
  };
}

export const UNFINISHED_DAYS = 14;

/** The forgotten days of the last two weeks, as far as this copy of the register reaches. */
export function unfinishedDays(register: Register, today: LocalDate): SheetDay[] {
  const [earliest, yesterday] = [addDays(today, -UNFINISHED_DAYS), addDays(today, -1)];
  const from = register.from > earliest ? register.from : earliest;
  const to = register.to < yesterday ? register.to : yesterday;
  return sheetDays(register, { from, to }, today).filter((day) => day.forgotten);
}
