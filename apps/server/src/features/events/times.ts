import { TZDate } from '@date-fns/tz';
import { eventFaults, type EventInput, type WallClock } from '@rollbook/core/events/schema';
import { daysBetween, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';

/** Bounds how long before a period an event that touches it can have begun. */
export const MAX_EVENT_DAYS = 92;

const HAS_ZONE = /(Z|[+-]\d\d:\d\d)$/;

export function wallClockOf(instant: string, timeZone: string): WallClock {
  const zoned = new TZDate(instant, timeZone).toISOString();
  return { date: zoned.slice(0, 10) as LocalDate, time: zoned.slice(11, 16) };
}

function instantOf(given: string, timeZone: string, field: string): string {
  if (HAS_ZONE.test(given)) return new Date(given).toISOString();
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = given.split(/\D/).map(Number);
  const instant = new Date(new TZDate(year, month - 1, day, hour, minute, timeZone).getTime()).toISOString();
  const { date, time } = wallClockOf(instant, timeZone);
  if (!given.startsWith(`${date}T${time}`)) throw eventFaults.skippedTime({ field });
  return instant;
}

/** An event's times as they are stored, or the 422 for times that make no sense. */
export function storedTimes(input: Pick<EventInput, 'start' | 'end' | 'rsvpDeadline'>, timeZone: string) {
  const start = instantOf(input.start, timeZone, 'start');
  const end = instantOf(input.end, timeZone, 'end');
  let rsvpDeadline = input.rsvpDeadline && instantOf(input.rsvpDeadline, timeZone, 'rsvpDeadline');
  const [firstDay, lastDay] = [wallClockOf(start, timeZone).date, wallClockOf(end, timeZone).date];
  if (end < start) throw faults.endBeforeStart({ field: 'end' });
  if (daysBetween(firstDay, lastDay) >= MAX_EVENT_DAYS) throw faults.rangeTooLong({ field: 'end' });
  if (rsvpDeadline && rsvpDeadline > end) {
    if (wallClockOf(rsvpDeadline, timeZone).date > lastDay)
      throw eventFaults.deadlineAfterEnd({ field: 'rsvpDeadline' });
    // A deadline is often just a day. On the event's own day it cannot last until midnight.
    rsvpDeadline = firstDay === lastDay ? start : end;
  }
  return { start, end, rsvpDeadline, timeZone, firstDay, lastDay };
}
