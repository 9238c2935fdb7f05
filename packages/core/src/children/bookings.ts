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
