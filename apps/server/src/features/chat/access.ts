import { faults } from '@rollbook/core/shared/faults';
import { sql, type Expression } from 'kysely';
import { visibleClasses } from '#features/classes/access';
import { allEnrolments, presentClass } from '#features/enrolments/queries';
import type { Scope } from '#platform/database/scope';
import type { ParentCaller, Viewer } from '#platform/http/callers';

export type Participant = Viewer;

export const isParent = (who: Participant): who is ParentCaller => 'parentId' in who;

/** Every child and thread of the institution. A query builder cannot be the value of a promise, hence the object. */
export async function allThreads(db: Scope, now: Date) {
  const present = await presentClass(db, now);
  const children = db
    .from('children')
    .innerJoin('classes', (join) => join.on((eb) => eb('classes.id', '=', eb.fn.coalesce(present, 'children.classId'))))
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['children.id as childId', 'firstName', 'lastName', 'classes.id as classId', 'classes.name as className'])
    .select(['timeZone', present.as('presentClassId')]);
  const threads = children
    .innerJoin('conversations', 'conversations.childId', 'children.id')
    .select(['conversations.id', 'urgent', 'lastMessageId'])
    .where('conversations.institutionId', '=', db.institutionId);
  return { present, children, threads };
}

/** For a query on `children`: a parent's own, those in a teacher's classes now, and all for a manager. */
function isWithinReach(db: Scope, who: Participant, present: Expression<string | null>) {
  if (isParent(who)) {
    const own = db.from('childParents').select('childId').where('parentId', '=', who.parentId);
    return sql<boolean>`children.id in ${own}`;
  }
  if (who.role === 'manager') return sql.lit(true);
  const taught = visibleClasses(db, who).select('classes.id');
  // The first condition only lets an index narrow the search.
  const enrolled = allEnrolments(db).select('childId').where('classId', 'in', taught);
  return sql<boolean>`(children.id in ${enrolled} and ${present} in ${taught})`;
}

/** The children and threads that somebody may use. */
export async function reachable(db: Scope, who: Participant, now: Date) {
  const { present, children, threads } = await allThreads(db, now);
  const isOwn = isWithinReach(db, who, present);
  return { children: children.where(isOwn), threads: threads.where(isOwn) };
}

/** A child who does not exist looks like somebody else's. */
export async function requireFamily(db: Scope, who: Participant, childId: string, now: Date) {
  const { children } = await reachable(db, who, now);
  return children.where('children.id', '=', childId).executeTakeFirstOrThrow(() => faults.forbidden());
}

export async function requireThread(db: Scope, who: Participant, id: string, now: Date) {
  const { threads } = await reachable(db, who, now);
  return threads.where('conversations.id', '=', id).executeTakeFirstOrThrow(() => faults.forbidden());
}

export type ThreadRow = Awaited<ReturnType<typeof requireThread>>;
