import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config';
import { withScratch } from '../files/store';
import type { Job } from '../jobs';
import { DAY, HOUR } from '../time';
import { writeBackup, type Source } from './write';

/** Erasure runs by day 7 and is promised by day 30, so no automatic backup may outlive this. */
const LONGEST_KEPT = 21 * DAY - HOUR;

type Occasion = 'daily' | 'before-upgrade' | 'before-restore';

const backupsFolder = (config: Config) => join(config.DATA_DIR, 'backups');

const pathOf = (config: Config, occasion: string, madeAt: Date) =>
  join(backupsFolder(config), `${madeAt.toISOString().replaceAll(':', '')}-${occasion}`);

/**
 * Writes a backup into the data folder, where its files are hard links and take no room. It is kept even if files are
 * missing, since one lost photo must not stand in the way of an upgrade or a restore.
 */
export async function keepBackup(source: Source, occasion: Occasion, now: Date) {
  const path = pathOf(source.config, occasion, now);
  await mkdir(backupsFolder(source.config), { recursive: true });
  return withScratch(source.config, async (folder) => {
    const { missingFiles } = await writeBackup(source, folder, now);
    await rename(folder, path);
    return { path, missingFiles };
  });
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
      const age = now.getTime() - Date.parse(`${day}T${hour}:${minute}Z`);
      return occasion ? [{ path: join(backupsFolder(config), name), occasion, age }] : [];
    });
}

/** Only a clock that was wrong can have named it so. */
const isFromFuture = ({ age }: { age: number }) => age < -HOUR;

/** When the newest backup before this start was made, or else now. */
export async function lastBackupTime(config: Config, now: Date) {
  const earlier = (await keptBackups(config, now)).find(({ age }) => age > HOUR);
  return new Date(now.getTime() - (earlier?.age ?? 0));
}

async function prune(config: Config, now: Date) {
  const found = await keptBackups(config, now);
  // Dated just before now, they keep their order and grow old like the others.
  for (const [position, { path, occasion }] of found.filter(isFromFuture).entries())
    await rename(path, pathOf(config, occasion, new Date(now.getTime() - 1 - position)));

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
      const latest = (await keptBackups(config, now)).find((each) => each.occasion === 'daily' && !isFromFuture(each));
      if (latest && latest.age < DAY) return;
      const { missingFiles } = await keepBackup(app, 'daily', now);
      if (missingFiles > 0) throw new Error(`The daily backup lacks ${missingFiles} files that the data names`);
    } finally {
      // With the clock a year ahead, every backup would look too old.
      if (app.clockWatch.isTrusted()) await prune(config, now);
    }
  },
};
