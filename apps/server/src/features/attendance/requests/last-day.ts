import { randomUUID } from 'node:crypto';
import { isLive } from '@rollbook/core/attendance/records';
import { afterWithdrawal, withLastDay, type LastDayChange } from '@rollbook/core/attendance/requests/rules';
import { MAX_REQUEST_DAYS, requestFaults } from '@rollbook/core/attendance/requests/schema';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { addDays, END_OF_TIME, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { Scope, WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { requireOneOf, todayAt } from './extent';
import { findRequest, forFamily, isContactOf, loadLiveRequests } from './queries';
import { announceDays, insertRequest, lockDays, lockRequest, logRequest, updateRequest, type Author } from './store';

const LONGEST_CHAIN_DAYS = 2 * MAX_REQUEST_DAYS;

type Change = Pick<LastDayChange, 'to' | 'approveNow'> & { newId?: string };

/** Stores a new last day, and answers with the request as it then is. */
async function storeLastDay(
  db: WriteScope,
  by: Author,
  id: string,
  change: Change,
  now: Date,
  mayGiveUpFrom?: LocalDate,
) {
  const request = found(await findRequest(db, id));
  const period = { from: request.from, to: addDays(request.from, LONGEST_CHAIN_DAYS) };
  const { enrolments, classIds, versions } = await lockDays(db, request.childId, period);
  const live = await loadLiveRequests(db, [request.childId], { ...period, to: END_OF_TIME });
  const shown = (each: AbsenceRequest) => ('parentId' in by ? forFamily(each) : each);
  const signature = { by, now, versions };
  const changed = withLastDay(shown(request), live.map(shown), enrolments, {
    ...change,
    newId: change.newId ?? randomUUID(),
    at: now.toISOString(),
  });
  for (const after of changed) {
    const before = live.find((each) => each.id === after.id);
    const kept = isLive(after) ? after.days : [];
    const [firstDropped] = before?.days.filter((day) => !kept.includes(day)) ?? [];
    const [firstAdded] = kept.filter((day) => !before?.days.includes(day));
    if (firstDropped && mayGiveUpFrom && firstDropped < mayGiveUpFrom)
      throw requestFaults.daysAlreadyPast({ field: 'to' });
    if (before) await updateRequest(db, before, { to: after.to, days: after.days, approval: after.approval }, now);
    else await insertRequest(db, by, { ...after, parentId: 'parentId' in by ? by.parentId : null }, now);
    if (before && firstDropped)
      await logRequest(
        db,
        signature,
        { ...before, from: firstDropped },
        { before: before.approval, after: 'withdrawn' },
      );
    if (firstAdded) await announceDays(db, signature, classIds, { ...after, from: firstAdded });
  }
  return found(await findRequest(db, id));
}

export async function changeLastDayAsStaff(db: WriteScope, caller: Staff, id: string, change: Change, now: Date) {
  await requireOneOf(db, caller, (await lockRequest(db, id)).classIds);
  return storeLastDay(db, { userId: caller.userId }, id, change, now);
}

/** Any of the child's contacts may change a request. */
async function lockFamilyRequest(db: WriteScope, parentId: string, id: string, now: Date) {
  const { request, classIds } = await lockRequest(db, id);
  if (!(await isContactOf(db, parentId, request.childId))) throw faults.forbidden();
  return { request: forFamily(request), today: await todayAt(db, classIds, now) };
}

/** A parent can give up only days from today on. Asking twice changes nothing more. */
export async function changeLastDay(db: WriteScope, by: { parentId: string }, id: string, to: LocalDate, now: Date) {
  const { today } = await lockFamilyRequest(db, by.parentId, id, now);
  return forFamily(await storeLastDay(db, by, id, { to, approveNow: false }, now, today));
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

/** Gives up the days from today on. Asking twice changes nothing more. */
export async function withdrawRequest(
  db: WriteScope,
  parentId: string,
  id: string,
  now: Date,
): Promise<AbsenceRequest> {
  const { request, today } = await lockFamilyRequest(db, parentId, id, now);
  if (request.approval === 'withdrawn') return request;
  const left = afterWithdrawal(request, today);
  if (!left && (await wasShortened(db, request))) return request;
  if (!left) throw requestFaults.nothingToWithdraw();
  return forFamily(
    await storeLastDay(db, { parentId }, id, { to: isLive(left) ? left.to : null, approveNow: false }, now, today),
  );
}
