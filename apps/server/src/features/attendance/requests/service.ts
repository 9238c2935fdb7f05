import { randomUUID } from 'node:crypto';
import { findOverlap } from '@rollbook/core/attendance/requests/decisions';
import { coveredDays, earliestStart } from '@rollbook/core/attendance/requests/rules';
import {
  MAX_DAYS_BACK,
  requestFaults,
  type NewRequest,
  type PhonedRequest,
} from '@rollbook/core/attendance/requests/schema';
import { attendanceFaults } from '@rollbook/core/attendance/schema';
import { faults } from '@rollbook/core/shared/faults';
import { requireChild } from '#features/children/access';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { requireOneOf, todayAt } from './extent';
import { mailDecision } from './mail';
import { findRequest, forFamily, isContactOf, loadLiveRequests } from './queries';
import { announceDays, insertRequest, lockDays, type Author, type NewRequestRow } from './store';

async function addRequest(
  db: WriteScope,
  by: Author,
  { id = randomUUID(), approveNow, ...input }: PhonedRequest,
  now: Date,
) {
  const { enrolments, classIds, versions } = await lockDays(db, input.childId, input);
  if (input.from < earliestStart(await todayAt(db, classIds, now)))
    throw requestFaults.tooFarBack({ field: 'from', values: { most: MAX_DAYS_BACK } });
  const days = coveredDays(input, enrolments);
  if (days.length === 0) throw requestFaults.noEnrolledDay({ field: 'from' });
  const request: NewRequestRow = {
    ...input,
    id,
    days,
    continuesId: null,
    approval: approveNow ? 'approved' : 'requested',
  };
  const overlapped = findOverlap(request, await loadLiveRequests(db, [input.childId], input));
  if (overlapped)
    throw attendanceFaults.requestOverlaps({
      extra: { request: 'parentId' in by ? forFamily(overlapped) : overlapped },
    });
  await insertRequest(db, by, request, now);
  await announceDays(db, { by, now, versions }, classIds, request);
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
  const { classIds } = await lockDays(db, input.childId, input);
  if (classIds.length > 0) await requireOneOf(db, caller, classIds);
  if (input.parentId && !(await isContactOf(db, input.parentId, input.childId))) {
    throw requestFaults.notAContact({ field: 'parentId' });
  }
  if (input.id && (await db.isStored('absenceRequests', input.id))) {
    const stored = found(await findRequest(db, input.id));
    if (stored.childId !== input.childId) throw faults.forbidden();
    return stored;
  }
  const request = await addRequest(db, { userId: caller.userId }, input, now);
  if (input.approveNow) await mailDecision(db, app, request);
  return request;
}

export { changeLastDay, withdrawRequest } from './last-day';
