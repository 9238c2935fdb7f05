import type { App } from '#platform/app';
import { BY_ID, type Erasure } from '#platform/erasure';
import { removeMedia } from './sweep';
import { allMedia } from './unscoped';

/** A file store that is down fails the erasure here, while the rows that name the files still exist. */
async function removeFiles(app: App, column: 'userId' | 'parentId' | 'institutionId', id: string, only?: 'released') {
  const files = allMedia(app.database).select(['id', 'storageKey']).where(column, '=', id);
  for (const file of await (only ? files.where('state', '=', only) : files).execute()) await removeMedia(app, file);
}

export const mediaErasure: Erasure = {
  erase: {
    async account(app, { id, institutionId }) {
      await removeFiles(app, 'userId', id);
      await removeFiles(app, 'institutionId', institutionId, 'released');
    },
    parent: (app, { id }) => removeFiles(app, 'parentId', id),
    child: (app, { institutionId }) => removeFiles(app, 'institutionId', institutionId, 'released'),
    institution: (app, { id }) => removeFiles(app, 'institutionId', id),
  },
  texts: [{ ...BY_ID, table: 'media', owners: 'media', text: ['name'] }],
};
