import { IMAGE_TYPES, mediaFaults } from '@rollbook/core/media/schema';
import { processImage } from './image-process';
import type { Content } from './inspect';

/**
 * Writes the picture anew: upright, no larger than a screen or a print needs, and with nothing but its pixels and colour
 * profile. It also makes the thumbnail.
 */
export async function cleanImage(path: string): Promise<Content> {
  const { fileTypeFromFile } = await import('file-type');
  // Asked first, since sharp would also open SVG and TIFF.
  const type = await fileTypeFromFile(path).catch(() => undefined);
  const mime = type?.mime === 'image/apng' ? 'image/png' : (type?.mime ?? '');
  if (/^image\/hei[cf]/.test(mime)) throw mediaFaults.heicImage();
  if (!IMAGE_TYPES.includes(mime)) throw mediaFaults.notAnImage();

  const outcome = await processImage({ path, animated: mime === 'image/gif' || mime === 'image/webp' });
  if ('megapixels' in outcome) throw mediaFaults.tooManyPixels({ values: outcome });
  if ('systemError' in outcome) {
    const code = outcome.systemError;
    throw code ? Object.assign(new Error(`A picture was not processed: ${code}`), { code }) : mediaFaults.notAnImage();
  }
  const { format, thumbnail } = outcome;
  return { mime: `image/${format}`, extension: format === 'jpeg' ? 'jpg' : format, thumbnail };
}
