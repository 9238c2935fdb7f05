import { writeFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import type { ImageAnswer, ImageJob, ImageOutcome } from './image-process';
import { loadOf } from './pixel-limits';

/** Enough to print an A4 page. */
const LONGEST_SIDE = 3200;
/** Writing a GIF or a transparent WebP takes about 13 bytes a pixel. */
const LONGEST_COSTLY_SIDE = 2048;
const THUMBNAIL_SIDE = 720;
const FIT = { fit: 'inside', withoutEnlargement: true } as const;

const OPTIONS = {
  // Optimised coding would hold the whole picture in memory, to save a few per cent.
  jpeg: { quality: 88, optimiseCoding: false },
  webp: { quality: 88, effort: 2 },
  gif: { effort: 1 },
  png: {},
};

/** Two pictures of up to this share of their limit, such as a phone's usual photos, fit in memory together. */
const SMALL_SHARE = 1 / 8;
const LANES = 2;

sharp.cache(false);
sharp.concurrency(1);

const admission = pLimit(1);
const running = new Map<Promise<unknown>, number>();

/** Starts the work, in order of arrival, once this many lanes are free. */
async function inLanes<Result>(lanes: number, work: () => Promise<Result>): Promise<Result> {
  const { result } = await admission(async () => {
    const taken = () => [...running.values()].reduce((sum, each) => sum + each, 0);
    while (taken() + lanes > LANES) await Promise.race(running.keys());
    const result = work();
    const ended: Promise<unknown> = Promise.allSettled([result]).then(() => running.delete(ended));
    running.set(ended, lanes);
    return { result };
  });
  return result;
}

/** An AVIF becomes a JPEG, which every device shows, or a WebP if parts of it are transparent. */
function formatFor({ format, hasAlpha }: Metadata): keyof typeof OPTIONS {
  if (format === 'png' || format === 'webp' || format === 'gif') return format;
  return hasAlpha ? 'webp' : 'jpeg';
}

async function clean({ path, animated }: ImageJob): Promise<ImageOutcome> {
  // Some cameras write small faults that every viewer forgives, so only missing pixels are refused.
  const picture = sharp(path, { animated, autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const metadata = await picture.metadata();
  const { megapixels, share } = loadOf(metadata);
  if (share > 1) return { megapixels };

  return inLanes(share > SMALL_SHARE ? LANES : 1, async () => {
    // Left to itself, V8 keeps the bytes of earlier pictures until they add up to tens of megabytes.
    globalThis.gc?.();
    const format = formatFor(metadata);
    const side = format === 'gif' || (format === 'webp' && metadata.hasAlpha) ? LONGEST_COSTLY_SIDE : LONGEST_SIDE;
    const shrunk = picture.resize(side, side, FIT).keepIccProfile();
    const bytes = await shrunk.toFormat(format, OPTIONS[format]).toBuffer();
    const small = sharp(bytes).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, FIT).flatten({ background: 'white' });
    const thumbnail = await small.jpeg({ quality: 75 }).toBuffer();
    // Written by Node, whose error tells a full disk from a bad picture.
    await writeFile(path, bytes);
    return { format, thumbnail };
  });
}

process.on('message', (job: ImageJob) => {
  void clean(job)
    .catch(({ syscall, code }: NodeJS.ErrnoException) => ({ systemError: (syscall && code) ?? null }))
    .then((outcome) => process.connected && process.send?.({ id: job.id, outcome } satisfies ImageAnswer));
});

// A signal to the whole process group must let uploads under way finish. This process ends with the server.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.exit());
