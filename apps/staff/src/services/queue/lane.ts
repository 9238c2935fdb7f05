import type * as z from 'zod';
import pLimit from 'p-limit';
import { keep, keysUnder, parseStored, type Device } from './device';
import { createRetries } from './retries';

/**
 * What became of an attempt. `done` deletes the item. `retry` tries it again after a while, and `pause` at the next
 * `wake`. `hold` lets the lane go on but leaves the item on disk until `release`, or until the app starts again.
 */
export type Delivery = 'done' | 'retry' | 'pause' | 'hold';

/** `failures` counts the oldest item's failed attempts since the app started. A rejection counts as `retry`. */
type Sender<Item> =
  | { deliver: (item: Item, failures: number) => Promise<Delivery> }
  /** It takes as many of the oldest items as it likes, and answers for each of those in order. */
  | { deliverSome: (items: Item[]) => Promise<Delivery[]> };

export type LaneOptions<Item> = Sender<Item> & {
  device: Device;
  userId: string;
  name: string;
  /** Reads every stored format that was ever released. */
  schema: z.ZodType<Item>;
  /** Awaited before items that another tab has delivered leave the lane. */
  onDeliveredElsewhere: (items: Item[]) => Promise<void>;
  onChange: () => void;
};

const POSITION_DIGITS = 10;

/** One user's ordered queue. Each item is a write-once key, and one tab at a time sends the oldest. */
export function createLane<Item extends { id: string }>(options: LaneOptions<Item>) {
  const { device, userId, name } = options;
  const { disk } = device;
  const prefix = `queue/${userId}/${name}/`;
  const turn = pLimit(1);
  const held = new Set<string>();
  /** In key order. Undefined stands for a value that this release cannot read. */
  let mirror = new Map<string, Item | undefined>();
  let contents = { items: [] as Item[], unreadable: [] as string[] };
  const retries = createRetries(device, wake);
  let attempted = '';
  let sending = false;
  let wanted = false;
  let stopped = false;

  function publish() {
    contents = {
      items: [...mirror.values()].flatMap((item) => (item && !held.has(item.id) ? [item] : [])),
      unreadable: [...mirror].flatMap(([key, item]) => (item ? [] : [key])),
    };
    options.onChange();
  }

  async function scan() {
    const found = new Map<string, Item | undefined>();
    for (const key of await keysUnder(disk, prefix)) {
      if (mirror.has(key)) found.set(key, mirror.get(key));
      else {
        const text = await disk.get(key);
        if (text !== null) found.set(key, parseStored(text, options.schema));
      }
    }
    const gone = [...mirror].filter(([key]) => !found.has(key));
    if (gone.length === 0 && found.size === mirror.size) return;
    if (gone.length > 0) await options.onDeliveredElsewhere(gone.flatMap(([, item]) => (item ? [item] : [])));
    mirror = found;
    publish();
  }

  async function drop(keys: string[]) {
    try {
      for (const key of keys) {
        await disk.remove(key);
        mirror.delete(key);
      }
    } finally {
      publish();
    }
  }

  /** The oldest goes first, so that a kill leaves the later ones to be repeated. */
  const release = (...ids: string[]) =>
    turn(async () => {
      const leaving = new Set(ids);
      await drop([...mirror].flatMap(([key, item]) => (item && leaving.has(item.id) ? [key] : [])));
    });

  async function drain(): Promise<Delivery> {
    for (;;) {
      await turn(scan);
      const { items } = contents;
      const [oldest] = items;
      if (!oldest || stopped) return 'done';
      if (attempted !== oldest.id) retries.reset();
      attempted = oldest.id;
      const deliveries =
        'deliver' in options ? [await options.deliver(oldest, retries.failures())] : await options.deliverSome(items);
      const idsOf = (wanted: Delivery) => items.filter((_, index) => deliveries[index] === wanted).map(({ id }) => id);
      for (const id of idsOf('hold')) held.add(id);
      await release(...idsOf('done'));
      const halt = deliveries.find((delivery) => delivery === 'retry' || delivery === 'pause');
      if (halt) return halt;
    }
  }

  async function send() {
    sending = true;
    while (wanted && !stopped && !retries.isWaiting()) {
      wanted = false;
      const delivery = await device.lock(prefix, drain).catch(() => 'retry');
      if (delivery !== 'retry' || stopped) continue;
      retries.fail();
      if (wanted) retries.reconnected();
    }
    sending = false;
    options.onChange();
  }

  /** Sends without waiting for the back-off, as when a person asks for it. */
  function sendNow() {
    retries.endWait();
    wake();
  }

  function wake() {
    wanted = true;
    retries.reconnected();
    if (sending || retries.isWaiting()) return;
    void send();
    options.onChange();
  }

  return {
    prefix,
    contents: () => contents,
    isSending: () => sending,
    wake,
    sendNow,
    release,

    /** Reads the lane from disk, where another tab may have changed it. */
    load: () => turn(scan),

    /** Resolves once the item is on disk. Items keep the order of the calls. */
    append: (item: Item) =>
      turn(async () => {
        await scan();
        const positions = [...mirror.keys()].map((key) => Number.parseInt(key.slice(prefix.length), 10) || 0);
        const position = String(positions.reduce((a, b) => Math.max(a, b), 0) + 1).padStart(POSITION_DIGITS, '0');
        const key = `${prefix}${position}-${item.id}`;
        await keep(device, key, JSON.stringify(item));
        mirror.set(key, item);
        publish();
        if (!retries.isWaiting()) wake();
      }),

    /** Takes an unreadable value out of the lane. Its text stays on the device. */
    setAside: (key: string) =>
      turn(async () => {
        const text = await disk.get(key);
        if (text !== null) await keep(device, `aside/${key}`, text);
        await drop([key]);
      }),

    stop() {
      stopped = true;
      retries.endWait();
    },
  };
}
