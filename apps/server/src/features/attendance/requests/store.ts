import type { HistoryEntry } from '@rollbook/core/attendance/history/schema';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { latest } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import type { WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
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
