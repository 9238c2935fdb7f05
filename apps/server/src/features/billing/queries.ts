import type {
  Invoice,
  InvoiceDetail,
  InvoiceFilter,
  InvoiceSheet,
  OwnInvoice,
  Wording,
} from '@rollbook/core/billing/schema';
import { fromMinor } from '@rollbook/core/shared/money';
import type { App } from '#platform/app';
import type { Scope } from '#platform/database/scope';
import { found } from '#platform/http/route';
import { canMail } from '#platform/outbox/mail';
import { mailStates } from '#platform/outbox/mail-state';
import { dueDateOf } from './drafts';
import { loadFamilies, payerOf, withPresentPayer } from './families';
import { filterInvoices } from './filter';
import { linesOf, PAGE_SIZE, pageOf, type InvoiceRow } from './store';

export const MAIL_TOPIC = 'invoice';

export const toSheet = (row: InvoiceRow): InvoiceSheet => ({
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
    const { locationId, planId, paymentRef, lastManualAt, daysUntilDue } = row;
    const invoice = { ...toSheet(row), locationId, planId, paymentRef, lastManualAt, daysUntilDue };
    const family = row.number === null && families.get(row.childId ?? '');
    if (!family) return invoice;
    const payer = payerOf(family, row.parentId);
    return {
      ...invoice,
      dueDate: dueDateOf(row, family.today),
      childName: family.childName,
      parentId: payer?.id ?? null,
      payerName: payer?.name ?? null,
    };
  });
}

export const requireRow = async (db: Scope, id: string): Promise<InvoiceRow> =>
  found(await db.from('invoices').selectAll().where('id', '=', id).executeTakeFirst());

export const loadInvoice = async (db: Scope, id: string, now: Date) =>
  found((await toInvoices(db, [await requireRow(db, id)], now))[0]);

export async function listInvoices(db: Scope, query: InvoiceFilter & { cursor?: number; limit?: number }, now: Date) {
  const { cursor, limit = PAGE_SIZE, ...filter } = query;
  let { invoices } = await filterInvoices(db, filter);
  if (cursor !== undefined) invoices = invoices.where('position', '<', cursor);
  const latest = invoices.selectAll().orderBy('position', 'desc');
  const { rows, next } = pageOf(await latest.limit(limit + 1).execute(), limit);
  return { items: await toInvoices(db, rows, now), next };
}

/** All of them, in the order in which they were numbered. */
export async function listIssuedInvoices(db: Scope, now: Date) {
  const issued = db.scan('invoices').selectAll().where('number', 'is not', null).orderBy('position');
  return toInvoices(db, await issued.execute(), now);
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
  const isPresent = (await withPresentPayer(db, [invoice])).length > 0;
  return {
    ...invoice,
    payerRemoved: !isPresent && invoice.parentId !== null && invoice.childId !== null,
    cannotMail: !canMail(app) ? 'noMailServer' : isPresent && payer?.email ? null : 'noAddress',
    log: entries.map((entry) => ({
      ...entry,
      before: JSON.parse(entry.before ?? 'null') as Wording | null,
      mail: states.get(entry.id) ?? null,
    })),
  };
}

const partings = (db: Scope, parentId: string) => db.from('invoiceLog').where('formerPayerId', '=', parentId);

/** A former payer keeps an invoice as it stood when that payer last heard of it. */
async function toOwnInvoices(db: Scope, parentId: string, rows: InvoiceRow[]): Promise<OwnInvoice[]> {
  const entries = await partings(db, parentId).select(['invoiceId', 'before']).execute();
  const children = await db.from('childParents').select('childId').where('parentId', '=', parentId).execute();
  return rows.map((row) => {
    const transferred = row.parentId !== parentId;
    const sheet = { ...toSheet(row), transferred };
    const before = entries.find(({ invoiceId }) => invoiceId === row.id)?.before;
    if (!before && children.some(({ childId }) => childId === row.childId)) return sheet;
    return {
      ...sheet,
      ...(JSON.parse(before ?? '{}') as Partial<Wording>),
      ...(transferred && { status: 'void', paidOn: null }),
      remindersSent: 0,
      lastReminderAt: null,
    };
  });
}

const issuedTo = (db: Scope, parentId: string) =>
  db
    .from('invoices')
    .selectAll()
    .where('issueDate', 'is not', null)
    .where(
      'id',
      'in',
      partings(db, parentId)
        .select('invoiceId as id')
        .union(db.from('invoices').select('id').where('parentId', '=', parentId)),
    );

export async function listOwnInvoices(db: Scope, parentId: string, cursor: number | undefined) {
  let issued = issuedTo(db, parentId)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor !== undefined) issued = issued.where('position', '<', cursor);
  const { rows, next } = pageOf(await issued.execute());
  return { items: await toOwnInvoices(db, parentId, rows), next };
}

export const loadOwnInvoice = async (db: Scope, parentId: string, id: string): Promise<OwnInvoice | undefined> =>
  (await toOwnInvoices(db, parentId, await issuedTo(db, parentId).where('id', '=', id).execute()))[0];
