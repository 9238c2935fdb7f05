import { isOpen } from '@rollbook/core/attendance/records';
import { isBooked } from '@rollbook/core/children/bookings';
import { eachDay, isWithin, type DateRange } from '@rollbook/core/shared/dates';
import { isAmong } from '#platform/database/batches';
import { Scope } from '#platform/database/scope';
import { loadChildRows } from '../records/queries';
import { visitsOf } from '../records/rows';
import { loadEnrolmentCalendars } from '../requests/extent';
import { listOwnChildren } from '../requests/queries';

/** Every day of a period for each of a parent's children. It holds no staff note, and not who collected the child. */
export async function loadFamilyDays(db: Scope, parentId: string, period: DateRange, now: Date) {
  const children = await listOwnChildren(db, parentId, now);
  const childIds = children.map(({ id }) => id);
  const rows = (await loadChildRows(db, childIds, period)).filter((row) => !row.inLesson);
  const enrolments = await loadEnrolmentCalendars(db, childIds, period);
  const zones = await db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'timeZone'])
    .where(isAmong(db, 'classes.id', JSON.stringify(children.map(({ classId }) => classId))))
    .execute();
  return children.map(({ id: childId, classId }) => ({
    childId,
    timeZone: zones.find(({ id }) => id === classId)?.timeZone ?? 'UTC',
    days: eachDay(period).map((date) => {
      const enrolment = enrolments.find((each) => each.childId === childId && isWithin(date, each));
      const row = rows.find((each) => each.childId === childId && each.date === date);
      return {
        date,
        enrolled: enrolment !== undefined,
        closed: enrolment !== undefined && !isOpen(enrolment, date),
        booked: isBooked(enrolment?.bookings ?? [], date),
        status: row?.status ?? null,
        reason: row?.reason ?? null,
        approval: row?.approval ?? 'none',
        wentHome: row?.wentHome === 1,
        visits: (row ? visitsOf(row) : []).map(({ arrivedAt, leftAt }) => ({ arrivedAt, leftAt })),
      };
    }),
  }));
}
