import { randomUUID } from 'node:crypto';
import { calendarDays } from '@rollbook/core/calendar/days';
import { classesApi } from '@rollbook/core/classes/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { postsApi } from '@rollbook/core/newsfeed/api';
import { staffApi } from '@rollbook/core/staff/api';
import { timetableApi } from '@rollbook/core/timetable/api';
import { MAX_SLOTS_PER_CLASS } from '@rollbook/core/timetable/schema';
import { expect, it } from 'vitest';
import { absent, march, present, registerWorld } from '#testing/attendance';
import { useTestServer } from '#testing/harness';

const server = useTestServer();
const LINK = 'https://meet.example.com/bees';

async function school(options?) {
  const oaks = await registerWorld(server, { children: 2, ...options });
  const { manager, bees, db, institution } = oaks;
  const teacher = await oaks.addTeacher();
  const slot = (startTime = '09:00', endTime = '10:00', more = {}) => ({
    body: { classId: bees.id, weekday: 1, startTime, endTime, subject: 'Music', teacherId: teacher.memberId, ...more },
  });
  return {
    ...oaks,
    teacher,
    slot,
    teach: (classIds) => manager.call(staffApi.update, { params: { id: teacher.memberId }, body: { classIds } }),
    add: (...args) => manager.call(timetableApi.create, slot(...args)),
    attempt: (...args) => manager.attempt(timetableApi.create, slot(...args)),
    edit: (held, more) => manager.call(timetableApi.update, { params: held, body: { ...held, ...more } }),
    list: async (query = {}, caller = manager) => (await caller.call(timetableApi.list, { query })).items,
    posts: () => db.from('posts').select(['classId', 'type', 'body', 'url']).execute(),
    useModules: (modules) =>
      server.app.database.unscoped
        .updateTable('institutions')
        .set({ enabledModules: JSON.stringify(modules) })
        .where('id', '=', institution.id)
        .execute(),
  };
}

it("refuses a slot that overlaps its teacher's, and nothing else", async () => {
  const { add, attempt, edit, manager, addTeacher } = await school();
  const music = await add();
  expect(await attempt('09:30', '10:30')).toMatchObject({
    status: 409,
    body: { code: 'slotOverlaps', message: expect.stringContaining('Music, Bees, 09:00–10:00') },
  });
  const next = await add('10:00', '11:00');
  await add('09:30', '10:30', { weekday: 2 });
  await add('09:30', '10:30', { teacherId: (await addTeacher()).memberId });
  await edit(music, { startTime: '08:30' });
  const longer = { params: music, body: { ...music, endTime: '10:01' } };
  expect((await manager.attempt(timetableApi.update, longer)).status).toBe(409);
  await manager.call(timetableApi.remove, { params: next });
  await manager.call(timetableApi.update, longer);
});

it('compares locations by their clocks, names no class that the caller may not see, and skips archived ones', async () => {
  const { add, attempt, slot, list, manager, addTeacher, addClass, location, teach, bees } = await school();
  const colleague = await addTeacher([bees.id]);
  const athens = await manager.call(institutionApi.addLocation, {
    body: { name: 'Plaka', timeZone: 'Europe/Athens', openWeekdays: [1] },
  });
  const owls = await addClass('Owls', athens.id);
  await teach([bees.id, owls.id]);
  await add('09:00', '10:00', { classId: owls.id, subject: 'Speech therapy' });
  await add('09:00', '10:00');
  expect((await attempt('08:00', '08:30')).body.message).toContain('Owls, 09:00–10:00 (Europe/Athens)');
  expect((await colleague.attempt(timetableApi.create, slot('08:00', '08:30'))).body).toEqual({
    code: 'slotOverlapsElsewhere',
    message: 'This overlaps a lesson that the teacher has in another class',
  });
  const subjects = async (...args) => (await list(...args)).map((each) => each.subject);
  expect(await subjects({ locationId: athens.id })).toEqual(['Speech therapy']);
  expect(await subjects({ locationId: location.id })).toEqual(['Music']);
  expect(await subjects({}, colleague)).toEqual(['Music']);

  await manager.call(classesApi.update, { params: owls, body: { archived: true } });
  await add('08:00', '08:30');
  expect((await attempt('15:00', '16:00', { classId: owls.id })).body.code).toBe('classArchived');
});

