/** A day on the wall calendar, `YYYY-MM-DD`. It has no zone and sorts as text. */
export type LocalDate = `${number}-${number}-${number}`;

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const DAY = 86_400_000;

/** Midnight UTC of that day. Day arithmetic runs in UTC so that no device's zone or clock change can shift it. */
export const atUtcMidnight = (date: LocalDate): Date => new Date(`${date}T00:00:00Z`);

export const utcDateOf = (instant: Date): LocalDate => instant.toISOString().slice(0, 10) as LocalDate;

export const addDays = (date: LocalDate, days: number): LocalDate =>
  utcDateOf(new Date(atUtcMidnight(date).getTime() + days * DAY));

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  (atUtcMidnight(to).getTime() - atUtcMidnight(from).getTime()) / DAY;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: LocalDate): number => atUtcMidnight(date).getUTCDay() || 7;

export const eachDay = ({ from, to }: DateRange): LocalDate[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));

/** The month that holds `date`, or the one `offset` months from it. */
export function monthOf(date: LocalDate, offset = 0): DateRange {
  const day = atUtcMidnight(date);
  const [year, month] = [day.getUTCFullYear(), day.getUTCMonth() + offset];
  return { from: utcDateOf(new Date(Date.UTC(year, month, 1))), to: utcDateOf(new Date(Date.UTC(year, month + 1, 0))) };
}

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
