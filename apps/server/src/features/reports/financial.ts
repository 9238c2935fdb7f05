import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { FinancialReport } from '@rollbook/core/reports/api';
import { monthsIn } from '@rollbook/core/reports/periods';
import { fromMinor, sumMoney } from '@rollbook/core/shared/money';
import bigInt from 'big-integer';
import { sql } from 'kysely';
import type { Scope } from '#platform/database/scope';
import type { Coverage } from './coverage';

const KINDS = {
  issued: { date: 'issueDate', statuses: ['sent', 'overdue', 'paid'] },
  paid: { date: 'paidOn', statuses: ['paid'] },
  overdue: { date: 'dueDate', statuses: ['overdue'] },
} as const;
type Kind = keyof typeof KINDS;

async function amountOf(db: Scope, kind: Kind, { locationIds, from, to }: Coverage) {
  const { date, statuses } = KINDS[kind];
  const { minor } = await db
    .from('invoices')
    // As text, so that no sum passes through a double.
    .select(sql<string>`cast(coalesce(sum(total), 0) as text)`.as('minor'))
    .where('locationId', 'in', locationIds)
    .where('status', 'in', statuses)
    .where(date, '>=', from)
    .where(date, '<=', to)
    .executeTakeFirstOrThrow();
  return fromMinor(bigInt(minor));
}

/** A month at a time, so that a long period does not hold SQLite's one thread. */
export async function financialReport(db: Scope, { locationIds, ...period }: Coverage): Promise<FinancialReport> {
  const items: FinancialReport['items'] = [];
  for (const month of monthsIn(period)) {
    const sum = (kind: Kind) => amountOf(db, kind, { locationIds, ...month });
    const [issued, paid, overdue] = await Promise.all([sum('issued'), sum('paid'), sum('overdue')]);
    items.push({ month: month.from.slice(0, 7), issued, paid, overdue });
    await letOthersRun();
  }
  const totalOf = (kind: Kind) => sumMoney(items.map((item) => item[kind]));
  const total = { issued: totalOf('issued'), paid: totalOf('paid'), overdue: totalOf('overdue') };
  return { ...period, currency: (await db.institution()).currency, items, total };
}
