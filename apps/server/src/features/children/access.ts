import { faults } from '@rollbook/core/shared/faults';
import { visibleClasses, type Who } from '#features/classes/access';
import { allEnrolments } from '#features/enrolments/queries';
import { Scope } from '#platform/database/scope';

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
          allEnrolments(db).select('childId').where('childId', '=', childId).where('enrolments.classId', 'in', classes),
        ),
      ]),
    )
    .executeTakeFirst();
  if (!child) throw faults.forbidden();
  return child;
}
