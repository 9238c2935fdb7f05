import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import type { App } from './app';
import type { Job } from './jobs';
import { DAY, HOUR } from './time';

/** A clock that is further than this from the last time seen has either been stopped for long, or is wrong. */
const LONGEST_STEP = DAY;
/** Without a device to ask, such a clock is believed once it has gone on from there for this long. */
const LONGEST_DOUBT = 2 * DAY;
const DEVICE_TOLERANCE = HOUR;

/** Whatever the passing of time would send or delete for good first asks `isTrusted`. */
export interface ClockWatch {
  isTrusted: () => boolean;
  /** A device that shows the same time ends the doubt. */
  compare: (deviceTime: number) => void;
  save: () => Promise<void>;
}

/** For a clock that a program sets, as the demo's is. */
export const UNWATCHED: ClockWatch = { isTrusted: () => true, compare: () => undefined, save: () => Promise.resolve() };

const memorySchema = z.object({ trusted: z.number(), doubted: z.number().optional() });

/** The data folder remembers the last time that was believed. `lastKnown` stands in for it the first time. */
export async function watchClock(
  { config, clock, log }: Pick<App, 'config' | 'clock' | 'log'>,
  lastKnown: Date,
): Promise<ClockWatch> {
  const file = join(config.DATA_DIR, 'clock.json');
  let memory: z.output<typeof memorySchema> = await readFile(file, 'utf8')
    .then((json) => memorySchema.parse(JSON.parse(json)))
    .catch(() => ({ trusted: lastKnown.getTime() }));

  function isTrusted() {
    const now = clock().getTime();
    const { trusted, doubted } = memory;
    const since = Math.min(doubted ?? now, now);
    const follows = Math.abs(now - trusted) <= LONGEST_STEP || now - since >= LONGEST_DOUBT;
    if (!follows && doubted === undefined)
      log.warn(
        { lastSeen: new Date(trusted) },
        'The clock has leapt. Billing and clean-ups wait until it is confirmed',
      );
    memory = follows ? { trusted: now } : { trusted, doubted: since };
    return follows;
  }

  return {
    isTrusted,
    compare(deviceTime) {
      const now = clock().getTime();
      if (Math.abs(now - deviceTime) <= DEVICE_TOLERANCE) memory = { trusted: now };
    },
    async save() {
      isTrusted();
      await writeFile(`${file}.new`, JSON.stringify(memory), { flush: true });
      await rename(`${file}.new`, file);
    },
  };
}

export const clockJob: Job = { name: 'clock', schedule: '*/10 * * * *', run: (app) => app.clockWatch.save() };
