import { nextReminderOn, openStatus } from '@rollbook/core/billing/rules';
import type { Wording } from '@rollbook/core/billing/schema';
import { childFaults, type Parent } from '@rollbook/core/children/schema';
import type { Changes } from '#platform/database/changes';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { settledIfFree } from './drafts';
import { requireFamily, requirePayer, withPresentPayer } from './families';
import { announce, recallMail, tellFormerPayer } from './mail';
import { toSheet } from './queries';
import { lockBilling, storeInvoice, todayAt, type Call, type InvoiceRow } from './store';

type Correction = Partial<Pick<InvoiceRow, 'lines' | 'total' | 'dueDate'>>;

/** The payer who will not hear of this correction, unless an earlier one already holds what that payer last saw. */
async function partingPayer(db: WriteScope, row: InvoiceRow, corrected: InvoiceRow) {
  const entries = (payerId: string | null) => ({ invoiceId: row.id, formerPayerId: payerId ?? '' });
  const [told] = await withPresentPayer(db, [corrected]);
  if (told) {
    const own = db.update('invoiceLog').where((eb) => eb.and(entries(told.parentId)));
    await own.set({ formerPayerId: null }).execute();
  }
  if (told?.parentId === row.parentId) return null;
  const earlier = db.from('invoiceLog').where((eb) => eb.and(entries(row.parentId)));
  return (await earlier.select('id').executeTakeFirst()) ? null : row.parentId;
}

/** Changes a sent or overdue invoice, logs what it said before, and mails it to the payer. */
export async function correct(call: Call, row: InvoiceRow, change: Correction, newPayer?: Parent) {
  const { db, app, userId, now } = call;
  const changed = { ...row, ...change, ...(newPayer && { parentId: newPayer.id, payerName: newPayer.name }) };
  if (!newPayer && changed.lines === row.lines && changed.dueDate === row.dueDate) return;

  const today = await todayAt(db, row, now);
  const corrected: InvoiceRow = {
    ...changed,
    status: openStatus(changed.dueDate, today),
    nextReminderOn: row.childId ? nextReminderOn(changed) : null,
    ...settledIfFree(changed, today),
  };
  await storeInvoice(db, row.id, corrected);
  await recallMail(db, row.id);
  const { lines, total, dueDate, parentId, payerName } = toSheet(row);
  const before: Wording = { lines, total, dueDate, parentId, payerName };
  const formerPayerId = await partingPayer(db, row, corrected);
  await announce(db, app, [corrected], { kind: 'corrected', now, userId, before, formerPayerId });
  if (newPayer) await tellFormerPayer(db, app, row);
}

/** Hands what the removed contacts were to pay to the chosen one. With nobody chosen, open invoices stay as they are. */
export async function contactsRemoved(db: WriteScope, app: App, removal: Changes['contactsRemoved']) {
  const { childId, parentIds, invoicesTo, userId, now } = removal;
  await lockBilling(db);
  const open = await db
    .from('invoices')
    .selectAll()
    .where('childId', '=', childId)
    .where('parentId', 'in', parentIds)
    .where('status', 'in', ['sent', 'overdue'])
    .orderBy('position')
    .execute();
  if (invoicesTo === 'ask' && open.length > 0)
    throw childFaults.payerNeeded({ values: { numbers: open.map(({ number }) => number).join(', ') } });

  const successor =
    invoicesTo && invoicesTo !== 'ask' ? requirePayer(await requireFamily(db, childId, now), invoicesTo) : undefined;
  for (const row of open)
    await (successor ? correct({ db, app, userId, now }, row, {}, successor) : recallMail(db, row.id));
  const parentId = successor?.id ?? null;
  await db
    .update('invoices')
    .set({ parentId })
    .where('status', '=', 'draft')
    .where('childId', '=', childId)
    .where('parentId', 'in', parentIds)
    .execute();
  await db
    .update('billingPlans')
    .set({ parentId })
    .where('childId', '=', childId)
    .where('parentId', 'in', parentIds)
    .execute();
}
