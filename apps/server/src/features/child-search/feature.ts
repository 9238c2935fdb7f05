import { directoryApi } from '@rollbook/core/child-search/api';
import { visibleClasses } from '#features/classes/access';
import { allEnrolments, presentClass } from '#features/enrolments/queries';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';

const directoryRoute = route(directoryApi.list, async ({ db, caller, now }) => {
  const classes = visibleClasses(db, caller).select('classes.id');
  const visible = new Set<string | null>((await classes.execute()).map(({ id }) => id));
  const children = await db
    .from('children')
    .select(['id', 'firstName', 'lastName', 'birthDate', (await presentClass(db, now)).as('classId')])
    .where('hidden', '=', 0)
    .where('id', 'in', allEnrolments(db).select('childId').where('enrolments.classId', 'in', classes))
    .execute();
  return { items: children.map((child) => ({ ...child, classId: visible.has(child.classId) ? child.classId : null })) };
});

export const childSearch: Feature = { routes: [directoryRoute] };
