import type { Class } from '@rollbook/core/classes/schema';
import { groupBy } from '@rollbook/core/shared/collections';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { visibleClasses } from './access';

/** The enrolments that hold on a day or begin after it. */
export const enrolledFrom = (db: Scope, date: LocalDate) =>
  db.from('enrolments').where((eb) => eb.or([eb('enrolments.to', 'is', null), eb('enrolments.to', '>=', date)]));

/** The enrolments that hold on a day. */
export const enrolledOn = (db: Scope, date: LocalDate) => enrolledFrom(db, date).where('enrolments.from', '<=', date);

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
