import { attendanceApi } from '@rollbook/core/attendance/api';
import { staffApi } from '@rollbook/core/staff/api';
import { PASSWORD } from '../apps/server/testing/daycare';
import { markAbsent, openRegister } from './register-page';
import { button, expect, expectAccessible, field, shown, signIn, test, today } from './support';

test('a removed teacher is shown the unsent marks, which go after a new invitation', async ({
  page,
  context,
  product,
}) => {
  const { manager, location, bees, children, addTeacher } = await product.daycare();
  const teacher = await addTeacher();
  const query = { classId: bees.id, from: today(), to: today() };
  const stored = async () => (await manager.call(attendanceApi.records, { query })).items;
  await signIn(page, teacher);
  await openRegister(page, bees.id);
  await context.setOffline(true);
  await markAbsent(page, children[0], 'Sick');
  await expect(button(page, 'Offline · 1 Pending')).toBeVisible();

  await manager.call(staffApi.remove, { params: { id: teacher.memberId } });
  await context.setOffline(false);
  await expect(shown(page, /^Some changes made on this device have not been sent/)).toBeVisible();
  await expect(shown(page, /Anna/)).toHaveCount(0);
  await field(page, 'Email').fill(teacher.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in with email').click();
  for (const text of ['1 change has not been sent', 'Anna Adler', /^Absent · Sick · .*3 Mar/])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);
  expect(await stored()).toEqual([]);

  const body = { email: teacher.email, role: 'teacher', locationIds: [location.id], classIds: [bees.id] };
  await page.goto((await manager.call(staffApi.invite, { body })).inviteUrl);
  await button(page, /^Join/).click();
  await expect.poll(stored).toMatchObject([{ childId: children[0].id, reason: 'sick' }]);
});
