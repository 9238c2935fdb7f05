import { sql } from 'kysely';
import type { App } from '#platform/app';
import type { Job } from '#platform/jobs';
import { after, DAY } from '#platform/time';
import { keyOfPart, mediaIdOf, readKeys } from './keys';
import { allMedia, deleteMediaRow, updateAnyMedia } from './unscoped';

/** A phone may upload a queued post's file on Friday and send the post after a holiday weekend. */
const UNATTACHED_FOR = 7 * DAY;
const BATCH = 500;

const notAttached = sql<boolean>`state != 'attached'`;

/** The bytes go first, so that a failure leaves a row to try again by. */
export async function removeMedia({ files, database }: App, { id, storageKey }: { id: string; storageKey: string }) {
  await files.remove(storageKey);
  await files.remove(keyOfPart(storageKey, 'thumbnail'));
  await deleteMediaRow(database, id);
}

/** Removes released files, and uploads that were never attached. */
export const releasedJob: Job = {
  name: 'media',
  schedule: '23 * * * *',
  async run(app) {
    if (app.clockWatch.isTrusted())
      await updateAnyMedia(app.database)
        .set({ state: 'released' })
        .where(notAttached)
        .where('createdAt', '<', after(app.clock(), -UNATTACHED_FOR))
        .execute();
    const released = allMedia(app.database)
      .select(['id', 'storageKey'])
      .where(notAttached)
      .where('state', '=', 'released');
    for (const row of await released.execute()) await removeMedia(app, row);
  },
};

/**
 * Removes files whose row went with its owner or institution. A row is written before its file, so an upload under
 * way is safe. So are the files of another database, should the server be started on the wrong one.
 */
export const orphansJob: Job = {
  name: 'mediaOrphans',
  schedule: '41 3 * * *',
  async run(app) {
    const keys = await readKeys(app.database, app);
    if (!keys) return;
    const batch: { key: string; id: string }[] = [];
    async function sweep() {
      const files = batch.splice(0);
      const ids = files.map(({ id }) => id);
      const rows = await allMedia(app.database).select('id').where('id', 'in', ids).execute();
      const live = new Set(rows.map(({ id }) => id));
      for (const { key, id } of files) if (!live.has(id)) await app.files.remove(key);
    }
    for await (const key of app.files.keys()) {
      const id = mediaIdOf(keys, key);
      if (id && batch.push({ key, id }) === BATCH) await sweep();
    }
    if (batch.length > 0) await sweep();
  },
};
