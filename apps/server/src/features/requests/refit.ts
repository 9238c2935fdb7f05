import { isLive } from '@rollbook/core/attendance/records';
import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { refittedDays } from '@rollbook/core/requests/rules';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { addDays, utcDateOf, type LocalDate } from '@rollbook/core/shared/dates';
import { readLocked } from '#features/attendance/locks';
import { textsOf } from '#platform/database/batches';
import type { WriteScope } from '#platform/database/scope';
import { selectRequests, toRequest } from './queries';
import { classIdsOf, loadStays, todayOf, type ClassStay } from './stays';
import { updateRequest } from './store';

type Cause = { childIds: string[]; from: LocalDate } | { locationId: string };

const latest = (dates: LocalDate[]) => dates.reduce((a, b) => (a > b ? a : b));
const earliest = (dates: LocalDate[]) => dates.reduce((a, b) => (a < b ? a : b));

async function readAffected(db: WriteScope, cause: Cause, now: Date) {
  const children =
    'childIds' in cause
      ? textsOf(db, JSON.stringify(cause.childIds))
      : db
          .from('classes')
          .innerJoin('enrolments', 'enrolments.classId', 'classes.id')
          .select('enrolments.childId')
          .where('classes.locationId', '=', cause.locationId);
  const rows = await selectRequests(db)
    .where('absenceRequests.childId', 'in', children)
    // No zone's today is earlier than yesterday in UTC.
    .where('absenceRequests.to', '>=', addDays(utcDateOf(now), -1))
    .where('approval', '<>', 'withdrawn')
    .orderBy('absenceRequests.createdAt')
    .execute();
  const requests = rows.map(toRequest);
  if (requests.length === 0) return { requests, stays: [], classIds: [] };
  const period = { from: earliest(requests.map(({ from }) => from)), to: latest(requests.map(({ to }) => to)) };
  const stays = await loadStays(db, unique(requests.map(({ childId }) => childId)), period);
  return { requests, stays, classIds: classIdsOf(stays) };
}

async function refitChild(db: WriteScope, requests: AbsenceRequest[], stays: ClassStay[], since: LocalDate) {
  for (const request of requests) {
    // A day that two live requests could now cover stays with the one that has it, or else goes to the older.
    const rivals = isLive(request) ? requests.filter((other) => other !== request && isLive(other)) : [];
    const days = refittedDays(request, stays, since, new Set(rivals.flatMap((other) => other.days)));
    if (days.join() === request.days.join()) continue;
    request.days = days;
    await updateRequest(db, request);
  }
}

/** Call this after storing a move, a leaving, a closure or new open weekdays. Days before today never change. */
export async function refitRequests(db: WriteScope, cause: Cause, now: Date): Promise<void> {
  const { requests, stays } = await readLocked(db, () => readAffected(db, cause, now));
  const staysByChild = groupBy(stays, (stay) => stay.childId);
  for (const [childId, own] of groupBy(requests, (request) => request.childId)) {
    const hers = staysByChild.get(childId) ?? [];
    const today = todayOf(hers, now);
    await refitChild(db, own, hers, 'from' in cause ? latest([cause.from, today]) : today);
  }
}
