import type { Migration } from '#platform/database/migrations';

export const peopleMigration: Migration = async (db) => {
  await db.schema.alterTable('children').addColumn('careNote', 'text').execute();
  await db.schema
    .alterTable('children')
    .addColumn('bookings', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
};
