import { readFileSync } from 'node:fs';
import { addDays } from '@rollbook/core/shared/dates';
import { withBilling } from '../apps/server/testing/billing';
import { holdPrint } from './print';
import { button, DESKTOP, expect, expectAccessible, field, shown, signIn, test, today } from './support';

const dialog = (page) => page.getByRole('dialog').last();

async function openInvoices(page, manager) {
  await signIn(page, manager, 'More');
  await button(page, 'Invoices').click();
}

async function chooseChild(page, name) {
  await button(page, /^Child: /).click();
  await button(dialog(page), name).click();
}

async function fillLine(page, number, description, qty, unitPrice) {
  const line = page.getByRole('group', { name: `Line ${number}`, exact: true });
  await field(line, 'Description').fill(description);
  await field(line, 'Quantity').fill(qty);
  await field(line, 'Unit price').fill(unitPrice);
}

test('a manager writes an invoice, sends it, corrects it and marks it paid', async ({ page, product }) => {
  const { manager } = await product.daycare({ children: 1 });
  await openInvoices(page, manager);
  await expect(shown(page, /No invoices yet/)).toBeVisible();
  await button(page, 'Invoice settings').click();
  await field(page, 'Seller and bank details').fill('Oaks Ltd, IBAN CZ00');
  await button(page, 'Save').click();

  await button(page, 'New invoice').click();
  await chooseChild(page, 'Anna Adler');
  await fillLine(page, 1, 'Tuition', '0', '150.00');
  await button(page, 'Save draft').click();
  await expect(shown(page, /Enter a number above 0/)).toBeVisible();
  await fillLine(page, 1, 'Tuition', '2', '150.00');
  await button(page, 'Add a line').click();
  await fillLine(page, 2, 'Meals', '1', '35,50');
  await expect(shown(page, '€335.50')).toBeVisible();
  await expect(button(page, 'Payer: Pat Adler')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  await button(page, 'Send').click();
  for (const text of ['INV-0001', 'Sent', '€335.50', 'Not emailed', 'Oaks Ltd, IBAN CZ00'])
    await expect(shown(page, text)).toBeVisible();

  await button(page, 'Edit').click();
  for (const number of [1, 2]) await fillLine(page, number, 'Lunch', '1.5', '10.03');
  await expect(shown(page, '€15.05')).toHaveCount(2);
  await expect(shown(page, '€30.10')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, /Total: €335\.50/)).toBeVisible();
  await expect(shown(page, '€30.10')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Mark paid').click();
  await expect(shown(dialog(page), 'INV-0001 · Anna Adler · €30.10')).toBeVisible();
  await button(dialog(page), 'Mark paid').click();
  await expect(shown(page, 'Paid')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, /Anna Adler €30\.10 INV-0001/)).toBeVisible();
});

test('an invoice due yesterday is overdue with one reminder; plans; no connection', async ({ page, product }) => {
  const oaks = withBilling(await product.daycare({ children: 1 }));
  await oaks.sent({ dueDate: addDays(today(), -1) });
  await openInvoices(page, oaks.manager);
  await button(page, 'Paid').click();
  await expect(shown(page, 'No invoice has this status')).toBeVisible();
  await button(page, 'Overdue').click();
  const row = button(page, /INV-0001.*1 automatic reminder/);
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await row.click();
  await expect(shown(page, 'Automatic reminder')).toHaveCount(1);
  await button(page, 'Remind').click();
  await expect(shown(page, 'Manual reminder')).toBeVisible();
  await expect(button(page, 'Remind')).toBeDisabled();
  await button(page, 'Void').click();
  await button(dialog(page), 'Void').click();
  await expect(button(page, 'Mark paid')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Billing plans').click();
  await button(page, 'New plan').click();
  await button(page, 'Anna Adler').click();
  await field(page, 'Day of the month').fill('29');
  await fillLine(page, 1, 'Monthly fee', '1', '1,200');
  await button(page, '1200, a whole number').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a day from 1 to 28')).toBeVisible();
  await field(page, 'Day of the month').fill('5');
  await button(page, 'Save').click();
  await button(page, /Anna Adler Next draft on 5 .*€1,200\.00 Active/).click();
  await button(page, 'Active').click();
  await button(page, 'Save').click();
  await expect(button(page, /Anna Adler.*Paused/)).toBeVisible();

  await product.stop();
  await button(page, 'Back').click();
  await expect(shown(page, "You're offline")).toBeVisible();
});

test('the office bills a month on a desktop', async ({ page, product }) => {
  const oaks = withBilling(await product.daycare({ children: 3 }));
  await oaks.addChild((await oaks.addClass('Owls')).id, { firstName: 'Žofie', lastName: 'Malá' });
  await oaks.plan({ dayOfMonth: 20 });
  await page.setViewportSize(DESKTOP);
  await signIn(page, oaks.manager, 'Invoices');
  await button(page, 'Billing plans').click();
  await button(page, 'New plan').click();
  await button(page, 'All who have no plan').click();
  await button(page, 'Children of Bees').click();
  await button(page, 'Anna Adler Has a plan').click();
  await field(page, 'Day of the month').fill('1');
  await button(page, /^First month: April/).click();
  await button(dialog(page), 'March 2027').click();
  await fillLine(page, 1, 'Tuition', '1', '100');
  await button(page, 'Save').click();
  await expect(shown(page, /Already billed by a plan: Anna Adler\./)).toBeVisible();
  await button(dialog(page), 'Add').click();
  await expect(page.getByRole('table', { name: 'Billing plans' }).getByRole('row')).toHaveCount(6);
  await button(page, 'Back').click();

  await button(page, 'Send 4 drafts').click();
  await button(dialog(page), 'Send').click();
  await expect(shown(page, '4 invoices · €400.00 unpaid')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Child, payer or number').fill('zofie');
  await expect(shown(page, '1 invoice · €100.00 unpaid')).toBeVisible();
  await page.reload();
  await button(page, /^Mark paid: .*Žofie Malá/).click();
  await button(dialog(page), 'Mark paid').click();
  await expect(shown(page, '1 invoice · €0.00 unpaid')).toBeVisible();

  await button(page, 'Save CSV').click();
  const download = page.waitForEvent('download');
  await button(dialog(page), 'Save CSV').click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv.match(/^INV-\d+/gm)).toEqual(['INV-0001', 'INV-0002', 'INV-0003', 'INV-0004']);

  await button(page, 'Žofie Malá').click();
  const printed = holdPrint(page);
  await button(page, 'Print').click();
  expect(await (await printed).evaluate(({ body }) => body.innerText)).toMatch(/INV-000\d.*Žofie Malá.*€100.00/s);
  await page.goto(`${new URL(page.url()).pathname}/edit`);
  await expect(shown(page, 'This invoice is already paid')).toBeVisible();
  await expect(field(page, 'Description')).toBeHidden();
});

test('Save draft keeps the typing when the invoice was sent meanwhile', async ({ page, product }) => {
  const oaks = withBilling(await product.daycare({ children: 1 }));
  const draft = await oaks.draft();
  await signIn(page, oaks.manager, null);
  await page.goto(`/invoice/${draft.id}/edit`);
  await fillLine(page, 1, 'Tuition', '1', '99');
  await oaks.step('send', draft);
  await button(page, 'Save draft').click();
  await expect(shown(page, /was sent meanwhile/)).toBeVisible();
  expect((await oaks.detail(draft)).total).toBe('335.50');
  await button(page, 'Save').click();
  await expect(shown(page, 'Correction')).toBeVisible();
  expect((await oaks.detail(draft)).total).toBe('134.50');
});