it('lets one of several overlapping requests at once through', async () => {
  const { attempt, list, addClass, teach } = await school();
  const classes = await Promise.all([1, 2, 3, 4, 5, 6].map((n) => addClass(`Class ${n}`)));
  await teach(classes.map(({ id }) => id));
  for (const weekday of [1, 2, 3]) {
    const answers = await Promise.all(
      classes.map(({ id }, n) => attempt(`09:0${n}`, '10:00', { classId: id, weekday })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  }
  expect(await list()).toHaveLength(3);
});

it('stores a repeated request once, and says which field is wrong', async () => {
  const { add, attempt, list, addClass, addTeacher, teach, bees } = await school();
  const [id, owls] = [randomUUID(), await addClass('Owls')];
  await teach([bees.id, owls.id]);
  await Promise.all([add('09:00', '10:00', { id }), add('09:00', '10:00', { id })]);
  const outsider = await (await server.daycare({ children: 0 })).addTeacher();
  for (const [more, fields] of [
    [
      { endTime: '11:00', subject: ' ' },
      { endTime: 'endNotAfterStart', subject: 'required' },
    ],
    [{ startTime: '25:00' }, { startTime: 'badTime' }],
    [{ weekday: 8 }, { weekday: 'badValue' }],
    [{ remoteUrl: 'javascript:alert(1)' }, { remoteUrl: 'badLink' }],
    [{ teacherId: outsider.memberId }, { teacherId: 'unknownTeacher' }],
    [{ teacherId: (await addTeacher([owls.id])).memberId }, { teacherId: 'teacherNotInClass' }],
    [{ id, classId: owls.id }, { id: 'badValue' }],
  ]) {
    const { status, body } = await attempt('11:00', '12:00', more);
    expect([status, body.fields]).toEqual([422, fields]);
  }
  expect(await list()).toMatchObject([{ id, teacherName: 'Tereza Teacher', remoteUrl: null }]);
});

it('refuses a slot past the limit of a class', async () => {
  const { addSlot, attempt } = await school();
  await Promise.all(Array.from({ length: MAX_SLOTS_PER_CLASS }, () => addSlot(2)));
  expect((await attempt()).body.code).toBe('tooManySlots');
});

it('gives a teacher only the names of active colleagues, and hides the name of one who has left', async () => {
  const { manager, teacher, addTeacher, location, add, attempt, list, bees } = await school();
  const email = 'newcomer@example.com';
  const invited = await manager.call(staffApi.invite, {
    body: { email, role: 'teacher', locationIds: [location.id], classIds: [bees.id] },
  });
  const leaver = await addTeacher([bees.id], 'Lena Leaver');
  await add('09:00', '10:00', { teacherId: leaver.memberId });
  await manager.call(staffApi.remove, { params: { id: leaver.memberId } });
  const names = async (caller) => (await caller.call(timetableApi.teachers)).items.map(({ name }) => name).sort();
  expect(await names(teacher)).toEqual(['Marta Manager', 'Tereza Teacher']);
  expect(await names(manager)).toEqual(['Marta Manager', 'Tereza Teacher', email]);
  expect(await list()).toMatchObject([{ teacherName: null }]);
  expect((await attempt('11:00', '12:00', { teacherId: leaver.memberId })).status).toBe(422);
  await add('11:00', '12:00', { teacherId: invited.id });
});

it('raises the register with every change, and takes marks that waited while their slot changed', async () => {
  const { add, edit, manager, register, tablet, children, records } = await school();
  const versions = [(await register()).version];
  const step = async (change) => {
    const result = await change;
    versions.push((await register()).version);
    return result;
  };
  const [retimed, moved, removed] = [await add(), await add('10:00', '11:00'), await step(add('11:00', '12:00'))];
  await step(edit(retimed, { startTime: '08:00' }));
  const onTuesday = await step(edit(moved, { weekday: 2 }));
  await step(manager.call(timetableApi.remove, { params: removed }));
  expect(new Set(versions).size).toBe(5);
  expect((await register()).slots).toMatchObject([
    { id: retimed.id, startTime: '08:00' },
    { id: onTuesday.id, weekday: 2 },
  ]);

  const ids = [retimed.id, moved.id, removed.id];
  for (const slotId of ids) await tablet.mark([present(children[0])], { slotId });
  expect((await records()).map((record) => record.slotId).sort()).toEqual(ids.sort());
});

it('shows an approved holiday in the lesson register, where marking the rest present skips her', async () => {
  const { add, phone, tablet, children, records } = await school();
  const [zoe, other] = children;
  const { id: slotId } = await add('09:00', '10:00', { weekday: 5 });
  server.setNow('2027-03-05T08:00:00Z');
  await phone(zoe, 12, 12, 'holiday', true);
  server.setNow('2027-03-12T08:10:00Z');
  await tablet.fill(children, { date: march(12), slotId });
  const inLesson = (await records(12)).filter((record) => record.slotId === slotId);
  const of = (child) => inLesson.find((record) => record.childId === child.id);
  expect(of(zoe)).toMatchObject(absent(zoe, 'holiday', { approval: 'approved' }));
  expect(of(other)).toMatchObject(present(other));
});

it('keeps a lesson at 09:00 on both sides of a clock change', async () => {
  const { add, list, location } = await school({ timeZone: 'Europe/Budapest' });
  server.setNow('2027-03-22T07:00:00Z');
  await add();
  server.setNow('2027-03-29T07:00:00Z');
  const sources = { slots: await list(), events: [], closures: [] };
  const days = calendarDays({ from: '2027-03-22', to: '2027-03-30' }, location, sources);
  expect(days.flatMap((day) => day.slots.map((slot) => `${day.date} ${slot.startTime}`))).toEqual([
    '2027-03-22 09:00',
    '2027-03-29 09:00',
  ]);
});

it('posts "Lesson live" once in the length of a lesson, and not with Newsfeed off', async () => {
  const { add, teacher, manager, bees, posts, useModules } = await school();
  const params = await add('09:00', '10:00', { remoteUrl: LINK });
  const start = (caller = teacher) => caller.call(timetableApi.start, { params });
  await Promise.all([start(), start(), start(manager as any)]);
  server.setNow('2027-03-01T08:59:00Z');
  expect(await start()).toEqual({ remoteUrl: LINK, posted: true });
  expect(await posts()).toEqual([{ classId: bees.id, type: 'lessonLive', body: 'Music', url: LINK }]);

  server.setNow('2027-03-08T08:00:00Z');
  await useModules(['timetable']);
  expect(await start()).toEqual({ remoteUrl: LINK, posted: false });
  expect(await posts()).toHaveLength(1);
  await useModules(['timetable', 'newsfeed']);
  await start();
  expect(await posts()).toHaveLength(2);
  const withoutLink = await teacher.attempt(timetableApi.start, { params: await add('10:00', '11:00') });
  expect(withoutLink.body.code).toBe('noLessonLink');
});

it('starts a lesson only on its day, posts the next one with the same link, and takes Join away at the end', async () => {
  const { add, teacher, parentOf, children } = await school();
  const lesson = (start, end, more = {}) => add(start, end, { remoteUrl: LINK, ...more });
  const [first, second] = [await lesson('09:00', '10:00'), await lesson('10:00', '11:00')];
  const start = (params) => teacher.attempt(timetableApi.start, { params });
  expect((await start(await lesson('09:00', '10:00', { weekday: 2 }))).body.code).toBe('lessonNotToday');

  const parent = await parentOf(children[0]);
  const links = async () => (await parent.call(postsApi.parentList)).items.map((post) => post.url);
  await start(first);
  server.setNow('2027-03-01T08:55:00Z');
  await start(second);
  expect(await links()).toEqual([LINK, LINK]);
  server.setNow('2027-03-01T09:59:00Z');
  expect(await links()).toEqual([LINK, null]);
  server.setNow('2027-03-07T08:00:00Z');
  expect(await links()).toEqual([null, null]);
  expect(await (await fetch(`${parent.url}/news`)).text()).not.toContain(LINK);
});

it('offers for a class only the staff who can see it', async () => {
  const { manager, bees, addTeacher } = await school();
  await addTeacher([], 'Olga Outside');
  const { items } = await manager.call(timetableApi.teachers, { query: { classId: bees.id } });
  expect(items.map(({ name }) => name).sort()).toEqual(['Marta Manager', 'Tereza Teacher']);
});

it('leaves attendance under the subject that it was taken for, and takes a repeat of the renaming', async () => {
  const { add, edit, list, tablet, children, records, db } = await school();
  const music = await add();
  expect((await edit(music, { subject: 'Singing' })).id).toBe(music.id);
  await tablet.mark([present(children[0])], { slotId: music.id });
  const art = await edit(music, { subject: 'Art' });
  expect(await edit(music, { subject: 'Art' })).toEqual(art);
  expect(await list()).toEqual([art]);
  const [{ slotId }] = await records();
  expect(await db.from('slots').select('subject').where('id', '=', slotId).execute()).toEqual([{ subject: 'Singing' }]);
});

it("keeps a colleague's change to a slot that an open form did not touch", async () => {
  const { add, edit } = await school();
  const seen = await add();
  await edit(seen, { weekday: 2, endTime: '09:30' });
  expect(await edit(seen, { subject: 'Art', seen })).toMatchObject({ subject: 'Art', weekday: 2, endTime: '09:30' });
  await expect(edit(seen, { endTime: '10:30', seen })).rejects.toThrow(/changedMeanwhile/);
  await expect(edit(seen, { startTime: '09:45', seen })).rejects.toThrow(/endNotAfterStart/);
});

it('restores no class whose lesson would overlap one that its teacher has been given since', async () => {
  const { add, edit, manager, bees, addClass, teach } = await school();
  const owls = await addClass('Owls');
  await teach([bees.id, owls.id]);
  await add('09:00', '10:00', { classId: owls.id, subject: 'Gym' });
  const archive = (archived) => manager.attempt(classesApi.update, { params: owls, body: { archived } });
  await archive(true);
  const music = await add('09:30', '10:30');
  expect(await archive(false)).toMatchObject({
    status: 409,
    body: { message: expect.stringMatching(/Gym.*Music, Bees, 09:30/) },
  });
  await edit(music, { startTime: '10:00' });
  expect((await archive(false)).body.archived).toBe(false);
});

it('gives a location no time zone in which a teacher would have two lessons at once', async () => {
  const { add, manager, bees, addClass, teach } = await school();
  const plaka = await manager.call(institutionApi.addLocation, { body: { name: 'Plaka', timeZone: 'Europe/Prague' } });
  const owls = await addClass('Owls', plaka.id);
  await teach([bees.id, owls.id]);
  await add('09:00', '10:00');
  await add('10:00', '11:00', { classId: owls.id, subject: 'Gym' });
  const moveTo = (timeZone) =>
    manager.attempt(institutionApi.updateLocation, { params: plaka, body: { ...plaka, timeZone } });
  expect(await moveTo('Europe/Athens')).toMatchObject({
    status: 409,
    body: { message: expect.stringMatching(/Gym.*Music, Bees, 09:00/) },
  });
  expect((await moveTo('Europe/London')).status).toBe(200);
});

it('shows each past week with the timetable that it had', async () => {
  const { add, edit, list, manager, location } = await school();
  const onMarch = (day) => server.setNow(`${march(day)}T08:00:00Z`);
  const music = await add();
  onMarch(3);
  await edit(music, { startTime: '08:00' });
  await edit(music, { startTime: '08:30' });
  const art = await add('11:00', '12:00', { subject: 'Art' });
  onMarch(10);
  await edit(art, { weekday: 2 });
  onMarch(17);
  await manager.call(timetableApi.remove, { params: music });

  const range = { from: '2027-02-22', to: march(23) } as const;
  const days = calendarDays(range, location, { slots: await list(range), events: [], closures: [] });
  expect(days.flatMap((day) => day.slots.map((slot) => `${day.date} ${slot.startTime} ${slot.subject}`))).toEqual([
    '2027-03-01 09:00 Music',
    '2027-03-08 08:30 Music',
    '2027-03-08 11:00 Art',
    '2027-03-15 08:30 Music',
    '2027-03-16 11:00 Art',
    '2027-03-23 11:00 Art',
  ]);
  // The first week's lesson leads to the attendance that was taken in it.
  expect(await list({ from: march(1), to: march(2) })).toMatchObject([{ id: music.id, startTime: '09:00' }]);
  expect(await list()).toMatchObject([{ subject: 'Art', weekday: 2 }]);
});

it('frees the lessons of a class that is taken from their teacher, on the register too', async () => {
  const { add, list, teach, addClass, register, bees, teacher } = await school();
  const [owls, foxes] = [await addClass('Owls'), await addClass('Foxes')];
  await teach([bees.id, owls.id]);
  await add('09:00', '10:00');
  await add('11:00', '12:00', { classId: owls.id });
  const { version } = await register();

  await teach([owls.id, foxes.id]);
  expect(await list()).toMatchObject([{ teacherId: null, teacherName: null }, { teacherId: teacher.memberId }]);
  expect(await register()).toMatchObject({ version: version + 1, slots: [{ teacherName: null }] });
  expect(await add('09:00', '10:00', { classId: foxes.id })).toMatchObject({ teacherId: teacher.memberId });
});
