import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from './config';

/** Long enough for a server that is being restarted to let go. */
const WAIT_MS = 2000;

/** A connection that nothing refers to would be collected, and its lock with it. */
const held: object[] = [];

/**
 * Takes the data folder for the rest of this process's life, or answers false if another process has it. The lock is
 * the kernel's, taken through SQLite on an empty file, so it ends with the process however that ends.
 */
export async function lockFolder({ DATA_DIR }: Config): Promise<boolean> {
  const { default: Sqlite } = await import('better-sqlite3');
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(DATA_DIR, 'rollbook.lock'), { timeout: WAIT_MS });
  try {
    // Without a journal on disk, a full disk does not stand in the way.
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return false;
    throw error;
  }
  held.push(lock);
  return true;
}
