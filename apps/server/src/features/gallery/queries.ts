import type { Album, FamilyAlbum } from '@rollbook/core/gallery/schema';
import { groupBy } from '@rollbook/core/shared/collections';
import { sql } from 'kysely';
import { familyEnrolments } from '#features/enrolments/queries';
import { loadMedia } from '#features/media/attachments';
import { isForFamily, loadChosen, type Addressed } from '#features/media/audience';
import type { App } from '#platform/app';
import type { Scope } from '#platform/database/scope';
import type { Tables } from '#platform/database/tables';
import type { ParentCaller, Staff, Viewer } from '#platform/http/callers';
import { found } from '#platform/http/route';

const PAGE_SIZE = 24;

export type AlbumRow = Tables['albums'];

const allAlbums = (db: Scope) => db.from('albums').selectAll('albums');

export const ALBUM_ITEMS: Addressed = { items: 'albums', chosen: 'albumChildren', date: 'albumItems.date' };

const itemIsFor = (db: Scope, parentId: string) => isForFamily(db, parentId, ALBUM_ITEMS);

/** The items that a family may see, joined to their albums. */
export const familyItems = (db: Scope, parentId: string) =>
  db
    .from('albums')
    .innerJoin('albumItems', 'albumItems.albumId', 'albums.id')
    .where('albums.classId', 'in', familyEnrolments(db, parentId).select('enrolments.classId'))
    .where(itemIsFor(db, parentId));

/** The albums in which the family may see at least one item. */
const familyAlbums = (db: Scope, parentId: string) =>
  allAlbums(db)
    .where('albums.classId', 'in', familyEnrolments(db, parentId).select('enrolments.classId'))
    .where((eb) =>
      eb.exists(
        db
          .from('albumItems')
          .select('mediaId')
          .where('albumId', '=', sql.ref<string>('albums.id'))
          .where(itemIsFor(db, parentId)),
      ),
    );

async function pageOf(albums: ReturnType<typeof allAlbums>, cursor: string | undefined) {
  const [createdAt, id] = cursor?.split('_') ?? [];
  const rows = await albums
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(albums."createdAt", albums.id) < (${createdAt}, ${id})`),
    )
    .orderBy('albums.createdAt', 'desc')
    .orderBy('albums.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { rows: rows.slice(0, PAGE_SIZE), next: last && `${last.createdAt}_${last.id}` };
}

/** For a parent, the items and the cover are taken only from what that family may see. */
async function describe(db: Scope, app: App, viewer: Viewer, rows: AlbumRow[]): Promise<FamilyAlbum[]> {
  if (rows.length === 0) return [];
  let items = db
    .from('albums')
    .innerJoin('albumItems', 'albumItems.albumId', 'albums.id')
    .select(['albumId', 'mediaId', 'albumItems.kind'])
    .where(
      'albums.id',
      'in',
      rows.map((row) => row.id),
    );
  if ('parentId' in viewer) items = items.where(itemIsFor(db, viewer.parentId));
  const byAlbum = groupBy(await items.orderBy('albums.id').orderBy('position').execute(), (item) => item.albumId);

  const albums = rows.map(({ id, classId, title, coverMediaId, createdAt }) => {
    const own = byAlbum.get(id) ?? [];
    const cover =
      own.find((item) => item.mediaId === coverMediaId) ?? own.find((item) => item.kind === 'image') ?? own[0];
    return {
      id,
      classId,
      title,
      coverMediaId: cover?.mediaId ?? null,
      mediaIds: own.map((item) => item.mediaId),
      createdAt,
    };
  });
  const covers = await loadMedia(
    db,
    app,
    viewer,
    albums.flatMap((album) => album.coverMediaId ?? []),
  );
  return albums.map((album) => ({ ...album, cover: covers.get(album.coverMediaId ?? '') ?? null }));
}

async function describeForStaff(db: Scope, app: App, caller: Staff, rows: AlbumRow[]): Promise<Album[]> {
  const chosenOf = await loadChosen(
    db,
    'albumChildren',
    rows.map((row) => row.id),
  );
  return (await describe(db, app, caller, rows)).map((album, at) => ({
    ...album,
    wholeClass: rows[at]?.wholeClass === 1,
    childIds: chosenOf(album.id),
  }));
}

export const findAlbum = (db: Scope, id: string) => allAlbums(db).where('id', '=', id).executeTakeFirst();

export const describeAlbum = async (db: Scope, app: App, caller: Staff, row: AlbumRow) =>
  found((await describeForStaff(db, app, caller, [row]))[0]);

export async function withItems<Described extends FamilyAlbum>(db: Scope, app: App, viewer: Viewer, album: Described) {
  const media = await loadMedia(db, app, viewer, album.mediaIds);
  return { ...album, media: album.mediaIds.flatMap((id) => media.get(id) ?? []) };
}

export async function listAlbums(db: Scope, app: App, caller: Staff, classId: string, cursor: string | undefined) {
  const { rows, next } = await pageOf(allAlbums(db).where('classId', '=', classId), cursor);
  return { items: await describeForStaff(db, app, caller, rows), next };
}

export async function listFamilyAlbums(db: Scope, app: App, parent: ParentCaller, cursor: string | undefined) {
  const { rows, next } = await pageOf(familyAlbums(db, parent.parentId), cursor);
  return { items: await describe(db, app, parent, rows), next };
}

export async function findFamilyAlbum(db: Scope, app: App, parent: ParentCaller, id: string) {
  const [album] = await describe(
    db,
    app,
    parent,
    await familyAlbums(db, parent.parentId).where('albums.id', '=', id).execute(),
  );
  return album && withItems(db, app, parent, album);
}
