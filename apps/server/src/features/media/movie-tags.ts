import { open, type FileHandle } from 'node:fs/promises';

const HEADER = 8;
const CONTAINERS = ['moov', 'trak'];
/** Where phones write the position, among other tags that playback does not need. */
const TAGS = ['udta', 'meta'];
const ZEROS = Buffer.alloc(2 ** 16);
/** Ten minutes cut into a fragment for every frame have fewer. */
const MOST_BOXES = 100_000;

async function blankBetween(file: FileHandle, start: number, end: number, budget: { boxes: number }) {
  const header = Buffer.alloc(2 * HEADER);
  for (let at = start; at + HEADER <= end && budget.boxes-- > 0;) {
    await file.read(header, 0, header.length, at);
    const declared = header.readUInt32BE(0);
    const size = declared === 1 ? Number(header.readBigUInt64BE(HEADER)) : declared || end - at;
    const [body, next] = [at + (declared === 1 ? 2 : 1) * HEADER, at + size];
    if (next < body || next > end) return;
    const type = header.toString('latin1', 4, HEADER);
    if (CONTAINERS.includes(type)) await blankBetween(file, body, next, budget);
    if (TAGS.includes(type)) {
      await file.write('free', at + 4);
      for (let from = body; from < next; from += ZEROS.length)
        await file.write(ZEROS, 0, Math.min(ZEROS.length, next - from), from);
    }
    at = next;
  }
}

/** Turns the tags of an MP4 or QuickTime file into padding. No byte moves, so the file need not be copied. */
export async function blankMovieTags(path: string) {
  const file = await open(path, 'r+');
  try {
    await blankBetween(file, 0, (await file.stat()).size, { boxes: MOST_BOXES });
  } finally {
    await file.close();
  }
}
