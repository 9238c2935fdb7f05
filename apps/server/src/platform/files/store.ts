import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Config } from '../config';
import type { Connection } from '../database/scope';
import type { Job } from '../jobs';
import { DAY } from '../time';
import { diskStore } from './disk';

/** Stored files never change. A key is a plain file name, such as a UUID. */
export interface FileStore {
  /** Takes over a finished scratch file. Once this resolves, the file survives a power cut. */
  put: (key: string, scratchFile: string) => Promise<void>;
  /** Undefined when there is no such file. `end` is the last byte wanted. */
  open: (key: string, range?: { start: number; end: number }) => Promise<Readable | undefined>;
  /** Does nothing when there is no such file. */
  remove: (key: string) => Promise<void>;
  keys: () => AsyncIterable<string>;
  /** Makes the file appear at a path, without a copy where that is possible. False when there is no such file. */
  copyTo: (key: string, path: string) => Promise<boolean>;
}

/** The keys that the database's rows name. An optional one may be on its way into the store or out of it. */
export type NamedFiles = (db: Connection) => Promise<{ required: Set<string>; optional: Set<string> }>;

export async function openFileStore(config: Config): Promise<FileStore> {
  if (!config.S3_URL) return diskStore(join(config.DATA_DIR, 'files'));
  return (await import('./s3')).s3Store(config.S3_URL, config);
}

const scratchFolder = (config: Config) => join(config.DATA_DIR, 'scratch');

/** Lends a path that does not exist yet, on the data folder's disk, and removes whatever is left there afterwards. */
export async function withScratch<Result>(config: Config, work: (path: string) => Promise<Result>): Promise<Result> {
  await mkdir(scratchFolder(config), { recursive: true });
  const path = join(scratchFolder(config), randomUUID());
  try {
    return await work(path);
  } finally {
    await rm(path, { recursive: true, force: true });
  }
}

/** Removes what a killed process left behind. */
export const scratchJob: Job = {
  name: 'scratch',
  schedule: '17 * * * *',
  async run({ config }) {
    for (const name of await readdir(scratchFolder(config)).catch(() => [])) {
      const path = join(scratchFolder(config), name);
      const changed = await stat(path).then(
        (file) => file.mtimeMs,
        () => Date.now(),
      );
      if (Date.now() - changed > DAY) await rm(path, { recursive: true, force: true });
    }
  },
};
