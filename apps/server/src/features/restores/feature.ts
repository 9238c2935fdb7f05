import { restoresApi } from '@rollbook/core/restores/api';
import type { Feature } from '#platform/feature';
import { found, route } from '#platform/http/route';

/** Tells managers of a restore. The `restore` command writes the rows. */
export const restores: Feature = {
  routes: [
    route(restoresApi.pending, async ({ db }) => {
      const row = await db
        .from('restores')
        .select(['id', 'madeAt', 'restoredAt', 'carriedOver'])
        .where('pending', '=', 1)
        .executeTakeFirst();
      return { restore: row ? { ...row, carriedOver: row.carriedOver === 1 } : null };
    }),
    route(restoresApi.acknowledge, async ({ db, params }) => {
      found(
        await db.update('restores').set({ pending: 0 }).where('id', '=', params.id).returning('id').executeTakeFirst(),
      );
    }),
  ],
};
