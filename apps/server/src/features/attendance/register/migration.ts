import { sql } from 'kysely';
import { index, type Migration } from '#platform/database/migrations';

export const wholeDayMigration: Migration = async (db) => {
  for (const column of ['visits', 'seenAt', 'handedTo', 'handedAt'])
    await db.schema.alterTable('attendanceRecords').addColumn(column, 'text').execute();
  await index(db, 'attendanceRecords', ['handedTo', 'date']).where('handedTo', 'is not', null).execute();
  await db.schema.alterTable('attendanceHistory').addColumn('tappedAt', 'text').execute();
  await db.schema.alterTable('absenceRequests').addColumn('continuesId', 'text').execute();
  // With these, an erasure reads only the rows that name a collector.
  for (const [table, column] of [
    ['attendanceRecords', 'visits'],
    ['attendanceHistory', 'change'],
  ] as const)
    await sql`create index ${sql.id(`${table}_collected`)} on ${sql.table(table)} ("childId")
      where replace(${sql.ref(column)}, ': ', ':') like '%"collectedBy":"%'`.execute(db);
};
