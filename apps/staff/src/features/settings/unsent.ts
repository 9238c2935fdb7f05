import * as z from 'zod';
import { failureSchema, entrySchema as postSchema } from '@/src/features/newsfeed/queue/entry';
import { entrySchema as editSchema, keysOf } from '@/src/features/attendance/sync/engine/entry';
import { keysUnder, parseStored } from '@/src/services/queue/device';
import { device } from '@/src/services/queue/this-device';

/** The register's rows or the post that a queued item is about. */
const subjects = z.union([
  editSchema.transform((entry) => keysOf(entry)),
  postSchema.transform(({ post }) => [post.id]),
  failureSchema.transform(({ entry }) => [entry.post.id]),
]);

/** How many marks and posts the server has not got. It reads the disk, as the queues do not run on every screen. */
export async function countUnsent(userId: string): Promise<number> {
  const unsent = new Set<string>();
  for (const key of await keysUnder(device.disk, `queue/${userId}/`)) {
    const text = await device.disk.get(key);
    if (text === null) continue;
    const named = parseStored(text, subjects);
    for (const subject of named?.length ? named : [key]) unsent.add(subject);
  }
  return unsent.size;
}
