import { readFile, writeFile } from 'node:fs/promises';
import * as z from 'zod';
import { DAY } from '../time';

/** A leap of more than this may be a wrong clock. It is believed once the clock has gone on from there for as long. */
const DOUBT = 2 * DAY;

const memorySchema = z.object({ trusted: z.number(), doubted: z.number().optional() });

/**
 * Whether `now` follows on from the times seen before, which the file remembers. `lastKnown` stands in for them the
 * first time.
 */
export async function isClockTrusted(file: string, now: number, lastKnown: number): Promise<boolean> {
  const { trusted, doubted }: z.output<typeof memorySchema> = await readFile(file, 'utf8')
    .then((json) => memorySchema.parse(JSON.parse(json)))
    .catch(() => ({ trusted: lastKnown }));
  const since = Math.min(doubted ?? now, now);
  const isTrusted = Math.abs(now - trusted) <= DOUBT || now - since >= DOUBT;
  await writeFile(file, JSON.stringify(isTrusted ? { trusted: now } : { trusted, doubted: since }));
  return isTrusted;
}
