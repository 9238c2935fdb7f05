import type { Invoice, InvoiceDetail, InvoiceStatus, OwnInvoice, Wording } from '@rollbook/core/billing/schema';
import { fromMinor } from '@rollbook/core/shared/money';
import type { App } from '#platform/app';
import type { Scope } from '#platform/database/scope';
import { found } from '#platform/http/route';
import { canMail } from '#platform/outbox/mail';
import { mailStates } from '#platform/outbox/mail-state';
import { loadFamilies, payerOf } from './families';
import { linesOf, PAGE_SIZE, pageOf, type InvoiceRow } from './store';

export const MAIL_TOPIC = 'invoice';

export const toOwnInvoice = (row: InvoiceRow): OwnInvoice => ({
  id: row.id,
  institutionId: row.institutionId,
  number: row.number,
  status: row.status,
  childId: row.childId,
  childName: row.childName,
  parentId: row.parentId,
  payerName: row.payerName,
  lines: linesOf(row),
  total: fromMinor(row.total),
  currency: row.currency,
  issueDate: row.issueDate,
  dueDate: row.dueDate,
  planMonth: row.planMonth,
  seller: row.seller,
  paidOn: row.paidOn,
  remindersSent: row.remindersSent,
  lastReminderAt: row.lastReminderAt,
});

/** An issued invoice keeps the names that it went out with. A draft shows those that it would go out with now. */
async function toInvoices(db: Scope, rows: InvoiceRow[], now: Date): Promise<Invoice[]> {
  const unissued = rows.flatMap((row) => (row.number === null && row.childId) || []);
  const families = await loadFamilies(db, unissued, now);
  return rows.map((row) => {
    const { locationId, planId, paymentRef, lastManualAt } = row;
    const invoice = { ...toOwnInvoice(row), locationId, planId, paymentRef, lastManualAt };
    const family = row.number === null && families.get(row.childId ?? '');
    if (!family) return invoice;
    const payer = payerOf(family, row.parentId);
    return { ...invoice, childName: family.childName, parentId: payer?.id ?? null, payerName: payer?.name ?? null };
  });
}

export const requireRow = async (db: Scope, id: string): Promise<InvoiceRow> =>
  found(await db.from('invoices').selectAll().where('id', '=', id).executeTakeFirst());

export const loadInvoice = async (db: Scope, id: string, now: Date) =>
  found((await toInvoices(db, [await requireRow(db, id)], now))[0]);

function latestFirst(db: Scope, cursor: number | undefined) {
  const rows = db
    .from('invoices')
    .selectAll()
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);
  return cursor === undefined ? rows : rows.where('position', '<', cursor);
}

interface Filter {
  locationId?: string;
  status?: InvoiceStatus;
  cursor?: number;
}

export async function listInvoices(db: Scope, { locationId, status, cursor }: Filter, now: Date) {
  let invoices = latestFirst(db, cursor);
  // Repeating the scope lets SQLite use the index on institution and position.
  invoices = locationId
    ? invoices.where('locationId', '=', locationId)
    : invoices.where('institutionId', '=', db.institutionId);
  if (status) invoices = invoices.where('status', '=', status);
  const { rows, next } = pageOf(await invoices.execute());
  return { items: await toInvoices(db, rows, now), next };
}

export async function listOwnInvoices(db: Scope, parentId: string, cursor: number | undefined) {
  const issued = latestFirst(db, cursor).where('parentId', '=', parentId).where('issueDate', 'is not', null);
  const { rows, next } = pageOf(await issued.execute());
  return { items: rows.map(toOwnInvoice), next };
}

export async function loadInvoiceDetail(db: Scope, app: App, id: string, now: Date): Promise<InvoiceDetail> {
  const invoice = await loadInvoice(db, id, now);
  const entries = await db
    .from('invoiceLog')
    .leftJoin('users', 'users.id', 'invoiceLog.userId')
    .select(['invoiceLog.id', 'kind', 'at', 'before', 'users.name as byName'])
    .where('invoiceId', '=', id)
    .orderBy('at', 'desc')
    .orderBy('invoiceLog.id', 'desc')
    .execute();
  const states = await mailStates(
    db,
    MAIL_TOPIC,
    entries.map((entry) => entry.id),
  );
  const payer = await db.from('parents').select('email').where('id', '=', invoice.parentId).executeTakeFirst();
  return {
    ...invoice,
    cannotMail: !canMail(app) ? 'noMailServer' : payer?.email ? null : 'noAddress',
    log: entries.map((entry) => ({
      ...entry,
      before: JSON.parse(entry.before ?? 'null') as Wording | null,
      mail: states.get(entry.id) ?? null,
    })),
  };
}
