import { appIsKept, button, DESKTOP, expect, expectAccessible, shown, signIn, test } from './support';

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
