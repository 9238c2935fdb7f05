import type { EditReply } from '@rollbook/core/attendance/edit-schema';
import { registerSchema } from '@rollbook/core/attendance/schema';
import { addDays, isWithin, type LocalDate } from '@rollbook/core/shared/dates';
import { instant } from '@rollbook/core/shared/fields';
import * as z from 'zod';
import { idOf, markKey, upsert, upsertMarks } from './view';

/** The last that the device heard of a class. */
const copyFields = z.object({
  format: z.literal(1),
  register: registerSchema,
  /** False when the copy holds the reply of its `version` but misses somebody's change before it. */
  isComplete: z.boolean(),
  syncedAt: instant,
});
/** Release 0.1.0 stored `isComplete` as `whole`. */
export const copySchema = z.preprocess(
  (stored: { whole?: boolean }) => ({ isComplete: stored.whole, ...stored }),
  copyFields,
);
export type Copy = z.output<typeof copySchema>;

/** In characters. Browsers allow about 5 million for everything, and Android 6 MB with 2 MB for one value. */
const BUDGET = { all: 2_400_000, perClass: 400_000, value: 900_000 };
const TYPICAL = { child: 700, mark: 350 };
const MOST_DAYS = 14;

/** A class's share of the budget, and how many past days it is likely to hold. */
export function allowanceOf(childCount: number, classes: readonly { childCount: number }[]) {
  const weight = (count: number) => count + 2;
  const total = classes.reduce((sum, each) => sum + weight(each.childCount), 0);
  const size = Math.min(BUDGET.perClass, (BUDGET.all * weight(childCount)) / total);
  const days = Math.floor((size / weight(childCount) - TYPICAL.child) / TYPICAL.mark) - 1;
  return { size, days: Math.max(0, Math.min(MOST_DAYS, days)) };
}

/** The copy as text, without as many of its oldest days as it takes to fit. Today always stays. */
export function pack(copy: Copy, size: number, today: LocalDate): string | undefined {
  let { from, marks } = copy.register;
  let text = JSON.stringify(copy);
  while (text.length > size && from < today) {
    const room = (marks.length * size) / text.length;
    do {
      from = addDays(from, 1);
      marks = marks.filter((mark) => mark.date >= from);
    } while (marks.length > room && from < today);
    text = JSON.stringify({ ...copy, register: { ...copy.register, from, marks } });
  }
  return text.length > BUDGET.value ? undefined : text;
}

/** The copy with what a reply says of its class. Every reply raises the version by one, so a gap is somebody else's. */
export function withReply(copy: Copy, reply: EditReply, ownClass: boolean, now: Date): Copy {
  const { register } = copy;
  const version = reply.versions[register.classId] ?? 0;
  if (version <= register.version) return copy;
  const listed = new Set(register.children.map(idOf));
  const marks = reply.marks.filter(
    (mark) => listed.has(mark.childId) && isWithin(mark.date, { ...register, to: null }),
  );
  const requests = reply.requests.filter((request) => listed.has(request.childId));
  const isComplete = copy.isComplete && ownClass && version === register.version + 1;
  return {
    ...copy,
    isComplete,
    syncedAt: isComplete ? now.toISOString() : copy.syncedAt,
    register: {
      ...register,
      version,
      marks: upsertMarks(register.marks, marks),
      requests: upsert(register.requests, requests, idOf),
    },
  };
}

/** This tab's copy with the one that another tab stored. A copy that is not complete may lack marks that this one has. */
export function withStored(mine: Copy | undefined, stored: Copy): Copy {
  if (!mine) return stored;
  const lead = stored.register.version - mine.register.version;
  if (lead < 0 || (lead === 0 && !stored.isComplete)) return mine;
  if (stored.isComplete) return stored;
  const stamps = new Map(stored.register.marks.map((mark) => [markKey(mark), mark.stamp]));
  const later = mine.register.marks.filter((mark) => mark.stamp > (stamps.get(markKey(mark)) ?? -1));
  return { ...stored, register: { ...stored.register, marks: upsertMarks(stored.register.marks, later) } };
}
