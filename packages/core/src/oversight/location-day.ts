import { dayList, type DayRow } from '../attendance/day-list';
import { isEnrolled, isOpen } from '../attendance/records';
import type { Register } from '../attendance/schema';
import type { LocalDate } from '../shared/dates';

export interface PlacedRow extends DayRow {
  classId: string;
  /** Enrolled, on a day when the location is open. */
  expected: boolean;
  /** Marked present in a lesson, whatever the whole day's record says. */
  seenInLesson: boolean;
}

/** A child who moved class that day is on two lists. The one with a mark knows best, then the new class. */
const weightOf = (row: DayRow, date: LocalDate) => (row.mark?.status ? 2 : 0) + (isEnrolled(row.child, date) ? 1 : 0);

/** The day's lists of several classes as one, with each child once. */
export function locationDay(registers: readonly Register[], date: LocalDate): PlacedRow[] {
  const rows = new Map<string, PlacedRow>();
  for (const register of registers) {
    const open = isOpen(register, date);
    const inLessons = new Set(
      register.marks
        .filter((mark) => mark.date === date && mark.slotId !== null && mark.status === 'present')
        .map((mark) => mark.childId),
    );
    for (const row of dayList(register, date)) {
      const rival = rows.get(row.child.id);
      if (rival && weightOf(rival, date) >= weightOf(row, date)) continue;
      rows.set(row.child.id, {
        ...row,
        classId: register.classId,
        expected: open && isEnrolled(row.child, date),
        seenInLesson: inLessons.has(row.child.id),
      });
    }
  }
  return [...rows.values()];
}

/** Expected and not here, and nobody has said why. "Other" with no note is how staff mark an unexplained absence. */
export function hasNoWord({ expected, seenInLesson, standing, request }: PlacedRow): boolean {
  if (!expected || seenInLesson || request) return false;
  return standing === null || (standing.reason === 'other' && !standing.note);
}
