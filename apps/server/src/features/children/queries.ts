import type { Child } from '@rollbook/core/children/schema';
import { groupBy } from '@rollbook/core/shared/collections';
import type { Scope } from '#platform/database/scope';

export async function loadChildren(db: Scope, childIds: string[]): Promise<Child[]> {
  if (childIds.length === 0) return [];
  const children = await db
    .from('children')
    .select(['id', 'classId', 'firstName', 'lastName', 'birthDate'])
    .where('id', 'in', childIds)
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
    return { ...child, parents, parentIds: parents.map((parent) => parent.id) };
  });
}
