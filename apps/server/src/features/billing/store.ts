import type { Line } from '@rollbook/core/billing/lines';
import type { WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';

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

/** From up to `PAGE_SIZE + 1` rows, latest first. */
export function pageOf<Row extends { position: number }>(rows: Row[]): { rows: Row[]; next?: string } {
  const shown = rows.slice(0, PAGE_SIZE);
  return { rows: shown, next: rows.length > PAGE_SIZE ? String(shown.at(-1)?.position) : undefined };
}

/** How many plans or invoices the job handles in one transaction. */
export const BATCH_SIZE = 50;
