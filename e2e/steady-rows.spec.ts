import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { addDays } from '@rollbook/core/shared/dates';
import { markPresent, row } from './register-page';
import { button, expect, signIn, test, today } from './support';

test('a request that arrives in the middle of marking moves no row until she pauses', async ({ page, product }) => {
  const { children, addTeacher, parentOf } = await product.daycare();
  const [anna, bence] = children;
  const parent = await parentOf(anna);
  await page.clock.install();
  await signIn(page, await addTeacher());
  await markPresent(page, anna);
  const topOf = async (child) => (await row(page, child).boundingBox()).y;
  const before = await topOf(bence);

  // From here the page's time passes only as far as the test lets it, and she taps again every half second.
  await page.clock.pauseAt(Date.now() + 60_000);
  const goOn = async () => {
    await button(row(page, anna), 'Present').click();
    await page.clock.runFor(500);
  };
  await goOn();
  const day = addDays(today(), 1);
  await parent.call(requestsApi.parentCreate, { body: { childId: anna.id, from: day, to: day, reason: 'sick' } });
  await expect.poll(() => goOn().then(() => button(page, 'Approve').count()), { intervals: [50] }).toBe(1);
  expect(await topOf(bence)).toBe(before);

  await page.clock.resume();
  await expect(button(page, 'Approve')).toBeInViewport();
  expect(await topOf(bence)).toBeGreaterThan(before);
});
