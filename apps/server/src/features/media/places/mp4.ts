import type { Blank, Finder } from './blank';

// MP4 and QuickTime, by ISO/IEC 14496-12.

const HEADER = 8;
const TAG_BOXES = ['udta', 'meta'];
/** The extended type of the `uuid` box that holds XMP. */
const XMP = Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex');
/** Picture, sound, transparency and time code. Any other track, subtitles included, is where some camera puts its route. */
const KEPT_TRACKS = ['vide', 'soun', 'auxv', 'tmcd'];
/** Insta360 cameras append their sensors' records, and end them with their length and this mark. */
const TRAILER = { mark: '8db42d694ccc418790edff439fe026bf', footer: 78, lengthAt: 38 };

/** `start`, `bodyAt` and `end` are positions in the file. `body` holds as much of the content as has been read. */
interface Box {
  type: string;
  start: number;
  bodyAt: number;
  end: number;
  body: Buffer;
}

function boxAt(bytes: Buffer, start: number, limit: number): Box | undefined {
  if (start + HEADER > limit) return undefined;
  const declared = bytes.readUInt32BE(0);
  const headerLength = declared === 1 ? 2 * HEADER : HEADER;
  const size = declared === 1 ? Number(bytes.readBigUInt64BE(HEADER)) : declared || limit - start;
  if (size < headerLength || start + size > limit) return undefined;
  const type = bytes.toString('latin1', 4, HEADER);
  return { type, start, bodyAt: start + headerLength, end: start + size, body: bytes.subarray(headerLength, size) };
}

function* childrenOf({ body, bodyAt, end }: Box, type?: string) {
  for (let box = boxAt(body, bodyAt, end); box; box = boxAt(body.subarray(box.end - bodyAt), box.end, end))
    if (!type || box.type === type) yield box;
}

const inside = (box: Box | undefined, ...path: string[]) =>
  path.reduce((parent, type): Box | undefined => parent && [...childrenOf(parent, type)][0], box);

function required(box: Box | undefined, ...path: string[]) {
  const found = inside(box, ...path);
  if (!found) throw new RangeError(`A track lacks its ${path.at(-1)}`);
  return found.body;
}

/** A box becomes a `free` one of the same size. */
const freed = ({ start, bodyAt, end }: Box): Blank[] => [
  { start: start + 4, end: start + HEADER, header: Buffer.from('free') },
  { start: bodyAt, end },
];

const isTags = ({ type, body }: Box) => TAG_BOXES.includes(type) || (type === 'uuid' && body.indexOf(XMP) === 0);

/** Where a track's samples lie, chunk by chunk. */
function* chunksOf(track: Box): Generator<Blank> {
  const table = inside(track, 'mdia', 'minf', 'stbl');
  const [sizes, runs, wide] = [required(table, 'stsz'), required(table, 'stsc'), inside(table, 'co64')?.body];
  const offsets = wide ?? required(table, 'stco');
  const commonSize = sizes.readUInt32BE(4);
  for (let chunk = 0, run = 0, sample = 0; chunk < offsets.readUInt32BE(4); chunk++) {
    // A run gives the number of samples in each chunk from its first on, and chunks count from 1.
    if (run + 1 < runs.readUInt32BE(4) && runs.readUInt32BE(8 + 12 * (run + 1)) <= chunk + 1) run++;
    const count = runs.readUInt32BE(12 + 12 * run);
    const start = wide ? Number(wide.readBigUInt64BE(8 + 8 * chunk)) : offsets.readUInt32BE(8 + 4 * chunk);
    let end = start + count * commonSize;
    if (!commonSize) for (let n = 0; n < count; n++) end += sizes.readUInt32BE(12 + 4 * sample++);
    yield { start, end };
  }
}

/** What the fragments need to know of each track, by its id. */
type Tracks = Map<number, { isKept: boolean; sampleSize: number }>;

