import type { DraftsToSend } from '@rollbook/core/billing/schema';
import type { Scope } from '#platform/database/scope';
import { issue } from './drafts';
import { loadFamilies } from './families';
import { filterInvoices } from './filter';
import { announce } from './mail';
import { inBatches, nextPosition, storeInvoice, type Call } from './store';

/** Numbers and mails those of these invoices that are still drafts, oldest first. The caller holds the billing lock. */
export async function sendDrafts({ db, app, userId, now }: Call, ids: string[]): Promise<number> {
  const rows = await db
    .from('invoices')
    .selectAll()
    .where('id', 'in', ids)
    .where('status', '=', 'draft')
    .orderBy('position')
    .execute();
  const childIds = rows.flatMap((row) => row.childId ?? []);
  const families = await loadFamilies(db, childIds, now);
  const first = await nextPosition(db, 'invoices');
  const drafts = rows.flatMap((row, index) => {
    const family = families.get(row.childId ?? '');
    return family ? { row: { ...row, position: first + index }, family } : [];
  });
  const sent = await issue(db, drafts);
  for (const { id, institutionId: _, ...row } of sent) await storeInvoice(db, id, row);
  await announce(db, app, sent, { kind: 'sent', now, userId });
  return sent.length;
}

/** Works in short transactions, so that marks and other writes go on meanwhile. */
export async function sendListedDrafts(call: Omit<Call, 'db'> & { db: Scope }, { through, ...filter }: DraftsToSend) {
  const { invoices } = await filterInvoices(call.db, { ...filter, status: 'draft' });
  const drafts = await invoices.select('id').where('position', '<=', through).orderBy('position').execute();
  const ids = drafts.map(({ id }) => id);
  let sent = 0;
  await inBatches(call.app.database, call.db.institutionId, ids, async (db, some) => {
    sent += await sendDrafts({ ...call, db }, some);
  });
  return { sent };
}
