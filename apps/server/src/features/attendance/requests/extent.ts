import type { EnrolmentCalendar } from '@rollbook/core/attendance/requests/rules';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import type { DateRange, LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { visibleClasses } from '#features/classes/access';
import { loadTodays } from '#features/classes/queries';
import { enrolmentsIn } from '#features/enrolments/queries';
import { weekdaysOf } from '#features/institution/queries';
import { textsOf } from '#platform/database/batches';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { loadChildRows } from '../records/queries';
import { loadBookings } from '../register/bookings';

export type ClassEnrolment = EnrolmentCalendar & { childId: string; classId: string; timeZone: string };

/** These children's enrolments within a period, earliest first, each with its location's calendar. */
export async function loadEnrolmentCalendars(
  db: Scope,
  childIds: string[],
  period: DateRange,
): Promise<ClassEnrolment[]> {
  const rows = await enrolmentsIn(db, period)
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['childId', 'classId', 'from', 'to', 'locationId', 'timeZone', 'openWeekdays', 'earlierWeekdays'])
    .where('childId', 'in', textsOf(db, JSON.stringify(childIds)))
    .orderBy('from')
    .execute();
  const closures = await db
    .from('closures')
    .select(['locationId', 'from', 'to'])
    .where('locationId', 'in', textsOf(db, JSON.stringify(unique(rows.map((row) => row.locationId)))))
    .where('to', '>=', period.from)
    .where('from', '<=', period.to)
    .execute();
  const byLocation = groupBy(closures, (closure) => closure.locationId);
  const bookings = await loadBookings(db, childIds);
  return rows.map(({ locationId, openWeekdays, earlierWeekdays, ...enrolment }) => ({
    ...enrolment,
    ...weekdaysOf({ openWeekdays, earlierWeekdays }),
    bookings: bookings.get(enrolment.childId),
    closures: byLocation.get(locationId) ?? [],
  }));
}

/** These children's enrolments in a period, with every class that has them or holds one of their records then. */
export async function readExtent(db: Scope, childIds: string[], period: DateRange) {
  const enrolments = await loadEnrolmentCalendars(db, childIds, period);
  const records = (await loadChildRows(db, childIds, period)).filter((row) => row.status);
  return { enrolments, classIds: unique([...enrolments, ...records].map((each) => each.classId)) };
}

/** The date at the first of these classes. */
export const todayAt = async (db: Scope, classIds: string[], now: Date): Promise<LocalDate> =>
  (await loadTodays(db, classIds.slice(0, 1), now))(classIds[0]);

/** A request is the business of managers, and of the teachers of any class that it falls in. */
export async function requireOneOf(db: Scope, caller: Staff, classIds: string[]) {
  if (caller.role === 'manager') return;
  const taught = await visibleClasses(db, caller).select('classes.id').execute();
  if (!taught.some(({ id }) => classIds.includes(id))) throw faults.forbidden();
}
