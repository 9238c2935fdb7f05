import type { Named } from '../../children/names';
import type { DateRange, LocalDate } from '../../shared/dates';
import { DAY_KINDS, kindOf, totalsOf, type Totals } from '../month-sheet/sheet';
import { rateOf, type Standing } from '../records';
import type { Visit } from '../schema';

/** A day that has a record, or on which the child was expected. */
export interface ExportDay {
  date: LocalDate;
  className: string;
  timeZone: string;
  standing: Omit<Standing, 'note'> | null;
  visits: Visit[];
}

export interface ExportChild extends Named {
  birthDate: LocalDate;
  days: ExportDay[];
}

export interface ExportHeading {
  /** The institution, and the child, class or location. */
  title: string;
  period: DateRange;
  asOf: LocalDate;
}

/** An export in one format, as the pieces of its text in order. Only a child's totals are kept once the child is written. */
export interface ExportWriter {
  start: () => string;
  child: (child: ExportChild) => string;
  end: () => string;
}

const MINUTE_MS = 60_000;
const minuteOf = (instant: string) => Math.floor(Date.parse(instant) / MINUTE_MS);

/** The length of a day's visits by the minutes that are printed. Null unless every visit has both of its times. */
export function minutesOf(visits: readonly Visit[]): number | null {
  let minutes = 0;
  for (const { arrivedAt, leftAt } of visits) {
    if (!arrivedAt || !leftAt) return null;
    minutes += minuteOf(leftAt) - minuteOf(arrivedAt);
  }
  return visits.length > 0 ? minutes : null;
}

export const hoursOf = (minutes: number): number => Math.round((minutes / 60) * 100) / 100;

export interface ExportTotals extends Totals {
  minutes: number;
  /** Days present that add no hours, because a time is missing. */
  untimed: number;
}

export function exportTotalsOf(days: readonly ExportDay[]): ExportTotals {
  const lengths = days.filter((day) => day.standing?.status === 'present').map((day) => minutesOf(day.visits));
  return {
    ...totalsOf(days.map((day) => kindOf(day.standing, { closed: false, future: false }))),
    minutes: lengths.reduce<number>((sum, length) => sum + (length ?? 0), 0),
    untimed: lengths.filter((length) => length === null).length,
  };
}

export function sumOfTotals(parts: readonly ExportTotals[]): ExportTotals {
  const sum = exportTotalsOf([]);
  const figures = [...DAY_KINDS, 'absent', 'minutes', 'untimed'] as const;
  for (const part of parts) for (const figure of figures) sum[figure] += part[figure];
  return { ...sum, rate: rateOf(sum) };
}
