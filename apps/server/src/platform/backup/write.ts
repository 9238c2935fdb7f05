import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import type { App } from '../app';
import { openDatabase } from '../database/database';
import type { Connection } from '../database/scope';
import { filesPath, FORMAT, manifestPath, tablePath, type Manifest } from './format';
import { tablesInOrder } from './tables';

export type Source = Pick<App, 'config' | 'files' | 'namedFiles'>;
type Row = Record<string, unknown>;

const ROWS_AT_A_TIME = 500;

async function* rowsOf({ engine, unscoped }: Connection, table: string): AsyncIterable<Row> {
  if (engine === 'sqlite')
    return yield* unscoped
      .selectFrom(table as 'migrations')
      .selectAll()
      .stream();
  await sql`declare dump cursor for select * from ${sql.table(table)}`.execute(unscoped);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_A_TIME)} from dump`.execute(unscoped);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close dump`.execute(unscoped);
}

async function writeTable(db: Connection, table: string, folder: string): Promise<number> {
  let count = 0;
  async function* lines() {
    let batch = '';
    for await (const row of rowsOf(db, table)) {
      if (count === 0) batch += `${JSON.stringify(Object.keys(row))}\n`;
      batch += `${JSON.stringify(Object.values(row))}\n`;
      if (++count % ROWS_AT_A_TIME > 0) continue;
      yield batch;
      batch = '';
    }
    yield batch;
  }
  await pipeline(lines, createGzip(), createWriteStream(tablePath(folder, table), { flush: true }));
  return count;
}

/** One moment of the database, read on a connection of its own so that the server goes on working. */
async function writeTables({ config, namedFiles }: Source, folder: string) {
  const database = await openDatabase(config);
  try {
    return await database.unscoped.connection().execute(async (unscoped) => {
      const db = { engine: database.engine, unscoped };
      await sql
        .raw(db.engine === 'sqlite' ? 'begin' : 'begin isolation level repeatable read read only')
        .execute(unscoped);
      const migrations = (await unscoped.selectFrom('migrations').select('name').execute()).map((row) => row.name);
      const tables: Manifest['tables'] = {};
      for (const table of await tablesInOrder(db)) tables[table] = await writeTable(db, table, folder);
      const { required } = await namedFiles(db);
      await sql`commit`.execute(unscoped);
      return { migrations, tables, required };
    });
  } finally {
    await database.close();
  }
}

/** Writes the whole installation into a new folder, and counts the files that its rows name and the store lacks. */
export async function writeBackup(source: Source, folder: string, now: Date) {
  const store = source.files;
  for (const part of ['tables', 'files']) await mkdir(join(folder, part), { recursive: true, mode: 0o700 });
  const kept = new Set<string>();
  async function keepFiles() {
    for await (const key of store.keys()) {
      if (!kept.has(key) && (await store.copyTo(key, join(filesPath(folder), key)))) kept.add(key);
    }
  }
  // Before the rows for files that get deleted meanwhile, and after them for files that get added.
  await keepFiles();
  const { required, ...written } = await writeTables(source, folder);
  await keepFiles();
  const manifest: Manifest = { format: FORMAT, madeAt: now.toISOString(), ...written, files: kept.size };
  await writeFile(manifestPath(folder), JSON.stringify(manifest), { flush: true });
  return { manifest, missingFiles: [...required].filter((key) => !kept.has(key)).length };
}
