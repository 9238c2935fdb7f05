import { isBooked } from '../../children/bookings';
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
import type { AbsenceRequest, Mark, Register, RegisterChild } from '../schema';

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
  const enrolled = register.children.filter((child) => isEnrolled(child, date));
  return {
    enrolled: new Set(enrolled.map((child) => child.id)),
    unbooked: new Set(enrolled.filter((child) => !isBooked(child.bookings, date)).map((child) => child.id)),
    marks: slotId === null ? dayMarks : marksOf(slotId),
    dayMarks,
    liveRequests,
    heldBy,
  };
}

export interface DayRow {
  child: RegisterChild;
  /** The location is open, and the child is enrolled and booked. */
  expected: boolean;
  booked: boolean;
  /** In a lesson's list: staff marked the child absent for the whole day. */
  absentForTheDay?: boolean;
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
    const booked = !day.unbooked.has(child.id);
    const { expected, classId, standing } = resolveDay({
      enrolledIn: day.enrolled.has(child.id) ? register.classId : undefined,
      heldBy: day.heldBy(child.id),
      // Only the server changes enrolments, and it has moved the records already.
      followsEnrolment: false,
      open,
      booked,
      mark: day.dayMarks.get(child.id),
      request,
    });
    if (classId !== register.classId && !(slotId && mark?.status)) return [];
    const row = { child, expected, booked, mark, request, standing };
    if (!slotId) return row;
    const forTheDay = day.dayMarks.get(child.id)?.status;
    // A child who came on a day that is not booked is expected in that day's lessons.
    const came = forTheDay === 'present';
    return {
      ...row,
      expected: expected || came,
      booked: booked || came,
      standing: standingOf(mark, request),
      absentForTheDay: forTheDay === 'absent',
    };
  });
}

/**
 * The children whom other classes handed to this one on a date. One who was handed back on this device stays listed, with
 * another `handedTo`, until the server knows.
 */
export function guestList(register: Register, date: LocalDate): DayRow[] {
  const guests = register.children.filter((child) => child.guestFrom !== null);
  return guests.flatMap((child) => {
    const mark = register.marks.find((each) => each.childId === child.id && each.date === date && each.slotId === null);
    if (mark?.status !== 'present' || mark.classId === register.classId) return [];
    return [{ child, expected: false, booked: true, mark, request: undefined, standing: standingOf(mark, undefined) }];
  });
}

export interface Tally {
  /** Everyone who came, whether or not they have gone home. */
  present: number;
  wentHome: number;
  /** Everyone who is away, approved holidays included. */
  absent: number;
  /** A child who is not booked is never missed. */
  notMarked: number;
  rate: number | null;
}

export function tallyOf(rows: readonly (Pick<DayRow, 'standing'> & Partial<DayRow>)[]): Tally {
  const counts = countsOf(rows.map((row) => row.standing));
  return {
    present: counts.present,
    wentHome: rows.filter((row) => row.mark?.wentHome).length,
    absent: counts.absent + counts.excluded,
    notMarked: rows.filter((row) => !row.standing && row.booked !== false).length,
    rate: rateOf(counts),
  };
}
