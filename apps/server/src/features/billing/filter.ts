import type { InvoiceFilter, InvoiceStatus, InvoiceSummary } from '@rollbook/core/billing/schema';
import { fromMinor, sumMoney } from '@rollbook/core/shared/money';
import { searchable } from '@rollbook/core/shared/text';
import bigInt from 'big-integer';
import { sql } from 'kysely';
import { isAmong } from '#platform/database/batches';
import type { Scope } from '#platform/database/scope';
import { findByName } from './names';

/** Names are searched as they are spelled now. A draft with no payer of its own goes to the child's first contact. */
async function matchesSearch(db: Scope, search: string) {
  const words = searchable(search).split(' ');
  const found = await findByName(db, (name) => {
    const key = searchable(name);
    return words.every((word) => key.includes(word));
  });
  const idsOf = (people: { id: string }[]) => JSON.stringify(people.map(({ id }) => id));
  const firstContacts = db
    .from('childParents')
    .select('childId')
    .where('position', '=', 0)
    .where(isAmong(db, 'parentId', idsOf(found.parents)));
  const pattern = `%${search.replace(/[!%_]/g, '!$&')}%`;
  return sql<boolean>`(
    ${isAmong(db, 'invoices.childId', idsOf(found.children))} or ${isAmong(db, 'invoices.parentId', idsOf(found.parents))}
    or (number is null and "parentId" is null and "childId" in ${firstContacts})
    or upper(number) like upper(${pattern}) escape '!' or number like ${pattern.toUpperCase()} escape '!')`;
}

/** The query is wrapped, since a Kysely builder refuses to be awaited. */
export async function filterInvoices(db: Scope, { locationId, status, search, from, to }: InvoiceFilter) {
  let invoices = locationId ? db.from('invoices').where('locationId', '=', locationId) : db.scan('invoices');
  if (status) invoices = invoices.where('status', '=', status);
  if (from) invoices = invoices.where('issueDate', '>=', from);
  if (to) invoices = invoices.where('issueDate', '<=', to);
  if (search) invoices = invoices.where(await matchesSearch(db, search));
  return { invoices };
}

export async function summarize(db: Scope, filter: InvoiceFilter): Promise<InvoiceSummary> {
  const { invoices } = await filterInvoices(db, filter);
  const groups = await invoices
    // As text, so that no sum passes through a double.
    .select(['status', sql<string>`cast(sum(total) as text)`.as('minor'), sql<number>`count(*)`.as('count')])
    .groupBy('status')
    .execute();
  const among = (statuses: InvoiceStatus[]) => groups.filter(({ status }) => statuses.includes(status));
  const countOf = (some: typeof groups) => some.reduce((sum, { count }) => sum + Number(count), 0);
  const totalOf = (some: typeof groups) => sumMoney(some.map(({ minor }) => fromMinor(bigInt(minor))));
  const drafts = among(['draft']);
  const latestDraft = invoices.select('position').where('status', '=', 'draft').orderBy('position', 'desc').limit(1);
  const through = (drafts.length > 0 && (await latestDraft.executeTakeFirst())?.position) || 0;
  return {
    count: countOf(groups),
    total: totalOf(among(['draft', 'sent', 'overdue', 'paid'])),
    unpaid: totalOf(among(['sent', 'overdue'])),
    drafts: { count: countOf(drafts), total: totalOf(drafts), through },
  };
}
