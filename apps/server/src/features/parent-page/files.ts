import type { Media } from '@rollbook/core/media/schema';
import { faults } from '@rollbook/core/shared/faults';
import { isShownTo } from '#features/downloads/access';
import { loadMedia } from '#features/media/attachments';
import { found } from '#platform/http/route';
import type { Visit } from './section';

export const FILE_PARTS = ['file', 'thumbnail'] as const;
type Part = (typeof FILE_PARTS)[number];

/** A signed address lasts under an hour. This one lasts as long as the link, and leads to a fresh signed one. */
export const fileAddress = ({ home }: Visit, media: Media, part: Part) => `${home}/${part}/${media.id}`;

/** Throws a 404 unless the file is in a post, an album or a thread that the family may see now. */
export async function signedAddress({ app, db, parent, now }: Visit, mediaId: string, part: Part) {
  if (!(await isShownTo(db, parent, mediaId, now))) throw faults.notFound();
  const { url, thumbnailUrl } = found((await loadMedia(db, app, parent, [mediaId])).get(mediaId));
  return (part === 'thumbnail' && thumbnailUrl) || url;
}
