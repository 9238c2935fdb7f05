import { exportApi } from '@rollbook/core/attendance/export/api';
import { childrenApi } from '@rollbook/core/children/api';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { absent, march, present, registerWorld } from '#testing/attendance';
import { useTestServer } from '#testing/harness';

const server = useTestServer();
const WEEK = { from: march(1), to: march(14) };

const textOf = async (who, query) => String(await who.call(exportApi.file, { query: { ...WEEK, ...query } }));
const tablesOf = async (who, query) =>
  (await textOf(who, query)).split('\r\n\r\n').map((table) => parse(table, { bom: true }).map((row) => row.join('|')));

/** Up to Thursday 4 March: Anna came on two days, once with a break, and Bence is booked on Tuesdays and Thursdays. */
async function aWeek() {
  server.setNow('2027-03-01T06:00:00Z');
  const world = await registerWorld(server, { children: 2 });
  const { manager, tablet, children } = world;
  const [anna, bence] = children;
  await manager.call(childrenApi.book, { body: { childIds: [bence.id], bookedDays: [2, 4], from: march(1) } });
  server.setNow('2027-03-04T08:00:00Z');
  const visit = (index, from, to, day = 1) =>
    tablet.send(
      tablet.draft({
        kind: 'visit',
        date: march(day),
        childId: anna.id,
        index,
        arrivedAt: `${march(day)}T${from}:00+01:00`,
        leftAt: to && `${march(day)}T${to}:00+01:00`,
      }),
    );
  await tablet.mark([present(anna)]);
  await visit(0, '07:42', '11:00');
  await visit(1, '13:00', '15:27');
  await tablet.mark([present(anna), absent(bence, 'sick', { note: 'A private note' })], { date: march(2) });
  await visit(0, '08:00', null, 2);
  await world.phone(anna, 4, 5, 'holiday', true);
  return { ...world, anna, bence };
}

it("gives a row for each expected or recorded day up to today, with the location's times, and then totals", async () => {
  const { manager, location } = await aWeek();
  const [days, totals] = await tablesOf(manager, { locationId: location.id });
  const withoutBirthDate = (row) => row.replace(/\|[^|]*/, '');
  expect(days.map(withoutBirthDate)).toEqual([
    'Child|Date|Class|Status|Reason|Approval|Arrival|Departure|Out in between|Hours',
    'Anna Adler|2027-03-01|Bees|Present|||07:42|15:27|11:00–13:00|5.75',
    'Anna Adler|2027-03-02|Bees|Present|||08:00|No departure recorded||',
    'Anna Adler|2027-03-03|Bees|Not marked||||||',
    'Anna Adler|2027-03-04|Bees|Absent|Holiday|Approved||||',
    'Bence Baker|2027-03-02|Bees|Absent|Sick|||||',
    'Bence Baker|2027-03-04|Bees|Not marked||||||',
  ]);
  expect(totals.map(withoutBirthDate)).toEqual([
    'Child|Present|Sick|Holiday|Home day|Other|Approved holiday|Not marked|Rate (%)|Hours|Days without full times',
    'Anna Adler|2|0|0|0|0|1|1|100|5.75|1',
    'Bence Baker|0|1|0|0|0|0|1|0|0|0',
    'Total|2|1|0|0|0|1|2|66.7|5.75|1',
  ]);
  expect(await textOf(manager, { locationId: location.id, language: 'cs' })).toMatch(/^\ufeffDítě;.*;"?5,75/s);
});

it("names no other child in one child's export, and keeps names as text", async () => {
  const { manager, anna, bees, addChild } = await aWeek();
  for (const format of ['csv', 'html']) {
    const text = await textOf(manager, { childId: anna.id, format });
    expect(text).toContain('Anna Adler');
    expect(text).not.toMatch(/Bence|Baker|private note/);
  }
  await addChild(bees.id, { firstName: '=1+1', lastName: '<i>Ώττας</i>' });
  expect(await textOf(manager, { classId: bees.id })).toContain("'=1+1 <i>Ώττας</i>");
  const page = await textOf(manager, { classId: bees.id, format: 'html' });
  expect(page).toContain('=1+1 &lt;i&gt;Ώττας');
  const heads = page.match(/<thead>.*?<\/thead>/gs);
  expect(heads).toHaveLength(4);
  for (const head of heads) expect(head).toContain('Little Oaks · Bees · 1 Mar 2027 – 14 Mar 2027');
});

it("leaves a day with the class that holds it after a back-dated move, and gives a teacher only that teacher's", async () => {
  const { manager, anna, bees, location, addClass, addTeacher, move } = await aWeek();
  const owls = await addClass('Owls');
  await move(anna, owls.id, 1);
  const daysOf = async (who, query) =>
    (await tablesOf(who, query))[0]
      .filter((row) => row.startsWith('Anna'))
      .map((row) => row.split('|').slice(2, 4).join(' '));
  const [ofBees, ofOwls] = [
    ['2027-03-01 Bees', '2027-03-02 Bees'],
    ['2027-03-03 Owls', '2027-03-04 Owls'],
  ];
  expect(await daysOf(manager, { classId: bees.id })).toEqual(ofBees);
  expect(await daysOf(manager, { childId: anna.id })).toEqual([...ofBees, ...ofOwls]);
  const teacher = await addTeacher([owls.id]);
  expect(await daysOf(teacher, { childId: anna.id })).toEqual(ofOwls);

  const statusOf = async (who, query) => (await who.attempt(exportApi.file, { query: { ...WEEK, ...query } })).status;
  expect(await statusOf(teacher, { locationId: location.id })).toBe(403);
  expect(await statusOf(teacher, { classId: bees.id })).toBe(403);
  expect(await statusOf(manager, {})).toBe(422);
  expect(await statusOf(manager, { classId: bees.id, childId: anna.id })).toBe(422);
  expect(await statusOf(manager, { classId: bees.id, from: '2026-01-01' })).toBe(422);
});
