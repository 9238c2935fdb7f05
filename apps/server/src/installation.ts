import '@rollbook/core/locales/load-all';
import { features } from '#features/index';
import type { App } from '#platform/app';
import { keepBackup } from '#platform/backup/automatic';
import { OperatorError, type Config } from '#platform/config';
import { openDatabase } from '#platform/database/database';
import { lockSchema, migrate, missingMigrations } from '#platform/database/migrate';
import { openFileStore } from '#platform/files/store';
import type { createHttp } from '#platform/http/transport';
import { migrations } from './migrations';

/** Opens the database and the files as they are. `applied` is empty for a new installation. */
export async function openInstallation(config: Config) {
  const database = await openDatabase(config).catch((error: Error) => {
    throw new OperatorError(
      `The data could not be opened. Check ${config.DATABASE_URL ? 'DATABASE_URL and ' : ''}DATA_DIR: ${error.message}`,
    );
  });
  try {
    return { config, database, files: await openFileStore(config), applied: await database.transaction(lockSchema) };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens the installation and brings it up to this release, after a backup if it holds data. */
export async function openUpgraded(config: Config, now: Date) {
  const { applied, ...installation } = await openInstallation(config);
  try {
    if (missingMigrations(migrations, applied).length > 0) {
      if (applied.length > 0) await keepBackup(installation, 'before-upgrade', now);
      await installation.database.transaction((db) => migrate(db, migrations));
    }
    return installation;
  } catch (error) {
    await installation.database.close();
    throw error;
  }
}

/** Makes an open installation into what features work with, and lets them hear of its changes. */
export function appOf(
  installation: Pick<App, 'config' | 'database' | 'files'>,
  { http, publicUrl }: ReturnType<typeof createHttp>,
  clock = () => new Date(),
): App {
  const app = { ...installation, clock, log: http.log, publicUrl };
  for (const { on } of features) if (on) app.database.listen(on(app));
  return app;
}
