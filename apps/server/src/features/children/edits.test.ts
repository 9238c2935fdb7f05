import { randomUUID } from 'node:crypto';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { staffApi } from '@rollbook/core/staff/api';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';

const server = useTestServer();

/** A form that was opened on `seen`, and is saved with some changes. */
const formOn =
  (manager, endpoint, seen) =>
  (changes, known = seen) =>
    manager.attempt(endpoint, { params: { id: seen.id }, body: { ...seen, ...changes, seen: known } });

describe('a form that was open', () => {
  it("keeps a parent's newer number, and shows a real clash until it is saved again", async () => {
    const { manager, children } = await server.daycare({ children: 1 });
    const [parent] = children[0].parents;
    const save = formOn(manager, childrenApi.update, children[0]);
    await save({ careNote: 'Nuts', parents: [{ ...parent, phone: '601 555 777' }] });
    const { body } = await save({ firstName: 'Hana', parents: [{ ...parent, name: 'Pat Adlerová' }] });
    expect(body).toMatchObject({
      firstName: 'Hana',
      careNote: 'Nuts',
      parents: [{ name: 'Pat Adlerová', phone: '+420601555777' }],
    });

    const mine = { parents: [{ ...parent, phone: '601 555 888' }] };
    const clash = await save(mine);
    expect(clash).toMatchObject({ status: 409, body: { theirs: { 'parents.0.phone': '+420601555777' } } });
    expect((await save(mine, clash.body.seen)).body).toMatchObject({
      firstName: 'Hana',
      parents: [{ phone: '+420601555888' }],
    });
  });

  it('does not give a teacher back a class that was taken away', async () => {
    const { manager, bees, addClass, addTeacher } = await server.daycare({ children: 0 });
    const owls = await addClass('Owls');
    const save = formOn(manager, staffApi.update, { id: (await addTeacher()).memberId, classIds: [bees.id] });
    await save({ classIds: [] });
    expect((await save({ classIds: [bees.id, owls.id] })).body.classIds).toEqual([owls.id]);
  });

  it('keeps newer changes to a class, a location, a closure and the institution', async () => {
    const { manager, bees, location, institution } = await server.daycare({ children: 0 });
    const easter = { locationId: location.id, name: 'Easter', from: '2027-03-26', to: '2027-03-29' };
    const closure = await manager.call(closuresApi.create, { body: easter });
    for (const [endpoint, seen, theirs] of [
      [classesApi.update, bees, { archived: true }],
      [institutionApi.updateLocation, location, { openWeekdays: [1, 2, 3] }],
      [closuresApi.update, closure, { to: '2027-03-27' }],
      [institutionApi.update, institution, { currency: 'CZK' }],
    ] as const) {
      const save = formOn(manager, endpoint, seen);
      await save(theirs);
      expect((await save({ name: 'Renamed' })).body).toMatchObject({ ...theirs, name: 'Renamed' });
      expect((await save({ name: 'Another' })).body.fields).toEqual({ name: 'changedMeanwhile' });
    }
    const backwards = await formOn(manager, closuresApi.update, closure)({ from: '2027-03-28' });
    expect(backwards.body.fields).toEqual({ to: 'endBeforeStart' });
  });
});

it('makes a class, a location and a closure once when the first reply was lost', async () => {
  const { manager, location } = await server.daycare({ children: 0 });
  for (const endpoint of [classesApi.create, institutionApi.addLocation, closuresApi.create]) {
    const body = {
      id: randomUUID(),
      name: 'Owls',
      locationId: location.id,
      timeZone: 'UTC',
      from: '2027-04-01',
      to: '2027-04-01',
    };
    await manager.call(endpoint, { body });
    expect(await manager.call(endpoint, { body: { ...body, name: 'Ants' } })).toMatchObject({
      id: body.id,
      name: 'Ants',
    });
  }
});

it('warns of a child who may be here already, when asked to', async () => {
  const { manager, bees, addChild } = await server.daycare({ children: 0 });
  const niamh = await addChild(bees.id, { firstName: 'Niamh', lastName: "O'Brien" });
  const add = async (changes) => {
    const body = {
      classId: bees.id,
      firstName: 'Niamh',
      lastName: 'O’Brien',
      birthDate: niamh.birthDate,
      warnOfDouble: true,
    };
    return (await manager.attempt(childrenApi.create, { body: { ...body, ...changes } })).body;
  };
  const warning = { code: 'maybeSameChild', values: { name: "Niamh O'Brien", className: 'Bees' } };
  expect(await add({})).toMatchObject(warning);
  expect(await add({ firstName: 'Neve', parents: niamh.parents })).toMatchObject(warning);
  expect(await add({ firstName: 'Sean', birthDate: '2024-01-01', parents: niamh.parents })).toMatchObject({
    firstName: 'Sean',
  });
  expect(await add({ warnOfDouble: false })).toMatchObject({ firstName: 'Niamh' });
});

it('shows a teacher no contact or care note of a child who has moved on', async () => {
  const { manager, bees, addChild, addClass, addTeacher } = await server.daycare({ children: 0 });
  const child = await addChild(bees.id, { careNote: 'Nuts' });
  const teacher = await addTeacher();
  const read = async () => [
    await teacher.call(childrenApi.get, { params: { id: child.id } }),
    ...(await teacher.call(childrenApi.list, { query: { classId: bees.id, date: '2027-02-01' } })).items,
  ];
  const classId = (await addClass('Owls')).id;
  await manager.call(childrenApi.move, { body: { childIds: [child.id], classId, from: '2027-03-02' } });
  expect(await read()).toMatchObject(Array(2).fill({ parents: child.parents, careNote: 'Nuts' }));
  server.setNow('2027-03-02T08:00:00Z');
  expect(await read()).toMatchObject(Array(2).fill({ parents: [], parentIds: [], careNote: null }));
});

it('books days from a date, and an edit that names neither keeps them and the care note', async () => {
  const { manager, bees, addChild } = await server.daycare({ children: 0 });
  const { bookedDays, careNote, ...ota } = await addChild(bees.id, { bookedDays: [3, 1], careNote: ' Nuts ' });
  expect([bookedDays, careNote]).toEqual([[1, 3], 'Nuts']);
  const put = (changes) => manager.call(childrenApi.update, { params: { id: ota.id }, body: { ...ota, ...changes } });
  await manager.call(childrenApi.book, { body: { childIds: [ota.id], bookedDays: null, from: '2027-04-01' } });
  expect(await put({})).toMatchObject({
    careNote: 'Nuts',
    bookings: [{ weekdays: [1, 3] }, { from: '2027-04-01', weekdays: null }],
  });
  expect(await put({ bookedDays: [5], careNote: '' })).toMatchObject({
    careNote: null,
    bookings: [{ weekdays: [1, 3] }, { from: '2027-03-01', weekdays: [5] }],
  });
});
