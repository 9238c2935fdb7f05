import { tzOffset } from '@date-fns/tz';
import { groupBy, unique } from '../shared/collections';
import { addDays, utcDateOf } from '../shared/dates';
import { latestWeekday, minuteOfDay, minutesOf, type Times } from './times';

const DAY = 24 * 60;
const WEEK = 7 * DAY;
const WEDNESDAY = 3;
const WEEKS_AHEAD = 54;

interface Weekly extends Times {
  weekday: number;
  timeZone: string;
}

/** Every number of minutes by which one zone's clocks are ahead of another's in the coming year. */
function leadsOf(zone: string, other: string, now: Date): number[] {
  if (zone === other) return [0];
  // Midweek, clear of the weekend hours in which one zone has changed its clocks and the other is about to.
  const first = latestWeekday(WEDNESDAY, utcDateOf(now));
  const days = Array.from({ length: WEEKS_AHEAD }, (_, week) => new Date(`${addDays(first, week * 7)}T12:00:00Z`));
  return unique(days.map((day) => tzOffset(zone, day) - tzOffset(other, day)));
}

const startOf = (slot: Weekly) => slot.weekday * DAY + minuteOfDay(slot.startTime);

/** One of `others` that runs at the same moment as `slot` in some week of the coming year. Touching is no overlap. */
export function findOverlap<Other extends Weekly>(slot: Weekly, others: Other[], now: Date): Other | undefined {
  for (const [zone, inZone] of groupBy(others, (other) => other.timeZone)) {
    const leads = leadsOf(slot.timeZone, zone, now);
    const found = inZone.find((other) =>
      leads.some((lead) => {
        const later = (startOf(other) + lead - startOf(slot) + 2 * WEEK) % WEEK;
        return later < minutesOf(slot) || WEEK - later < minutesOf(other);
      }),
    );
    if (found) return found;
  }
}
