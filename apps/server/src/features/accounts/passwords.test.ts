import { stat } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { passwordMatches } from './passwords';

/** A stored hash names its own cost, and this one is cheap. */
const cheap = `scrypt$1024$8$1$salt$${Buffer.alloc(32).toString('base64url')}`;

it('leaves threads for files during a rush of sign-ins, and refuses those who would wait too long', async () => {
  let answered = 0;
  const rush = Array.from({ length: 200 }, () => passwordMatches('guess', cheap).then(() => answered++));
  const outcomes = Promise.allSettled(rush);
  await stat(import.meta.filename);
  expect(answered).toBeLessThan(50);
  const refused = (await outcomes).flatMap((outcome) => (outcome.status === 'rejected' ? outcome.reason.status : []));
  expect(refused).toEqual(Array(98).fill(429));
});
