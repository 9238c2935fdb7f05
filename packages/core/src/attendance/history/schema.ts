import * as z from 'zod';
import { id, instant, localDate } from '../../shared/fields';
import { markValueSchema, reason, requestApproval } from '../schema';

const entry = z.object({
  at: instant,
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
