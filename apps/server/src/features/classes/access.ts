import { classFaults } from '@rollbook/core/classes/schema';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';

type Who = Pick<Staff, 'role' | 'memberId'>;

/** The classes that a member may see: all for a manager, her own for a teacher. Narrow it, or use it as a subquery. */
export const visibleClasses = (db: Scope, caller: Who) =>
  db
    .from('classes')
    .$if(caller.role !== 'manager', (query) =>
      query.where(
        'classes.id',
        'in',
        db.from('classTeachers').select('classId').where('memberId', '=', caller.memberId),
      ),
    );

const placeOfClass = prepared((db, args: { classId: string; memberId: string }) =>
  db
    .from('classes')
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .leftJoin('classTeachers', (join) =>
      join.onRef('classTeachers.classId', '=', 'classes.id').on('classTeachers.memberId', '=', args.memberId),
    )
    .select([
      'classes.id',
      'classes.name',
      'classes.version',
      'classes.archived',
      'classes.locationId',
      'locations.timeZone',
      'locations.country',
      'locations.openWeekdays',
      'locations.earlierWeekdays',
      'classTeachers.memberId as teacherId',
    ])
    .where('classes.id', '=', args.classId),
);

export type ClassAccess = Awaited<ReturnType<typeof placeOfClass>>[number] & { today: LocalDate };

/** The class with its location's facts, or a 403. A class that does not exist looks like somebody else's. */
export async function requireClass(db: Scope, caller: Who, classId: string, now: Date): Promise<ClassAccess> {
  const [place] = await placeOfClass(db, { classId, memberId: caller.memberId });
  if (!place || (caller.role !== 'manager' && !place.teacherId)) throw faults.forbidden();
  return { ...place, today: dateIn(place.timeZone, now) };
}

/** A class that children can join. Lock the institution first, as archiving does. */
export async function requireActiveClass(db: Scope, caller: Who, classId: string, now: Date): Promise<ClassAccess> {
  const place = await requireClass(db, caller, classId, now);
  if (place.archived) throw classFaults.classArchived({ field: 'classId' });
  return place;
}

/** The child, if the caller may see one of the classes that the child is, was or will be in. Otherwise a 403. */
export async function requireChild(db: Scope, caller: Who, childId: string) {
  const classes = visibleClasses(db, caller).select('classes.id');
  const child = await db
    .from('children')
    .selectAll()
    .where('id', '=', childId)
    .where((eb) =>
      eb.or([
        eb('children.classId', 'in', classes),
        eb.exists(
          db
            .from('enrolments')
            .select('childId')
            .where('childId', '=', childId)
            .where('enrolments.classId', 'in', classes),
        ),
      ]),
    )
    .executeTakeFirst();
  if (!child) throw faults.forbidden();
  return child;
}
