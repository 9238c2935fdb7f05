import type { Stay } from '@rollbook/core/requests/rules';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { dateIn, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { enrolmentsIn } from '#features/attendance/enrolments';
import { visibleClasses } from '#features/classes/access';
import { weekdaysOf } from '#features/institution/workspace';
import { textsOf } from '#platform/database/batches';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';

export type ClassStay = Stay & { childId: string; classId: string; timeZone: string };

/** These children's enrolments within a period, earliest first, each with its location's calendar. */
export async function loadStays(db: Scope, childIds: string[], period: DateRange): Promise<ClassStay[]> {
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
  return rows.map(({ locationId, openWeekdays, earlierWeekdays, ...stay }) => ({
    ...stay,
    ...weekdaysOf({ openWeekdays, earlierWeekdays }),
    closures: byLocation.get(locationId) ?? [],
  }));
}

export const classIdsOf = (stays: ClassStay[]) => unique(stays.map((stay) => stay.classId));

/** The date where the child is during these stays. With none, no day of hers depends on it. */
export const todayOf = (stays: ClassStay[], now: Date): LocalDate => dateIn(stays[0]?.timeZone ?? 'UTC', now);

/** A request is the business of managers, and of the teachers of any class that it falls in. */
export async function requireOneOf(db: Scope, caller: Staff, classIds: string[]) {
  if (caller.role === 'manager') return;
  const taught = await visibleClasses(db, caller).select('classes.id').execute();
  if (!taught.some(({ id }) => classIds.includes(id))) throw faults.forbidden();
}
