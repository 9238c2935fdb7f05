import type { HistoryEntry } from '@rollbook/core/attendance/history';
import type { DateRange } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import { cell, rowsOf } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope, WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';

const LATEST_ENTRIES = 500;

type Unsigned<Entry> = Entry extends unknown ? Omit<Entry, 'at' | 'byName'> : never;
export type Change = Unsigned<HistoryEntry> & { childId: string };

/** Who makes a change and when, with the versions that it gives the classes. */
export interface Signature {
  by: { userId: string } | { parentId: string };
  now: Date;
  versions: Record<string, number>;
}

const insertHistory = prepared(
  (db, args: { rows: string; userId: string | null; parentId: string | null; at: string; version: number }) =>
    db.unscoped
      .insertInto('attendanceHistory')
      .columns(['institutionId', 'userId', 'parentId', 'at', 'version', 'childId', 'date', 'kind', 'lost', 'change'])
      .expression(
        rowsOf(db, args.rows, [
          ...[db.institutionId, args.userId, args.parentId, args.at, args.version].map((value) => sql.val(value)),
          ...[cell(0), cell(1), cell(2), cell(3, 'bigint'), cell(4)],
        ]),
      ),
);

export async function logChanges(db: WriteScope, { by, now, versions }: Signature, changes: Change[]) {
  if (changes.length === 0) return;
  const rows = changes.map(({ childId, date, kind, lost, ...change }) => [childId, date, kind, flag(lost), change]);
  await insertHistory(db, {
    rows: JSON.stringify(rows),
    userId: 'userId' in by ? by.userId : null,
    parentId: 'parentId' in by ? by.parentId : null,
    at: now.toISOString(),
    version: Math.max(0, ...Object.values(versions)),
  });
}

/** The latest changes to a child's attendance, newest first. A period keeps those whose (first) day lies in it. */
export async function loadChildHistory(db: Scope, childId: string, period?: DateRange): Promise<HistoryEntry[]> {
  let query = db
    .from('attendanceHistory')
    .leftJoin('users', 'users.id', 'attendanceHistory.userId')
    .leftJoin('parents', 'parents.id', 'attendanceHistory.parentId')
    .select((eb) => ['date', 'kind', 'lost', 'change', 'at', eb.fn.coalesce('users.name', 'parents.name').as('byName')])
    .where('childId', '=', childId);
  if (period) query = query.where('date', '>=', period.from).where('date', '<=', period.to);
  const rows = await query.orderBy('at', 'desc').orderBy('version', 'desc').limit(LATEST_ENTRIES).execute();
  return rows.map(
    ({ change, lost, ...row }) => ({ ...(JSON.parse(change) as object), ...row, lost: lost === 1 }) as HistoryEntry,
  );
}
