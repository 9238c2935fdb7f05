import * as z from 'zod';
import { storedFaultSchema } from '@/src/backlog/outbox';
import { localFileSchema } from '../../media/local-file';

/* These are stored formats. They stand apart from the API's schemas, whose rules may tighten in a later release. */

const editable = z.object({
  body: z.string(),
  url: z.string().nullable(),
  wholeClass: z.boolean(),
  childIds: z.array(z.string()),
});

const queuedPostSchema = editable.extend({
  id: z.string(),
  classId: z.string(),
  otherClassIds: z.array(z.string()).optional(),
  type: z.enum(['text', 'link', 'audio', 'document', 'video', 'photo', 'feedback', 'event', 'lessonLive']),
});
export type QueuedPost = z.output<typeof queuedPostSchema>;

/** All of one post that the server has not got. */
export const entrySchema = z.object({
  format: z.literal(1),
  id: z.string(),
  at: z.string(),
  /** As it is to read. */
  post: queuedPostSchema,
  publishes: z.boolean(),
  files: z.array(localFileSchema),
  change: editable.partial().nullable(),
  /** What each of the edits in `change` saw on screen, oldest first. Without any, the change overwrites. */
  seen: z.array(editable).optional(),
  deletes: z.boolean(),
});
export type Entry = z.output<typeof entrySchema>;

export const failureSchema = z.object({
  format: z.literal(1),
  id: z.string(),
  entry: entrySchema,
  fault: storedFaultSchema,
});

export interface Unsent {
  entry: Entry;
  /** Why it failed. Without one it is pending. */
  fault?: z.output<typeof failureSchema>['fault'];
  /** From 0 to 1, while its files go up. */
  progress?: number;
}

/** Leaves out what the queue has no use for, such as children's names. */
export const queuedOf = (post: QueuedPost): QueuedPost => queuedPostSchema.parse(post);
