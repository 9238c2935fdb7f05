import { withMove } from '@rollbook/core/children/enrolments';
import type { Enrolment, Move } from '@rollbook/core/children/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { requireActiveClass } from '#features/classes/access';
import { touchClasses } from '#features/classes/versions';
import { refitRequests } from '#features/requests/refit';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { enrolmentsOf } from './queries';

/** The one place where stored enrolments change. A child has left once her last enrolment has an end. */
export async function changeEnrolments(
  db: WriteScope,
  cause: Pick<Move, 'childIds' | 'from'>,
  change: (held: Enrolment[]) => Enrolment[],
  now: Date,
) {
  const { childIds } = cause;
  const before = await enrolmentsOf(db, childIds);
  const held = groupBy(before, (each) => each.childId);
  const changed = childIds.map((childId) => change(held.get(childId) ?? []).map((each) => ({ ...each, childId })));
  const after = changed.flat();
  await touchClasses(
    db,
    [...before, ...after].map((each) => each.classId),
  );

  await db.delete('enrolments').where('childId', 'in', childIds).execute();
  await db.insert('enrolments', after);
  const latest = changed.flatMap((enrolments) => enrolments.slice(-1));
  for (const [classId, group] of groupBy(latest, (each) => each.classId)) {
    await db
      .update('children')
      .set({ classId })
      .where(
        'id',
        'in',
        group.map((each) => each.childId),
      )
      .execute();
  }
  await refitRequests(db, cause, now);
  db.publish({ type: 'workspace.changed' });
}

export async function moveChildren(db: WriteScope, caller: Staff, { classId, from, ...move }: Move, now: Date) {
  await db.lock('institutions', db.institutionId);
  const childIds = unique(move.childIds);
  const known = await db.from('children').select('id').where('id', 'in', childIds).execute();
  if (known.length < childIds.length) throw faults.forbidden();
  if (classId) await requireActiveClass(db, caller, classId, now);
  await changeEnrolments(db, { childIds, from }, (held) => withMove(held, classId, from), now);
}
