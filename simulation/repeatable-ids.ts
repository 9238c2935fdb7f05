import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { createTimeline } from './timeline';

/**
 * Makes the ids that the server draws follow from a seed, and gives the function that ends this. Rows are read in the
 * order of their ids, so with random ones a seed would take another course in each process.
 */
export function repeatIds(seed: number) {
  const { randomUUID } = crypto;
  function use(source) {
    crypto.randomUUID = source;
    syncBuiltinESMExports();
  }
  use(createTimeline(seed).newId);
  return () => use(randomUUID);
}
