import { dateIn } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { sql } from 'kysely';
import { visibleClasses } from '#features/classes/access';
import type { Scope } from '#platform/database/scope';
import type { ParentCaller, Staff } from '#platform/http/callers';

export type Participant = Staff | ParentCaller;

export const isParent = (who: Participant): who is ParentCaller => 'parentId' in who;

/** For a query on `children`: the class that she is in today, else the one that she will join. Null once she has left. */
async function presentClass(db: Scope, now: Date) {
  const locations = await db.from('locations').select(['id', 'timeZone']).execute();
  const days = locations.map(({ id, timeZone }) => sql`when ${id} then ${dateIn(timeZone, now)}`);
  return sql<string | null>`(
    select e."classId" from enrolments e join classes c on c.id = e."classId"
    where e."childId" = children.id and (e."to" is null or e."to" >= case c."locationId" ${sql.join(days, sql` `)} end)
    order by e."from" limit 1)`;
}

/**
 * The children whose threads somebody may use: a parent's own, those in a teacher's classes now, and all for a manager.
 * A query builder cannot be the value of a promise, hence the object.
 */
export async function reachable(db: Scope, who: Participant, now: Date) {
  const present = await presentClass(db, now);
  let children = db
    .from('children')
    .innerJoin('classes', (join) => join.on((eb) => eb('classes.id', '=', eb.fn.coalesce(present, 'children.classId'))))
    .innerJoin('locations', 'locations.id', 'classes.locationId')
    .select(['children.id as childId', 'firstName', 'lastName', 'classes.id as classId', 'classes.name as className'])
    .select(['timeZone', present.as('presentClassId')]);
  if (isParent(who)) {
    const own = db.from('childParents').select('childId').where('parentId', '=', who.parentId);
    children = children.where('children.id', 'in', own);
  } else if (who.role !== 'manager') {
    const taught = visibleClasses(db, who).select('classes.id');
    // The first condition only lets an index narrow the search.
    children = children
      .where('children.id', 'in', db.from('enrolments').select('childId').where('classId', 'in', taught))
      .where(present, 'in', taught);
  }
  const threads = children
    .innerJoin('conversations', 'conversations.childId', 'children.id')
    .select(['conversations.id', 'urgent', 'lastMessageId'])
    .where('conversations.institutionId', '=', db.institutionId);
  return { children, threads };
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
