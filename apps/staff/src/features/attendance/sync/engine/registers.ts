import type { Wanted } from '@rollbook/core/attendance/sync/api';
import { addDays, dateIn, latest, type DateRange } from '@rollbook/core/shared/dates';
import { ApiError } from '@/src/services/api-error';
import type { Device } from '@/src/services/queue/device';
import { createRetries } from '@/src/services/queue/retries';
import { createCache } from './cache';
import { allowanceOf, DAYS_KEPT, hasFormerGuests, pack, withChanges } from './copy';
import type { Copy, ReadChanges, SyncReply } from './stored';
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
  /** When the server last confirmed the copy. */
  checkedAt?: string;
  /** The server must be asked about it, whatever its version. */
  due: boolean;
  /** The newest version that the server has announced since it was last asked. */
  heard: number;
  fetching: boolean;
}

interface Options {
  device: Device;
  userId: string;
  /** Makes one call, with no edits. */
  read: (wanted: Wanted[]) => Promise<SyncReply>;
  /** Edits are on their way, and their reply may make a read needless. */
  awaitsReply: () => boolean;
  onChange: () => void;
}

const SOURCES_PER_CHECK = 200;
const FULL_COPIES_PER_CALL = 50;
/** With more classes than this, today's lists are fetched before the earlier days, and hints are gathered for longer. */
const FEW_CLASSES = 4;
const GATHER_HINTS_MS = { few: 150, many: 1000 };
/** A device that has lagged for this long says so. */
const LAG_SHOWN_MS = 2500;
/** A copy that has not changed is stored again after this long, for the sake of its time. */
const RESTAMP_MS = 60 * 60_000;

const newSource = (classId: string, range?: DateRange): Source => ({
  classId,
  range,
  due: true,
  heard: 0,
  fetching: false,
});
const rangeKey = (classId: string, { from, to }: DateRange) => `${classId}/${from}/${to}`;
const isStale = ({ copy, due, heard }: Source) => due || heard > (copy?.register.version ?? 0);

