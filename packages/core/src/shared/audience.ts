import * as z from 'zod';
import { unique } from './collections';
import { id } from './fields';

const MAX_CHOSEN_CHILDREN = 500;

/** Who a post or an album is for. The flag is stored, so that losing the last chosen child never widens it. */
export const audienceSchema = z.object({ wholeClass: z.boolean(), childIds: z.array(id) });
export type Audience = z.output<typeof audienceSchema>;

export const WHOLE_CLASS: Audience = { wholeClass: true, childIds: [] };

/** Spread these into an input schema, and add `.superRefine(checkAudience)`. */
export const audienceFields = {
  wholeClass: z.boolean().optional(),
  childIds: z.array(id).max(MAX_CHOSEN_CHILDREN).optional(),
};

export function checkAudience({ wholeClass, childIds = [] }: Partial<Audience>, context: z.RefinementCtx) {
  if (wholeClass === undefined || wholeClass === (childIds.length === 0)) return;
  context.addIssue({ code: 'custom', path: ['childIds'], message: wholeClass ? 'badValue' : 'chooseOne' });
}

/** The audience of checked input, where no children means the whole class. */
export const audienceOf = ({ childIds = [] }: Partial<Audience>): Audience => ({
  wholeClass: childIds.length === 0,
  childIds: unique(childIds),
});
