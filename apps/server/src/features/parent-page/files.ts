import type { Media } from '@rollbook/core/media/schema';
import { faults } from '@rollbook/core/shared/faults';
import { reachable } from '#features/chat/access';
import { messageRows } from '#features/chat/queries';
import { isFamilyAlbumFile } from '#features/gallery/news';
import { loadMedia } from '#features/media/attachments';
import { isFamilyPostFile } from '#features/newsfeed/news';
import { found } from '#platform/http/route';
import type { Visit } from './section';

export const FILE_PARTS = ['file', 'thumbnail'] as const;
type Part = (typeof FILE_PARTS)[number];

/** A signed address lasts under an hour. This one lasts as long as the link, and leads to a fresh signed one. */
export const fileAddress = ({ home }: Visit, media: Media, part: Part) => `${home}/${part}/${media.id}`;

async function isInThread({ db, parent, now }: Visit, mediaId: string) {
  const message = await messageRows(db).where('mediaId', '=', mediaId).executeTakeFirst();
  if (!message) return false;
  const { threads } = await reachable(db, parent, now);
  return (await threads.where('conversations.id', '=', message.conversationId).execute()).length > 0;
}

/** Throws a 404 unless the file is in a post, an album or a thread that the family may see now. */
export async function signedAddress(visit: Visit, mediaId: string, part: Part) {
  const { app, db } = visit;
  const { parentId, modules } = visit.parent;
  const isOwn =
    (modules.includes('gallery') && (await isFamilyAlbumFile(db, parentId, mediaId))) ||
    (modules.includes('newsfeed') && (await isFamilyPostFile(db, parentId, mediaId))) ||
    (modules.includes('chat') && (await isInThread(visit, mediaId)));
  if (!isOwn) throw faults.notFound();
  const { url, thumbnailUrl } = found((await loadMedia(db, app, [mediaId])).get(mediaId));
  return (part === 'thumbnail' && thumbnailUrl) || url;
}
