import type { Metadata } from 'sharp';

type Picture = Pick<
  Metadata,
  'format' | 'width' | 'height' | 'pageHeight' | 'isProgressive' | 'chromaSubsampling' | 'depth'
>;

/** For all the frames of an animation together, which are decoded one after another. */
const MOST_MEGAPIXELS = 110;

/** By how finely it stores colour. What is not listed has four inks, for print. */
const PROGRESSIVE_JPEG: Partial<Record<string, number>> = { '4:2:0': 25, '4:4:4': 13 };

/**
 * The limit of a kind of picture follows the memory that it takes to decode. A baseline JPEG shrinks as it loads, and a
 * plain PNG passes through in strips. The others are held whole, at 3 to 19 bytes a pixel, and each may take about 100 MiB.
 */
function limitOf({ format, isProgressive, chromaSubsampling, depth }: Picture) {
  const isDeep = depth === 'ushort';
  if (format === 'heif') return isDeep ? 3 : 6;
  if (format === 'gif') return 13;
  if (format === 'webp') return 25;
  if (isProgressive && format === 'png') return isDeep ? 10 : 20;
  if (isProgressive) return PROGRESSIVE_JPEG[chromaSubsampling ?? ''] ?? 9;
  return format === 'png' ? 50 : MOST_MEGAPIXELS;
}

/** The picture's share of the limit that binds it. Past 1, it is refused. */
export function loadOf(picture: Picture): { megapixels: number; share: number } {
  const { format, width, height, pageHeight = height } = picture;
  const megapixels = limitOf(picture);
  // A PNG's strips are as wide as the picture, so a very wide one costs as much as a taller one.
  const rows = format === 'png' ? Math.max(pageHeight, width / 4) : pageHeight;
  const ofFrame = { megapixels, share: (width * rows) / (megapixels * 1e6) };
  const ofAll = { megapixels: MOST_MEGAPIXELS, share: (width * height) / (MOST_MEGAPIXELS * 1e6) };
  return ofAll.share > ofFrame.share ? ofAll : ofFrame;
}
