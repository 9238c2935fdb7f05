import type { Weekdays } from '../institution/schema';
import { openWeekdaysOn } from '../institution/weekdays';
import { isWithin, weekdayOf, type LocalDate } from '../shared/dates';
import type { AbsenceRequest, AttendanceRecord, MarkValue, RegisterChild } from './schema';

export type Standing = Pick<AttendanceRecord, 'status' | 'reason' | 'note' | 'approval'>;
type RequestFacts = Pick<AbsenceRequest, 'approval' | 'reason' | 'note'>;

export const isLive = (request: Pick<AbsenceRequest, 'approval'>): boolean =>
  request.approval === 'requested' || request.approval === 'approved';

export const isEnrolled = (child: Pick<RegisterChild, 'spans'>, date: LocalDate): boolean =>
  child.spans.some((span) => isWithin(date, span));

export type OpeningDays = Weekdays & { closures: { from: LocalDate; to: LocalDate }[] };

export const isOpen = (location: OpeningDays, date: LocalDate): boolean =>
  openWeekdaysOn(location, date).includes(weekdayOf(date)) &&
  !location.closures.some((closure) => isWithin(date, closure));

/** Each child's live request for a day. Live requests never overlap, so there is at most one. */
export const liveRequestsOn = (requests: readonly AbsenceRequest[], date: LocalDate): Map<string, AbsenceRequest> =>
  new Map(requests.filter((each) => isLive(each) && each.days.includes(date)).map((each) => [each.childId, each]));

/** Where a child stands, given the staff mark and the request that covers the day. Null is "Not marked". */
export function standingOf(mark: MarkValue | undefined, covering: RequestFacts | undefined): Standing | null {
  const request = covering && isLive(covering) ? covering : undefined;
  if (mark?.status === 'present') return { status: 'present', reason: null, note: mark.note, approval: 'none' };
  if (!request)
    return mark?.status ? { status: 'absent', reason: mark.reason, note: mark.note, approval: 'none' } : null;

  const approval = request.approval === 'approved' ? 'approved' : 'requested';
  if (!mark?.status) return { status: 'absent', reason: request.reason, note: request.note, approval };
  if (approval === 'requested') return { status: 'absent', reason: mark.reason, note: mark.note, approval };
  const reason = mark.reason === 'other' ? request.reason : mark.reason;
  return { status: 'absent', reason, note: mark.note, approval: reason === request.reason ? 'approved' : 'none' };
}

export interface DayFacts {
  /** The class in which the child is enrolled on that day. */
  enrolledIn: string | undefined;
  /** The class that holds the day's stored record, if there is one. */
  heldBy: string | undefined;
  /** A record of today or later follows the child's enrolment. An earlier one stays in its class. */
  followsEnrolment: boolean;
  /** Whether the location is open, and whether the child is booked. Only `expected` depends on these. */
  open?: boolean;
  booked?: boolean;
  mark: MarkValue | undefined;
  request: RequestFacts | undefined;
}

/**
 * The one rule for a child's day: whether the child is expected, which class holds the day, and what its record says.
 * The server stores the result after every change, and a device uses it to replay its queue.
 */
export function resolveDay({
  enrolledIn,
  heldBy,
  followsEnrolment,
  open = false,
  booked = true,
  mark,
  request,
}: DayFacts) {
  const standing = standingOf(mark, request);
  // A child who was marked today and then entered as a leaver may still be in the building, so the mark stays.
  const classId = followsEnrolment
    ? (enrolledIn ?? (mark?.status ? heldBy : undefined))
    : ((standing && heldBy) ?? enrolledIn);
  return { expected: open && booked && enrolledIn !== undefined, classId, standing: classId ? standing : null };
}

/** `absent` leaves out the `excluded`, which are approved holidays. */
export interface Counts {
  present: number;
  absent: number;
  excluded: number;
}

export const countedAs = (standing: Pick<Standing, 'status' | 'reason' | 'approval'>): keyof Counts =>
  standing.reason === 'holiday' && standing.approval === 'approved' ? 'excluded' : standing.status;

export function countsOf(standings: Iterable<Standing | null>): Counts {
  const counts = { present: 0, absent: 0, excluded: 0 };
  for (const standing of standings) if (standing) counts[countedAs(standing)] += 1;
  return counts;
}

export const rateOf = ({ present, absent }: Pick<Counts, 'present' | 'absent'>): number | null =>
  present + absent === 0 ? null : present / (present + absent);
