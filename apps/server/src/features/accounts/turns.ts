import { faults } from '@rollbook/core/shared/faults';
import pLimit from 'p-limit';

/** One behind more than this many password checks would be answered after the app has given up. */
const MOST_WAITING = 100;

/** Runs so many pieces of work at a time, and answers 429 once too many wait. */
export function takingTurns(atOnce: number) {
  const limit = pLimit(atOnce);
  return async <Result>(work: () => Promise<Result>) => {
    if (limit.pendingCount >= MOST_WAITING) throw faults.tooManyRequests();
    return limit(work);
  };
}
