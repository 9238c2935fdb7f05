import type { Workspace } from '@rollbook/core/accounts/schema';
import type { Institution, Location } from '@rollbook/core/institution/schema';
import type { ModuleName } from '@rollbook/core/shared/modules';
import { listClasses } from '#features/classes/queries';
import type { Scope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';

export const toInstitution = (row: Tables['institutions']): Institution => ({
  ...row,
  enabledModules: JSON.parse(row.enabledModules) as ModuleName[],
});

export const toLocation = (row: Tables['locations']): Location => ({
  ...row,
  openWeekdays: JSON.parse(row.openWeekdays) as number[],
});

/** A manager sees every location. A teacher sees those that she was given and those of her classes, or else the first. */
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

export const loadWorkspace = async (db: Scope, caller: Staff, now: Date): Promise<Workspace> => ({
  memberId: caller.memberId,
  role: caller.role,
  institution: toInstitution(await db.institution()),
  locations: await listLocations(db, caller),
  classes: await listClasses(db, caller, now),
});
