import { mediaFaults } from '@rollbook/core/media/schema';
import type { Audience } from '@rollbook/core/shared/audience';
import { chunks, groupBy } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { sql, type Kysely } from 'kysely';
import { allEnrolments, enrolmentsOfClass, familyEnrolments } from '#features/enrolments/queries';
import { textsOf } from '#platform/database/batches';
import { index, ownedTable, partOf } from '#platform/database/migrations';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { Owned, Tables } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    /** The days before a child's start in a class on which the family was already in the class's audience. */
    newcomers: Owned & { childId: string; classId: string; since: LocalDate; startsOn: LocalDate };
  }
}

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
 * Call it when something is addressed to these classes. It notes the children who are yet to start in them, so that
 * their families are in the audience from today on, and do not get the class's earlier history.
 */
export async function welcomeNewcomers(db: WriteScope, classIds: string[], today: LocalDate) {
  const coming = await allEnrolments(db)
    .select(['childId', 'classId', 'from as startsOn'])
    .where('classId', 'in', classIds)
    .where('from', '>', today)
    .orderBy('childId')
    .execute();
  for (const some of chunks(coming, 500)) {
    const rows = some.map((each) => ({ ...each, since: today }));
    await db
      .insertInto('newcomers', rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** For a query on `enrolments`: the child had not left the class by the date in that column. */
export const hasNotLeftBy = (date: string) =>
  sql<boolean>`(enrolments."to" is null or enrolments."to" >= ${sql.ref(date)})`;

/** For a query on `enrolments`: the child had started by the date in that column, or was known to be coming. */
export const hasJoinedBy = (date: string) =>
  sql<boolean>`(enrolments."from" <= ${sql.ref(date)} or exists (
    select 1 from newcomers n
    where n."childId" = enrolments."childId" and n."classId" = enrolments."classId"
      and ${sql.ref(date)} between n.since and n."startsOn"))`;

/** The table of the items, that of their chosen children, and the column with the day on which an item was added. */
export interface Addressed {
  items: string;
  chosen: ChosenTable;
  date: string;
}

/** For a query on `enrolments`: the item is meant for that child. Nothing added after a child left is. */
export function isForChild({ items, chosen, date }: Addressed) {
  const column = (name: string) => sql.ref<string>(`${items}.${name}`);
  return sql<boolean>`(enrolments."classId" = ${column('classId')} and ${hasNotLeftBy(date)}
    and case when ${column('wholeClass')} = 1 then ${hasJoinedBy(date)} else exists (
      select 1 from ${sql.table(chosen)} c where c."itemId" = ${column('id')} and c."childId" = enrolments."childId") end)`;
}

/** For `where`: the item is meant for one of this parent's children. */
export function isForFamily(db: Scope, parentId: string, of: Addressed) {
  const classes = familyEnrolments(db, parentId).select('enrolments.classId');
  return sql<boolean>`(${sql.ref(`${of.items}.classId`)} in ${classes} and exists ${classes.where(isForChild(of))})`;
}

/** After `since`, up to and including `until`. Both are instants. */
export interface Lately {
  since: string;
  until: string;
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
