import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id, listOf } from '../shared/fields';
import {
  albumChangeSchema,
  albumCursor,
  albumSchema,
  familyAlbumSchema,
  MAX_ALBUM_ITEMS,
  newAlbumSchema,
  withMedia,
} from './schema';

const staff = { access: 'staff', module: 'gallery' } as const;
const parent = { access: 'parent', module: 'gallery' } as const;

export const galleryApi = {
  list: endpoint({
    ...staff,
    method: 'GET',
    path: '/albums',
    summary: "A class's albums, newest first",
    query: z.object({ classId: id, cursor: albumCursor.optional() }),
    response: listOf(albumSchema),
  }),
  get: endpoint({
    ...staff,
    method: 'GET',
    path: '/albums/:id',
    summary: 'An album with its items',
    params: byId,
    response: albumSchema.extend(withMedia),
  }),
  create: endpoint({
    ...staff,
    method: 'POST',
    path: '/albums',
    summary: 'Create an album. The cover becomes one of its items. Repeating a create with its `id` adds nothing',
    body: newAlbumSchema,
    response: albumSchema,
  }),
  update: endpoint({
    ...staff,
    method: 'PATCH',
    path: '/albums/:id',
    summary: "Change an album's title, audience or cover",
    params: byId,
    body: albumChangeSchema,
    response: albumSchema,
  }),
  remove: endpoint({
    ...staff,
    method: 'DELETE',
    path: '/albums/:id',
    summary: 'Delete an album with its files',
    params: byId,
  }),
  /** It names no module, so that a queued photo still arrives after Gallery was switched off. */
  addItems: endpoint({
    access: 'staff',
    method: 'POST',
    path: '/albums/:id/items',
    summary: 'Add uploaded photos and videos. Those that it already holds are skipped',
    params: byId,
    body: z.object({ mediaIds: z.array(id).min(1).max(MAX_ALBUM_ITEMS) }),
    response: albumSchema,
  }),
  removeItem: endpoint({
    ...staff,
    method: 'DELETE',
    path: '/albums/:id/items/:mediaId',
    summary: 'Delete one item with its file',
    params: z.object({ id, mediaId: id }),
  }),
  parentList: endpoint({
    ...parent,
    method: 'GET',
    path: '/parent/albums',
    summary: 'The albums that hold something for the family, newest first',
    query: z.object({ cursor: albumCursor.optional() }),
    response: listOf(familyAlbumSchema),
  }),
  parentGet: endpoint({
    ...parent,
    method: 'GET',
    path: '/parent/albums/:id',
    summary: 'An album with the items that are meant for the family',
    params: byId,
    response: familyAlbumSchema.extend(withMedia),
  }),
};
