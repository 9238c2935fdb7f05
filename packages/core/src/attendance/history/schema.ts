import * as z from 'zod';
import { id, instant, localDate } from '../../shared/fields';
import { markValueSchema, reason, requestApproval, visitSchema } from '../schema';

const entry = z.object({
  /** When the server stored it. */
  at: instant,
  /** When it was tapped, where the device said so. */
  tappedAt: instant.nullable(),
  /** Null once that person is erased. */
  byName: z.string().nullable(),
  /** The edit lost a conflict: `before` stayed, and `after` is what its author wanted. */
  lost: z.boolean(),
  date: localDate,
});

/** One line of a child's history: who changed what, and when. */
export const historyEntrySchema = z.discriminatedUnion('kind', [
  entry.extend({ kind: z.literal('mark'), slotId: id.nullable(), before: markValueSchema, after: markValueSchema }),
  entry.extend({ kind: z.literal('wentHome'), slotId: id.nullable(), before: z.boolean(), after: z.boolean() }),
  entry.extend({ kind: z.literal('visits'), before: z.array(visitSchema), after: z.array(visitSchema) }),
  /** The names of the classes that had and have the child. Null is the child's own. */
  entry.extend({ kind: z.literal('handOver'), before: z.string().nullable(), after: z.string().nullable() }),
  /** From `date` to `to`. A null `before` is a new request; withdrawing an approved one's future names only those days. */
  entry.extend({
    kind: z.literal('request'),
    requestId: id,
    to: localDate,
    reason,
    before: requestApproval.nullable(),
    after: requestApproval,
  }),
]);
export type HistoryEntry = z.output<typeof historyEntrySchema>;
