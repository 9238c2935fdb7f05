import { isOpen, type OpeningDays } from '../attendance/records';
import type { AbsenceRequest } from '../attendance/schema';
import { addDays, eachDay, isWithin, type DateRange, type LocalDate } from '../shared/dates';
import { MAX_DAYS_BACK } from './schema';

/** An enrolment, with the calendar of its class's location. */
export interface Stay extends OpeningDays {
  from: LocalDate;
  to: LocalDate | null;
}

export const earliestStart = (today: LocalDate): LocalDate => addDays(today, -MAX_DAYS_BACK);

/** The open days of a range on which the child is enrolled. A range with no open day covers its days as asked. */
export function coveredDays(range: DateRange, stays: readonly Stay[]): LocalDate[] {
  const enrolled = eachDay(range).filter((day) => stays.some((stay) => isWithin(day, stay)));
  const open = enrolled.filter((day) => stays.some((stay) => isWithin(day, stay) && isOpen(stay, day)));
  return open.length > 0 ? open : enrolled;
}

/** A request's days after the calendar or the enrolments changed. Days before `since` stand, and `taken` ones stay out. */
export const refittedDays = (
  request: Pick<AbsenceRequest, 'from' | 'to' | 'days'>,
  stays: readonly Stay[],
  since: LocalDate,
  taken: ReadonlySet<LocalDate>,
): LocalDate[] => [
  ...request.days.filter((day) => day < since),
  ...coveredDays(request, stays).filter((day) => day >= since && !taken.has(day)),
];

type Extent = Pick<AbsenceRequest, 'approval' | 'to' | 'days'>;

/** What is left once a parent withdraws a waiting request, or an approved one's future days. Null if she cannot. */
export function afterWithdrawal({ approval, to, days }: Extent, today: LocalDate): Extent | null {
  if (approval === 'requested') return { approval: 'withdrawn', to, days };
  if (approval !== 'approved' || !days.some((day) => day > today)) return null;
  const kept = days.filter((day) => day <= today);
  const last = kept.at(-1);
  return last ? { approval, to: last, days: kept } : { approval: 'withdrawn', to, days };
}
