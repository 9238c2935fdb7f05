import { gradebookApi } from '@rollbook/core/gradebook/api';
import { button, expect, expectAccessible, field, shown, signIn, test } from './support';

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
  await context.setOffline(true);
  await button(page, '7').click();
  await button(page, '6').click();
  await expect(page.getByRole('alert')).toContainText("Bence Baker, Counting and 1 more. You're offline");
  await context.setOffline(false);
  await button(page.getByRole('alert'), 'Retry').click();
  await expect(shown(group('Counting'), '7.00')).toBeVisible();
  await button(page, 'Comment').click();
  await field(page, 'Comment').fill('Counts to 20');
  await button(page, 'Save').click();
  await expect(field(page, 'Chloe Carter, Counting, Comment: Counts to 20')).toHaveValue('6');

  await button(page, /^Shapes/).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog').last(), 'Delete').click();
  await expect(group('Anna Adler, Average 8.00')).toBeVisible();
  const { items } = await manager.call(gradebookApi.list, { query: { classId: bees.id } });
  expect(items).toMatchObject([{ name: 'Counting', average: '7.00' }]);
});
