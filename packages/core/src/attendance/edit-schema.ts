import * as z from 'zod';
import { blankable, id, instant, line, localDate, text } from '../shared/fields';
import { phonedRequestFields } from './requests/schema';
import {
  absenceRequestSchema,
  attendanceRecordSchema,
  markSchema,
  markValueSchema,
  MAX_NOTE_LENGTH,
  reason,
  requestApproval,
  stamp,
  status,
} from './schema';

const MAX_CHILDREN_PER_EDIT = 1000;
const MAX_VISITS = 50;

const anyInstant = z.iso.datetime({ offset: true }).transform((time) => new Date(time).toISOString());

const envelope = z.object({
  id,
  deviceId: line(100),
  userId: id.optional(),
  /** The instant of the tap. */
  at: anyInstant.optional(),
});
const onDay = envelope.extend({ classId: id, date: localDate, slotId: id.nullable().default(null) });
const distinct = (ids: string[]) => new Set(ids).size === ids.length;

const childIds = z.array(id).min(1).max(MAX_CHILDREN_PER_EDIT).refine(distinct, 'childTwice');
const collectedBy = blankable(line());

const markInputSchema = z
  .object({
    childId: id,
    status: status.nullable(),
    reason: reason.nullable().default(null),
    note: blankable(text(MAX_NOTE_LENGTH)),
    /** The stamp that was on screen at the tap. Null is older than any stamp. */
    base: stamp.nullable().default(null),
    /** The live request that was on screen, or null for none. Leave it out to hear nothing about unseen requests. */
    seenRequestId: id.nullable().optional(),
    /** The mark only changes a note, and does not say that the child is in the building now. */
    noteOnly: z.boolean().optional(),
  })
  .refine((mark) => mark.status !== 'absent' || mark.reason !== null, { path: ['reason'], message: 'chooseReason' });

export const editSchema = z.discriminatedUnion('kind', [
  onDay.extend({
    kind: z.literal('mark'),
    marks: z
      .array(markInputSchema)
      .min(1)
      .max(MAX_CHILDREN_PER_EDIT)
      .refine((marks) => distinct(marks.map((mark) => mark.childId)), 'childTwice'),
  }),
  onDay.extend({
    kind: z.literal('fill'),
    childIds,
  }),
  onDay.extend({ kind: z.literal('undoFill'), fillId: id }),
  onDay.extend({
    kind: z.literal('wentHome'),
    childId: id,
    wentHome: z.boolean(),
    collectedBy: collectedBy.optional(),
  }),
  onDay.extend({
    kind: z.literal('visit'),
    childId: id,
    /** Which of the day's visits to correct. The number of visits adds one. What is left out stays as it is. */
    index: z
      .int()
      .min(0)
      .max(MAX_VISITS - 1),
    arrivedAt: anyInstant.nullable().optional(),
    leftAt: anyInstant.nullable().optional(),
    collectedBy: collectedBy.optional(),
  }),
  /** A null `toClassId` returns the children to their own class. */
  onDay.extend({ kind: z.literal('handOver'), childIds, toClassId: id.nullable() }),
  /** The edit's id becomes the request's. */
  envelope.extend({ kind: z.literal('ask'), classId: id, ...phonedRequestFields }),
  /** A null `to` cancels the request. Where added days need a request of their own, it takes the edit's id. */
  envelope.extend({
    kind: z.literal('lastDay'),
    requestId: id,
    to: localDate.nullable(),
    approveNow: z.boolean().default(false),
  }),
  envelope.extend({
    kind: z.literal('decide'),
    requestId: id,
    approval: z.enum(['approved', 'rejected']),
    /** The approval that was on screen. */
    seen: requestApproval.default('requested'),
    /** Told to the parent. */
    note: blankable(text(MAX_NOTE_LENGTH)),
  }),
]);
export const EDIT_KINDS: string[] = editSchema.options.map((option) => option.shape.kind.value);
export type Edit = z.output<typeof editSchema>;
export type EditInput = z.input<typeof editSchema>;
export type Decision = Extract<Edit, { kind: 'decide' }>;
export type RequestEdit = Extract<Edit, { kind: 'decide' | 'ask' | 'lastDay' }>;
export type DayEdit = Exclude<Edit, RequestEdit>;

export const isDayEdit = (edit: Edit): edit is DayEdit => 'date' in edit;

/** The request that an edit makes or changes. */
export const requestIdOf = (edit: RequestEdit): string => (edit.kind === 'ask' ? edit.id : edit.requestId);

const who = { byName: z.string().nullable(), at: instant.nullable() };
const markClash = z.object({ childId: id, mine: markValueSchema, theirs: markValueSchema, stamp, ...who });

export const conflictSchema = z.discriminatedUnion('kind', [
  /** A colleague's later mark stayed. */
  markClash.extend({ kind: z.literal('lost') }),
  /** A fill left out a child who was absent already, by a mark or by a request, or who is not booked that day. */
  markClash.extend({ kind: z.literal('skipped'), stamp: stamp.nullable() }),
  /** The mark was stored, on a day with a request that its author had not seen. */
  z.object({ kind: z.literal('metRequest'), childId: id, mine: markValueSchema, requestId: id, reason }),
  /** A departure was tapped before `at`, when a colleague saw the child inside, so the child is still here. */
  z.object({ kind: z.literal('stillHere'), childId: id, at: instant }),
  /** Somebody else decided first. */
  z.object({
    kind: z.literal('decided'),
    childId: id,
    requestId: id,
    mine: requestApproval,
    theirs: requestApproval,
    ...who,
  }),
]);
export type Conflict = z.output<typeof conflictSchema>;

export const refusalSchema = z.object({ childId: id, code: z.string() });
export type Refusal = z.output<typeof refusalSchema>;

export const editReplySchema = z.object({
  id,
  conflicts: z.array(conflictSchema),
  refused: z.array(refusalSchema),
  /** The current records, marks and requests of the children and days that the edit touched. */
  records: z.array(attendanceRecordSchema),
  marks: z.array(markSchema),
  requests: z.array(absenceRequestSchema),
  /** The version of each class touched, after the edit. */
  versions: z.record(id, z.int()),
});
export type EditReply = z.output<typeof editReplySchema>;
