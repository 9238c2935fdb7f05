import { requestIdOf, type Decision, type RequestEdit } from '@rollbook/core/attendance/edit-schema';
import { applyDecision } from '@rollbook/core/attendance/requests/decisions';
import { phonedRequestSchema } from '@rollbook/core/attendance/requests/schema';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { parseInput } from '@rollbook/core/shared/fields';
import { visibleClasses } from '#features/classes/access';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import type { Signature } from '../history/log';
import { loadChildRows, withRequestNotes } from '../records/queries';
import { marksOf } from '../records/rows';
import { claimEdit, storeOutcome, type Applied, type Outcome } from '../sync/outcomes';
import { requireOneOf } from './extent';
import { changeLastDayAsStaff } from './last-day';
import { mailDecision } from './mail';
import { findRequest, loadLiveRequests } from './queries';
import { recordPhonedRequest } from './service';
import { lockDays, lockRequest, logRequest, updateRequest } from './store';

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

const WENT_THROUGH: Outcome = { conflicts: [], refused: [] };

async function applyOnce(db: WriteScope, app: App, caller: Staff, edit: RequestEdit, now: Date) {
  const by = { userId: caller.userId };
  const held =
    edit.kind === 'ask'
      ? await lockDays(db, edit.childId, parseInput(phonedRequestSchema, edit))
      : await lockRequest(db, edit.requestId);
  if (edit.kind !== 'ask' || held.classIds.length > 0) await requireOneOf(db, caller, held.classIds);
  const earlier = await claimEdit(db, by.userId, edit.id, now);
  if (earlier) return { outcome: earlier, versions: held.versions };

  let outcome = WENT_THROUGH;
  if (edit.kind === 'ask') await recordPhonedRequest(db, app, caller, edit, now);
  else if (edit.kind === 'lastDay')
    await changeLastDayAsStaff(db, caller, edit.requestId, { ...edit, newId: edit.id }, now);
  else
    outcome = await decide(
      db,
      app,
      { by, now, versions: held.versions, tappedAt: edit.at },
      found(await findRequest(db, edit.requestId)),
      edit,
    );
  await storeOutcome(db, by.userId, edit.id, outcome);
  return { outcome, versions: held.versions };
}

/** Applies a queued edit that makes, decides or changes a request. */
export async function editRequest(
  db: WriteScope,
  app: App,
  caller: Staff,
  edit: RequestEdit,
  now: Date,
): Promise<Applied> {
  const applied = await applyOnce(db, app, caller, edit, now);
  const request = found(await findRequest(db, requestIdOf(edit)));
  // A request may run across a move, into a class that is not the caller's.
  const visible = new Set((await visibleClasses(db, caller).select('classes.id').execute()).map(({ id }) => id));
  const rows = (await loadChildRows(db, [request.childId], request)).filter(({ classId }) => visible.has(classId));
  return { ...applied, records: await withRequestNotes(db, rows), marks: marksOf(rows), requests: [request] };
}
