import { attendanceApi } from '@rollbook/core/attendance/api';
import { isOpen } from '@rollbook/core/attendance/records';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { classesApi } from '@rollbook/core/classes/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const server = useTestServer();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** A daycare with a request from Friday 12 to Tuesday 16 March. */
async function withRequest(prepare?, startsOn?) {
  const oaks = await server.daycare({ children: 1, startsOn });
  const { manager, location, bees, children } = oaks;
  const helpers = {
    close: (from, to = from) =>
      manager.call(closuresApi.create, { body: { locationId: location.id, from, to, name: 'Shut' } }),
    openOn: (openWeekdays) =>
      manager.call(institutionApi.updateLocation, { params: { id: location.id }, body: { ...location, openWeekdays } }),
    register: () => manager.call(attendanceApi.register, { params: { classId: bees.id }, query: MARCH }),
    async absentDays() {
      const { items } = await manager.call(attendanceApi.records, { query: { classId: bees.id, ...MARCH } });
      return items.map(({ date }) => Number(date.slice(8)));
    },
  };
  await prepare?.(helpers);
  const body = { childId: children[0].id, from: '2027-03-12', to: '2027-03-16', reason: 'sick' };
  await (await oaks.parentOf(children[0])).call(requestsApi.parentCreate, { body });
  return { ...oaks, ...helpers };
}

it('counts no weekend or closed day as an absence', async () => {
  const { absentDays } = await withRequest(({ close }) => close('2027-03-15'));
  expect(await absentDays()).toEqual([12, 16]);
});

it('refits a future request, and tells the devices, as a closure is added, edited and deleted', async () => {
  const { manager, close, absentDays, register } = await withRequest();
  const { version } = await register();
  const closure = await close('2027-03-15');
  expect(await absentDays()).toEqual([12, 16]);
  const params = { id: closure.id };
  await manager.call(closuresApi.update, { params, body: { ...closure, to: '2027-03-16' } });
  expect(await absentDays()).toEqual([12]);
  await manager.call(closuresApi.remove, { params });
  expect(await absentDays()).toEqual([12, 15, 16]);
  expect((await register()).version).toBeGreaterThanOrEqual(version + 3);
  expect((await manager.attempt(closuresApi.remove, { params })).status).toBe(404);
});

it("leaves a request's past days alone", async () => {
  const { close, absentDays } = await withRequest();
  server.setNow('2027-03-15T08:00:00Z');
  await close('2027-03-12', '2027-03-15');
  expect(await absentDays()).toEqual([12, 16]);
});

it('applies new open weekdays from today, so that past closed days stay closed', async () => {
  const { openOn, absentDays, register } = await withRequest();
  server.setNow('2027-03-08T08:00:00Z');
  expect((await openOn([6, 2, 3, 4, 5, 5])).openWeekdays).toEqual([2, 3, 4, 5, 6]);
  expect(await absentDays()).toEqual([12, 13, 16]);
  const opening = await register();
  const days = ['2027-03-01', '2027-03-06', '2027-03-08', '2027-03-13'];
  expect(days.map((date) => isOpen(opening, date as never))).toEqual([true, false, false, true]);
});

it('gives a class that starts today the open days of its new location', async () => {
  const { manager, bees, absentDays } = await withRequest(undefined, MARCH.from);
  const body = { name: 'Athens', timeZone: 'Europe/Athens', openWeekdays: [1, 2] };
  const athens = await manager.call(institutionApi.addLocation, { body });
  const moved = await manager.call(classesApi.update, { params: { id: bees.id }, body: { locationId: athens.id } });
  expect(moved).toMatchObject({ name: 'Bees', locationId: athens.id, childCount: 1 });
  expect(await absentDays()).toEqual([15, 16]);
});

it("lists a period's closures to the location's members only", async () => {
  const { manager, location, close, addTeacher } = await withRequest();
  await close('2027-07-01', '2027-08-31');
  const across = await close('2027-02-27', '2027-03-01');
  const annex = await manager.call(institutionApi.addLocation, { body: { name: 'Annex', timeZone: 'UTC' } });
  const teacher = await addTeacher();
  expect((await teacher.call(closuresApi.list, { query: { locationId: location.id, ...MARCH } })).items).toEqual([
    across,
  ]);
  expect((await teacher.attempt(closuresApi.list, { query: { locationId: annex.id } })).status).toBe(403);
  const outsider = (await server.daycare({ children: 0 })).manager;
  expect((await outsider.attempt(closuresApi.list, { query: { locationId: location.id } })).status).toBe(403);
});

it('refuses a closure that runs backwards or for years', async () => {
  const { manager, location } = await server.daycare({ children: 0 });
  const fields = async (to) =>
    (
      await manager.attempt(closuresApi.create, {
        body: { locationId: location.id, name: 'Shut', from: '2027-03-15', to },
      })
    ).body.fields;
  expect(await fields('2027-03-14')).toEqual({ to: 'endBeforeStart' });
  expect(await fields('2072-03-15')).toEqual({ to: 'rangeTooLong' });
});
