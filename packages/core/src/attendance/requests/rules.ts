import { addDays, eachDay, isWithin, type DateRange, type LocalDate } from '../../shared/dates';
import { isOpen, type OpeningDays } from '../records';
import type { AbsenceRequest } from '../schema';
import { MAX_DAYS_BACK } from './schema';

/** An enrolment, with the calendar of its class's location. */
export interface EnrolmentCalendar extends OpeningDays {
  from: LocalDate;
  to: LocalDate | null;
}

export const earliestStart = (today: LocalDate): LocalDate => addDays(today, -MAX_DAYS_BACK);

/** The open days of a range on which the child is enrolled. A range with no open day covers its days as asked. */
export function coveredDays(range: DateRange, enrolments: readonly EnrolmentCalendar[]): LocalDate[] {
  const enrolled = eachDay(range).filter((day) => enrolments.some((enrolment) => isWithin(day, enrolment)));
  const open = enrolled.filter((day) =>
    enrolments.some((enrolment) => isWithin(day, enrolment) && isOpen(enrolment, day)),
  );
  return open.length > 0 ? open : enrolled;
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

/** What is left once a parent withdraws a waiting request, or an approved one's future days. Null if there is nothing to withdraw. */
export function afterWithdrawal({ approval, to, days }: Extent, today: LocalDate): Extent | null {
  if (approval === 'requested') return { approval: 'withdrawn', to, days };
  if (approval !== 'approved' || !days.some((day) => day > today)) return null;
  const kept = days.filter((day) => day <= today);
  const last = kept.at(-1);
  return last ? { approval, to: last, days: kept } : { approval: 'withdrawn', to, days };
}
