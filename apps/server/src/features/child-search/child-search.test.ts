import { childrenApi } from '@rollbook/core/children/api';
import { directoryApi } from '@rollbook/core/child-search/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

it("names the children of the caller's classes, and not the class that one has moved on to", async () => {
  const { manager, bees, children, addClass, addChild, addTeacher } = await server.daycare({ children: 2 });
  const owls = await addClass('Owls');
  await addChild(owls.id, { firstName: 'Olga' });
  const teacher = await addTeacher([bees.id]);
  server.setNow('2027-03-10T08:00:00Z');
  await manager.call(childrenApi.move, { body: { childIds: [children[1].id], classId: owls.id, from: '2027-03-08' } });
  const classesOf = async (who) =>
    Object.fromEntries((await who.call(directoryApi.list)).items.map((child) => [child.firstName, child.classId]));
  expect(await classesOf(teacher)).toEqual({ Anna: bees.id, Bence: null });
  expect(await classesOf(manager)).toEqual({ Anna: bees.id, Bence: owls.id, Olga: owls.id });
});
