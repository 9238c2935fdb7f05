import * as z from 'zod';
import { EDIT_KINDS, type Edit } from '@rollbook/core/attendance/edit-schema';
import type { Mark, Register } from '@rollbook/core/attendance/schema';
import { knownReason, packedMarksSchema, packMarks, unpackMarks } from '@rollbook/core/attendance/sync/packed-marks';
import { NO_PRESENCE } from '@rollbook/core/attendance/visits';
import type { LocalDate } from '@rollbook/core/shared/dates';

/*
 * What a device reads from its disk and from the server. These schemas stand apart from the API's on purpose: they drop
 * fields that they do not know, give every later field a default, and read an unknown value as the nearest safe one. So
 * neither a newer server nor an older cache stops a register. They only ever grow.
 */

const text = z.string();
const date = text as z.ZodType<LocalDate>;
const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);
const reason = text.transform(knownReason);
const approval = z.enum(['requested', 'approved', 'rejected', 'withdrawn']).catch('withdrawn');
const weekdays = z.array(z.number());

const value = z.object({
  status: z.enum(['present', 'absent']).nullable(),
  reason: orNull(reason),
  note: orNull(text),
});

const child = z.object({
  id: text,
  firstName: text,
  lastName: text,
  birthDate: date,
  spans: z.array(z.object({ from: date, to: orNull(date) })),
  lastDay: orNull(date),
  bookings: z.array(z.object({ from: date, weekdays: orNull(weekdays) })).default([]),
  careNote: orNull(text),
  guestFrom: orNull(text),
  contacts: z.array(z.object({ id: text, name: text, email: orNull(text), phone: orNull(text) })),
});

const request = z.object({
  id: text,
  childId: text,
  parentId: orNull(text),
  parentName: orNull(text),
  from: date,
  to: date,
  days: z.array(date),
  reason,
  note: orNull(text),
  approval,
  continuesId: orNull(text),
  decidedByName: orNull(text),
  decidedAt: orNull(text),
  decisionNote: orNull(text),
  createdAt: text,
});

const slot = z.object({
  id: text,
  weekday: z.number(),
  startTime: text,
  endTime: text,
  subject: text,
  teacherId: orNull(text),
  teacherName: orNull(text),
  remoteUrl: orNull(text),
});

const packedMarks = packedMarksSchema.transform(unpackMarks);

/** Release 0.1.0 stored each mark whole. */
const wholeMarks = z
  .array(z.custom<Mark>((mark) => typeof mark === 'object'))
  .transform((marks) => unpackMarks(packMarks(marks.map((mark) => ({ ...NO_PRESENCE, ...mark })))));

const register = z.object({
  classId: text,
  version: z.number(),
  from: date,
  to: date,
  children: z.array(child),
  marks: z.union([packedMarks, wholeMarks]),
  keptDays: z.array(z.object({ childId: text, date, classId: text })).default([]),
  requests: z.array(request),
  openWeekdays: weekdays,
  earlierWeekdays: z.array(z.object({ to: date, openWeekdays: weekdays })).default([]),
  closures: z.array(z.object({ id: text, from: date, to: date, name: text })),
  slots: z.array(slot),
  formerSlots: z.array(slot.pick({ id: true, startTime: true, subject: true })).default([]),
}) satisfies z.ZodType<Register>;

/** A copy of format 1 may lack changes from before its version, so it is shown but fetched afresh. */
export const copySchema = z.object({ format: z.literal([1, 2]), register, syncedAt: text });
export type Copy = z.output<typeof copySchema>;

const who = { byName: orNull(text), at: orNull(text) };
const clash = { childId: text, mine: value, theirs: value, stamp: orNull(z.number()), ...who };

const conflict = z.union([
  z.object({ kind: z.enum(['lost', 'skipped']), ...clash }),
  z.object({ kind: z.literal('metRequest'), childId: text, mine: value, requestId: text, reason }),
  z.object({ kind: z.literal('decided'), childId: text, requestId: text, mine: approval, theirs: approval, ...who }),
  z.object({ kind: z.literal('stillHere'), childId: text, at: text }),
  z.object({ childId: text.catch('') }).transform(({ childId }) => ({ kind: 'unknown' as const, childId })),
]);
export type KnownConflict = z.output<typeof conflict>;

/** A null `childId` stands for the whole edit. */
const refused = z.array(z.object({ childId: orNull(text), code: text }));

const changes = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['unchanged', 'forbidden']) }),
  z.object({ kind: z.enum(['full', 'earlier']), register }),
  z.object({ kind: z.literal('marks'), version: z.number(), marks: packedMarks }),
]);
export type ReadChanges = z.output<typeof changes>;

export const syncReplySchema = z.object({
  results: z.array(z.object({ id: text, conflicts: z.array(conflict), refused, refusal: text.optional() })),
  /** Null stands for changes that this release cannot read. They do not hold up the edits or the other classes. */
  changes: z.array(changes.nullable().catch(null)),
});
export type SyncReply = z.output<typeof syncReplySchema>;

/** The server accepts every edit that a release ever stored, so an edit is kept as it is, and only its kind is checked. */
const edit = z.custom<Edit>((stored) => EDIT_KINDS.includes((stored as Partial<Edit> | null)?.kind ?? ''));

/** A queued edit. It names what it touches, since it may outlive the cache and the user's access. */
export const entrySchema = z.object({
  format: z.literal(1),
  id: text,
  at: text,
  edit,
  classId: orNull(text),
  days: orNull(z.object({ from: date, to: date })),
  children: z.array(z.object({ id: text, name: text })),
});
export type Entry = z.output<typeof entrySchema>;

/** What did not go as the teacher meant it in one edit. */
export const outcomeSchema = z.object({
  format: z.literal(1),
  entry: entrySchema,
  conflicts: z.array(conflict),
  refused,
});
export type Outcome = z.output<typeof outcomeSchema>;
