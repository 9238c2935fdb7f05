import { isLive } from '@rollbook/core/attendance/records';
import { refittedDays } from '@rollbook/core/attendance/requests/rules';
import { groupBy } from '@rollbook/core/shared/collections';
import { addDays, earliest, END_OF_TIME, utcDateOf } from '@rollbook/core/shared/dates';
import { classIdsAt, loadTodays } from '#features/classes/queries';
import { touchClasses } from '#features/classes/versions';
import { enrolledFrom } from '#features/enrolments/queries';
import { isAmong } from '#platform/database/batches';
import { WriteScope } from '#platform/database/scope';
import { readLocked } from '../locks';
import { settleRecords } from '../records/store';
import { readExtent } from './extent';
import { selectRequests, toRequest } from './queries';
import { logRequest, updateRequest } from './store';

/** No zone's today is earlier than yesterday in UTC. */
export const earliestToday = (now: Date) => addDays(utcDateOf(now), -1);

/**
 * Fits these children's requests to their present enrolments and calendars, and settles their records from `since`.
 * Days before today never change, and a request that is left with no day is withdrawn.
 */
export async function refitChildren(db: WriteScope, childIds: string[], now: Date, since = earliestToday(now)) {
  const period = { from: earliest([since, earliestToday(now)]), to: END_OF_TIME };
  const { requests, enrolments, classIds, versions } = await readLocked(db, async () => {
    const rows = await selectRequests(db)
      .where(isAmong(db, 'absenceRequests.childId', JSON.stringify(childIds)))
      .where('absenceRequests.to', '>=', earliestToday(now))
      .where('approval', '<>', 'withdrawn')
      .orderBy('absenceRequests.createdAt')
      .execute();
    const from = earliest([period.from, ...rows.map((row) => row.from)]);
    return { requests: rows.map(toRequest), ...(await readExtent(db, childIds, { from, to: END_OF_TIME })) };
  });
  const todayIn = await loadTodays(db, classIds, now);
  const enrolmentsByChild = groupBy(enrolments, (enrolment) => enrolment.childId);

  for (const [childId, own] of groupBy(requests, (request) => request.childId)) {
    const ownEnrolments = enrolmentsByChild.get(childId) ?? [];
    const today = todayIn(ownEnrolments[0]?.classId ?? classIds[0]);
    for (const request of own) {
      // A day that two live requests could now cover stays with the one that has it, or else goes to the older.
      const rivals = isLive(request) ? own.filter((other) => other !== request && isLive(other)) : [];
      const days = refittedDays(request, ownEnrolments, today, new Set(rivals.flatMap((other) => other.days)));
      if (days.join() === request.days.join()) continue;
      const approval = days.length > 0 ? request.approval : 'withdrawn';
      if (approval !== request.approval)
        await logRequest(db, { by: null, now, versions }, request, { before: request.approval, after: approval });
      await updateRequest(db, request, { days, approval }, now);
      Object.assign(request, { days, approval });
    }
  }
  await settleRecords(db, childIds, period, now);
}

/** Follows a change to a location's closures, weekdays or classes. */
export async function refitLocation(db: WriteScope, locationId: string, now: Date) {
  const classIds = await classIdsAt(db, locationId);
  await touchClasses(db, classIds);
  const asking = await enrolledFrom(db, earliestToday(now))
    .innerJoin('absenceRequests', 'absenceRequests.childId', 'enrolments.childId')
    .select('enrolments.childId')
    .distinct()
    .where(isAmong(db, 'enrolments.classId', JSON.stringify(classIds)))
    .where('absenceRequests.to', '>=', earliestToday(now))
    .execute();
  if (asking.length > 0)
    await refitChildren(
      db,
      asking.map((row) => row.childId),
      now,
    );
}
