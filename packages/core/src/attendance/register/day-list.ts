import type { LocalDate } from '../../shared/dates';
import {
  countsOf,
  isEnrolled,
  isOpen,
  liveRequestsOn,
  rateOf,
  resolveDay,
  standingOf,
  type Standing,
} from '../records';
import type { AbsenceRequest, Mark, RegisterChild, Register } from '../schema';

/** A register's state on one date and slot. */
export function dayOf(register: Register, date: LocalDate, slotId: string | null) {
  const ofDate = register.marks.filter((mark) => mark.date === date);
  const marksOf = (slot: string | null) =>
    new Map(ofDate.filter((mark) => mark.slotId === slot).map((mark) => [mark.childId, mark]));
  const dayMarks = marksOf(null);
  const liveRequests = liveRequestsOn(register.requests, date);
  function heldBy(childId: string) {
    const mark = dayMarks.get(childId);
    if (!mark?.status && !liveRequests.has(childId)) return undefined;
    return (mark ?? register.keptDays.find((day) => day.childId === childId && day.date === date))?.classId;
  }
  return {
    enrolled: new Set(register.children.filter((child) => isEnrolled(child, date)).map((child) => child.id)),
    marks: slotId === null ? dayMarks : marksOf(slotId),
    dayMarks,
    liveRequests,
    heldBy,
  };
}

export interface DayRow {
  child: RegisterChild;
  expected: boolean;
  mark: Mark | undefined;
  request: AbsenceRequest | undefined;
  standing: Standing | null;
}

/** The children whose day this class holds. A lesson also lists anyone else who was marked in it. */
export function dayList(register: Register, date: LocalDate, slotId: string | null = null): DayRow[] {
  const day = dayOf(register, date, slotId);
  const open = isOpen(register, date);
  return register.children.flatMap((child) => {
    const mark = day.marks.get(child.id);
    const request = day.liveRequests.get(child.id);
    const { expected, classId, standing } = resolveDay({
      enrolledIn: day.enrolled.has(child.id) ? register.classId : undefined,
      heldBy: day.heldBy(child.id),
      // Only the server changes enrolments, and it has moved the records already.
      followsEnrolment: false,
      open,
      mark: day.dayMarks.get(child.id),
      request,
    });
    if (classId !== register.classId && !(slotId && mark?.status)) return [];
    return [{ child, expected, mark, request, standing: slotId ? standingOf(mark, request) : standing }];
  });
}

export interface Tally {
  present: number;
  /** Everyone who is away, approved holidays included. */
  absent: number;
  notMarked: number;
  rate: number | null;
}

export function tallyOf(rows: readonly Pick<DayRow, 'standing'>[]): Tally {
  const counts = countsOf(rows.map((row) => row.standing));
  const absent = counts.absent + counts.excluded;
  return { present: counts.present, absent, notMarked: rows.length - counts.present - absent, rate: rateOf(counts) };
}
