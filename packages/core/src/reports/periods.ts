import { addDays, monthOf, weekdayOf, type DateRange, type LocalDate } from '../shared/dates';

function split({ from, to }: DateRange, endOf: (date: LocalDate) => LocalDate): DateRange[] {
  const parts = [];
  for (let start = from; start <= to; start = addDays(endOf(start), 1)) {
    parts.push({ from: start, to: endOf(start) < to ? endOf(start) : to });
  }
  return parts;
}

/** The calendar months of a period. The first and last are cut to it. */
export const monthsIn = (period: DateRange) => split(period, (date) => monthOf(date).to);

/** Its weeks from Monday to Sunday, cut in the same way. */
export const weeksIn = (period: DateRange) => split(period, (date) => addDays(date, 7 - weekdayOf(date)));
