import { open, type FileHandle } from 'node:fs/promises';

/*
 * Cameras write the position into a recording's tags, and action cameras write the whole route into a track beside the
 * picture and the sound. All of that becomes padding, so that no byte has to move.
 */

/** Bytes to overwrite: with `header` first, which makes them padding, and then with zeros. */
export interface Blank {
  start: number;
  end: number;
  header?: Buffer;
}

/** Lists what to overwrite in one kind of container. It throws a RangeError where the file contradicts itself. */
export type Finder = (read: (start: number, length: number) => Promise<Buffer>, size: number) => AsyncGenerator<Blank>;

/** Ten minutes with a box or a block for every frame and every packet of sound take fewer reads and writes. */
const MOST_STEPS = 400_000;
const LONGEST_READ = 2 ** 25;
const ZEROS = Buffer.alloc(2 ** 16);

async function overwrite(file: FileHandle, { start, end, header = Buffer.alloc(0) }: Blank) {
  await file.write(header, 0, header.length, start);
  for (let at = start + header.length; at < end; at += ZEROS.length)
    await file.write(ZEROS, 0, Math.min(ZEROS.length, end - at), at);
}

export async function blankPlaces(path: string, find: Finder) {
  const file = await open(path, 'r+');
  try {
    const { size } = await file.stat();
    let [steps, blanked] = [0, 0];
    async function read(start: number, length: number) {
      if (++steps > MOST_STEPS || length > LONGEST_READ) throw new RangeError('The recording has too many parts');
      return (await file.read(Buffer.alloc(length), 0, length, start)).buffer;
    }
    for await (const blank of find(read, size)) {
      // A recording that was cut off names bytes that it no longer has.
      const end = Math.min(blank.end, size);
      blanked += Math.max(0, end - blank.start);
      if (++steps > MOST_STEPS || blank.start < 0 || blanked > 2 * size) throw new RangeError('The parts overlap');
      if (blank.start < end) await overwrite(file, { ...blank, end });
    }
  } finally {
    await file.close();
  }
}
