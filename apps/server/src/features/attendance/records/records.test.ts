import { countsOf, liveRequestsOn, resolveDay, standingOf } from '@rollbook/core/attendance/records';
import { dayList, tallyOf } from '@rollbook/core/attendance/register/day-list';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { eachDay, isWithin } from '@rollbook/core/shared/dates';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { enrolmentsOf } from '#features/enrolments/queries';
import { march, registerWorld } from '#testing/attendance';
import { useTestServer } from '#testing/harness';
import { loadLiveRequests } from '../requests/queries';
import { loadChildRows } from './queries';
import { marksOf } from './rows';

const server = useTestServer();
const setDay = (day) => server.setNow(`${march(day)}T08:00:00Z`);

async function world(options?) {
  const oaks = await registerWorld(server, options);
  return { ...oaks, owls: await oaks.addClass('Owls') };
}

describe('an enrolment that changes', () => {
  it.each([
    ['a back-dated move', ({ move, children, owls }) => move(children[0], owls.id, 1)],
    ['a back-dated leaving', ({ move, children }) => move(children[0], null, 1)],
    [
      'a later first day',
      ({ manager, children: [child] }) =>
        manager.call(childrenApi.update, { params: { id: child.id }, body: { ...child, startsOn: march(3) } }),
    ],
  ])('leaves approved past days where they are after %s', async (_, change) => {
    setDay(3);
    const oaks = await world();
    const { children, tablet, phone, rates, records, register, requests, owls, bees } = oaks;
    const request = await phone(children[0], 1, 2, 'sick', true);
    for (const date of [march(1), march(2)]) await tablet.fill(children.slice(1), { date });
    const before = await records(1, 2);

    await change(oaks);
    expect(await records(1, 2)).toEqual(before);
    expect(await rates()).toMatchObject({ present: 4, absent: 2 });
    expect(await rates({}, owls.id)).toMatchObject({ present: 0, absent: 0, rate: null });
    expect(tallyOf(dayList(await register(1, 2), march(1)))).toMatchObject({ present: 2, absent: 1 });
    expect(dayList(await register(1, 2, owls.id), march(1))).toEqual([]);
    expect(await requests({ classId: bees.id })).toMatchObject([{ id: request.id, days: [march(1), march(2)] }]);
  });

  it("takes today's record along, so that the child counts once", async () => {
    const { children, tablet, move, rates, register, owls } = await world();
    await tablet.fill(children);
    await move(children[0], owls.id, 1);
    expect([(await rates()).present, (await rates({}, owls.id)).present]).toEqual([2, 1]);
    const lists = [await register(1), await register(1, 1, owls.id)].map((each) => tallyOf(dayList(each, march(1))));
    expect(lists).toMatchObject([
      { present: 2, notMarked: 0 },
      { present: 1, notMarked: 0 },
    ]);
  });

  it('keeps a child who was marked today on the list after a leaving from today', async () => {
    const { children, tablet, move, register } = await world();
    await tablet.fill(children);
    await move(children[0], null, 1);
    expect(tallyOf(dayList(await register(1), march(1))).present).toBe(3);
  });

  it.each([
    [10, 'Owls'],
    [25, 'Bees'],
  ])('keeps a planned leaving through a move from day %i', async (day, lastClass) => {
    const { manager, children, move, owls, bees, register } = await world();
    const enrolments = async () => (await manager.call(childrenApi.get, { params: { id: children[0].id } })).enrolments;
    await move(children[0], null, 20);
    const body = { childIds: children.map(({ id }) => id), classId: owls.id, from: march(day) };
    await manager.call(childrenApi.move, { body });
    expect((await enrolments()).at(-1)).toMatchObject({
      classId: lastClass === 'Owls' ? owls.id : bees.id,
      to: march(19),
    });
    const lastDays = new Map((await register(1)).children.map((child) => [child.id, child.lastDay]));
    expect(children.map(({ id }) => lastDays.get(id))).toEqual([march(19), null, null]);

    await manager.call(childrenApi.move, { body: { ...body, bringBack: true } });
    expect((await enrolments()).at(-1)).toMatchObject({ classId: owls.id, to: null });
  });

  it('withdraws a request that a leaving leaves with no day', async () => {
    const { children, move, parentOf, asking } = await world();
    const parent = await parentOf(children[0]);
    await parent.call(requestsApi.parentCreate, { body: asking(children[0], 15, 16) });
    await move(children[0], null, 10);
    expect((await parent.call(requestsApi.parentList)).items).toMatchObject([{ approval: 'withdrawn', days: [] }]);
  });
});

it('gives a class another location until it has a past record', async () => {
  const { manager, bees, location, tablet, children } = await world();
  const other = await manager.call(institutionApi.addLocation, { body: { name: 'Karlín', timeZone: 'Europe/Prague' } });
  const relocate = ({ id }) =>
    manager.attempt(classesApi.update, { params: { id: bees.id }, body: { locationId: id } });
  expect((await relocate(other)).status).toBe(200);
  await tablet.fill(children, { date: '2027-02-26' });
  expect((await relocate(location)).body.code).toBe('classHasPast');
});

