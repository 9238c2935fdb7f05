import { accountsApi } from '@rollbook/core/accounts/api';
import { staffApi } from '@rollbook/core/staff/api';
import { withBilling } from '../apps/server/testing/billing';
import { markPresent, row } from './register-page';
import { button, DESKTOP, expect, field, shown, signIn, test } from './support';

const LONG_EMAIL = 'konstantina.papadimitrakopoulou@example.com';

/** The texts that reach past their box, and the amounts that break across lines. It runs in the page. */
function misfits() {
  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: holder, textContent: text } = texts.currentNode;
    if (!holder.checkVisibility() || holder.closest('svg')) continue;
    const range = document.createRange();
    range.selectNodeContents(texts.currentNode);
    const [drawn, box] = [range.getBoundingClientRect(), holder.parentElement.getBoundingClientRect()];
    const isCutShort = getComputedStyle(holder).overflow !== 'visible';
    const isAmount = /^[\d.,]+\s€$/.test(text);
    if ((!isCutShort && drawn.right > box.right + 1) || (isAmount && range.getClientRects().length > 1))
      found.push(text);
  }
  return found;
}

test('Greek, large amounts and a long address stay in their boxes', async ({ page, product }) => {
  const oaks = await product.daycare({ children: 0 });
  const { manager, bees, location } = oaks;
  const child = await oaks.addChild(bees.id, { parents: [{ name: 'Konstantina', email: LONG_EMAIL }] });
  await withBilling({ ...oaks, children: [child] }).sent({
    lines: [{ description: 'Fees', qty: '1', unitPrice: '1234567.50' }],
  });
  await manager.call(staffApi.invite, {
    body: { email: LONG_EMAIL, role: 'teacher', locationIds: [location.id], classIds: [bees.id] },
  });
  await manager.call(accountsApi.update, { body: { language: 'el' } });
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, manager, null);
  await expect(button(page, 'Τάξεις')).toBeVisible();

  for (const [address, text] of [
    ['/reports', /^1\.234\.567,50/],
    ['/invoices', /^1\.234\.567,50/],
    ['/staff', LONG_EMAIL],
  ] as const) {
    await page.goto(address);
    await expect(shown(page, text).first()).toBeVisible();
    expect(await page.evaluate(misfits), address).toEqual([]);
  }

  await page.goto(`/class/${bees.id}/timetable`);
  await button(page, 'Προσθήκη μαθήματος').click();
  await expect(shown(page, LONG_EMAIL)).toBeVisible();
  expect(await page.evaluate(misfits)).toEqual([]);

  await page.goto('/chat/emergency');
  const title = page.getByRole('heading', { name: 'Έκτακτη ανάγκη' });
  await expect(title, 'room for the accent that hangs to the left').toHaveCSS('padding-left', '4px');

  await page.setViewportSize(DESKTOP);
  await page.goto('/contacts');
  await expect(shown(page, LONG_EMAIL)).toBeVisible();
  expect(await page.evaluate(misfits)).toEqual([]);
});

test('turning a tablet keeps what is typed in a dialog of the register', async ({ page, product }) => {
  const { addTeacher, children } = await product.daycare({ children: 2 });
  const [first, second] = children.map((child) => row(page, child));
  await page.setViewportSize({ width: 820, height: 1180 });
  await signIn(page, await addTeacher());
  await markPresent(page, children[0]);
  await button(first, /^Anna Adler/).click();
  await first.getByRole('group', { name: 'Times' }).getByRole('button').click();
  await field(page, 'Arrival').fill('07:15');
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByText('Tereza Teacher')).toBeAttached();
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(first).toContainText('In 07:15');
  await expect.poll(async () => (await second.boundingBox()).x > (await first.boundingBox()).x).toBe(true);
});

test('a tab in Safari offers to install the app, once', async ({ page, product }) => {
  const { manager } = await product.daycare({ children: 0 });
  await page.addInitScript(() => Object.assign(navigator, { standalone: false }));
  await signIn(page, manager, 'Classes');
  await button(page, 'Show me how').click();
  await expect(page.getByRole('dialog')).toContainText('Add to Home Screen');
  await button(page, 'Done').click();
  await page.reload();
  await expect(button(page, /^Bees/)).toBeVisible();
  await expect(button(page, 'Show me how')).toHaveCount(0);
});
