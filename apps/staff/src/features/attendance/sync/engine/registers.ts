import type { EditReply } from '@rollbook/core/attendance/edit-schema';
import { registerSchema } from '@rollbook/core/attendance/schema';
import { addDays, dateIn, type DateRange } from '@rollbook/core/shared/dates';
import { backoff, type Device } from '@/src/services/queue/device';
import { createCache } from './cache';
import { allowanceOf, pack, withReply, withStored, type Copy } from './copy';
import { isForbidden, type Transport } from './transport';
import { shareParts } from './view';

export interface VisibleClass {
  id: string;
  timeZone: string;
  childCount: number;
  archived: boolean;
}

/** A class's recent days, which are stored, or with `range` other days, held only while a screen shows them. */
export interface Source {
  classId: string;
  range?: DateRange;
  copy?: Copy;
  error?: unknown;
  /** It must be read again, whatever its version. */
  due: boolean;
  fetching: boolean;
  /** The newest version that the server has announced since the last read began. */
  heard: number;
  /** The newest version taken in since the last read began. That read must not go below it. */
  floor: number;
}

interface Options {
  device: Device;
  transport: Transport;
  userId: string;
  /** An edit is on its way, whose reply may make a read needless. */
  awaitsReply: () => boolean;
  onChange: () => void;
}

const PARALLEL_READS = 3;
const GATHER_HINTS_MS = 150;
const DAYS_AHEAD = 30;

const newSource = (classId: string, range?: DateRange): Source =>
  ({ classId, range, due: true, fetching: false, heard: 0, floor: 0 }) as const;

const isBehind = ({ copy, heard }: Source) => !copy?.isComplete || copy.register.version < heard;

