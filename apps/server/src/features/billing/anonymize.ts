import type { Line } from '@rollbook/core/billing/lines';
import { redactor, type Person } from '@rollbook/core/billing/redact';
import type { Wording } from '@rollbook/core/billing/schema';
import { fullName } from '@rollbook/core/children/names';
import type { WriteScope } from '#platform/database/scope';
import { recallMail } from './notices';
import { MAIL_TOPIC } from './queries';
import { loadSettings, storeSettings } from './settings';
import { linesOf, lockBilling, type InvoiceRow } from './store';

type Erased = { childIds?: string[]; parentIds?: string[]; userIds?: string[] } | 'all';
type Redact = (text: string) => string;

const ROWS_PER_READ = 1000;

/** Who is being erased, and how to take them out of a row's text. */
async function identify(db: WriteScope, erased: Erased) {
  const among = (key: keyof Exclude<Erased, 'all'>) => {
    const ids = new Set<string | null>(erased === 'all' ? [] : erased[key]);
    return (id: string | null) => erased === 'all' || ids.has(id);
  };
  const [isChild, isParent, isUser] = [among('childIds'), among('parentIds'), among('userIds')];
  const children = await db.from('children').select(['id', 'firstName', 'lastName']).execute();
  const parents = await db.from('parents').select(['id', 'name', 'email', 'phone']).execute();
  const staff = db.from('members').innerJoin('users', 'users.id', 'members.userId');
  const users = await staff.select(['users.id', 'name', 'users.email']).execute();
  const issuedAs = await db
    .from('invoices')
    .select(['childId', 'childName', 'parentId', 'payerName'])
    .distinct()
    .execute();
  const people: Person[] = [
    ...children.filter(({ id }) => isChild(id)).map((child) => ({ name: fullName(child) })),
    ...parents.filter(({ id }) => isParent(id)),
    ...users.filter(({ id }) => isUser(id)),
    ...issuedAs.flatMap(({ childId, childName }) => (childName && isChild(childId) ? { name: childName } : [])),
    ...issuedAs.flatMap(({ parentId, payerName }) => (payerName && isParent(parentId) ? { name: payerName } : [])),
  ];

  // A sibling's invoice may name them too: "Discount, as Anna's brother".
  const contacts = await db.from('childParents').select(['childId', 'parentId']).execute();
  const kin = new Set(
    contacts.flatMap((each) => (isChild(each.childId) || isParent(each.parentId) ? each.parentId : [])),
  );
  const family = new Set<string | null>(contacts.filter((each) => kin.has(each.parentId)).map((each) => each.childId));
  const { anyName, fullNames } = redactor(people);
  const redactFor = ({ childId, parentId }: Pick<InvoiceRow, 'childId' | 'parentId'>): Redact =>
    isChild(childId) || isParent(parentId) || family.has(childId) ? anyName : fullNames;
  const emails = new Set(parents.filter(({ id }) => isParent(id)).map(({ email }) => email));
  return { isChild, isParent, redactFor, fullNames, emails };
}

type People = Awaited<ReturnType<typeof identify>>;

const redactLines = (lines: Line[], redact: Redact) =>
  lines.map((line) => ({ ...line, description: redact(line.description) }));

async function anonymizeRow(db: WriteScope, row: InvoiceRow, people: People, seller: (text: string) => string) {
  const redact = people.redactFor(row);
  const [ofChild, ofPayer] = [people.isChild(row.childId), people.isParent(row.parentId)];
  if (ofChild && row.number === null) return void (await db.delete('invoices').where('id', '=', row.id).execute());
  if (ofChild) await recallMail(db, row.id);
  if (ofPayer) {
    const entries = db.from('invoiceLog').select('invoiceLog.id').where('invoiceId', '=', row.id);
    await db.unscoped.deleteFrom('outbox').where('subjectId', 'in', entries).execute();
  }
  const change: Partial<InvoiceRow> = {
    lines: JSON.stringify(redactLines(linesOf(row), redact)),
    paymentRef: row.paymentRef && redact(row.paymentRef),
    seller: row.seller && seller(row.seller),
    ...(ofChild && { childId: null, childName: null }),
    ...(ofPayer && { parentId: null, payerName: null, nextReminderOn: null }),
  };
  if (Object.entries(change).some(([column, value]) => row[column as keyof InvoiceRow] !== value))
    await db.update('invoices').set(change).where('id', '=', row.id).execute();
}

async function anonymizeCorrections(db: WriteScope, people: People) {
  const entries = await db
    .from('invoiceLog')
    .innerJoin('invoices', 'invoices.id', 'invoiceLog.invoiceId')
    .select(['invoiceLog.id', 'before', 'childId', 'parentId'])
    .where('kind', '=', 'corrected')
    .execute();
  for (const entry of entries) {
    const said = JSON.parse(entry.before ?? '{}') as Wording;
    const ofPayer = people.isParent(said.parentId);
    const lines = redactLines(said.lines, people.redactFor(ofPayer ? { ...entry, ...said } : entry));
    const before = JSON.stringify({ ...said, lines, ...(ofPayer && { parentId: null, payerName: null }) });
    if (before !== entry.before) await db.update('invoiceLog').set({ before }).where('id', '=', entry.id).execute();
  }
}

async function anonymizePlans(db: WriteScope, people: People) {
  for (const plan of await db.from('billingPlans').select(['id', 'childId', 'parentId', 'lines']).execute()) {
    const lines = JSON.stringify(redactLines(linesOf(plan), people.redactFor(plan)));
    if (lines !== plan.lines) await db.update('billingPlans').set({ lines }).where('id', '=', plan.id).execute();
  }
}

/** Other families' mail that still waits to go may name them in a line or in the seller's text. */
async function anonymizeMail(db: WriteScope, { fullNames, emails }: People) {
  const mails = await db.unscoped
    .selectFrom('outbox')
    .select(['id', 'recipient', 'payload'])
    .where('institutionId', '=', db.institutionId)
    .where('topic', '=', MAIL_TOPIC)
    .execute();
  for (const { id, recipient, payload } of mails) {
    if (emails.has(recipient)) await db.unscoped.deleteFrom('outbox').where('id', '=', id).execute();
    else if (payload) {
      const redacted = JSON.stringify(JSON.parse(payload), (_, value: unknown) =>
        typeof value === 'string' ? fullNames(value) : value,
      );
      if (redacted !== payload)
        await db.unscoped.updateTable('outbox').set({ payload: redacted }).where('id', '=', id).execute();
    }
  }
}

/**
 * Takes people out of the institution's invoices, which keep their numbers, dates and amounts. Call it while the people
 * are still stored. An erased child's drafts go. With `all`, the seller's text goes too, since it may name anyone.
 */
export async function anonymizeInvoices(db: WriteScope, erased: Erased) {
  await lockBilling(db);
  const people = await identify(db, erased);
  const sellers = new Map<string, string>();
  const seller = (text: string) => {
    if (!sellers.has(text)) sellers.set(text, erased === 'all' ? '' : people.fullNames(text));
    return sellers.get(text) ?? '';
  };

  await anonymizeCorrections(db, people);
  await anonymizePlans(db, people);
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: InvoiceRow[] = await db
      .from('invoices')
      .selectAll()
      .where('institutionId', '=', db.institutionId)
      .where('position', '>', after)
      .orderBy('position')
      .limit(ROWS_PER_READ)
      .execute();
    for (const row of rows) await anonymizeRow(db, row, people, seller);
    after = rows.at(-1)?.position;
  }
  await anonymizeMail(db, people);
  await storeSettings(db, { seller: seller((await loadSettings(db)).seller) });
}
