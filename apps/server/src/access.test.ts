import { beforeAll, describe, expect, it } from 'vitest';
import { signUp } from '#testing/daycare';
import { useTestServer } from '#testing/harness';
import { routes } from './server';

/*
 * Walks every route with every kind of caller who must be kept out. Each feature lists its routes in a `*.access.ts`
 * file, as `{ endpoint, role, input?, own? }`:
 * - `role` is who may call. It is written out there, so that loosening a route's declaration fails this test.
 * - `input(world)` makes a valid request about the class Bees or one of its families, creating what it needs.
 * - `own: true` says that the route names no record and answers anyone with her own data. Such an answer must then
 *   hold no trace of Bees, nor of Little Oaks for an outsider.
 */
const entries = Object.values<any>(import.meta.glob('./**/*.access.ts', { eager: true })).flatMap(
  (file) => file.access,
);
const nameOf = ({ endpoint }) => `${endpoint.method} ${endpoint.path}`;
const guarded = routes.filter(({ endpoint }) => endpoint.access !== 'public');

const server = useTestServer();
let world, strangers;

beforeAll(async () => {
  const [oaks, elsewhere] = await Promise.all([server.daycare(), server.daycare()]);
  const owls = await oaks.addClass('Owls');
  world = { ...oaks, server, owls, teacher: await oaks.addTeacher(), parent: await oaks.parentOf(oaks.children[0]) };
  strangers = {
    newcomer: await signUp(server.url),
    otherTeacher: await oaks.addTeacher([owls.id]),
    otherParent: await oaks.parentOf(await oaks.addChild(owls.id)),
    outsideManager: elsewhere.manager,
    outsideParent: await elsewhere.parentOf(elsewhere.children[0]),
  };
});

it('has an entry for every route that is not public', () => {
  expect(entries.map(nameOf).sort()).toEqual(guarded.map(nameOf).sort());
});

describe.each(entries.map((entry) => [nameOf(entry), entry]))('%s', (_, { endpoint, role, input, own }) => {
  it('admits only those whom it is for', async () => {
    const request = await input?.(world);
    const status = async (caller) => (await caller.attempt(endpoint, request)).status;

    async function expectKeptOut(caller, secrets) {
      const answer = await caller.attempt(endpoint, request);
      if (!own) expect([403, 404], JSON.stringify(answer.body)).toContain(answer.status);
      // A teacher is told the bare names of the location's other classes, to hand children over to them.
      const told = JSON.stringify(answer.body, (key, value) =>
        key === 'otherClasses' && caller === strangers.otherTeacher ? undefined : value,
      );
      for (const secret of secrets) expect(told).not.toContain(secret);
    }
    const ofBees = [world.bees.id, ...world.children.flatMap((child) => [child.id, ...child.parentIds])];
    const ofOaks = [...ofBees, world.institution.id, world.location.id, world.teacher.memberId];

    expect(await status(server.anonymous)).toBe(401);
    if (role === 'parent') {
      expect(await status(world.manager)).toBe(401);
      await expectKeptOut(strangers.otherParent, ofBees);
      await expectKeptOut(strangers.outsideParent, ofOaks);
    } else {
      expect(await status(world.parent)).toBe(401);
      if (role !== 'account') expect(await status(strangers.newcomer)).toBe(403);
      if (role === 'manager') expect(await status(world.teacher)).toBe(403);
      else await expectKeptOut(strangers.otherTeacher, ofBees);
      await expectKeptOut(strangers.outsideManager, ofOaks);
    }

    // The same request works for its rightful caller, so the refusals above were about access and nothing else.
    if (role === 'account') return;
    const rightful = { staff: world.teacher, manager: world.manager, parent: world.parent }[role];
    await rightful.call(endpoint, request);
  });
});
