import type { HistoryEntry } from '@rollbook/core/attendance/history/schema';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { latest, type DateRange } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { Scope, type WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { after, DAY } from '#platform/time';
import { logChanges, type Signature } from '../history/log';
import { readLocked } from '../locks';
import { settleRecords } from '../records/store';
import { readExtent } from './extent';
import { findRequest } from './queries';

type Changeable = Pick<AbsenceRequest, 'to' | 'days' | 'approval'>;
type Verdict = Pick<Tables['absenceRequests'], 'decidedBy' | 'decidedAt' | 'decisionNote'>;
type Step = Pick<Extract<HistoryEntry, { kind: 'request' }>, 'before' | 'after'> & { lost?: boolean };

/** A request with its classes locked. One that does not exist looks like somebody else's. */
export const lockRequest = (db: WriteScope, id: string) =>
  readLocked(db, async () => {
    const request = await findRequest(db, id);
    if (!request) throw faults.forbidden();
    return { request, ...(await readExtent(db, [request.childId], request)) };
  });

/** A child's enrolments in a period, with the classes that they and the period's records concern locked. */
export const lockDays = (db: WriteScope, childId: string, period: DateRange) =>
  readLocked(db, () => readExtent(db, [childId], period));

/** Stores a change to a request, and the records that follow from it. */
export async function updateRequest(
  db: WriteScope,
  request: AbsenceRequest,
  change: Partial<Changeable & Verdict>,
  now: Date,
) {
  const { to = request.to, days = request.days } = change;
  await db
    .update('absenceRequests')
    .set({ ...change, days: JSON.stringify(days) })
    .where('id', '=', request.id)
    .execute();
  await settleRecords(db, [request.childId], { from: request.from, to: latest([request.to, to]) }, now);
}

export const logRequest = (
  db: WriteScope,
  signature: Signature,
  { id, childId, from, to, reason }: Pick<AbsenceRequest, 'id' | 'childId' | 'from' | 'to' | 'reason'>,
  step: Step,
) =>
  logChanges(db, { ...signature, requestId: id }, [
    { kind: 'request', requestId: id, childId, date: from, to, reason, lost: false, ...step },
  ]);

const MOST_PER_CHILD_AND_DAY = 100;

async function checkPace(db: Scope, childId: string, now: Date) {
  const recent = await db
    .from('absenceRequests')
    .select('id')
    .where('childId', '=', childId)
    .where('createdAt', '>', after(now, -DAY))
    .execute();
  if (recent.length >= MOST_PER_CHILD_AND_DAY) throw faults.tooManyRequests();
}

export type Author = NonNullable<Signature['by']>;
export type NewRequestRow = Omit<
  AbsenceRequest,
  'parentName' | 'decidedByName' | 'decidedAt' | 'decisionNote' | 'createdAt'
>;

/** Logs days that were asked for, and tells the classes of those that wait. */
export async function announceDays(
  db: WriteScope,
  signature: Signature & { by: Author },
  classIds: string[],
  request: NewRequestRow,
) {
  const { by } = signature;
  await logRequest(db, signature, request, { before: null, after: request.approval });
  if (request.approval !== 'requested') return;
  for (const classId of classIds)
    db.publish({
      type: 'absence.requested',
      classId,
      requestId: request.id,
      authorId: 'userId' in by ? by.userId : null,
    });
}

export async function insertRequest(db: WriteScope, by: Author, request: NewRequestRow, now: Date) {
  const { id, childId, parentId, continuesId, from, to, reason, note, days, approval } = request;
  await checkPace(db, childId, now);
  const createdAt = now.toISOString();
  const decidedBy = approval === 'approved' && 'userId' in by ? by.userId : null;
  const verdict = { decidedBy, decidedAt: decidedBy && createdAt, decisionNote: null };
  await db.insert('absenceRequests', [
    {
      id,
      childId,
      parentId,
      continuesId,
      from,
      to,
      reason,
      note,
      approval,
      ...verdict,
      createdAt,
      days: JSON.stringify(days),
    },
  ]);
  await settleRecords(db, [childId], request, now);
}
