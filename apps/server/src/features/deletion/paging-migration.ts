import { index, type Migration } from '#platform/database/migrations';

/** An erasure goes through these a page at a time, and so never holds the database for long. */
export const pagingMigration: Migration = async (db) => {
  for (const table of ['children', 'parents', 'conversations', 'events', 'media'])
    await index(db, table, ['institutionId', 'id']).execute();
};
