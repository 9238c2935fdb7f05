import { copyFile, link, mkdir, open, opendir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { FileStore } from './store';

/** Writes a file's bytes, or a folder's names, through to the disk. */
async function syncToDisk(path: string) {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

function ifMissing<Value>(value: Value) {
  return (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return value;
  };
}

/** A hard link costs no space, but does not reach across disks. */
export const linkOrCopy = (from: string, to: string) => link(from, to).catch(() => copyFile(from, to));

export async function diskStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true });
  const pathOf = (key: string) => join(folder, basename(key));
  return {
    async put(key, scratchFile) {
      await syncToDisk(scratchFile);
      await rename(scratchFile, pathOf(key));
      await syncToDisk(folder);
    },
    open: (key, range) => open(pathOf(key)).then((file) => file.createReadStream(range), ifMissing(undefined)),
    remove: (key) => rm(pathOf(key), { force: true }),
    async *keys() {
      for await (const entry of await opendir(folder)) yield entry.name;
    },
    copyTo: (key, path) => linkOrCopy(pathOf(key), path).then(() => true, ifMissing(false)),
  };
}
