import { setImmediate } from 'node:timers/promises';

/** Seeded chance and virtual time. Between two events every promise that can settle does. */
export function createTimeline(seed: number) {
  const events: { at: number; run?: () => unknown }[] = [];
  let state = Math.imul(seed, 0x9e3779b9);
  let now = 0;
  let ids = 0;

  // Mulberry32.
  function random() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  const upTo = (limit: number) => Math.floor(random() * limit);

  function after(ms: number, run: () => unknown) {
    const event = { at: now + ms, run };
    events.splice(events.findLastIndex((each) => each.at <= event.at) + 1, 0, event);
    return () => void (event.run = undefined);
  }

  return {
    after,
    upTo,
    now: () => now,
    chance: (probability: number) => random() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[upTo(items.length)],
    wait: (ms: number) => new Promise<void>((resolve) => after(ms, resolve)),
    /** Their order says nothing about their age, as with real ones. */
    newId: () =>
      `${upTo(2 ** 32)
        .toString(16)
        .padStart(8, '0')}-0000-4000-8000-${String(++ids).padStart(12, '0')}`,

    async runFor(ms: number, afterEach: () => void) {
      const end = now + ms;
      await setImmediate();
      while (events.length > 0 && events[0].at <= end) {
        const { at, run } = events.shift();
        if (!run) continue;
        now = at;
        await run();
        await setImmediate();
        afterEach();
      }
      now = end;
    },
  };
}
