import { existsSync } from 'node:fs';
import { mkdir, stat } from 'node:fs/promises';
import * as tar from 'tar';
import type { App } from '#platform/app';
import { keepBackup } from '#platform/backup/automatic';
import { contentsOf, damaged, readManifest } from '#platform/backup/format';
import { restoreBackup } from '#platform/backup/restore';
import { OperatorError, type Config } from '#platform/config';
import { withScratch } from '#platform/files/store';
import { createHttp } from '#platform/http/transport';
import { appOf, claimFolder, openInstallation, requireUnicode } from '../installation';
import { migrations } from '../migrations';
import { carryOver } from './carry-over';

const STOP_THE_SERVER = 'A Rollbook server is using this data. Stop it, then restore. Nothing was changed.';

const CARRIED_OVER =
  'Later staff removals, password changes, revoked links, deletion requests and invoice numbers still hold.';
const NOT_CARRIED_OVER = `What happened after that is not known here. Everybody has been signed out.
Managers are told in the app what to redo, and no invoice is sent until one of them confirms the next number.`;

async function unpack(file: string, folder: string) {
  await mkdir(folder);
  const plain = (_: string, entry: object) => 'type' in entry && (entry.type === 'File' || entry.type === 'Directory');
  await tar.extract({ file, cwd: folder, strict: true, filter: plain }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOSPC' ? new OperatorError('DATA_DIR has no room to unpack the backup.') : damaged(error);
  });
}

async function holdsData({ database }: App) {
  for (const table of ['users', 'institutions'] as const)
    if (await database.unscoped.selectFrom(table).select('id').limit(1).executeTakeFirst()) return true;
  return false;
}

async function restoreFolder(app: App, folder: string, inUse: boolean) {
  await readManifest(folder);
  if (inUse) {
    const { path } = await keepBackup(app, 'before-restore', app.clock());
    console.log(`The data being replaced is kept in ${path}`);
  }
  const { manifest, carriedOver, missingFiles } = await restoreBackup(app, folder, {
    migrations,
    carryOver: (db, knownIds) => carryOver(db, knownIds, app.clock()),
    // Files are removed only when the backup above holds them.
    removeOtherFiles: inUse,
  });
  console.log(`Restored ${contentsOf(manifest)} from the backup of ${manifest.madeAt}`);
  console.log(carriedOver ? CARRIED_OVER : NOT_CARRIED_OVER);
  if (missingFiles > 0)
    console.warn(`${missingFiles} files that the data names are neither in the backup nor in the file store.`);
}

/** Restores a backup file, or the folder of an automatic backup. */
export async function restore(config: Config, source: string, { replace = false }) {
  if (!existsSync(source)) throw new OperatorError(`${source} does not exist.`);
  await claimFolder(config, STOP_THE_SERVER);
  const { applied, ...installation } = await openInstallation(config);
  const { database } = installation;
  try {
    if (await database.isOpenElsewhere()) throw new OperatorError(STOP_THE_SERVER);
    await requireUnicode(database);
    const app = appOf(installation, createHttp(config));
    const inUse = applied.length > 0 && (await holdsData(app));
    if (inUse && !replace)
      throw new OperatorError('This installation already holds data. Restore into an empty one, or add --replace.');
    if ((await stat(source)).isDirectory()) await restoreFolder(app, source, inUse);
    else await withScratch(config, (folder) => unpack(source, folder).then(() => restoreFolder(app, folder, inUse)));
  } finally {
    await database.close();
  }
}
