import type { LocalDate } from '../shared/dates';
import type { Day } from './edits';
import { countsOf, isEnrolled, liveRequestsOn, rateOf, standingOf, type Standing } from './records';
import type { AbsenceRequest, Mark, Pupil, Register } from './schema';

type Roster = Pick<Register, 'classId' | 'children' | 'marks' | 'requests'>;

/** A register's state on one date and slot. */
export function dayOf(register: Roster, date: LocalDate, slotId: string | null) {
  const marks = register.marks.filter((mark) => mark.date === date && mark.slotId === slotId);
  return {
    enrolled: new Set(register.children.filter((child) => isEnrolled(child, date)).map((child) => child.id)),
    marks: new Map(marks.map((mark) => [mark.childId, mark])),
    liveRequests: liveRequestsOn(register.requests, date),
  } satisfies Day;
}

export interface DayRow {
  child: Pupil;
  mark: Mark | undefined;
  request: AbsenceRequest | undefined;
  standing: Standing | null;
}

/** Who is on a day's list: the enrolled, and anyone whose record this class holds although they have since moved. */
export function dayList(register: Roster, date: LocalDate, slotId: string | null = null): DayRow[] {
  const day = dayOf(register, date, slotId);
  return register.children.flatMap((child) => {
    const mark = day.marks.get(child.id);
    if (!day.enrolled.has(child.id) && !(mark?.status && mark.classId === register.classId)) return [];
    const request = day.liveRequests.get(child.id);
    return [{ child, mark, request, standing: standingOf(mark, request) }];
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
