import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Line } from '@rollbook/core/billing/lines';
import type { Wording } from '@rollbook/core/billing/schema';
import type { Database } from '#platform/database/database';
import type { Scope, WriteScope } from '#platform/database/scope';
import { forgetMessages, rewriteUnsent } from '#platform/outbox/forget';
import { recallMail } from './mail';
import { loadSettings, storeSettings } from './settings';
import { BATCH_SIZE, inBatches, linesOf, lockBilling, type InvoiceRow, type PlanRow } from './store';

type Redact = (text: string) => string;

/** Who is being erased, and how to take them out of a row's text. */
export interface Erased {
  isChild: (id: string | null) => boolean;
  isParent: (id: string | null) => boolean;
  redactFor: (row: Pick<InvoiceRow, 'childId' | 'parentId'>) => Redact;
  seller: Redact;
}

const ROWS_PER_READ = 2000;

const redactLines = (lines: Line[], redact: Redact) =>
  lines.map((line) => ({ ...line, description: redact(line.description) }));

const entriesOf = (db: Scope, invoiceId: string) =>
  db.from('invoiceLog').select('invoiceLog.id').where('invoiceId', '=', invoiceId);

/** Mail that still waits to go quotes the lines. */
async function redactQueuedMail(db: WriteScope, row: InvoiceRow, redact: Redact) {
  const quoted = (text: string) => JSON.stringify(text).slice(1, -1);
  await rewriteUnsent(db, entriesOf(db, row.id), (payload) =>
    linesOf(row).reduce(
      (text, { description }) => text.replaceAll(quoted(description), () => quoted(redact(description))),
      payload,
    ),
  );
}

async function anonymizeRow(db: WriteScope, row: InvoiceRow, erased: Erased) {
  const redact = erased.redactFor(row);
  const [ofChild, ofPayer] = [erased.isChild(row.childId), erased.isParent(row.parentId)];
  if (ofChild && row.number === null) return void (await db.delete('invoices').where('id', '=', row.id).execute());
  if (ofChild) await recallMail(db, row.id);
  if (ofPayer) {
    await forgetMessages(db, entriesOf(db, row.id));
    await db
      .delete('invoiceLog')
      .where('invoiceId', '=', row.id)
      .where('kind', 'in', ['automatic', 'manual'])
      .execute();
  }
  const change: Partial<InvoiceRow> = {
    lines: JSON.stringify(redactLines(linesOf(row), redact)),
    paymentRef: row.paymentRef && redact(row.paymentRef),
    seller: row.seller && erased.seller(row.seller),
    ...(ofChild && { childId: null, childName: null, nextReminderOn: null }),
    ...(ofPayer && { parentId: null, payerName: null, nextReminderOn: null }),
  };
  if (change.lines !== row.lines) await redactQueuedMail(db, row, redact);
  if (Object.entries(change).some(([column, value]) => row[column as keyof InvoiceRow] !== value))
    await db.update('invoices').set(change).where('id', '=', row.id).execute();
}

async function anonymizeCorrections(db: WriteScope, invoiceIds: string[], erased: Erased) {
  const entries = await db
    .from('invoiceLog')
    .innerJoin('invoices', 'invoices.id', 'invoiceLog.invoiceId')
    .select(['invoiceLog.id', 'invoiceId', 'before', 'childId', 'parentId'])
    .where('invoiceId', 'in', invoiceIds)
    .where('kind', '=', 'corrected')
    .execute();
  for (const entry of entries) {
    const said = JSON.parse(entry.before ?? '{}') as Wording;
    const ofPayer = erased.isParent(said.parentId);
    // Until this correction the invoice's mail went to the erased payer.
    if (ofPayer) await forgetMessages(db, entriesOf(db, entry.invoiceId).where('id', '<', entry.id));
    const lines = redactLines(said.lines, erased.redactFor(ofPayer ? { ...entry, ...said } : entry));
    const before = JSON.stringify({ ...said, lines, ...(ofPayer && { parentId: null, payerName: null }) });
    if (before !== entry.before) await db.update('invoiceLog').set({ before }).where('id', '=', entry.id).execute();
  }
}

