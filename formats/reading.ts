import { entrySchema } from '../apps/staff/src/features/newsfeed/queue/entry';
import { createLane } from '../apps/staff/src/services/queue/lane';
import { memoryDevice } from '../simulation/plain-tablet';

/** A list as the API gives it, without the signed addresses, which change. */
export async function read(member, address: string) {
  const [path, search] = address.split('?');
  const { items } = await member.call(
    { method: 'GET', path },
    { query: Object.fromEntries(new URLSearchParams(search)) },
  );
  return JSON.parse(JSON.stringify(items, (key, value) => (/^(url|thumbnailUrl)$/.test(key) ? undefined : value)));
}

export const postLane = (disk: Map<string, string>, userId: string) =>
  createLane({
    device: memoryDevice(disk),
    userId,
    name: 'posts',
    schema: entrySchema,
    deliver: async () => 'pause' as const,
    onDeliveredElsewhere: async () => {},
    onChange: () => {},
  });
