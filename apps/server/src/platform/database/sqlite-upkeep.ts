import { fdatasync, openSync, readSync, statSync, writeSync } from 'node:fs';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { promisify } from 'node:util';
import { sql, type Kysely } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

async function checkpoint(db: Kysely<Tables>) {
  const { rows } = await sql<{ timeout: number }>`pragma busy_timeout`.execute(db);
  const waitFor = (ms = 0) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(db);
  await waitFor(0);
  await sql`pragma wal_checkpoint(truncate)`.execute(db).finally(() => waitFor(rows[0]?.timeout));
}

/** Old versions of pages stay in SQLite's log until it is emptied. While a backup reads, that waits for the next run. */
export async function emptyWriteAheadLog({ engine, unscoped }: Database) {
  if (engine === 'sqlite') await unscoped.connection().execute(checkpoint);
}

/*
 * `vacuum` would wipe the spare room too, but holds the database for as long as it takes to copy the whole file.
 * The layout that is used here instead is at https://www.sqlite.org/fileformat2.html#b_tree_pages.
 */

const BYTES_PER_STEP = 2 ** 20;
const FILE_HEADER_BYTES = 100;
/** SQLite takes its locks on the page at this offset, and stores nothing in it. */
const LOCK_PAGE_AT = 2 ** 30;
/** The header's length, by the first byte of each kind of b-tree page. */
const HEADER_BYTES: Partial<Record<number, number>> = { 2: 12, 5: 12, 10: 8, 13: 8 };
/** Any other page starts with a page number, whose first byte is below 2 in a file of fewer pages than this. */
const MOST_PAGES = 2 ** 25;

/** Zeroes the gap between a b-tree page's cell pointers and its cells, which SQLite never reads. */
function wipeGap(page: Buffer, start: number): boolean {
  const header = HEADER_BYTES[page.readUInt8(start)];
  if (!header) return false;
  const gap = page.subarray(start + header + 2 * page.readUInt16BE(start + 3), page.readUInt16BE(start + 5) || 2 ** 16);
  const wasUsed = gap.some((byte) => byte !== 0);
  gap.fill(0);
  return wasUsed;
}

/** These stay open, since closing any descriptor of a file drops all of the process's locks on it, SQLite's too. */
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
    const page = buffer.subarray(offset, offset + pageSize);
    if (wipeGap(page, at + offset === 0 ? FILE_HEADER_BYTES : 0)) writeSync(descriptor, page, 0, pageSize, at + offset);
  }
}

/**
 * Wipes what moved rows left behind in the file, a megabyte at a time, with requests served in between. It changes no
 * byte that SQLite reads, so a crash at any point does no harm. Answers false if a backup kept it from finishing.
 */
export async function wipeSpareRoom({ unscoped }: Database): Promise<boolean> {
  const { rows } = await sql<{ file: string; pageSize: number; pages: number }>`
    select file, page_size as "pageSize", page_count as pages
    from pragma_database_list, pragma_page_size, pragma_page_count where name = 'main'`.execute(unscoped);
  const [main] = rows;
  if (!main) return false;
  const { file, pageSize, pages } = main;
  if (pages >= MOST_PAGES) throw new Error("SQLite's file is too large for its spare room to be wiped");
  const descriptor = descriptorOf(file);
  const buffer = Buffer.alloc(BYTES_PER_STEP);

  const step = (at: number) =>
    unscoped.connection().execute(async (db) => {
      await checkpoint(db);
      await sql`begin immediate`.execute(db);
      try {
        // With the write lock held and the log empty, no process writes to the file or holds a newer page.
        if (statSync(`${file}-wal`).size > 0) return false;
        wipeStep(descriptor, at, pageSize, buffer);
        return true;
      } finally {
        await sql`rollback`.execute(db);
        // A cached page would bring its old bytes back with its next change.
        await sql`pragma shrink_memory`.execute(db);
      }
    });
  for (let at = 0; at < pages * pageSize; at += BYTES_PER_STEP) {
    if (!(await step(at))) return false;
    await promisify(fdatasync)(descriptor);
    await yieldToRequests();
  }
  return true;
}
