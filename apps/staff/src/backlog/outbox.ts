import * as z from 'zod';
import type { ApiError } from '@/src/services/api-error';
import type { Device } from '@/src/services/queue/device';
import { syncFaults } from '@/src/services/queue/faults';
import { createLane, type Delivery } from '@/src/services/queue/lane';

/** Why the server has not taken an item, as it is stored on the device. */
export const storedFaultSchema = z.object({
  code: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** What somebody else had stored, by field, if that was the cause. */
  theirs: z.record(z.string(), z.unknown()).optional(),
});
export type StoredFault = z.output<typeof storedFaultSchema>;

export const storedFaultOf = ({ code = 'unexpected', fields = {}, values, body }: Partial<ApiError>): StoredFault => ({
  code: Object.values(fields)[0] ?? code,
  values,
  theirs: storedFaultSchema.shape.theirs.safeParse(body?.theirs).data,
});

export interface Waiting<Item> {
  item: Item;
  /** Why it failed. Without one it is pending. */
  fault?: StoredFault;
}

/** What one kind of item is, and how it is sent. */
interface OutboxRules<Item> {
  name: string;
  /** Reads every stored format that was ever released. */
  schema: z.ZodType<Item>;
  /** Of the items with one subject, the latest stands for all. */
  subjectOf: (item: Item) => string;
  /** Must be harmless to repeat. A failed call rejects with an `ApiError`. */
  send: (item: Item, signal: AbortSignal) => Promise<unknown>;
  /** Whether to try again after that many failures in a row. Waiting for the network counts as none. */
  mayRetry: (error: unknown, failures: number) => boolean;
  /** Runs once an item was sent or discarded. */
  cleanUp?: (item: Item) => Promise<unknown>;
  /** Awaited before items that another tab has sent leave the list. */
  onSentElsewhere: () => Promise<unknown>;
}

/** What a queue is given when it starts. */
export interface Surroundings {
  device: Device;
  userId: string;
  isReachable: () => Promise<boolean>;
  onChange: () => void;
}

/** One user's unsent items, sent in order. One that fails moves to a second lane, which only stores, so that the rest go on. */
export function createOutbox<Item extends { id: string }>(rules: OutboxRules<Item>, surroundings: Surroundings) {
  const { name, schema, subjectOf } = rules;
  const { device, userId, isReachable, onChange } = surroundings;
  const shared = { device, userId, onChange, onDeliveredElsewhere: async () => void (await rules.onSentElsewhere()) };
  const lane = createLane({ ...shared, name, schema, deliver });
  const failures = createLane({
    ...shared,
    name: `failed-${name}`,
    schema: z.object({ format: z.literal(1), id: z.string(), item: schema, fault: storedFaultSchema }),
    deliver: () => Promise.resolve('pause'),
  });
  let current: { item: Item; failed: number; abort: AbortController } | undefined;
  let awaitsNetwork = false;

  const failuresOf = (subject: string) => failures.contents().items.filter(({ item }) => subjectOf(item) === subject);

  /** By subject. */
  function unsent(): Map<string, Waiting<Item>> {
    const all = [...failures.contents().items, ...lane.contents().items.map((item) => ({ item }))];
    return new Map(all.map((waiting) => [subjectOf(waiting.item), waiting]));
  }

  const forget = (outdated: { id: string }[]) => failures.release(...outdated.map(({ id }) => id));

  async function deliver(item: Item): Promise<Delivery> {
    const attempt = (current =
      current?.item.id === item.id ? current : { item, failed: 0, abort: new AbortController() });
    const { signal } = attempt.abort;
    let fault: StoredFault | undefined;
    try {
      await rules.send(item, signal);
    } catch (thrown) {
      const error = thrown as Partial<ApiError>;
      if (error.status === 401) return 'pause';
      awaitsNetwork = !signal.aborted && error.status === 0 && !(await isReachable());
      if (signal.aborted || awaitsNetwork || rules.mayRetry(error, ++attempt.failed)) return 'retry';
      fault = storedFaultOf(error);
    }
    const outdated = failuresOf(subjectOf(item));
    if (fault) await failures.append({ format: 1, id: device.newId(), item, fault });
    await forget(outdated);
    await lane.release(item.id);
    if (!fault) await rules.cleanUp?.(item);
    return 'done';
  }

  const load = () => Promise.allSettled([failures.load(), lane.load()]).then(lane.wake);
  void load();

  return {
    unsent,

    /** Resolves once the item is on disk. It takes the place of a failed one with the same subject. */
    async add(given: Omit<Item, 'id'>) {
      const item = { ...given, id: device.newId() } as Item;
      const outdated = failuresOf(subjectOf(item));
      await lane.append(item).catch(() => {
        throw syncFaults.storageFull();
      });
      await forget(outdated);
    },

    /** Gives up the item's subject, even while it is being sent. */
    async discard(item: Item) {
      const subject = subjectOf(item);
      for (const each of lane.contents().items) if (subjectOf(each) === subject) await lane.release(each.id);
      if (current && subjectOf(current.item) === subject) current.abort.abort();
      await forget(failuresOf(subject));
      await rules.cleanUp?.(item);
      lane.sendNow();
    },

    wake: lane.sendNow,
    resumed: lane.wake,
    /** An item that has failed for another cause keeps its wait. */
    reconnected: () => void (awaitsNetwork && lane.wake()),
    /** Call it with each key that another tab writes or removes. */
    storageChanged: (key: string) => void ((key.startsWith(lane.prefix) || key.startsWith(failures.prefix)) && load()),

    stop() {
      lane.stop();
      failures.stop();
      current?.abort.abort();
    },
  };
}
