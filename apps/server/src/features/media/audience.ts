import { mediaFaults } from '@rollbook/core/media/schema';
import type { Audience } from '@rollbook/core/shared/audience';
import { groupBy } from '@rollbook/core/shared/collections';
import { sql, type Kysely } from 'kysely';
import { enrolmentsOfClass, familyEnrolments, isEnrolledOn } from '#features/enrolments/queries';
import { textsOf } from '#platform/database/batches';
import { index, ownedTable, partOf } from '#platform/database/migrations';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Owned, Tables } from '#platform/database/tables';

/** A row of a table of chosen children. The table of its items has `id`, `classId` and the flag `wholeClass`. */
export type ChosenChild = Owned & { itemId: string; childId: string };

type ChosenTable = { [Name in keyof Tables]: Tables[Name] extends ChosenChild ? Name : never }[keyof Tables];

export async function createChosenTable(db: Kysely<unknown>, name: string, items: string) {
  await ownedTable(db, name)
    .addColumn('itemId', 'text', partOf(items))
    .addColumn('childId', 'text', partOf('children'))
    .addPrimaryKeyConstraint(`${name}_key`, ['itemId', 'childId'])
    .execute();
  await index(db, name, ['childId']).execute();
}

/** Replaces an item's chosen children, or throws a 422 for a child who was never in its class. */
export async function saveChosen(
  db: WriteScope,
  table: ChosenTable,
  item: { id: string; classId: string },
  { childIds }: Audience,
) {
  await db.delete(table).where('itemId', '=', item.id).execute();
  if (childIds.length === 0) return;
  const known = await enrolmentsOfClass(db, item.classId)
    .select('childId')
    .distinct()
    .where('childId', 'in', childIds)
    .execute();
  if (known.length < childIds.length) throw mediaFaults.childNotInClass({ field: 'childIds' });
  await db.insert(
    table,
    childIds.map((childId) => ({ itemId: item.id, childId })),
  );
}

/** Gives the chosen children of each of these items. For staff only: a family must not learn of the others. */
export async function loadChosen(db: Scope, table: ChosenTable, itemIds: string[]) {
  const rows = await db
    .from(table)
    .select(['itemId', 'childId'])
    .where('itemId', 'in', textsOf(db, JSON.stringify(itemIds)))
    .orderBy('childId')
    .execute();
  const byItem = groupBy(rows, (row) => row.itemId);
  return (itemId: string) => byItem.get(itemId)?.map((row) => row.childId) ?? [];
}

/**
 * For `where`: the item is meant for this parent's family. The whole class means the children who were enrolled on
 * the day in the column `date`, so neither leavers nor next year's families see it.
 */
export function isForFamily(db: Scope, parentId: string, of: { items: string; chosen: ChosenTable; date: string }) {
  const column = (name: string) => sql.ref<string>(`${of.items}.${name}`);
  const classes = familyEnrolments(db, parentId).select('enrolments.classId');
  const enrolled = classes.where('enrolments.classId', '=', column('classId')).where(isEnrolledOn(of.date));
  const children = db.from('childParents').select('childId').where('parentId', '=', parentId);
  const chosen = db
    .from(of.chosen)
    .select('itemId')
    .where('itemId', '=', column('id'))
    .where('childId', 'in', children);
  return sql<boolean>`(${column('classId')} in ${classes}
    and case when ${column('wholeClass')} = 1 then exists ${enrolled} else exists ${chosen} end)`;
}

/** The ids of the items whose only chosen child is this one. Without the child, they would be for nobody. */
export function itemsOnlyFor(db: Scope, table: ChosenTable, childId: string) {
  const own = db.from(table).select('itemId').where('childId', '=', childId);
  return own.where(
    'itemId',
    'not in',
    db.from(table).select('itemId').where('itemId', 'in', own).where('childId', '<>', childId),
  );
}
