import { writeFile } from 'node:fs/promises';
import { IMAGE_TYPES, mediaFaults } from '@rollbook/core/media/schema';
import pLimit from 'p-limit';
import type { Content } from './inspect';

const MAX_MEGAPIXELS = 110;
const THUMBNAIL_SIDE = 720;

/** A decoded photo is large, so only this many are in memory at once. */
const inTurn = pLimit(2);

function unreadable(): never {
  throw mediaFaults.notAnImage();
}

/** Writes the picture anew, upright and with nothing but its pixels and colour profile, and makes its thumbnail. */
export async function cleanImage(path: string): Promise<Content> {
  const [{ default: sharp }, { fileTypeFromFile }] = await Promise.all([import('sharp'), import('file-type')]);
  // Asked first, since sharp would also open SVG and TIFF.
  const type = await fileTypeFromFile(path).catch(unreadable);
  const mime = type?.mime === 'image/apng' ? 'image/png' : type?.mime;
  if (!mime || !IMAGE_TYPES.includes(mime)) unreadable();
  sharp.cache(false);

  // Some cameras write small faults that every viewer forgives, so only missing pixels are refused.
  const open = (animated: boolean) =>
    sharp(path, { animated, autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const format = (['png', 'webp', 'gif'] as const).find((each) => mime === `image/${each}`) ?? 'jpeg';
  const animated = format === 'gif' || format === 'webp';
  const { width, height } = await open(animated).metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw mediaFaults.tooManyPixels({ values: { megapixels: MAX_MEGAPIXELS } });

  return inTurn(async () => {
    const options = { jpeg: { quality: 88 }, webp: { quality: 88, effort: 2 }, gif: { effort: 1 }, png: {} }[format];
    const [clean, thumbnail] = await Promise.all([
      open(animated).keepIccProfile().toFormat(format, options).toBuffer(),
      open(false)
        .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 75 })
        .toBuffer(),
    ]).catch(unreadable);
    // Written by Node, whose error tells a full disk from a bad picture.
    await writeFile(path, clean);
    return { mime: `image/${format}`, extension: format === 'jpeg' ? 'jpg' : format, thumbnail };
  });
}
