import { isForChild, type Lately } from '#features/media/audience';
import type { Scope } from '#platform/database/scope';
import { ALBUM_ITEMS, familyItems } from './queries';

/** How many albums have got something for a family after an instant. */
export async function countFamilyAlbums(db: Scope, parentId: string, since: string) {
  const { count } = await familyItems(db, parentId)
    .select((eb) => eb.fn.count<number>('albums.id').distinct().as('count'))
    .where('albumItems.addedAt', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}

export const isFamilyAlbumFile = async (db: Scope, parentId: string, mediaId: string) =>
  Boolean(await familyItems(db, parentId).select('mediaId').where('mediaId', '=', mediaId).executeTakeFirst());

/** The parents for whom something was added to albums in a period, with the number of those albums. */
export const familiesWithAlbums = (db: Scope, { since, until }: Lately) =>
  db
    .scan('albumItems')
    .innerJoin('albums', 'albums.id', 'albumItems.albumId')
    .innerJoin('enrolments', 'enrolments.classId', 'albums.classId')
    .innerJoin('childParents', 'childParents.childId', 'enrolments.childId')
    .select((eb) => [
      'childParents.parentId',
      eb.fn.count<number>('albums.id').distinct().as('count'),
      eb.fn.max('albumItems.addedAt').as('latest'),
    ])
    .where('albumItems.addedAt', '>', since)
    .where('albumItems.addedAt', '<=', until)
    .where(isForChild(ALBUM_ITEMS))
    .groupBy('childParents.parentId')
    .execute();
