import { reachable } from '#features/chat/access';
import { visibleClasses } from '#features/classes/access';
import { isFamilyAlbumFile } from '#features/gallery/news';
import { isFamilyPostFile } from '#features/newsfeed/news';
import type { Scope } from '#platform/database/scope';
import type { Staff, Viewer } from '#platform/http/callers';

const classesOf = (db: Scope, member: Staff) => visibleClasses(db, member).select('classes.id');

async function isInAlbum(db: Scope, viewer: Viewer, mediaId: string) {
  if ('parentId' in viewer) return isFamilyAlbumFile(db, viewer.parentId, mediaId);
  const albums = db.from('albumItems').innerJoin('albums', 'albums.id', 'albumId').select('albums.id');
  const own = albums.where('mediaId', '=', mediaId).where('classId', 'in', classesOf(db, viewer));
  return (await own.execute()).length > 0;
}

async function isInPost(db: Scope, viewer: Viewer, mediaId: string) {
  if ('parentId' in viewer) return isFamilyPostFile(db, viewer.parentId, mediaId);
  const posts = db.from('postMedia').innerJoin('posts', 'posts.id', 'postId').select('posts.id');
  const own = posts.where('mediaId', '=', mediaId).where('classId', 'in', classesOf(db, viewer));
  return (await own.execute()).length > 0;
}

async function isInThread(db: Scope, viewer: Viewer, mediaId: string, now: Date) {
  const message = await db.from('messages').select('conversationId').where('mediaId', '=', mediaId).executeTakeFirst();
  if (!message) return false;
  const { threads } = await reachable(db, viewer, now);
  return (await threads.where('conversations.id', '=', message.conversationId).execute()).length > 0;
}

/** Whether the file is in an album, a post or a thread that the viewer may see now. */
export const isShownTo = async (db: Scope, viewer: Viewer, mediaId: string, now: Date) =>
  (viewer.modules.includes('gallery') && (await isInAlbum(db, viewer, mediaId))) ||
  (viewer.modules.includes('newsfeed') && (await isInPost(db, viewer, mediaId))) ||
  (viewer.modules.includes('chat') && (await isInThread(db, viewer, mediaId, now)));
