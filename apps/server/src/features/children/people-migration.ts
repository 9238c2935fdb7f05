import { sql } from 'kysely';
import { partOf, type Migration } from '#platform/database/migrations';

declare module '#platform/database/tables' {
  interface Tables {
    /** The accounts that came by a sign-up link and have not yet created their institution. */
    founders: { userId: string };
  }
}

export const peopleMigration: Migration = async (db) => {
  await db.schema.alterTable('children').addColumn('careNote', 'text').execute();
  await db.schema
    .alterTable('children')
    .addColumn('bookings', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  await db.schema
    .createTable('founders')
    .addColumn('userId', 'text', partOf('users'))
    .addPrimaryKeyConstraint('founders_key', ['userId'])
    .execute();
  await sql`insert into founders ("userId")
    select id from users where not exists (select 1 from members where "userId" = users.id)`.execute(db);
};