/** Takes people out of these invoices, which keep their numbers, dates and amounts. An erased child's drafts go. */
export async function anonymizeInvoices(db: WriteScope, ids: string[], erased: Erased) {
  if (ids.length === 0) return;
  await anonymizeCorrections(db, ids, erased);
  for (const row of await db.from('invoices').selectAll().where('id', 'in', ids).execute())
    await anonymizeRow(db, row, erased);
}

export async function anonymizePlans(db: WriteScope, ids: string[], erased: Erased) {
  if (ids.length === 0) return;
  const plans: PlanRow[] = await db.from('billingPlans').selectAll().where('id', 'in', ids).execute();
  for (const plan of plans) {
    const lines = JSON.stringify(redactLines(linesOf(plan), erased.redactFor(plan)));
    if (lines !== plan.lines) await db.update('billingPlans').set({ lines }).where('id', '=', plan.id).execute();
  }
}

const TYPED = { invoices: ['lines', 'paymentRef', 'seller'], billingPlans: ['lines'] } as const;
type Texts = Pick<InvoiceRow, 'lines'> & Partial<Pick<InvoiceRow, 'paymentRef' | 'seller'>>;

/** The rows for which `isWanted` holds, a few at a time. Most invoices say the same, so each wording is looked at once. */
async function* rowsWhere(db: Scope, table: keyof typeof TYPED, isWanted: (texts: Texts) => boolean) {
  const positions = db.scan(table).select('position').orderBy('position', 'desc').limit(1);
  const last = (await positions.executeTakeFirst())?.position ?? 0;
  for (let after = 0; after < last; after += ROWS_PER_READ) {
    const page = db
      .scan(table)
      .select([...TYPED[table]])
      .where('position', '>', after)
      .where('position', '<=', after + ROWS_PER_READ);
    if ((await page.distinct().execute()).some(isWanted))
      yield (await page.select('id').execute()).filter(isWanted).map(({ id }) => id);
    await yieldToRequests();
  }
}

/** The invoices with an earlier wording for which `isWanted` holds. */
async function* correctedWhere(db: Scope, isWanted: (before: Wording) => boolean) {
  const corrections = db.scan('invoiceLog').select(['id', 'invoiceId', 'before']).where('before', 'is not', null);
  for (let after: string | undefined = ''; after !== undefined; await yieldToRequests()) {
    const page = corrections
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH_SIZE * 10);
    const entries: { id: string; invoiceId: string; before: string | null }[] = await page.execute();
    yield entries.flatMap(({ invoiceId, before }) =>
      isWanted(JSON.parse(before ?? '{}') as Wording) ? invoiceId : [],
    );
    after = entries.at(-1)?.id;
  }
}

/**
 * Takes people out of all the institution's billing rows with a text for which `mayNeedIt` holds. It reads without a
 * lock, and writes only what changes, in short transactions that can be repeated.
 */
export async function anonymizeEverywhere(
  database: Database,
  institutionId: string,
  erased: Erased,
  mayNeedIt: (text: string) => boolean,
) {
  const reader = database.read(institutionId);
  const changes = (text: string | null | undefined) => mayNeedIt(text ?? '');
  const namedIn = (lines: Line[]) => lines.some(({ description }) => changes(description));
  const isWanted = (row: Texts) => namedIn(linesOf(row)) || changes(row.paymentRef) || changes(row.seller);
  async function rewrite(found: AsyncGenerator<string[]>, work: typeof anonymizeInvoices) {
    for await (const ids of found) await inBatches(database, institutionId, ids, (db, some) => work(db, some, erased));
  }

  // New invoices are made from these two, so they come first.
  await database.write(institutionId, async (db) => {
    await lockBilling(db);
    await storeSettings(db, { seller: erased.seller((await loadSettings(db)).seller) });
  });
  await rewrite(rowsWhere(reader, 'billingPlans', isWanted), anonymizePlans);
  await rewrite(
    correctedWhere(reader, ({ lines, parentId }) => namedIn(lines) || (parentId !== null && erased.isParent(parentId))),
    anonymizeInvoices,
  );
  await rewrite(rowsWhere(reader, 'invoices', isWanted), anonymizeInvoices);
}
