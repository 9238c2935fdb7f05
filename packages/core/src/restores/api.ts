import * as z from 'zod';
import { endpoint } from '../shared/endpoint';
import { byId, id } from '../shared/fields';

const restoreSchema = z.object({
  id,
  /** The moment to which the data went back. */
  madeAt: z.iso.datetime(),
  restoredAt: z.iso.datetime(),
  /** Whether later removals, revocations, deletion requests and invoice numbers were known, and so still hold. */
  carriedOver: z.boolean(),
});
export type Restore = z.output<typeof restoreSchema>;

export const restoresApi = {
  pending: endpoint({
    method: 'GET',
    path: '/restores/pending',
    summary: 'The latest restore from a backup, until a manager has dealt with it',
    access: 'manager',
    response: z.object({ restore: restoreSchema.nullable() }),
  }),
  acknowledge: endpoint({
    method: 'POST',
    path: '/restores/:id/acknowledge',
    summary: 'Say that what a restore undid has been redone',
    access: 'manager',
    params: byId,
  }),
};
