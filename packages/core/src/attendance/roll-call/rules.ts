import type { ClassRow } from '../today/location-day';

/** In the order in which they are called. */
export const ROLL_GROUPS = ['inside', 'unsure', 'wentHome', 'away'] as const;
export type RollGroup = (typeof ROLL_GROUPS)[number];

/** A child is counted out of the building only when nothing says otherwise. */
export function rollGroupOf(row: ClassRow, disputed: boolean): RollGroup {
  if (disputed || row.standing === null) return 'unsure';
  if (row.standing.status === 'absent') return row.seenInLesson ? 'unsure' : 'away';
  return row.mark?.wentHome ? 'wentHome' : 'inside';
}

/** When each child was ticked, in milliseconds, by child id. */
export type Ticks = Record<string, number>;

export const TICKS_LAST_MS = 60 * 60_000;

/** The morning's drill must not count a child as safe in the afternoon's fire, so an idle roll call starts afresh. */
export function freshTicks(ticks: Ticks, now: number): Ticks {
  return Object.values(ticks).some((at) => Math.abs(now - at) < TICKS_LAST_MS) ? ticks : {};
}
