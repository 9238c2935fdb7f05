import { invoicesApi, plansApi } from '@rollbook/core/billing/api';
import { childrenApi } from '@rollbook/core/children/api';
import { classesApi } from '@rollbook/core/classes/api';
import { addDays } from '@rollbook/core/shared/dates';
import { withBilling } from '../apps/server/testing/billing';
import { button, expect, field, shown, signIn, test, today } from './support';

const HOUR = 3600 * 1000;
const dialog = (page) => page.getByRole('dialog').last();

test('classes say what is so: a double, an archive, a newcomer and a stopped plan', async ({ page, product }) => {
  const oaks = withBilling(await product.daycare({ children: 1 }));
  const { manager, bees, children } = oaks;
  const owls = await oaks.addClass('Owls');
  await manager.call(classesApi.update, { params: owls, body: { archived: true } });
  await oaks.addChild(bees.id, { firstName: 'Nina', lastName: 'Newcomer', startsOn: addDays(today(), 7) });
  const plan = await oaks.plan({ dayOfMonth: 4 });
  await manager.call(childrenApi.move, { body: { childIds: [children[0].id], classId: null, from: today() } });
  // The plan stops on its next day.
  await product.skipAhead(18 * HOUR);
  await expect.poll(async () => (await manager.call(plansApi.get, { params: plan })).stopped).toBe(true);

  await signIn(page, manager, null);
  await page.goto('/classes');
  await button(page, 'Add class').click();
  await field(page, 'Class name').fill('bees ');
  await button(page, 'Save').click();
  await expect(shown(page, 'There is already a class “Bees” here')).toBeVisible();

  await page.goto(`/class/${owls.id}/children`);
  await expect(shown(page, /archived/)).toBeVisible();
  await expect(button(page, 'Add child')).toHaveCount(0);

  await page.goto(`/class/${bees.id}/gallery`);
  await button(page, 'New album').click();
  await button(page, 'Chosen children').click();
  await expect(button(page, 'Nina Newcomer')).toBeVisible();

  await page.goto(`/child/${children[0].id}/edit`);
  await button(page, 'Bring back').click();
  await expect(shown(dialog(page), /billing plan is stopped/)).toBeVisible();
});

test('a draft with the offered due date is not overdue when sent late, and Mark paid names it', async ({
  page,
  product,
}) => {
  const { manager } = await product.daycare({ children: 1 });
  await signIn(page, manager, null);
  await page.goto('/invoice/new');
  await button(page, /^Child: /).click();
  await button(dialog(page), 'Anna Adler').click();
  await field(page, 'Description').fill('Tuition');
  await field(page, 'Unit price').fill('150');
  await button(page, 'Save draft').click();
  await expect(button(page, 'Send')).toBeVisible();

  await product.skipAhead(20 * 24 * HOUR);
  const [params] = (await manager.call(invoicesApi.list)).items;
  await manager.call(invoicesApi.send, { params });
  const sent = await manager.call(invoicesApi.get, { params });
  expect(sent).toMatchObject({ status: 'sent', dueDate: addDays(today(), 14) });

  await page.reload();
  await button(page, 'Mark paid').click();
  await expect(shown(dialog(page), 'INV-0001 · Anna Adler · €150.00')).toBeVisible();
});
