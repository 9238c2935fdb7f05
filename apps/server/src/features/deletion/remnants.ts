import { wipeSpareRoom } from '#platform/database/sqlite-upkeep';
import type { Job } from '#platform/jobs';
import { allRequests, updateRequests, vacuum } from './unscoped';

/**
 * SQLite overwrites a deleted row, but not a copy that it left in a page's spare room when it once moved that row.
 * This wipes those within the hour after an erasure. PostgreSQL keeps a deleted row until it vacuums, which by itself it
 * may never do for a table that changes little.
 */
export const compactionJob: Job = {
  name: 'compaction',
  schedule: '47 * * * *',
  async run({ database }) {
    const erased = await allRequests(database).where('status', '=', 'done').where('compacted', '=', 0).execute();
    if (erased.length === 0) return;
    if (database.engine === 'postgres') await vacuum(database);
    else if (!(await wipeSpareRoom(database))) return;
    await updateRequests(database)
      .set({ compacted: 1 })
      .where(
        'id',
        'in',
        erased.map(({ id }) => id),
      )
      .execute();
  },
};
