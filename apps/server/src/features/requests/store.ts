import type { HistoryEntry } from '@rollbook/core/attendance/history';
import { isLive } from '@rollbook/core/attendance/records';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { faults } from '@rollbook/core/shared/faults';
import { logChanges, type Signature } from '#features/attendance/history';
import { readLocked } from '#features/attendance/locks';
import type { WriteScope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import { findRequest } from './queries';
import { classIdsOf, loadStays } from './stays';

type Extent = Pick<AbsenceRequest, 'id' | 'childId' | 'to' | 'days' | 'approval' | 'reason'>;
type Verdict = Pick<Tables['absenceRequests'], 'decidedBy' | 'decidedAt' | 'decisionNote'>;
type Step = Pick<Extract<HistoryEntry, { kind: 'request' }>, 'before' | 'after'> & { lost?: boolean };

/** A request with its classes locked. One that does not exist looks like somebody else's. */
export const lockRequest = (db: WriteScope, id: string) =>
  readLocked(db, async () => {
    const request = await findRequest(db, id);
    if (!request) throw faults.forbidden();
    const stays = await loadStays(db, [request.childId], request);
    return { request, stays, classIds: classIdsOf(stays) };
  });

export async function claimDays(db: WriteScope, request: Extent) {
  const { id: requestId, childId, approval, reason } = request;
  if (isLive(request))
    await db.insert(
      'requestDays',
      request.days.map((date) => ({ childId, date, requestId, approval, reason })),
    );
}

export async function updateRequest(db: WriteScope, request: Extent, verdict?: Verdict) {
  const { id, to, days, approval } = request;
  await db
    .update('absenceRequests')
    .set({ to, days: JSON.stringify(days), approval, ...verdict })
    .where('id', '=', id)
    .execute();
  await db.delete('requestDays').where('requestId', '=', id).execute();
  await claimDays(db, request);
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
