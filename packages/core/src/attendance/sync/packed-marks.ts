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
] as const;

type PackedMark = [words: number[], stamp: number, wentHome?: number];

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
    return mark.wentHome ? [words, mark.stamp, 1] : [words, mark.stamp];
  });
  return { words: [...positions.keys()], rows };
}

/** A reason that only a later release knows reads as "other". */
export const knownReason = (reason: unknown): Reason => REASONS.find((each) => each === reason) ?? 'other';

export function unpackMarks({ words, rows }: PackedMarks): Mark[] {
  return rows.map(([positions, stamp, wentHome]) => {
    const [childId, classId, date, slotId, status, reason, userId, deviceId, fillId, note] = WORDS.map(
      (_, index) => words[positions[index] ?? 0] ?? null,
    );
    const texts = { childId, classId, date, slotId, status, userId, deviceId: deviceId ?? '', fillId, note };
    return { ...texts, reason: reason && knownReason(reason), stamp, wentHome: wentHome === 1 } as Mark;
  });
}
