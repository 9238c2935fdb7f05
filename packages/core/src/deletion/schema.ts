import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { id, instant } from '../shared/fields';

/** Backups last at most 21 days more, which keeps the promise of 30. */
export const DAYS_UNTIL_ERASURE = 7;

export const deletionFaults = defineFaults({
  successorNeeded: 409,
});

export const deletionRequestSchema = z.object({
  id,
  kind: z.enum(['account', 'parent', 'child', 'institution']),
  /** Set for an account, until it is erased. */
  userId: id.nullable(),
  /** Null once the person is erased. */
  name: z.string().nullable(),
  requestedAt: instant,
  /** When erasure begins, or began. */
  eraseAt: instant,
  status: z.enum(['open', 'done']),
});
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

/** What the only manager must add: the member who takes over, or that the institution is erased too. */
export const ownRequestSchema = z
  .object({ successorId: id.optional(), eraseInstitution: z.boolean().default(false) })
  .refine((body) => !(body.successorId && body.eraseInstitution), { path: ['successorId'], message: 'badValue' });
export type OwnRequest = z.output<typeof ownRequestSchema>;
