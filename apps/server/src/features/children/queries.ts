import { latestBookedDays, type Bookings } from '@rollbook/core/children/bookings';
import { fullName } from '@rollbook/core/children/names';
import type { Child, ChildDetail, Leaver } from '@rollbook/core/children/schema';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { visibleClasses } from '#features/classes/access';
import { loadTodays } from '#features/classes/queries';
import { allEnrolments, enrolledFrom } from '#features/enrolments/queries';
import type { Scope } from '#platform/database/scope';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';

export async function loadChildren(db: Scope, childIds: string[]): Promise<Child[]> {
  if (childIds.length === 0) return [];
  const children = await db
    .from('children')
    .select(['id', 'classId', 'firstName', 'lastName', 'birthDate', 'bookings', 'careNote'])
    .where('id', 'in', childIds)
    .where('hidden', '=', 0)
    .orderBy('lastName')
    .orderBy('firstName')
    .execute();
  const contacts = await db
    .from('childParents')
    .innerJoin('parents', 'parents.id', 'childParents.parentId')
    .select(['childId', 'parents.id', 'name', 'email', 'phone', 'language', 'inviteStatus'])
    .where('childId', 'in', childIds)
    .orderBy('position')
    .execute();
  const byChild = groupBy(contacts, (contact) => contact.childId);
  return children.map((child) => {
    const parents = (byChild.get(child.id) ?? []).map(({ childId: _, ...parent }) => parent);
    const bookings = JSON.parse(child.bookings) as Bookings;
    const parentIds = parents.map((parent) => parent.id);
    return { ...child, parents, parentIds, bookings, bookedDays: latestBookedDays(bookings) };
  });
}

export const loadChild = async (db: Scope, id: string): Promise<Child> => found((await loadChildren(db, [id]))[0]);

/** The children as the caller may see them. A teacher loses the contacts and the care note of a child who has moved on or left. */
export async function loadChildrenFor(db: Scope, caller: Staff, childIds: string[], now: Date): Promise<Child[]> {
  const children = await loadChildren(db, childIds);
  if (caller.role === 'manager' || children.length === 0) return children;
  const taught = await allEnrolments(db)
    .select(['childId', 'classId', 'to'])
    .where('childId', 'in', childIds)
    .where('classId', 'in', visibleClasses(db, caller).select('classes.id'))
    .execute();
  const todayIn = await loadTodays(db, unique(taught.map(({ classId }) => classId)), now);
  const inCare = new Set(
    taught.filter(({ classId, to }) => !to || to >= todayIn(classId)).map(({ childId }) => childId),
  );
  return children.map((child) =>
    inCare.has(child.id) ? child : { ...child, parents: [], parentIds: [], careNote: null },
  );
}

/** The children of some parents, once for each parent. */
export const childrenOfParents = async (db: Scope, parentIds: string[]) =>
  parentIds.length === 0
    ? []
    : db
        .from('childParents')
        .innerJoin('children', 'children.id', 'childParents.childId')
        .select(['parentId', 'childId', 'firstName', 'lastName'])
        .where('parentId', 'in', parentIds)
        .orderBy('firstName')
        .execute();

export async function loadChildDetail(db: Scope, caller: Staff, id: string, now: Date): Promise<ChildDetail> {
  const child = found((await loadChildrenFor(db, caller, [id], now))[0]);
  const family = caller.role === 'manager' ? await childrenOfParents(db, child.parentIds) : [];
  const siblings = family.filter((each) => each.childId !== id);
  const enrolments = await allEnrolments(db)
    .select(['classId', 'from', 'to'])
    .where('childId', '=', id)
    .where('classId', 'in', visibleClasses(db, caller).select('classes.id'))
    .orderBy('from')
    .execute();
  return {
    ...child,
    enrolments,
    parents: child.parents.map((parent) => ({
      ...parent,
      siblings: siblings.filter((each) => each.parentId === parent.id).map(fullName),
    })),
  };
}

export const listLeavers = (db: Scope, classId: string, today: LocalDate): Promise<Leaver[]> =>
  db
    .from('children')
    .leftJoin('enrolments', 'enrolments.childId', 'children.id')
    .select((eb) => ['id', 'firstName', 'lastName', 'birthDate', eb.fn.max('enrolments.to').as('lastDay')])
    .where('children.classId', '=', classId)
    .where('hidden', '=', 0)
    .where('id', 'not in', enrolledFrom(db, today).select('childId').where('enrolments.classId', '=', classId))
    .groupBy('id')
    .execute();
