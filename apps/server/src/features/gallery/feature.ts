import { galleryApi } from '@rollbook/core/gallery/api';
import { requireClass } from '#features/classes/access';
import { itemsOnlyFor } from '#features/media/audience';
import { BY_CLASS } from '#platform/erasure';
import type { Feature } from '#platform/feature';
import { found, route } from '#platform/http/route';
import { describeAlbum, findFamilyAlbum, listAlbums, listFamilyAlbums, withItems } from './queries';
import { addItems, changeAlbum, createAlbum, lockAlbum, removeAlbum, removeItems, requireAlbum } from './service';

export const gallery: Feature = {
  erasure: {
    erase: {
      child: ({ database }, { id, institutionId }) =>
        database.write(institutionId, async (db) => {
          for (const { itemId } of await itemsOnlyFor(db, 'albumChildren', id).execute()) await removeAlbum(db, itemId);
        }),
    },
    texts: [{ ...BY_CLASS, table: 'albums', text: ['title'] }],
  },
  routes: [
    route(galleryApi.list, async ({ app, db, caller, query, now }) => {
      await requireClass(db, caller, query.classId, now);
      return listAlbums(db, app, caller, query.classId, query.cursor);
    }),

    route(galleryApi.get, async ({ app, db, caller, params, now }) =>
      withItems(db, app, caller, await describeAlbum(db, app, caller, await requireAlbum(db, caller, params.id, now))),
    ),

    route(galleryApi.create, async ({ app, db, caller, body, now }) =>
      describeAlbum(db, app, caller, await createAlbum(db, caller, body, now)),
    ),

    route(galleryApi.update, async ({ app, db, caller, params, body, now }) =>
      describeAlbum(db, app, caller, await changeAlbum(db, caller, await lockAlbum(db, caller, params.id, now), body)),
    ),

    route(galleryApi.remove, async ({ db, caller, params, now }) => {
      await lockAlbum(db, caller, params.id, now);
      await removeAlbum(db, params.id);
    }),

    route(galleryApi.addItems, async ({ app, db, caller, params, body, now }) => {
      const album = await lockAlbum(db, caller, params.id, now);
      await addItems(db, caller, album, body.mediaIds);
      return describeAlbum(db, app, caller, album);
    }),

    route(galleryApi.removeItem, async ({ db, caller, params, now }) => {
      await lockAlbum(db, caller, params.id, now);
      await removeItems(db, params.id, params.mediaId);
    }),

    route(galleryApi.parentList, ({ app, db, caller, query }) => listFamilyAlbums(db, app, caller, query.cursor)),

    route(galleryApi.parentGet, async ({ app, db, caller, params }) =>
      found(await findFamilyAlbum(db, app, caller, params.id)),
    ),
  ],
};
