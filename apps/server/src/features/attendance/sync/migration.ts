import { sql } from 'kysely';
import type { Migration } from '#platform/database/migrations';

export const changesMigration: Migration = async (db) => {
  await db.schema.alterTable('attendanceRecords').addColumn('version', 'integer').execute();
  await db.schema.alterTable('classes').addColumn('reloadVersion', 'integer').execute();
  await sql`update classes set "reloadVersion" = version`.execute(db);
};
