import type { MediaKind } from '@rollbook/core/media/schema';
import { sql } from 'kysely';
import { index, ownedTable, primary, required, type Migration } from '#platform/database/migrations';
import type { Owned } from '#platform/database/tables';

declare module '#platform/database/tables' {
  interface Tables {
    /** Exactly one of `userId` and `parentId` is set, and the file goes when that person goes. */
    media: Owned & {
      id: string;
      userId: string | null;
      parentId: string | null;
      kind: MediaKind;
      mime: string;
      name: string;
      sizeBytes: number;
      durationSec: number | null;
      storageKey: string;
      thumbnailBytes: number | null;
      state: 'uploaded' | 'attached' | 'released';
      createdAt: string;
    };
    /** One row, made by the first upload. `secret` signs addresses, and `prefix` begins every storage key. */
    mediaKeys: { id: number; secret: string; prefix: string };
  }
}

export const mediaMigration: Migration = async (db) => {
  await ownedTable(db, 'media')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('parentId', 'text', (column) => column.references('parents.id').onDelete('cascade'))
    .addColumn('kind', 'text', required)
    .addColumn('mime', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('durationSec', 'integer')
    .addColumn('storageKey', 'text', required)
    .addColumn('thumbnailBytes', 'integer')
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  for (const column of ['institutionId', 'userId', 'parentId']) await index(db, 'media', [column]).execute();
  // Partial, so that the planner never prefers it to the key when it looks up attached files.
  await index(db, 'media', ['createdAt']).where(sql.ref('state'), '!=', 'attached').execute();
  await db.schema
    .createTable('mediaKeys')
    .addColumn('id', 'integer', primary)
    .addColumn('secret', 'text', required)
    .addColumn('prefix', 'text', required)
    .execute();
};
