import type { LocalDate } from '../../shared/dates';
import { isEnrolled } from '../records';
import { dayList, type DayRow } from '../register/day-list';
import type { Register } from '../schema';

export interface ClassRow extends DayRow {
  classId: string;
  /** Marked present in a lesson, whatever the whole day's record says. */
  seenInLesson: boolean;
}

/** While only one of two copies knows of a move, the child is on both lists. The one with a mark knows best, then the new class. */
const weightOf = (row: DayRow, date: LocalDate) => (row.mark?.status ? 2 : 0) + (isEnrolled(row.child, date) ? 1 : 0);

/** The day's lists of several classes as one, with each child once. */
export function locationDay(registers: readonly Register[], date: LocalDate): ClassRow[] {
  const rows = new Map<string, ClassRow>();
  for (const register of registers) {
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
        seenInLesson: inLessons.has(row.child.id),
      });
    }
  }
  return [...rows.values()];
}

/** Expected and not here, and nobody has said why. "Other" with no note is how staff mark an unexplained absence. */
export function hasNoWord({ expected, seenInLesson, standing, request }: ClassRow): boolean {
  if (!expected || seenInLesson || request) return false;
  return standing === null || (standing.reason === 'other' && !standing.note);
}
