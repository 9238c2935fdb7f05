import { sql } from 'kysely';
import { isForChild, type Lately } from '#features/media/audience';
import type { Scope } from '#platform/database/scope';
import { familyPosts, POSTS } from './queries';

/** How many posts a family has got after an instant. */
export async function countFamilyPosts(db: Scope, parentId: string, since: string) {
  const { count } = await familyPosts(db, parentId)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('posts.createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}

export async function isFamilyPostFile(db: Scope, parentId: string, mediaId: string) {
  const holders = db.from('postMedia').select('postId').where('mediaId', '=', mediaId);
  return Boolean(
    await familyPosts(db, parentId).select('posts.id').where('posts.id', 'in', holders).executeTakeFirst(),
  );
}

/** The parents who got written posts in a period. Events have mail of their own, and a lesson is soon over. */
export const familiesWithPosts = (db: Scope, { since, until }: Lately) =>
  db
    .scan('posts')
    .innerJoin('enrolments', 'enrolments.classId', 'posts.classId')
    .innerJoin('childParents', 'childParents.childId', 'enrolments.childId')
    .select((eb) => [
      'childParents.parentId',
      sql<number>`count(distinct coalesce(posts."firstCopyId", posts.id))`.as('count'),
      eb.fn.max('posts.createdAt').as('latest'),
    ])
    .where('posts.createdAt', '>', since)
    .where('posts.createdAt', '<=', until)
    .where('posts.type', 'not in', ['event', 'lessonLive'])
    .where(isForChild(POSTS))
    .groupBy('childParents.parentId')
    .execute();
