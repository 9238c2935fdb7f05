import { sql } from 'kysely';
import { index, ownedTable, partOf, required, type Migration } from '#platform/database/migrations';

/** The types of these tables and columns stand with the features that use them. */
export const classroomMigration: Migration = async (db) => {
  const addTexts = async (table: string, columns: string[]) => {
    for (const column of columns) await db.schema.alterTable(table).addColumn(column, 'text').execute();
  };
  await addTexts('posts', ['firstCopyId', 'slotId', 'liveUntil']);
  await index(db, 'posts', ['firstCopyId']).where('firstCopyId', 'is not', null).execute();
  await addTexts('events', ['changedAt', 'earlierStart']);
  await db.schema
    .alterTable('albumItems')
    .addColumn('addedAt', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await sql`update "albumItems" set "addedAt" = date || 'T00:00:00.000Z'`.execute(db);
  await index(db, 'albumItems', ['institutionId', 'addedAt']).execute();

  await ownedTable(db, 'newcomers')
    .addColumn('childId', 'text', partOf('children'))
    .addColumn('classId', 'text', partOf('classes'))
    .addColumn('since', 'text', required)
    .addColumn('startsOn', 'text', required)
    .addPrimaryKeyConstraint('newcomers_key', ['childId', 'classId', 'startsOn'])
    .execute();
  await index(db, 'newcomers', ['classId']).execute();

  await ownedTable(db, 'replacedSlots')
    .addColumn('slotId', 'text', (column) => partOf('slots')(column).primaryKey())
    .addColumn('successorId', 'text', partOf('slots'))
    .execute();
  await index(db, 'replacedSlots', ['successorId']).execute();

  await ownedTable(db, 'cancelledInvitations')
    .addColumn('parentId', 'text', partOf('parents'))
    .addColumn('eventId', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('start', 'text', required)
    .addColumn('end', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addPrimaryKeyConstraint('cancelledInvitations_key', ['parentId', 'eventId'])
    .execute();
  await index(db, 'cancelledInvitations', ['institutionId', 'end']).execute();
};
