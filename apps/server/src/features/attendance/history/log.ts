import type { HistoryEntry } from '@rollbook/core/attendance/history/schema';
import { sql } from 'kysely';
import { visibleClasses } from '#features/classes/access';
import { cell } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope, WriteScope } from '#platform/database/scope';
import { flag, type Tables } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';
import { requestIdsOfClasses } from '../requests/queries';

type Unsigned<Entry> = Entry extends unknown ? Omit<Entry, 'at' | 'tappedAt' | 'byName'> : never;
export type Change = Unsigned<HistoryEntry> & { childId: string };

/** Who makes a change and when, with the versions that it gives the classes. */
export interface Signature {
  /** Null for a change that follows from another, such as a request that a leaving ends. */
  by: { userId: string } | { parentId: string } | null;
  now: Date;
  tappedAt?: string;
  versions: Record<string, number>;
  /** The register or the request that it was made in. */
  classId?: string;
  requestId?: string;
}

const SHARED = ['classId', 'requestId', 'userId', 'parentId', 'at', 'tappedAt', 'version'] as const;

const insertHistory = prepared(
  (db, args: Pick<Tables['attendanceHistory'], (typeof SHARED)[number]> & { rows: string }) =>
    db.insertJsonRows('attendanceHistory', [...SHARED, 'childId', 'date', 'kind', 'lost', 'change'], args.rows, [
      ...SHARED.map((name) => sql.val(args[name])),
      ...[cell(0), cell(1), cell(2), cell(3, 'bigint'), cell(4)],
    ]),
);

export async function logChanges(
  db: WriteScope,
  { by, now, tappedAt, versions, classId, requestId }: Signature,
  changes: Change[],
) {
  if (changes.length === 0) return;
  const rows = changes.map(({ childId, date, kind, lost, ...change }) => [childId, date, kind, flag(lost), change]);
  await insertHistory(db, {
    rows: JSON.stringify(rows),
    classId: classId ?? null,
    requestId: requestId ?? null,
    userId: by && 'userId' in by ? by.userId : null,
    parentId: by && 'parentId' in by ? by.parentId : null,
    at: now.toISOString(),
    tappedAt: tappedAt ?? null,
    version: Math.max(0, ...Object.values(versions)),
  });
}

/** The changes to a child's attendance in the caller's classes, newest first. */
export async function loadChildHistory(
  db: Scope,
  caller: Staff,
  childId: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<HistoryEntry[]> {
  const classIds = visibleClasses(db, caller).select('classes.id');
  const requestIds = requestIdsOfClasses(db, classIds, childId);
  const rows = await db
    .from('attendanceHistory')
    .leftJoin('users', 'users.id', 'attendanceHistory.userId')
    .leftJoin('parents', 'parents.id', 'attendanceHistory.parentId')
    .select((eb) => [
      'date',
      'kind',
      'lost',
      'change',
      'at',
      'tappedAt',
      eb.fn.coalesce('users.name', 'parents.name').as('byName'),
    ])
    .where('childId', '=', childId)
    .$if(caller.role !== 'manager', (query) =>
      query.where((eb) => eb.or([eb('classId', 'in', classIds), eb('requestId', 'in', requestIds)])),
    )
    .orderBy('at', 'desc')
    .orderBy('version', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(
    ({ change, lost, ...row }) => ({ ...(JSON.parse(change) as object), ...row, lost: lost === 1 }) as HistoryEntry,
  );
}
