import { releaseMedia } from '#features/media/attachments';
import { itemsOnlyFor } from '#features/media/audience';
import { Scope, WriteScope } from '#platform/database/scope';
import { BY_CLASS, deleteReferring, type Erasure } from '#platform/erasure';

const postIds = (db: Scope) => db.from('posts').select('posts.id');

async function removePosts(db: WriteScope, posts: ReturnType<typeof postIds>) {
  const files = await db.from('postMedia').select('mediaId').where('postId', 'in', posts).execute();
  await releaseMedia(
    db,
    files.map(({ mediaId }) => mediaId),
  );
  await db.delete('posts').where('id', 'in', posts).execute();
}

export const newsfeedErasure: Erasure = {
  erase: {
    account: ({ database }, { id, institutionId }) =>
      database.write(institutionId, (db) => removePosts(db, postIds(db).where('authorId', '=', id))),
    child: ({ database }, { id, institutionId }) =>
      database.write(institutionId, (db) =>
        removePosts(db, postIds(db).where('id', 'in', itemsOnlyFor(db, 'postChildren', id))),
      ),
    institution: (app, { id }) => deleteReferring(app, ['posts', 'institutionId'], id),
  },
  texts: [{ ...BY_CLASS, table: 'posts', text: ['body'] }],
};