function* blanksInMovie(movie: Box, tracks: Tracks): Generator<Blank> {
  for (const box of childrenOf(movie)) if (isTags(box)) yield* freed(box);
  const extension = inside(movie, 'mvex');
  for (const track of childrenOf(movie, 'trak')) {
    const header = required(track, 'tkhd');
    const id = header.readUInt32BE(header.readUInt8(0) === 1 ? 20 : 12);
    const isKept = KEPT_TRACKS.includes(required(track, 'mdia', 'hdlr').toString('latin1', 8, 12));
    const defaults = extension && [...childrenOf(extension, 'trex')].find(({ body }) => body.readUInt32BE(4) === id);
    tracks.set(id, { isKept, sampleSize: defaults?.body.readUInt32BE(16) ?? 0 });
    if (!isKept) yield* chunksOf(track);
    // Players refuse a fragment whose track is gone, so there the track stays, with empty samples.
    yield* isKept || extension ? [...childrenOf(track)].filter(isTags).flatMap(freed) : freed(track);
  }
}

/** The room that the four-byte fields take which these of a box's flags announce. */
const roomOf = (body: Buffer, ...flags: number[]) => 4 * flags.filter((flag) => body.readUInt32BE(0) & flag).length;
const has = (body: Buffer, flag: number) => roomOf(body, flag) > 0;

const TFHD = { base: 0x1, description: 0x2, duration: 0x8, size: 0x10, baseIsFragment: 0x20000 };
const TRUN = { offset: 0x1, firstFlags: 0x4, duration: 0x100, size: 0x200, flags: 0x400, delay: 0x800 };

function lengthOfRun(run: Buffer, sampleSize: number) {
  const count = run.readUInt32BE(4);
  if (!has(run, TRUN.size)) return count * sampleSize;
  const first = 8 + roomOf(run, TRUN.offset, TRUN.firstFlags, TRUN.duration);
  const step = roomOf(run, TRUN.duration, TRUN.size, TRUN.flags, TRUN.delay);
  let length = 0;
  for (let n = 0; n < count; n++) length += run.readUInt32BE(first + n * step);
  return length;
}

function* blanksInFragment(fragment: Box, tracks: Tracks): Generator<Blank> {
  let end = fragment.start;
  for (const part of childrenOf(fragment, 'traf')) {
    const header = required(part, 'tfhd');
    const track = tracks.get(header.readUInt32BE(4));
    const sizeAt = 8 + 2 * roomOf(header, TFHD.base) + roomOf(header, TFHD.description, TFHD.duration);
    const sampleSize = has(header, TFHD.size) ? header.readUInt32BE(sizeAt) : (track?.sampleSize ?? 0);
    if (has(header, TFHD.baseIsFragment)) end = fragment.start;
    if (has(header, TFHD.base)) end = Number(header.readBigUInt64BE(8));
    const base = end;
    for (const { body: run } of childrenOf(part, 'trun')) {
      const start = has(run, TRUN.offset) ? base + run.readInt32BE(8) : end;
      end = start + lengthOfRun(run, sampleSize);
      if (track?.isKept === false) yield { start, end };
    }
  }
}

export const placesInMp4: Finder = async function* (read, size) {
  const footer = await read(Math.max(0, size - TRAILER.footer), TRAILER.footer);
  if (footer.toString('latin1').endsWith(TRAILER.mark))
    yield { start: size - footer.readUInt32LE(TRAILER.lengthAt), end: size };

  const tracks: Tracks = new Map();
  const next = async (at: number) => boxAt(await read(at, 2 * HEADER + XMP.length), at, size);
  const whole = async (box: Box) => ({ ...box, body: await read(box.bodyAt, box.end - box.bodyAt) });
  for (let box = await next(0); box; box = await next(box.end)) {
    if (isTags(box)) yield* freed(box);
    if (box.type === 'moov') yield* blanksInMovie(await whole(box), tracks);
    if (box.type === 'moof') yield* blanksInFragment(await whole(box), tracks);
  }
};
