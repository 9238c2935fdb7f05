import { createOracle } from './oracle';
import type { Breakage } from './safeguards';
import type { School } from './school';
import type { Tablet } from './tablet';
import { createTimeline } from './timeline';

export interface Options {
  steps?: number;
  broken?: Breakage;
  /** Kills at this one storage write, instead of at random ones. */
  killAt?: { write: number; moment: 'before' | 'after' };
}

export type World = ReturnType<typeof createWorld>;

/** What one seed's parts share. Each seed draws its own fault rates, so that calm and stormy runs both occur. */
export function createWorld(school: School, seed: number, { broken = {}, killAt }: Options) {
  const time = createTimeline(seed);
  const rates = { network: time.pick([0.02, 0.15, 0.4]), kill: time.pick([0, 0.01, 0.04]) };
  const counts: Record<string, number> = {};

  const world = {
    time,
    school,
    broken,
    counts,
    oracle: undefined as ReturnType<typeof createOracle>,
    tablets: [] as Tablet[],
    /** The classes of each teacher, as the manager last set them. */
    access: new Map<any, string[]>(school.teachers.map((teacher) => [teacher, teacher.classIds])),
    faulty: true,
    count: (name: string) => void (counts[name] = (counts[name] ?? 0) + 1),
    strikes: (kind: keyof typeof rates) => world.faulty && time.chance(rates[kind]),

    killsAtWrite() {
      if (!world.faulty) return undefined;
      world.count('write');
      if (killAt ? counts.write !== killAt.write : !world.strikes('kill')) return undefined;
      world.count('kill');
      return killAt?.moment ?? time.pick(['before', 'after'] as const);
    },
  };
  world.oracle = createOracle(world);
  return world;
}
