import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Line } from '@rollbook/core/billing/lines';
import { redactor, type Person } from '@rollbook/core/billing/redact';
import type { Wording } from '@rollbook/core/billing/schema';
import { fullName } from '@rollbook/core/children/names';
import { chunks } from '@rollbook/core/shared/collections';
import type { Database } from '#platform/database/database';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { forgetMessages, rewriteUnsent } from '#platform/outbox/forget';
import { recallMail } from './mail';
import { loadSettings, storeSettings } from './settings';
import { linesOf, lockBilling, type InvoiceRow } from './store';

/** `people` adds names that are stored no longer, and `familyIds` children whose contacts are stored no longer. */
type Erased = { childIds?: string[]; parentIds?: string[]; familyIds?: string[]; people?: Person[] } | 'all';
type Redact = (text: string) => string;

const ROWS_PER_WRITE = 250;

/** Who is being erased, and how to take them out of a row's text. */
async function identify(db: Scope, erased: Erased) {
  const all = erased === 'all';
  const { childIds = [], parentIds = [], familyIds = [], people: unstored = [] } = all ? {} : erased;
  const among = (ids: (string | null)[]) => (id: string | null) => all || ids.includes(id);
  const [isChild, isParent] = [among(childIds), among(parentIds)];
  const children = await db.from('children').select(['id', 'firstName', 'lastName']).execute();
  const parents = await db.from('parents').select(['id', 'name', 'email', 'phone']).execute();
  const staff = db.from('members').innerJoin('users', 'users.id', 'members.userId');
  const users = all ? await staff.select(['name', 'users.email']).execute() : [];
  const issuedAs: Person[] = [];
  for (const [owners, column, name] of [
    [children.filter(({ id }) => isChild(id)), 'childId', 'childName'],
    [parents.filter(({ id }) => isParent(id)), 'parentId', 'payerName'],
  ] as const) {
    for (const ids of chunks(
      owners.map(({ id }) => id),
      ROWS_PER_WRITE,
    )) {
      const rows = await db.from('invoices').select(name).distinct().where(column, 'in', ids).execute();
      issuedAs.push(...rows.map((row) => ({ name: row[name] ?? '' })));
      await yieldToRequests();
    }
  }
  const people: Person[] = [
    ...children.filter(({ id }) => isChild(id)).map((child) => ({ name: fullName(child) })),
    ...parents.filter(({ id }) => isParent(id)),
    ...users,
    ...issuedAs,
    ...unstored,
  ];

  // A sibling's invoice may name them too: "Discount, as Anna's brother".
  const contacts = await db.from('childParents').select(['childId', 'parentId']).execute();
  const kin = new Set(
    contacts.flatMap((each) => (isChild(each.childId) || isParent(each.parentId) ? each.parentId : [])),
  );
  const family = new Set<string | null>(contacts.filter((each) => kin.has(each.parentId)).map((each) => each.childId));
  for (const id of familyIds) family.add(id);
  const { anyName, fullNames } = redactor(people);
  const redactFor = ({ childId, parentId }: Pick<InvoiceRow, 'childId' | 'parentId'>): Redact =>
    isChild(childId) || isParent(parentId) || family.has(childId) ? anyName : fullNames;
  return { isChild, isParent, redactFor, fullNames };
}

type People = Awaited<ReturnType<typeof identify>>;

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

async function anonymizeRow(db: WriteScope, row: InvoiceRow, people: People, seller: (text: string) => string) {
  const redact = people.redactFor(row);
  const [ofChild, ofPayer] = [people.isChild(row.childId), people.isParent(row.parentId)];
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
    seller: row.seller && seller(row.seller),
    ...(ofChild && { childId: null, childName: null }),
    ...(ofPayer && { parentId: null, payerName: null, nextReminderOn: null }),
  };
  if (change.lines !== row.lines) await redactQueuedMail(db, row, redact);
  if (Object.entries(change).some(([column, value]) => row[column as keyof InvoiceRow] !== value))
    await db.update('invoices').set(change).where('id', '=', row.id).execute();
}

async function anonymizeCorrections(db: WriteScope, invoiceIds: string[], people: People) {
  const entries = await db
    .from('invoiceLog')
    .innerJoin('invoices', 'invoices.id', 'invoiceLog.invoiceId')
    .select(['invoiceLog.id', 'invoiceId', 'before', 'childId', 'parentId'])
    .where('invoiceId', 'in', invoiceIds)
    .where('kind', '=', 'corrected')
    .execute();
  for (const entry of entries) {
    const said = JSON.parse(entry.before ?? '{}') as Wording;
    const ofPayer = people.isParent(said.parentId);
    // Until this correction the invoice's mail went to the erased payer.
    if (ofPayer) await forgetMessages(db, entriesOf(db, entry.invoiceId).where('id', '<', entry.id));
    const lines = redactLines(said.lines, people.redactFor(ofPayer ? { ...entry, ...said } : entry));
    const before = JSON.stringify({ ...said, lines, ...(ofPayer && { parentId: null, payerName: null }) });
    if (before !== entry.before) await db.update('invoiceLog').set({ before }).where('id', '=', entry.id).execute();
  }
}

async function anonymizePlan(db: WriteScope, plan: Tables['billingPlans'], people: People) {
  const lines = JSON.stringify(redactLines(linesOf(plan), people.redactFor(plan)));
  if (lines !== plan.lines) await db.update('billingPlans').set({ lines }).where('id', '=', plan.id).execute();
}

/** The institution's next rows, by the index on their position. */
const pageOf = (db: Scope, table: 'invoices' | 'billingPlans', after: number) =>
  db.scan(table).selectAll().where('position', '>', after).orderBy('position').limit(ROWS_PER_WRITE).execute();

/**
 * Takes people out of the institution's invoices, which keep their numbers, dates and amounts. Call it while the people
 * are still stored. An erased child's drafts go. With `all`, the seller's text goes too, since it may name anyone.
 * It works in short transactions of its own, and can be repeated.
 */
export async function anonymizeInvoices(database: Database, institutionId: string, erased: Erased) {
  const people = await identify(database.read(institutionId), erased);
  const sellers = new Map<string, string>();
  const seller = (text: string) => {
    if (!sellers.has(text)) sellers.set(text, erased === 'all' ? '' : people.fullNames(text));
    return sellers.get(text) ?? '';
  };
  const locked = <Result>(work: (db: WriteScope) => Promise<Result>) =>
    database.write(institutionId, (db) => lockBilling(db).then(() => work(db)));

  async function inPages<Table extends 'invoices' | 'billingPlans'>(
    table: Table,
    work: (db: WriteScope, rows: Tables[Table][]) => Promise<void>,
  ) {
    const step = (after: number) =>
      locked(async (db) => {
        const rows = (await pageOf(db, table, after)) as Tables[Table][];
        if (rows.length > 0) await work(db, rows);
        return rows.at(-1)?.position;
      });
    for (let after: number | undefined = 0; after !== undefined;) after = await step(after);
  }

  // New invoices are made from these two, so they come first.
  await locked(async (db) => storeSettings(db, { seller: seller((await loadSettings(db)).seller) }));
  await inPages('billingPlans', async (db, plans) => {
    for (const plan of plans) await anonymizePlan(db, plan, people);
  });
  await inPages('invoices', async (db, rows) => {
    await anonymizeCorrections(
      db,
      rows.map(({ id }) => id),
      people,
    );
    for (const row of rows) await anonymizeRow(db, row, people, seller);
  });
}
