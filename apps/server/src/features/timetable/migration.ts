import { utcDateOf } from '@rollbook/core/shared/dates';
import { sql } from 'kysely';
import type { Migration } from '#platform/database/migrations';

/** Release 0.1.0 kept no dates, so its lessons are known only from their first attendance, or else from the upgrade. */
export const slotPeriodsMigration: Migration = async (db) => {
  for (const column of ['since', 'until', 'copyOf'])
    await db.schema.alterTable('slots').addColumn(column, 'text').execute();
  await sql`update slots set since = ${utcDateOf(new Date())}`.execute(db);
  await sql`update slots set since = taken.earliest, until = case when removed = 1 then taken.latest end
    from (select "slotId", min(date) as earliest, max(date) as latest from "attendanceRecords"
      where "inLesson" = 1 and "markStatus" is not null group by "slotId") taken
    where taken."slotId" = slots.id`.execute(db);
};
