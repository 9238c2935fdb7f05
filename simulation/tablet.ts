import { createEngine, type Engine } from '../apps/staff/src/features/attendance/sync/engine/engine';
import type { Device } from '../apps/staff/src/services/queue/device';
import { connect } from './network';
import { DAYS, START } from './school';
import type { World } from './world';

export const CACHE = 'cache/';
const DAY = 86_400_000;
const never = () => new Promise<never>(() => {});

export interface Tab {
  tablet: Tablet;
  user: any;
  engine: Engine;
  /** False once the process is killed: nothing that it asked for comes back. */
  alive: boolean;
  sending: boolean;
  changed: boolean;
  /** The ids for the edits being submitted, so that the oracle knows each before it is on disk. */
  editIds: string[];
}

export type Tablet = ReturnType<typeof createTablet>;

/** One device: its disk, its locks, and the tabs that run the real engine on them. */
export function createTablet(world: World, firstUser) {
  const { time } = world;
  const disk = new Map<string, { text: string; at: number }>();
  const locks = new Map<string, { tab: Tab; grant: () => void }[]>();
  const skew = time.chance(0.3) ? time.pick([-3, 3]) * DAY : 0;
  const used = () => [...disk.values()].reduce((sum, { text }) => sum + text.length, 0);

  function leaveLock(name: string, leaves: (claim) => boolean) {
    const [holder] = locks.get(name);
    locks.set(
      name,
      locks.get(name).filter((claim) => !leaves(claim)),
    );
    if (leaves(holder)) locks.get(name)[0]?.grant();
    if (locks.get(name).length === 0) locks.delete(name);
  }

  function kill(tab: Tab) {
    tab.alive = false;
    for (const name of [...locks.keys()]) leaveLock(name, (claim) => claim.tab === tab);
    if (!tablet.tabs.includes(tab)) return;
    tablet.tabs = tablet.tabs.filter((each) => each !== tab);
    time.after(time.upTo(4000), () => tablet.tabs.length === 0 && tablet.open());
  }

  function deviceOf(tab: Tab): Device {
    async function access<Result>(work: () => Result) {
      if (time.chance(0.1)) await time.wait(time.upTo(40));
      const result = tab.alive && work();
      return tab.alive ? (result as Result) : never();
    }

    const write = (key: string, change: () => void) =>
      access(() => {
        const moment = world.killsAtWrite();
        if (moment === 'before') return kill(tab);
        change();
        for (const other of tablet.tabs) {
          if (other !== tab) time.after(time.upTo(50), () => void (other.alive && other.engine.storageChanged(key)));
        }
        if (moment === 'after') kill(tab);
      });

    return {
      cachePrefix: CACHE,
      newId: () => tab.editIds.shift() ?? time.newId(),
      now: () => new Date(START + time.now() + skew),
      after: (ms, run) => time.after(ms, () => tab.alive && run()),
      disk: {
        keys: () => access(() => [...disk.keys()]),
        get: (key) => access(() => disk.get(key)?.text ?? null),
        remove: (key) => write(key, () => disk.delete(key)),
        set: (key, text) =>
          write(key, () => {
            const growth = text.length - (disk.get(key)?.text.length ?? 0);
            if (growth > 0 && used() + growth > tablet.capacity) throw new Error('QuotaExceededError');
            disk.set(key, { text, at: time.now() });
          }),
      },
      async lock(name, work) {
        if (!tab.alive) return never();
        const claim = { tab, grant: undefined };
        await new Promise<void>((grant) => {
          claim.grant = grant;
          locks.set(name, [...(locks.get(name) ?? []), claim]);
          if (locks.get(name).length === 1) grant();
        });
        return work().finally(() => tab.alive && leaveLock(name, (each) => each === claim));
      },
    };
  }

  function tellClasses(tab: Tab) {
    const classes = [...world.access.get(tab.user)];
    void tab.engine.setClasses(
      classes.map((id) => ({ id, timeZone: 'Europe/Prague', childCount: 3, archived: false })),
    );
  }

  const tablet = {
    disk,
    kill,
    used,
    user: firstUser,
    tabs: [] as Tab[],
    offline: false,
    /** It speaks to the server as release 0.1.0 did. */
    isOld: time.chance(0.15),
    /** A proxy on its way refuses larger batches. */
    mostEdits: time.pick([2, Infinity, Infinity]),
    capacity: Infinity,
    /** The day that the device takes for today. */
    today: new Date(START + skew).toISOString().slice(0, 10),

    open() {
      if (!tablet.user) return;
      const tab = { tablet, user: tablet.user, alive: true, sending: false, changed: false, editIds: [] } as Tab;
      const parts = { device: deviceOf(tab), transport: connect(world, tab), userId: tab.user.userId };
      tab.engine = createEngine({
        ...parts,
        ...world.broken.parts?.(parts, world),
        onChange: () => (tab.changed = true),
      });
      tablet.tabs.push(tab);
      tellClasses(tab);
      const [classId] = world.access.get(tab.user);
      if (classId && time.chance(0.3)) tab.engine.watch([classId], { from: DAYS.longAgo, to: DAYS.longAgo });
    },

    /** The socket has reconnected, or the app has come to the front. */
    resume() {
      for (const tab of tablet.tabs) {
        tellClasses(tab);
        tab.engine.resume();
      }
    },

    /** Calls that are under way run on, as they do in the app. */
    signOut() {
      const leaving = tablet.tabs;
      Object.assign(tablet, { user: undefined, tabs: [] });
      return Promise.all(leaving.map((tab) => tab.engine.stop({ wipeCache: true })));
    },
  };
  return tablet;
}
