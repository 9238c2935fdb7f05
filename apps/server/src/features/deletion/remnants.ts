import { sql } from 'kysely';
import type { Database } from '#platform/database/database';
import type { Job } from '#platform/jobs';
import { allRequests } from './store';

/** Old versions of pages stay in SQLite's log until it is emptied. While a backup reads, that waits for the next run. */
export async function emptyWriteAheadLog({ engine, unscoped }: Database) {
  if (engine !== 'sqlite') return;
  await unscoped.connection().execute(async (db) => {
    const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(db);
    const waitFor = (ms = 0) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(db);
    await waitFor(0);
    await sql`pragma wal_checkpoint(truncate)`.execute(db).finally(() => waitFor(rows[0]?.timeout));
  });
}

/**
 * SQLite overwrites a deleted row, but not a copy that it left in a page's spare room when it once moved that row.
 * Only rewriting the file removes those. That holds the database, so it waits for the night after an erasure.
 */
export const compactionJob: Job = {
  name: 'compaction',
  schedule: '47 2 * * *',
  async run({ database }) {
    if (database.engine !== 'sqlite') return;
    if (!(await allRequests(database).where('status', '=', 'done').where('compacted', '=', 0).executeTakeFirst()))
      return;
    await database.unscoped.connection().execute(async (db) => {
      // Otherwise the new file would be built in memory.
      await sql`pragma temp_store = file`.execute(db);
      await sql`vacuum`.execute(db).finally(() => sql`pragma temp_store = memory`.execute(db));
      await db.updateTable('deletionRequests').set({ compacted: 1 }).where('status', '=', 'done').execute();
    });
    await emptyWriteAheadLog(database);
  },
};
