import { sql } from 'kysely';
import type { Migration } from '#platform/database/migrations';

export const hiddenChildrenMigration: Migration = async (db) => {
  await db.schema
    .alterTable('children')
    .addColumn('hidden', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update children set hidden = 1 where id in (select "subjectId" from "deletionRequests")`.execute(db);
};
