import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { contentsOf } from '#platform/backup/format';
import { writeBackup } from '#platform/backup/write';
import { OperatorError, type Config } from '#platform/config';
import { withScratch } from '#platform/files/store';
import { openInstallation } from '../installation';

/** Writes the installation to one file, which appears only once it is whole. */
export async function backup(config: Config, file: string, { allowMissingFiles = false }) {
  const { applied, ...installation } = await openInstallation(config);
  await installation.database.close();
  if (applied.length === 0)
    throw new OperatorError('There is nothing to back up. Set DATA_DIR and DATABASE_URL as the server has them.');
  const partial = `${file}.partial`;
  await withScratch(config, async (folder) => {
    const { manifest, missingFiles } = await writeBackup(installation, folder, new Date());
    if (missingFiles > 0 && !allowMissingFiles) {
      throw new OperatorError(
        `No backup was written: the data names ${missingFiles} files that are not in the file store. Set S3_URL and DATA_DIR as the server has them. If the files are lost, add --allow-missing-files.`,
      );
    }
    try {
      const archive = tar.create({ cwd: folder, portable: true }, ['tables', 'files', 'manifest.json']);
      await pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
      await rename(partial, file);
    } catch (error) {
      await rm(partial, { force: true });
      throw new OperatorError(`${file} could not be written: ${(error as Error).message}`);
    }
    console.log(`Backed up ${contentsOf(manifest)} to ${file}`);
    if (missingFiles > 0) console.warn(`It lacks ${missingFiles} files that the data names.`);
  });
}
