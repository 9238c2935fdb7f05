import type { DeletionRequest } from '@rollbook/core/deletion/schema';
import { index, mentions, primary, required, type Migration } from '#platform/database/migrations';
import type { Flag } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    /** Outlives whatever it erases, as the record that it was done. */
    deletionRequests: Pick<DeletionRequest, 'id' | 'kind' | 'requestedAt' | 'eraseAt' | 'status'> & {
      /** Null for an account with no membership. */
      institutionId: string | null;
      /** Null shows at every location. */
      locationId: string | null;
      /** The id of the user, parent, child or institution. */
      subjectId: string;
      /** JSON: the `Hidden` profile, which erasure searches for. Null once it is done. */
      hidden: string | null;
      /** Until then the process that took the request has it to itself. */
      claimedUntil: string;
      /** SQLite's spare room has been wiped, or PostgreSQL has vacuumed, since it was done. */
      compacted: Flag;
    };
  }
}

export const deletionMigration: Migration = async (db) => {
  await db.schema
    .createTable('deletionRequests')
    .addColumn('id', 'text', primary)
    .addColumn('institutionId', 'text', mentions('institutions'))
    .addColumn('locationId', 'text', mentions('locations'))
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('hidden', 'text')
    .addColumn('requestedAt', 'text', required)
    .addColumn('eraseAt', 'text', required)
    .addColumn('claimedUntil', 'text', required)
    .addColumn('compacted', 'integer', required)
    .addColumn('status', 'text', required)
    .execute();
  await index(db, 'deletionRequests', ['institutionId', 'requestedAt', 'id']).execute();
  await index(db, 'deletionRequests', ['status', 'eraseAt']).execute();
  await index(db, 'deletionRequests', ['subjectId']).execute();

  // Without these, deleting one person would read each of these tables whole, in one transaction.
  for (const [table, column] of [
    ['marks', 'userId'],
    ['attendanceHistory', 'userId'],
    ['attendanceHistory', 'parentId'],
    ['absenceRequests', 'parentId'],
    ['absenceRequests', 'decidedBy'],
  ] as const)
    await index(db, table, [column]).where(column, 'is not', null).execute();
};