/** Keeps the server's copy of every class current, in memory and on disk. */
export function createRegisters({ device, transport, userId, awaitsReply, onChange }: Options) {
  const cache = createCache(device, userId);
  const sources = new Map<string, Source>();
  const watched = new Set<{ classId: string; range: DateRange }>();
  const timers = new Map<'hints' | 'retry', () => void>();
  let classes: VisibleClass[] = [];
  let failures = 0;
  let loading = 0;
  let stopped = false;

  const rangeKey = (classId: string, { from, to }: DateRange) => `${classId}/${from}/${to}`;
  const sourcesOf = (classId: string) => [...sources.values()].filter((source) => source.classId === classId);
  const isCurrent = (source: Source) => !stopped && sourcesOf(source.classId).includes(source);

  function planFor(classId: string) {
    const { childCount = 0, timeZone = 'UTC' } = classes.find((each) => each.id === classId) ?? {};
    const today = dateIn(timeZone, device.now());
    const { size, days } = allowanceOf(childCount, classes);
    return { size, today, range: { from: addDays(today, -days), to: addDays(today, DAYS_AHEAD) } };
  }

  /** Nobody can mark a future day, so the recent copy answers for every day from its first. */
  function recentFor(classId: string, range: DateRange, among = sources) {
    const recent = among.get(classId);
    return recent && range.from >= (recent.copy?.register ?? planFor(classId).range).from ? recent : undefined;
  }

  function take(source: Source, copy: Copy) {
    source.copy = { ...copy, register: shareParts(source.copy?.register, copy.register) };
    source.floor = Math.max(source.floor, copy.register.version);
  }

  /** Takes in what another tab has stored, then makes the change and stores it. */
  function update(source: Source, change?: () => Copy | undefined) {
    return cache.exclusively(async () => {
      const stored = source.range ? undefined : await cache.readIfNew(source.classId);
      if (!isCurrent(source)) return;
      if (stored) take(source, withStored(source.copy, stored));
      const changed = change?.();
      if (changed) take(source, changed);
      onChange();
      if (!changed || source.range) return;
      const { size, today } = planFor(source.classId);
      await cache.write(source.classId, pack(changed, size, today));
    });
  }

  async function read(source: Source) {
    Object.assign(source, { due: false, fetching: true, heard: 0, floor: 0 });
    try {
      const answer = await transport.readRegister(source.classId, source.range ?? planFor(source.classId).range);
      const register = registerSchema.parse(answer);
      await update(source, () => {
        source.error = undefined;
        if (register.version < source.floor) return void (source.due = true);
        return { format: 1, register, isComplete: true, syncedAt: device.now().toISOString() };
      });
      failures = 0;
    } catch (error) {
      source.error = error;
      if (isForbidden(error)) await withdraw(source.classId, error).catch(() => undefined);
      else later('retry', backoff(++failures), () => refresh((each) => each.error !== undefined));
    }
    source.fetching = false;
    fetchWhatIsDue();
  }

  async function withdraw(classId: string, error: unknown) {
    for (const source of sourcesOf(classId)) Object.assign(source, { copy: undefined, error });
    await cache.exclusively(() => cache.write(classId, undefined));
  }

  function later(timer: 'hints' | 'retry', ms: number, run: () => void) {
    if (stopped || timers.has(timer)) return;
    const cancel = device.after(ms, () => {
      timers.delete(timer);
      run();
    });
    timers.set(timer, cancel);
  }

  /** Gives each watched range that no recent copy covers a source of its own, and drops those that nobody watches. */
  function followWatchers() {
    const keys = new Set<string>();
    for (const { classId, range } of watched) {
      if (recentFor(classId, range)) continue;
      const key = rangeKey(classId, range);
      keys.add(key);
      if (!sources.has(key)) sources.set(key, newSource(classId, range));
    }
    for (const [key, source] of sources) if (source.range && !keys.has(key)) sources.delete(key);
  }

  function fetchWhatIsDue() {
    if (stopped || loading > 0) return;
    followWatchers();
    const onScreen = new Set([...watched].map((each) => each.classId));
    const all = [...sources.values()].sort((a, b) => Number(onScreen.has(b.classId)) - Number(onScreen.has(a.classId)));
    let free = PARALLEL_READS - all.filter((source) => source.fetching).length;
    for (const source of all) {
      const needed = source.due || (source.error === undefined && isBehind(source) && !awaitsReply());
      if (needed && !source.fetching && (source.range || free-- > 0)) void read(source);
    }
    onChange();
  }

  function refresh(wanted: (source: Source) => boolean = () => true) {
    for (const source of sources.values()) if (wanted(source)) source.due = true;
    fetchWhatIsDue();
  }

  const checkSoon = () => later('hints', GATHER_HINTS_MS, fetchWhatIsDue);

  async function reload(classId: string) {
    const recent = sources.get(classId);
    if (recent) await update(recent);
    checkSoon();
  }

  return {
    prefix: cache.prefix,
    refresh,
    reload,
    checkSoon,
    copies: () => [...sources.values()].flatMap((source) => source.copy ?? []),
    /** Gives a way to find the source for some days, as it is at this moment. */
    snapshot() {
      const held = new Map([...sources].map(([key, source]) => [key, { ...source }]));
      return (classId: string, range: DateRange) =>
        recentFor(classId, range, held) ?? held.get(rangeKey(classId, range));
    },

    /** Caches these classes, and wipes every other. */
    async setClasses(visible: VisibleClass[]) {
      classes = visible.filter((each) => !each.archived);
      for (const [key, { classId, range }] of sources) {
        if (!(range ? visible : classes).some((each) => each.id === classId)) sources.delete(key);
      }
      const added = classes.filter((each) => !sources.get(each.id)?.copy);
      for (const { id } of added) sources.set(id, newSource(id));
      loading += 1;
      const pruned = cache.exclusively(async () => {
        if (!stopped) await cache.keepOnly([...sources.keys()], true);
      });
      await Promise.allSettled([pruned, ...added.map((each) => reload(each.id))]);
      loading -= 1;
      fetchWhatIsDue();
    },

    watch(classId: string, range: DateRange) {
      const watcher = { classId, range };
      watched.add(watcher);
      fetchWhatIsDue();
      return () => {
        watched.delete(watcher);
        checkSoon();
      };
    },

    hint(classId: string, version: number) {
      for (const source of sourcesOf(classId)) source.heard = Math.max(source.heard, version);
      checkSoon();
    },

    async takeReply(reply: EditReply, editedClassId: string | null) {
      for (const [classId, version] of Object.entries(reply.versions)) {
        for (const source of sourcesOf(classId)) {
          source.floor = Math.max(source.floor, version);
          await update(source, () => {
            const next = source.copy && withReply(source.copy, reply, classId === editedClassId, device.now());
            return next === source.copy ? undefined : next;
          });
        }
      }
    },

    async stop(wipe: boolean) {
      stopped = true;
      timers.forEach((cancel) => cancel());
      if (wipe) await cache.exclusively(() => cache.keepOnly([], false));
    },
  };
}
