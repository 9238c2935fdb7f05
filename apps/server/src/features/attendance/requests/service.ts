import { randomUUID } from 'node:crypto';
import { findOverlap } from '@rollbook/core/attendance/edits';
import { afterWithdrawal, coveredDays, earliestStart } from '@rollbook/core/attendance/requests/rules';
import {
  MAX_DAYS_BACK,
  requestFaults,
  type NewRequest,
  type PhonedRequest,
} from '@rollbook/core/attendance/requests/schema';
import { attendanceFaults, type AbsenceRequest } from '@rollbook/core/attendance/schema';
import { faults } from '@rollbook/core/shared/faults';
import { requireChild } from '#features/children/access';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { after, DAY } from '#platform/time';
import type { Signature } from '../history/log';
import { readLocked } from '../locks';
import { settleRecords } from '../records/store';
import { readExtent, requireOneOf, todayAt } from './extent';
import { mailDecision } from './mail';
import { findRequest, isContactOf, loadLiveRequests } from './queries';
import { lockRequest, logRequest, updateRequest } from './store';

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

async function addRequest(db: WriteScope, by: NonNullable<Signature['by']>, input: PhonedRequest, now: Date) {
  const { childId, parentId, from, to, reason, note, approveNow } = input;
  const { enrolments, classIds, versions } = await readLocked(db, () => readExtent(db, [childId], input));
  if (from < earliestStart(await todayAt(db, classIds, now)))
    throw requestFaults.tooFarBack({ field: 'from', values: { most: MAX_DAYS_BACK } });
  const days = coveredDays(input, enrolments);
  if (days.length === 0) throw requestFaults.noEnrolledDay({ field: 'from' });

  const id = randomUUID();
  const overlapped = findOverlap({ id, childId, days }, await loadLiveRequests(db, [childId], input));
  if (overlapped) throw attendanceFaults.requestOverlaps({ extra: { request: overlapped } });
  await checkPace(db, childId, now);

  const createdAt = now.toISOString();
  const decidedBy = approveNow && 'userId' in by ? by.userId : null;
  const request = { id, childId, from, to, reason, days, approval: decidedBy ? 'approved' : 'requested' } as const;
  const verdict = { decidedBy, decidedAt: decidedBy && createdAt, decisionNote: null };
  await db.insert('absenceRequests', [
    { ...request, ...verdict, parentId, note, createdAt, days: JSON.stringify(days) },
  ]);
  await settleRecords(db, [childId], input, now);
  await logRequest(db, { by, now, versions }, request, { before: null, after: request.approval });
  if (!decidedBy)
    for (const classId of classIds)
      db.publish({ type: 'absence.requested', classId, requestId: id, authorId: 'userId' in by ? by.userId : null });
  return found(await findRequest(db, id));
}

/** A parent asks for an absence of one of the family's children. */
export async function askForAbsence(db: WriteScope, parentId: string, input: NewRequest, now: Date) {
  if (!(await isContactOf(db, parentId, input.childId))) throw faults.forbidden();
  return addRequest(db, { parentId }, { ...input, parentId, approveNow: false }, now);
}

/** Staff record a request in a parent's name. */
export async function recordPhonedRequest(db: WriteScope, app: App, caller: Staff, input: PhonedRequest, now: Date) {
  await requireChild(db, caller, input.childId);
  const { classIds } = await readExtent(db, [input.childId], input);
  if (classIds.length > 0) await requireOneOf(db, caller, classIds);
  if (input.parentId && !(await isContactOf(db, input.parentId, input.childId))) {
    throw requestFaults.notAContact({ field: 'parentId' });
  }
  const request = await addRequest(db, { userId: caller.userId }, input, now);
  if (input.approveNow) await mailDecision(db, app, request);
  return request;
}

/** Only the withdrawal of its later days is logged with a date after a request's end. */
const wasShortened = (db: Scope, { id, childId, to }: AbsenceRequest) =>
  db
    .from('attendanceHistory')
    .select('date')
    .where('childId', '=', childId)
    .where('date', '>', to)
    .where('requestId', '=', id)
    .executeTakeFirst();

/** Any of the child's contacts may withdraw. Asking twice changes nothing more. */
export async function withdrawRequest(
  db: WriteScope,
  parentId: string,
  id: string,
  now: Date,
): Promise<AbsenceRequest> {
  const { request, classIds, versions } = await lockRequest(db, id);
  if (!(await isContactOf(db, parentId, request.childId))) throw faults.forbidden();
  if (request.approval === 'withdrawn') return request;
  const left = afterWithdrawal(request, await todayAt(db, classIds, now));
  if (!left && (await wasShortened(db, request))) return request;
  if (!left) throw requestFaults.nothingToWithdraw();

  const changed = { ...request, ...left };
  await updateRequest(db, request, left, now);
  const dropped = { ...request, from: request.days.find((day) => day > left.to) ?? request.from };
  await logRequest(db, { by: { parentId }, now, versions }, dropped, { before: request.approval, after: 'withdrawn' });
  return changed;
}
