import { randomUUID } from 'node:crypto';
import {
  ALBUM_KINDS,
  galleryFaults,
  MAX_ALBUM_ITEMS,
  type albumChangeSchema,
  type newAlbumSchema,
} from '@rollbook/core/gallery/schema';
import { audienceOf } from '@rollbook/core/shared/audience';
import { unique } from '@rollbook/core/shared/collections';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { faults } from '@rollbook/core/shared/faults';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import type * as z from 'zod';
import { requireActiveClass, requireClass } from '#features/classes/access';
import { claimMedia, releaseMedia } from '#features/media/attachments';
import { loadChosen, saveChosen, welcomeNewcomers } from '#features/media/audience';
import type { Scope, WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';
import { found } from '#platform/http/route';
import { findAlbum, type AlbumRow } from './queries';

/** An album that the caller may use, with the present instant and the date in its class's location. */
type Opened = AlbumRow & { today: LocalDate; now: Date };

export async function requireAlbum(db: Scope, caller: Staff, id: string, now: Date): Promise<Opened> {
  const album = found(await findAlbum(db, id));
  return { ...album, now, today: (await requireClass(db, caller, album.classId, now)).today };
}

/** Writers to one album take turns, so that two uploads cannot both be its hundredth item. */
export async function lockAlbum(db: WriteScope, caller: Staff, id: string, now: Date): Promise<Opened> {
  await db.lock('albums', id);
  return requireAlbum(db, caller, id, now);
}

export async function addItems(db: WriteScope, caller: Staff, album: Opened, mediaIds: string[]) {
  const held = await db.from('albumItems').select(['mediaId', 'position']).where('albumId', '=', album.id).execute();
  const added = unique(mediaIds).filter((id) => !held.some((item) => item.mediaId === id));
  if (held.length + added.length > MAX_ALBUM_ITEMS)
    throw galleryFaults.albumFull({ values: { most: MAX_ALBUM_ITEMS } });
  const claimed = await claimMedia(db, caller, added, ALBUM_KINDS);
  const first = Math.max(0, ...held.map((item) => item.position)) + 1;
  await db.insert(
    'albumItems',
    claimed.map(({ id, kind }) => ({
      mediaId: id,
      albumId: album.id,
      kind,
      position: first + added.indexOf(id),
      date: album.today,
      addedAt: album.now.toISOString(),
    })),
  );
  await welcomeNewcomers(db, [album.classId], album.today);
}

/** What the change leaves out stays as it is. A cover that is not yet an item becomes one. */
export async function changeAlbum(
  db: WriteScope,
  caller: Staff,
  album: Opened,
  change: z.output<typeof albumChangeSchema>,
): Promise<AlbumRow> {
  // The list alone stands for the audience, so that a merge cannot pair it with somebody else's flag.
  const held = { ...album, childIds: (await loadChosen(db, 'albumChildren', [album.id]))(album.id) };
  const edit = mergeEdit(held, {
    title: change.title,
    childIds: change.wholeClass ? [] : change.childIds,
    seen: change.seen,
  });
  const { title = album.title, childIds } = edit;
  const { coverMediaId = album.coverMediaId } = change;
  if (change.coverMediaId) await addItems(db, caller, album, [change.coverMediaId]);
  const audience = childIds && childIds !== held.childIds ? audienceOf({ childIds }) : undefined;
  if (audience) await saveChosen(db, 'albumChildren', album, audience);
  const changed = { title, coverMediaId, wholeClass: audience ? flag(audience.wholeClass) : album.wholeClass };
  await db.update('albums').set(changed).where('id', '=', album.id).execute();
  return { ...album, ...changed };
}

/** A repeat after a lost answer finds the album, and brings it up to what the form says now. */
export async function createAlbum(db: WriteScope, caller: Staff, input: z.output<typeof newAlbumSchema>, now: Date) {
  const { id = randomUUID(), classId, title, coverMediaId, mediaIds } = input;
  await requireActiveClass(db, caller, classId, now);
  await db
    .insertInto('albums', [{ id, classId, title, wholeClass: 0, coverMediaId: null, createdAt: now.toISOString() }])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const album = await lockAlbum(db, caller, id, now);
  if (album.classId !== classId) throw faults.invalid({ fields: { id: 'badValue' } });
  await addItems(db, caller, album, mediaIds);
  return changeAlbum(db, caller, album, { title, coverMediaId, ...audienceOf(input) });
}

/** One item, or all of them. */
export async function removeItems(db: WriteScope, albumId: string, mediaId?: string) {
  const items = db.delete('albumItems').where('albumId', '=', albumId);
  const removed = await (mediaId ? items.where('mediaId', '=', mediaId) : items).returning('mediaId').execute();
  await releaseMedia(
    db,
    removed.map((item) => item.mediaId),
  );
}

export async function removeAlbum(db: WriteScope, id: string) {
  await removeItems(db, id);
  await db.delete('albums').where('id', '=', id).execute();
}
