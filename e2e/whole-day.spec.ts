import { attendanceApi } from '@rollbook/core/attendance/api';
import { childrenApi } from '@rollbook/core/children/api';
import { expectTally, markAbsent, markPresent, markRestPresent, row, rows } from './register-page';
import { appIsKept, button, expect, expectAccessible, field, PHONE, shown, signIn, test, today } from './support';

test.use({ startsAt: '2027-03-03T06:42:00Z' });

const HOUR = 3_600_000;

test('two teachers live one day, one of them offline for the afternoon', async ({ page, browser, product }) => {
  const oaks = await product.daycare({ children: 4 });
  const {
    manager,
    bees,
    children: [anna, bence, chloe, daniel],
  } = oaks;
  const owls = await oaks.addClass('Owls');
  const ota = await oaks.addChild(bees.id, { firstName: 'Ota', lastName: 'Malý', bookedDays: [2, 4] });
  await manager.call(childrenApi.update, { params: { id: chloe.id }, body: { ...chloe, careNote: 'Nuts' } });
  const records = async () =>
    (await manager.call(attendanceApi.records, { query: { classId: bees.id, from: today(), to: today() } })).items;
  const recordOf = async (child) => (await records()).find(({ childId }) => childId === child.id);
  const late = await browser.newPage({ baseURL: product.url, viewport: PHONE, locale: 'en-GB' });

  await test.step('the morning', async () => {
    await page.clock.install({ time: new Date() });
    await signIn(page, await oaks.addTeacher());
    await appIsKept(page);
    await expectTally(page, 0, 0, 4);
    await expect(row(page, ota)).toBeHidden();
    await markAbsent(page, daniel, 'Sick', 'Fever');
    await markPresent(page, daniel);
    await button(page, 'Undo').click();
    await expect(row(page, daniel)).toContainText('Fever');
    await markRestPresent(page);
    await expectTally(page, 3, 1, 0);
    await expect(row(page, chloe)).toContainText(/Nuts.*In 07:4\d/);
    await button(page, 'Not booked today · 1').click();
    await expect(row(page, ota)).toContainText('Not booked');
    await expect(shown(page, 'All saved')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('pick-up and a hand-over, offline', async () => {
    await page.context().setOffline(true);
    await product.skipAhead(8 * HOUR);
    await page.clock.fastForward(8 * HOUR);
    await button(page, 'Pick-up (3)').click();
    await expect(rows(page)).toHaveCount(3);
    await button(row(page, anna), 'Went home').dblclick({ delay: 100 });
    await expect(row(page, anna)).toContainText(/07:4\d–15:4\d/);
    await button(row(page, anna), /^Anna Adler/).click();
    await button(row(page, anna), anna.parents[0].name).click();
    await button(row(page, anna), /^07:4\d–/).click();
    await field(page, 'Departure').fill('7.00');
    await button(page.getByRole('dialog'), 'Save').click();
    await expect(shown(page, 'The departure is before the arrival')).toBeVisible();
    await field(page, 'Departure').fill('15.31');
    await button(page.getByRole('dialog'), 'Save').click();
    await expect(row(page, anna)).toContainText('–15:31');
    await expectAccessible(page);

    await button(page, 'Hand over to…').click();
    await button(page, 'Hand over (2)').click();
    await expect(row(page, bence)).toContainText('With Owls');
    await page.reload();
    await expect(button(row(page, bence), 'Take back')).toBeVisible();
    await button(page, 'Roll call').click();
    await expect(shown(page, '0 of 2 counted')).toBeVisible();
  });

  await test.step('the other class takes over', async () => {
    await signIn(late, await oaks.addTeacher([owls.id], 'Réka'));
    await page.context().setOffline(false);
    await expect(row(late, chloe)).toContainText(/Nuts.*From Bees/, { timeout: 45_000 });
    await button(row(late, bence), 'Went home').click();
    await button(late, 'Roll call').click();
    await expect(shown(late, '0 of 1 counted')).toBeVisible();
  });

  await expect.poll(() => recordOf(bence)).toMatchObject({ classId: bees.id, wentHome: true });
  expect(await recordOf(anna)).toMatchObject({
    visits: [{ leftAt: '2027-03-03T14:31:00.000Z', collectedBy: anna.parents[0].name }],
  });
  expect([await recordOf(daniel), await recordOf(ota)]).toMatchObject([{ reason: 'sick', note: 'Fever' }, undefined]);
  await late.close();
});
