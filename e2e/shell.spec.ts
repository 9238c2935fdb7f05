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

test('the second half of a double tap does not reach what has come under the finger', async ({ page, product }) => {
  const { manager } = await product.daycare();
  await signIn(page, manager, 'Classes');
  await button(page, /^Bees/).click();
  await expect(button(page, /^Anna Adler/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Bees/).hover();
  const { x, y } = await button(page, /^Bees/).boundingBox();

  // Stopping the page's animations holds the moment after the first tap for as long as the test needs.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.evaluate(() => {
    const tapped = ((window as any).tapped = []);
    addEventListener('click', ({ target }) => tapped.push(Boolean((target as Element).closest('#root'))), true);
  });
  await page.mouse.click(x + 40, y + 20);
  await expect(button(page, /^Anna Adler/)).toBeVisible();
  await page.mouse.click(x + 44, y + 24);
  await page.mouse.click(x + 40, 700);
  expect(await page.evaluate(() => (window as any).tapped)).toEqual([true, false, true]);
});
