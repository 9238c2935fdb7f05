import type * as z from 'zod';

export interface Disk {
  keys: () => Promise<readonly string[]>;
  get: (key: string) => Promise<string | null>;
  /** Rejects when there is no room. */
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** All that the queue needs from the platform. */
export interface Device {
  disk: Disk;
  /** Keys under this prefix may be dropped to make room. */
  cachePrefix: string;
  /** Runs the work while no other tab holds the lock of that name. */
  lock: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  now: () => Date;
  /** Starts a timer, and returns a function that cancels it. */
  after: (ms: number, run: () => void) => () => void;
  newId: () => string;
}

export const keysUnder = async (disk: Disk, prefix: string) =>
  (await disk.keys()).filter((key) => key.startsWith(prefix)).sort();

export function parseStored<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** Writes what must not be lost. When storage is full it drops cache, a key at a time, until the value fits. */
export async function keep({ disk, cachePrefix }: Device, key: string, text: string) {
  const fits = () =>
    disk.set(key, text).then(
      () => true,
      () => false,
    );
  if (await fits()) return;
  // The cache of something that the value names, such as the class being marked, goes last.
  const named = (cached: string) => Number(text.includes(cached.slice(cached.lastIndexOf('/') + 1)));
  for (const cached of (await keysUnder(disk, cachePrefix)).sort((a, b) => named(a) - named(b))) {
    await disk.remove(cached);
    if (await fits()) return;
  }
  await disk.set(key, text);
}
