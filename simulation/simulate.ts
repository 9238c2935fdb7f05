import { officeOf, teach } from './people';
import { DAYS, type School } from './school';
import { createTablet, type Tablet } from './tablet';
import { createWorld, type Options, type World } from './world';

const STEPS = 40;
/** Longer than a late request, a time-out and the longest backoff together. */
const CALM_MS = 150_000;

function switchUser(world: World, tablet: Tablet, next) {
  const { user, tabs } = tablet;
  void tablet.signOut().then(() => tabs.length > 0 && !tablet.user && world.oracle.checkWiped(tablet, user));
  world.time.after(500, () => {
    if (tablet.user) return;
    tablet.user = next;
    tablet.open();
  });
}

function mishapsOf(world: World): Record<string, (tablet: Tablet) => unknown> {
  const { time, school } = world;
  return {
    ...officeOf(world),
    signal(tablet) {
      tablet.offline = !tablet.offline;
      if (!tablet.offline) tablet.resume();
    },
    focus: (tablet) => tablet.offline || tablet.resume(),
    secondTab: (tablet) => tablet.tabs.length === 1 && tablet.open(),
    closeTab: (tablet) => tablet.tabs.length > 0 && tablet.kill(time.pick(tablet.tabs)),
    switchUser: (tablet) => tablet.user && switchUser(world, tablet, time.pick(school.teachers)),
    storage: (tablet) => (tablet.capacity = tablet.capacity < Infinity ? Infinity : 100 + time.upTo(tablet.used())),
  };
}

/** Socket events, which arrive late or, while the world is faulty, not at all. */
function relayEvents(world: World) {
  const { time, school, tablets } = world;
  school.signals.on('signal', (notice) => {
    if (!('event' in notice) || notice.event.type !== 'attendance.changed') return;
    const { classId, version } = notice.event;
    for (const tab of tablets.flatMap((tablet) => (tablet.offline ? [] : tablet.tabs))) {
      if (!world.access.get(tab.user).includes(classId) || world.strikes('network')) continue;
      time.after(time.upTo(600), () => tab.alive && tab.engine.hint(classId, version));
    }
  });
}

/** Gives the function that puts the server back to this moment, under devices that know of later changes. */
async function backUp(world: World) {
  const { school, oracle, access } = world;
  await school.backUp();
  const earlierAccess = new Map(access);
  const classes = school.children.map(({ id }) => [id, oracle.ledger.placeOn(id, DAYS.today)]);
  return async () => {
    world.count('restore');
    await school.restore();
    await world.broken.restored?.(school);
    for (const [teacher, classIds] of earlierAccess) access.set(teacher, classIds);
    for (const [childId, classId] of classes) oracle.ledger.move(childId, classId);
  };
}

/** Runs one seed: a faulty morning on three devices, then calm, in which everybody returns to each device that they used. */
export async function simulate(school: School, seed: number, options: Options = {}) {
  const world = createWorld(school, seed, options);
  const { time, oracle, tablets } = world;
  const run = (ms: number) => time.runFor(ms, oracle.checkScreens);
  await school.reset(time.now);
  relayEvents(world);
  for (const teacher of school.teachers) tablets.push(createTablet(world, teacher));
  for (const tablet of tablets) tablet.open();

  const backUpAt = time.chance(0.25) ? time.upTo(STEPS) : undefined;
  let restore: (() => Promise<void>) | undefined;
  const mishaps = Object.entries(mishapsOf(world));
  for (let step = 0; step < (options.steps ?? STEPS) && !oracle.violation(); step++) {
    await run(time.upTo(time.chance(0.03) ? 400_000 : time.pick([20, 400, 5000])));
    if (step === backUpAt) restore = await backUp(world);
    const tablet = time.pick(tablets);
    if (time.chance(0.3)) {
      const [name, happen] = time.pick(mishaps);
      world.count(name);
      await happen(tablet);
    } else if (tablet.tabs.length > 0) teach(world, time.pick(tablet.tabs));
  }

  await run(1000);
  world.faulty = false;
  for (const tablet of tablets) Object.assign(tablet, { offline: false, capacity: Infinity });
  await run(5000);
  for (const tablet of tablets) tablet.resume();
  const returning = tablets.map((tablet) =>
    school.teachers.filter((user) => user !== tablet.user && oracle.hasUsed(tablet, user)),
  );
  for (let visiting = tablets; visiting.length > 0 && !oracle.violation();) {
    await run(CALM_MS);
    for (const tablet of visiting) {
      if (tablet.tabs.length === 0) throw new Error('A device did not start again');
      for (const tab of tablet.tabs) await oracle.checkSettled(tab);
      oracle.checkWiped(tablet, tablet.user, world.access.get(tablet.user));
    }
    visiting = tablets.filter((_, index) => returning[index].length > 0);
    for (const tablet of visiting) switchUser(world, tablet, returning[tablets.indexOf(tablet)].pop());
  }
  if (restore && !oracle.violation()) {
    await restore();
    for (const tablet of tablets) tablet.resume();
    await time.runFor(CALM_MS, () => undefined);
    for (const tab of tablets.flatMap((tablet) => tablet.tabs)) await oracle.checkEqual(tab);
  }
  return { violation: oracle.violation(), counts: world.counts };
}
