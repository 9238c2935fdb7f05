import { countsOf } from '@rollbook/core/attendance/records';
import { dayList, tallyOf } from '@rollbook/core/attendance/register/day-list';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { REASONS } from '@rollbook/core/attendance/schema';
import { classesApi } from '@rollbook/core/classes/api';
import { reportsApi } from '@rollbook/core/reports/api';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { absent, march, present, registerWorld } from '#testing/attendance';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

it('leaves past days with the old class after a move, archived or not', async () => {
  const { tablet, children, addClass, move, rates, manager, bees } = await registerWorld(server, { children: 1 });
  const [[child], owls] = [children, await addClass('Owls')];
  server.setNow('2027-03-08T08:00:00Z');
  for (const day of [1, 2, 3, 4]) await tablet.fill(children, { date: march(day) });
  await tablet.mark([absent(child, 'sick')], { date: march(5) });
  await move(child, owls.id, 8);
  expect(await rates({}, owls.id)).toMatchObject({ present: 0, rate: null });
  await tablet.mark([present(child)], { date: march(8), classId: owls.id });
  await manager.call(classesApi.update, { params: { id: bees.id }, body: { ...bees, archived: true } });

  expect(await rates()).toMatchObject({ present: 4, absent: 1, rate: 0.8, archived: true });
  expect(await rates({}, owls.id)).toMatchObject({ present: 1, absent: 0, rate: 1 });
  expect((await manager.call(reportsApi.attendance)).total).toMatchObject({ present: 5, absent: 1, rate: 5 / 6 });
});

it('leaves out approved holidays only, ends today, and rates lessons apart', async () => {
  const { tablet, children, phone, rates, addSlot } = await registerWorld(server, { children: 4 });
  await phone(children[0], 1, 5, 'holiday', true);
  await phone(children[1], 1, 5, 'holiday');
  await tablet.fill(children);
  await tablet.mark([present(children[2])], { slotId: await addSlot(1) });
  const lessons = { present: 1, absent: 1, excluded: 1, rate: 0.5 };
  expect(await rates({ from: '2020-01-01' })).toMatchObject({
    present: 2,
    absent: 1,
    excluded: 1,
    rate: 2 / 3,
    lessons,
  });
  expect(await rates({ to: march(31) })).toMatchObject({ present: 2, absent: 5, excluded: 5, lessons });
});

it('stays while attendance or reports is on, and bounds its period', async () => {
  const { manager, institution, db } = await registerWorld(server, { children: 0 });
  const statusOf = async (query = {}) => (await manager.attempt(reportsApi.attendance, { query })).status;
  expect([await statusOf({ from: '1990-01-01' }), await statusOf({ from: march(2), to: march(1) })]).toEqual([
    422, 422,
  ]);
  for (const [modules, status] of [
    [['attendance'], 200],
    [['reports'], 200],
    [['chat'], 403],
  ]) {
    const enabledModules = JSON.stringify(modules);
    await db.unscoped.updateTable('institutions').set({ enabledModules }).where('id', '=', institution.id).execute();
    expect(await statusOf()).toBe(status);
  }
});

it('agrees with the records and with the registers after any mix of marks, requests and moves', async () => {
  const world = await registerWorld(server, { children: 4 });
  const { tablet, children, manager, bees } = world;
  const classes = [bees, await world.addClass('Owls')];
  const slots = [await world.addSlot(1, classes[0].id), await world.addSlot(1, classes[1].id)];
  server.setNow('2027-03-08T08:00:00Z');
  const step = fc.record({
    kind: fc.constantFrom('mark', 'mark', 'mark', 'mark', 'lesson', 'lesson', 'ask', 'ask', 'decide', 'move'),
    child: fc.constantFrom(...children),
    side: fc.nat(1),
    day: fc.constantFrom(1, 1, 2, 5, 8),
    status: fc.constantFrom('present', 'absent', 'absent', null),
    reason: fc.constantFrom('holiday', ...REASONS),
    approve: fc.boolean(),
  });

  for (const [n, { kind, child, side, day, status, reason, approve }] of fc
    .sample(step, { seed: 7, numRuns: 160 })
    .entries()) {
    const [classId, marks] = [classes[side].id, [{ childId: child.id, status, reason }]];
    if (kind === 'mark') await tablet.mark(marks, { classId, date: march(day) });
    if (kind === 'lesson') await tablet.mark(marks, { classId, date: march(day < 5 ? 1 : 8), slotId: slots[side] });
    if (kind === 'move') await world.move(child, classId, day);
    if (kind === 'ask') {
      await manager.attempt(requestsApi.create, {
        body: { ...world.asking(child, day, day + side, reason), approveNow: approve },
      });
    }
    const [request] = kind === 'decide' ? await world.requests({ childId: child.id }) : [];
    if (request) await tablet.decide(request, approve ? 'approved' : 'rejected', { seen: request.approval });
    if (n % 10 < 9) continue;

    for (const { id } of classes) {
      const [records, register, rates] = await Promise.all([
        world.records(1, 8, id),
        world.register(1, 8, id),
        world.rates({}, id),
      ]);
      expect(rates).toMatchObject(countsOf(records.filter((record) => !record.slotId)));
      expect(rates.lessons).toMatchObject(countsOf(records.filter((record) => record.slotId)));
      const ownRows = dayList(register, march(day)).filter(({ mark }) => !mark?.status || mark.classId === id);
      const ofDay = records.filter((record) => !record.slotId && record.date === march(day));
      const { notMarked: _, ...tally } = tallyOf(ownRows);
      expect(tallyOf(ofDay.map((standing) => ({ standing })))).toMatchObject(tally);
    }
  }
});
