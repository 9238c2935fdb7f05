import { randomUUID } from 'node:crypto';
import {
  contentFaults,
  isWritten,
  mayChangePost,
  POST_FILES,
  postFaults,
  type NewPost,
  type PostChange,
} from '@rollbook/core/newsfeed/schema';
import { audienceOf } from '@rollbook/core/shared/audience';
import { unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { requireActiveClass, requireClass } from '#features/classes/access';
import { claimMedia, releaseMedia } from '#features/media/attachments';
import { saveChosen } from '#features/media/audience';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';
import { loadPost } from './queries';

export async function publishPost(db: WriteScope, app: App, caller: Staff, draft: NewPost, now: Date) {
  const { id = randomUUID(), classId, type, body, url } = draft;
  const { today } = await requireActiveClass(db, caller, classId, now);
  const audience = audienceOf(draft);
  const row = { id, classId, authorId: caller.userId, type, body, url, wholeClass: flag(audience.wholeClass) };
  const inserted = await db
    .insertInto('posts', [{ ...row, date: today, createdAt: now.toISOString() }])
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) {
    const first = await loadPost(db, app, id);
    if (first.authorId !== caller.userId || first.classId !== classId) throw faults.forbidden();
    return first;
  }

  const [mediaIds, files] = [unique(draft.mediaIds), POST_FILES[type]];
  await saveChosen(db, 'postChildren', row, audience);
  await claimMedia(db, caller, mediaIds, files ? [files.kind] : []);
  await db.insert(
    'postMedia',
    mediaIds.map((mediaId, position) => ({ postId: id, mediaId, position })),
  );
  db.publish({ type: 'post.changed', classId });
  return loadPost(db, app, id);
}

async function requireOwnPost(db: WriteScope, app: App, caller: Staff, id: string, now: Date) {
  await db.lock('posts', id);
  const post = await loadPost(db, app, id);
  await requireClass(db, caller, post.classId, now);
  if (!mayChangePost(post, caller)) throw faults.forbidden();
  return post;
}

export async function editPost(db: WriteScope, app: App, caller: Staff, id: string, change: PostChange, now: Date) {
  const post = await requireOwnPost(db, app, caller, id, now);
  if (!isWritten(post.type)) throw postFaults.automaticPost();
  const { body = post.body, url = post.url } = change;
  const fields = contentFaults({ ...post, body, url });
  if (Object.keys(fields).length > 0) throw faults.invalid({ fields });

  const audience = change.wholeClass === undefined && !change.childIds ? post : audienceOf(change);
  if (audience !== post) await saveChosen(db, 'postChildren', post, audience);
  const editedAt = body === post.body && url === post.url ? post.editedAt : now.toISOString();
  await db
    .update('posts')
    .set({ body, url, editedAt, wholeClass: flag(audience.wholeClass) })
    .where('id', '=', id)
    .execute();
  db.publish({ type: 'post.changed', classId: post.classId });
  return loadPost(db, app, id);
}

export async function deletePost(db: WriteScope, app: App, caller: Staff, id: string, now: Date) {
  const { classId, mediaIds } = await requireOwnPost(db, app, caller, id, now);
  await db.delete('posts').where('id', '=', id).execute();
  await releaseMedia(db, mediaIds);
  db.publish({ type: 'post.changed', classId });
}
