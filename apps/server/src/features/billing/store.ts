import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Line } from '@rollbook/core/billing/lines';
import { chunks } from '@rollbook/core/shared/collections';
import { dateIn } from '@rollbook/core/shared/dates';
import type { App } from '#platform/app';
import type { Database } from '#platform/database/database';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';

/** A manager's request, inside its transaction. */
export interface Call {
  db: WriteScope;
  app: App;
  userId: string;
  now: Date;
}

export type InvoiceRow = Tables['invoices'];
export type PlanRow = Tables['billingPlans'];

export const linesOf = (row: { lines: string }) => JSON.parse(row.lines) as Line[];

/** Every write of billing takes this lock first. It orders numbers, jobs of other processes, moves and module switches. */
export const lockBilling = (db: WriteScope) => db.lock('institutions', db.institutionId);

/** The first free position. */
export async function nextPosition(db: WriteScope, table: 'invoices' | 'billingPlans') {
  const latest = await db.scan(table).select('position').orderBy('position', 'desc').limit(1).executeTakeFirst();
  return (latest?.position ?? 0) + 1;
}

export const PAGE_SIZE = 50;

/** From up to `size + 1` rows, latest first. */
export function pageOf<Row extends { position: number }>(
  rows: Row[],
  size = PAGE_SIZE,
): { rows: Row[]; next?: string } {
  const shown = rows.slice(0, size);
  return { rows: shown, next: rows.length > size ? String(shown.at(-1)?.position) : undefined };
}

export async function storeInvoice(db: WriteScope, id: string, change: Partial<InvoiceRow>) {
  await db.update('invoices').set(change).where('id', '=', id).execute();
}

/** Today at the invoice's location. */
export async function todayAt(db: Scope, { locationId }: InvoiceRow, now: Date) {
  const location = await db.from('locations').select('timeZone').where('id', '=', locationId).executeTakeFirstOrThrow();
  return dateIn(location.timeZone, now);
}

/** How many plans or invoices are handled in one transaction. With its mail each takes about a millisecond, while marks wait. */
export const BATCH_SIZE = 10;

/** Works through rows in short transactions. `work` checks them again, as another request or process may have been first. */
export async function inBatches(
  database: Database,
  institutionId: string,
  ids: string[],
  work: (db: WriteScope, ids: string[]) => Promise<unknown>,
) {
  for (const batch of chunks(ids, BATCH_SIZE)) {
    await database.write(institutionId, async (db) => {
      await lockBilling(db);
      await work(db, batch);
    });
    await yieldToRequests();
  }
}
