import type { Blank, Finder } from './blank';

// Matroska and WebM, by RFC 9559.

const IDS = {
  segment: 0x18538067,
  tags: 0x1254c367,
  attachments: 0x1941a469,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackNumber: 0xd7,
  trackType: 0x83,
  cluster: 0x1f43b675,
  blockGroup: 0xa0,
  block: 0xa1,
  simpleBlock: 0xa3,
  void: 0xec,
};
/** Picture and sound. */
const KEPT_TRACKS = [1, 2];
const LONGEST_NUMBER = 8;
/** After its track's number, a block has a time and flags. */
const BLOCK_HEADER = 3;

/** An EBML number says its length in bytes by its leading zero bits. A live recording leaves sizes unknown. */
function numberAt(bytes: Buffer, at: number) {
  const length = Math.clz32(bytes.readUInt8(at)) - 23;
  const mask = 2n ** BigInt(7 * length) - 1n;
  const value = BigInt(`0x${bytes.toString('hex', at, at + length)}`) & mask;
  return { length, value: value === mask ? undefined : Number(value) };
}

function elementOf(bytes: Buffer) {
  const idLength = numberAt(bytes, 0).length;
  const size = numberAt(bytes, idLength);
  if (idLength > 4 || size.length > LONGEST_NUMBER) return undefined;
  const headerLength = idLength + size.length;
  return { id: bytes.readUIntBE(0, idLength), headerLength, size: size.value, content: bytes.subarray(headerLength) };
}

/** An element becomes a void one of the same size. */
function voided(start: number, end: number): Blank {
  const header = Buffer.alloc(1 + LONGEST_NUMBER, IDS.void);
  header.writeBigUInt64BE(2n ** 56n + BigInt(end - start - header.length), 1);
  return { start, end, header };
}

export const placesInMatroska: Finder = async function* (read, fileSize) {
  const unwanted = new Set<number | undefined>();
  let track: { number?: number; type?: number } = {};
  for (let at = 0; at < fileSize;) {
    const element = elementOf(await read(at, 4 + 2 * LONGEST_NUMBER));
    if (!element) return;
    const { id, headerLength, size = 0, content } = element;
    // The walk steps into these, and into whatever has no size to step over.
    const entered = [
      IDS.segment,
      IDS.tracks,
      IDS.trackEntry,
      ...(unwanted.size > 0 ? [IDS.cluster, IDS.blockGroup] : []),
    ];
    const end = Math.min(fileSize, at + headerLength + (entered.includes(id) ? 0 : size));

    if ((id === IDS.tags || id === IDS.attachments) && end - at > 1 + LONGEST_NUMBER) yield voided(at, end);
    if (id === IDS.trackEntry) track = {};
    if (id === IDS.trackNumber || id === IDS.trackType) {
      track[id === IDS.trackNumber ? 'number' : 'type'] = parseInt(content.toString('hex', 0, size), 16);
      if (track.number && track.type && !KEPT_TRACKS.includes(track.type)) unwanted.add(track.number);
    }
    if (id === IDS.block || id === IDS.simpleBlock) {
      const { value, length } = numberAt(content, 0);
      if (unwanted.has(value)) yield { start: at + headerLength + length + BLOCK_HEADER, end };
    }
    at = end;
  }
};
