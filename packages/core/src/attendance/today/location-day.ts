import type { LocalDate } from '../../shared/dates';
import { isEnrolled } from '../records';
import { dayList, guestList, type DayRow } from '../register/day-list';
import type { Mark, Register } from '../schema';
import { isHereNow, isUnended } from '../visits';

export interface ClassRow extends DayRow {
  /** The class on whose list this row was found. An edit to the row names it. */
  classId: string;
  /** The class that looks after the child now, which a hand-over changes. */
  withClassId: string;
  /** Marked present in a lesson, whatever the whole day's record says. */
  seenInLesson: boolean;
  /** An edit to the row is not on the server yet. */
  unsent: boolean;
}

/** A class's own children, and after them those who were handed to it. */
export function classDay(
  register: Register,
  date: LocalDate,
  isUnsent: (childId: string) => boolean = () => false,
): ClassRow[] {
  const inLessons = new Set(
    register.marks
      .filter((mark) => mark.date === date && mark.slotId !== null && mark.status === 'present')
      .map((mark) => mark.childId),
  );
  return [...dayList(register, date), ...guestList(register, date)].map((row) => ({
    ...row,
    classId: register.classId,
    withClassId: row.mark?.handedTo ?? register.classId,
    seenInLesson: inLessons.has(row.child.id),
    unsent: isUnsent(row.child.id),
  }));
}

/**
 * A child is on two lists after a hand-over, and while only one of two copies knows of a move. An unsent edit is the
 * latest word, then the later mark, then the class in which the child is enrolled.
 */
function knowsBetter(row: ClassRow, rival: ClassRow, date: LocalDate) {
  const stampOf = ({ mark }: ClassRow) => (mark?.status ? mark.stamp : -1);
  const lead =
    Number(row.unsent) - Number(rival.unsent) ||
    stampOf(row) - stampOf(rival) ||
    Number(isEnrolled(row.child, date)) - Number(isEnrolled(rival.child, date));
  return lead > 0;
}

/** The day's lists of several classes as one, with each child once. */
export function locationDay(lists: readonly (readonly ClassRow[])[], date: LocalDate): ClassRow[] {
  const rows = new Map<string, ClassRow>();
  for (const list of lists) {
    for (const row of list) {
      const rival = rows.get(row.child.id);
      if (!rival || knowsBetter(row, rival, date)) rows.set(row.child.id, row);
    }
  }
  return [...rows.values()];
}

export const WHEREABOUTS = ['hereNow', 'wentHome', 'absent', 'notMarked'] as const;
export type Whereabouts = (typeof WHEREABOUTS)[number];
export type Headcount = Record<Whereabouts, number>;

/** Null for a child who is not expected and has no record. */
export function whereaboutsOf({ standing, mark, expected }: DayRow): Whereabouts | null {
  if (!standing) return expected ? 'notMarked' : null;
  if (standing.status === 'absent') return 'absent';
  return isHereNow(mark) ? 'hereNow' : 'wentHome';
}

export function headcountOf(rows: readonly DayRow[]): Headcount {
  const count = { hereNow: 0, wentHome: 0, absent: 0, notMarked: 0 };
  for (const row of rows) {
    const whereabouts = whereaboutsOf(row);
    if (whereabouts) count[whereabouts] += 1;
  }
  return count;
}

/** Expected and not here, and nobody has said why. "Other" with no note is how staff mark an unexplained absence. */
export function hasNoWord({ expected, seenInLesson, standing, request }: ClassRow): boolean {
  if (!expected || seenInLesson || request) return false;
  return standing === null || (standing.reason === 'other' && !standing.note);
}

/** The marks with a visit that nobody ended, on the last day before today on which anybody was in the class. */
export function unendedBefore({ marks, classId }: Register, today: LocalDate): Mark[] {
  const earlier = marks.filter(
    (mark) => mark.date < today && mark.slotId === null && mark.status === 'present' && mark.classId === classId,
  );
  const lastDay = earlier.reduce((last, { date }) => (date > last ? date : last), '');
  return earlier.filter((mark) => mark.date === lastDay && isUnended(mark));
}
