import { whereaboutsOf, type ClassRow } from '../today/location-day';

/** In the order in which they are called. */
export const ROLL_GROUPS = ['inside', 'unsure', 'handedOver', 'wentHome', 'away', 'notBooked'] as const;
export type RollGroup = (typeof ROLL_GROUPS)[number];

/**
 * A child is counted out of the building only when nothing says otherwise. `called` holds the classes of this roll
 * call: a child handed to any other class stays on it until the server has the hand-over.
 */
export function rollGroupOf(row: ClassRow, disputed: boolean, called: ReadonlySet<string>): RollGroup {
  if (disputed) return 'unsure';
  if (row.standing === null) return row.booked || row.seenInLesson ? 'unsure' : 'notBooked';
  if (row.standing.status === 'absent') return row.seenInLesson ? 'unsure' : 'away';
  if (whereaboutsOf(row) === 'wentHome') return 'wentHome';
  return row.mark?.handedTo && !row.unsent && !called.has(row.withClassId) ? 'handedOver' : 'inside';
}

/** When each child was ticked, in milliseconds, by child id. */
export type Ticks = Record<string, number>;

/** A count that nobody has added to for this long is put aside, even on a screen that was left open. */
export const COUNT_IDLE_MS = 10 * 60_000;
/** A count that was put aside can be continued for this long after its last tick. */
export const COUNT_KEPT_MS = 60 * 60_000;

export const hasTickWithin = (ticks: Ticks, ms: number, now: number): boolean =>
  Object.values(ticks).some((at) => Math.abs(now - at) < ms);

/** When a count began. Undefined for one with no tick. */
export function startOf(ticks: Ticks): number | undefined {
  const times = Object.values(ticks);
  return times.length > 0 ? Math.min(...times) : undefined;
}
