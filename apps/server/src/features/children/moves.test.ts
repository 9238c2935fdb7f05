import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { reportsApi } from '@rollbook/core/reports/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const server = useTestServer();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

async function twoClasses(children = 1) {
  const oaks = await server.daycare({ children });
  const { call, attempt } = oaks.manager;
  const child = oaks.children[0];
  const childIds = oaks.children.map(({ id }) => id);
  return {
    ...oaks,
    child,
    childIds,
    owls: await oaks.addClass('Owls'),
    move: (group, from, ids = childIds) =>
      attempt(childrenApi.move, { body: { childIds: ids, classId: group?.id ?? null, from } }),
    mark: ({ id: classId }, date, status, reason?) =>
      call(attendanceApi.edit, {
        body: {
          id: randomUUID(),
          deviceId: 'tablet',
          kind: 'mark',
          classId,
          date,
          marks: [{ childId: child.id, status, reason, base: null }],
        },
      }),
    listed: async ({ id }, date?) => (await call(childrenApi.list, { query: { classId: id, date } })).items.length,
    recorded: async ({ id }) =>
      (await call(attendanceApi.records, { query: { classId: id, ...MARCH } })).items.map(({ date }) => date),
    figures: async ({ id }) =>
      (await call(reportsApi.attendance, { query: MARCH })).items.find((row) => row.classId === id),
    enrolments: async (who = oaks.manager) =>
      (await who.call(childrenApi.get, { params: { id: child.id } })).enrolments,
    leavers: async ({ id }) => (await call(childrenApi.leavers, { params: { id } })).items,
    archive: ({ id }, archived = true) => attempt(classesApi.update, { params: { id }, body: { archived } }),
  };
}

it("keeps the old class's days and rate after a move, and after archiving it", async () => {
  const { bees, owls, mark, move, figures, listed, archive } = await twoClasses();
  server.setNow('2027-03-08T08:00:00Z');
  for (const day of [1, 2, 3, 4]) await mark(bees, `2027-03-0${day}`, 'present');
  await mark(bees, '2027-03-05', 'absent', 'sick');

  expect((await move(owls, '2027-03-08')).body.items).toMatchObject([{ classId: owls.id }]);
  await mark(owls, '2027-03-08', 'present');
  expect((await archive(bees)).body.archived).toBe(true);

  expect(await figures(bees)).toMatchObject({ present: 4, absent: 1, rate: 0.8 });
  expect(await figures(owls)).toMatchObject({ present: 1, absent: 0, rate: 1 });
  expect([
    await listed(bees, '2027-03-07'),
    await listed(bees),
    await listed(owls, '2027-03-07'),
    await listed(owls),
  ]).toEqual([1, 0, 0, 1]);
});

it.each(['a move', 'leaving'])('keeps earlier days and every mark when %s is dated back', async (kind) => {
  const { bees, owls, child, parentOf, mark, move, figures, recorded } = await twoClasses();
  await (
    await parentOf(child)
  ).call(requestsApi.parentCreate, {
    body: { childId: child.id, from: '2027-03-02', to: '2027-03-03', reason: 'sick' },
  });
  server.setNow('2027-03-08T08:00:00Z');
  await mark(bees, '2027-03-04', 'present');
  await move(kind === 'leaving' ? null : owls, '2027-03-03');
  expect(await recorded(bees)).toEqual(['2027-03-02', '2027-03-03', '2027-03-04']);
  expect(await figures(bees)).toMatchObject({ present: 1, absent: 2 });
  expect(await recorded(owls)).toEqual([]);
});

it('takes future requests along, and drops their days after leaving', async () => {
  const { bees, owls, child, parentOf, move, recorded } = await twoClasses();
  await (
    await parentOf(child)
  ).call(requestsApi.parentCreate, {
    body: { childId: child.id, from: '2027-03-05', to: '2027-03-09', reason: 'holiday' },
  });
  await move(owls, '2027-03-08');
  expect([await recorded(bees), await recorded(owls)]).toEqual([['2027-03-05'], ['2027-03-08', '2027-03-09']]);
  await move(null, '2027-03-09');
  expect(await recorded(owls)).toEqual(['2027-03-08']);
  await move(bees, '2027-03-08');
  expect([await recorded(bees), await recorded(owls)]).toEqual([['2027-03-05', '2027-03-08'], []]);
});

it('lets several children leave, lists them, and brings one back', async () => {
  const { bees, child, childIds, manager, move, leavers, enrolments } = await twoClasses(3);
  await move(null, '2027-03-02');
  expect(await leavers(bees)).toEqual([]);
  await move(null, '2027-02-01', [...childIds, child.id]);
  expect((await leavers(bees)).map(({ lastDay }) => lastDay)).toEqual(Array(3).fill('2027-01-31'));

  await move(bees, '2027-03-01', [child.id]);
  expect(await leavers(bees)).toHaveLength(2);
  expect((await manager.call(classesApi.list)).items[0].childCount).toBe(1);
  expect(await enrolments()).toEqual([
    { classId: bees.id, from: '2026-09-01', to: '2027-01-31' },
    { classId: bees.id, from: '2027-03-01', to: null },
  ]);
});

it('keeps within reach a child who left before the first day', async () => {
  const { bees, child, move, leavers } = await twoClasses();
  await move(null, '2026-08-01');
  expect(await leavers(bees)).toMatchObject([{ id: child.id, lastDay: null }]);
});

it('corrects a start date within the first class, and shows a teacher only her part', async () => {
  const { bees, owls, child, manager, move, enrolments, addTeacher } = await twoClasses();
  await move(owls, '2027-03-08');
  const start = (startsOn) =>
    manager.attempt(childrenApi.update, { params: { id: child.id }, body: { ...child, classId: undefined, startsOn } });
  expect((await start('2027-03-08')).body.fields).toEqual({ startsOn: 'startsAfterEnd' });
  await start('2026-10-01');
  expect(await enrolments(await addTeacher())).toEqual([{ classId: bees.id, from: '2026-10-01', to: '2027-03-07' }]);
});

it('moves nobody when one child or the class is not ours', async () => {
  const { owls, child, move, enrolments } = await twoClasses();
  const other = await twoClasses();
  const before = await enrolments();
  expect((await move(owls, '2027-03-01', [child.id, other.child.id])).status).toBe(403);
  expect((await move(other.owls, '2027-03-01')).status).toBe(403);
  expect(await enrolments()).toEqual(before);
});

it('never has a child in an archived class', async () => {
  const { bees, owls, child, manager, move, archive } = await twoClasses();
  expect((await archive(bees)).body.code).toBe('classNotEmpty');
  await archive(owls);
  expect((await move(owls, '2027-04-01')).body.code).toBe('classArchived');
  const body = { ...child, id: undefined, classId: owls.id };
  expect((await manager.attempt(childrenApi.create, { body })).body.code).toBe('classArchived');
  await archive(owls, false);
  const racing = await Promise.all([move(owls, '2027-04-01'), archive(owls)]);
  expect(racing.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('never overlaps enrolments when moves arrive together', async () => {
  const { bees, owls, move, listed } = await twoClasses(2);
  const days = ['2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05'];
  const answers = await Promise.all(days.map((from, index) => move(index % 2 ? bees : owls, from)));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  for (const day of days) expect((await listed(bees, day)) + (await listed(owls, day))).toBe(2);
});
