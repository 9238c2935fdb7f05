import pLimit, { type LimitFunction } from 'p-limit';
import type { Device } from './device';

const turns = new Map<string, LimitFunction>();

/** A phone runs one copy of the app, but a stopped engine may still be finishing when the next one starts. */
export const lock: Device['lock'] = (name, work) => {
  const turn = turns.get(name) ?? pLimit(1);
  turns.set(name, turn);
  return turn(work);
};
