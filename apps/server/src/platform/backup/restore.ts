import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import type { App } from '../app';
import { lockSchema, migrate, missingMigrations, type Migrations } from '../database/migrate';
import { WriteScope, type Connection, type Transaction } from '../database/scope';
import { linkOrCopy } from '../files/disk';
import { withScratch } from '../files/store';
import { damaged, filesPath, readManifest, tablePath } from './format';
import type { RestoreNotes } from './hooks';
import { tablesInOrder } from './tables';

const ROWS_PER_INSERT = 500;

async function loadTable({ unscoped }: Connection, folder: string, table: string): Promise<number> {
  // A failure destroys the last stream too, and so reaches the loop below.
  const input = pipeline(createReadStream(tablePath(folder, table)), createGunzip(), () => undefined);
  let columns: string[] | undefined;
  let rows: object[] = [];
  let count = 0;
  async function flush() {
    if (rows.length > 0)
      await unscoped
        .insertInto(table as 'migrations')
        .values(rows as { name: string }[])
        .execute();
    count += rows.length;
    rows = [];
  }
  for await (const line of createInterface({ input })) {
    const values = JSON.parse(line) as unknown[];
    if (columns) rows.push(Object.fromEntries(columns.map((column, position) => [column, values[position]])));
    else columns = values as string[];
    if (rows.length === ROWS_PER_INSERT) await flush();
  }
  await flush();
  return count;
}

/** Devices ignore a register whose version is below the one that they hold, so restored classes leap past any such. */
const raiseClassVersions = ({ unscoped }: Connection, secondsSinceBackup: number) =>
  unscoped
    .updateTable('classes')
    .set((eb) => ({ version: eb('version', '+', 10_000 + Math.max(0, secondsSinceBackup)) }))
    .execute();

async function scopesOf(db: Transaction) {
  const institutions = await db.unscoped.selectFrom('institutions').select('id').execute();
  return institutions.map(({ id }) => new WriteScope(db, id));
}

/** Asks the features what must outlive the restore. The data of a newer release cannot be read, and so gives nothing. */
async function takeNotes(db: Transaction, known: Migrations) {
  const byInstitution = new Map<string, RestoreNotes>();
  if ((await lockSchema(db)).some((name) => !(name in known))) return byInstitution;
  await migrate(db, known);
  for (const scope of await scopesOf(db)) {
    const notes: RestoreNotes = {};
    await scope.announce('beforeRestore', { notes });
    byInstitution.set(scope.institutionId, notes);
  }
  return byInstitution;
}

/** Replaces the installation with a backup's folder. The database changes in one transaction, or not at all. */
export async function restoreBackup(
  { config, database, files }: Pick<App, 'config' | 'database' | 'files'>,
  folder: string,
  known: Migrations,
  now: Date,
) {
  const manifest = await readManifest(folder);
  const later = missingMigrations(known, manifest.migrations);
  const keys = new Set(await readdir(filesPath(folder)).catch(() => []));
  if (keys.size !== manifest.files) throw damaged();

  await database.transaction(async (db) => {
    const notes = await takeNotes(db, known);
    for (const table of (await tablesInOrder(db)).reverse())
      await sql`drop table ${sql.table(table)}`.execute(db.unscoped);
    await db.unscoped.deleteFrom('migrations').execute();
    await migrate(db, Object.fromEntries(Object.entries(known).filter(([name]) => !later.includes(name))));
    for (const table of await tablesInOrder(db)) {
      const count = await loadTable(db, folder, table).catch((error: NodeJS.ErrnoException) => {
        throw error instanceof SyntaxError || /^(Z_|ENOENT)/.test(error.code ?? '') ? damaged(error) : error;
      });
      if (count !== manifest.tables[table]) throw damaged();
    }
    await migrate(db, known);
    await raiseClassVersions(db, Math.round((now.getTime() - Date.parse(manifest.madeAt)) / 1000));
    for (const scope of await scopesOf(db))
      await scope.announce('restored', {
        madeAt: new Date(manifest.madeAt),
        now,
        notes: notes.get(scope.institutionId) ?? null,
      });
    for (const key of keys) {
      await withScratch(config, (path) =>
        linkOrCopy(join(filesPath(folder), key), path).then(() => files.put(key, path)),
      );
    }
  });
  for await (const key of files.keys()) if (!keys.has(key)) await files.remove(key);
  return manifest;
}
