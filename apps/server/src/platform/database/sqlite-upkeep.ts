import { sql } from 'kysely';
import type { Database } from './database';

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

export const rewriteFile = ({ unscoped }: Database) =>
  unscoped.connection().execute(async (db) => {
    // Otherwise the new file would be built in memory.
    await sql`pragma temp_store = file`.execute(db);
    await sql`vacuum`.execute(db).finally(() => sql`pragma temp_store = memory`.execute(db));
  });
