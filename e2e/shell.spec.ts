import { appIsKept, button, DESKTOP, expect, expectAccessible, field, shown, signIn, test } from './support';

test('the menu follows the screen size, and the app opens signed in with the server down', async ({
  page,
  product,
}) => {
  const { manager } = await product.daycare();
  await signIn(page, manager);
  await button(page, 'More').click();
  await expect(button(page, 'Staff')).toBeVisible();
  await expectAccessible(page);

  await appIsKept(page);
  await product.stop();
  await page.setViewportSize(DESKTOP);
  await page.reload();
  await expect(shown(page.getByRole('navigation'), 'Marta Manager')).toBeVisible();
  await expect(button(page, 'More')).toHaveCount(0);
});

test('a form that was opened by its address asks before the menu throws typed text away', async ({ page, product }) => {
  const { manager } = await product.daycare({ children: 0 });
  await page.setViewportSize(DESKTOP);
  await signIn(page, manager, null);
  await page.goto('/event/new');
  await field(page, 'Title').fill('Spring fair');
  await button(page.getByRole('navigation'), 'Classes').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Classes' })).toBeVisible();
});