describe('after any sequence of marks, requests, moves and closures', () => {
  const [TODAY, LAST] = [10, 16];
  const child = fc.nat(1);
  const day = fc.integer({ min: 8, max: LAST });
  const markedDay = fc.integer({ min: 8, max: TODAY });
  const reason = fc.constantFrom('sick', 'holiday', 'other');
  const step = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        kind: fc.constant('mark'),
        child,
        day: markedDay,
        inOwls: fc.boolean(),
        inLesson: fc.boolean(),
        status: fc.constantFrom('present', 'absent', null),
        reason,
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({ kind: fc.constant('ask'), child, day, length: fc.nat(3), reason, approve: fc.boolean() }),
    },
    fc.record({ kind: fc.constant('decide'), which: fc.nat(3), approval: fc.constantFrom('approved', 'rejected') }),
    {
      weight: 2,
      arbitrary: fc.record({ kind: fc.constant('move'), child, day, to: fc.constantFrom('bees', 'owls', null) }),
    },
    fc.record({ kind: fc.constant('close'), day }),
  );

  it('the stored records equal a recomputation, and past ones have kept their class', () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 24 }), async (steps) => {
        setDay(TODAY);
        const oaks = await world({ children: 2 });
        const { manager, children, bees, owls, tablet, db } = oaks;
        const childIds = children.map(({ id }) => id);
        const period = { from: march(8), to: march(LAST + 3) };
        const slots = new Map();
        for (const { id } of [bees, owls])
          for (const weekday of [1, 2, 3]) slots.set(`${id} ${weekday}`, await oaks.addSlot(weekday, id));
        const act = {
          mark({ child, day, inOwls, inLesson, status, reason }) {
            const classId = (inOwls ? owls : bees).id;
            const slotId = inLesson ? slots.get(`${classId} ${day - 7}`) : null;
            return tablet.mark([{ childId: childIds[child], status, reason }], { classId, date: march(day), slotId });
          },
          ask: ({ child, day, length, reason, approve }) =>
            manager.attempt(requestsApi.create, {
              body: { ...oaks.asking(children[child], day, day + length, reason), approveNow: approve },
            }),
          async decide({ which, approval }) {
            const request = (await oaks.requests())[which];
            if (request) await tablet.decide(request, approval, { seen: request.approval });
          },
          move: ({ child, day, to }) => oaks.move(children[child], to && oaks[to].id, day),
          close: ({ day }) => oaks.close(day, day),
        };
        const stored = async () => [
          ...(await oaks.records(8, LAST + 3)),
          ...(await oaks.records(8, LAST + 3, owls.id)),
        ];

        let records = [];
        for (const each of steps) {
          const past = records.filter(({ date }) => date < march(TODAY));
          await act[each.kind](each);
          records = await stored();
          if (each.kind === 'move' || each.kind === 'close') expect(records).toEqual(expect.arrayContaining(past));
          for (const { id, classId } of past)
            expect(records.find((record) => record.id === id)?.classId ?? classId).toBe(classId);
        }

        const marks = marksOf(await loadChildRows(db, childIds, period));
        const requests = await loadLiveRequests(db, childIds, period);
        const enrolments = await enrolmentsOf(db, childIds);
        for (const date of eachDay(period)) {
          for (const childId of childIds) {
            const isIt = (slotId) => (each) => each.childId === childId && each.date === date && each.slotId === slotId;
            const [mark, record] = [marks.find(isIt(null)), records.find(isIt(null))];
            const request = liveRequestsOn(requests, date).get(childId);
            const enrolledIn = enrolments.find((each) => each.childId === childId && isWithin(date, each))?.classId;
            const day = resolveDay({
              enrolledIn,
              heldBy: record?.classId,
              followsEnrolment: date >= march(TODAY),
              mark,
              request,
            });
            expect(record ?? null).toEqual(
              day.standing && expect.objectContaining({ ...day.standing, classId: day.classId }),
            );
            if (mark?.status) expect(record).toBeDefined();

            for (const [key, slotId] of slots) {
              const [inLesson, lessonRecord] = [marks.find(isIt(slotId)), records.find(isIt(slotId))];
              const taken = marks.some((each) => each.date === date && each.slotId === slotId && each.status);
              const stays = lessonRecord && date < march(TODAY);
              const counts = inLesson?.status || (taken && (stays || key.startsWith(day.classId)));
              const standing = counts ? standingOf(inLesson, request) : null;
              expect(lessonRecord ?? null).toEqual(standing && expect.objectContaining(standing));
            }
          }
        }

        // A device's list and the report say the same as the stored records.
        for (const { id } of [bees, owls]) {
          const register = await oaks.register(8, LAST + 3, id);
          const listed = eachDay(period).flatMap((date) =>
            dayList(register, date).flatMap((row) => row.standing ?? []),
          );
          const counts = countsOf(records.filter((record) => record.classId === id && !record.slotId));
          expect(countsOf(listed)).toEqual(counts);
          expect(await oaks.rates(period, id)).toMatchObject(counts);
        }
      }),
      { seed: 9, numRuns: Number(process.env.PROPERTY_RUNS ?? 30) },
    ));
});
