import * as z from 'zod';
import { weekdayOf, type LocalDate } from '../shared/dates';
import { localDate, weekday } from '../shared/fields';

/** The weekdays that a child comes on, each pattern holding from its day. They are in order of `from`. */
export const bookingsSchema = z.array(z.object({ from: localDate, weekdays: z.array(weekday).nullable() }));
export type Bookings = z.output<typeof bookingsSchema>;

/** The weekdays booked on a date, or null for every open day. */
export const bookedDaysOn = (bookings: Bookings, date: LocalDate): number[] | null =>
  bookings.filter(({ from }) => from <= date).at(-1)?.weekdays ?? null;

/** Whether the booking covers this date. It says nothing of the location being open. */
export const isBooked = (bookings: Bookings, date: LocalDate): boolean =>
  bookedDaysOn(bookings, date)?.includes(weekdayOf(date)) ?? true;

/** The weekdays that hold in the end, once every planned change has come. */
export const latestBookedDays = (bookings: Bookings): number[] | null => bookings.at(-1)?.weekdays ?? null;

/** Books these weekdays from a day on. Earlier days stay as they were, and later patterns are replaced. */
export function withBookedDays(bookings: Bookings, weekdays: number[] | null, from: LocalDate): Bookings {
  const earlier = bookings.filter((booking) => booking.from < from);
  return String(latestBookedDays(earlier)) === String(weekdays) ? earlier : [...earlier, { from, weekdays }];
}

/** A new child's weekdays hold from any start date, so that correcting that date changes nothing about them. */
export const firstBookings = (weekdays: number[] | null): Bookings => withBookedDays([], weekdays, '1900-01-01');
