import { join } from 'node:path';
import { addDays } from '@rollbook/core/shared/dates';
import { PASSWORD } from '../apps/server/testing/daycare';
import { expectMarked, expectTally, markAbsent, markRestPresent, row, rows } from './register-page';
import { appIsKept, button, expect, field, shown, test, today } from './support';

const LIST = join(import.meta.dirname, '../apps/server/src/features/roster-import/fixtures/plain.csv');

test.use({ timezoneId: 'Europe/Prague' });

test("a newcomer sets up a daycare, imports a list, marks offline and approves a parent's request", async ({
  page,
  context,
  browser,
}) => {
  const openSection = (where, name) => button(where.getByRole('navigation'), name).click();
  async function openBees(where) {
    await openSection(where, 'Attendance');
    await button(where, /^Bees.*here now/)
      .first()
      .click();
    await expect(rows(where)).toHaveCount(24);
  }

  await test.step('an account and a daycare', async () => {
    await page.goto('/');
    await button(page, 'Create account').click();
    await field(page, 'Your name').fill('Marta Veselá');
    await field(page, 'Email').fill('marta@example.com');
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await button(page, 'Create institution').click();
    await field(page, 'Institution name').fill('Little Oaks');
    await button(page, /^Currency/).click();
    await field(page, 'Search').fill('euro');
    await button(page, 'EUR · Euro').click();
    await button(page, 'Finish setup').click();
  });

  await test.step('the class list', async () => {
    await button(page, 'Import a class list').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await chooser).setFiles(LIST);
    await button(page, 'Import 24 children').click();
    await button(page, 'Send invites').click();
    await expect(shown(page, /^Not emailed: 24\./)).toBeVisible();
    await button(page, 'Done').click();
    await expect(button(page, 'Bees 24 children')).toBeVisible();
  });

  await test.step('the register, with the network off', async () => {
    await openBees(page);
    await appIsKept(page);
    await context.setOffline(true);
    await markAbsent(page, 'Ben Baker', 'Sick', 'A cough');
    await markRestPresent(page);
    await expect(shown(page, 'Offline · 24 Pending')).toBeVisible();
    await page.reload();
    await expectTally(page, 23, 1, 0);
    await expect(row(page, 'Ben Baker')).toContainText(/Sick.*Pending.*A cough/);
    await context.setOffline(false);
    await expect(shown(page, 'All saved')).toBeVisible();
  });

  const elsewhere = await browser.newContext();
  const other = await elsewhere.newPage();
  await test.step('the marks, on another device', async () => {
    await other.goto('/');
    await field(other, 'Email').fill('marta@example.com');
    await field(other, 'Password').fill(PASSWORD);
    await button(other, 'Sign in with email').click();
    await openBees(other);
    await expectTally(other, 23, 1, 0);
    await expectMarked(other, 'Ben Baker', 'Absent');
  });

  await test.step("a parent's link, a request and its approval", async () => {
    await button(page, 'Children').click();
    await button(page, 'Anna Adler').click();
    await button(page, 'Private link: Laura Adler').click();
    await button(page, 'Make a new link').click();
    await other.goto(await field(page, 'Private link').inputValue());
    await button(page, 'Close').click();
    await button(page, 'Back').click();
    await button(page, 'Attendance').click();
    await expectTally(page, 23, 1, 0);

    await other.getByRole('link', { name: 'Report an absence' }).click();
    await other.getByRole('radio', { name: 'Sick' }).check();
    await other.getByLabel('First day').fill(addDays(today(), 1));
    await button(other, 'Send request').click();
    await expect(shown(other, 'Awaiting approval')).toBeVisible();

    const request = page.getByRole('group', { name: 'Absence request: Anna Adler' });
    await expect(request).toContainText(/Anna Adler.*Sick/);
    await button(request, 'Approve').click();
    await expect(request).toBeHidden();
    await other.reload();
    await expect(shown(other, 'Approved')).toBeVisible();
    await button(page, 'Next day').click();
    await expect(row(page, 'Anna Adler')).toContainText('Sick · Approved');
  });
  await elsewhere.close();
});
