import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import type { App } from '../app';
import type { Changes } from '../database/changes';
import { lockSchema, migrate, missingMigrations, type Migrations } from '../database/migrate';
import { WriteScope, type Connection, type Transaction } from '../database/scope';
import { flag } from '../database/tables';
import { linkOrCopy } from '../files/disk';
import { withScratch } from '../files/store';
import { damaged, filesPath, readManifest, tablePath, type Manifest } from './format';
import type { RestoreNotes } from './hooks';
import { tablesInOrder } from './tables';

const ROWS_PER_INSERT = 500;
/** In seconds, about three years. A wrong clock must not push versions out of a 32-bit column. */
const LONGEST_LEAP = 1e8;

/** Only a newline ends a row. From Node.js 24 on, `readline` also breaks at U+2028 and U+2029, which a note may hold. */
async function* linesOf(input: Readable) {
  let rest = '';
  for await (const piece of input.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = (rest + piece).split('\n');
    rest = lines.pop() ?? '';
    yield* lines;
  }
  if (rest) yield rest;
}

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
  for await (const line of linesOf(input)) {
    const values = JSON.parse(line) as unknown[];
    if (columns) rows.push(Object.fromEntries(columns.map((column, position) => [column, values[position]])));
    else columns = values as string[];
    if (rows.length === ROWS_PER_INSERT) await flush();
  }
  await flush();
  return count;
}

/**
 * Devices ignore a register whose version is below the one that they hold, so restored classes leap past any such:
 * past the highest that the replaced data knew, and by more than the changes that can have been made since the backup.
 */
async function raiseClassVersions({ unscoped }: Connection, highestReplaced: number, madeAt: Date, now: Date) {
  const seconds = Math.round(Math.abs(now.getTime() - madeAt.getTime()) / 1000);
  const leap = 10_000 + Math.min(seconds, LONGEST_LEAP);
  const raised = sql<number>`${sql.ref('version')} + ${leap}`;
  await unscoped.updateTable('classes').set({ version: raised }).execute();
  await unscoped
    .updateTable('classes')
    .set({ version: highestReplaced + 1 })
    .where('version', '<=', highestReplaced)
    .execute();
}

async function scopesOf(db: Transaction) {
  const institutions = await db.unscoped.selectFrom('institutions').select('id').execute();
  return institutions.map(({ id }) => new WriteScope(db, id));
}

/** Asks the features what must outlive the restore, for each institution whose data goes on from that moment. */
async function takeNotes(db: Transaction, madeAt: string) {
  const byInstitution = new Map<string, RestoreNotes>();
  for (const scope of await scopesOf(db)) {
    // Data that itself came back from an older backup, onto an empty installation, never saw that moment.
    const gap = scope.from('restores').select('id').where('carriedOver', '=', 0);
    if (await gap.where('madeAt', '<', madeAt).where('restoredAt', '>', madeAt).executeTakeFirst()) continue;
    const notes: RestoreNotes = {};
    await scope.announce('beforeRestore', { notes });
    byInstitution.set(scope.institutionId, notes);
  }
  return byInstitution;
}

async function highestClassVersion({ unscoped }: Connection) {
  const highest = unscoped.selectFrom('classes').select((eb) => eb.fn.max<number | null>('version').as('version'));
  return (await highest.executeTakeFirstOrThrow()).version ?? 0;
}

/** Drops every table, and builds those of the release that knew these migrations. */
async function startAfresh(db: Transaction, migrations: Migrations) {
  for (const table of (await tablesInOrder(db)).reverse())
    await sql`drop table ${sql.table(table)}`.execute(db.unscoped);
  await db.unscoped.deleteFrom('migrations').execute();
  await migrate(db, migrations);
}

async function loadTables(db: Transaction, folder: string, manifest: Manifest) {
  for (const table of await tablesInOrder(db)) {
    const count = await loadTable(db, folder, table).catch((error: NodeJS.ErrnoException) => {
      throw error instanceof SyntaxError || /^(Z_|ENOENT)/.test(error.code ?? '') ? damaged(error) : error;
    });
    if (count !== manifest.tables[table]) throw damaged();
  }
}

async function announceRestore(db: WriteScope, restore: Changes['restored']) {
  await db.update('restores').set({ pending: 0 }).execute();
  const times = { madeAt: restore.madeAt.toISOString(), restoredAt: restore.now.toISOString() };
  await db.insert('restores', [{ id: randomUUID(), ...times, carriedOver: flag(restore.notes !== null), pending: 1 }]);
  await db.announce('restored', restore);
}

/**
 * Reads from the data being replaced, and answers with the step that writes into the restored data. `knownIds` are the
 * institutions whose history since the backup the replaced data holds.
 */
type CarryOver = (db: Transaction, knownIds: string[]) => Promise<() => Promise<void>>;

interface Plan {
  migrations: Migrations;
  carryOver: CarryOver;
  /** Whether to remove the stored files that neither the backup nor a restored row names. */
  removeOtherFiles: boolean;
}

/** Replaces the installation with a backup's folder. The database changes in one transaction, or not at all. */
export async function restoreBackup(app: App, folder: string, { migrations, carryOver, removeOtherFiles }: Plan) {
  const { config, database, files } = app;
  const manifest = await readManifest(folder);
  const [madeAt, now] = [new Date(manifest.madeAt), app.clock()];
  const later = missingMigrations(migrations, manifest.migrations);
  const keys = new Set(await readdir(filesPath(folder)).catch(() => []));
  if (keys.size !== manifest.files) throw damaged();

  const { named, carriedOver } = await database.transaction(async (db) => {
    // The data of a newer release cannot be read, and so counts as none.
    if ((await lockSchema(db)).some((name) => !(name in migrations))) await startAfresh(db, migrations);
    await migrate(db, migrations);
    const notes = await takeNotes(db, manifest.madeAt);
    const highestReplaced = await highestClassVersion(db);
    const finishCarryingOver = await carryOver(db, [...notes.keys()]);

    await startAfresh(db, Object.fromEntries(Object.entries(migrations).filter(([name]) => !later.includes(name))));
    await loadTables(db, folder, manifest);
    await migrate(db, migrations);
    await raiseClassVersions(db, highestReplaced, madeAt, now);
    const scopes = await scopesOf(db);
    for (const scope of scopes)
      await announceRestore(scope, { madeAt, now, notes: notes.get(scope.institutionId) ?? null });
    await finishCarryingOver();

    for (const key of keys) {
      await withScratch(config, (path) =>
        linkOrCopy(join(filesPath(folder), key), path).then(() => files.put(key, path)),
      );
    }
    return { named: await app.namedFiles(db), carriedOver: scopes.every((scope) => notes.has(scope.institutionId)) };
  });

  const missing = new Set(named.required);
  for await (const key of files.keys()) {
    const isNamed = missing.delete(key) || named.optional.has(key);
    if (removeOtherFiles && !isNamed && !keys.has(key)) await files.remove(key);
  }
  return { manifest, carriedOver, missingFiles: missing.size };
}
