import type { HistoryEntry } from '@rollbook/core/attendance/history';
import { sql } from 'kysely';
import { visibleClasses } from '#features/classes/access';
import { enrolledRequestIds } from '#features/requests/queries';
import { cell, rowsOf } from '#platform/database/batches';
import { prepared } from '#platform/database/prepared';
import type { Scope, WriteScope } from '#platform/database/scope';
import { flag, type Tables } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';

type Row = Pick<Tables['attendanceHistory'], 'childId' | 'date' | 'kind' | 'lost' | 'change'>;
type Unsigned<Entry> = Entry extends unknown ? Omit<Entry, 'at' | 'byName'> : never;
export type Change = Unsigned<HistoryEntry> & { childId: string };

/** Who makes a change and when, with the versions that it gives the classes. */
export interface Signature {
  by: { userId: string } | { parentId: string };
  now: Date;
  versions: Record<string, number>;
  /** The register or the request that it was made in. */
  classId?: string;
  requestId?: string;
}

const insertHistory = prepared(
  (db, args: Omit<Tables['attendanceHistory'], 'institutionId' | keyof Row> & { rows: string }) =>
    db.unscoped
      .insertInto('attendanceHistory')
      .columns([
        'institutionId',
        'classId',
        'requestId',
        'userId',
        'parentId',
        'at',
        'version',
        'childId',
        'date',
        'kind',
        'lost',
        'change',
      ])
      .expression(
        rowsOf(db, args.rows, [
          ...[db.institutionId, args.classId, args.requestId, args.userId, args.parentId, args.at, args.version].map(
            (each) => sql.val(each),
          ),
          ...[cell(0), cell(1), cell(2), cell(3, 'bigint'), cell(4)],
        ]),
      ),
);

export async function logChanges(
  db: WriteScope,
  { by, now, versions, classId, requestId }: Signature,
  changes: Change[],
) {
  if (changes.length === 0) return;
  const rows = changes.map(({ childId, date, kind, lost, ...change }) => [childId, date, kind, flag(lost), change]);
  await insertHistory(db, {
    rows: JSON.stringify(rows),
    classId: classId ?? null,
    requestId: requestId ?? null,
    userId: 'userId' in by ? by.userId : null,
    parentId: 'parentId' in by ? by.parentId : null,
    at: now.toISOString(),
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
  const herRequests = enrolledRequestIds(db)
    .where('enrolments.childId', '=', childId)
    .where('enrolments.classId', 'in', classIds);
  const rows = await db
    .from('attendanceHistory')
    .leftJoin('users', 'users.id', 'attendanceHistory.userId')
    .leftJoin('parents', 'parents.id', 'attendanceHistory.parentId')
    .select((eb) => ['date', 'kind', 'lost', 'change', 'at', eb.fn.coalesce('users.name', 'parents.name').as('byName')])
    .where('childId', '=', childId)
    .$if(caller.role !== 'manager', (query) =>
      query.where((eb) => eb.or([eb('classId', 'in', classIds), eb('requestId', 'in', herRequests)])),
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
