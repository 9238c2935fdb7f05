import * as z from 'zod';
import { id, line, localDate, rangeOfAtMost } from '../shared/fields';
import { seen } from '../shared/merge-edit';

const MAX_CLOSURE_DAYS = 366;

export const closureSchema = z.object({ id, locationId: id, from: localDate, to: localDate, name: z.string() });
export type Closure = z.output<typeof closureSchema>;

const fields = z.object({ name: line(), from: localDate, to: localDate });

export const closureInputSchema = fields.superRefine(rangeOfAtMost(MAX_CLOSURE_DAYS));
export const closureChangeSchema = fields.extend({ seen }).superRefine(rangeOfAtMost(MAX_CLOSURE_DAYS));
/** An `id` made by the client makes it harmless to save again after a lost reply. */
export const newClosureSchema = fields
  .extend({ id: id.optional(), locationId: id })
  .superRefine(rangeOfAtMost(MAX_CLOSURE_DAYS));
