import type * as z from 'zod';
import pLimit from 'p-limit';
import { backoff, keep, keysUnder, parseStored, type Device } from './device';

/**
 * What became of an attempt. `done` deletes the item. `retry` tries it again after a while, and `pause` at the next
 * `wake`. `hold` lets the lane go on but leaves the item on disk until `release`, or until the app starts again.
 */
export type Delivery = 'done' | 'retry' | 'pause' | 'hold';

export interface LaneOptions<Item> {
  device: Device;
  userId: string;
  name: string;
  /** Reads every stored format that was ever released. */
  schema: z.ZodType<Item>;
  /** `failures` counts this item's failed attempts since the app started. A rejection counts as `retry`. */
  deliver: (item: Item, failures: number) => Promise<Delivery>;
  /** Awaited before items that another tab has delivered leave the lane. */
  onDeliveredElsewhere: (items: Item[]) => Promise<void>;
  onChange: () => void;
}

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
  let failed = { id: '', count: 0 };
  let sending = false;
  let wanted = false;
  let stopped = false;
  let cancelRetry: (() => void) | undefined;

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

  async function drop(key: string) {
    await disk.remove(key);
    mirror.delete(key);
    publish();
  }

  const release = (id: string) =>
    turn(async () => {
      for (const [key, item] of mirror) if (item?.id === id) await drop(key);
    });

  async function drain(): Promise<Delivery> {
    for (;;) {
      await turn(scan);
      const [oldest] = contents.items;
      if (!oldest || stopped) return 'done';
      if (failed.id !== oldest.id) failed = { id: oldest.id, count: 0 };
      const delivery = await options.deliver(oldest, failed.count);
      if (delivery === 'done') await release(oldest.id);
      else if (delivery === 'hold') {
        held.add(oldest.id);
        publish();
      } else return delivery;
    }
  }

  async function send() {
    sending = true;
    while (wanted && !stopped) {
      wanted = false;
      cancelRetry?.();
      const delivery = await device.lock(prefix, drain).catch(() => 'retry');
      if (delivery === 'retry' && !stopped) cancelRetry = device.after(backoff(++failed.count), wake);
    }
    sending = false;
    options.onChange();
  }

  function wake() {
    wanted = true;
    if (sending) return;
    void send();
    options.onChange();
  }

  return {
    prefix,
    contents: () => contents,
    isSending: () => sending,
    wake,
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
        wake();
      }),

    /** Takes an unreadable value out of the lane. Its text stays on the device. */
    setAside: (key: string) =>
      turn(async () => {
        const text = await disk.get(key);
        if (text !== null) await keep(device, `aside/${key}`, text);
        await drop(key);
      }),

    stop() {
      stopped = true;
      cancelRetry?.();
    },
  };
}
