import * as tar from 'tar';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { keepBackup } from '#platform/backup/automatic';
import { damaged, readManifest, type Manifest } from '#platform/backup/format';
import { restoreBackup } from '#platform/backup/restore';
import { writeBackup } from '#platform/backup/write';
import { OperatorError, type Config } from '#platform/config';
import { withScratch } from '#platform/files/store';
import { createHttp } from '#platform/http/transport';
import { appOf, openInstallation } from '../installation';
import { migrations } from '../migrations';

const contents = ({ tables, files }: Manifest) =>
  `${Object.values(tables).reduce((sum, rows) => sum + rows, 0)} rows and ${files} files`;

/** Writes the installation to one file, which appears only once it is whole. */
export async function backup(config: Config, file: string) {
  const { database, files, applied } = await openInstallation(config);
  await database.close();
  if (applied.length === 0)
    throw new OperatorError('There is nothing to back up. Set DATA_DIR and DATABASE_URL as the server has them.');
  const partial = `${file}.partial`;
  await withScratch(config, async (folder) => {
    const manifest = await writeBackup(config, files, folder, new Date());
    try {
      const archive = tar.create({ cwd: folder, portable: true }, ['tables', 'files', 'manifest.json']);
      await pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
      await rename(partial, file);
    } catch (error) {
      await rm(partial, { force: true });
      throw new OperatorError(`${file} could not be written: ${(error as Error).message}`);
    }
    console.log(`Backed up ${contents(manifest)} to ${file}`);
  });
}

/** Restores a backup file, or the folder of an automatic backup. */
export async function restore(config: Config, source: string, { replace = false }) {
  if (!existsSync(source)) throw new OperatorError(`${source} does not exist.`);
  const { applied, ...installation } = await openInstallation(config);
  const { unscoped } = installation.database;
  try {
    const holds = async (table: 'users' | 'institutions') =>
      (await unscoped.selectFrom(table).select('id').limit(1).execute()).length > 0;
    const inUse = applied.length > 0 && ((await holds('users')) || (await holds('institutions')));
    if (inUse && !replace)
      throw new OperatorError(
        'This installation already holds data. Restore into an empty one, or stop the server and add --replace.',
      );
    await withScratch(config, async (unpacked) => {
      const folder = (await stat(source)).isDirectory() ? source : unpacked;
      if (folder === unpacked) {
        await mkdir(unpacked);
        const plain = (_: string, entry: object) =>
          'type' in entry && (entry.type === 'File' || entry.type === 'Directory');
        await tar
          .extract({ file: source, cwd: unpacked, strict: true, filter: plain })
          .catch((error: NodeJS.ErrnoException) => {
            throw error.code === 'ENOSPC'
              ? new OperatorError('DATA_DIR has no room to unpack the backup.')
              : damaged(error);
          });
      }
      await readManifest(folder);
      if (inUse)
        console.log(
          `The data being replaced is kept in ${await keepBackup(installation, 'before-restore', new Date())}`,
        );
      const manifest = await restoreBackup(appOf(installation, createHttp(config)), folder, migrations, new Date());
      console.log(`Restored ${contents(manifest)} from the backup of ${manifest.madeAt}`);
    });
  } finally {
    await installation.database.close();
  }
}
