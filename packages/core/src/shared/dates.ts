import { addDays as addDaysTo } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A day on the wall calendar, `YYYY-MM-DD`. It has no zone and sorts as text. */
export type LocalDate = `${number}-${number}-${number}`;

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** For formatting a day in the zone UTC, where no device's zone can shift it. */
export const atUtcMidnight = (date: LocalDate): Date => new Date(`${date}T00:00:00Z`);

export const utcDateOf = (instant: Date): LocalDate => instant.toISOString().slice(0, 10) as LocalDate;

// date-fns counts on the device's own calendar. No clock change comes near noon.
const noonOf = (date: LocalDate) =>
  new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)), 12);
const dayOf = (date: Date) => formatISO(date, { representation: 'date' }) as LocalDate;

export const addDays = (date: LocalDate, days: number): LocalDate => dayOf(addDaysTo(noonOf(date), days));

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  differenceInCalendarDays(noonOf(to), noonOf(from));

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: LocalDate): number => getISODay(noonOf(date));

export const eachDay = ({ from, to }: DateRange): LocalDate[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));

/** The month that holds `date`, or the one `offset` months from it. */
export function monthOf(date: LocalDate, offset = 0): DateRange {
  const day = addMonths(noonOf(date), offset);
  return { from: dayOf(startOfMonth(day)), to: dayOf(lastDayOfMonth(day)) };
}

export const latest = (dates: LocalDate[]): LocalDate => dates.reduce((a, b) => (a > b ? a : b));
export const earliest = (dates: LocalDate[]): LocalDate => dates.reduce((a, b) => (a < b ? a : b));

/** For a period with no end. No later date is accepted anywhere. */
export const END_OF_TIME: LocalDate = '2199-12-31';

/** A null end is open. */
export const isWithin = (date: LocalDate, range: { from: LocalDate; to: LocalDate | null }): boolean =>
  date >= range.from && (range.to === null || date <= range.to);

const zones = new Map<string, { format: Intl.DateTimeFormat; minute: number; date: LocalDate }>();

/** The date in a time zone at an instant. It avoids `formatToParts`, which Hermes does not implement reliably. */
export function dateIn(timeZone: string, instant: Date): LocalDate {
  const minute = Math.floor(instant.getTime() / 60_000);
  const known = zones.get(timeZone);
  if (known?.minute === minute) return known.date;
  const format =
    known?.format ?? new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  const [month, day, year] = format.format(instant).match(/\d+/g) ?? [];
  const date = `${year}-${month}-${day}` as LocalDate;
  zones.set(timeZone, { format, minute, date });
  return date;
}

/** Hermes on Android asks the system for hours from 1 to 24, whatever `hourCycle` says. */
export const withMidnightAsZero = (text: string) => text.replace(/\b24(?=:\d\d)/, '00');

const clocks = new Map<string, Intl.DateTimeFormat>();

/** The time on a zone's wall clock at an instant, as `HH:mm`. */
export function timeIn(timeZone: string, instant: Date): string {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  clocks.set(timeZone, clock);
  return withMidnightAsZero(clock.format(instant));
}

/** The instant at which a zone's wall clock shows a date and time. It needs no `formatToParts`, so it runs on a phone. */
export function instantAt(timeZone: string, date: LocalDate, time: string): string {
  const wanted = Date.parse(`${date}T${time}:00Z`);
  const shownAt = (ms: number) => Date.parse(`${dateIn(timeZone, new Date(ms))}T${timeIn(timeZone, new Date(ms))}:00Z`);
  const guess = wanted + (wanted - shownAt(wanted));
  return new Date(guess + (wanted - shownAt(guess))).toISOString();
}
