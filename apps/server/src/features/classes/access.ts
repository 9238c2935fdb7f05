import { classFaults } from '@rollbook/core/classes/schema';
import { dateIn, type LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { prepared } from '#platform/database/prepared';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';

export type Who = Pick<Staff, 'role' | 'memberId'>;

/** The classes that a member may see: all for a manager, those taught for a teacher. Narrow it, or use it as a subquery. */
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

const classWithLocation = prepared((db, args: { classId: string; memberId: string }) =>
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

export type ClassAccess = Awaited<ReturnType<typeof classWithLocation>>[number] & { today: LocalDate };

/** The class with its location's facts, or a 403. A class that does not exist looks like somebody else's. */
export async function requireClass(db: Scope, caller: Who, classId: string, now: Date): Promise<ClassAccess> {
  const [group] = await classWithLocation(db, { classId, memberId: caller.memberId });
  if (!group || (caller.role !== 'manager' && !group.teacherId)) throw faults.forbidden();
  return { ...group, today: dateIn(group.timeZone, now) };
}

/** A class that children can join. Lock the institution first, as archiving does. */
export async function requireActiveClass(db: Scope, caller: Who, classId: string, now: Date): Promise<ClassAccess> {
  const group = await requireClass(db, caller, classId, now);
  if (group.archived) throw classFaults.classArchived({ field: 'classId' });
  return group;
}
