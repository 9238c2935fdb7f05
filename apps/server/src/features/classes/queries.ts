import type { Class } from '@rollbook/core/classes/schema';
import { groupBy } from '@rollbook/core/shared/collections';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { enrolledOn } from '#features/enrolments/queries';
import { isAmong } from '#platform/database/batches';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { visibleClasses } from './access';

export async function listClasses(db: Scope, caller: Staff, now: Date): Promise<Class[]> {
  const visible = visibleClasses(db, caller);
  const ids = visible.select('classes.id');
  const rows = await visible
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'classes.name', 'locationId', 'archived', 'timeZone'])
    .orderBy('classes.name')
    .execute();
  const teachers = groupBy(
    await db.from('classTeachers').select(['classId', 'memberId']).where('classId', 'in', ids).execute(),
    (row) => row.classId,
  );

  const counts = new Map<string, number>();
  for (const today of new Set(rows.map((row) => dateIn(row.timeZone, now)))) {
    const counted = await enrolledOn(db, today)
      .select((eb) => ['classId', eb.fn.countAll<number>().as('count')])
      .where('classId', 'in', ids)
      .groupBy('classId')
      .execute();
    for (const { classId, count } of counted) counts.set(`${classId} ${today}`, count);
  }

  return rows.map(({ id, name, locationId, archived, timeZone }) => ({
    id,
    name,
    locationId,
    archived: archived === 1,
    teacherIds: teachers.get(id)?.map((row) => row.memberId) ?? [],
    childCount: counts.get(`${id} ${dateIn(timeZone, now)}`) ?? 0,
  }));
}

/** Gives the date at each of these classes' locations. For any other class it gives the date in UTC. */
export async function loadTodays(db: Scope, classIds: string[], now: Date) {
  const rows = await db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['classes.id', 'timeZone'])
    .where(isAmong(db, 'classes.id', JSON.stringify(classIds)))
    .execute();
  const zones = new Map<string | undefined, string>(rows.map(({ id, timeZone }) => [id, timeZone]));
  return (classId: string | undefined): LocalDate => dateIn(zones.get(classId) ?? 'UTC', now);
}

export const classIdsAt = async (db: Scope, locationId: string) =>
  (await db.from('classes').select('id').where('locationId', '=', locationId).execute()).map(({ id }) => id);
