import { once } from 'node:events';
import { fdatasync, openSync, readSync, statSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { promisify } from 'node:util';
import { Worker } from 'node:worker_threads';
import { sql, type Kysely } from 'kysely';
import { DIST } from '../config';
import type { Database } from './database';
import type { Tables } from './tables';

/** Copying more of the log than this into the file would keep requests waiting, so a thread does it. */
const LONG_LOG_BYTES = 2 ** 19;

async function describeFile(db: Kysely<Tables>) {
  const { rows } = await sql<{ file: string; pageSize: number; pages: number; autoVacuum: number }>`
    select file, page_size as "pageSize", page_count as pages, auto_vacuum as "autoVacuum"
    from pragma_database_list, pragma_page_size, pragma_page_count, pragma_auto_vacuum where name = 'main'`.execute(db);
  const [main] = rows;
  if (!main) throw new Error('SQLite has no file open');
  return main;
}

const logBytesOf = (file: string) => statSync(`${file}-wal`).size;

async function checkpoint(db: Kysely<Tables>) {
  const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(db);
  const waitFor = (ms = 0) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(db);
  await waitFor(0);
  await sql`pragma wal_checkpoint(truncate)`.execute(db).finally(() => waitFor(rows[0]?.timeout));
}

/** Old versions of pages stay in SQLite's log until it is emptied. While a backup reads, that waits for the next run. */
export async function emptyWriteAheadLog({ engine, unscoped }: Database) {
  if (engine !== 'sqlite') return;
  const { file } = await describeFile(unscoped);
  if (logBytesOf(file) > LONG_LOG_BYTES)
    await once(new Worker(join(DIST, 'server', 'sqlite-upkeep.worker.js'), { workerData: file, execArgv: [] }), 'exit');
  await unscoped.connection().execute(checkpoint);
}

/*
 * SQLite's own way to wipe the spare room is `vacuum`, which shuts out every writer while it copies the whole file, and
 * better-sqlite3 is built without `sqlite_dbpage`. So the file is written directly, by its published layout
 * (https://www.sqlite.org/fileformat2.html#b_tree_pages). Each of these rules is needed to make that safe:
 *
 * - Only spare room is written, never a byte that SQLite reads. A write that a crash tears can harm only its own range.
 * - A step holds the write lock with the log empty, so no process writes to the file or holds a newer page.
 * - A step is synchronous, so nothing in this process comes between reading a page and writing its gap.
 * - The descriptor is never closed, since closing any descriptor of a file drops all of the process's locks on it.
 *
 * `npm run faults wipe` kills it at work, beside a backup.
 */

const BYTES_PER_STEP = 2 ** 20;
const FILE_HEADER_BYTES = 100;
/** SQLite takes its locks on the page at this offset, and stores nothing in it. */
const LOCK_PAGE_AT = 2 ** 30;
/** The header's length, by the first byte of each kind of b-tree page. */
const HEADER_BYTES: Partial<Record<number, number>> = { 2: 12, 5: 12, 10: 8, 13: 8 };
/** Any other page starts with a page number, whose first byte is below 2 in a file of fewer pages than this. */
const MOST_PAGES = 2 ** 25;
const ZEROS = Buffer.alloc(2 ** 16);

/** The range between a b-tree page's cell pointers and its cells, if anything is left in it. */
function usedGapOf(page: Buffer, headerAt: number) {
  const header = HEADER_BYTES[page.readUInt8(headerAt)];
  if (!header) return undefined;
  const start = headerAt + header + 2 * page.readUInt16BE(headerAt + 3);
  const end = page.readUInt16BE(headerAt + 5) || 2 ** 16;
  const isUsed = start < end && end <= page.length && ZEROS.compare(page, start, end, 0, end - start) !== 0;
  return isUsed ? { start, length: end - start } : undefined;
}

const descriptors = new Map<string, number>();

function descriptorOf(file: string) {
  const key = `${file} ${statSync(file).ino}`;
  const descriptor = descriptors.get(key) ?? openSync(file, 'r+');
  descriptors.set(key, descriptor);
  return descriptor;
}

function wipeStep(descriptor: number, stepAt: number, pageSize: number, buffer: Buffer) {
  const at = stepAt === LOCK_PAGE_AT ? stepAt + pageSize : stepAt;
  const length = readSync(descriptor, buffer, 0, stepAt + BYTES_PER_STEP - at, at);
  for (let offset = 0; offset + pageSize <= length; offset += pageSize) {
    const gap = usedGapOf(buffer.subarray(offset, offset + pageSize), at + offset === 0 ? FILE_HEADER_BYTES : 0);
    if (gap) writeSync(descriptor, ZEROS, 0, gap.length, at + offset + gap.start);
  }
}

/**
 * Wipes what moved rows left behind in the file, a megabyte at a time, with requests served in between. Answers false
 * if a backup kept it from finishing.
 */
export async function wipeSpareRoom(database: Database): Promise<boolean> {
  const { file, pageSize, pages, autoVacuum } = await describeFile(database.unscoped);
  if (pages >= MOST_PAGES) throw new Error("SQLite's file is too large for its spare room to be wiped");
  // Its pointer-map pages can begin as b-tree pages do.
  if (autoVacuum !== 0) throw new Error("SQLite's spare room cannot be wiped with auto_vacuum on. Switch it off");
  const descriptor = descriptorOf(file);
  const buffer = Buffer.alloc(BYTES_PER_STEP);

  const step = (at: number) =>
    database.unscoped.connection().execute(async (db) => {
      await checkpoint(db);
      await sql`begin immediate`.execute(db);
      try {
        if (logBytesOf(file) > 0) return false;
        wipeStep(descriptor, at, pageSize, buffer);
        return true;
      } finally {
        await sql`rollback`.execute(db);
        // A cached page would bring its old bytes back with its next change.
        await sql`pragma shrink_memory`.execute(db);
      }
    });
  await emptyWriteAheadLog(database);
  for (let at = 0; at < statSync(file).size; at += BYTES_PER_STEP) {
    if (!(await step(at))) return false;
    await promisify(fdatasync)(descriptor);
    await yieldToRequests();
  }
  return true;
}
