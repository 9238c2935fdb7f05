import { queuedUploadSchema } from '../apps/staff/src/features/gallery/queued-upload';
import { queuedGradeSchema } from '../apps/staff/src/features/gradebook/queued-grade';
import { entrySchema } from '../apps/staff/src/features/newsfeed/queue/entry';
import { createLane } from '../apps/staff/src/services/queue/lane';
import { MONDAY_MORNING } from '../apps/server/testing/harness';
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

/** The device's queues beside that of attendance. */
export const LANES = { posts: entrySchema, grades: queuedGradeSchema, uploads: queuedUploadSchema };

export const openLane = (name: keyof typeof LANES, disk: Map<string, string>, userId: string) =>
  createLane<any>({
    device: memoryDevice(disk),
    userId,
    name,
    schema: LANES[name],
    deliver: async () => 'pause' as const,
    onDeliveredElsewhere: async () => {},
    onChange: () => {},
  });

/** A device whose clock stands at the moment of recording. */
export const deviceOf = (disk: Map<string, string>) => ({ ...memoryDevice(disk), now: () => new Date(MONDAY_MORNING) });

export const withoutNetwork = ({ userId }) => ({ userId, attempt: () => Promise.reject(new Error('offline')) });

export const classesOf = (id: string) => [{ id, timeZone: 'Europe/Prague', childCount: 3, archived: false }];

/** What the register and its notices show, as plain data. */
export function screenOf(engine, classId: string) {
  const { view, notices } = engine.snapshot();
  const { children, marks, requests, slots } = view(classId, { from: '2027-02-26', to: '2027-03-01' }) ?? {};
  return JSON.parse(JSON.stringify({ children, marks, requests, slots, notices }));
}
