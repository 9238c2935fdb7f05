import { attendanceApi } from '@rollbook/core/attendance/api';
import { closuresApi } from '@rollbook/core/closures/api';
import { eventsApi } from '@rollbook/core/events/api';
import { institutionApi } from '@rollbook/core/institution/api';
import { formatsFor } from '@rollbook/core/shared/format';
import { addDays, monthOf } from '@rollbook/core/shared/dates';
import { timetableApi } from '@rollbook/core/timetable/api';
import { latestWeekday } from '@rollbook/core/timetable/times';
import { expectMarked, markPresent, row } from './register-page';
import {
  appIsKept,
  button,
  DESKTOP,
  expect,
  expectAccessible,
  field,
  PHONE,
  shown,
  signIn,
  test,
  today,
} from './support';

test('a teacher builds a timetable, starts a remote lesson and marks it offline', async ({
  page,
  context,
  product,
}) => {
  const { bees, children, manager, addTeacher } = await product.daycare({ children: 2 });
  const link = `${product.url}/api/health`;
  await page.setViewportSize(PHONE);
  await signIn(page, await addTeacher());
  await page.goto(`/class/${bees.id}/timetable`);
  await expect(shown(page, 'No lessons yet — add your first lesson')).toBeVisible();

  const dialog = page.getByRole('dialog');
  async function addLesson(start, end, subject, url = '') {
    await button(page, 'Add lesson').click();
    await button(dialog, 'Wed').click();
    await field(page, 'Start').fill(start);
    await field(page, 'End').fill(end);
    await field(page, 'Subject').fill(subject);
    await field(page, 'Remote lesson link (optional)').fill(url);
    await button(page, 'Save').click();
  }
  await addLesson('9', '10', 'Music', link);
  await expect(shown(page, '09:00–10:00 · Tereza Teacher')).toBeVisible();
  await addLesson('930', '10.30', 'Painting');
  await expect(shown(page, /overlaps .* Music, Bees, 09:00–10:00/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Start').fill('10');
  await button(page, 'Save').click();
  await expect(shown(page, '10:00–10:30 · Tereza Teacher')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Music/).click();
  const opened = context.waitForEvent('page');
  await button(page, 'Start lesson').click();
  const lesson = await opened;
  await expect(lesson).toHaveURL(link);
  expect(await lesson.evaluate(() => window.opener)).toBeNull();
  await lesson.close();
  await expect(shown(page, 'The class has been told that the lesson is live')).toBeVisible();

  await appIsKept(page);
  await context.setOffline(true);
  await page.reload();
  await button(page, 'Wed').click();
  await button(page, /^Music/).click();
  await button(dialog, /attendance/i).click();
  await expect(button(page, 'Lesson: 09:00 Music')).toBeVisible();
  await markPresent(page, children[0]);
  await expect(row(page, children[0])).toContainText('Pending');

  const [music] = (await manager.call(timetableApi.list)).items;
  await manager.call(timetableApi.update, { params: music, body: { ...music, weekday: 2 } });
  await context.setOffline(false);
  const date = today();
  const records = () => manager.call(attendanceApi.records, { query: { classId: bees.id, from: date, to: date } });
  await expect
    .poll(records)
    .toMatchObject({ items: [{ childId: children[0].id, slotId: music.id, status: 'present' }] });
  await expect(button(page, 'Lesson: 09:00 Music')).toBeVisible();
  await expectMarked(page, children[0], 'Present');

  await page.goto(`/class/${bees.id}/timetable`);
  await button(page, 'Wed').click();
  await button(page, 'Edit: Painting').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: /off the timetable/ }), 'Delete').click();
  await expect(shown(page, 'No lessons on this day')).toBeVisible();
  await page.goto('/newsfeed');
  await expect(shown(page, /^Lesson live$/i)).toHaveCount(1);
});

test.describe('on a laptop in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles', viewport: DESKTOP });

  test('the calendar shows lessons, events and holidays, and opens each', async ({ page, product }) => {
    const { bees, manager, location, addClass, addTeacher } = await product.daycare({ children: 1 });
    const owls = await addClass('Owls');
    const { memberId: teacherId } = await addTeacher([bees.id, owls.id]);
    const monday = latestWeekday(1, addDays(monthOf(today(), 1).from, 13));
    const tuesday = addDays(monday, 1);
    for (const [{ id: classId }, weekday, startTime, endTime, subject] of [
      [bees, 1, '09:00', '10:00', 'Music'],
      [owls, 1, '10:00', '11:00', 'Painting'],
      [bees, 2, '09:00', '10:00', 'Gym'],
    ] as any)
      await manager.call(timetableApi.create, { body: { classId, weekday, startTime, endTime, subject, teacherId } });
    await manager.call(closuresApi.create, {
      body: { locationId: location.id, from: tuesday, to: tuesday, name: 'Founders Day' },
    });
    const event = await manager.call(eventsApi.create, {
      body: { classIds: [bees.id], title: 'Picnic', start: `${monday}T09:30`, end: `${monday}T10:30` },
    });
    await manager.call(institutionApi.addLocation, { body: { name: 'Žižkov', timeZone: location.timeZone } });
    const long = (date) => formatsFor('en').date(date, 'long');
    const dayOf = (date) => page.getByRole('group', { name: long(date) });

    await signIn(page, manager, 'Calendar');
    await button(page, 'Next month').click();
    await button(page, /Picnic, 2 lessons$/).click();
    await expect(shown(page, '09:00–10:00 · Bees')).toBeVisible();
    await expect(shown(page, '09:30–10:30 · Event')).toBeVisible();
    await expectAccessible(page);
    await button(page, /^Painting/).click();
    await expect(shown(page, 'Owls · Tereza Teacher')).toBeVisible();
    await expect(button(page.getByRole('dialog'), /attendance/i)).toHaveCount(0);
    await button(page, 'Close').click();

    await button(page, 'Week').click();
    await expect(dayOf(monday).getByRole('button')).toHaveText([/^Music/, /^Picnic/, /^Painting/]);
    await expect(dayOf(tuesday).getByRole('button')).toHaveText([/^Founders Day/]);
    await expectAccessible(page);
    await button(page, /^Founders Day/).click();
    await expect(shown(page, 'Vinohrady is closed, and there are no lessons')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'All classes').click();
    await button(page.getByRole('dialog'), 'Bees').click();
    await expect(dayOf(monday).getByRole('button')).toHaveText([/^Music/, /^Picnic/]);
    await page.reload();
    await expect(dayOf(monday).getByRole('button')).toHaveText([/^Music/, /^Picnic/]);

    await appIsKept(page);
    await page.context().setOffline(true);
    await page.reload();
    await expect(dayOf(monday).getByRole('button')).toHaveText([/^Music/]);
    await expect(dayOf(tuesday).getByRole('button')).toHaveText([/^Founders Day/]);
    await page.context().setOffline(false);
    await button(page, /^Picnic/).click();
    await expect(page).toHaveURL(`/event/${event.id}`);

    await page.goBack();
    await button(page, /Vinohrady/).click();
    await button(page.getByRole('dialog'), 'Žižkov').click();
    await expect(dayOf(monday)).toContainText('Nothing planned');
    await expect(dayOf(tuesday)).toContainText('Nothing planned');

    await page.goto(`/class/${bees.id}/timetable`);
    await expect(page.getByRole('group', { name: 'Monday' })).toContainText('Music');
    await expect(page.getByRole('group', { name: 'Tuesday' })).toContainText('Gym');
    await expectAccessible(page);
  });
});
