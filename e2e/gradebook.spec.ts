import { gradebookApi } from '@rollbook/core/gradebook/api';
import { appIsKept, button, expect, expectAccessible, field, PHONE, shown, signIn, test, today } from './support';

test('a teacher grades by keys and by taps, is refused 11, and loses nothing offline', async ({
  page,
  context,
  product,
}) => {
  const { manager, bees } = await product.daycare();
  await signIn(page, manager, null);
  await page.goto(`/class/${bees.id}/gradebook`);
  for (const name of ['Counting', 'Shapes']) {
    await button(page, 'Add assessment').click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(field(page, `Anna Adler, ${name}`)).toBeVisible();
  }
  const group = (name) => page.getByRole('group', { name, exact: true });

  await field(page, 'Anna Adler, Shapes').click();
  await page.keyboard.type('11\n');
  await expect(page.getByRole('alert')).toContainText('Enter a whole number from 1 to 10');
  await expectAccessible(page);
  await page.keyboard.type('9\n8\n');
  await expect(shown(group('Shapes'), '8.50')).toBeVisible();
  for (const key of ['ArrowUp', 'ArrowUp', 'ArrowRight', '8', 'Enter']) await page.keyboard.press(key);
  await expect(group('Anna Adler, Average 8.50')).toBeVisible();

  // Without a pause between the keys, each value must still replace the one that it lands on.
  await field(page, 'Anna Adler, Shapes').click();
  await page.keyboard.type('1\n10\n');
  await expect(shown(group('Shapes'), '5.50')).toBeVisible();

  await field(page, 'Bence Baker, Counting').click();
  await appIsKept(page);
  await context.setOffline(true);
  await button(page, '7').click();
  await button(page, '6').click();
  await button(page, 'Comment: Chloe Carter').click();
  await field(page, 'Comment').fill('Counts to 20');
  await button(page, 'Save').click();
  await expect(shown(page, /^Pending: 3/)).toBeVisible();
  await page.reload();
  await expect(shown(page, /^Pending: 3/)).toBeVisible();
  await context.setOffline(false);
  await expect(shown(group('Counting'), '7.00')).toBeVisible();
  await expect(field(page, 'Chloe Carter, Counting, Comment: Counts to 20')).toHaveValue('6');

  await button(page, /^Shapes/).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog').last(), 'Delete').click();
  await expect(group('Anna Adler, Average 8.00')).toBeVisible();
  const { items } = await manager.call(gradebookApi.list, { query: { classId: bees.id } });
  expect(items).toMatchObject([{ name: 'Counting', average: '7.00' }]);
});

test("an open gradebook shows a colleague's grade, and keeps its headings on a phone", async ({ page, product }) => {
  const { manager, bees, children, addTeacher } = await product.daycare({ children: 16 });
  const added = [];
  for (const name of ['Counting', 'Shapes', 'Colours', 'Letters'])
    added.push(
      await manager.call(gradebookApi.create, { body: { classId: bees.id, name, date: today(), scale: 'num10' } }),
    );
  await page.setViewportSize(PHONE);
  await signIn(page, await addTeacher(), null);
  await page.goto(`/class/${bees.id}/gradebook`);
  await expect(field(page, 'Anna Adler, Counting')).toHaveValue('');
  const params = { assessmentId: added[0].id, childId: children[0].id };
  await manager.call(gradebookApi.grade, { params, body: { value: '9', comment: 'Quick' } });
  await expect(field(page, 'Anna Adler, Counting, Comment: Quick')).toHaveValue('9');

  const [cell, heading] = [field(page, 'Nikos Novák, Counting'), button(page, /^Counting/)];
  await cell.click();
  await expect(field(page, /^Anna Adler, Counting/)).not.toBeInViewport({ ratio: 1 });
  await expect(heading).toBeInViewport({ ratio: 0.9 });
  expect((await heading.boundingBox()).x).toBeCloseTo((await cell.boundingBox()).x, -1);
});
