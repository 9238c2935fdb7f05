import { postsApi } from '@rollbook/core/newsfeed/api';
import { isPostShown } from '@rollbook/core/newsfeed/schema';
import { faults } from '@rollbook/core/shared/faults';
import { requireClass } from '#features/classes/access';
import type { Feature } from '#platform/feature';
import { route } from '#platform/http/route';
import { announceEvent } from './announce';
import { newsfeedErasure } from './erasure';
import { listFamilyPosts, listPosts, loadPost } from './queries';
import { deletePost, editPost, publishPost } from './service';

export const newsfeed: Feature = {
  erasure: newsfeedErasure,
  on: () => ({ eventSaved: announceEvent }),
  routes: [
    route(postsApi.list, async ({ app, db, caller, query, now }) => {
      if (query.classId) await requireClass(db, caller, query.classId, now);
      return listPosts(db, app, caller, query);
    }),
    route(postsApi.read, async ({ app, db, caller, params, now }) => {
      const post = await loadPost(db, app, caller, params.id);
      await requireClass(db, caller, post.classId, now);
      if (!isPostShown(post, caller.modules)) throw faults.notFound();
      return post;
    }),
    route(postsApi.create, ({ app, db, caller, body, now }) => publishPost(db, app, caller, body, now)),
    route(postsApi.update, ({ app, db, caller, params, body, now }) => editPost(db, app, caller, params.id, body, now)),
    route(postsApi.remove, ({ app, db, caller, params, now }) => deletePost(db, app, caller, params.id, now)),
    route(postsApi.parentList, ({ app, db, caller, query }) => listFamilyPosts(db, app, caller, query.cursor)),
  ],
};
