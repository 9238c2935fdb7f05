import * as z from 'zod';
import { defineFaults } from '../shared/faults';
import { id, line } from '../shared/fields';

export const classFaults = defineFaults({
  classNotEmpty: 409,
  classHasPast: 409,
  classArchived: 409,
});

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

export const classChangeSchema = newClassSchema.extend({ archived: z.boolean() }).partial();
export type ClassChange = z.output<typeof classChangeSchema>;