/** Keeps the server's copy of every class current, in memory and on disk. */
export function createRegisters({ device, userId, read, awaitsReply, onChange }: Options) {
  const cache = createCache(device, userId);
  const sources = new Map<string, Source>();
  const watched = new Set<{ classId: string; range: DateRange }>();
  const timers = new Map<'hints' | 'lag', () => void>();
  let classes: VisibleClass[] = [];
  const retries = createRetries(device, readWhatIsDue);
  let loading = 0;
  let reading = false;
  let lagging = false;
  let stopped = false;

  const all = () => [...sources.values()];
  const isCurrent = (source: Source) =>
    !stopped && sources.get(source.range ? rangeKey(source.classId, source.range) : source.classId) === source;
  const classOf = (classId: string) => classes.find((each) => each.id === classId);
  const timeZoneOf = (classId: string) => classOf(classId)?.timeZone ?? 'UTC';
  const todayAt = (classId: string) => dateIn(timeZoneOf(classId), device.now());
  const firstKeptDay = (classId: string) => addDays(todayAt(classId), -DAYS_KEPT);
  const lacksEarlierDays = ({ range, copy, classId }: Source) =>
    !range && copy !== undefined && copy.register.from > firstKeptDay(classId);

  function later(timer: 'hints' | 'lag', ms: number, run: () => void) {
    if (stopped || timers.has(timer)) return;
    timers.set(
      timer,
      device.after(ms, () => {
        timers.delete(timer);
        run();
      }),
    );
  }

  function restartLag() {
    timers.get('lag')?.();
    timers.delete('lag');
  }

  /** Nobody can mark a future day, so the recent copy answers for every day from its first. */
  function recentFor(classId: string, range: DateRange, among = sources) {
    const recent = among.get(classId);
    if (!recent) return undefined;
    if (recent.copy && range.from >= recent.copy.register.from) return recent;
    // Its earlier days are still to come.
    return range.from >= firstKeptDay(classId) ? { ...recent, copy: undefined } : undefined;
  }

  function wantedOf({ classId, range, copy }: Source, withEarlierDays: boolean): Wanted {
    const version =
      copy?.format === 2 && !hasFormerGuests(copy.register, todayAt(classId)) ? copy.register.version : undefined;
    if (range) return { classId, ...range, version };
    const [first, heldFrom] = [firstKeptDay(classId), copy?.register.from ?? todayAt(classId)];
    if (!withEarlierDays || heldFrom <= first) return { classId, from: latest([first, heldFrom]), version };
    return { classId, from: first, heldFrom, version };
  }

  function take(source: Source, copy: Copy) {
    source.copy = { ...copy, register: shareParts(source.copy?.register, copy.register) };
  }

  /** Takes in what another tab has stored. */
  async function takeStored(source: Source) {
    const stored = source.range ? undefined : await cache.readIfNew(source.classId);
    if (stored && isCurrent(source) && stored.register.version > (source.copy?.register.version ?? 0))
      take(source, stored);
  }

  async function takeChanges(source: Source, asked: Wanted, changes: ReadChanges | null) {
    if (!changes) return void (source.error = new ApiError(0, { code: 'updateApp' }));
    if (changes.kind === 'forbidden') {
      Object.assign(source, { copy: undefined, error: new ApiError(403, { code: 'forbidden' }) });
      return cache.write(source.classId, undefined);
    }
    await takeStored(source);
    if (!isCurrent(source)) return;
    const before = source.copy;
    const register = withChanges(before?.register, asked, changes);
    if (!register) return void (source.due = true);
    const syncedAt = device.now().toISOString();
    Object.assign(source, { error: undefined, checkedAt: syncedAt });
    if (register === before?.register && Date.parse(syncedAt) - Date.parse(before.syncedAt) < RESTAMP_MS) return;
    const copy = { format: register === before?.register ? before.format : 2, register, syncedAt } as const;
    take(source, copy);
    if (source.range) return;
    const size = allowanceOf(classOf(source.classId)?.childCount ?? 0, classes);
    await cache.write(source.classId, pack(copy, size, todayAt(source.classId)));
  }

  /** Makes a call that asks about these sources, and resolves once its changes are in memory and on disk. */
  async function ask(asked: Source[], withEarlierDays: boolean, call: Options['read']): Promise<SyncReply> {
    const questions = asked.map((source) => ({
      source,
      wanted: wantedOf(source, withEarlierDays),
      wasStale: isStale(source),
    }));
    for (const source of asked) Object.assign(source, { due: false, heard: 0, fetching: true });
    try {
      const reply = await call(questions.map(({ wanted }) => wanted));
      await cache.exclusively(async () => {
        for (const [index, { source, wanted }] of questions.entries())
          if (isCurrent(source)) await takeChanges(source, wanted, reply.changes[index] ?? null);
      });
      return reply;
    } catch (error) {
      for (const { source, wasStale } of questions)
        if (wasStale || withEarlierDays) Object.assign(source, { error, due: true });
      throw error;
    } finally {
      for (const source of asked) source.fetching = false;
      onChange();
    }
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

  /** What one call should ask about: the screen's classes first, then today's lists, then earlier days. */
  function nextToRead() {
    const onScreen = new Set([...watched].map((each) => each.classId));
    const stale = all()
      .filter((source) => isStale(source) && (source.due || !awaitsReply()))
      .sort((a, b) => Number(onScreen.has(b.classId)) - Number(onScreen.has(a.classId)));
    let room = FULL_COPIES_PER_CALL;
    const some = stale.filter((source) => source.copy?.format === 2 || room-- > 0).slice(0, SOURCES_PER_CHECK);
    if (some.length > 0) return { some, withEarlierDays: classes.length <= FEW_CLASSES };
    const short = all().filter((source) => lacksEarlierDays(source) && !source.error);
    return { some: short.slice(0, FULL_COPIES_PER_CALL), withEarlierDays: true };
  }

  function followLag() {
    if (reading || all().some(isStale))
      return later('lag', LAG_SHOWN_MS, () => {
        lagging = true;
        onChange();
      });
    restartLag();
    lagging = false;
  }

  function readWhatIsDue() {
    if (stopped || loading > 0) return;
    followWatchers();
    const { some, withEarlierDays } = nextToRead();
    if (!reading && !retries.isWaiting() && some.length > 0) {
      reading = true;
      ask(some, withEarlierDays, read)
        .then(retries.reset, () => stopped || retries.fail())
        .finally(() => {
          reading = false;
          // Hints that came meanwhile wait for their turn, so that a busy morning costs one call a second.
          restartLag();
          lagging = retries.isWaiting();
          if (all().some((source) => source.due || lacksEarlierDays(source))) readWhatIsDue();
          else checkSoon();
        });
    }
    followLag();
    onChange();
  }

  const checkSoon = () => later('hints', GATHER_HINTS_MS[classes.length > FEW_CLASSES ? 'many' : 'few'], readWhatIsDue);

  function refresh(wanted: (source: Source) => boolean = () => true) {
    for (const source of all()) if (wanted(source)) source.due = true;
    retries.reconnected();
    readWhatIsDue();
  }

  const reload = (classIds: string[]) =>
    cache.exclusively(async () => {
      for (const source of classIds.flatMap((classId) => sources.get(classId) ?? [])) await takeStored(source);
      onChange();
    });

  return {
    prefix: cache.prefix,
    refresh,
    endWait: retries.endWait,
    reload,
    checkSoon,
    timeZoneOf,
    copies: () => all().flatMap((source) => source.copy ?? []),

    /** Makes a call that carries edits to these classes, and takes in the changes that follow from them. */
    sendWith: (classIds: ReadonlySet<string | null>, call: Options['read']) =>
      ask(
        all()
          .filter((source) => classIds.has(source.classId))
          .slice(0, SOURCES_PER_CHECK),
        false,
        call,
      ),

    snapshot() {
      const held = new Map([...sources].map(([key, source]) => [key, { ...source }]));
      return {
        /** The source for some days, as it is at this moment. */
        sourceFor: (classId: string, range: DateRange) =>
          recentFor(classId, range, held) ?? held.get(rangeKey(classId, range)),
        /** The stored copies are still being read, so a class that is missing may yet appear. */
        isLoading: loading > 0,
        /** The device knows that the server has something which it lacks. */
        isBehind: lagging || all().some(({ range, copy, error }) => !range && !copy && !error),
        lastSyncAt: all().reduce((last, source) => [last, syncTimeOf(source) ?? ''].sort()[1] ?? '', '') || null,
      };
    },

    /** Caches these classes, and wipes every other. */
    async setClasses(visible: VisibleClass[]) {
      classes = visible.filter((each) => !each.archived);
      for (const [key, { classId, range }] of sources) {
        if (!(range ? visible : classes).some((each) => each.id === classId)) sources.delete(key);
      }
      const added = classes.map(({ id }) => id).filter((id) => !sources.get(id)?.copy);
      // A source that a call is asking about must stay, or its reply would be thrown away.
      for (const id of added)
        sources.set(id, Object.assign(sources.get(id) ?? newSource(id), { due: true, error: undefined }));
      loading += 1;
      const pruned = cache.exclusively(async () => {
        if (!stopped) await cache.keepOnly([...sources.keys()], true);
      });
      await Promise.allSettled([pruned, reload(added)]);
      loading -= 1;
      readWhatIsDue();
    },

    watch(classIds: readonly string[], range: DateRange) {
      const watchers = classIds.map((classId) => ({ classId, range }));
      for (const watcher of watchers) watched.add(watcher);
      readWhatIsDue();
      return () => {
        for (const watcher of watchers) watched.delete(watcher);
        checkSoon();
      };
    },

    hint(classId: string, version: number) {
      for (const source of all()) if (source.classId === classId) source.heard = Math.max(source.heard, version);
      checkSoon();
    },

    async stop(wipe: boolean) {
      stopped = true;
      retries.endWait();
      timers.forEach((stop) => stop());
      if (wipe) await cache.exclusively(() => cache.keepOnly([], false));
    },
  };
}

/** When the server last confirmed a source's copy. */
export const syncTimeOf = ({ copy, checkedAt }: Source) => copy && (checkedAt ?? copy.syncedAt);
