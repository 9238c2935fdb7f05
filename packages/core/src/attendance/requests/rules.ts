import { isBooked, type Bookings } from '../../children/bookings';
import { addDays, eachDay, earliest, isWithin, type DateRange, type LocalDate } from '../../shared/dates';
import { parseInput } from '../../shared/fields';
import { isLive, isOpen, type OpeningDays } from '../records';
import { attendanceFaults, type AbsenceRequest } from '../schema';
import { findOverlap } from './decisions';
import { MAX_DAYS_BACK, newRequestSchema } from './schema';

/** An enrolment, with the calendar of its class's location and the child's booked days. */
export interface EnrolmentCalendar extends OpeningDays {
  from: LocalDate;
  to: LocalDate | null;
  bookings?: Bookings;
}

export const earliestStart = (today: LocalDate): LocalDate => addDays(today, -MAX_DAYS_BACK);

const expectedDays = (range: DateRange, enrolments: readonly EnrolmentCalendar[]) =>
  eachDay(range).filter((day) =>
    enrolments.some((each) => isWithin(day, each) && isOpen(each, day) && isBooked(each.bookings ?? [], day)),
  );

/** The days of a range on which the child is expected. A range with no such day covers its enrolled days as asked. */
export function coveredDays(range: DateRange, enrolments: readonly EnrolmentCalendar[]): LocalDate[] {
  const expected = expectedDays(range, enrolments);
  return expected.length > 0
    ? expected
    : eachDay(range).filter((day) => enrolments.some((each) => isWithin(day, each)));
}

/** A request's days after the calendar or the enrolments changed. Days before `since` stand, and `taken` ones stay out. */
export const refittedDays = (
  request: Pick<AbsenceRequest, 'from' | 'to' | 'days'>,
  enrolments: readonly EnrolmentCalendar[],
  since: LocalDate,
  taken: ReadonlySet<LocalDate>,
): LocalDate[] => [
  ...request.days.filter((day) => day < since),
  ...coveredDays(request, enrolments).filter((day) => day >= since && !taken.has(day)),
];

type Extent = Pick<AbsenceRequest, 'approval' | 'to' | 'days'>;

/** What is left of a request that ends on `last`, or that is cancelled. With no day left it is withdrawn. */
function shortened({ approval, to, days }: Extent, last: LocalDate | null): Extent {
  const kept = days.filter((day) => last !== null && day <= last);
  return last && kept.length > 0
    ? { approval, to: earliest([to, last]), days: kept }
    : { approval: 'withdrawn', to, days };
}

/** What is left once a parent gives up the days from today on. Null if there is nothing to give up. */
export function afterWithdrawal(request: Extent, today: LocalDate): Extent | null {
  if (!isLive(request) || !request.days.some((day) => day >= today)) return null;
  return shortened(request, request.days.filter((day) => day < today).at(-1) ?? null);
}

/** A live request, and the live ones that continue it. */
export function chainOf(request: AbsenceRequest, all: readonly AbsenceRequest[]): AbsenceRequest[] {
  const next = all.find((other) => other.continuesId === request.id && isLive(other));
  return next ? [request, ...chainOf(next, all)] : [request];
}

export interface LastDayChange {
  /** Null cancels the request. */
  to: LocalDate | null;
  approveNow: boolean;
  /** The id for a request that continues this one, should the added days need it. */
  newId: string;
  at: string;
}

/**
 * The requests that a new last day changes or adds, as they are afterwards. Days that remain keep their approval, and
 * added days wait for theirs, so days added to an approved request become a request that continues it. It throws a fault
 * for a change that cannot be made.
 */
export function withLastDay(
  request: AbsenceRequest,
  all: readonly AbsenceRequest[],
  enrolments: readonly EnrolmentCalendar[],
  { to, approveNow, newId, at }: LastDayChange,
): AbsenceRequest[] {
  if (to === null && request.approval === 'withdrawn') return [];
  if (!isLive(request)) throw attendanceFaults.requestWithdrawn();
  if (to) parseInput(newRequestSchema, { ...request, to });
  const chain = chainOf(request, all);
  const last = chain.at(-1) ?? request;
  if (to === null || to <= last.to) {
    return chain.filter((each) => to === null || each.to > to).map((each) => ({ ...each, ...shortened(each, to) }));
  }
  const from = addDays(last.to, 1);
  const days = expectedDays({ from, to }, enrolments);
  const overlapped = findOverlap({ ...last, days }, all);
  if (overlapped) throw attendanceFaults.requestOverlaps({ field: 'to', extra: { request: overlapped } });
  const approval = approveNow ? 'approved' : 'requested';
  if (days.length === 0 || last.approval === approval) return [{ ...last, to, days: [...last.days, ...days] }];
  const verdict = { decidedByName: null, decidedAt: approveNow ? at : null, decisionNote: null };
  return [{ ...last, ...verdict, id: newId, continuesId: last.id, from, to, days, approval, createdAt: at }];
}
