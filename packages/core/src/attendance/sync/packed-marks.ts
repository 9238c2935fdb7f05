import * as z from 'zod';
import { REASONS, type Mark, type Reason } from '../schema';

/** The fields whose few values repeat from mark to mark. A new one goes at the end. */
const WORDS = [
  'childId',
  'classId',
  'date',
  'slotId',
  'status',
  'reason',
  'userId',
  'deviceId',
  'fillId',
  'note',
  'handedTo',
] as const;

/** An instant, as its distance from the mark's stamp. */
type Offset = number | null;
type PackedVisit = [arrivedAt: Offset, leftAt: Offset, collectedBy: number];
type PackedMark = [
  words: number[],
  stamp: number,
  wentHome?: number,
  visits?: PackedVisit[],
  seenAt?: Offset,
  handedAt?: Offset,
];

/**
 * Marks in a tenth of the room, for the wire and for a device's cache. Each text stands once in `words`, and a mark holds
 * positions in that list, with its trailing zeros left out. A reader ignores members that it does not know.
 */
export const packedMarksSchema = z.object({
  words: z.array(z.string().nullable()),
  // Checking thousands of rows one by one would slow a device's start.
  rows: z.custom<PackedMark[]>(Array.isArray),
});
export type PackedMarks = z.output<typeof packedMarksSchema>;

export function packMarks(marks: readonly Mark[]): PackedMarks {
  const positions = new Map<string | null, number>([[null, 0]]);
  function positionOf(word: string | null) {
    if (!positions.has(word)) positions.set(word, positions.size);
    return positions.get(word) ?? 0;
  }
  const rows = marks.map((mark): PackedMark => {
    const words = WORDS.map((name) => positionOf(mark[name]));
    while (words.at(-1) === 0) words.pop();
    const offsetOf = (at: string | null) => (at === null ? null : Date.parse(at) - mark.stamp);
    const visits = mark.visits.map((visit): PackedVisit => [
      offsetOf(visit.arrivedAt),
      offsetOf(visit.leftAt),
      positionOf(visit.collectedBy),
    ]);
    if (mark.seenAt || mark.handedAt)
      return [words, mark.stamp, Number(mark.wentHome), visits, offsetOf(mark.seenAt), offsetOf(mark.handedAt)];
    return mark.wentHome || visits.length > 0
      ? [words, mark.stamp, Number(mark.wentHome), visits]
      : [words, mark.stamp];
  });
  return { words: [...positions.keys()], rows };
}

/** A reason that only a later release knows reads as "other". */
export const knownReason = (reason: unknown): Reason => REASONS.find((each) => each === reason) ?? 'other';

export function unpackMarks({ words, rows }: PackedMarks): Mark[] {
  return rows.map(([positions, stamp, wentHome, visits = [], seenAt = null, handedAt = null]) => {
    const [childId, classId, date, slotId, status, reason, userId, deviceId, fillId, note, handedTo] = WORDS.map(
      (_, index) => words[positions[index] ?? 0] ?? null,
    );
    const instantOf = (offset: Offset) => (offset === null ? null : new Date(stamp + offset).toISOString());
    return {
      childId,
      classId,
      date,
      slotId,
      status,
      note,
      stamp,
      userId,
      fillId,
      handedTo,
      reason: reason && knownReason(reason),
      deviceId: deviceId ?? '',
      wentHome: wentHome === 1,
      visits: visits.map(([arrivedAt, leftAt, by]) => ({
        arrivedAt: instantOf(arrivedAt),
        leftAt: instantOf(leftAt),
        collectedBy: words[by] ?? null,
      })),
      seenAt: instantOf(seenAt),
      handedAt: instantOf(handedAt),
    } as Mark;
  });
}
