import { randomUUID } from 'node:crypto';
import { billingFaults } from '@rollbook/core/billing/faults';
import { mustTake, remindAgainAt, type Step } from '@rollbook/core/billing/rules';
import type { Confirmation, InvoiceChange, NewInvoice, Payment } from '@rollbook/core/billing/schema';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { fromMinor } from '@rollbook/core/shared/money';
import { found } from '#platform/http/route';
import { correct } from './corrections';
import { chargeColumns, draftsOf, dueDateOf } from './drafts';
import { requireFamily, requirePayer } from './families';
import { announce, recallMail } from './mail';
import { loadInvoice, requireRow } from './queries';
import { sendDrafts } from './sending';
import { lockBilling, storeInvoice, todayAt, type Call, type InvoiceRow } from './store';

/** Runs `work` if the invoice's status calls for the step, and answers the invoice as it then is. */
async function take({ db, now }: Call, id: string, step: Step, work: (row: InvoiceRow) => Promise<unknown>) {
  await lockBilling(db);
  const row = await requireRow(db, id);
  const isSentFree = step === 'send' && row.status === 'paid' && row.total === 0;
  if (!isSentFree && mustTake(row.status, step)) await work(row);
  return loadInvoice(db, id, now);
}

async function editDraft({ db, now }: Call, row: InvoiceRow, { lines, dueDate, ...input }: InvoiceChange) {
  const childId = input.childId ?? row.childId;
  const family = await requireFamily(db, childId, now);
  const keepsPayer = !input.parentId && childId === row.childId;
  const parentId = keepsPayer ? row.parentId : (requirePayer(family, input.parentId)?.id ?? null);
  const daysUntilDue = dueDate === dueDateOf(row, family.today) ? row.daysUntilDue : null;
  await storeInvoice(db, row.id, {
    childId,
    parentId,
    dueDate,
    daysUntilDue,
    missedDay: null,
    locationId: family.locationId,
    ...chargeColumns(lines),
  });
}

async function editIssued(call: Call, row: InvoiceRow, { childId, parentId, lines, dueDate }: InvoiceChange) {
  if (childId && childId !== row.childId) throw billingFaults.childIsFixed({ field: 'childId' });
  const newPayer =
    parentId && parentId !== row.parentId
      ? requirePayer(await requireFamily(call.db, row.childId, call.now), parentId)
      : undefined;
  await correct(call, row, { ...chargeColumns(lines), dueDate }, newPayer);
}

export const changeInvoice = (call: Call, id: string, edit: InvoiceChange) =>
  take(call, id, 'edit', async (row) => {
    if (edit.asDraft && row.status !== 'draft') throw billingFaults.invoiceWasSent();
    const input = mergeEdit(await loadInvoice(call.db, id, call.now), edit);
    await (row.status === 'draft' ? editDraft : editIssued)(call, row, input);
  });

/** An id that is already stored is a repeat, and edits that invoice while it is a draft. */
export async function addInvoice(call: Call, { id = randomUUID(), ...input }: NewInvoice) {
  const { db, now } = call;
  await lockBilling(db);
  if (await db.isStored('invoices', id)) {
    const row = await requireRow(db, id);
    if (row.status === 'draft') await editDraft(call, row, input);
  } else {
    const family = await requireFamily(db, input.childId, now);
    const parentId = requirePayer(family, input.parentId)?.id ?? null;
    const drafts = await draftsOf(db, [{ ...input, id, parentId, family }]);
    await db.insert(
      'invoices',
      drafts.map((draft) => draft.row),
    );
  }
  return loadInvoice(db, id, now);
}

export const sendInvoice = (call: Call, id: string) => take(call, id, 'send', () => sendDrafts(call, [id]));

export const remindPayer = (call: Call, id: string) =>
  take(call, id, 'remind', async (row) => {
    const { db, app, userId, now } = call;
    if (remindAgainAt(row.lastManualAt, now)) throw billingFaults.remindedRecently();
    await storeInvoice(db, id, { lastManualAt: now.toISOString(), lastReminderAt: now.toISOString() });
    await announce(db, app, [row], { kind: 'manual', now, userId });
  });

export const voidInvoice = (call: Call, id: string) =>
  take(call, id, 'void', async () => {
    await storeInvoice(call.db, id, { status: 'void', nextReminderOn: null });
    await recallMail(call.db, id);
  });

export async function payInvoice(call: Call, id: string, { paymentRef, paidOn }: Payment) {
  const invoice = await take(call, id, 'pay', async (row) => {
    const today = await todayAt(call.db, row, call.now);
    if (paidOn && paidOn > today) throw billingFaults.paidInFuture({ field: 'paidOn' });
    if (paidOn && paidOn < today && paidOn < (row.issueDate ?? paidOn))
      throw billingFaults.paidBeforeIssue({ field: 'paidOn' });
    await storeInvoice(call.db, id, { status: 'paid', paymentRef, paidOn: paidOn ?? today, nextReminderOn: null });
    await recallMail(call.db, id, ['automatic', 'manual']);
  });
  // Another reference is another payment, which somebody has to look into.
  if (paymentRef && invoice.paymentRef && paymentRef !== invoice.paymentRef) throw billingFaults.invoiceIsPaid();
  return invoice;
}

export async function confirmPayment(call: Call, { number, amount, ...payment }: Confirmation) {
  await lockBilling(call.db);
  const numbered = call.db.from('invoices').select(['id', 'total']).where('number', '=', number);
  const { id, total } = found(await numbered.executeTakeFirst());
  if (amount !== fromMinor(total)) throw billingFaults.wrongAmount({ field: 'amount' });
  return payInvoice(call, id, payment);
}
