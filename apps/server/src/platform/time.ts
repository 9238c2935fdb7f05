export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The stored form of the instant `ms` after `now`. */
export const after = (now: Date, ms: number): string => new Date(now.getTime() + ms).toISOString();
