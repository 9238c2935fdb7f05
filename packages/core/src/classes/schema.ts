import * as z from 'zod';
import { id, line } from '../shared/fields';

export const classSchema = z.object({
  id,
  locationId: id,
  name: z.string(),
  /** Member ids. */
  teacherIds: z.array(id),
  archived: z.boolean(),
  /** Children enrolled today. */
  childCount: z.int(),
});
export type Class = z.output<typeof classSchema>;

export const newClassSchema = z.object({ name: line(), locationId: id });
