import { attendanceApi } from '@rollbook/core/attendance/api';
import { expectMarked, expectTally, markAbsent, markPresent, openRegister, row } from './register-page';
import { appIsKept, button, expect, expectAccessible, shown, signIn, test, today } from './support';

const pill = (page, label) => expect(button(page, label)).toBeVisible();

async function stored({ manager, bees, children }) {
  const { items } = await manager.call(attendanceApi.records, {
    query: { classId: bees.id, from: today(), to: today() },
  });
  const records = children.map((child) => items.find((record) => record.childId === child.id));
  return records.map((record) => record?.reason ?? record?.status ?? null);
}

async function arrive(page, site, teacher) {
  await signIn(page, teacher);
  await openRegister(page, site.bees.id);
  await pill(page, 'All saved');
}

test('marks made offline are Pending, outlive the page, and reach the server', async ({ page, context, product }) => {
  const site = await product.daycare();
  const [anna, bence] = site.children;
  await arrive(page, site, await site.addTeacher());
  await appIsKept(page);

  await context.setOffline(true);
  await markPresent(page, anna);
  await markAbsent(page, bence, 'Sick', 'Fever');
  await expect(shown(row(page, anna), 'Pending')).toBeVisible();
  await pill(page, 'Offline · 2 Pending');
  await page.close();

  const reopened = await context.newPage();
  await openRegister(reopened, site.bees.id);
  await expectTally(reopened, 1, 1, 1);
  await button(reopened, 'Offline · 2 Pending').click();
  await expect(shown(reopened, 'Absent · Sick · Fever')).toBeVisible();
  await expectAccessible(reopened);
  expect(await stored(site)).toEqual([null, null, null]);

  await context.setOffline(false);
  await expect(reopened.getByRole('heading', { name: 'All saved' })).toBeVisible();
  expect(await stored(site)).toEqual(['present', 'sick', null]);
  await button(reopened, 'Back').click();
  await expectTally(reopened, 1, 1, 1);
  await expect(shown(reopened, 'Pending')).toHaveCount(0);
});

test('two tabs marking offline share one queue and send each edit once', async ({ page, context, product }) => {
  const site = await product.daycare();
  const [anna, bence] = site.children;
  await arrive(page, site, await site.addTeacher());
  const other = await context.newPage();
  await openRegister(other, site.bees.id);
  const answered = [];
  context.on('response', (response) =>
    answered.push(...(response.request().postDataJSON()?.edits ?? []).map(() => response.status())),
  );

  await context.setOffline(true);
  await markPresent(page, anna);
  await expectMarked(other, anna, 'Present');
  await markPresent(other, bence);
  await markAbsent(other, anna, 'Sick');
  await expectMarked(page, anna, 'Absent');
  await pill(page, 'Offline · 2 Pending');

  await context.setOffline(false);
  for (const tab of [page, other]) {
    await pill(tab, 'All saved');
    await expectTally(tab, 1, 1, 1);
  }
  expect(await stored(site)).toEqual(['sick', 'present', null]);
  expect(answered).toEqual([200, 200, 200]);
});

test('a teacher whose mark lost to a colleague is told, and can use hers', async ({
  page,
  context,
  browser,
  product,
}) => {
  const site = await product.daycare();
  const [anna] = site.children;
  const colleague = await (await browser.newContext({ baseURL: product.url })).newPage();
  await Promise.all([
    arrive(page, site, await site.addTeacher()),
    arrive(colleague, site, await site.addTeacher(undefined, 'Gábor Nagy')),
  ]);

  await context.setOffline(true);
  await markPresent(page, anna);
  await markAbsent(colleague, anna, 'Sick');
  await expect.poll(() => stored(site)).toEqual(['sick', null, null]);
  await context.setOffline(false);
  await pill(page, '1 to check');

  await page.reload();
  await expect(page.getByRole('alert')).toHaveText(
    /Anna Adler.*Yours: Present.*Kept: Absent · Sick.*Gábor Nagy.*\d:\d\d/,
  );
  await expectMarked(page, anna, 'Absent');
  await expectAccessible(page);

  await button(page, 'Use mine').click();
  await expectMarked(colleague, anna, 'Present');
  await pill(page, 'All saved');
  expect(await stored(site)).toEqual(['present', null, null]);
  await colleague.context().close();
});

test('on a shared tablet, unsent marks wait for their own teacher', async ({ page, context, product }) => {
  const site = await product.daycare();
  const [jana, marek] = await Promise.all([site.addTeacher(undefined, 'Jana'), site.addTeacher(undefined, 'Marek')]);
  await arrive(page, site, jana);
  await appIsKept(page);

  await context.setOffline(true);
  for (const child of site.children) await markPresent(page, child);
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('3');
  await button(page.getByRole('dialog'), /^Sign out/).click();
  await expect(page).toHaveURL(/sign-in/);

  await context.setOffline(false);
  await arrive(page, site, marek);
  await expectTally(page, 0, 0, 3);
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL(/sign-in/);
  expect(await stored(site)).toEqual([null, null, null]);

  await arrive(page, site, jana);
  await expectTally(page, 3, 0, 0);
  expect(await stored(site)).toEqual(['present', 'present', 'present']);
});
