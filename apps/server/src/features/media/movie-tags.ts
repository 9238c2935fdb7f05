import { open, type FileHandle } from 'node:fs/promises';

/* Cameras write the position into a recording's tags. They become padding, so that no byte has to move. */

const ZEROS = Buffer.alloc(2 ** 16);
/** Ten minutes with a box or a block for every frame and every packet of sound have fewer. */
const MOST_PARTS = 200_000;

async function zero(file: FileHandle, start: number, end: number) {
  for (let at = start; at < end; at += ZEROS.length) await file.write(ZEROS, 0, Math.min(ZEROS.length, end - at), at);
}

const BOX_HEADER = 8;
const CONTAINER_BOXES = ['moov', 'trak'];
const TAG_BOXES = ['udta', 'meta'];
/** The extended type of the `uuid` box that holds XMP. */
const XMP = Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex');

async function blankBoxes(file: FileHandle, start: number, end: number, budget = { parts: MOST_PARTS }) {
  const header = Buffer.alloc(2 * BOX_HEADER + XMP.length);
  for (let at = start; at + BOX_HEADER <= end && budget.parts-- > 0;) {
    await file.read(header, 0, header.length, at);
    const declared = header.readUInt32BE(0);
    const size = declared === 1 ? Number(header.readBigUInt64BE(BOX_HEADER)) : declared || end - at;
    const [body, next] = [at + (declared === 1 ? 2 : 1) * BOX_HEADER, at + size];
    if (next < body || next > end) return;
    const type = header.toString('latin1', 4, BOX_HEADER);
    if (CONTAINER_BOXES.includes(type)) await blankBoxes(file, body, next, budget);
    if (TAG_BOXES.includes(type) || (type === 'uuid' && header.indexOf(XMP) === body - at)) {
      await file.write('free', at + 4);
      await zero(file, body, next);
    }
    at = next;
  }
}

const ELEMENTS = { segment: 0x18538067, tags: 0x1254c367, void: 0xec };
const LONGEST_NUMBER = 8;

/** An EBML number says its length in bytes by its leading zero bits. */
const lengthOf = (firstByte: number) => Math.clz32(firstByte) - 23;

/** An element's id, where its content begins, and its size, which a live recording leaves unknown. */
function readElement(header: Buffer) {
  const idLength = lengthOf(header.readUInt8(0));
  const sizeLength = lengthOf(header.readUInt8(idLength));
  if (idLength > 4 || sizeLength > LONGEST_NUMBER) return undefined;
  const mask = 2n ** BigInt(7 * sizeLength) - 1n;
  const size = BigInt(`0x${header.toString('hex', idLength, idLength + sizeLength)}`) & mask;
  return {
    id: header.readUIntBE(0, idLength),
    headerLength: idLength + sizeLength,
    size: size === mask ? undefined : Number(size),
  };
}

async function blankElements(file: FileHandle, start: number, end: number) {
  const header = Buffer.alloc(4 + LONGEST_NUMBER);
  for (let at = start, parts = 0; at < end && parts < MOST_PARTS; parts++) {
    await file.read(header.fill(0), 0, header.length, at);
    const element = readElement(header);
    if (!element) return;
    const { id, headerLength, size } = element;
    // The walk steps into the segment, and into whatever has no size to step over.
    const next = Math.min(end, at + headerLength + (id === ELEMENTS.segment ? 0 : (size ?? 0)));
    if (id === ELEMENTS.tags && next - at > 1 + LONGEST_NUMBER) {
      const padding = Buffer.alloc(1 + LONGEST_NUMBER, ELEMENTS.void);
      padding.writeBigUInt64BE(2n ** 56n + BigInt(next - at - padding.length), 1);
      await file.write(padding, 0, padding.length, at);
      await zero(file, at + padding.length, next);
    }
    at = next;
  }
}

/** `mp4` stands for QuickTime too, and `matroska` for WebM. */
export async function blankMovieTags(path: string, container: 'mp4' | 'matroska') {
  const file = await open(path, 'r+');
  try {
    await (container === 'mp4' ? blankBoxes : blankElements)(file, 0, (await file.stat()).size);
  } finally {
    await file.close();
  }
}
