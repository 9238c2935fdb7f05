import { attendanceApi } from '@rollbook/core/attendance/api';
import { markPresent, openRegister, row } from './register-page';
import { expect, shown, signIn, test } from './support';

/** Marks the first child, and gives the dates on which the server then holds a record. */
async function markFirstChild(page, { manager, bees, children }, period) {
  await markPresent(page, children[0]);
  await expect(row(page, children[0])).not.toContainText('Pending');
  const { items } = await manager.call(attendanceApi.records, { query: { classId: bees.id, ...period } });
  return items.map(({ date }) => date);
}

async function open(page, product) {
  const oaks = await product.daycare();
  await signIn(page, oaks.manager, null);
  await openRegister(page, oaks.bees.id);
  return oaks;
}

test.describe('on a Sunday', () => {
  test.use({ startsAt: '2027-03-07T09:00:00Z' });

  test('the register says that it is closed, and can still be marked', async ({ page, product }) => {
    const oaks = await open(page, product);
    await expect(shown(page, /Closed/).first()).toBeVisible();
    expect(await markFirstChild(page, oaks, { from: '2027-03-01', to: '2027-03-31' })).toEqual(['2027-03-07']);
  });
});

test.describe('at midnight on 31 December in Prague', () => {
  test.use({ startsAt: '2027-12-31T22:50:00Z', timezoneId: 'America/New_York' });

  test('an open register rolls over to 1 January', async ({ page, product }) => {
    await page.clock.install({ time: new Date() });
    const oaks = await open(page, product);
    const period = { from: '2027-12-01', to: '2028-01-31' };
    await expect(shown(page, /31 Dec/).first()).toBeVisible();
    expect(await markFirstChild(page, oaks, period)).toEqual(['2027-12-31']);

    await product.skipAhead(12 * 60_000);
    await page.clock.fastForward(12 * 60_000);
    await expect(shown(page, /^1.Jan/).first()).toBeVisible();
    await expect(row(page, oaks.children[0])).toContainText('Not marked');
    await expect.poll(() => markFirstChild(page, oaks, period)).toEqual(['2027-12-31', '2028-01-01']);
  });
});
