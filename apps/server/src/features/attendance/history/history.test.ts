import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { historyApi } from '@rollbook/core/attendance/history/api';
import { monthSheet } from '@rollbook/core/attendance/month-sheet/sheet';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { reportsApi } from '@rollbook/core/reports/api';
import { eachDay, monthOf } from '@rollbook/core/shared/dates';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const server = useTestServer();
const MARCH = monthOf('2027-03-01');

const mark = (who, group, child, date, reason?) =>
  who.call(attendanceApi.edit, {
    body: {
      id: randomUUID(),
      deviceId: 'tablet',
      kind: 'mark',
      classId: group.id,
      date,
      marks: [{ childId: child.id, status: reason ? 'absent' : 'present', reason }],
    },
  });

/** On 10 March: four days present and one sick in Bees, then Owls from the 8th with a holiday from the 10th to the 12th. */
async function afterAMove() {
  const oaks = await server.daycare({ children: 1 });
  const {
    manager,
    bees,
    location,
    children: [child],
  } = oaks;
  const owls = await oaks.addClass('Owls');
  const [ofBees, ofOwls] = [await oaks.addTeacher([bees.id], 'Bára'), await oaks.addTeacher([owls.id], 'Olga')];
  server.setNow('2027-03-10T08:00:00Z');
  for (const date of eachDay({ from: '2027-03-01', to: '2027-03-04' })) await mark(ofBees, bees, child, date);
  await mark(ofBees, bees, child, '2027-03-05', 'sick');
  await manager.call(childrenApi.move, { body: { childIds: [child.id], classId: owls.id, from: '2027-03-08' } });
  await mark(ofOwls, owls, child, '2027-03-08');
  await manager.call(closuresApi.create, {
    body: { locationId: location.id, from: '2027-03-15', to: '2027-03-15', name: 'Spring day' },
  });
  const parent = await oaks.parentOf(child);
  const asked = await parent.call(requestsApi.parentCreate, {
    body: { childId: child.id, from: '2027-03-10', to: '2027-03-12', reason: 'holiday' },
  });
  await ofOwls.call(attendanceApi.edit, {
    body: { id: randomUUID(), deviceId: 'tablet', kind: 'decide', requestId: asked.id, approval: 'approved' },
  });
  return { manager, bees, owls, child, ofBees, ofOwls };
}

it("shows a manager all of a child's days and history, and a teacher only her class's", async () => {
  const { manager, bees, owls, child, ofBees, ofOwls } = await afterAMove();
  const params = { id: child.id };
  const daysFor = (who) => who.call(historyApi.childDays, { params, query: MARCH });
  const namesFor = async (who) =>
    (await who.call(historyApi.childHistory, { params })).items.map((each) => each.byName);

  const all = await daysFor(manager);
  expect(all.lastYear).toEqual({ present: 5, absent: 1, excluded: 1 });
  expect(all.days).toHaveLength(31);
  expect(all.days[4]).toMatchObject({ classId: bees.id, closed: false, record: { reason: 'sick' } });
  expect(all.days[8]).toEqual({
    date: '2027-03-09',
    classId: owls.id,
    closed: false,
    booked: true,
    future: false,
    record: null,
  });
  expect(all.days[10]).toMatchObject({ future: true, record: { reason: 'holiday', approval: 'approved' } });
  expect([all.days[5].closed, all.days[14].closed]).toEqual([true, true]);

  expect(await daysFor(ofBees)).toEqual({
    days: all.days.slice(0, 7),
    lastYear: { present: 4, absent: 1, excluded: 0 },
  });
  expect(await daysFor(ofOwls)).toEqual({ days: all.days.slice(7), lastYear: { present: 1, absent: 0, excluded: 1 } });
  expect(await namesFor(manager)).toHaveLength(8);
  expect(await namesFor(ofBees)).toEqual(Array(5).fill('Bára'));
  expect((await namesFor(ofOwls)).sort()).toEqual(['Olga', 'Olga', 'Pat Adler']);
});

it('gives a month sheet the same counts as the attendance report', async () => {
  const { manager } = await afterAMove();
  const { items } = await manager.call(reportsApi.attendance, { query: { from: MARCH.from, to: '2027-03-10' } });
  expect(items.map((item) => item.rate).sort()).toEqual([0.8, 1]);
  for (const { classId, present, absent, excluded, rate } of items) {
    const register = await manager.call(attendanceApi.register, { params: { classId }, query: MARCH });
    expect(monthSheet(register, MARCH, '2027-03-10').totals).toMatchObject({ present, absent, excluded, rate });
  }
});

it('pages a long history, newest first, and refuses a range that is backwards or too long', async () => {
  const {
    manager,
    bees,
    children: [child],
  } = await server.daycare({ children: 1 });
  const params = { id: child.id };
  const dates = eachDay(monthOf('2027-02-01'));
  for (const date of dates) await mark(manager, bees, child, date);
  const first = await manager.call(historyApi.childHistory, { params });
  const second = await manager.call(historyApi.childHistory, { params, query: { cursor: first.next } });
  expect([...first.items, ...second.items].map((entry) => entry.date)).toEqual(dates.toReversed());
  expect(second.next).toBeUndefined();

  for (const query of [
    { from: MARCH.to, to: MARCH.from },
    { from: '2020-01-01', to: MARCH.to },
  ]) {
    expect((await manager.attempt(historyApi.childDays, { params, query })).status).toBe(422);
  }
});
