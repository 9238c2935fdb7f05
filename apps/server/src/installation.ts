import '@rollbook/core/locales/load-all';
import { sql } from 'kysely';
import { features } from '#features/index';
import { namedFiles } from '#features/media/named-files';
import type { App } from '#platform/app';
import { keepBackup } from '#platform/backup/automatic';
import { UNWATCHED } from '#platform/clock-watch';
import { OperatorError, type Config } from '#platform/config';
import { openDatabase, type Database } from '#platform/database/database';
import { lockSchema, migrate, missingMigrations } from '#platform/database/migrate';
import { openFileStore } from '#platform/files/store';
import { lockFolder } from '#platform/folder-lock';
import type { createHttp } from '#platform/http/transport';
import { migrations } from './migrations';

const ROOT_CERTIFICATE =
  "Rollbook verifies the database's certificate, also with sslmode=require. Name its root certificate in DATABASE_URL: ?sslmode=verify-full&sslrootcert=/path/to/root.crt";

function cannotOpen(config: Config, error: NodeJS.ErrnoException): never {
  const settings = config.DATABASE_URL ? 'DATABASE_URL and DATA_DIR' : 'DATA_DIR';
  const hint = /CERT|UNABLE_TO_VERIFY/.test(error.code ?? '') ? `\n${ROOT_CERTIFICATE}` : '';
  throw new OperatorError(`The data could not be opened. Check ${settings}: ${error.message || error.code}${hint}`);
}

/** SQLite serves one process, so a server or a restore has the data folder to itself until it ends. */
export async function claimFolder(config: Config, refusal: string) {
  if (config.DATABASE_URL) return;
  if (!(await lockFolder(config).catch((error: Error) => cannotOpen(config, error)))) throw new OperatorError(refusal);
}

/** Refuses a database that could not store every name. SQL_ASCII keeps whatever bytes it is given. */
export async function requireUnicode({ engine, unscoped }: Database) {
  if (engine !== 'postgres') return;
  const { rows } = await sql<{ name: string }>`select current_setting('server_encoding') as name`.execute(unscoped);
  const encoding = rows[0]?.name;
  if (encoding === 'UTF8' || encoding === 'SQL_ASCII') return;
  throw new OperatorError(
    `The database's encoding is ${encoding}, which cannot hold every name. Make one with \`createdb --encoding=UTF8 --template=template0\`, and move any data with \`rollbook backup\` and \`rollbook restore\`.`,
  );
}

export const openData = (config: Config) => openDatabase(config).catch((error: Error) => cannotOpen(config, error));

/** Opens the database and the files as they are. `applied` is empty for a new installation. */
export async function openInstallation(config: Config) {
  const database = await openData(config);
  try {
    const files = await openFileStore(config);
    return { config, database, files, namedFiles, applied: await database.transaction(lockSchema) };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens the installation and brings it up to this release, after a backup if it holds data. */
export async function openUpgraded(config: Config, now: Date) {
  const { applied, ...installation } = await openInstallation(config);
  try {
    await requireUnicode(installation.database);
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
  installation: Pick<App, 'config' | 'database' | 'files' | 'namedFiles'>,
  { http, publicUrl }: ReturnType<typeof createHttp>,
  clock = () => new Date(),
): App {
  const app = { ...installation, clock, clockWatch: UNWATCHED, log: http.log, publicUrl };
  for (const { on } of features) if (on) app.database.listen(on(app));
  return app;
}
