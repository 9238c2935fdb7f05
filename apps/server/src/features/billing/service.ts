import { randomUUID } from 'node:crypto';
import { billingFaults } from '@rollbook/core/billing/faults';
import { mustTake, nextReminderOn, openStatus, remindAgainAt, type Step } from '@rollbook/core/billing/rules';
import type { Confirmation, InvoiceChange, NewInvoice, Payment } from '@rollbook/core/billing/schema';
import { dateIn } from '@rollbook/core/shared/dates';
import { fromMinor } from '@rollbook/core/shared/money';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { chargeColumns, draftsOf, issue } from './drafts';
import { requireFamily, requirePayer } from './families';
import { announce, recallMail } from './mail';
import { loadInvoice, requireRow, toOwnInvoice } from './queries';
import { lockBilling, nextPosition, type InvoiceRow } from './store';

interface Call {
  db: WriteScope;
  app: App;
  caller: Staff;
  now: Date;
}

async function store(db: WriteScope, id: string, change: Partial<InvoiceRow>) {
  await db.update('invoices').set(change).where('id', '=', id).execute();
}

async function todayOf({ db, now }: Call, { locationId }: InvoiceRow) {
  const location = await db.from('locations').select('timeZone').where('id', '=', locationId).executeTakeFirstOrThrow();
  return dateIn(location.timeZone, now);
}

/** Runs `work` if the invoice's status calls for the step, and answers the invoice as it then is. */
async function take({ db, now }: Call, id: string, step: Step, work: (row: InvoiceRow) => Promise<void>) {
  await lockBilling(db);
  const row = await requireRow(db, id);
  if (mustTake(row.status, step)) await work(row);
  return loadInvoice(db, id, now);
}

async function editDraft({ db, now }: Call, row: InvoiceRow, { lines, dueDate, ...input }: InvoiceChange) {
  const childId = input.childId ?? row.childId;
  const family = await requireFamily(db, childId, now);
  const keepsPayer = !input.parentId && childId === row.childId;
  const parentId = keepsPayer ? row.parentId : (requirePayer(family, input.parentId)?.id ?? null);
  await store(db, row.id, { childId, parentId, dueDate, locationId: family.locationId, ...chargeColumns(lines) });
}

async function correct(call: Call, row: InvoiceRow, input: InvoiceChange) {
  const { db, app, caller, now } = call;
  if (input.childId && input.childId !== row.childId) throw billingFaults.childIsFixed({ field: 'childId' });
  const payer =
    input.parentId && input.parentId !== row.parentId
      ? requirePayer(await requireFamily(db, row.childId, now), input.parentId)
      : undefined;
  const change = { ...chargeColumns(input.lines), dueDate: input.dueDate };
  if (!payer && change.lines === row.lines && change.dueDate === row.dueDate) return;

  const corrected: InvoiceRow = {
    ...row,
    ...change,
    ...(payer && { parentId: payer.id, payerName: payer.name }),
    status: openStatus(change.dueDate, await todayOf(call, row)),
    nextReminderOn: nextReminderOn({ ...row, ...change }),
  };
  await store(db, row.id, corrected);
  await recallMail(db, row.id);
  const { lines, total, dueDate, parentId, payerName } = toOwnInvoice(row);
  const before = { lines, total, dueDate, parentId, payerName };
  await announce(db, app, [corrected], { kind: 'corrected', now, userId: caller.userId, before });
}

export const changeInvoice = (call: Call, id: string, input: InvoiceChange) =>
  take(call, id, 'edit', (row) => (row.status === 'draft' ? editDraft : correct)(call, row, input));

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

export const sendInvoice = (call: Call, id: string) =>
  take(call, id, 'send', async (draft) => {
    const { db, app, caller, now } = call;
    const row = { ...draft, position: await nextPosition(db, 'invoices') };
    const sent = await issue(db, [{ row, family: await requireFamily(db, row.childId, now) }]);
    for (const each of sent) await store(db, id, each);
    await announce(db, app, sent, { kind: 'sent', now, userId: caller.userId });
  });

export const remindPayer = (call: Call, id: string) =>
  take(call, id, 'remind', async (row) => {
    const { db, app, caller, now } = call;
    if (remindAgainAt(row.lastManualAt, now)) throw billingFaults.remindedRecently();
    await store(db, id, { lastManualAt: now.toISOString(), lastReminderAt: now.toISOString() });
    await announce(db, app, [row], { kind: 'manual', now, userId: caller.userId });
  });

export const voidInvoice = (call: Call, id: string) =>
  take(call, id, 'void', async () => {
    await store(call.db, id, { status: 'void', nextReminderOn: null });
    await recallMail(call.db, id);
  });

export async function payInvoice(call: Call, id: string, { paymentRef, paidOn }: Payment) {
  const invoice = await take(call, id, 'pay', async (row) => {
    const today = await todayOf(call, row);
    if (paidOn && paidOn > today) throw billingFaults.paidInFuture({ field: 'paidOn' });
    await store(call.db, id, { status: 'paid', paymentRef, paidOn: paidOn ?? today, nextReminderOn: null });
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
