import * as z from 'zod';
import { id, line, localDate, rangeOfAtMost } from '../shared/fields';

const MAX_CLOSURE_DAYS = 366;

export const closureSchema = z.object({ id, locationId: id, from: localDate, to: localDate, name: z.string() });
export type Closure = z.output<typeof closureSchema>;

const fields = z.object({ name: line(), from: localDate, to: localDate });

export const closureInputSchema = fields.superRefine(rangeOfAtMost(MAX_CLOSURE_DAYS));
export const newClosureSchema = fields.extend({ locationId: id }).superRefine(rangeOfAtMost(MAX_CLOSURE_DAYS));
