import type { Decision } from '@rollbook/core/attendance/edit-schema';
import { applyDecision } from '@rollbook/core/attendance/edits';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { visibleClasses } from '#features/classes/access';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import type { Signature } from '../history/log';
import { loadChildRows, withRequestNotes } from '../records/queries';
import { marksOf } from '../records/rows';
import { findOutcome, storeOutcome, type Applied, type Outcome } from '../sync/outcomes';
import { requireOneOf } from './extent';
import { mailDecision } from './mail';
import { findRequest, loadLiveRequests } from './queries';
import { lockRequest, logRequest, updateRequest } from './store';

async function decide(
  db: WriteScope,
  app: App,
  signature: Signature & { by: { userId: string } },
  request: AbsenceRequest,
  edit: Decision,
): Promise<Outcome> {
  const decision = applyDecision(request, await loadLiveRequests(db, [request.childId], request), edit);
  const step = { before: request.approval, after: edit.approval };
  if (decision.result === 'refused') return { conflicts: [], refused: [decision.refusal] };
  if (decision.result === 'conflict') {
    await logRequest(db, signature, request, { ...step, lost: true });
    const { decidedBy } = await db
      .from('absenceRequests')
      .select('decidedBy')
      .where('id', '=', request.id)
      .executeTakeFirstOrThrow();
    const conflict = 'byName' in decision.conflict ? { ...decision.conflict, byName: null } : decision.conflict;
    return { conflicts: [{ conflict, byUserId: decidedBy }], refused: [] };
  }
  if (decision.result === 'changed') {
    const verdict = { decidedBy: signature.by.userId, decidedAt: signature.now.toISOString(), decisionNote: edit.note };
    const decided = { ...request, approval: edit.approval, decisionNote: edit.note };
    await updateRequest(db, request, { ...verdict, approval: edit.approval }, signature.now);
    await logRequest(db, signature, request, step);
    await mailDecision(db, app, decided);
  }
  return { conflicts: [], refused: [] };
}

export async function decideRequest(
  db: WriteScope,
  app: App,
  caller: Staff,
  edit: Decision,
  now: Date,
): Promise<Applied> {
  const { userId } = caller;
  const { request: before, classIds, versions } = await lockRequest(db, edit.requestId);
  await requireOneOf(db, caller, classIds);

  let outcome = await findOutcome(db, userId, edit.id);
  if (!outcome) {
    outcome = await decide(db, app, { by: { userId }, now, versions }, before, edit);
    await storeOutcome(db, userId, edit.id, outcome, now);
  }

  const request = found(await findRequest(db, before.id));
  // A request may run across a move, into a class that is not the caller's.
  const visible = new Set((await visibleClasses(db, caller).select('classes.id').execute()).map(({ id }) => id));
  const rows = (await loadChildRows(db, [request.childId], request)).filter(({ classId }) => visible.has(classId));
  return { outcome, records: await withRequestNotes(db, rows), marks: marksOf(rows), requests: [request], versions };
}
