import { randomUUID } from 'node:crypto';
import {
  contentFaults,
  isWritten,
  mayChangePost,
  POST_FILES,
  postFaults,
  type NewPost,
  type Post,
  type PostChange,
} from '@rollbook/core/newsfeed/schema';
import { audienceOf } from '@rollbook/core/shared/audience';
import { unique } from '@rollbook/core/shared/collections';
import { faults } from '@rollbook/core/shared/faults';
import { mergeEdit } from '@rollbook/core/shared/merge-edit';
import { requireActiveClass, requireClass } from '#features/classes/access';
import { claimMedia, releaseMedia } from '#features/media/attachments';
import { saveChosen, welcomeNewcomers } from '#features/media/audience';
import type { App } from '#platform/app';
import type { WriteScope } from '#platform/database/scope';
import { flag } from '#platform/database/tables';
import type { Staff } from '#platform/http/callers';
import { postToClasses } from './announce';
import { copiesOf, loadPost } from './queries';

export async function publishPost(db: WriteScope, app: App, caller: Staff, draft: NewPost, now: Date) {
  const { id = randomUUID(), classId, type, body, url } = draft;
  const { today } = await requireActiveClass(db, caller, classId, now);
  const otherClassIds = unique(draft.otherClassIds ?? []).filter((other) => other !== classId);
  for (const other of otherClassIds) await requireActiveClass(db, caller, other, now);
  const audience = audienceOf(draft);
  const firstCopyId = otherClassIds.length > 0 ? id : null;
  const content = { authorId: caller.userId, type, body, url, wholeClass: flag(audience.wholeClass), firstCopyId };
  const row = { ...content, id, classId };
  const inserted = await db
    .insertInto('posts', [{ ...row, date: today, createdAt: now.toISOString() }])
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) {
    const first = await loadPost(db, app, caller, id);
    if (first.authorId !== caller.userId || first.classId !== classId) throw faults.forbidden();
    return first;
  }

  const [mediaIds, files] = [unique(draft.mediaIds), POST_FILES[type]];
  await saveChosen(db, 'postChildren', row, audience);
  await claimMedia(db, caller, mediaIds, files ? [files.kind] : []);
  await welcomeNewcomers(db, [classId], today);
  const postIds = [id, ...(await postToClasses(db, now, otherClassIds, content))];
  await db.insert(
    'postMedia',
    postIds.flatMap((postId) => mediaIds.map((mediaId, position) => ({ postId, mediaId, position }))),
  );
  db.publish({ type: 'post.changed', classId });
  return loadPost(db, app, caller, id);
}

/** The copies of a post to several classes change together, under the lock of the first. */
async function requireOwnPost(db: WriteScope, app: App, caller: Staff, id: string, now: Date) {
  const copy = await db.from('posts').select('firstCopyId').where('id', '=', id).executeTakeFirst();
  await db.lock('posts', copy?.firstCopyId ?? id);
  const post = await loadPost(db, app, caller, id);
  await requireClass(db, caller, post.classId, now);
  if (!mayChangePost(post, caller)) throw faults.forbidden();
  return post;
}

function tellClasses(db: WriteScope, post: Post) {
  for (const classId of [post.classId, ...post.otherClassIds]) db.publish({ type: 'post.changed', classId });
}

export async function editPost(db: WriteScope, app: App, caller: Staff, id: string, change: PostChange, now: Date) {
  const post = await requireOwnPost(db, app, caller, id, now);
  if (!isWritten(post.type)) throw postFaults.automaticPost();
  const held = { body: post.body, url: post.url, childIds: post.childIds.toSorted() };
  const chosen = change.wholeClass ? [] : change.childIds?.toSorted();
  const { body = post.body, url = post.url, childIds } = mergeEdit(held, { ...change, childIds: chosen });
  const fields = contentFaults({ ...post, body, url });
  if (Object.keys(fields).length > 0) throw faults.invalid({ fields });

  const audience = childIds && childIds !== held.childIds ? audienceOf({ childIds }) : post;
  if (!audience.wholeClass && post.otherClassIds.length > 0) throw postFaults.wholeClassesOnly({ field: 'childIds' });
  if (audience !== post) await saveChosen(db, 'postChildren', post, audience);
  const editedAt = body === post.body && url === post.url ? post.editedAt : now.toISOString();
  await db
    .update('posts')
    .set({ body, url, editedAt, wholeClass: flag(audience.wholeClass) })
    .where('id', 'in', copiesOf(db, id))
    .execute();
  tellClasses(db, post);
  return loadPost(db, app, caller, id);
}

export async function deletePost(db: WriteScope, app: App, caller: Staff, id: string, now: Date) {
  const post = await requireOwnPost(db, app, caller, id, now);
  await db.delete('posts').where('id', 'in', copiesOf(db, id)).execute();
  await releaseMedia(db, post.mediaIds);
  tellClasses(db, post);
}
