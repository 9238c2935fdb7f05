import type { Enrolment, Move } from '@rollbook/core/children/schema';
import { withMove } from '@rollbook/core/enrolments/rules';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { requireActiveClass } from '#features/classes/access';
import { touchClasses } from '#features/classes/versions';
import { enrolmentsOf } from '#features/enrolments/queries';
import type { WriteScope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';

declare module '#platform/database/changes' {
  interface Changes {
    /** These children's enrolments or booked days changed on `from` or later. */
    enrolmentsChanged: { childIds: string[]; from: LocalDate; now: Date };
  }
}

/** The one place where stored enrolments change. A child has left once the last enrolment has an end. */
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
  const lastOnes = changed.flatMap((enrolments) => enrolments.slice(-1));
  for (const [classId, group] of groupBy(lastOnes, (each) => each.classId)) {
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
  await db.announce('enrolmentsChanged', { ...cause, now });
  db.publish({ type: 'workspace.changed' });
}

export async function moveChildren(db: WriteScope, caller: Staff, move: Move, now: Date) {
  await db.lock('institutions', db.institutionId);
  const { classId, from } = move;
  const childIds = unique(move.childIds);
  const known = await db.from('children').select('id').where('id', 'in', childIds).execute();
  if (known.length < childIds.length) throw faults.forbidden();
  const today = classId ? (await requireActiveClass(db, caller, classId, now)).today : from;
  await changeEnrolments(db, { childIds, from }, (held) => withMove(held, move, today), now);
}
