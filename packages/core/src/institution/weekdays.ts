import { addDays, type LocalDate } from '../shared/dates';
import type { Weekdays } from './schema';

export const openWeekdaysOn = (location: Weekdays, date: LocalDate): number[] =>
  (location.earlierWeekdays.find((pattern) => date <= pattern.to) ?? location).openWeekdays;

/** A new pattern holds from today, so that no past day turns from closed into forgotten. */
export function withWeekdays(
  { openWeekdays, earlierWeekdays }: Weekdays,
  chosen: number[],
  today: LocalDate,
): Weekdays {
  const to = addDays(today, -1);
  const same = chosen.join() === openWeekdays.join();
  const recorded = earlierWeekdays.some((pattern) => pattern.to >= to);
  return {
    openWeekdays: chosen,
    earlierWeekdays: same || recorded ? earlierWeekdays : [...earlierWeekdays, { to, openWeekdays }],
  };
}
