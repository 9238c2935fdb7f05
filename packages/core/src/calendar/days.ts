import { isOpen } from '../attendance/records';
import type { Closure } from '../closures/schema';
import type { SchoolEvent } from '../events/schema';
import type { Weekdays } from '../institution/schema';
import { groupBy } from '../shared/collections';
import { addDays, eachDay, isWithin, weekdayOf, type DateRange, type LocalDate } from '../shared/dates';
import type { Slot } from '../timetable/schema';
import { latestWeekday, minuteOfDay, type Times } from '../timetable/times';

export interface CalendarSources {
  closures: Omit<Closure, 'locationId'>[];
  events: SchoolEvent[];
  slots: Slot[];
}

export interface CalendarDay extends CalendarSources {
  date: LocalDate;
  open: boolean;
}

/** Monday to Sunday. */
export function weekOf(date: LocalDate): DateRange {
  const from = latestWeekday(1, date);
  return { from, to: addDays(from, 6) };
}

/** An event that ends at midnight is not on the next day. */
const takesPlaceOn = ({ local: { start, end } }: SchoolEvent, date: LocalDate) =>
  date === start.date || (date > start.date && `${date} 00:00` < `${end.date} ${end.time}`);

const standsOn = ({ since, until }: Slot, date: LocalDate) => (since ?? date) <= date && date <= (until ?? date);

/** What each day holds at a location. It works on wall-clock values only, so no zone or clock change can move anything. */
export function calendarDays(range: DateRange, location: Weekdays, sources: CalendarSources): CalendarDay[] {
  const { closures, events, slots } = sources;
  const byWeekday = groupBy(slots, (slot) => slot.weekday);
  return eachDay(range).map((date) => {
    const open = isOpen({ ...location, closures }, date);
    return {
      date,
      open,
      closures: closures.filter((closure) => isWithin(date, closure)),
      events: events.filter((event) => takesPlaceOn(event, date)),
      slots: (open && byWeekday.get(weekdayOf(date))?.filter((slot) => standsOn(slot, date))) || [],
    };
  });
}

/** An event of several days has only the times that fall on this one. */
const timesOn = ({ local: { start, end } }: SchoolEvent, date: LocalDate): Times => ({
  startTime: start.date === date ? start.time : '00:00',
  endTime: end.date === date ? end.time : '24:00',
});

/** A day's events and lessons as one list, by their start. An event comes before a lesson that starts with it. */
export const inTimeOrder = ({ date, events, slots }: Omit<CalendarDay, 'open' | 'closures'>) =>
  [
    ...events.map((event) => ({ kind: 'event' as const, event, times: timesOn(event, date) })),
    ...slots.map((slot) => ({ kind: 'slot' as const, slot, times: slot })),
  ].sort((a, b) => minuteOfDay(a.times.startTime) - minuteOfDay(b.times.startTime));
