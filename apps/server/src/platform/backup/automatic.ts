import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { App } from '../app';
import type { Config } from '../config';
import { withScratch } from '../files/store';
import type { Job } from '../jobs';
import { DAY, HOUR } from '../time';
import { writeBackup } from './write';

/** Erasure runs by day 7 and is promised by day 30, so no automatic backup may outlive this. */
const LONGEST_KEPT = 21 * DAY - HOUR;

type Occasion = 'daily' | 'before-upgrade' | 'before-restore';

const backupsFolder = (config: Config) => join(config.DATA_DIR, 'backups');

/** Writes a backup into the data folder, where its files are hard links and take no room. Answers with its path. */
export async function keepBackup(
  { config, files }: Pick<App, 'config' | 'files'>,
  occasion: Occasion,
  now: Date,
): Promise<string> {
  const path = join(backupsFolder(config), `${now.toISOString().replaceAll(':', '')}-${occasion}`);
  await mkdir(backupsFolder(config), { recursive: true });
  await withScratch(config, async (folder) => {
    await writeBackup(config, files, folder, now);
    await rename(folder, path);
  });
  return path;
}

/** Newest first. Whatever else the operator has put in the folder is none of ours. */
async function keptBackups(config: Config, now: Date) {
  const names = await readdir(backupsFolder(config)).catch(() => []);
  return names
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, day, hour, minute, occasion] =
        /^([\d-]{10})T(\d\d)(\d\d)[\d.]+Z-(daily|before-upgrade|before-restore)$/.exec(name) ?? [];
      return occasion
        ? [
            {
              path: join(backupsFolder(config), name),
              occasion,
              age: now.getTime() - Date.parse(`${day}T${hour}:${minute}Z`),
            },
          ]
        : [];
    });
}

async function prune(config: Config, now: Date) {
  let dailies = 0;
  for (const { path, occasion, age } of await keptBackups(config, now)) {
    const surplus = occasion === 'daily' && ++dailies > config.DAILY_BACKUPS;
    if (surplus || age > LONGEST_KEPT) await rm(path, { recursive: true, force: true });
  }
}

export const backupJob: Job = {
  name: 'backup',
  schedule: '43 * * * *',
  async run(app) {
    const { config, database } = app;
    const now = app.clock();
    try {
      if (database.engine !== 'sqlite' || config.DAILY_BACKUPS === 0) return;
      if (!(await database.unscoped.selectFrom('institutions').select('id').limit(1).executeTakeFirst())) return;
      const latest = (await keptBackups(config, now)).find((backup) => backup.occasion === 'daily');
      if (!latest || latest.age >= DAY) await keepBackup(app, 'daily', now);
    } finally {
      await prune(config, now);
    }
  },
};
