import type { Institution, Location, Weekdays } from '@rollbook/core/institution/schema';
import { faults } from '@rollbook/core/shared/faults';
import type { ModuleName } from '@rollbook/core/shared/modules';
import type { Scope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';

export const toInstitution = (row: Tables['institutions']): Institution => ({
  ...row,
  enabledModules: JSON.parse(row.enabledModules) as ModuleName[],
});

export const weekdaysOf = (row: Record<keyof Weekdays, string>): Weekdays => ({
  openWeekdays: JSON.parse(row.openWeekdays) as Weekdays['openWeekdays'],
  earlierWeekdays: JSON.parse(row.earlierWeekdays) as Weekdays['earlierWeekdays'],
});

export const toLocation = (row: Tables['locations']): Location => ({ ...row, ...weekdaysOf(row) });

/** A manager sees every location. A teacher sees those that were assigned and those of the classes taught, or else the first. */
export async function listLocations(db: Scope, caller: Staff): Promise<Location[]> {
  const all = (await db.from('locations').selectAll().orderBy('name').execute()).map(toLocation);
  if (caller.role === 'manager') return all;
  const member = await db
    .from('members')
    .select('locationIds')
    .where('id', '=', caller.memberId)
    .executeTakeFirstOrThrow();
  const taught = await db
    .from('classTeachers')
    .innerJoin('classes', 'classes.id', 'classTeachers.classId')
    .select('locationId')
    .where('memberId', '=', caller.memberId)
    .execute();
  const visible = new Set([...(JSON.parse(member.locationIds) as string[]), ...taught.map((row) => row.locationId)]);
  return visible.size > 0 ? all.filter((location) => visible.has(location.id)) : all.slice(0, 1);
}

/** The location, or a 403. One that does not exist looks like somebody else's. */
export async function requireLocation(db: Scope, caller: Staff, id: string): Promise<Location> {
  const location = (await listLocations(db, caller)).find((each) => each.id === id);
  if (!location) throw faults.forbidden();
  return location;
}
